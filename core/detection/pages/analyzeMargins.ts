import type { PageOrdinal } from '../../outlineText/printedPage';
import type { Task } from '../../Task';
import { appendToGroup, forEachInSlices, getFraction } from '../../collections';
import type { BodyStyle } from './findBodyStyle';
import type { MarginLine } from './readMarginLines';

/** What a page's margins hold. */
export interface PageMargins {
  printedOrdinal: PageOrdinal | null;
  /** The baselines of the running headers and footers. */
  runningBaselines: number[];
}

interface NearbyLine {
  line: MarginLine;
  pageDistance: number;
}

/** Reaches two pages of the same side, because left and right pages have different headers. */
const NEARBY_PAGE_DISTANCES = [-4, -3, -2, -1, 1, 2, 3, 4];
/** Scanned pages shift by a few points. */
const BASELINE_TOLERANCE_POINTS = 6;
/** Above this multiple of the body size, "Chapter 3" and "Chapter 4" are titles and not headers. */
const MAX_HEADER_SIZE_RATIO = 1.25;
/** Two pages can start with the same heading by chance; three rarely do. */
const MIN_REPETITION_COUNT = 2;
/** If this fraction of the lines at one position are headers, the others are too. */
const MIN_RUNNING_FRACTION = 0.6;

const DIGITS = /\p{Nd}+/gu;

/** Finds each page's printed number and running headers by comparing it with the nearby pages. */
export async function analyzeMargins(
  linesByPage: readonly MarginLine[][],
  body: BodyStyle,
  task: Task,
): Promise<PageMargins[]> {
  const printedOrdinals: (PageOrdinal | null)[] = [];
  const runningLines = new Set<MarginLine>();
  const linesByPosition = new Map<string, MarginLine[]>();

  await forEachInSlices(linesByPage, task, (lines, pageIndex) => {
    let best: { ordinal: PageOrdinal; line: MarginLine; support: number } | null = null;
    for (const line of lines) {
      const nearbyLines = findNearbyLines(linesByPage, pageIndex, line);
      const isLarge = line.fontSize > MAX_HEADER_SIZE_RATIO * body.fontSize;
      if (isLarge ? isContinuedTitle(line, nearbyLines) : isRepeated(line, nearbyLines)) {
        runningLines.add(line);
      }
      if (isLarge && line.text.includes(' ')) continue;
      appendToGroup(linesByPosition, getPositionKey(line), line);
      for (const ordinal of line.ordinals) {
        const support = countConsistentNumbers(ordinal, nearbyLines);
        if (support > (best?.support ?? 0)) best = { ordinal, line, support };
      }
    }
    printedOrdinals.push(best?.ordinal ?? null);
    if (best && best.support >= MIN_REPETITION_COUNT) runningLines.add(best.line);
  });

  await forEachInSlices([...linesByPosition.values()], task, (lines) => {
    if (getFraction(lines, (line) => runningLines.has(line)) < MIN_RUNNING_FRACTION) return;
    for (const line of lines) runningLines.add(line);
  });
  return linesByPage.map((lines, pageIndex) => ({
    printedOrdinal: printedOrdinals[pageIndex] ?? null,
    runningBaselines: lines
      .filter((line) => runningLines.has(line) && !isBelowTitle(line, lines, runningLines))
      .map((line) => line.baseline),
  }));
}

export function isRunningLine(baseline: number, margins: PageMargins | undefined): boolean {
  return margins?.runningBaselines.some((running) => Math.abs(running - baseline) < 1) ?? false;
}

/** A subheading may follow the title of every chapter, but a header is never below a title. */
function isBelowTitle(
  line: MarginLine,
  pageLines: readonly MarginLine[],
  runningLines: ReadonlySet<MarginLine>,
): boolean {
  return (
    line.isAtTop &&
    pageLines.some(
      (other) =>
        other.baseline < line.baseline - line.fontSize &&
        other.fontSize > line.fontSize &&
        !runningLines.has(other),
    )
  );
}

function getPositionKey(line: MarginLine): string {
  return `${Math.round(line.baseline)} ${Math.round(line.fontSize)}`;
}

function findNearbyLines(
  linesByPage: readonly MarginLine[][],
  pageIndex: number,
  { baseline }: MarginLine,
): NearbyLine[] {
  const nearbyLines: NearbyLine[] = [];
  for (const pageDistance of NEARBY_PAGE_DISTANCES) {
    for (const line of linesByPage[pageIndex + pageDistance] ?? []) {
      if (Math.abs(line.baseline - baseline) <= BASELINE_TOLERANCE_POINTS) {
        nearbyLines.push({ line, pageDistance });
      }
    }
  }
  return nearbyLines;
}

function isRepeated({ text }: MarginLine, nearbyLines: readonly NearbyLine[]): boolean {
  const pattern = text.replace(DIGITS, '');
  // A bare number may be a line number, beside a heading. Page numbers are found by their sequence.
  if (pattern === '') return false;
  const repetitions = nearbyLines.filter(({ line }) => line.text.replace(DIGITS, '') === pattern);
  return repetitions.length >= MIN_REPETITION_COUNT;
}

/** A title that repeats on the following pages, as on slides, is a heading only the first time. */
function isContinuedTitle({ text }: MarginLine, nearbyLines: readonly NearbyLine[]): boolean {
  return nearbyLines.some(({ line, pageDistance }) => pageDistance === -1 && line.text === text);
}

function countConsistentNumbers(ordinal: PageOrdinal, nearbyLines: readonly NearbyLine[]): number {
  return nearbyLines.filter(({ line, pageDistance }) =>
    line.ordinals.some(
      ({ sequence, value }) =>
        sequence === ordinal.sequence && value === ordinal.value + pageDistance,
    ),
  ).length;
}
