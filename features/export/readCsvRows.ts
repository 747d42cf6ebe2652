import Papa from 'papaparse';

import { unescapeFormula } from '@/core/outline/formulaEscape';
import type { FileStorage } from '@/services/types';

/** Returns the cells under the header of an exported CSV file, or null if it cannot be read. */
export function readCsvRows(storage: FileStorage, path: string): string[][] | null {
  try {
    const { data } = Papa.parse<string[]>(storage.readText(path), {
      delimiter: ',',
      skipEmptyLines: true,
      transform: unescapeFormula,
    });
    return data.slice(1);
  } catch {
    return null;
  }
}
