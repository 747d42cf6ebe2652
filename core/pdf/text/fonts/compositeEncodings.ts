import { createMultibyteDecoder } from '@exodus/bytes/multi-byte.js';

import { type CMap, decodeUtf16, getMappedCid } from './parseCMap';

/** How the /Encoding of a composite font splits a string into codes and maps them. */
export interface CompositeEncoding {
  getCodeLength: (firstByte: number, secondByte: number) => number;
  getCid: (code: number) => number | undefined;
  /** Present if the codes are those of a character set, and so need no /ToUnicode. */
  decodeCode?: (codeBytes: Uint8Array) => string;
}

const IDENTITY_ENCODING: CompositeEncoding = {
  getCodeLength: () => 2,
  getCid: (code) => code,
};

/** The character sets of the predefined CMaps of ISO 32000-1, Table 118. */
const LEGACY_CHARACTER_SETS = [
  { namePattern: /^GB(pc|K|Kp|2K|K2K)?(-EUC)?-H$/, label: 'gb18030' },
  { namePattern: /B5(pc)?-H$/, label: 'big5' },
  { namePattern: /RKSJ-H$/, label: 'shift_jis' },
  { namePattern: /^EUC-H$/, label: 'euc-jp' },
  { namePattern: /^KSC.*-(EUC|UHC)(-HW)?-H$/, label: 'euc-kr' },
];

/** `cmapName` is that of a horizontal CMap. Returns null if it is unknown. */
export function getPredefinedEncoding(cmapName: string): CompositeEncoding | null {
  if (cmapName === 'Identity-H') return IDENTITY_ENCODING;
  if (/^Uni.+-(UCS2|UTF16)(-HW)?-H$/.test(cmapName)) {
    return {
      getCodeLength: (firstByte) => (firstByte >= 0xd8 && firstByte <= 0xdb ? 4 : 2),
      getCid: getAsciiCid,
      decodeCode: decodeUtf16,
    };
  }
  const label = LEGACY_CHARACTER_SETS.find(({ namePattern }) => namePattern.test(cmapName))?.label;
  if (label === undefined) return null;
  return {
    getCodeLength: (firstByte, secondByte) => getLegacyCodeLength(label, firstByte, secondByte),
    getCid: () => undefined,
    decodeCode: createMultibyteDecoder(label, true),
  };
}

export function getEmbeddedEncoding(cmap: CMap): CompositeEncoding {
  return {
    getCodeLength: (firstByte) => cmap.codeLengths[firstByte] ?? 2,
    getCid: (code) => getMappedCid(cmap, code) ?? code,
  };
}

/** Each of Adobe's CJK character collections starts with printable ASCII at CID 1. */
function getAsciiCid(code: number): number | undefined {
  return code >= 0x20 && code < 0x7f ? code - 0x1f : undefined;
}

function getLegacyCodeLength(label: string, firstByte: number, secondByte: number): number {
  const isHalfWidthKana = label === 'shift_jis' && firstByte >= 0xa0 && firstByte <= 0xdf;
  if (firstByte <= 0x80 || isHalfWidthKana) return 1;
  return label === 'gb18030' && secondByte >= 0x30 && secondByte <= 0x39 ? 4 : 2;
}
