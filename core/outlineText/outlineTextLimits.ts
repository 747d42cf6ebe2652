import { UserFacingError } from '../errors';
import { MAX_OUTLINE_ITEM_COUNT, MAX_OUTLINE_TEXT_BYTES } from '../limits';

export function checkByteCount(byteCount: number): void {
  if (byteCount <= MAX_OUTLINE_TEXT_BYTES) return;
  throw new UserFacingError(
    `A list can be at most ${MAX_OUTLINE_TEXT_BYTES / 1_000_000} MB`,
    'Use only the contents list, or add it in parts.',
  );
}

export function checkTextSize(text: string): void {
  // Each UTF-16 code unit takes at least one byte, so the first check avoids encoding a huge text.
  checkByteCount(text.length);
  checkByteCount(new TextEncoder().encode(text).length);
}

export function checkEntryCount(entryCount: number): void {
  if (entryCount <= MAX_OUTLINE_ITEM_COUNT) return;
  throw new UserFacingError(
    `A list can have at most ${MAX_OUTLINE_ITEM_COUNT.toLocaleString('en-US')} bookmarks`,
    'Remove some lines and try again.',
  );
}
