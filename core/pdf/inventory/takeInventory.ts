import type { Task } from '../../Task';
import type { PdfReader } from '../PdfReader';
import { DanglingReferences } from './DanglingReferences';
import { isCurrent, type Definition } from './Definition';
import { visitDefinitions, type InventoryOptions } from './visitDefinitions';

const PAGE_TYPE_PATTERN = /\/Type\s*\/Page[\s/>]/;
const LEADING_STRING_PATTERN = /^[\s\0]*(?:\(|<(?!<))/;

/** What one pass over the text of every object finds, without parsing the objects. */
export interface Inventory {
  /** The current objects that declare themselves pages. */
  pageObjectNumbers: Set<number>;
  /** Every outline item is among these. */
  titledDefinitions: Definition[];
  /** Every indirect title is among these. */
  stringDefinitions: Definition[];
  /** An update can number its objects from here. */
  firstUnusedObjectNumber: number;
}

/** Throws `DamagedPdfError` if the xref is wrong. */
export async function takeInventory(
  reader: PdfReader,
  options: InventoryOptions,
  task: Task,
): Promise<Inventory> {
  const pageObjectNumbers = new Set<number>();
  const titledDefinitions: Definition[] = [];
  const stringDefinitions: Definition[] = [];
  const danglingReferences = new DanglingReferences(reader);
  danglingReferences.addFromText(reader.xref.trailer.toString());

  await visitDefinitions(reader, options, task, (definition, text) => {
    if (LEADING_STRING_PATTERN.test(text)) stringDefinitions.push(definition);
    else if (text.includes('/Title')) titledDefinitions.push(definition);
    if (!definition.isListed) return;

    danglingReferences.addFromText(text);
    const isPage =
      text.includes('/Page') && PAGE_TYPE_PATTERN.test(text) && !text.includes('/Kids');
    if (isPage && isCurrent(reader.xref, definition)) {
      pageObjectNumbers.add(definition.objectNumber);
    }
  });
  const firstUnusedObjectNumber = danglingReferences.findFirstUnusedObjectNumber();
  return { pageObjectNumbers, titledDefinitions, stringDefinitions, firstUnusedObjectNumber };
}
