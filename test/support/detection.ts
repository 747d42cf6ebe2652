import { detectOutline } from '@/core/detection/detectOutline';
import { scanDocument } from '@/core/detection/pages/scanDocument';
import { selectEntries } from '@/core/proposal/selectEntries';
import { Task } from '@/core/Task';
import { buildDocumentText, type PageOptions } from '@/test/fixtures/documentText';

export function scanPages(pages: PageOptions[]) {
  return scanDocument(buildDocumentText(pages), new Task());
}

export async function detectEntries(pages: PageOptions[]) {
  const { entries } = await detectOutline(buildDocumentText(pages), new Task());
  return entries;
}

/** Returns the preselected entries as lines such as "  Title @3", with two spaces a level. */
export async function detectLines(pages: PageOptions[]) {
  return selectEntries(await detectEntries(pages), (entry) => entry.isPreselected).map(
    ({ level, title, pageNumber }) => `${'  '.repeat(level - 1)}${title} @${pageNumber}`,
  );
}
