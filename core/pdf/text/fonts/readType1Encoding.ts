import type { Task } from '@/core/Task';

import { decodeLatin1 } from '../../bytes';
import type { LazyStream } from '../../objects/LazyStream';
import type { PdfReader } from '../../PdfReader';
import { readStreamOrEmpty } from '../readStreamOrEmpty';
import type { Encoding } from './baseEncodings';
import { getGlyphNameText } from './glyphNames';

/** The encoding is in the unencrypted start of the program, after a licence of a few kilobytes. */
const MAX_HEADER_BYTES = 16_384;
/** Nearly every compressed header fits, and a whole program is about ten times as long. */
const TYPICAL_ENCODED_HEADER_BYTES = 1536;

const ENTRY_PATTERN = /dup\s+(\d{1,3})\s*\/([^\s/]+)\s+put/g;

/** Returns the encoding that a Type 1 font program lists, or null if it lists none. */
export async function readType1Encoding(
  reader: PdfReader,
  program: LazyStream,
  task: Task,
): Promise<Encoding | null> {
  async function readHeader(maxEncodedBytes?: number): Promise<string> {
    const data = await readStreamOrEmpty(reader, program, task, maxEncodedBytes);
    return decodeLatin1(data.subarray(0, MAX_HEADER_BYTES));
  }

  let header = await readHeader(TYPICAL_ENCODED_HEADER_BYTES);
  if (!header.includes('currentfile eexec')) header = await readHeader();
  const encoding: (string | undefined)[] = [];
  for (const [, code, glyphName = ''] of header.matchAll(ENTRY_PATTERN)) {
    encoding[Number(code)] = getGlyphNameText(glyphName);
  }
  return encoding.length > 0 ? encoding : null;
}
