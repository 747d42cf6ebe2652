import { mergeUint8Arrays } from 'pdf-lib';

import { encodeLatin1 } from '../bytes';
import { readObjectAt } from '../objects/objectSyntax';
import type { PdfReader } from '../PdfReader';
import type { UpdateBuffer } from '../update/UpdateBuffer';
import type { ObjectStreamErasure } from './planErasure';

const EMPTY_STRING_BYTES = encodeLatin1('()');
const SEPARATOR_BYTES = encodeLatin1('\n');

/**
 * Adds a copy of an object stream in which the outline's objects are empty strings. The stream
 * keeps its number and each member its index, so the existing xref entries stay correct.
 */
export function rewriteObjectStream(
  reader: PdfReader,
  erasure: ObjectStreamErasure,
  update: UpdateBuffer,
): void {
  const stream = reader.readObjectStream(readObjectAt(reader.source, erasure.offset));
  const [erasedObjectNumber] = erasure.outlineObjectNumbers;
  if (stream === undefined || erasedObjectNumber === undefined) {
    throw new Error(
      `erasure.offset ${erasure.offset} is not an object stream with outline objects`,
    );
  }

  const outlineObjectNumbers = new Set(erasure.outlineObjectNumbers);
  const staleObjectNumbers = new Set(erasure.staleObjectNumbers);
  let header = '';
  let offset = 0;
  const bodies = stream.members.flatMap(({ objectNumber, start, end }) => {
    // A tool that ignores the xref takes an object's last definition in the file. A stale member
    // is therefore renumbered as an erased object; otherwise this copy would undo a later edit.
    const isStale = staleObjectNumbers.has(objectNumber);
    const isErased = isStale || outlineObjectNumbers.has(objectNumber);
    const body = isErased ? EMPTY_STRING_BYTES : stream.data.subarray(start, end);
    header += `${isStale ? erasedObjectNumber : objectNumber} ${offset} `;
    offset += body.length + SEPARATOR_BYTES.length;
    return [body, SEPARATOR_BYTES];
  });
  update.addStream(
    erasure.objectNumber,
    `/Type/ObjStm/N ${stream.members.length}/First ${header.length}`,
    mergeUint8Arrays([encodeLatin1(header), ...bodies]),
  );
}
