import { getFraction } from '../../collections';
import { parseNumbering } from '../../numbering/parseNumbering';
import { isContentsHeading } from '../../numbering/vocabulary';
import { joinWrappedText } from '../../titles/joinWrappedText';
import { startsNumberedTitle } from '../titleText';
import type { ColumnRow } from './types';

/** A title wraps only after it has filled this fraction of its column. */
const MIN_WRAPPED_FILL_FRACTION = 0.55;
/** In a row this full, a number without leaders is still the page, because they do not fit. */
const MIN_FULL_FILL_FRACTION = 0.98;
const MIN_LEADER_FRACTION = 0.7;
/** A line within this distance, up to double spacing, can continue a title. */
const MAX_LINE_SPACING_EMS = 2.4;
/** Small capitals and leaders change a line's size by up to this fraction. */
const MAX_SIZE_DIFFERENCE = 0.25;

/** Returns one row for each entry of a page, however many lines its title takes. */
export function joinWrappedRows(rows: readonly ColumnRow[]): ColumnRow[] {
  const joinedRows: ColumnRow[] = [];
  for (const row of restoreTitleNumbers(rows)) {
    const previous = joinedRows.at(-1);
    if (previous && isWrapped(previous, row)) {
      joinedRows[joinedRows.length - 1] = {
        ...row,
        title: joinWrappedText(previous.title, row.title).trim(),
        indent: previous.indent,
        fontSize: previous.fontSize,
        isBold: previous.isBold,
        linkedPageNumber: row.linkedPageNumber ?? previous.linkedPageNumber,
      };
    } else if (row.title !== '') {
      joinedRows.push(row);
    }
  }
  return joinedRows;
}

/** Where entries have leaders, a number without them ends a line of the title, as a year may. */
function restoreTitleNumbers(rows: readonly ColumnRow[]): readonly ColumnRow[] {
  const pagedRows = rows.filter((row) => row.printedPage !== null);
  if (getFraction(pagedRows, (row) => row.hasLeader) < MIN_LEADER_FRACTION) return rows;
  return rows.map((row) => {
    const isPage = row.hasLeader || row.fillFraction >= MIN_FULL_FILL_FRACTION;
    if (row.printedPage === null || isPage) return row;
    return {
      ...row,
      title: `${row.title} ${row.printedPage}`.trim(),
      printedPage: null,
      ordinal: null,
    };
  });
}

function isWrapped(row: ColumnRow, next: ColumnRow): boolean {
  if (row.printedPage !== null || isContentsHeading(row.title)) return false;
  const spacing = (next.baseline - row.baseline) / Math.max(row.fontSize, next.fontSize);
  if (spacing <= 0 || spacing > MAX_LINE_SPACING_EMS) return false;
  if (next.title === '') return true;

  const hasOwnLink =
    row.linkedPageNumber !== null &&
    next.linkedPageNumber !== null &&
    (row.linkedPageNumber !== next.linkedPageNumber || row.linkedTop !== next.linkedTop);
  if (row.hasDots || hasOwnLink || startsNumberedTitle(next.title)) return false;

  // A numbered row without a page continues below, unless it is a part above "1 Tides".
  const numbering = parseNumbering(row.title);
  const isNextNumbered = parseNumbering(next.title)?.style.startsWith('1') ?? false;
  if (numbering?.kind === 'part' && isNextNumbered) return false;
  if (numbering?.text === row.title || numbering?.kind === 'decimal') return true;
  return (
    row.fillFraction >= MIN_WRAPPED_FILL_FRACTION &&
    Math.abs(row.fontSize - next.fontSize) < MAX_SIZE_DIFFERENCE * row.fontSize &&
    row.isBold === next.isBold &&
    next.indent > row.indent - row.fontSize
  );
}
