import Papa from 'papaparse';

import { unescapeFormula } from '@/core/outline/formulaEscape';
import type { FileStorage } from '@/services/types';

/** The CSV of a very large outline can have 200 MB, which does not fit in memory. */
const MAX_WHOLE_FILE_BYTES = 16_000_000;
const EXCERPT_BYTES = 500_000;

interface CsvRows {
  rows: string[][];
  /** `rows` are only the first of the file's. */
  isExcerpt: boolean;
}

/** Returns the cells under the header of an exported CSV file, or null if it cannot be read. */
export function readCsvRows(storage: FileStorage, path: string): CsvRows | null {
  try {
    const isExcerpt = (storage.getFileSize(path) ?? 0) > MAX_WHOLE_FILE_BYTES;
    const { data } = Papa.parse<string[]>(
      isExcerpt ? readExcerpt(storage, path) : storage.readText(path),
      { delimiter: ',', skipEmptyLines: true, transform: unescapeFormula },
    );
    return { rows: data.slice(1), isExcerpt };
  } catch {
    return null;
  }
}

/** Ends with a whole row. No cell has a line break, because no title has one. */
function readExcerpt(storage: FileStorage, path: string): string {
  const reader = storage.openReader(path);
  try {
    const text = new TextDecoder().decode(reader.readBytes(0, EXCERPT_BYTES));
    return text.slice(0, text.lastIndexOf('\r\n'));
  } finally {
    reader.close();
  }
}
