import { PDFDict } from 'pdf-lib';

import type { Task } from '../../Task';
import type { TextSource } from '../objects/ObjectLexer';
import { parseObject } from '../objects/parseObject';
import type { XrefEntry, XrefKind } from './types';
import { Xref } from './Xref';

/** A rebuilt xref as plain data, so that a damaged file is scanned only once. */
export interface StoredXref {
  kind: XrefKind;
  trailer: string;
  uncompressedEntries: [objectNumber: number, offset: number, generationNumber: number][];
  compressedEntries: [objectNumber: number, streamObjectNumber: number, index: number][];
}

export async function serializeXref(xref: Xref, task: Task): Promise<StoredXref> {
  const stored: StoredXref = {
    kind: xref.kind,
    trailer: xref.trailer.toString(),
    uncompressedEntries: [],
    compressedEntries: [],
  };
  await xref.visitEntries(task, (objectNumber, entry) => {
    if (entry.type === 'compressed') {
      stored.compressedEntries.push([objectNumber, entry.streamObjectNumber, entry.index]);
    } else {
      stored.uncompressedEntries.push([objectNumber, entry.offset, entry.generationNumber]);
    }
  });
  return stored;
}

export function deserializeXref(stored: StoredXref): Xref {
  const trailerSource: TextSource = {
    size: stored.trailer.length,
    readText: (offset, length) => stored.trailer.slice(offset, offset + length),
  };
  const trailer = parseObject(trailerSource, 0)?.value;
  if (!(trailer instanceof PDFDict)) {
    throw new TypeError(`stored.trailer must be a dictionary, got ${stored.trailer}`);
  }
  const entries = new Map<number, XrefEntry>();
  for (const [objectNumber, offset, generationNumber] of stored.uncompressedEntries) {
    entries.set(objectNumber, { type: 'uncompressed', offset, generationNumber });
  }
  for (const [objectNumber, streamObjectNumber, index] of stored.compressedEntries) {
    entries.set(objectNumber, { type: 'compressed', streamObjectNumber, index });
  }
  return Xref.fromEntries(stored.kind, trailer, entries);
}
