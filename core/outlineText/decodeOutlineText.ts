import { UserFacingError } from '../errors';
import { checkByteCount } from './outlineTextLimits';

export function decodeOutlineText(bytes: Uint8Array): string {
  checkByteCount(bytes.length);
  const text = decodeUtf8(bytes);
  // Latin text in UTF-16 without a byte order mark is also valid UTF-8, with NUL characters.
  if (text === null || text.includes('\0')) {
    throw new UserFacingError(
      'This file is not UTF-8 text',
      'Save it as plain text or CSV with the UTF-8 encoding, or copy its text and paste it.',
    );
  }
  return text;
}

function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}
