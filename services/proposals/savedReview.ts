import { z } from 'zod';

import type { Review } from '@/core/proposal/types';

import { getReviewPath } from '../drafts/draftPaths';
import { deleteJsonFile, writeJsonFile } from '../storage/jsonFile';
import { readFileOrGeneration, type StoredValue } from '../storage/restoreFile';
import type { FileStorage } from '../types';
import { reviewSchema } from './reviewSchema';

/** Most drafts have no saved review, so launch does not compile its schema. */
const lazyReviewSchema = z.lazy(() => reviewSchema);

/** The value is null if the draft has no saved review. */
export function readSavedReview(storage: FileStorage, draftId: string): StoredValue<Review | null> {
  return readFileOrGeneration(storage, getReviewPath(draftId), lazyReviewSchema);
}

/** Throws if the write fails. Saving null deletes the file, so it succeeds on a full disk. */
export function saveReview(storage: FileStorage, draftId: string, review: Review | null): void {
  if (review === null) deleteJsonFile(storage, getReviewPath(draftId));
  else writeJsonFile(storage, getReviewPath(draftId), review);
}
