import { decodeLatin1 } from '../bytes';
import type { ByteRange } from './objectSyntax';

/** Enough for 500,000 objects in one stream. */
const MAX_HEADER_BYTES = 8_000_000;

/** The decoded content of an object stream (ISO 32000-1, 7.5.7). */
export interface ObjectStream {
  data: Uint8Array;
  /** Each object's range in `data`, by object number, in the stream's order. */
  ranges: Map<number, ByteRange>;
}

/** Reads only the header of number and offset pairs, which ends at `firstOffset`. */
export function indexObjectStream(
  data: Uint8Array,
  objectCount: number,
  firstOffset: number,
): ObjectStream {
  const header = decodeLatin1(data.subarray(0, Math.min(firstOffset, MAX_HEADER_BYTES)));
  const numbers = header.replace(/%.*/g, '').match(/\d+/g) ?? [];
  const numberCount = Math.min(numbers.length, 2 * objectCount);

  const ranges = new Map<number, ByteRange>();
  for (let index = 0; index + 1 < numberCount; index += 2) {
    const start = firstOffset + Number(numbers[index + 1]);
    const nextStart = index + 3 < numberCount ? firstOffset + Number(numbers[index + 3]) : -1;
    ranges.set(Number(numbers[index]), {
      start,
      end: nextStart >= start ? nextStart : data.length,
    });
  }
  return { data, ranges };
}
