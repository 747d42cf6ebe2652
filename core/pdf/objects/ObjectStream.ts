import { decodeLatin1 } from '../bytes';
import type { TextSource } from './ObjectLexer';
import type { ByteRange } from './parseObject';

/** Enough for 500,000 objects in one stream. */
const MAX_HEADER_BYTES = 8_000_000;

/** The range is in the stream's decoded data. */
export interface ObjectStreamMember extends ByteRange {
  objectNumber: number;
  index: number;
}

/** The decoded content of an object stream (ISO 32000-1, 7.5.7). */
export interface ObjectStream {
  data: Uint8Array;
  /** In the order that the xref's indexes refer to. */
  members: ObjectStreamMember[];
  membersInDataOrder: ObjectStreamMember[];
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
  const memberCount = Math.min(objectCount, Math.floor(numbers.length / 2));
  for (let index = 0; index < memberCount; index++) {
    const objectNumber = Number(numbers[2 * index]);
    const start = firstOffset + Number(numbers[2 * index + 1]);
    const member = { objectNumber, index, start, end: data.length };
    members.push(member);
    membersByNumber.set(objectNumber, member);
  }

  // Each member ends at the next higher offset. Offsets can be out of order, or equal.
  const membersInDataOrder = members.slice().sort((first, second) => first.start - second.start);
  for (let index = members.length - 2; index >= 0; index--) {
    const member = membersInDataOrder[index];
    const next = membersInDataOrder[index + 1];
    if (member && next) member.end = next.start > member.start ? next.start : next.end;
  }
  return { data, members, membersInDataOrder, membersByNumber };
}

/** Returns the stream's data up to the end of `member`, where its value ends at the latest. */
export function getMemberSource({ data }: ObjectStream, { end }: ByteRange): TextSource {
  return {
    size: end,
    readText: (offset, length) =>
      decodeLatin1(data.subarray(offset, Math.min(offset + length, end))),
  };
}
