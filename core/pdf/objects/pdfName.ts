import { PDFName } from 'pdf-lib';

/** `PDFName.of` runs a regular expression on each call. */
const namesByText = new Map<string, PDFName>();

/** `text` is a name as written in a file, without its slash. */
export function getPdfName(text: string): PDFName {
  let name = namesByText.get(text);
  if (name === undefined) {
    // pdf-lib decodes only the escapes that are in upper case.
    name = PDFName.of(text.replace(/#[\da-f]{2}/gi, (escape) => escape.toUpperCase()));
    namesByText.set(text, name);
  }
  return name;
}
