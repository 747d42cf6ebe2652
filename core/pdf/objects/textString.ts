import {
  PDFHexString,
  PDFString,
  pdfDocEncodingDecode,
  typedArrayFor,
  type PDFObject,
} from 'pdf-lib';

import { decodeLatin1 } from '../bytes';

/** ISO 32000-1, Annex C. It also keeps pdf-lib's decoder within the stack limit. */
const MAX_STRING_BYTES = 32_767;

const ESCAPE_PATTERN = /\\(?:([0-7]{1,3})|\r\n?|\n|([^]))/g;
const ESCAPED_CHARACTERS: Record<string, string> = { n: '\n', r: '\r', t: '\t', b: '\b', f: '\f' };

/** The bytes at which PDFDocEncoding can differ from Latin-1. */
const NON_LATIN1_PATTERN = /[^ -~¡-¬®-ÿ]+/g;

const ESCAPE = '\u001b';
/** The 2- or 4-byte language code takes 1 or 2 characters in UTF-16, and 2 or 4 in UTF-8. */
const LANGUAGE_ESCAPE_PATTERN = new RegExp(`${ESCAPE}[^${ESCAPE}]{1,4}${ESCAPE}`, 'g');

/** Returns a string object's bytes as one character each, or undefined for another object. */
export function decodeByteString(value: PDFObject | undefined): string | undefined {
  if (value instanceof PDFHexString) return decodeLatin1(value.asBytes());
  if (!(value instanceof PDFString)) return undefined;
  // `PDFString.asBytes` keeps the line feed of an escaped CRLF, which misaligns UTF-16.
  return value
    .asString()
    .replace(
      ESCAPE_PATTERN,
      (_escape, octal: string | undefined, character: string | undefined) => {
        if (octal !== undefined) return String.fromCharCode(parseInt(octal, 8) & 0xff);
        return character === undefined ? '' : (ESCAPED_CHARACTERS[character] ?? character);
      },
    );
}

/** Decodes a text string (ISO 32000-2, 7.9.2.2), or returns undefined for another object. */
export function decodeTextString(value: PDFObject | undefined): string | undefined {
  const byteString = decodeByteString(value)?.slice(0, MAX_STRING_BYTES);
  if (byteString === undefined) return undefined;
  const unicodeText = decodeUnicode(byteString);
  return (
    unicodeText?.replace(LANGUAGE_ESCAPE_PATTERN, '') ??
    byteString.replace(NON_LATIN1_PATTERN, (bytes) => pdfDocEncodingDecode(typedArrayFor(bytes)))
  );
}

/** Returns undefined if there is no byte order mark. UTF-16LE is invalid, but viewers accept it. */
function decodeUnicode(byteString: string): string | undefined {
  if (byteString.startsWith('\xfe\xff')) return decodeUtf16(byteString, 0);
  if (byteString.startsWith('\xff\xfe')) return decodeUtf16(byteString, 1);
  if (!byteString.startsWith('\xef\xbb\xbf')) return undefined;
  return new TextDecoder().decode(typedArrayFor(byteString));
}

function decodeUtf16(byteString: string, highByteIndex: 0 | 1): string {
  let text = '';
  for (let offset = 2; offset + 1 < byteString.length; offset += 2) {
    const highByte = byteString.charCodeAt(offset + highByteIndex);
    const lowByte = byteString.charCodeAt(offset + 1 - highByteIndex);
    text += String.fromCharCode((highByte << 8) | lowByte);
  }
  return text;
}
