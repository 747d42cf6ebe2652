import type { PDFDict, PDFObject } from 'pdf-lib';

import type { Task } from '@/core/Task';

import type { PdfReader } from '../../PdfReader';
import { type Encoding, getBaseEncoding, isEncodingName } from './baseEncodings';
import { getGlyphNameText } from './glyphNames';
import { readType1Encoding } from './readType1Encoding';

const SYMBOLIC_FLAG = 1 << 2;

const COMPUTER_MODERN_TEXT_PATTERN = /^CM(R|B|BX|BXSL|BXTI|SL|SS|SSBX|SSI|TI)\d/i;

/** The ligatures at the codes 11 to 15 in TeX's OT1 encoding, and at 27 to 31 in its T1. */
const TEX_LIGATURES = ['ff', 'fi', 'fl', 'ffi', 'ffl'];

/** Returns the text of each code of a simple font, from its encoding (ISO 32000-1, 9.6.6). */
export async function readSimpleEncoding(
  reader: PdfReader,
  font: PDFDict,
  fontName: string,
  task: Task,
): Promise<Encoding> {
  const encoding = [...(await readBaseEncoding(reader, font, fontName, task))];
  const differences = reader.getArray(reader.getDict(font, 'Encoding'), 'Differences') ?? [];
  const isType3 = reader.getName(font, 'Subtype') === 'Type3';
  for (const [code, glyphName] of listDifferences(reader, differences)) {
    const isTexBitmap = isType3 && isNamedAfterCode(glyphName, code);
    encoding[code] = isTexBitmap ? getTexBitmapText(code) : getGlyphNameText(glyphName);
  }
  return encoding;
}

async function readBaseEncoding(
  reader: PdfReader,
  font: PDFDict,
  fontName: string,
  task: Task,
): Promise<Encoding> {
  // These fonts show symbols even if they declare a text encoding.
  if (/^Symbol(MT)?\b/.test(fontName)) return getBaseEncoding('Symbol');
  if (fontName.includes('Dingbats')) return getBaseEncoding('ZapfDingbats');
  if (/Wingdings|Webdings/.test(fontName)) return [];

  const encodingName =
    reader.getName(font, 'Encoding') ??
    reader.getName(reader.getDict(font, 'Encoding'), 'BaseEncoding');
  if (encodingName !== undefined) {
    return isEncodingName(encodingName) ? getBaseEncoding(encodingName) : [];
  }

  const descriptor = reader.getDict(font, 'FontDescriptor');
  const program = reader.getStream(descriptor, 'FontFile');
  const builtInEncoding = program ? await readType1Encoding(reader, program, task) : null;
  if (builtInEncoding !== null) return builtInEncoding;
  // The encoding inside a compact font program is not read, but that of these fonts is known.
  if (COMPUTER_MODERN_TEXT_PATTERN.test(fontName)) return getBaseEncoding('OT1');

  // A symbolic TrueType subset numbers its glyphs in order of first use.
  const isSymbolic = ((reader.getNumber(descriptor, 'Flags') ?? 0) & SYMBOLIC_FLAG) !== 0;
  const hasArbitraryCodes = isSymbolic && reader.getName(font, 'Subtype') === 'TrueType';
  return hasArbitraryCodes ? [] : getBaseEncoding('StandardEncoding');
}

function listDifferences(reader: PdfReader, differences: PDFObject[]): Map<number, string> {
  const glyphNames = new Map<number, string>();
  let code = 0;
  for (const element of differences) {
    const glyphName = reader.resolveName(element);
    if (glyphName === undefined) code = Math.trunc(reader.resolveNumber(element) ?? code);
    else if (code >= 0 && code <= 0xff) glyphNames.set(code++, glyphName);
  }
  return glyphNames;
}

/** pdfTeX and dvipdfm name each glyph of a bitmap font after its code. */
function isNamedAfterCode(glyphName: string, code: number): boolean {
  return [`a${code}`, `x${code.toString(16)}`].includes(glyphName.toLowerCase());
}

/** The codes above 126 depend on an encoding that the PDF does not name. */
function getTexBitmapText(code: number): string | undefined {
  if (code < 0x20) return TEX_LIGATURES[(code % 16) - 11];
  return code < 0x7f ? String.fromCharCode(code) : undefined;
}
