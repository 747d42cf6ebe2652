import { getPageOrdinal } from '@/core/outlineText/printedPage';
import { locateEntries } from '@/core/pageMapping/locateEntries';
import { Task } from '@/core/Task';

/** In each of `pageTexts`, "|" separates the blocks and "# " starts a heading. */
export function buildDocument(pageTexts, { printedPages = [], pageLabels = null } = {}) {
  const pages = pageTexts.map((pageText, index) => ({
    printedOrdinal: getPageOrdinal(printedPages[index] ?? null),
    blocks: pageText
      .split('|')
      .map((text) => ({ text: text.replace(/^# /, ''), isHeading: text.startsWith('# ') })),
  }));
  return { pages, pageLabels };
}

/** Locates `[title, printedPage, linkedPageNumber]` rows, and returns strings such as "3 title". */
export async function locateRows(rows, document, options = {}) {
  const entries = rows.map(([title, printedPage = null, linkedPageNumber]) => ({
    title,
    printedPage,
    linkedPageNumber,
  }));
  const locations = await locateEntries(entries, document, new Task(), options);
  return locations.map(({ pageNumber, basis }) => `${pageNumber} ${basis}`);
}

export function locateList(pagesByTitle, document, options = {}) {
  return locateRows(Object.entries(pagesByTitle), document, options);
}

export function locateTitles(titles, document) {
  return locateRows(
    titles.map((title) => [title]),
    document,
  );
}
