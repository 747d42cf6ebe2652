// Runs the PDF engine on files that are strings with one character per byte.

import { inflateSync } from 'node:zlib';

import { createPageTarget } from '@/core/outline/bookmark';
import type { ExportOptions, OutlineEntry } from '@/core/outline/types';
import type { ByteSource } from '@/core/pdf/ByteSource';
import { inspectPdf, openIndexedPdf, type InspectedPdf } from '@/core/pdf/PdfIndex';
import { applyOutlineUpdate, buildOutlineUpdate } from '@/core/pdf/update/outlineUpdate';
import { verifyOutlineUpdate } from '@/core/pdf/update/verifyOutlineUpdate';
import { Task } from '@/core/Task';
import { DEFAULT_EXPORT_OPTIONS } from '@/services/exports/exportSettings';
import { toBytes, toText } from '@/test/fixtures/pdfBuilder';

export const NEW_ENTRIES: readonly OutlineEntry[] = [
  { level: 1, title: 'New chapter', target: createPageTarget(1) },
  { level: 2, title: 'New section 章', target: createPageTarget(1) },
];

export function toByteSource(file: string): ByteSource {
  const bytes = toBytes(file);
  return {
    size: bytes.length,
    readBytes: (offset, length) => bytes.slice(offset, offset + length),
  };
}

export function inspectFile(file: string): Promise<InspectedPdf> {
  return inspectPdf(toByteSource(file), new Task());
}

export async function readTitles(file: string): Promise<string[]> {
  const { outline } = await inspectFile(file);
  return outline.entries.map((entry) => entry.title);
}

export async function readObjectTexts(
  file: string,
  objectNumbers: readonly number[],
): Promise<(string | undefined)[]> {
  const { reader } = await inspectFile(file);
  return objectNumbers.map((objectNumber) => reader.readObjectText(objectNumber)?.trim());
}

/** Inflates every stream in the file, whether or not the xref still lists it. */
export function inflateStreams(file: string): string {
  return file.replace(/(?<=stream\n)x\x9c[^]*?(?=\nendstream)/g, (data) =>
    toText(inflateSync(toBytes(data))),
  );
}

/** Like the app, this exports from the index and not from the reader that built it. */
export async function exportFile(
  file: string,
  entries = NEW_ENTRIES,
  options: Partial<ExportOptions> = {},
): Promise<string> {
  const task = new Task();
  const pdf = openIndexedPdf(toByteSource(file), (await inspectFile(file)).index);
  const update = await buildOutlineUpdate(
    pdf,
    entries,
    { ...DEFAULT_EXPORT_OPTIONS, ...options },
    task,
  );

  const output = new Uint8Array(update.endOffset);
  output.set(toBytes(file.slice(pdf.reader.source.startOffset)));
  await applyOutlineUpdate(
    pdf,
    update,
    { writeBytes: (offset, bytes) => output.set(bytes, offset) },
    task,
  );
  await verifyOutlineUpdate(toByteSource(toText(output)), update, task);
  return toText(output);
}
