import { isMajority } from '../../collections';
import { UserFacingError } from '../../errors';
import { parseNumbering } from '../../numbering/parseNumbering';
import { createTermMatcher } from '../../numbering/vocabulary';
import { getCell, hasPageAt, isTitleText, quoteCell } from './tableCells';
import type { TableLayout, TableRow } from './types';

/** With fewer distinct titles, the second text tells them apart: "Tides, Part 1" and "Tides, Part 2". */
const MIN_DISTINCT_TITLE_FRACTION = 0.8;
const MIN_AMBIGUOUS_ROW_COUNT = 3;

const isTitleSuffix = createTermMatcher(`
  the, a, an, der, die, das, le, la, les, el, il, inc, ltd, llc, jr, sr, continued`);

/**
 * Whether rows with a space after each delimiter have a second column of text before their page. A comma
 * may be part of the title ("Adams, Jane, 3"), so the text after it must repeat ("Reel, Dance Book, 3").
 * Throws a `UserFacingError` if both readings are likely.
 */
export function hasSpacedColumns(rows: readonly TableRow[], layout: TableLayout): boolean {
  const { delimiter, pageIndex } = layout;
  const pagedRows = rows.filter((row) => hasPageAt(row, pageIndex));
  const [firstTexts = [], ...laterColumns] = (pagedRows[0]?.cells ?? [])
    .slice(0, pageIndex ?? 0)
    .map((_, index) => pagedRows.map((row) => getCell(row, index)))
    .filter((cells) => isMajority(cells, (cell) => isTitleText(cell) && !isTitleSuffix(cell)));
  if (laterColumns.length === 0) return false;
  if (delimiter !== ',') return true;

  checkTextsDiffer(firstTexts);
  return (
    new Set(firstTexts).size >= MIN_DISTINCT_TITLE_FRACTION * firstTexts.length &&
    laterColumns.some((cells) => 2 * new Set(cells).size <= cells.length)
  );
}

/** The same start on every line is a column in "Dance Book, Reel, 3", but not in "Minutes, May, 3". */
function checkTextsDiffer(firstTexts: readonly string[]): void {
  const [text = ''] = firstTexts;
  if (firstTexts.length < MIN_AMBIGUOUS_ROW_COUNT || parseNumbering(text)) return;
  if (firstTexts.some((other) => other !== text)) return;
  throw new UserFacingError(
    `${quoteCell(text)} could be a column or the start of each title`,
    'To leave it out, add a first line such as “Book, Title, Page”. To keep it, remove the comma before each page number.',
  );
}
