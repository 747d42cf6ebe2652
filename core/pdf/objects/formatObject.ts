import { PDFArray, PDFDict, type PDFObject } from 'pdf-lib';

/** Returns one dictionary entry in PDF syntax, with one character per byte. `key` has its slash. */
export function formatEntry(key: string, value: PDFObject): string {
  const text = formatObject(value);
  return '/([<'.includes(text.charAt(0)) ? key + text : `${key} ${text}`;
}

/** Returns the dictionary without its delimiters and without `omittedKeys`. */
export function formatEntries(dict: PDFDict, omittedKeys: readonly string[] = []): string {
  let text = '';
  dict.asMap().forEach((value, key) => {
    if (!omittedKeys.includes(key.asString().slice(1))) text += formatEntry(key.asString(), value);
  });
  return text;
}

/** pdf-lib's own `toString` pads every delimiter with white space. */
function formatObject(value: PDFObject): string {
  if (value instanceof PDFArray) return `[${value.asArray().map(formatObject).join(' ')}]`;
  return value instanceof PDFDict ? `<<${formatEntries(value)}>>` : value.toString();
}
