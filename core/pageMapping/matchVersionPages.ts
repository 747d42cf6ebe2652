import { groupBy } from '../collections';
import { isPageInRange } from '../outline/validateOutline';
import type { DocumentText, TextLine } from '../pdf/text/types';
import type { Task } from '../Task';
import {
  findBestMatch,
  hasSameWords,
  type KeyedTitle,
  toKeyedTitle,
} from '../titles/titleMatching';
import { createPassage, findPassagePages, type Passage } from './findPassagePages';
import { findPartitionPoint } from './pageOrder';
import type { MappedPage } from './types';

export interface VersionBookmark {
  title: string;
  pageNumber: number | null;
  destinationTop?: number;
}

/** What a bookmark points at in the old version. */
interface OldTarget {
  bookmark: VersionBookmark;
  pageNumber: number;
  /** The line at the bookmark's position or with its title. The passage starts there, or at the top. */
  heading: KeyedTitle | undefined;
  passage: Passage;
}

type KeyedLine = KeyedTitle & { line: TextLine };
type ReadLines = (pageNumber: number) => Promise<KeyedLine[]>;

/** A destination is often set slightly inside the line that it points at. */
const POSITION_TOLERANCE_POINTS = 6;

/**
 * Finds the text that each bookmark points at in `oldText` again in `newText`. An unmatched bookmark
 * moves as far as the matched one before it.
 */
export async function matchVersionPages(
  bookmarks: readonly VersionBookmark[],
  oldText: DocumentText,
  newText: DocumentText,
  task: Task,
): Promise<MappedPage[]> {
  task.startStage('readingText');
  const targets = await readOldTargets(bookmarks, oldText, task);
  const passages = targets.map((target) => target.passage);
  const passagePages = await findPassagePages(passages, newText, task);
  const knownMoves = targets.flatMap(({ pageNumber }, index) => {
    const [page, otherPage] = passagePages[index] ?? [];
    return page !== undefined && otherPage === undefined
      ? { index, distance: page - pageNumber }
      : [];
  });

  const readNewLines = createLineReader(newText);
  const results = new Map<VersionBookmark, MappedPage>();
  for (const [index, target] of targets.entries()) {
    if (task.isYieldDue()) await task.yieldToEventLoop();
    const nextPosition = findPartitionPoint(knownMoves, (move) => move.index < index);
    const predictedPages = knownMoves
      .slice(Math.max(nextPosition - 1, 0), nextPosition + 1)
      .map(({ distance }) => target.pageNumber + distance);
    const pages = passagePages[index] ?? [];
    results.set(target.bookmark, await matchTarget(target, pages, predictedPages, readNewLines));
  }
  return bookmarks.map(
    (bookmark) =>
      results.get(bookmark) ?? { pageNumber: bookmark.pageNumber, basis: 'unmatchedPage' },
  );
}

/** Returns the targets of the bookmarks that have a page, in page order. */
async function readOldTargets(
  bookmarks: readonly VersionBookmark[],
  oldText: DocumentText,
  task: Task,
): Promise<OldTarget[]> {
  const bookmarksByPage = groupBy(bookmarks, (bookmark) => bookmark.pageNumber);
  const readLines = createLineReader(oldText);
  const targets: OldTarget[] = [];
  for (let pageNumber = 1; pageNumber <= oldText.pageCount; pageNumber += 1) {
    for (const bookmark of bookmarksByPage.get(pageNumber) ?? []) {
      if (task.isYieldDue()) await task.yieldToEventLoop();
      const lines = await readLines(pageNumber);
      const heading = findHeadingLine(bookmark, lines);
      const passageLines = lines.slice(heading ? lines.indexOf(heading) : 0);
      const passage = createPassage(passageLines.map(({ line }) => line));
      targets.push({ bookmark, pageNumber, heading, passage });
    }
  }
  return targets;
}

/** A renamed bookmark has no line with its title, but may still have its heading's position. */
function findHeadingLine(
  { title, destinationTop }: VersionBookmark,
  lines: readonly KeyedLine[],
): KeyedLine | undefined {
  const isAtPosition = ({ line }: KeyedLine): boolean =>
    Math.abs((line.destinationTop ?? NaN) - (destinationTop ?? NaN)) <= POSITION_TOLERANCE_POINTS;
  const positionedLines = lines.filter(isAtPosition);
  return findBestMatch(toKeyedTitle(title), [...positionedLines, ...lines]) ?? positionedLines[0];
}

async function matchTarget(
  { pageNumber: oldPage, heading }: OldTarget,
  passagePages: readonly number[],
  predictedPages: readonly number[],
  readLines: ReadLines,
): Promise<MappedPage> {
  const toMatch = (pageNumber: number, destinationTop?: number): MappedPage => ({
    pageNumber,
    destinationTop,
    basis: pageNumber === oldPage ? 'samePage' : 'movedPage',
  });
  const passagePage =
    passagePages.length === 1
      ? passagePages[0]
      : predictedPages.find((page) => passagePages.includes(page));

  // The heading may now end the page before its text, or head a section that was rewritten.
  if (heading) {
    for (const page of passagePage === undefined
      ? predictedPages
      : [passagePage, passagePage - 1]) {
      const lines = (await readLines(page)).filter((line) => hasSameWords(heading, line));
      const match = findBestMatch(heading, lines);
      if (match) return toMatch(page, match.line.destinationTop);
    }
  }
  if (passagePage !== undefined) return toMatch(passagePage);
  return { pageNumber: predictedPages[0] ?? oldPage, basis: 'unmatchedPage' };
}

/** Keeps the last page, because consecutive bookmarks often share one. A page outside `text` is empty. */
function createLineReader(text: DocumentText): ReadLines {
  let lastPage: { pageNumber: number; lines: KeyedLine[] } | undefined;
  return async (pageNumber) => {
    if (!isPageInRange(pageNumber, text.pageCount)) return [];
    if (lastPage?.pageNumber !== pageNumber) {
      const { lines } = await text.readPageText(pageNumber);
      lastPage = { pageNumber, lines: lines.map((line) => ({ ...toKeyedTitle(line.text), line })) };
    }
    return lastPage.lines;
  };
}
