/** Returns a lookup table in which the byte of each of `characters` is 1. */
export function buildByteSet(characters: string): Uint8Array {
  const byteSet = new Uint8Array(256);
  for (const character of characters) byteSet[character.charCodeAt(0)] = 1;
  return byteSet;
}

export const WHITESPACE_CHARACTERS = '\0\t\n\f\r ';

export const IS_WHITESPACE = buildByteSet(WHITESPACE_CHARACTERS);

/** Whitespace and delimiters end a name or an operator (ISO 32000-1, 7.2.2). */
export const IS_SEPARATOR = buildByteSet(`${WHITESPACE_CHARACTERS}()<>[]{}/%`);
