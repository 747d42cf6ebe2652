import { PDFArray, PDFDict, PDFRef, type PDFObject } from 'pdf-lib';

import type { Task } from '../../Task';
import { parseDefinition, type Definition } from '../inventory/Definition';
import { findCurrentDefinition } from '../inventory/findCurrentDefinition';
import type { Inventory } from '../inventory/takeInventory';
import { LazyStream } from '../objects/LazyStream';
import { getUnresolved } from '../objects/ObjectResolver';
import { isDataAction } from '../outline/isDataAction';
import { isOutlineItem } from '../outline/isOutlineItem';
import type { PdfReader } from '../PdfReader';

/**
 * The entries of an action, a file specification or launch parameters that hold an address, a
 * script or a file. None of them leads to a page or an annotation.
 */
const DATA_KEYS = ['URI', 'JS', 'F', 'UF', 'DOS', 'Mac', 'Unix', 'Win', 'P', 'Desc', 'EF'];

interface PendingValue {
  value: PDFObject | undefined;
  role: 'action' | 'data';
}

/**
 * Returns the separate objects, of any revision, that hold the data of `actions` and of the actions
 * chained to them.
 */
export async function findActionObjects(
  reader: PdfReader,
  inventory: Inventory,
  actions: readonly PDFObject[],
  task: Task,
): Promise<Definition[]> {
  const definitions: Definition[] = [];
  const visitedNumbers = new Set<number>();
  const pendingValues = actions.map((value): PendingValue => ({ value, role: 'action' }));

  /** Returns whether `value` fits `role`. A damaged or reused reference can lead to any object. */
  function visitValue(value: PDFObject | undefined, role: PendingValue['role']): boolean {
    const isExpected =
      role === 'action'
        ? value instanceof PDFArray || isDataAction(reader, value)
        : value !== undefined && !isStructuralStream(value) && !isOutlineItem(value);
    if (isExpected) for (const child of listChildren(value, role)) pendingValues.push(child);
    return isExpected;
  }

  for (let pending = pendingValues.pop(); pending !== undefined; pending = pendingValues.pop()) {
    const { value, role } = pending;
    if (!(value instanceof PDFRef)) {
      visitValue(value, role);
    } else if (!visitedNumbers.has(value.objectNumber)) {
      visitedNumbers.add(value.objectNumber);
      for (const definition of inventory.staleDefinitions.get(value.objectNumber) ?? []) {
        if (visitValue(parseDefinition(reader, definition)?.value, role)) {
          definitions.push(definition);
        }
      }
      const current = visitValue(reader.resolve(value), role)
        ? findCurrentDefinition(reader, inventory.locations, value.objectNumber)
        : undefined;
      if (current !== undefined) definitions.push(current);
    }
    if (task.isYieldDue()) await task.yieldToEventLoop();
  }
  return definitions;
}

function listChildren(parent: PDFObject | undefined, role: PendingValue['role']): PendingValue[] {
  if (parent instanceof PDFArray) return parent.asArray().map((value) => ({ value, role }));
  if (!(parent instanceof PDFDict)) return [];
  return [
    { value: getUnresolved(parent, 'Next'), role: 'action' },
    ...DATA_KEYS.map((key): PendingValue => ({ value: getUnresolved(parent, key), role: 'data' })),
  ];
}

/** An object stream and an xref stream are in use although no object refers to them. */
function isStructuralStream(value: PDFObject): boolean {
  return (
    value instanceof LazyStream &&
    ['First', 'W'].some((key) => getUnresolved(value.dict, key) !== undefined)
  );
}
