import { appendToGroup } from '../../collections';
import type { Task } from '../../Task';
import { getDefinitionText } from '../inventory/DefinitionBatch';
import type { ObjectLocations } from '../inventory/locateObjects';
import { createReferencePattern } from '../inventory/referencePattern';
import { visitDefinitions } from '../inventory/visitDefinitions';
import type { PdfReader } from '../PdfReader';
import { listReachableNumbers, type ReferenceGraph } from './referenceGraph';

/** A reference under one of these keys makes an item part of an outline, and not of the content. */
const OUTLINE_KEYS = new Set(['Outlines', 'Parent', 'Prev', 'Next', 'First', 'Last']);

/** Current objects that an export would erase. */
interface ErasureCandidates {
  /** The items of the document's outline. They are erased whatever refers to them. */
  linkedItemNumbers: ReadonlySet<number>;
  unlinkedItemNumbers: ReadonlySet<number>;
  /** The items' titles and action objects. */
  partNumbers: ReadonlySet<number>;
}

interface SharedObjects {
  sharedNumbers: Set<number>;
  /** The references to unlinked items and to parts, except that of a linked item to its title. */
  references: ReferenceGraph;
}

/**
 * Finds the candidates that other content uses, directly or through each other. An optimizer that
 * merges equal objects can give a bookmark and a link annotation the same action, and an
 * application's private data can look like an item.
 */
export async function findSharedObjects(
  reader: PdfReader,
  locations: ObjectLocations,
  candidates: ErasureCandidates,
  task: Task,
): Promise<SharedObjects> {
  const { linkedItemNumbers, unlinkedItemNumbers, partNumbers } = candidates;
  const references = await findReferences(reader, locations, candidates, task);
  const usedNumbers = [...references].flatMap(([number, referencedNumbers]) =>
    linkedItemNumbers.has(number) || unlinkedItemNumbers.has(number) || partNumbers.has(number)
      ? []
      : referencedNumbers,
  );
  return { sharedNumbers: listReachableNumbers(references, usedNumbers), references };
}

/** The trailer counts as object 0. */
async function findReferences(
  reader: PdfReader,
  locations: ObjectLocations,
  { linkedItemNumbers, unlinkedItemNumbers, partNumbers }: ErasureCandidates,
  task: Task,
): Promise<ReferenceGraph> {
  const references = new Map<number, number[]>();
  const sortedNumbers = new Float64Array([...unlinkedItemNumbers, ...partNumbers]).sort();
  const [firstNumber] = sortedNumbers;
  if (firstNumber === undefined) return references;
  const pattern = createReferencePattern(firstNumber, (sortedNumbers.at(-1) ?? 0) + 1);

  function addReferences(sourceNumber: number, text: string): void {
    for (let match = pattern.exec(text); match !== null; match = pattern.exec(text)) {
      const key = match[1] ?? '';
      const targetNumber = Number(match[2]);
      const isUse = partNumbers.has(targetNumber)
        ? key !== 'Title' || !linkedItemNumbers.has(sourceNumber)
        : unlinkedItemNumbers.has(targetNumber) && !OUTLINE_KEYS.has(key);
      if (isUse) appendToGroup(references, sourceNumber, targetNumber);
    }
  }

  addReferences(0, reader.xref.trailer.toString());
  await visitDefinitions(reader, locations, { skipsOversizedStreams: true }, task, (batch) => {
    batch.definitions.forEach((definition) => {
      if (!definition.isCurrent) return;
      addReferences(definition.objectNumber, getDefinitionText(batch, definition));
    });
  });
  return references;
}
