import assert from 'node:assert';

import fc from 'fast-check';
import { PDFDict } from 'pdf-lib';

import { UserFacingError } from '@/core/errors';
import { createPageTarget, getPageNumber } from '@/core/outline/bookmark';
import { locateObjects } from '@/core/pdf/inventory/locateObjects';
import { LazyStream } from '@/core/pdf/objects/LazyStream';
import { decodeByteString } from '@/core/pdf/objects/textString';
import { isOutlineItem } from '@/core/pdf/outline/isOutlineItem';
import type { InspectedPdf } from '@/core/pdf/PdfIndex';
import type { PdfReader } from '@/core/pdf/PdfReader';
import { openDocumentText } from '@/core/pdf/text/openDocumentText';
import { Task } from '@/core/Task';

import { exportFile, inspectFile, NEW_ENTRIES } from './pdfEngine';
import { mutatedFileArbitrary } from './pdfMutationInputs';

/** A mutated PDF is either rejected, or it can be read and exported without harm to its content. */
export async function checkMutatedPdfs(
  seed: number,
  inputCount: number,
): Promise<{ acceptedCount: number }> {
  let acceptedCount = 0;
  const property = fc.asyncProperty(mutatedFileArbitrary, async (file) => {
    const source = await inspectFile(file).catch((error: unknown) => {
      if (!(error instanceof UserFacingError)) throw error;
      return null;
    });
    if (source === null) return;
    acceptedCount += 1;
    await readAllText(source);
    await checkExport(
      source,
      await inspectFile(await exportFile(file, NEW_ENTRIES, { destinationMode: 'keepZoom' })),
    );
  });
  await fc.assert(property, { seed, numRuns: inputCount });
  return { acceptedCount };
}

async function readAllText({ reader, pageRefs }: InspectedPdf): Promise<void> {
  const text = await openDocumentText(reader, pageRefs, new Task());
  text.readPageLabels();
  for (let pageNumber = 1; pageNumber <= text.pageCount; pageNumber++) {
    await text.readPageText(pageNumber);
    await text.readPageLinks(pageNumber);
  }
}

async function checkExport(source: InspectedPdf, result: InspectedPdf): Promise<void> {
  assert.ok(result.index.rebuiltXref === null, 'The xref of the export must be correct');
  assert.deepStrictEqual(result.pageRefs, source.pageRefs);
  assert.deepStrictEqual(
    result.outline.entries.map((entry) => ({
      level: entry.level,
      title: entry.title,
      target: createPageTarget(getPageNumber(entry)),
    })),
    NEW_ENTRIES,
  );

  const { reader, index } = source;
  const replacedNumbers = new Set([
    reader.getCatalogRef().objectNumber,
    ...(await listErasableObjectNumbers(reader)),
    ...index.erasurePlan.objectStreams.map((stream) => stream.objectNumber),
  ]);
  const { offsets } = await locateObjects(reader.xref, new Task());
  await reader.xref.visitEntries(new Task(), (objectNumber, entry) => {
    if (
      entry.type === 'uncompressed' &&
      overrunsNextObject(reader, objectNumber, entry.offset, offsets)
    ) {
      return;
    }
    const expected = formatObject(reader, objectNumber);
    if (replacedNumbers.has(objectNumber) || expected === undefined) return;
    assert.strictEqual(formatObject(result.reader, objectNumber), expected);
  });
}

/** Returns the outline nodes, linked or not, and the strings that no other object refers to. */
async function listErasableObjectNumbers(reader: PdfReader): Promise<number[]> {
  const nodeNumbers: number[] = [];
  const stringNumbers: number[] = [];
  let contentText = reader.xref.trailer.toString();
  await reader.xref.visitEntries(new Task(), (objectNumber) => {
    const value = reader.readObject(objectNumber)?.value;
    const isRoot = value instanceof PDFDict && reader.getName(value, 'Type') === 'Outlines';
    if (isRoot || isOutlineItem(value)) nodeNumbers.push(objectNumber);
    else if (decodeByteString(value) !== undefined) stringNumbers.push(objectNumber);
    else contentText += ` ${String(value instanceof LazyStream ? value.dict : value)}`;
  });
  const isUnused = (objectNumber: number): boolean => !contentText.includes(` ${objectNumber} 0 R`);
  return [...nodeNumbers, ...stringNumbers.filter(isUnused)];
}

/** An object that has lost its end includes what follows it, which an export may change. */
function overrunsNextObject(
  reader: PdfReader,
  objectNumber: number,
  entryOffset: number,
  offsets: Float64Array,
): boolean {
  const body = reader.readObject(objectNumber);
  if (body === undefined) return false;
  const { end } = body.value instanceof LazyStream ? reader.getStreamRange(body.value) : body;
  return (
    end === reader.source.size || offsets.some((offset) => offset > entryOffset && offset < end)
  );
}

function formatObject(reader: PdfReader, objectNumber: number): string | undefined {
  const value = reader.readObject(objectNumber)?.value;
  if (!(value instanceof LazyStream)) return value?.toString();
  const { start, end } = reader.getStreamRange(value);
  return value.dict.toString() + reader.source.readText(start, end - start);
}
