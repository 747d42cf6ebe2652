// Compares an export with its source. What may change is derived from the parsed objects, and not
// from the erasure plan or from the engine's searches.

import assert from 'node:assert';

import { PDFArray, PDFDict, PDFRef, type PDFObject } from 'pdf-lib';

import { parseDefinition } from '@/core/pdf/inventory/Definition';
import { takeInventory } from '@/core/pdf/inventory/takeInventory';
import { formatEntries } from '@/core/pdf/objects/formatObject';
import { LazyStream } from '@/core/pdf/objects/LazyStream';
import { getUnresolved } from '@/core/pdf/objects/ObjectResolver';
import type { InspectedPdf } from '@/core/pdf/PdfIndex';
import type { PdfReader } from '@/core/pdf/PdfReader';
import { Task } from '@/core/Task';

const ITEM_LINK_KEYS = ['/Parent', '/Prev', '/Next', '/First', '/Last'];

interface Reference {
  /** In an array, which can be a damaged dictionary, this is the element before the reference. */
  key: string;
  objectNumber: number;
}

/**
 * Asserts that `result` differs from `source` only in the catalog's /Outlines, in objects that only
 * an outline uses, and in the streams that store those. `keptEntries` is a target that the export
 * has kept.
 */
export async function assertContentUnchanged(
  source: InspectedPdf,
  result: PdfReader,
  keptEntries = '',
): Promise<void> {
  const { reader } = source;
  assert.strictEqual(
    formatEntries(result.getCatalog(), ['Outlines']),
    formatEntries(reader.getCatalog(), ['Outlines']),
  );

  const inventory = await takeInventory(reader, { skipsOversizedStreams: false }, new Task());
  const { offsets, objectNumbersByOffset, streamNumbersByMember } = inventory.locations;
  const objectNumbers = [...objectNumbersByOffset.values(), ...streamNumbersByMember.keys()];
  const contentNumbers = listContentNumbers(source, keptEntries);
  // The item or action that leads to an object can be in an earlier revision.
  const staleReferences = [...inventory.staleDefinitions.values()]
    .flat()
    .flatMap((definition) => listReferences(parseDefinition(reader, definition)?.value));
  const outlineNumbers = followReferences(reader, [
    ...objectNumbers.filter((objectNumber) => mayBeOutlineNode(reader, objectNumber)),
    ...staleReferences.map((reference) => reference.objectNumber),
  ]);
  for (const objectNumber of new Set([...objectNumbers, ...contentNumbers])) {
    const mayChange =
      objectNumber === reader.getCatalogRef().objectNumber ||
      isStructuralStream(reader, objectNumber) ||
      (outlineNumbers.has(objectNumber) && !contentNumbers.has(objectNumber));
    if (!mayChange) assertObjectUnchanged(reader, result, objectNumber, offsets);
  }
}

/**
 * Returns the numbers that the trailer and `keptEntries` lead to, also those of missing objects. A
 * damaged reference to a node of an outline does not make it content.
 */
function listContentNumbers({ reader, outline }: InspectedPdf, keptEntries: string): Set<number> {
  const isContent = ({ key, objectNumber }: Reference): boolean =>
    key !== '/Outlines' &&
    !isOutlineRoot(reader, objectNumber) &&
    !outline.itemRanges.has(objectNumber) &&
    !(ITEM_LINK_KEYS.includes(key) && mayBeOutlineNode(reader, objectNumber));
  // No action has a /Title, so one in a target is that of a damaged item.
  const keptReferences = [...keptEntries.matchAll(/(?:(\/\w+) )?(\d+) \d+ R/g)]
    .map(([, key = '', objectNumber]) => ({ key, objectNumber: Number(objectNumber) }))
    .filter(({ key }) => key !== '/Title');
  const roots = [...listReferences(reader.xref.trailer), ...keptReferences].filter(isContent);
  return followReferences(
    reader,
    roots.map(({ objectNumber }) => objectNumber),
    isContent,
  );
}

function followReferences(
  reader: PdfReader,
  startNumbers: number[],
  isFollowed: (reference: Reference) => boolean = () => true,
): Set<number> {
  const objectNumbers = new Set(startNumbers);
  for (const objectNumber of objectNumbers) {
    const references = listReferences(reader.readObject(objectNumber)?.value).filter(isFollowed);
    for (const reference of references) objectNumbers.add(reference.objectNumber);
  }
  return objectNumbers;
}

function listReferences(value: PDFObject | undefined, key = ''): Reference[] {
  if (value instanceof PDFRef) return [{ key, objectNumber: value.objectNumber }];
  if (value instanceof LazyStream) return listReferences(value.dict);
  if (value instanceof PDFArray) {
    const elements = value.asArray();
    return elements.flatMap((child, index) =>
      listReferences(child, elements[index - 1]?.toString()),
    );
  }
  if (!(value instanceof PDFDict)) return [];
  return value.entries().flatMap(([name, child]) => listReferences(child, name.asString()));
}

function isOutlineRoot(reader: PdfReader, objectNumber: number): boolean {
  return reader.getName(reader.resolveDict(PDFRef.of(objectNumber)), 'Type') === 'Outlines';
}

function mayBeOutlineNode(reader: PdfReader, objectNumber: number): boolean {
  const dict = reader.resolveDict(PDFRef.of(objectNumber));
  const hasKey = (key: string): boolean => getUnresolved(dict, key) !== undefined;
  return (
    isOutlineRoot(reader, objectNumber) ||
    getUnresolved(dict, 'First') instanceof PDFDict ||
    (hasKey('Title') && ['Parent', 'Prev', 'Next', 'First', 'Dest', 'A'].some(hasKey))
  );
}

/** The members of an object stream are compared one by one. */
function isStructuralStream(reader: PdfReader, objectNumber: number): boolean {
  const entry = reader.xref.getEntry(objectNumber);
  const isLastXrefStream = entry?.type === 'uncompressed' && entry.offset === reader.xref.offset;
  return isLastXrefStream || reader.getObjectStream(objectNumber) !== undefined;
}

/**
 * An object that has lost its end is read on into what follows it, which an export may change. Its
 * own bytes are compared instead.
 */
function assertObjectUnchanged(
  reader: PdfReader,
  result: PdfReader,
  objectNumber: number,
  offsets: Float64Array,
): void {
  const entry = reader.xref.getEntry(objectNumber);
  const body = reader.readObject(objectNumber);
  let describeObject = (pdf: PdfReader): unknown => formatObject(pdf, objectNumber);
  if (entry?.type === 'uncompressed' && body !== undefined) {
    const nextOffset = offsets.find((offset) => offset > entry.offset) ?? reader.source.size;
    const { end } = body.value instanceof LazyStream ? reader.getStreamRange(body.value) : body;
    if (end >= nextOffset) {
      describeObject = ({ xref, source }) => [
        xref.getEntry(objectNumber),
        source.readText(entry.offset, nextOffset - entry.offset),
      ];
    }
  }
  assert.deepStrictEqual(
    [objectNumber, describeObject(result)],
    [objectNumber, describeObject(reader)],
  );
}

function formatObject(reader: PdfReader, objectNumber: number): string | undefined {
  const value = reader.readObject(objectNumber)?.value;
  if (!(value instanceof LazyStream)) return value?.toString();
  const { start, end } = reader.getStreamRange(value);
  return value.dict.toString() + reader.source.readText(start, end - start);
}
