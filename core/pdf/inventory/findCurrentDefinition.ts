import { readObjectHeader } from '../objects/objectSyntax';
import type { PdfReader } from '../PdfReader';
import { createMemberDefinition, type Definition } from './Definition';
import type { ObjectLocations } from './locateObjects';

export function findCurrentDefinition(
  reader: PdfReader,
  locations: ObjectLocations,
  objectNumber: number,
): Definition | undefined {
  const entry = reader.xref.getEntry(objectNumber);
  if (entry === undefined) return undefined;
  if (entry.type === 'uncompressed') {
    const header = readObjectHeader(reader.source, entry.offset);
    const end = findNextOffset(locations.offsets, entry.offset) ?? reader.source.size;
    return header && { objectNumber, isCurrent: true, start: header.bodyOffset, end };
  }
  const definition = findCurrentDefinition(reader, locations, entry.streamObjectNumber);
  const stream = reader.getObjectStream(entry.streamObjectNumber);
  const member = stream?.membersByNumber.get(objectNumber);
  if (definition === undefined || stream === undefined || member === undefined) return undefined;
  return createMemberDefinition({ definition, stream }, member, true);
}

function findNextOffset(sortedOffsets: Float64Array, offset: number): number | undefined {
  let low = 0;
  let high = sortedOffsets.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((sortedOffsets[middle] ?? 0) <= offset) low = middle + 1;
    else high = middle;
  }
  return sortedOffsets[low];
}
