import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { decodeOutlineText } from '@/core/outlineText/decodeOutlineText';
import { parseOutlineText } from '@/core/outlineText/parseOutlineText';
import { applyCorrections } from '@/core/proposal/applyCorrections';
import type { Correction } from '@/core/proposal/types';
import { proposeFromList } from '@/services/proposals/proposeFromList';
import type { FileStorage } from '@/services/types';

import { importPdfFile } from './importCommand';
import { readJsonArgument } from './readJsonArgument';

const anchorsFileSchema = z.object({
  anchors: z.array(z.object({ index: z.int().min(0), pageNumber: z.int() })),
});

/** Returns the rows of `LIST` as Review displays them after the user has set the anchors. */
export async function runMapCommand(
  storage: FileStorage,
  [pdfPath = '', listPath = '', anchorsPath = '']: string[],
): Promise<object> {
  const { anchors } = readJsonArgument(anchorsPath, anchorsFileSchema);
  const list = parseOutlineText(decodeOutlineText(readFileSync(listPath)));
  const { draft } = await importPdfFile(storage, pdfPath);
  const proposal = await proposeFromList(storage, draft, { list, outline: [] }, {});

  const corrections = anchors.map(({ index, pageNumber }): Correction => {
    const entry = proposal.entries[index];
    if (entry === undefined) {
      throw new RangeError(`index must be in 0..${proposal.entries.length - 1}, got ${index}`);
    }
    return { kind: 'setAnchor', order: entry.order, anchor: { pageNumber, movesFoundRows: false } };
  });
  const { rows } = applyCorrections(proposal, corrections, draft.pageCount);
  return {
    outline: rows.map(({ level, entry, page, flag }) => ({
      level,
      title: entry.title,
      pageNumber: page.pageNumber,
      needsReview: flag !== undefined,
    })),
  };
}
