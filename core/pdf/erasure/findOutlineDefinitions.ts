import { PDFDict, PDFRef } from 'pdf-lib';

import { forEachInSlices } from '../../collections';
import type { Task } from '../../Task';
import type { Inventory } from '../inventory/takeInventory';
import { isCurrent, type Definition } from '../inventory/Definition';
import { getUnresolved } from '../objects/ObjectResolver';
import { getMemberSource } from '../objects/ObjectStream';
import { parseObject, type ByteRange, type ObjectBody } from '../objects/parseObject';
import { isOutlineItem } from '../outline/isOutlineItem';
import type { PdfOutline } from '../outline/readOutline';
import type { PdfReader } from '../PdfReader';
import { findSharedObjects } from './findSharedObjects';

interface OutlineDefinition {
  definition: Definition;
  /** Exactly the value, which keeps the line breaks that PDF/A requires around it. */
  valueRange: ByteRange;
}

/**
 * Returns every outline item in the file, linked or not and of any revision, and the titles that
 * only those items use.
 */
export async function findOutlineDefinitions(
  reader: PdfReader,
  inventory: Inventory,
  outline: PdfOutline,
  task: Task,
): Promise<OutlineDefinition[]> {
  const found: OutlineDefinition[] = [];
  const unlinkedItemNumbers = new Set<number>();
  const referencedTitleNumbers = new Set(outline.titleObjectNumbers);
  await forEachInSlices(inventory.titledDefinitions, task, (definition) => {
    const { objectNumber } = definition;
    const isInUse = isCurrent(reader.xref, definition);
    const linkedRange = isInUse ? outline.itemRanges.get(objectNumber) : undefined;
    const body = linkedRange === undefined ? parseItem(reader, definition) : undefined;
    const valueRange = linkedRange ?? body;
    if (valueRange !== undefined) found.push({ definition, valueRange });
    if (body === undefined) return;

    if (isInUse) unlinkedItemNumbers.add(objectNumber);
    const title = getUnresolved(reader.resolveDict(body.value), 'Title');
    if (title instanceof PDFRef) referencedTitleNumbers.add(title.objectNumber);
  });

  const titleNumbers = new Set<number>();
  await forEachInSlices(inventory.stringDefinitions, task, (definition) => {
    if (!referencedTitleNumbers.has(definition.objectNumber)) return;
    const valueRange = parseDefinition(reader, definition);
    if (valueRange !== undefined) found.push({ definition, valueRange });
    if (isCurrent(reader.xref, definition)) titleNumbers.add(definition.objectNumber);
  });

  const itemNumbers = new Set([...outline.itemRanges.keys(), ...unlinkedItemNumbers]);
  const candidates = { itemNumbers, unlinkedItemNumbers, titleNumbers };
  const sharedNumbers = await findSharedObjects(reader, candidates, task);
  return found.filter(
    ({ definition }) =>
      !(sharedNumbers.has(definition.objectNumber) && isCurrent(reader.xref, definition)),
  );
}

function parseItem(reader: PdfReader, definition: Definition): ObjectBody | undefined {
  const body = parseDefinition(reader, definition);
  // An item that is cut off can have lost every key but /Title. No content uses such a remnant.
  const isRemnant =
    !isCurrent(reader.xref, definition) && body?.value instanceof PDFDict && body.isUnbalanced;
  return isRemnant || isOutlineItem(body?.value) ? body : undefined;
}

function parseDefinition(
  reader: PdfReader,
  { body, container }: Definition,
): ObjectBody | undefined {
  return parseObject(
    container ? getMemberSource(container.stream, body) : reader.source,
    body.start,
  );
}
