import type { Task } from '../../Task';
import type { PdfReader } from '../PdfReader';

/** A reference, with its key if that key can link the parts of an outline. */
const REFERENCE_PATTERN = /(?:\/(Title|Parent|Prev|Next|First|Last)\s+)?\b(\d+)\s+\d+\s+R/g;

interface Candidates {
  /** All current items, whose /Title is not content. */
  itemNumbers: ReadonlySet<number>;
  unlinkedItemNumbers: ReadonlySet<number>;
  titleNumbers: ReadonlySet<number>;
}

/**
 * Returns the titles and unlinked items that other content uses. An optimizer that merges equal
 * objects can give a bookmark and a layer's name the same string, and an application's private data
 * can look like an item.
 */
export async function findSharedObjects(
  reader: PdfReader,
  { itemNumbers, unlinkedItemNumbers, titleNumbers }: Candidates,
  task: Task,
): Promise<Set<number>> {
  const sharedNumbers = new Set<number>();
  if (titleNumbers.size === 0 && unlinkedItemNumbers.size === 0) return sharedNumbers;

  function addReferences(text: string, isItem: boolean): void {
    for (const match of text.matchAll(REFERENCE_PATTERN)) {
      const key = match[1];
      const objectNumber = Number(match[2]);
      const isShared = titleNumbers.has(objectNumber)
        ? !(isItem && key === 'Title')
        : unlinkedItemNumbers.has(objectNumber) && key === undefined;
      if (isShared) sharedNumbers.add(objectNumber);
    }
  }

  addReferences(reader.xref.trailer.toString(), false);
  await reader.xref.visitEntries(task, (objectNumber) => {
    addReferences(reader.readObjectText(objectNumber) ?? '', itemNumbers.has(objectNumber));
  });
  return sharedNumbers;
}
