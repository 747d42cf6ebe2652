import { z } from 'zod';

import { buildOutline, toStoredItems } from '@/core/outline/buildOutline';
import { setItemPage, setItemTitle } from '@/core/outline/editItems';
import { getNodeAt } from '@/core/outline/outlineQueries';
import type { Outline } from '@/core/outline/types';
import { readItems, saveDraftWithItems } from '@/services/drafts/draftRepository';
import type { FileStorage } from '@/services/types';

import { exportToDirectory } from './exportCommand';
import { importWithOutline } from './importCommand';
import { readJsonArgument } from './readJsonArgument';

const editSchema = z.object({
  index: z.int().min(0),
  title: z.string().optional(),
  pageNumber: z.number().optional(),
});

const editsFileSchema = z.object({ edits: z.array(editSchema) });

/** Applies `EDITS.json` to the outline of `FILE.pdf`, and exports to `OUTPUT_DIRECTORY`. */
export async function runEditCommand(
  storage: FileStorage,
  [pdfPath = '', editsPath = '', outputDirectory = '']: string[],
  storageDirectory: string,
): Promise<object> {
  const { edits } = readJsonArgument(editsPath, editsFileSchema);
  const draft = await importWithOutline(storage, pdfPath);
  const outline = edits.reduce(applyEdit, buildOutline(readItems(storage, draft.id)));
  saveDraftWithItems(storage, draft, toStoredItems(outline));
  return exportToDirectory(storage, draft, { storageDirectory, outputDirectory });
}

function applyEdit(
  outline: Outline,
  { index, title, pageNumber }: z.infer<typeof editSchema>,
): Outline {
  const { id } = getNodeAt(outline, index);
  const titledOutline = title === undefined ? outline : setItemTitle(outline, id, title);
  return pageNumber === undefined ? titledOutline : setItemPage(titledOutline, id, pageNumber);
}
