import { decodeLatin1 } from '../../bytes';
import type { Encoding } from './baseEncodings';
import { getGlyphNameText } from './glyphNames';

/** The encoding is in the unencrypted start of the program, after a licence of a few kilobytes. */
const MAX_HEADER_BYTES = 16_384;

const ENTRY_PATTERN = /dup\s+(\d{1,3})\s*\/([^\s/]+)\s+put/g;

/** Returns the encoding that a Type 1 font program lists, or null if it lists none. */
export function parseType1Encoding(program: Uint8Array): Encoding | null {
  const header = decodeLatin1(program.subarray(0, MAX_HEADER_BYTES));
  const encoding: (string | undefined)[] = [];
  for (const [, code, glyphName = ''] of header.matchAll(ENTRY_PATTERN)) {
    encoding[Number(code)] = getGlyphNameText(glyphName);
  }
  return encoding.length > 0 ? encoding : null;
}
