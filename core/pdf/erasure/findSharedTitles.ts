import type { Task } from '../../Task';
import { isOutlineItem } from '../outline/isOutlineItem';
import type { PdfOutline } from '../outline/readOutline';
import type { PdfReader } from '../PdfReader';

const REFERENCE_PATTERN = /\b\d+\s+\d+\s+R/g;

/**
 * Returns the indirect titles that other content also uses. An optimizer that merges equal objects
 * can give a bookmark and, for example, the document's title or a layer's name the same string.
 */
export async function findSharedTitles(
  reader: PdfReader,
  { itemRanges, titleObjectNumbers }: PdfOutline,
  task: Task,
): Promise<Set<number>> {
  const sharedTitleNumbers = new Set<number>();
  if (titleObjectNumbers.size === 0) return sharedTitleNumbers;

  await reader.xref.visitEntries(task, (objectNumber) => {
    if (itemRanges.has(objectNumber) || titleObjectNumbers.has(objectNumber)) return;
    const references = reader.readObjectText(objectNumber)?.match(REFERENCE_PATTERN) ?? [];
    const usedTitleNumbers = references
      .map((reference) => parseInt(reference, 10))
      .filter((number) => titleObjectNumbers.has(number));
    // An item that an earlier tool unlinked from the outline is not content.
    if (usedTitleNumbers.length === 0 || isOutlineItem(reader.readObject(objectNumber)?.value)) {
      return;
    }
    for (const titleNumber of usedTitleNumbers) sharedTitleNumbers.add(titleNumber);
  });
  return sharedTitleNumbers;
}
