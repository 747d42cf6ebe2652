import { PDFDict, PDFHexString, PDFRef, PDFString, type PDFObject } from 'pdf-lib';

import { forEachInSlices, mapInSlices } from '../../collections';
import type { Task } from '../../Task';
import { parseDefinition, type Definition } from '../inventory/Definition';
import { findCurrentDefinition } from '../inventory/findCurrentDefinition';
import type { Inventory } from '../inventory/takeInventory';
import { getUnresolved } from '../objects/ObjectResolver';
import type { ByteRange, ObjectBody } from '../objects/parseObject';
import { isOutlineItem } from '../outline/isOutlineItem';
import type { PdfOutline } from '../outline/readOutline';
import type { PdfReader } from '../PdfReader';
import { findActionObjects } from './findActionObjects';
import { findSharedObjects } from './findSharedObjects';
import { findValueRange } from './findValueRange';
import { listReachableNumbers, type ReferenceGraph } from './referenceGraph';

interface OutlineDefinition {
  definition: Definition;
  /** Exactly the value, which keeps the line breaks that PDF/A requires around it. */
  valueRange: ByteRange;
}

interface OutlineDefinitions {
  definitions: OutlineDefinition[];
  /** Those of them that the targets of the document's items use, with their own references. */
  targetObjects: ReferenceGraph;
}

interface FoundItems {
  items: OutlineDefinition[];
  unlinkedItemNumbers: Set<number>;
  titleNumbers: Set<number>;
  actions: PDFObject[];
}

/**
 * Finds every outline item in the file, linked or not and of any revision, and the titles and
 * action objects that only those items use.
 */
export async function findOutlineDefinitions(
  reader: PdfReader,
  inventory: Inventory,
  outline: PdfOutline,
  task: Task,
): Promise<OutlineDefinitions> {
  const found = await findItems(reader, inventory, outline, task);
  const parts = await findTitles(reader, inventory, found.titleNumbers, task);
  const actionObjects = await findActionObjects(reader, inventory, found.actions, task);
  await forEachInSlices(actionObjects, task, (definition) => {
    const valueRange = findValueRange(reader, definition);
    if (valueRange !== undefined) parts.push({ definition, valueRange });
  });

  const linkedItemNumbers = new Set(outline.itemRanges.keys());
  const currentParts = parts.filter(({ definition }) => definition.isCurrent);
  const partNumbers = new Set(currentParts.map(({ definition }) => definition.objectNumber));
  const { sharedNumbers, references } = await findSharedObjects(
    reader,
    inventory.locations,
    { linkedItemNumbers, unlinkedItemNumbers: found.unlinkedItemNumbers, partNumbers },
    task,
  );

  const targetNumbers = listReachableNumbers(
    references,
    [...references].flatMap(([number, targets]) => (linkedItemNumbers.has(number) ? targets : [])),
  );
  return {
    definitions: [...found.items, ...parts].filter(
      ({ definition }) => !(definition.isCurrent && sharedNumbers.has(definition.objectNumber)),
    ),
    targetObjects: new Map(
      [...targetNumbers].map((number) => [number, references.get(number) ?? []]),
    ),
  };
}

async function findItems(
  reader: PdfReader,
  inventory: Inventory,
  outline: PdfOutline,
  task: Task,
): Promise<FoundItems> {
  const found: FoundItems = {
    items: [],
    unlinkedItemNumbers: new Set(),
    titleNumbers: new Set(outline.titleObjectNumbers),
    actions: [...outline.actions],
  };
  const candidates = await listItemCandidates(reader, inventory, outline, task);
  await forEachInSlices(candidates, task, (definition) => {
    const { objectNumber, isCurrent } = definition;
    const linkedRange = isCurrent ? outline.itemRanges.get(objectNumber) : undefined;
    const body = linkedRange === undefined ? parseItem(reader, definition) : undefined;
    const valueRange = linkedRange ?? body;
    if (valueRange !== undefined) found.items.push({ definition, valueRange });
    if (!(body?.value instanceof PDFDict)) return;

    if (isCurrent) found.unlinkedItemNumbers.add(objectNumber);
    const title = getUnresolved(body.value, 'Title');
    if (title instanceof PDFRef) found.titleNumbers.add(title.objectNumber);
    const action = getUnresolved(body.value, 'A');
    if (action !== undefined) found.actions.push(action);
  });
  return found;
}

/** Adds the linked items that the inventory's text search misses, such as one with `/T#69tle`. */
async function listItemCandidates(
  reader: PdfReader,
  { locations, titledDefinitions }: Inventory,
  outline: PdfOutline,
  task: Task,
): Promise<Definition[]> {
  const missedNumbers = new Set(outline.itemRanges.keys());
  titledDefinitions.forEach(({ objectNumber, isCurrent }) => {
    if (isCurrent) missedNumbers.delete(objectNumber);
  });
  const missedDefinitions = await mapInSlices([...missedNumbers], task, (objectNumber) =>
    findCurrentDefinition(reader, locations, objectNumber),
  );
  return titledDefinitions.concat(missedDefinitions.filter((missed) => missed !== undefined));
}

function parseItem(reader: PdfReader, definition: Definition): ObjectBody | undefined {
  const body = parseDefinition(reader, definition);
  // An item that is cut off can have lost every key but /Title. No content uses such a remnant.
  const isRemnant = !definition.isCurrent && body?.value instanceof PDFDict && body.isUnbalanced;
  return isRemnant || isOutlineItem(body?.value) ? body : undefined;
}

/** A damaged /Title can point at any object, and an update can reuse a title's number. */
async function findTitles(
  reader: PdfReader,
  { locations, staleDefinitions }: Inventory,
  titleNumbers: ReadonlySet<number>,
  task: Task,
): Promise<OutlineDefinition[]> {
  const titles: OutlineDefinition[] = [];
  function addIfString(definition: Definition): void {
    const body = parseDefinition(reader, definition);
    if (body?.value instanceof PDFString || body?.value instanceof PDFHexString) {
      titles.push({ definition, valueRange: body });
    }
  }
  await forEachInSlices([...titleNumbers], task, (objectNumber) => {
    staleDefinitions.get(objectNumber)?.forEach(addIfString);
    const current = findCurrentDefinition(reader, locations, objectNumber);
    if (current !== undefined) addIfString(current);
  });
  return titles;
}
