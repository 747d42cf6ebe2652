import { toUserFacingError } from '@/core/errors';
import { MAX_OUTLINE_ITEM_COUNT, MAX_OUTLINE_LEVEL, MAX_TITLE_LENGTH } from '@/core/limits';
import { formatFileSize } from '@/utils/formatFileSize';
import { formatCount, formatNumber } from '@/utils/formatText';

/** The content of one dialog of the import flow. With `confirmLabel`, it is a question. */
export interface ImportMessage {
  title: string;
  body: string;
  closeLabel: string;
  confirmLabel?: string;
}

export const ITEM_LIMIT_MESSAGE: ImportMessage = {
  title: 'This PDF has too many bookmarks',
  body: `An outline can have up to ${formatNumber(MAX_OUTLINE_ITEM_COUNT)} items, so the existing one can’t be edited. You can still make a new one.`,
  closeLabel: 'Start empty',
};

export const OUTLINE_NOT_SAVED_MESSAGE: ImportMessage = {
  title: 'The existing outline wasn’t added',
  body: 'The PDF is in your Library. Free up some storage, then choose “Restore the PDF’s original outline” in the outline menu.',
  closeLabel: 'OK',
};

export const OUTLINE_NOT_CLEARED_MESSAGE: ImportMessage = {
  title: 'The existing bookmarks were kept',
  body: 'The empty outline couldn’t be saved. Free up some storage, then delete the bookmarks in the editor.',
  closeLabel: 'OK',
};

export function describeLargeFile(fileName: string, byteCount: number): ImportMessage {
  return {
    title: 'Import this large PDF?',
    body: `The file “${fileName}” is ${formatFileSize(byteCount)}. Capitula keeps its own copy, and each export takes as much storage again.`,
    closeLabel: 'Cancel',
    confirmLabel: 'Import',
  };
}

export function describeAdjustments(adjustedCount: number): ImportMessage {
  return {
    title: `${formatCount(adjustedCount, 'item')} adjusted`,
    body: `An item is adjusted if it has no page in this PDF, is deeper than level ${MAX_OUTLINE_LEVEL}, or has line breaks or over ${MAX_TITLE_LENGTH} characters in its title. Nothing was left out.`,
    closeLabel: 'OK',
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
