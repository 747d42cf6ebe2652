import { createSinglebyteDecoder } from '@exodus/bytes/single-byte.js';
import { Encodings, type EncodingType, Font, FontNames } from '@pdf-lib/standard-fonts';

import { getGlyphNameText } from './glyphNames';

/** The text of each one-byte character code. */
export type Encoding = readonly (string | undefined)[];

/** The codes that StandardEncoding uses. Font metrics list their glyphs in this order. */
const STANDARD_CODE_PATTERN =
  /[ -~\xa1-\xaf\xb1-\xb4\xb6-\xbd\xbf\xc1-\xc8\xca\xcb\xcd-\xd0\xe1\xe3\xe8-\xeb\xf1\xf5\xf8-\xfb]/;

const ALL_CODES = Uint8Array.from({ length: 256 }, (_, code) => code);

const ENCODING_BUILDERS = {
  StandardEncoding: buildStandardEncoding,
  // The unused code 127 shows a bullet, and ReportLab relies on that.
  WinAnsiEncoding: () => buildPlatformEncoding('windows-1252').with(0x7f, '•'),
  MacRomanEncoding: () => buildPlatformEncoding('macintosh'),
  OT1: buildTexTextEncoding,
  Symbol: () => invertEncoding(Encodings.Symbol),
  ZapfDingbats: () => invertEncoding(Encodings.ZapfDingbats),
};

type EncodingName = keyof typeof ENCODING_BUILDERS;

const encodingsByName: Partial<Record<EncodingName, Encoding>> = {};

export function isEncodingName(name: string): name is EncodingName {
  return Object.hasOwn(ENCODING_BUILDERS, name);
}

/** Returns an encoding of ISO 32000-1, Annex D, or TeX's OT1. */
export function getBaseEncoding(name: EncodingName): Encoding {
  return (encodingsByName[name] ??= ENCODING_BUILDERS[name]());
}

function buildStandardEncoding(): Encoding {
  const glyphNames = Font.load(FontNames.Courier).CharMetrics.map((metrics) => metrics.N);
  return Array.from(ALL_CODES, (code) =>
    STANDARD_CODE_PATTERN.test(String.fromCharCode(code))
      ? getGlyphNameText(glyphNames.shift() ?? '')
      : undefined,
  );
}

function buildTexTextEncoding(): Encoding {
  const lowTexts = 'Γ Δ Θ Λ Ξ Π Σ Υ Φ Ψ Ω ff fi fl ffi ffl ı ȷ ` ´ ˇ ˘ ¯ ˚ ¸ ß æ œ ø Æ Œ Ø'.split(
    ' ',
  );
  const punctuation = {
    0x22: '”',
    0x5c: '“',
    0x5e: 'ˆ',
    0x7b: '–',
    0x7c: '—',
    0x7e: '˜',
    0x7f: '¨',
  };
  return Object.assign([...buildStandardEncoding()], lowTexts, punctuation);
}

function buildPlatformEncoding(label: string): Encoding {
  return createSinglebyteDecoder(label)(ALL_CODES).split('');
}

function invertEncoding(encoding: EncodingType): Encoding {
  const texts: string[] = [];
  for (const codePoint of encoding.supportedCodePoints) {
    texts[encoding.encodeUnicodeCodePoint(codePoint).code] ??= String.fromCodePoint(codePoint);
  }
  return texts;
}
