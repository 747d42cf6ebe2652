import { Task } from '@/core/Task';

import type { Draft } from '../drafts/draftSchema';
import { withDraftText } from '../drafts/draftText';
import type { FileStorage } from '../types';

export interface PageLines {
  /** The page's width divided by its height. */
  aspectRatio: number;
  lines: string[];
}

export async function readPageLines(
  storage: FileStorage,
  draft: Draft,
  pageNumber: number,
): Promise<PageLines> {
  const { width, height, lines } = await withDraftText(storage, draft, new Task(), (text) =>
    text.readPageText(pageNumber),
  );
  return { aspectRatio: width / height, lines: lines.map((line) => line.text) };
}
