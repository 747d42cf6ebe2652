import { getFraction } from '../../collections';
import { isOnlyNumbering } from '../../numbering/parseNumbering';
import { PAGE_PATTERNS, parsePrintedPage } from '../printedPage';
import type { PrintedPage } from '../types';
import type { ListLine } from './listLine';

const PAGE_WORD_START = new RegExp(`^${PAGE_PATTERNS.wordBefore}`, 'u');
/** One such line may be the entry of a section that is called "Pages". */
const MIN_PAGE_LINE_COUNT = 2;
/** A title, its authors and its pages. */
const LINE_COUNT_WITH_AUTHORS = 3;
/** Where fewer entries have two lines, those are wrapped titles. */
const MIN_AUTHOR_FRACTION = 0.5;

/**
 * A publisher's site puts "Pages 13-40" on a line of its own, often below the chapter's authors.
 * Returns `lines` with each such line reduced to its page, and separately the lines of authors.
 */
export function readPublisherList(lines: readonly ListLine[]): {
  lines: readonly ListLine[];
  authorLines: ListLine[];
} {
  const pages = lines.map(readLabelledPage);
  const pageIndexes = pages.flatMap((page, index) => (page === null ? [] : index));
  if (pageIndexes.length < MIN_PAGE_LINE_COUNT) return { lines, authorLines: [] };

  const pagedLines = lines.map((line, index) => {
    const printedPage = pages[index] ?? null;
    return printedPage === null ? line : { ...line, title: '', printedPage };
  });
  const authorIndexes = findAuthorIndexes(lines, pageIndexes);
  return {
    lines: pagedLines.filter((_, index) => !authorIndexes.has(index)),
    authorLines: pagedLines.filter((_, index) => authorIndexes.has(index)),
  };
}

function readLabelledPage({ text }: ListLine): PrintedPage {
  return PAGE_WORD_START.test(text) ? parsePrintedPage(text) : null;
}

function findAuthorIndexes(
  lines: readonly ListLine[],
  pageIndexes: readonly number[],
): Set<number> {
  function hasAuthors(pageIndex: number, position: number): boolean {
    const titleIndex = (pageIndexes[position - 1] ?? -1) + 1;
    const lineCount = pageIndex - titleIndex + 1;
    return lineCount === LINE_COUNT_WITH_AUTHORS && !isOnlyNumbering(lines[titleIndex]?.text ?? '');
  }

  if (getFraction(pageIndexes, hasAuthors) < MIN_AUTHOR_FRACTION) return new Set();
  return new Set(pageIndexes.filter(hasAuthors).map((pageIndex) => pageIndex - 1));
}
