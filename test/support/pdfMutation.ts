import assert from 'node:assert';

import fc from 'fast-check';

import { UserFacingError } from '@/core/errors';
import { createPageTarget, getPageNumber } from '@/core/outline/bookmark';
import { LazyStream } from '@/core/pdf/objects/LazyStream';
import { decodeByteString } from '@/core/pdf/objects/textString';
import { isOutlineItem } from '@/core/pdf/outline/isOutlineItem';
import type { InspectedPdf } from '@/core/pdf/PdfIndex';
import type { PdfReader } from '@/core/pdf/PdfReader';
import { openDocumentText } from '@/core/pdf/text/openDocumentText';
import { Task } from '@/core/Task';
import { appendRevision, type PdfObjects } from '@/test/fixtures/pdfBuilder';
import { assembleBook, BOOK_OBJECTS, formatCatalog, formatPage } from '@/test/fixtures/pdfObjects';
import { buildTextSeedPdf, SEED_OBJECTS } from '@/test/fixtures/textPdfObjects';

import { exportFile, inspectFile, NEW_ENTRIES } from './pdfEngine';

const LINKED_BOOK_OBJECTS: PdfObjects = {
  ...BOOK_OBJECTS,
  1: formatCatalog('/Names<</Dests 15 0 R>>/Dests<</b[3 0 R/Fit]>>/AcroForm<</Fields[17 0 R]>>'),
  12: '<</Title 14 0 R/Parent 11 0 R/Dest/b>>',
  13: '<</Title<FEFF001B656E001B0041>/Parent 10 0 R/Prev 11 0 R/A<</S/GoTo/D(a)>>>>',
  15: '<</Kids[16 0 R]>>',
  16: '<</Limits[(a)(c)]/Names[(a)<</D[5 0 R/FitH 700]>>(c)[1/Fit]]>>',
  17: '<</T(Form)/Kids[<</FT/Sig/V<</Name(\\101)>>>>]>>',
};

const UPDATED_OBJECTS: PdfObjects = { 4: formatPage('/Rotate 90'), 14: '(Updated section)' };
const TRAILER_ENTRIES = '/Info 8 0 R/ID[<01><02>]';

const SEEDS = [
  ...(['table', 'stream', 'hybrid'] as const).map((xrefForm) => {
    const options = { xrefForm, trailerEntries: TRAILER_ENTRIES };
    return {
      objects: LINKED_BOOK_OBJECTS,
      assemble: (objects: PdfObjects) =>
        appendRevision(assembleBook(objects, options), UPDATED_OBJECTS, options),
    };
  }),
  { objects: SEED_OBJECTS, assemble: buildTextSeedPdf },
];

const TOKENS = [
  ...[
    '',
    '<<',
    '>>',
    '[',
    ']',
    '(',
    ')',
    '<',
    '/',
    '\\',
    '%',
    '\n',
    ' ',
    '-',
    '.',
    '0',
    '99999999',
  ],
  ...[
    ' null ',
    '\nendobj\n',
    '\nstream\n',
    '\nendstream\n',
    '\n2 0 obj\n',
    '\ntrailer\n',
    '\nxref\n',
  ],
  ...['/Prev 9', '/Length 0', '/Kids[2 0 R]', '/Next 11 0 R', '/First 1 0 R', '/Title 14 0 R'],
];

/** Returns the mutated text. */
type Mutation = (text: string) => string;

const positionArbitrary = fc.noBias(fc.nat());

const spliceArbitrary = fc
  .tuple(
    positionArbitrary,
    fc.constantFrom(0, 1, 1, 2, 8, 40),
    fc.oneof(
      fc.constantFrom(...TOKENS),
      fc.nat(255).map((byte) => String.fromCharCode(byte)),
    ),
  )
  .map(([position, deletedCount, insertedText]): Mutation => (text) => {
    const start = position % (text.length + 1);
    return text.slice(0, start) + insertedText + text.slice(start + deletedCount);
  });

/** Redirects a reference, or changes a length, an offset or a count. */
const renumberArbitrary = fc
  .tuple(
    positionArbitrary,
    fc.oneof(fc.nat(22), fc.nat(22), fc.constantFrom(-1, 0.5, 9999, 2 ** 40)),
  )
  .map(([position, replacement]): Mutation => (text) => {
    let remainingCount = position % (text.match(/\d+/g)?.length ?? 1);
    return text.replace(/\d+/g, (digits) =>
      remainingCount-- === 0 ? String(replacement) : digits,
    );
  });

const truncationArbitrary = positionArbitrary.map(
  (position): Mutation =>
    (text) =>
      text.slice(0, position % (text.length + 1)),
);
const editArbitrary = fc.oneof(spliceArbitrary, renumberArbitrary);

/** Mutating an object keeps the xref correct and reaches inside compressed streams. */
const mutatedFileArbitrary = fc
  .tuple(
    fc.constantFrom(...SEEDS),
    fc.array(fc.tuple(positionArbitrary, editArbitrary), { maxLength: 4 }),
    fc.array(fc.oneof({ arbitrary: editArbitrary, weight: 9 }, truncationArbitrary), {
      maxLength: 3,
    }),
  )
  .map(([seed, objectMutations, fileMutations]) => {
    const entries = Object.entries(seed.objects);
    for (const [position, mutate] of objectMutations) {
      const entry = entries[position % entries.length];
      if (entry !== undefined) entry[1] = mutate(entry[1]);
    }
    return fileMutations.reduce(
      (file, mutate) => mutate(file),
      seed.assemble(Object.fromEntries(entries)),
    );
  });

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
  await reader.xref.visitEntries(new Task(), (objectNumber) => {
    const expected = formatObject(reader, objectNumber);
    if (replacedNumbers.has(objectNumber) || expected === undefined) return;
    assert.strictEqual(formatObject(result.reader, objectNumber), expected);
  });
}

/** Returns the outline items, linked or not, and the strings that no other object refers to. */
async function listErasableObjectNumbers(reader: PdfReader): Promise<number[]> {
  const itemNumbers: number[] = [];
  const stringNumbers: number[] = [];
  let contentText = reader.xref.trailer.toString();
  await reader.xref.visitEntries(new Task(), (objectNumber) => {
    const value = reader.readObject(objectNumber)?.value;
    if (isOutlineItem(value)) itemNumbers.push(objectNumber);
    else if (decodeByteString(value) !== undefined) stringNumbers.push(objectNumber);
    else contentText += ` ${String(value instanceof LazyStream ? value.dict : value)}`;
  });
  const isUnused = (objectNumber: number): boolean => !contentText.includes(` ${objectNumber} 0 R`);
  return [...itemNumbers, ...stringNumbers.filter(isUnused)];
}

function formatObject(reader: PdfReader, objectNumber: number): string | undefined {
  const value = reader.readObject(objectNumber)?.value;
  if (!(value instanceof LazyStream)) return value?.toString();
  const { start, end } = reader.getStreamRange(value);
  // The data of a truncated stream runs on into the update.
  if (end === reader.source.size) return undefined;
  return value.dict.toString() + reader.source.readText(start, end - start);
}
