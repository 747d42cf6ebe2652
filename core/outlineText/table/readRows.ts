import Papa from 'papaparse';

import type { SourceLine } from '../types';
import { getCell } from './tableCells';
import type { TableRow } from './types';

/** Returns the rows that have any content. A quoted cell may span several lines. */
export function readRows(lines: readonly SourceLine[], delimiter: string): TableRow[] {
  const text = lines.map((line) => line.text).join('\n');
  const { data, errors } = Papa.parse<string[]>(`${text}\n`, { delimiter, newline: '\n' });
  const errorRowIndexes = new Set(errors.map((error) => error.row));

  const rows: TableRow[] = [];
  let lineIndex = 0;
  data.forEach((cells, rowIndex) => {
    const content = cells.join('');
    const lineNumber = lines[lineIndex]?.lineNumber ?? 0;
    const hasQuoteError = errorRowIndexes.has(rowIndex);
    if (content.trim() !== '') rows.push({ lineNumber, cells, hasQuoteError });
    lineIndex += content.split('\n').length;
  });
  return rows;
}

/** A row that starts with "#" is a comment, unless a number follows, as in "#1 Hit". */
export function isCommentRow(row: TableRow): boolean {
  return /^#(?!\d)/.test(getCell(row, 0));
}

/** Whether only the first cell is filled, as in the title above a table. */
export function isTitleRow(row: TableRow): boolean {
  return row.cells.slice(1).join('').trim() === '';
}
