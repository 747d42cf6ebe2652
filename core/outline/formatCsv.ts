import { getPageNumber } from './bookmark';
import { escapeFormula } from './formulaEscape';
import type { OutlineEntry } from './types';

const BYTE_ORDER_MARK = '\uFEFF';
const HEADER_ROW = 'level,title,page,path\r\n';
const PATH_SEPARATOR = ' > ';

/** Formats depth-first `entries` as the CSV index: RFC 4180, with a byte order mark. */
export function formatCsv(entries: readonly OutlineEntry[]): string {
  const ancestorTitles: string[] = [];
  const rows = entries.map((entry) => {
    const { level, title } = entry;
    const pageNumber = getPageNumber(entry);
    ancestorTitles.length = level - 1;
    const path = ancestorTitles.join(PATH_SEPARATOR);
    ancestorTitles.push(title);
    return `${level},${formatTextCell(title)},${pageNumber ?? ''},${formatTextCell(path)}\r\n`;
  });
  return BYTE_ORDER_MARK + HEADER_ROW + rows.join('');
}

function formatTextCell(text: string): string {
  const cell = escapeFormula(text);
  // A semicolon is quoted too, because some spreadsheets also split unquoted cells there.
  return /[",;\r\n]/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell;
}
