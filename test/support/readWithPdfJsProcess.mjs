// Prints, as JSON, the outline of the PDF on standard input.

import { buffer } from 'node:stream/consumers';

import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

const data = new Uint8Array(await buffer(process.stdin));
const pdf = await getDocument({ data, stopAtErrors: true, verbosity: VerbosityLevel.ERRORS })
  .promise;

async function flattenOutline(items, level) {
  const entries = [];
  for (const item of items) {
    const destination =
      typeof item.dest === 'string' ? await pdf.getDestination(item.dest) : item.dest;
    const pageNumber = destination ? (await pdf.getPageIndex(destination[0])) + 1 : null;
    entries.push({ level, title: item.title, pageNumber });
    entries.push(...(await flattenOutline(item.items, level + 1)));
  }
  return entries;
}

console.log(JSON.stringify(await flattenOutline((await pdf.getOutline()) ?? [], 1)));
