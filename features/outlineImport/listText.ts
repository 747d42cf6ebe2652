import { UserFacingError } from '@/core/errors';
import { decodeOutlineText } from '@/core/outlineText/decodeOutlineText';
import { checkByteCount, checkTextSize } from '@/core/outlineText/outlineTextLimits';
import type { FilePicker, TextClipboard } from '@/services/types';

export async function readClipboardText(clipboard: TextClipboard): Promise<string> {
  const text = await clipboard.readText();
  if (text.trim() !== '') return text;
  // iOS also returns "" if the user does not allow the paste.
  throw new UserFacingError(
    'There is no text to paste',
    'Copy the contents list first, and allow pasting if you are asked.',
  );
}

/** Resolves to "" if the user cancels the picker. */
export async function readPickedText(filePicker: FilePicker): Promise<string> {
  const file = await filePicker.pickTextFile();
  if (file === null) return '';
  try {
    checkByteCount(file.size ?? 0);
    const text = decodeOutlineText(await file.readBytes());
    if (text.trim() === '') throw new UserFacingError('This file is empty', 'Choose another file.');
    return text;
  } finally {
    file.release();
  }
}

/** Starts `addedText` on a new line. Throws if the result exceeds the size limit. */
export function appendText(text: string, addedText: string): string {
  const needsLineBreak = text !== '' && addedText !== '' && !text.endsWith('\n');
  const combinedText = needsLineBreak ? `${text}\n${addedText}` : text + addedText;
  checkTextSize(combinedText);
  return combinedText;
}
