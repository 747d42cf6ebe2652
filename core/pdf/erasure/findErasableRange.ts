import type { ByteRange } from '../objects/objectSyntax';
import type { PdfReader } from '../PdfReader';

const HEADER_PATTERN = /\b(\d+)[\s\0]+\d+[\s\0]*obj/g;
const ENDSTREAM = 'endstream';

/**
 * Narrows the body of an uncompressed dictionary, string or stream to its value, which keeps the
 * line breaks that PDF/A requires. Returns undefined if damage makes it overlap another object.
 */
export function findErasableRange(reader: PdfReader, body: ByteRange): ByteRange | undefined {
  const text = reader.source.readText(body.start, body.end - body.start);
  if (text.includes('obj') && containsLiveObject(reader, body, text)) return undefined;

  const valueEnd = text.endsWith(ENDSTREAM)
    ? text.length
    : Math.max(text.lastIndexOf('>'), text.lastIndexOf(')')) + 1;
  return { start: body.start + text.search(/\S/), end: body.start + valueEnd };
}

function containsLiveObject(reader: PdfReader, body: ByteRange, text: string): boolean {
  return [...text.matchAll(HEADER_PATTERN)].some((header) => {
    const entry = reader.xref.getEntry(Number(header[1]));
    return entry?.type === 'uncompressed' && entry.offset >= body.start && entry.offset < body.end;
  });
}
