import { PDFContext, PDFObjectParser, type PDFObject } from 'pdf-lib';

import { decodeLatin1, encodeLatin1 } from '../bytes';

/** An escape, a parenthesis, a hexadecimal string, a name, or a run of regular characters. */
const TOKEN_PATTERN = /\\[^]|[()]|<[\da-fA-F\s]*>|\/?[^\s\0()<>[\]/%\\]+/g;
const VALID_TOKEN_PATTERN = /^[\\()</]|^(?:[+-]?(?:\d+(?:\.\d*)?|\.\d+)|R|true|false|null)$/;

/** pdf-lib's containers need a context. This one stays empty, so their `lookup` finds nothing. */
export const EMPTY_CONTEXT = PDFContext.create();

/** Returns the first object in `bytes`, or undefined if it is malformed or nested too deeply. */
export function parseObject(bytes: Uint8Array): PDFObject | undefined {
  return parseStrictly(bytes) ?? parseStrictly(replaceInvalidTokens(bytes));
}

function parseStrictly(bytes: Uint8Array): PDFObject | undefined {
  try {
    return PDFObjectParser.forBytes(bytes, EMPTY_CONTEXT).parseObject();
  } catch {
    return undefined;
  }
}

/**
 * Producers write numbers such as `NaN`, `1e-05` and `--3`. pdf-lib rejects the whole object, which
 * would cut an outline off at that item, so they become `null`.
 */
function replaceInvalidTokens(bytes: Uint8Array): Uint8Array {
  let stringDepth = 0;
  const text = decodeLatin1(bytes).replace(TOKEN_PATTERN, (token) => {
    if (token === '(') stringDepth += 1;
    if (token === ')') stringDepth -= 1;
    return stringDepth > 0 || VALID_TOKEN_PATTERN.test(token) ? token : 'null';
  });
  return encodeLatin1(text);
}
