import type { PDFObject } from 'pdf-lib';

import type { Task } from '../../Task';
import { LazyStream } from '../objects/LazyStream';
import { STREAM_END_PATTERN, type ByteRange } from '../objects/objectSyntax';
import { isString } from '../objects/textString';
import { isOutlineItem } from '../outline/isOutlineItem';
import type { PdfOutline } from '../outline/readOutline';
import type { PdfReader } from '../PdfReader';
import type { UsedXrefEntry } from '../xref/types';
import { findErasableRange } from './findErasableRange';
import { findSharedTitles } from './findSharedTitles';

/** An object stream that holds part of the outline. An export appends a copy without that part. */
export interface ObjectStreamErasure {
  objectNumber: number;
  offset: number;
  outlineObjectNumbers: number[];
  /** Other members that a later update has replaced or freed. */
  staleObjectNumbers: number[];
}

export interface ErasurePlan {
  /** The objects to overwrite, in ascending order. The object streams are among them. */
  ranges: ByteRange[];
  objectStreams: ObjectStreamErasure[];
}

/** One revision of an outline item or title. */
interface OutlineObject {
  objectNumber: number;
  entry: UsedXrefEntry;
  body: ByteRange;
}

/** Locates every revision of the outline's items and of the titles that only they use. */
export async function planErasure(
  reader: PdfReader,
  outline: PdfOutline,
  task: Task,
): Promise<ErasurePlan> {
  const rangesByStart = new Map<number, ByteRange>();
  const objectNumbersByStream = new Map<number, Set<number>>();
  for (const { objectNumber, entry, body } of await listOutlineObjects(reader, outline, task)) {
    if (entry.type === 'compressed') {
      const objectNumbers = objectNumbersByStream.get(entry.streamObjectNumber) ?? new Set();
      objectNumbersByStream.set(entry.streamObjectNumber, objectNumbers.add(objectNumber));
    } else {
      const range = findErasableRange(reader, body);
      if (range !== undefined) rangesByStart.set(range.start, range);
    }
    if (task.isYieldDue()) await task.yieldToEventLoop();
  }

  const objectStreams: ObjectStreamErasure[] = [];
  for (const [streamObjectNumber, objectNumbers] of objectNumbersByStream) {
    const stream = planStreamErasure(reader, streamObjectNumber, objectNumbers);
    if (stream === undefined) continue;
    rangesByStart.set(stream.range.start, stream.range);
    objectStreams.push(stream.erasure);
    if (task.isYieldDue()) await task.yieldToEventLoop();
  }
  const ranges = [...rangesByStart.values()].sort((first, second) => first.start - second.start);
  return { ranges, objectStreams };
}

async function listOutlineObjects(
  reader: PdfReader,
  outline: PdfOutline,
  task: Task,
): Promise<OutlineObject[]> {
  const objects: OutlineObject[] = [];
  function addConfirmed(
    objectNumber: number,
    entries: readonly UsedXrefEntry[],
    isExpected: (value: PDFObject) => boolean,
  ): void {
    for (const entry of entries) {
      const body = reader.readObject(objectNumber, entry);
      if (body && isExpected(body.value)) objects.push({ objectNumber, entry, body });
    }
  }

  for (const [objectNumber, body] of outline.itemRanges) {
    const revisions = reader.xref.listRevisions(objectNumber);
    const entry = revisions.shift();
    if (entry !== undefined) objects.push({ objectNumber, entry, body });
    addConfirmed(objectNumber, revisions, isOutlineItem);
    if (task.isYieldDue()) await task.yieldToEventLoop();
  }

  const sharedTitleNumbers = await findSharedTitles(reader, outline, task);
  for (const objectNumber of outline.titleObjectNumbers) {
    if (sharedTitleNumbers.has(objectNumber)) continue;
    addConfirmed(objectNumber, reader.xref.listRevisions(objectNumber), isString);
    if (task.isYieldDue()) await task.yieldToEventLoop();
  }
  return objects;
}

function planStreamErasure(
  reader: PdfReader,
  objectNumber: number,
  outlineObjectNumbers: ReadonlySet<number>,
): { range: ByteRange; erasure: ObjectStreamErasure } | undefined {
  const entry = reader.xref.getEntry(objectNumber);
  const body = reader.readObject(objectNumber);
  if (entry?.type !== 'uncompressed' || !(body?.value instanceof LazyStream)) return undefined;
  const keyword = reader.source.findPattern(
    STREAM_END_PATTERN,
    reader.getStreamRange(body.value).end,
  );
  if (keyword?.groups[0] !== 'endstream') return undefined;
  const range = findErasableRange(reader, { start: body.start, end: keyword.end });
  if (range === undefined) return undefined;

  // A copy of a partly decodable stream would lose what another reader might still recover.
  const stream = reader.getObjectStream(objectNumber);
  if (!stream?.members.every((member) => member.start < stream.data.length)) return undefined;

  const staleObjectNumbers = stream.members
    .map((member) => member.objectNumber)
    .filter((memberNumber) => {
      const memberEntry = reader.xref.getEntry(memberNumber);
      const isCurrent =
        memberEntry?.type === 'compressed' && memberEntry.streamObjectNumber === objectNumber;
      return !isCurrent && !outlineObjectNumbers.has(memberNumber);
    });
  return {
    range,
    erasure: {
      objectNumber,
      offset: entry.offset,
      outlineObjectNumbers: [...outlineObjectNumbers],
      staleObjectNumbers,
    },
  };
}
