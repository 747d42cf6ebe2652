import assert from 'node:assert';

import fc from 'fast-check';

import { UserFacingError } from '@/core/errors';
import { getPageNumber } from '@/core/outline/bookmark';
import type { OutlineEntry } from '@/core/outline/types';
import type { InspectedPdf } from '@/core/pdf/PdfIndex';
import { openDocumentText } from '@/core/pdf/text/openDocumentText';
import { Task } from '@/core/Task';

import { assertContentUnchanged } from './pdfContent';
import { exportFile, inspectFile, NEW_ENTRIES } from './pdfEngine';
import { mutatedFileArbitrary } from './pdfMutationInputs';

interface InspectedFile {
  file: string;
  pdf: InspectedPdf;
}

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
    // The second export overwrites the outline of the first.
    await checkExport(await checkExport({ file, pdf: source }));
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

/** Keeps the source's first link, and replaces its other bookmarks. Returns the export. */
async function checkExport({ file, pdf: source }: InspectedFile): Promise<InspectedFile> {
  const link = source.outline.entries
    .map((entry) => entry.target)
    .find((target) => target.kind === 'link');
  const entries = link ? [...NEW_ENTRIES, { level: 1, title: 'Link', target: link }] : NEW_ENTRIES;
  const output = await exportFile(file, entries, { destinationMode: 'keepZoom' });
  const result = await inspectFile(output);

  assert.ok(result.index.rebuiltXref === null, 'The xref of the export must be correct');
  assert.deepStrictEqual(result.pageRefs, source.pageRefs);
  assert.deepStrictEqual(result.outline.entries.map(describeEntry), entries.map(describeEntry));
  await assertContentUnchanged(source, result.reader, link?.originalEntries);
  return { file: output, pdf: result };
}

function describeEntry(entry: OutlineEntry): unknown[] {
  const { level, title, target } = entry;
  return [level, title, target.kind === 'link' ? target.originalEntries : getPageNumber(entry)];
}
