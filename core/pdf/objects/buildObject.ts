import {
  PDFArray,
  PDFBool,
  PDFContext,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFNull,
  PDFNumber,
  PDFRef,
  PDFString,
  type PDFObject,
} from 'pdf-lib';

import { getPdfName } from './pdfName';

/** pdf-lib's containers need a context. This one stays empty, so their `lookup` finds nothing. */
export const EMPTY_CONTEXT = PDFContext.create();

/** What follows an object or a trailer, also one that lacks `endobj`. */
const KEYWORD_PATTERN = /^(?:|endobj|stream\s*|(?:start)?xref|trailer|[\d\s\0]*obj)$/;

const MAX_CACHED_SCALAR_COUNT = 4096;
const MAX_CACHED_TOKEN_LENGTH = 12;
/** Scalars are immutable, and most tokens of an object also occur in the objects around it. */
const scalarsByToken = new Map<string, PDFObject>();

/** Returns undefined for a keyword, and for the empty token at the end of the source. */
export function getScalar(token: string): PDFObject | undefined {
  let scalar = scalarsByToken.get(token);
  if (scalar !== undefined || KEYWORD_PATTERN.test(token)) return scalar;
  scalar = buildScalar(token);
  if (scalarsByToken.size >= MAX_CACHED_SCALAR_COUNT) scalarsByToken.clear();
  if (token.length <= MAX_CACHED_TOKEN_LENGTH) scalarsByToken.set(token, scalar);
  return scalar;
}

/** An invalid token, such as the `NaN` or `--3` that producers write, becomes the null object. */
function buildScalar(token: string): PDFObject {
  const firstCharacter = token.charAt(0);
  if (firstCharacter === '/') return getPdfName(token.slice(1));
  if (firstCharacter === '(') return buildString(token);
  if (firstCharacter === '<') return PDFHexString.of(token.slice(1).replace(/[\s\0>]/g, ''));
  if (token === 'true') return PDFBool.True;
  if (token === 'false') return PDFBool.False;

  const number = parseFloat(token);
  if (!Number.isFinite(number)) return PDFNull;
  if (!token.endsWith('R')) return PDFNumber.of(number);
  return PDFRef.of(number, token.endsWith(' 0 R') ? 0 : Number(/\d+(?=\D*$)/.exec(token)?.[0]));
}

/** Escapes the parentheses that a damaged string leaves open, so that it can be written again. */
function buildString(token: string): PDFString {
  const text = token.slice(1, token.endsWith(')') ? -1 : undefined);
  const isBalanced = !text.includes('(') || text.replace(/\\[^]/g, '').includes(')');
  return PDFString.of(isBalanced ? text : text.replace(/\\([^])|(\()/g, '\\$1$2'));
}

export function buildArray(elements: readonly PDFObject[]): PDFArray {
  const array = PDFArray.withContext(EMPTY_CONTEXT);
  for (const element of elements) array.push(element);
  return array;
}

/**
 * Pairs `elements` as keys and values, and skips a value without a key. If a name precedes such a
 * value, that name is its key: in `/Count /Next 7 0 R`, it is /Count that has lost its value.
 */
export function buildDict(elements: readonly PDFObject[]): PDFDict {
  const entries = new Map<PDFName, PDFObject>();
  for (let index = 0; index < elements.length; index++) {
    const element = elements[index] ?? PDFNull;
    if (element instanceof PDFName) {
      entries.set(element, elements[++index] ?? PDFNull);
      continue;
    }
    const key = elements[index - 1];
    if (key instanceof PDFName && element !== PDFNull && !entries.has(key)) {
      entries.set(key, element);
    }
  }
  return PDFDict.fromMapWithContext(entries, EMPTY_CONTEXT);
}
