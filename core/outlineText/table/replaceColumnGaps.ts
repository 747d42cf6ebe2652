import type { SourceLine } from '../types';

const COLUMN_GAP = /(?<=\S) {2,}/;
/** A title and a page alone are a list. */
const MIN_COLUMN_COUNT = 3;
const MAX_TITLE_LINE_COUNT = 3;

/**
 * Puts a tab in place of each run of spaces between two cells. Returns null unless all lines below the
 * title have the same number of cells, because an empty cell would shift the later ones.
 */
export function replaceColumnGaps(lines: readonly SourceLine[]): SourceLine[] | null {
  const topCellCounts = lines
    .slice(0, MAX_TITLE_LINE_COUNT + 1)
    .map((line) => splitCells(line).length);
  const headerIndex = topCellCounts.findIndex((cellCount) => cellCount >= MIN_COLUMN_COUNT);
  const isTable =
    headerIndex !== -1 &&
    lines
      .slice(headerIndex)
      .every((line) => splitCells(line).length === topCellCounts[headerIndex]);
  return isTable ? lines.map((line) => ({ ...line, text: splitCells(line).join('\t') })) : null;
}

function splitCells({ text }: SourceLine): string[] {
  return text.trimEnd().split(COLUMN_GAP);
}
