import { pdfDocEncodingDecode } from 'pdf-lib';

import { createRange } from '../../collections';

/** PDFDocEncoding has typographic characters at these codes, where Latin-1 has controls. */
const TYPOGRAPHIC_CODES = [...createRange(0x80, 0x9e), 0xa0];
const BYTES_BY_CHARACTER = new Map(
  TYPOGRAPHIC_CODES.map((code) => [
    pdfDocEncodingDecode(Uint8Array.of(code)),
    String.fromCharCode(code),
  ]),
);
const TYPOGRAPHIC_CHARACTERS = [...BYTES_BY_CHARACTER.keys()].join('');
const TYPOGRAPHIC_PATTERN = new RegExp(`[${TYPOGRAPHIC_CHARACTERS}]`, 'g');
/** A character that PDFDocEncoding lacks, or a start that would be read as a byte order mark. */
const NEEDS_UNICODE_PATTERN = new RegExp(`[^ -~¡-¬®-ÿ${TYPOGRAPHIC_CHARACTERS}]|^(?:þÿ|ÿþ|ï»¿)`);

/** A reader that repairs a file searches for these keywords without regard to strings. */
const ESCAPED_PATTERN = /[()\\\r\n]|o(?=bj)|s(?=tream)|x(?=ref)|t(?=railer)|%(?=%EOF|PDF)/g;

/** Returns a text string object (ISO 32000-1, 7.9.2.2), with one byte per character if possible. */
export function formatTextString(text: string): string {
  if (NEEDS_UNICODE_PATTERN.test(text)) return formatByteString(encodeUtf16(text));
  return formatByteString(
    text.replace(TYPOGRAPHIC_PATTERN, (character) => BYTES_BY_CHARACTER.get(character) ?? ''),
  );
}

/** Returns a literal string, which is half the size of a hexadecimal one. */
export function formatByteString(bytes: string): string {
  return `(${bytes.replace(ESCAPED_PATTERN, escapeByte)})`;
}

function escapeByte(byte: string): string {
  return `\\${'()\\'.includes(byte) ? byte : byte.charCodeAt(0).toString(8).padStart(3, '0')}`;
}

function encodeUtf16(text: string): string {
  let bytes = '\xfe\xff';
  for (let index = 0; index < text.length; index++) {
    const codeUnit = text.charCodeAt(index);
    bytes += String.fromCharCode(codeUnit >> 8, codeUnit & 0xff);
  }
  return bytes;
}
