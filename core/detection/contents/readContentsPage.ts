import { isContentsHeading, isIndexHeading } from '../../numbering/vocabulary';
import type { DocumentText, PageText } from '../../pdf/text/types';
import { hasLetter } from '../titleText';
import { buildContentsRows } from './buildContentsRows';
import { getBackwardFraction, hasTarget } from './rowTargets';
import type { ContentsPage, ContentsRow } from './types';

const MIN_ENTRY_COUNT = 3;
/** The contents may give each entry a few lines of summary or authors. */
const MIN_ENTRY_LINE_FRACTION = 0.2;
/** The pages of an index ascend about half of the time. */
const MAX_BACKWARD_FRACTION = 0.2;
/** The last entries may be followed by the first chapter, but only a header precedes them. */
const MAX_ROWS_BEFORE_LAST_ENTRIES = 4;

const PAGE_NUMBER_END = /(?:\p{Nd}[)）]?|(?:^|[\s.])[ivxlIVXL]+)$/u;
const PAGE_NUMBER_END_LENGTH = 8;

/** Returns the rows of `page` if they could be contents: titles with ascending pages or links. */
export async function readContentsPage(
  page: PageText,
  text: DocumentText,
  followsContents: boolean,
): Promise<ContentsPage | null> {
  const { pageNumber, lines } = page;
  const isInFirstHalf = pageNumber <= text.pageCount / 2;
  const hasContentsHeading = lines.some(
    (line) => isContentsHeading(line.text) || (isInFirstHalf && isIndexHeading(line.text)),
  );
  // Links are slow to read, so elsewhere the printed numbers must justify it first.
  const isExpected = hasContentsHeading || followsContents;
  if (!isExpected && !(hasManyPageNumbers(page) && isEntryList(buildContentsRows(page, [])))) {
    return null;
  }

  const rows = buildContentsRows(page, await text.readPageLinks(pageNumber));
  const firstIndex = rows.findIndex(isEntryWithLeader);
  const hasLastEntries =
    followsContents && firstIndex !== -1 && firstIndex <= MAX_ROWS_BEFORE_LAST_ENTRIES;
  const hasFirstEntries = hasContentsHeading && firstIndex !== -1;
  const isContents =
    isEntryList(rows) ||
    ((hasFirstEntries || hasLastEntries) && isAscending(rows.filter(isEntryWithLeader)));
  return isContents ? { pageNumber, hasContentsHeading, rows } : null;
}

/** A quick test that spares most pages the parsing of their lines. */
function hasManyPageNumbers({ lines }: PageText): boolean {
  const count = lines.filter(({ text }) =>
    PAGE_NUMBER_END.test(text.slice(-PAGE_NUMBER_END_LENGTH)),
  ).length;
  return count >= Math.max(MIN_ENTRY_COUNT, MIN_ENTRY_LINE_FRACTION * lines.length);
}

function isEntryWithLeader(row: ContentsRow, index: number, rows: readonly ContentsRow[]): boolean {
  // A running header or footer is also a title, a gap and a page number.
  return row.hasLeader && hasTarget(row) && (row.hasDots || (index > 0 && index < rows.length - 1));
}

function isEntryList(rows: readonly ContentsRow[]): boolean {
  const entries = rows.filter((row) => hasTarget(row) && hasLetter(row.title));
  const minCount = Math.max(MIN_ENTRY_COUNT, MIN_ENTRY_LINE_FRACTION * rows.length);
  return entries.length >= minCount && isAscending(entries);
}

function isAscending(entries: readonly ContentsRow[]): boolean {
  return getBackwardFraction(entries) <= MAX_BACKWARD_FRACTION;
}
