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
import {
  createPassage,
  findPassagePages,
  getSharedFraction,
  type Passage,
} from './findPassagePages';
import { findPartitionPoint } from './pageOrder';
import type { MappedPage } from './types';

interface VersionBookmark {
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

interface NewHeading {
  pageNumber: number;
  destinationTop?: number;
  /** How much of the text after this line is the target's. It decides among equal headings. */
  sharedFraction: number;
}

type KeyedLine = KeyedTitle & Pick<TextLine, 'text' | 'destinationTop'>;
type ReadLines = (pageNumber: number) => Promise<KeyedLine[]>;

/** A destination is often set slightly inside the line that it points at. */
const POSITION_TOLERANCE_POINTS = 6;
const MAX_CACHED_PAGE_COUNT = 16;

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
      const passage = createPassage(lines.slice(heading ? lines.indexOf(heading) : 0));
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
  const isAtPosition = (line: KeyedLine): boolean =>
    Math.abs((line.destinationTop ?? NaN) - (destinationTop ?? NaN)) <= POSITION_TOLERANCE_POINTS;
  const positionedLines = lines.filter(isAtPosition);
  return findBestMatch(toKeyedTitle(title), [...positionedLines, ...lines]) ?? positionedLines[0];
}

async function matchTarget(
  target: OldTarget,
  passagePages: readonly number[],
  predictedPages: readonly number[],
  readLines: ReadLines,
): Promise<MappedPage> {
  const toMatch = (pageNumber: number, destinationTop?: number): MappedPage => ({
    pageNumber,
    destinationTop,
    basis: pageNumber === target.pageNumber ? 'samePage' : 'movedPage',
  });
  const passagePage =
    passagePages.length === 1
      ? passagePages[0]
      : predictedPages.find((page) => passagePages.includes(page));
  if (!target.heading && passagePage !== undefined) return toMatch(passagePage);

  // The heading may now head a section that was rewritten, or end the page before its text.
  const pages = passagePage === undefined ? predictedPages : [passagePage, passagePage - 1];
  const headings = await findNewHeadings(target, pages, readLines);
  const [heading] = headings.sort((first, second) => second.sharedFraction - first.sharedFraction);
  if (heading) return toMatch(heading.pageNumber, heading.destinationTop);
  return {
    pageNumber: passagePage ?? predictedPages[0] ?? target.pageNumber,
    basis: 'unmatchedPage',
  };
}

/** Returns the lines on `pageNumbers` that have the words of the target's heading. */
async function findNewHeadings(
  { heading, passage }: OldTarget,
  pageNumbers: readonly number[],
  readLines: ReadLines,
): Promise<NewHeading[]> {
  if (heading === undefined) return [];
  const identicalHeadings: NewHeading[] = [];
  const renumberedHeadings: NewHeading[] = [];
  for (const pageNumber of pageNumbers) {
    const lines = await readLines(pageNumber);
    lines.forEach((line, index) => {
      if (!hasSameWords(heading, line)) return;
      const sharedFraction = getSharedFraction(passage, createPassage(lines.slice(index)));
      const headings = line.key === heading.key ? identicalHeadings : renumberedHeadings;
      headings.push({ pageNumber, destinationTop: line.destinationTop, sharedFraction });
    });
  }
  return [...identicalHeadings, ...renumberedHeadings];
}

/** Caches a few pages, because consecutive bookmarks share them. A page outside `text` has no lines. */
function createLineReader(text: DocumentText): ReadLines {
  const linesByPage = new Map<number, KeyedLine[]>();
  return async (pageNumber) => {
    if (!isPageInRange(pageNumber, text.pageCount)) return [];
    const cachedLines = linesByPage.get(pageNumber);
    if (cachedLines) return cachedLines;

    const page = await text.readPageText(pageNumber);
    const lines = page.lines.map((line) => ({
      ...toKeyedTitle(line.text),
      text: line.text,
      destinationTop: line.destinationTop,
    }));
    if (linesByPage.size >= MAX_CACHED_PAGE_COUNT) linesByPage.clear();
    linesByPage.set(pageNumber, lines);
    return lines;
  };
}
