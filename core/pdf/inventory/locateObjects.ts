import type { Task } from '../../Task';
import { DamagedPdfError } from '../pdfErrors';
import type { Xref } from '../xref/Xref';

/** A lookup visits each section, so a longer chain is cheaper to rebuild. */
const MAX_SECTION_COUNT = 500;

/** Where the xref says that the objects in use are. */
export interface ObjectLocations {
  /** Of the uncompressed objects, in ascending order. */
  offsets: Float64Array;
  objectNumbersByOffset: Map<number, number>;
  streamNumbersByMember: Map<number, number>;
  objectStreamNumbers: Set<number>;
}

/** Throws `DamagedPdfError` if the xref contradicts itself. */
export async function locateObjects(xref: Xref, task: Task): Promise<ObjectLocations> {
  if (xref.sections.length > MAX_SECTION_COUNT) {
    throw new DamagedPdfError(`The xref has ${xref.sections.length} sections`);
  }
  const objectNumbersByOffset = new Map<number, number>();
  const streamNumbersByMember = new Map<number, number>();
  await xref.visitEntries(task, (objectNumber, entry) => {
    if (entry.type === 'compressed') {
      streamNumbersByMember.set(objectNumber, entry.streamObjectNumber);
    } else if (objectNumbersByOffset.has(entry.offset)) {
      throw new DamagedPdfError(`Two objects are listed at offset ${entry.offset}`);
    } else {
      objectNumbersByOffset.set(entry.offset, objectNumber);
    }
  });
  const objectStreamNumbers = new Set(streamNumbersByMember.values());
  for (const objectNumber of objectStreamNumbers) {
    if (xref.getEntry(objectNumber)?.type !== 'uncompressed') {
      throw new DamagedPdfError(`Object stream ${objectNumber} is missing`);
    }
  }
  const offsets = new Float64Array(objectNumbersByOffset.keys()).sort();
  return { offsets, objectNumbersByOffset, streamNumbersByMember, objectStreamNumbers };
}
