import Papa from 'papaparse';

import { getPageNumber } from '../outline/bookmark';
import { escapeFormula } from '../outline/formulaEscape';
import type { OutlineEntry } from '../outline/types';

const HEADER_ROW = ['level', 'title', 'page'];

/** Formats `entries` as tab-separated values, for a spreadsheet or for `parseOutlineText`. */
export function formatOutlineText(entries: readonly OutlineEntry[]): string {
  const rows = entries.map((entry) => [
    entry.level,
    escapeFormula(entry.title),
    getPageNumber(entry),
  ]);
  return Papa.unparse([HEADER_ROW, ...rows], { delimiter: '\t', newline: '\n' });
}
