import type { Task } from '../../Task';
import type { BufferedSource } from '../BufferedSource';
import { readObjectHeader } from '../objects/objectSyntax';
import { DamagedPdfError } from '../pdfErrors';
import type { Xref } from './Xref';

/** A lookup visits each section, so a longer chain is cheaper to rebuild. */
const MAX_SECTION_COUNT = 500;

/**
 * Throws unless every entry points at its object. Checking them all once means that no later read
 * discovers a bad offset, and that no export inherits one through /Prev.
 */
export async function checkXref(source: BufferedSource, xref: Xref, task: Task): Promise<void> {
  if (xref.sections.length > MAX_SECTION_COUNT) {
    throw new DamagedPdfError(`The xref has ${xref.sections.length} sections`);
  }
  const streamObjectNumbers = new Set<number>();
  await xref.visitEntries(task, (objectNumber, entry) => {
    if (entry.type === 'compressed') {
      streamObjectNumbers.add(entry.streamObjectNumber);
    } else if (readObjectHeader(source, entry.offset)?.objectNumber !== objectNumber) {
      throw new DamagedPdfError(`Object ${objectNumber} is not at offset ${entry.offset}`);
    }
  });
  for (const objectNumber of streamObjectNumbers) {
    if (xref.getEntry(objectNumber)?.type !== 'uncompressed') {
      throw new DamagedPdfError(`Object stream ${objectNumber} is missing`);
    }
  }
}
