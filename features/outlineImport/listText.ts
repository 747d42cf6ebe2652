import { UserFacingError } from '@/core/errors';
import { decodeOutlineText } from '@/core/outlineText/decodeOutlineText';
import { checkByteCount } from '@/core/outlineText/outlineTextLimits';
import type { FilePicker, TextClipboard } from '@/services/types';

export interface IncomingText {
  text: string;
  fileName?: string;
}

export async function readClipboardText(clipboard: TextClipboard): Promise<IncomingText> {
  const text = await clipboard.readText();
  if (text.trim() !== '') return { text };
  // iOS also returns "" if the user does not allow the paste.
  throw new UserFacingError(
    'There is no text to paste',
    'Copy the contents list first, and allow pasting if you are asked.',
  );
}

/** Resolves to null if the user cancels the picker. */
export async function readPickedText(filePicker: FilePicker): Promise<IncomingText | null> {
  const file = await filePicker.pickTextFile();
  if (file === null) return null;
  try {
    checkByteCount(file.size ?? 0);
    const text = decodeOutlineText(await file.readBytes());
    if (text.trim() === '') throw new UserFacingError('This file is empty', 'Choose another file.');
    return { text, fileName: file.name };
  } finally {
    file.release();
  }
}
