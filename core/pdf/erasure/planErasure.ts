import { appendToGroup, forEachInSlices } from '../../collections';
import type { Task } from '../../Task';
import { isCurrent, type Container, type Definition } from '../inventory/Definition';
import type { Inventory } from '../inventory/takeInventory';
import { LazyStream } from '../objects/LazyStream';
import { STREAM_END_PATTERN } from '../objects/objectSyntax';
import { parseObject, type ByteRange } from '../objects/parseObject';
import type { PdfOutline } from '../outline/readOutline';
import type { PdfReader } from '../PdfReader';
import { findOutlineDefinitions } from './findOutlineDefinitions';

/** An object stream that holds part of an outline. An export appends a copy without that part. */
export interface ObjectStreamErasure {
  objectNumber: number;
  /** The offset of the stream's dictionary. */
  bodyOffset: number;
  /** Null for a member that a later update has replaced or freed. */
  memberNumbers: (number | null)[];
  /** The indexes of the members that the copy retains. */
  retainedIndexes: number[];
}

export interface ErasurePlan {
  /** The objects to overwrite, in ascending order. The object streams are among them. */
  ranges: ByteRange[];
  objectStreams: ObjectStreamErasure[];
}

/** Locates the bytes of every outline that the file has or once had. */
export async function planErasure(
  reader: PdfReader,
  inventory: Inventory,
  outline: PdfOutline,
  task: Task,
): Promise<ErasurePlan> {
  const ranges: ByteRange[] = [];
  const membersByContainer = new Map<Container, ByteRange[]>();
  const definitions = await findOutlineDefinitions(reader, inventory, outline, task);
  await forEachInSlices(definitions, task, ({ definition: { body, container }, valueRange }) => {
    // A damaged value can run on into the next object in use, where `body` ends.
    const range = { start: valueRange.start, end: Math.min(valueRange.end, body.end) };
    if (container !== undefined) appendToGroup(membersByContainer, container, body);
    else if (range.end - range.start >= '()'.length) ranges.push(range);
  });

  const objectStreams: ObjectStreamErasure[] = [];
  await forEachInSlices([...membersByContainer], task, ([container, erasedMembers]) => {
    const range = findStreamRange(reader, container.definition);
    if (range === undefined) return;
    if (container.definition.isListed) {
      const erasure = planStreamCopy(reader, container, new Set(erasedMembers));
      if (erasure === undefined) return;
      objectStreams.push(erasure);
    }
    ranges.push(range);
  });
  return { ranges: ranges.sort((first, second) => first.start - second.start), objectStreams };
}

/** Returns the range from the dictionary to `endstream`, or to the end of truncated data. */
function findStreamRange(reader: PdfReader, definition: Definition): ByteRange | undefined {
  const body = parseObject(reader.source, definition.body.start);
  if (!(body?.value instanceof LazyStream)) return undefined;
  const dataEnd = reader.getStreamRange(body.value).end;
  const keyword = reader.source.findPattern(STREAM_END_PATTERN, dataEnd, definition.body.end);
  const end = keyword?.groups[0] === 'endstream' ? keyword.end : dataEnd;
  return { start: body.start, end: Math.min(end, definition.body.end) };
}

function planStreamCopy(
  reader: PdfReader,
  container: Container,
  erasedMembers: ReadonlySet<ByteRange>,
): ObjectStreamErasure | undefined {
  const { definition, stream } = container;
  const memberNumbers: (number | null)[] = [];
  const retainedIndexes: number[] = [];
  for (const member of stream.members) {
    const isInUse = isCurrent(reader.xref, {
      objectNumber: member.objectNumber,
      isListed: true,
      body: member,
      container,
    });
    if (isInUse && !erasedMembers.has(member)) {
      // A copy of a partly decodable stream would lose what another reader might still recover.
      if (member.start >= stream.data.length) return undefined;
      retainedIndexes.push(memberNumbers.length);
    }
    memberNumbers.push(isInUse ? member.objectNumber : null);
  }
  const { objectNumber, body } = definition;
  return { objectNumber, bodyOffset: body.start, memberNumbers, retainedIndexes };
}
