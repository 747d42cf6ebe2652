import { normalizeTitle } from '../outline/normalizeTitle';
import type { DocumentText, PageText } from '../pdf/text/types';
import type { Task } from '../Task';
import { createRange } from '../collections';
import { compareProminence } from './headings/compareProminence';
import { findPageHeadings } from './headings/findPageHeadings';
import { joinNumberLabels } from './headings/joinNumberLabels';
import { analyzeMargins, isRunningLine } from './pages/analyzeMargins';
import { findBodyStyle } from './pages/findBodyStyle';
import { readMarginLines } from './pages/readMarginLines';
import { hasLetter } from './titleText';
import type { TitleSuggestion } from './types';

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
  const pages: PageText[] = [];
  for (const contextPageNumber of pageNumbers) {
    pages.push(await text.readPageText(contextPageNumber));
    if (task.isYieldDue()) await task.yieldToEventLoop();
  }
  const pageIndex = pageNumbers.indexOf(pageNumber);
  const page = pages[pageIndex];
  if (!page) return [];

  const body = findBodyStyle(pages);
  const margins = await analyzeMargins(pages.map(readMarginLines), body, task);
  const blocks = findPageHeadings(page, body).filter(
    ({ baseline }) => !isRunningLine(baseline, margins[pageIndex]),
  );
  const headings = joinNumberLabels(blocks)
    .filter(({ title }) => hasLetter(title))
    .filter(({ key }, index, all) => all.findIndex((other) => other.key === key) === index);
  const prominentHeadings = [...headings]
    .sort((first, second) => compareProminence(second.style, first.style, body))
    .slice(0, MAX_SUGGESTION_COUNT);
  return headings
    .filter((heading) => prominentHeadings.includes(heading))
    .map(({ title, destinationTop }) => ({ title: normalizeTitle(title), destinationTop }));
}
