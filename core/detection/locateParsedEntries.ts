import type { ParsedEntry } from '../outlineText/types';
import { locateEntries } from '../pageMapping/locateEntries';
import type { DocumentText } from '../pdf/text/types';
import type { Task } from '../Task';
import { scanSearchableDocument } from './scanSearchableDocument';
import type { EntryLocation } from './types';

/** Finds the physical pages of a pasted list. Null means that the text gives no evidence. */
export async function locateParsedEntries(
  text: DocumentText,
  entries: readonly ParsedEntry[],
  task: Task,
): Promise<(EntryLocation | null)[]> {
  const { document } = await scanSearchableDocument(text, task);
  const locations = await locateEntries(entries, document, task);
  return locations.map(({ pageNumber, basis, block }) =>
    pageNumber === null || basis === 'none'
      ? null
      : { pageNumber, destinationTop: block?.destinationTop, isConfirmed: basis === 'title' },
  );
}
