import Papa from 'papaparse';

import { removeInlineMarkdown } from '../list/markdown';
import type { SourceLine } from '../types';
import type { TableRow } from './types';

/** Returns the rows that have any content. A quoted cell may span several lines. */
export function readRows(lines: readonly SourceLine[], delimiter: string): TableRow[] {
  const lineTexts = lines.map(({ text }) =>
    delimiter === '|' ? removeInlineMarkdown(text) : text,
  );
  const text = removeSpacesBeforeQuotes(lineTexts.join('\n'), delimiter);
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

/** Papa Parse takes a quote after a space for text. Example: the second cell of `1, "Seas, Cold", 4`. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(`${delimiter} "`)) return text;
  // Matching each quoted cell whole leaves the spaces inside it alone.
  const quotedCell = `(^|[${delimiter}]) ?((?:"[^"]*")+)(?= *(?:[${delimiter}]|$))`;
  return text.replace(new RegExp(quotedCell, 'gm'), '$1$2');
}
