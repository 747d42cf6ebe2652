import { formatPageLines } from '@/core/proposal/formatPageLines';
import { Task } from '@/core/Task';

import type { Draft } from '../drafts/draftSchema';
import { withDraftText } from '../drafts/draftText';
import type { FileStorage } from '../types';

export interface PageLines {
  /** The page's width divided by its height. */
  aspectRatio: number;
  lines: string[];
}

export async function readPageLines(
  storage: FileStorage,
  draft: Draft,
  pageNumber: number,
): Promise<PageLines> {
  const page = await withDraftText(storage, draft, new Task(), (text) =>
    text.readPageText(pageNumber),
  );
  return { aspectRatio: page.width / page.height, lines: formatPageLines(page) };
}
