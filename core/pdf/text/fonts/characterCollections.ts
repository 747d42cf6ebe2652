import { createMultibyteDecoder } from '@exodus/bytes/multi-byte.js';

/**
 * Adobe's CJK collections number the everyday characters in the order of a national character set,
 * so a few ranges replace a table of 20,000 entries. Rare characters and variants are not covered.
 */
interface CharacterCollection {
  characterSet: string;
  /** The first CID of each copy of printable ASCII: proportional, then half width. */
  asciiCids: number[];
  ranges: [firstCid: number, lastCid: number, firstCode: number][];
}

// prettier-ignore
const COLLECTIONS_BY_ORDERING = new Map<string, CharacterCollection>([
  ['Japan1', {
    characterSet: 'euc-jp',
    asciiCids: [1, 231],
    ranges: [
      [633, 740, 0xa1a1], [741, 748, 0xa2ba], [749, 755, 0xa2ca], [756, 770, 0xa2dc],
      [771, 778, 0xa2f2], [780, 789, 0xa3b0], [790, 815, 0xa3c1], [816, 841, 0xa3e1],
      [842, 924, 0xa4a1], [925, 1010, 0xa5a1], [1011, 1034, 0xa6a1], [1035, 1058, 0xa6c1],
      [1125, 4089, 0xb0a1], [4090, 7477, 0xd0a1], [7555, 7584, 0xada1],
    ],
  }],
  ['GB1', {
    characterSet: 'gb18030',
    asciiCids: [1, 813],
    ranges: [
      [96, 189, 0xa1a1], [190, 239, 0xa2b1], [240, 249, 0xa2e5], [250, 261, 0xa2f1],
      [262, 438, 0xa3a1], [439, 524, 0xa5a1], [525, 548, 0xa6a1], [549, 572, 0xa6c1],
      [940, 4694, 0xb0a1], [4695, 7702, 0xd8a1], [7716, 7716, 0xa1a1],
    ],
  }],
  ['CNS1', {
    characterSet: 'big5',
    asciiCids: [1, 13648],
    ranges: [
      [99, 123, 0xa140], [128, 502, 0xa15d], [595, 2006, 0xa440], [2007, 2430, 0xad40],
      [2431, 2431, 0xacfe], [2432, 4307, 0xafd0], [4308, 4308, 0xbe52], [4309, 4695, 0xbbc8],
      [4696, 5220, 0xbe53], [5221, 5221, 0xc2cb], [5222, 5410, 0xc1ab], [5411, 5494, 0xc2cc],
      [5495, 5495, 0xc456], [5496, 5549, 0xc361], [5550, 5550, 0xc3ba], [5551, 5551, 0xc3b9],
      [5552, 5641, 0xc3bb], [5642, 5995, 0xc457],
    ],
  }],
  ['Korea1', {
    characterSet: 'euc-kr',
    asciiCids: [1, 8094],
    ranges: [
      [101, 263, 0xa1a1], [264, 408, 0xa3a1], [461, 470, 0xa5b0], [679, 933, 0xa8b1],
      [1086, 3435, 0xb0a1],
    ],
  }],
]);

const PRINTABLE_ASCII_COUNT = 95;

/** The values that the second byte of a code takes, in order. */
const EUC_TRAIL_BYTES = listBytes(0xa1, 0xfe);
const BIG5_TRAIL_BYTES = [...listBytes(0x40, 0x7e), ...EUC_TRAIL_BYTES];

/** Returns the text of `cid` in the collection named by the /Ordering of a /CIDSystemInfo. */
export function getCollectionText(ordering: string, cid: number): string | undefined {
  const collection = COLLECTIONS_BY_ORDERING.get(ordering);
  if (collection === undefined) return undefined;
  const { characterSet, asciiCids, ranges } = collection;
  const range = ranges.find(([firstCid, lastCid]) => cid >= firstCid && cid <= lastCid);
  if (range === undefined) return getAsciiText(asciiCids, cid);

  const [firstCid, , firstCode] = range;
  const trailBytes = characterSet === 'big5' ? BIG5_TRAIL_BYTES : EUC_TRAIL_BYTES;
  const position = trailBytes.indexOf(firstCode & 0xff) + cid - firstCid;
  const leadByte = (firstCode >> 8) + Math.floor(position / trailBytes.length);
  const trailByte = trailBytes[position % trailBytes.length] ?? 0;
  return createMultibyteDecoder(characterSet, true)(Uint8Array.of(leadByte, trailByte));
}

function getAsciiText(asciiCids: number[], cid: number): string | undefined {
  const spaceCid = asciiCids.find((first) => cid >= first && cid < first + PRINTABLE_ASCII_COUNT);
  return spaceCid === undefined ? undefined : String.fromCharCode(0x20 + cid - spaceCid);
}

function listBytes(firstByte: number, lastByte: number): number[] {
  return Array.from({ length: lastByte - firstByte + 1 }, (_, index) => firstByte + index);
}
