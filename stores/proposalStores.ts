import type { StoreApi } from 'zustand';

import type { Review } from '@/core/proposal/types';
import {
  getPastedTextPath,
  getPreviousTextPath,
  getReviewPath,
} from '@/services/drafts/draftPaths';
import {
  readPastedText,
  readPreviousText,
  savePastedText,
  savePreviousText,
} from '@/services/drafts/pastedText';
import { readSavedReview, saveReview } from '@/services/proposals/savedReview';
import type { FileStorage } from '@/services/types';

import { createDraftFileStore, type DraftFileStore } from './draftFileStore';
import type { EditorStore } from './editor/editorState';
import type { LibraryState } from './libraryStore';

/** The open draft's work that is not yet in its outline. */
export interface ProposalStores {
  review: DraftFileStore<Review | null>;
  listText: DraftFileStore<string>;
  /** The list text that was last added to the outline, cleared or replaced. */
  previousListText: DraftFileStore<string>;
}

export function createProposalStores(
  storage: FileStorage,
  editor: EditorStore,
  library: StoreApi<LibraryState>,
): ProposalStores {
  return {
    review: createDraftFileStore(storage, editor, library, {
      emptyValue: null,
      getPath: getReviewPath,
      read: readSavedReview,
      save: saveReview,
    }),
    listText: createDraftFileStore(storage, editor, library, {
      emptyValue: '',
      getPath: getPastedTextPath,
      read: readPastedText,
      save: savePastedText,
    }),
    previousListText: createDraftFileStore(storage, editor, library, {
      emptyValue: '',
      getPath: getPreviousTextPath,
      read: readPreviousText,
      save: savePreviousText,
    }),
  };
}

/** Sets the list text, and keeps the replaced text so that the user can restore it. */
export function replaceListText(
  { listText, previousListText }: ProposalStores,
  text: string,
): void {
  const { value: replacedText, setValue, flushChanges } = listText.getState();
  if (replacedText.trim() !== '') {
    previousListText.getState().setValue(replacedText);
    previousListText.getState().flushChanges();
  }
  setValue(text);
  flushChanges();
}
