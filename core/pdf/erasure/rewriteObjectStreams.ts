import { forEachInSlices } from '../../collections';
import type { Task } from '../../Task';
import { decodeLatin1, encodeLatin1 } from '../bytes';
import { parseObject } from '../objects/parseObject';
import type { PdfReader } from '../PdfReader';
import type { UpdateBuffer } from '../update/UpdateBuffer';
import type { ObjectStreamErasure } from './planErasure';

/**
 * Adds a copy of each object stream in which the outline's objects are empty strings. A stream
 * keeps its number and each member its index, so the existing xref entries stay correct.
 */
export async function rewriteObjectStreams(
  reader: PdfReader,
  erasures: readonly ObjectStreamErasure[],
  update: UpdateBuffer,
  task: Task,
): Promise<void> {
  if (erasures.length === 0) return;
  // A tool that ignores the xref takes an object's last definition in the file. A replaced member
  // therefore gets the number of a placeholder; otherwise the copy would undo a later edit.
  const placeholderNumber = update.allocateObjectNumbers(1);

  await forEachInSlices(erasures, task, (erasure) => {
    const retainedTexts = readRetainedTexts(reader, erasure);
    let header = '';
    let bodies = '';
    erasure.memberNumbers.forEach((memberNumber, index) => {
      header += `${memberNumber ?? placeholderNumber} ${bodies.length} `;
      bodies += `${retainedTexts.get(index) ?? '()'}\n`;
    });
    update.addStream(
      erasure.objectNumber,
      `/Type/ObjStm/N ${erasure.memberNumbers.length}/First ${header.length}`,
      encodeLatin1(header + bodies),
    );
  });
  update.addObject(placeholderNumber, '()');
}

/** Returns the members' source by index. A stream that holds only the outline is not decoded. */
function readRetainedTexts(
  reader: PdfReader,
  { start, memberNumbers, erasedIndexes }: ObjectStreamErasure,
): Map<number, string> {
  const texts = new Map<number, string>();
  const erasedIndexSet = new Set(erasedIndexes);
  const retainedIndexes = [...memberNumbers.keys()].filter(
    (index) => memberNumbers[index] !== null && !erasedIndexSet.has(index),
  );
  if (retainedIndexes.length === 0) return texts;
  const stream = reader.readObjectStream(parseObject(reader.source, start)?.value);
  for (const index of retainedIndexes) {
    const member = stream?.members[index];
    if (stream === undefined || member === undefined) {
      throw new Error(`The object stream at offset ${start} has no member ${index}`);
    }
    texts.set(index, decodeLatin1(stream.data.subarray(member.start, member.end)));
  }
  return texts;
}
