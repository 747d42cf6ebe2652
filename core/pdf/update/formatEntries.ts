import type { PDFDict } from 'pdf-lib';

import type { PdfReader } from '../PdfReader';

const NAME_PATTERN = /\/[^\s()<>[\]{}/%]+/g;

/** Returns the dictionary in PDF syntax, without its delimiters and without `omittedKeys`. */
export function formatEntries(dict: PDFDict, omittedKeys: readonly string[]): string {
  return [...dict.asMap()]
    .filter(([key]) => !omittedKeys.includes(key.asString().slice(1)))
    .map(([key, value]) => `${key.asString()} ${value.toString()}\n`)
    .join('');
}

/** Returns the catalog's entries except /Outlines. */
export function formatCatalogEntries(reader: PdfReader): string {
  const entries = formatEntries(reader.getCatalog(), ['Outlines']);
  if (!entries.includes('#23')) return entries;

  // pdf-lib does not decode a lowercase escape in a name, so it would write `#e9` as `#23e9`.
  const sourceText = reader.readObjectText(reader.getCatalogRef().objectNumber) ?? '';
  const sourceNames = new Set(sourceText.match(NAME_PATTERN));
  return entries.replace(NAME_PATTERN, (name) =>
    sourceNames.has(name) ? name : name.replace(/#23(?=[\da-f]{2})/gi, '#'),
  );
}
