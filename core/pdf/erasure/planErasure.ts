import { appendToGroup, forEachInSlices } from '../../collections';
import type { Task } from '../../Task';
import type { Container, Definition } from '../inventory/Definition';
import type { ObjectLocations } from '../inventory/locateObjects';
import type { Inventory } from '../inventory/takeInventory';
import type { ByteRange } from '../objects/parseObject';
import type { PdfOutline } from '../outline/readOutline';
import type { PdfReader } from '../PdfReader';
import { findOutlineDefinitions } from './findOutlineDefinitions';
import { findValueRange } from './findValueRange';

/**
 * A current object stream that holds part of an outline. An export overwrites its range, and
 * appends a copy without that part.
 */
export interface ObjectStreamErasure extends ByteRange {
  objectNumber: number;
  /** Null for a member that a later update has replaced or freed. */
  memberNumbers: (number | null)[];
  erasedIndexes: number[];
}

/** Any other object that an export overwrites. */
interface ErasedRange extends ByteRange {
  /** The object's number, if it is in `targetObjects`. */
  targetNumber?: number;
}

export interface Erasure {
  ranges: ErasedRange[];
  objectStreams: ObjectStreamErasure[];
}

/** The erasure for an export that keeps no original target. See `excludeKeptTargets`. */
export interface ErasurePlan extends Erasure {
  /** The objects in the plan that an original target can use, and the objects that each uses. */
  targetObjects: [objectNumber: number, referencedNumbers: readonly number[]][];
}

/** Locates the bytes of every outline that the file has or once had. */
export async function planErasure(
  reader: PdfReader,
  inventory: Inventory,
  outline: PdfOutline,
  task: Task,
): Promise<ErasurePlan> {
  const ranges: ErasedRange[] = [];
  const membersByStreamOffset = new Map<number, Definition[]>();
  const found = await findOutlineDefinitions(reader, inventory, outline, task);
  await forEachInSlices(found.definitions, task, ({ definition, valueRange }) => {
    const { objectNumber, isCurrent, container } = definition;
    const range: ErasedRange = clampRange(valueRange, definition);
    if (isCurrent && found.targetObjects.has(objectNumber)) range.targetNumber = objectNumber;
    if (container) appendToGroup(membersByStreamOffset, container.definition.start, definition);
    else if (range.end - range.start >= '()'.length) ranges.push(range);
  });

  const objectStreams: ObjectStreamErasure[] = [];
  await forEachInSlices([...membersByStreamOffset.values()], task, (members) => {
    const container = members[0]?.container;
    const valueRange = container && findValueRange(reader, container.definition);
    if (container === undefined || valueRange === undefined) return;
    const { definition } = container;
    const range = clampRange(valueRange, definition);
    const memberNumbers = listCurrentMembers(container, inventory.locations);
    if (!definition.isCurrent) {
      ranges.push(range);
    } else if (canCopyMembers(container, memberNumbers)) {
      const { objectNumber } = definition;
      const erasedIndexes = members.flatMap((member) => member.memberIndex ?? []);
      objectStreams.push({ ...range, objectNumber, memberNumbers, erasedIndexes });
    }
  });
  return { ranges, objectStreams, targetObjects: [...found.targetObjects] };
}

/** A damaged value can run on into the next object in use, where its definition ends. */
function clampRange({ start, end }: ByteRange, definition: Definition): ByteRange {
  return { start, end: Math.min(end, definition.end) };
}

/** A copy of a partly decodable stream would lose what another reader might still recover. */
function canCopyMembers({ stream }: Container, memberNumbers: (number | null)[]): boolean {
  return stream.members.every(
    ({ start, index }) => start < stream.data.length || memberNumbers[index] === null,
  );
}

function listCurrentMembers(
  { definition, stream }: Container,
  { streamNumbersByMember }: ObjectLocations,
): (number | null)[] {
  return stream.members.map(({ objectNumber }) =>
    streamNumbersByMember.get(objectNumber) === definition.objectNumber ? objectNumber : null,
  );
}
