import { appendToGroup } from '../../collections';
import type { Task } from '../../Task';
import type { PdfReader } from '../PdfReader';
import { DanglingReferences } from './DanglingReferences';
import type { Definition } from './Definition';
import { filterByText, getDefinitionText } from './DefinitionBatch';
import { locateObjects, type ObjectLocations } from './locateObjects';
import { visitDefinitions, type InventoryOptions } from './visitDefinitions';

const PAGE_TYPE_PATTERN = /\/Type\s*\/Page[\s/>]/;

/** What one pass over the text of every object finds, without parsing the objects. */
export interface Inventory {
  locations: ObjectLocations;
  /** The current objects that declare themselves pages. */
  pageObjectNumbers: Set<number>;
  /** Every outline item is among these. */
  titledDefinitions: Definition[];
  /** The definitions that are not current, by object number. */
  staleDefinitions: Map<number, Definition[]>;
  /** An update can number its objects from here. */
  firstUnusedObjectNumber: number;
}

/** Throws `DamagedPdfError` if the xref is wrong. */
export async function takeInventory(
  reader: PdfReader,
  options: InventoryOptions,
  task: Task,
): Promise<Inventory> {
  const locations = await locateObjects(reader.xref, task);
  const pageObjectNumbers = new Set<number>();
  const titledDefinitions: Definition[] = [];
  const staleDefinitions = new Map<number, Definition[]>();
  const danglingReferences = new DanglingReferences(reader);
  danglingReferences.addFromText(reader.xref.trailer.toString());

  await visitDefinitions(reader, locations, options, task, (batch) => {
    danglingReferences.addFromText(batch.text);
    titledDefinitions.push(...filterByText(batch, '/Title'));
    filterByText(batch, '/Page').forEach((definition) => {
      const text = getDefinitionText(batch, definition);
      const isPage = PAGE_TYPE_PATTERN.test(text) && !text.includes('/Kids');
      if (isPage && definition.isCurrent) pageObjectNumbers.add(definition.objectNumber);
    });
    batch.definitions.forEach((definition) => {
      if (!definition.isCurrent) {
        appendToGroup(staleDefinitions, definition.objectNumber, definition);
      }
    });
  });
  return {
    locations,
    pageObjectNumbers,
    titledDefinitions,
    staleDefinitions,
    firstUnusedObjectNumber: danglingReferences.findFirstUnusedObjectNumber(),
  };
}
