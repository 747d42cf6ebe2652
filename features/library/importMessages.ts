import { toUserFacingError } from '@/core/errors';
import { MAX_OUTLINE_ITEM_COUNT } from '@/core/limits';
import type { AdjustedEntry } from '@/core/outline/adjustImportedEntries';
import type { Draft } from '@/services/drafts/draftSchema';
import { formatFileSize } from '@/utils/formatFileSize';
import { formatCount, formatNumber } from '@/utils/formatText';

/** The content of one dialog of the import flow. With `confirmLabel`, it is a question. */
export interface ImportMessage {
  title: string;
  body?: string;
  closeLabel: string;
  confirmLabel?: string;
  adjustedEntries?: readonly AdjustedEntry[];
}

export const ITEM_LIMIT_MESSAGE: ImportMessage = {
  title: 'This PDF has too many bookmarks',
  body: `An outline can have up to ${formatNumber(MAX_OUTLINE_ITEM_COUNT)} bookmarks, so the existing one can’t be edited. You can still make a new one.`,
  closeLabel: 'Start empty',
};

export const OUTLINE_NOT_CLEARED_MESSAGE: ImportMessage = {
  title: 'The existing bookmarks were kept',
  body: 'The empty outline couldn’t be saved. Free up some storage, then delete the bookmarks in the editor.',
  closeLabel: 'OK',
};

export function describeLargeFile(fileName: string | null, byteCount: number): ImportMessage {
  const subject = fileName === null ? 'The file' : `The file “${fileName}”`;
  return {
    title: 'Import this large PDF?',
    body: `${subject} is ${formatFileSize(byteCount)}. Capitula keeps its own copy, and each export takes as much storage again.`,
    closeLabel: 'Cancel',
    confirmLabel: 'Import',
  };
}

export function describeIdenticalDraft({ name, itemCount }: Draft): ImportMessage {
  return {
    title: 'You already have this PDF',
    body: `It’s in your Library as “${name}”, with ${formatCount(itemCount, 'bookmark')}.`,
    closeLabel: 'Keep both',
    confirmLabel: 'Open it',
  };
}

export function describeAdjustments(adjustedEntries: readonly AdjustedEntry[]): ImportMessage {
  return {
    title: `${formatCount(adjustedEntries.length, 'bookmark')} adjusted`,
    closeLabel: 'OK',
    adjustedEntries,
  };
}

export function describeInterruption(draftName: string): ImportMessage {
  return {
    title: `Open “${draftName}” now?`,
    body: 'It’s in your Library. If you open it now, anything unfinished on this screen is discarded.',
    closeLabel: 'Later',
    confirmLabel: 'Open',
  };
}

export function describeFailure(error: unknown): ImportMessage {
  const { summary, advice } = toUserFacingError(
    error,
    'Import failed',
    'The file couldn’t be read. Check that it’s downloaded and that there is enough storage, then try again.',
  );
  return { title: summary, body: advice, closeLabel: 'OK' };
}
