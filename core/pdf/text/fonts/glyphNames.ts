import glyphList from 'aglfn';

/** Names in TeX's fonts and in older ones that the list for new fonts lacks. */
const LEGACY_NAME_TEXTS = {
  ff: 'ff',
  fi: 'fi',
  fl: 'fl',
  ffi: 'ffi',
  ffl: 'ffl',
  nbspace: ' ',
  sfthyphen: '-',
  dotlessj: 'ȷ',
  angbracketleft: '\u2329',
  angbracketright: '\u232a',
  bardbl: '∥',
  epsilon1: 'ε',
  lscript: 'ℓ',
  prime: '′',
};

/** Numbered names that follow Unicode order: [first number, first code point, count]. */
const AFII_RANGES = [
  [10017, 0x0410, 6],
  [10023, 0x0401, 1],
  [10024, 0x0416, 26],
  [10050, 0x0490, 1],
  [10051, 0x0402, 11],
  [10062, 0x040e, 1],
  [10065, 0x0430, 6],
  [10071, 0x0451, 1],
  [10072, 0x0436, 26],
  [10098, 0x0491, 1],
  [10099, 0x0452, 11],
  [10110, 0x045e, 1],
  [57664, 0x05d0, 27],
] as const;

let textsByName: Map<string, string> | undefined;

/** Returns the text of a glyph name by the rules of the Adobe Glyph List Specification. */
export function getGlyphNameText(glyphName: string): string | undefined {
  textsByName ??= buildTextsByName();
  const listedText = textsByName.get(glyphName);
  if (listedText !== undefined) return listedText;

  // "f_i.alt" is a variant of the ligature of "f" and "i".
  let text = '';
  for (const component of glyphName.replace(/\..*/, '').split('_')) {
    const componentText = textsByName.get(component) ?? deriveText(component, textsByName);
    if (componentText === undefined) return undefined;
    text += componentText;
  }
  return text;
}

function buildTextsByName(): Map<string, string> {
  const texts = new Map(Object.entries(LEGACY_NAME_TEXTS));
  for (const { glyphName, unicodeValue } of glyphList) {
    texts.set(glyphName, decodeCodePoint(unicodeValue));
  }
  for (const [firstNumber, firstCodePoint, count] of AFII_RANGES) {
    for (let index = 0; index < count; index++) {
      texts.set(`afii${firstNumber + index}`, String.fromCharCode(firstCodePoint + index));
    }
  }
  return texts;
}

function deriveText(name: string, texts: Map<string, string>): string | undefined {
  if (/^uni([\dA-Fa-f]{4})+$/.test(name)) return name.slice(3).replace(/.{4}/g, decodeCodePoint);
  if (/^u[\dA-F]{4,5}$/.test(name)) return decodeCodePoint(name.slice(1));

  const [, baseName = '', suffix] =
    /^(.+)(small|oldstyle|superior|inferior|commaaccent)$/.exec(name) ?? [];
  const baseText = texts.get(baseName);
  if (baseText === undefined) return undefined;
  if (suffix !== 'commaaccent') return baseText.toLowerCase();
  // Unicode has a comma below for the Romanian letters, and a cedilla for the Latvian ones.
  return (baseText + (/[st]/i.test(baseText) ? '\u0326' : '\u0327')).normalize('NFC');
}

function decodeCodePoint(hexDigits: string): string {
  return String.fromCodePoint(parseInt(hexDigits, 16));
}
