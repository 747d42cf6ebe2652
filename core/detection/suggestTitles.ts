import { createRange } from '../collections';
import { normalizeTitle } from '../outline/normalizeTitle';
import type { DocumentText, PageText } from '../pdf/text/types';
import type { Task } from '../Task';
import { findBodyStyle } from './scan/bodyStyle';
import { FontTable } from './scan/FontTable';
import { compareFonts } from './scan/joinLabels';
import { finishPages, scanPage } from './scan/scanPages';
import { hasLetter, isCaption } from './titleText';

export interface TitleSuggestion {
  title: string;
  destinationTop?: number;
}

/** Two pages on each side show the body style and the headers of left and right pages. */
const CONTEXT_PAGE_COUNT = 2;
const MAX_SUGGESTION_COUNT = 6;

/** Returns the most prominent headings of the page at `pageNumber`, in reading order. */
export async function suggestTitles(
  text: DocumentText,
  pageNumber: number,
  task: Task,
): Promise<TitleSuggestion[]> {
  const pageNumbers = createRange(
    Math.max(pageNumber - CONTEXT_PAGE_COUNT, 1),
    Math.min(pageNumber + CONTEXT_PAGE_COUNT, text.pageCount),
  );
  const pageTexts: PageText[] = [];
  for (const contextPageNumber of pageNumbers) {
    pageTexts.push(await text.readPageText(contextPageNumber));
    if (task.isYieldDue()) await task.yieldToEventLoop();
  }
  const body = findBodyStyle(pageTexts);
  const fonts = new FontTable(body);
  const pages = pageTexts.map((page) => scanPage(page, body, fonts));
  await finishPages(pages, body, task);

  const headings = (pages[pageNumbers.indexOf(pageNumber)]?.blocks ?? [])
    .filter((block) => block.isHeading && hasLetter(block.text) && !isCaption(block.text))
    .filter((block, index, all) => all.findIndex((other) => other.text === block.text) === index);
  return headings
    .sort((first, second) => compareFonts(second, first))
    .slice(0, MAX_SUGGESTION_COUNT)
    .sort((first, second) => first.order - second.order)
    .map((block) => ({ title: normalizeTitle(block.text), destinationTop: block.destinationTop }));
}
