import type { ParsedOutline } from '../outlineText/types';
import type { Task } from '../Task';
import { locateEntries } from './locateEntries';
import type { MappedEntry, SearchableDocument } from './types';

/** Gives each entry of `list` its most likely physical page, before the user sets any anchor. */
export async function mapListPages(
  { entries, hasPhysicalPages }: ParsedOutline,
  document: SearchableDocument,
  task: Task,
): Promise<MappedEntry[]> {
  const locations = await locateEntries(entries, document, task, { hasPhysicalPages });
  return entries.map((entry, index) => {
    const { pageNumber = null, basis = 'none', block } = locations[index] ?? {};
    return { ...entry, pageNumber, destinationTop: block?.destinationTop, basis };
  });
}
