import { getPageNumber } from './bookmark';
import { escapeFormula } from './formulaEscape';
import type { OutlineEntry } from './types';

const BYTE_ORDER_MARK = '\uFEFF';
const HEADER_ROW = 'level,title,page,path\r\n';
const PATH_SEPARATOR = ' > ';
/** Each row repeats its ancestors' titles, so the whole text can have 100 million characters. */
const MIN_CHUNK_LENGTH = 131_072;

/** Formats depth-first `entries` as the CSV index: RFC 4180, with a byte order mark. */
export function* formatCsvChunks(entries: readonly OutlineEntry[]): Generator<string> {
  const ancestorTitles: string[] = [];
  let chunk = BYTE_ORDER_MARK + HEADER_ROW;
  for (const entry of entries) {
    if (chunk.length >= MIN_CHUNK_LENGTH) {
      yield chunk;
      chunk = '';
    }
    const { level, title } = entry;
    const pageNumber = getPageNumber(entry);
    ancestorTitles.length = level - 1;
    const path = ancestorTitles.join(PATH_SEPARATOR);
    ancestorTitles.push(title);
    chunk += `${level},${formatTextCell(title)},${pageNumber ?? ''},${formatTextCell(path)}\r\n`;
  }
  yield chunk;
}

function formatTextCell(text: string): string {
  const cell = escapeFormula(text);
  // A semicolon is quoted too, because some spreadsheets also split unquoted cells there.
  return /[",;\r\n]/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell;
}
