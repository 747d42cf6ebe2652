import Papa from 'papaparse';

import type { SourceLine } from '../types';

export interface TableRow {
  lineNumber: number;
  /** Not trimmed. */
  cells: string[];
  /** A quoted cell does not end, or has more text after its closing quote. */
  hasQuoteError: boolean;
}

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

export function getCell(row: TableRow, columnIndex: number | null): string {
  return columnIndex === null ? '' : (row.cells[columnIndex] ?? '').trim();
}
