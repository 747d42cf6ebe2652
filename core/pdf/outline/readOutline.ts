import { PDFRef, type PDFDict, type PDFObject } from 'pdf-lib';

import { MAX_OUTLINE_ITEM_COUNT } from '../../limits';
import { createPageTarget } from '../../outline/bookmark';
import type { OutlineEntry } from '../../outline/types';
import type { Task } from '../../Task';
import { DestinationResolver } from '../DestinationResolver';
import { getUnresolved } from '../objects/ObjectResolver';
import type { ByteRange } from '../objects/objectSyntax';
import { decodeTextString } from '../objects/textString';
import type { PdfReader } from '../PdfReader';
import { isOutlineItem } from './isOutlineItem';

export interface PdfOutline {
  /** Unadjusted, and at most `MAX_OUTLINE_ITEM_COUNT` of them. */
  entries: OutlineEntry[];
  /** Also counts the items past the limit. */
  itemCount: number;
  maxLevel: number;
  /** An item is reachable by more than one path. It is listed once. */
  hasCycle: boolean;
  /** The objects that are confirmed to be outline items, by object number. */
  itemRanges: Map<number, ByteRange>;
  /** The objects that those items refer to as their /Title. */
  titleObjectNumbers: Set<number>;
}

/** Reads the document outline depth first (ISO 32000-1, 12.3.3). */
export async function readOutline(
  reader: PdfReader,
  pageRefs: readonly PDFRef[],
  task: Task,
): Promise<PdfOutline> {
  const outline: PdfOutline = {
    entries: [],
    itemCount: 0,
    maxLevel: 0,
    hasCycle: false,
    itemRanges: new Map(),
    titleObjectNumbers: new Set(),
  };
  const destinations = new DestinationResolver(reader, pageRefs, task);
  const root = getUnresolved(reader.getCatalog(), 'Outlines');
  const visitedObjectNumbers = new Set(root instanceof PDFRef ? [root.objectNumber] : []);
  const pendingLinks = [
    { level: 1, target: getUnresolved(readNode(reader, root, outline), 'First') },
  ];

  for (let link = pendingLinks.pop(); link !== undefined; link = pendingLinks.pop()) {
    const { level, target } = link;
    if (target instanceof PDFRef && visitedObjectNumbers.has(target.objectNumber)) {
      outline.hasCycle = true;
      continue;
    }
    const item = readNode(reader, target, outline);
    if (item === undefined) continue;

    if (target instanceof PDFRef) visitedObjectNumbers.add(target.objectNumber);
    outline.itemCount += 1;
    outline.maxLevel = Math.max(outline.maxLevel, level);
    // The walk continues past the limit, because an export erases every item.
    if (outline.itemCount <= MAX_OUTLINE_ITEM_COUNT) {
      const destination = await destinations.resolveDestination(item);
      outline.entries.push({
        level,
        title: decodeTextString(reader.getValue(item, 'Title')) ?? '',
        target: createPageTarget(destination?.pageNumber ?? null, destination?.top),
        collapsed: (reader.getNumber(item, 'Count') ?? 0) < 0,
      });
    }
    pendingLinks.push(
      { level, target: getUnresolved(item, 'Next') },
      { level: level + 1, target: getUnresolved(item, 'First') },
    );
    if (task.isYieldDue()) await task.yieldToEventLoop();
  }
  return outline;
}

/** Records where an indirect item is. Bypasses the reader's cache, so memory stays flat. */
function readNode(
  reader: PdfReader,
  ref: PDFObject | undefined,
  outline: PdfOutline,
): PDFDict | undefined {
  if (!(ref instanceof PDFRef)) return reader.resolveDict(ref);
  const body = reader.readObject(ref.objectNumber);
  const item = reader.resolveDict(body?.value);
  if (body !== undefined && isOutlineItem(body.value)) {
    outline.itemRanges.set(ref.objectNumber, { start: body.start, end: body.end });
    const title = getUnresolved(item, 'Title');
    if (title instanceof PDFRef) outline.titleObjectNumbers.add(title.objectNumber);
  }
  return item;
}
