import { decodeLatin1 } from '../bytes';
import type { TextSource } from './ObjectLexer';
import type { ByteRange } from './parseObject';

/** Enough for 500,000 objects in one stream. */
const MAX_HEADER_BYTES = 8_000_000;

/** The range is in the stream's decoded data. */
interface ObjectStreamMember extends ByteRange {
  objectNumber: number;
}

/** The decoded content of an object stream (ISO 32000-1, 7.5.7). */
export interface ObjectStream {
  data: Uint8Array;
  /** In the order that the xref's indexes refer to. */
  members: ObjectStreamMember[];
  membersByNumber: Map<number, ObjectStreamMember>;
}

/** Reads only the header of number and offset pairs, which ends at `firstOffset`. */
export function indexObjectStream(
  data: Uint8Array,
  objectCount: number,
  firstOffset: number,
): ObjectStream {
  const header = decodeLatin1(data.subarray(0, Math.min(firstOffset, MAX_HEADER_BYTES)));
  const numbers = header.replace(/%.*/g, '').match(/\d+/g) ?? [];

  const members: ObjectStreamMember[] = [];
  const membersByNumber = new Map<number, ObjectStreamMember>();
  for (let index = 0; index + 1 < numbers.length && members.length < objectCount; index += 2) {
    const start = firstOffset + Number(numbers[index + 1]);
    const member = { objectNumber: Number(numbers[index]), start, end: data.length };
    members.push(member);
    membersByNumber.set(member.objectNumber, member);
  }

  // Each member ends where the next one starts. Some producers list the offsets out of order.
  let previousMember: ObjectStreamMember | undefined;
  for (const member of members.slice().sort((first, second) => first.start - second.start)) {
    if (previousMember !== undefined) previousMember.end = member.start;
    previousMember = member;
  }
  return { data, members, membersByNumber };
}

/** Returns the stream's data up to the end of `member`, where its value ends at the latest. */
export function getMemberSource({ data }: ObjectStream, { end }: ByteRange): TextSource {
  return {
    size: end,
    readText: (offset, length) =>
      decodeLatin1(data.subarray(offset, Math.min(offset + length, end))),
  };
}
