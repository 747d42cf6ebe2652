import { PDFRef } from 'pdf-lib';

import type { Task } from '../../Task';
import { getUnresolved } from '../objects/ObjectResolver';
import type { PdfOutline } from '../outline/readOutline';
import type { PdfReader } from '../PdfReader';
import type { XrefSection } from '../xref/types';
import { findEntry, getListedSize } from '../xref/Xref';

const KEYWORD_SEARCH_BYTES = 12;

export interface ReplaceableUpdate {
  /** From here on, the file holds only a new outline, the catalog and the last xref section. */
  startOffset: number;
  /** That of the outline's root. The objects that are overwritten have all the numbers from it on. */
  firstObjectNumber: number;
  previousXrefOffset: number;
  /** The objects before `startOffset` that the last xref section lists. All are uncompressed. */
  retainedObjectNumbers: number[];
}

/**
 * Finds an outline at the end of the file's last update, where an export puts it. The next export
 * overwrites that part, so that a file does not grow by a whole outline with each round.
 */
export async function findReplaceableUpdate(
  reader: PdfReader,
  { itemRanges }: PdfOutline,
  task: Task,
): Promise<ReplaceableUpdate | null> {
  const { xref } = reader;
  const [section, ...earlierSections] = xref.sections;
  const previousXrefOffset = reader.getNumber(xref.trailer, 'Prev') ?? Infinity;
  const root = locateOutlineRoot(reader);
  if (section === undefined || root === undefined) return null;
  if (previousXrefOffset >= root.startOffset || !listsOnlyUncompressed(section)) return null;
  // Overwriting a later revision of an object would bring back the earlier one.
  if (getListedSize(earlierSections) > root.objectNumber) return null;

  const catalogNumber = reader.getCatalogRef().objectNumber;
  const retainedObjectNumbers: number[] = [];
  let overwrittenCount = 0;
  let outlineCount = 0;
  await xref.visitEntries(task, (objectNumber, entry) => {
    if (entry.type === 'compressed' || objectNumber === catalogNumber) return;
    if (entry.offset < root.startOffset) {
      if (findEntry(section, objectNumber)) retainedObjectNumbers.push(objectNumber);
      return;
    }
    overwrittenCount += 1;
    const isOutlineOrXref =
      objectNumber === root.objectNumber ||
      itemRanges.has(objectNumber) ||
      entry.offset === xref.offset;
    if (isOutlineOrXref && objectNumber >= root.objectNumber) outlineCount += 1;
  });
  const reusedNumberCount = xref.getSize() - root.objectNumber;
  if (outlineCount !== overwrittenCount || outlineCount !== reusedNumberCount) return null;
  return {
    startOffset: root.startOffset,
    firstObjectNumber: root.objectNumber,
    previousXrefOffset,
    retainedObjectNumbers,
  };
}

/** `startOffset` is the end of the object or the revision before the root. */
function locateOutlineRoot(
  reader: PdfReader,
): { objectNumber: number; startOffset: number } | undefined {
  const ref = getUnresolved(reader.getCatalog(), 'Outlines');
  if (!(ref instanceof PDFRef)) return undefined;
  const entry = reader.xref.getEntry(ref.objectNumber);
  const isRoot = reader.getName(reader.resolveDict(ref), 'Type') === 'Outlines';
  if (entry?.type !== 'uncompressed' || !isRoot) return undefined;

  const searchStart = Math.max(0, entry.offset - KEYWORD_SEARCH_BYTES);
  const keyword = reader.source.findPattern(/endobj|%%EOF/g, searchStart, entry.offset);
  return keyword && { objectNumber: ref.objectNumber, startOffset: keyword.end };
}

/** Object 0 is always free. */
function listsOnlyUncompressed({ trailer, subsections }: XrefSection): boolean {
  for (const { firstObjectNumber, entryCount, readEntry } of subsections) {
    for (let index = firstObjectNumber === 0 ? 1 : 0; index < entryCount; index++) {
      if (readEntry(index).type !== 'uncompressed') return false;
    }
  }
  return getUnresolved(trailer, 'XRefStm') === undefined;
}
