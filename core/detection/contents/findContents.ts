import type { Task } from '../../Task';
import type { Heading } from '../headings/types';
import { HeadingIndex } from './HeadingIndex';
import type { DocumentScan } from '../pages/scanDocument';
import { buildContentsLists } from './buildContentsLists';
import { removeContentsRows } from './removeContentsRows';
import { selectContentsLists } from './selectContentsLists';
import type { ContentsEntry } from './types';

/** Returns the entries of the main contents, if there are any, and the headings outside of them. */
export async function findContents(
  scan: DocumentScan,
  task: Task,
): Promise<{ contentsEntries: ContentsEntry[]; headings: Heading[] }> {
  const headingIndex = new HeadingIndex(scan.headings);
  const lists = await buildContentsLists(scan.contentsPages, task);
  const contentsLists = await selectContentsLists(lists, headingIndex, task);
  const headings = await removeContentsRows(scan.headings, contentsLists, headingIndex, task);
  return { contentsEntries: contentsLists[0] ?? [], headings };
}
