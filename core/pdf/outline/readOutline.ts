import { PDFRef, type PDFDict, type PDFObject } from 'pdf-lib';

import { MAX_OUTLINE_ITEM_COUNT } from '../../limits';
import type { OutlineEntry } from '../../outline/types';
import type { Task } from '../../Task';
import { DestinationResolver } from '../DestinationResolver';
import { getUnresolved } from '../objects/ObjectResolver';
import type { ByteRange } from '../objects/parseObject';
import type { PdfReader } from '../PdfReader';
import { isDataAction } from './isDataAction';
import { isOutlineItem } from './isOutlineItem';
import { readBookmark } from './readBookmark';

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
  /** The /A values of those items that are references, or that can hold an address or a script. */
  actions: PDFObject[];
}

interface ItemLink {
  level: number;
  target: PDFObject | undefined;
  /** The parent's /Last. */
  lastSibling: PDFObject | undefined;
}

interface ItemNode {
  dict: PDFDict;
  isUnbalanced: boolean;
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
    actions: [],
  };
  const destinations = new DestinationResolver(reader, pageRefs, task);
  const root = getUnresolved(reader.getCatalog(), 'Outlines');
  const visitedObjectNumbers = new Set(root instanceof PDFRef ? [root.objectNumber] : []);
  const pendingLinks = [getFirstChildLink(readNode(reader, root, outline)?.dict, 1)];

  for (let link = pendingLinks.pop(); link !== undefined; link = pendingLinks.pop()) {
    const { level, target } = link;
    if (target instanceof PDFRef && visitedObjectNumbers.has(target.objectNumber)) {
      outline.hasCycle = true;
      continue;
    }
    if (target === undefined) continue;
    const node = readNode(reader, target, outline);
    if (target instanceof PDFRef && node !== undefined) {
      visitedObjectNumbers.add(target.objectNumber);
    }

    let next = getUnresolved(node?.dict, 'Next');
    let { lastSibling } = link;
    if (target instanceof PDFRef && hasLostNextLink(reader, target, node)) {
      next = await findSiblingAfter(reader, target, lastSibling, task);
      // Each failed search reads all the later siblings, so it is not repeated.
      if (next === undefined) lastSibling = undefined;
    }
    pendingLinks.push({ level, target: next, lastSibling });
    if (node === undefined) continue;

    outline.itemCount += 1;
    outline.maxLevel = Math.max(outline.maxLevel, level);
    // The walk continues past the limit, because an export erases every item.
    if (outline.itemCount <= MAX_OUTLINE_ITEM_COUNT) {
      const bookmark = await readBookmark(reader, destinations, node.dict);
      const collapsed = (reader.getNumber(node.dict, 'Count') ?? 0) < 0;
      outline.entries.push({ level, collapsed, ...bookmark });
    }
    pendingLinks.push(getFirstChildLink(node.dict, level + 1));
    if (task.isYieldDue()) await task.yieldToEventLoop();
  }
  return outline;
}

function getFirstChildLink(parent: PDFDict | undefined, level: number): ItemLink {
  const target = getUnresolved(parent, 'First');
  return { level, target, lastSibling: target && getUnresolved(parent, 'Last') };
}

/** An item that a tool has deleted, by freeing it or by making it null, ends its list. */
function hasLostNextLink(reader: PdfReader, ref: PDFRef, node: ItemNode | undefined): boolean {
  if (node !== undefined) {
    return node.isUnbalanced && getUnresolved(node.dict, 'Next') === undefined;
  }
  const text = reader.readObjectText(ref.objectNumber);
  return text === undefined ? reader.xref.offset === null : text.trim() !== 'null';
}

/** Follows /Prev back from `lastSibling`. Returns undefined unless that leads to `itemRef`. */
async function findSiblingAfter(
  reader: PdfReader,
  itemRef: PDFRef,
  lastSibling: PDFObject | undefined,
  task: Task,
): Promise<PDFRef | undefined> {
  const visitedRefs = new Set([itemRef]);
  let sibling = lastSibling;
  while (sibling instanceof PDFRef && !visitedRefs.has(sibling)) {
    visitedRefs.add(sibling);
    const previous = getUnresolved(reader.resolveDict(sibling), 'Prev');
    if (previous === itemRef) return sibling;
    sibling = previous;
    if (task.isYieldDue()) await task.yieldToEventLoop();
  }
  return undefined;
}

/** Records where an indirect item is. Bypasses the reader's cache, so memory stays flat. */
function readNode(
  reader: PdfReader,
  ref: PDFObject | undefined,
  outline: PdfOutline,
): ItemNode | undefined {
  const body = ref instanceof PDFRef ? reader.readObject(ref.objectNumber) : undefined;
  const dict = reader.resolveDict(ref instanceof PDFRef ? body?.value : ref);
  if (ref instanceof PDFRef && body !== undefined && isOutlineItem(body.value)) {
    outline.itemRanges.set(ref.objectNumber, { start: body.start, end: body.end });
    const title = getUnresolved(dict, 'Title');
    if (title instanceof PDFRef) outline.titleObjectNumbers.add(title.objectNumber);
    const action = getUnresolved(dict, 'A');
    if (action && (action instanceof PDFRef || isDataAction(reader, action))) {
      outline.actions.push(action);
    }
  }
  return dict && { dict, isUnbalanced: body?.isUnbalanced === true };
}
