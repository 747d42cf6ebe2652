import { detectHeadings } from '@/core/detection/detectHeadings';
import { scanDocument } from '@/core/detection/scanDocument';
import { Task } from '@/core/Task';
import { detectWithActions } from '@/dev/cli/detectCommand';
import { buildDocumentText } from '@/test/fixtures/documentText';

export const OCR_PAGE = { isOcr: true };
export const SLIDE_PAGE = { height: 400 };

/** `pageMembers` replace those of every `PageText`. */
export function scanPages(pages, pageMembers = {}) {
  const text = buildDocumentText(pages);
  const readPageText = async (pageNumber) => ({
    ...(await text.readPageText(pageNumber)),
    ...pageMembers,
  });
  return scanDocument({ ...text, readPageText }, new Task());
}

export async function detectGroups(pages, pageMembers = {}) {
  return detectHeadings(await scanPages(pages, pageMembers), new Task());
}

/** Returns the checked rows as lines such as "  Title @3", with two spaces a level. */
export async function detectLines(pages, pageMembers = {}, actions = []) {
  const outline = await detectWithActions(await scanPages(pages, pageMembers), actions);
  return outline.map(
    ({ level, title, pageNumber }) => `${'  '.repeat(level - 1)}${title} @${pageNumber}`,
  );
}

/** A line in the middle of the page, with space above it. */
export function createCenteredLine(text, options = {}) {
  return { text, x: 306 - (text.length * (options.size ?? 10)) / 4, gap: 12, ...options };
}
