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

/** An invalid token, such as the `NaN` or `--3` that producers write, becomes the null object. */
export function buildScalar(token: string): PDFObject {
  const firstCharacter = token.charAt(0);
  if (firstCharacter === '/') return getPdfName(token.slice(1));
  if (firstCharacter === '(') return token === '(' ? PDFNull : PDFString.of(token.slice(1, -1));
  if (firstCharacter === '<') return PDFHexString.of(token.slice(1).replace(/[\s\0>]/g, ''));
  if (token === 'true') return PDFBool.True;
  if (token === 'false') return PDFBool.False;

  const number = parseFloat(token);
  if (!Number.isFinite(number)) return PDFNull;
  if (!token.endsWith('R')) return PDFNumber.of(number);
  return PDFRef.of(number, token.endsWith(' 0 R') ? 0 : Number(/\d+(?=\D*$)/.exec(token)?.[0]));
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
