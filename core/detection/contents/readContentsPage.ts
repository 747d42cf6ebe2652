import { isContentsHeading, isIndexHeading } from '../../numbering/vocabulary';
import type { DocumentText, PageText, TextLine } from '../../pdf/text/types';
import type { TextBlock } from '../scan/types';
import { hasLetter } from '../titleText';
import { buildContentsRows } from './buildContentsRows';
import { buildTableRows } from './buildTableRows';
import { repairLeaders } from './repairLeaders';
import { getBackwardFraction, hasTarget, MIN_ENTRY_COUNT } from './rowTargets';
import type { ContentsPage, ContentsRow } from './types';

/** Later contents must be headed "Contents", which spares most pages any further test. */
export const FRONT_PAGE_COUNT = 30;
/** A page with more lines is a table or a map. */
const MAX_LINE_COUNT = 600;
/** The contents may give each entry a few lines of summary or authors. */
const MIN_ENTRY_LINE_FRACTION = 0.2;
/** A list with more backward steps than this fraction is an index, not contents. */
const MAX_BACKWARD_FRACTION = 0.2;
/** A heading, or the entries of a continued list, start within this many blocks or rows. */
const MAX_START_INDEX = 4;
const PAGE_NUMBER_END = /(?:\p{Nd}[)）]?|(?:^|[\s.])[ivxlIVXL]+)$/u;

/** Returns the rows of a page if they could be contents: titles with ascending pages or links. */
export async function readContentsPage(
  pageText: PageText,
  blocks: readonly TextBlock[],
  text: DocumentText,
  followsContents: boolean,
): Promise<ContentsPage | null> {
  const { pageNumber } = pageText;
  const isAtFront = pageNumber <= Math.min(FRONT_PAGE_COUNT, Math.ceil(text.pageCount / 2));
  const hasContentsHeading = isAtFront
    ? blocks.some(isFrontContentsHeading)
    : blocks
        .slice(0, MAX_START_INDEX)
        .some((block) => block.font.isEmphasized && isContentsHeading(block.text));
  const isExpected = hasContentsHeading || followsContents;
  if (
    pageText.lines.length > MAX_LINE_COUNT ||
    !(isExpected || (isAtFront && hasManyPageNumbers(pageText.lines)))
  ) {
    return null;
  }

  const page = pageText.isOcr
    ? { ...pageText, lines: pageText.lines.map(repairLeaders) }
    : pageText;
  // Links are slow to read, so on an unexpected page the printed numbers must justify it first.
  if (!isExpected && !isEntryList(buildContentsRows(page, []))) return null;
  const rows = buildContentsRows(page, await text.readPageLinks(pageNumber));
  const leaderRows = rows.filter(isEntryWithLeader);
  const startsEarly = rows.slice(0, MAX_START_INDEX + 1).some((row) => leaderRows.includes(row));
  const isContents =
    isEntryList(rows) ||
    ((hasContentsHeading
      ? leaderRows.length > 0
      : followsContents && (startsEarly || leaderRows.some((row) => row.hasDots))) &&
      isAscending(leaderRows));

  const tableRows = rows.some((row) => row.hasDots)
    ? []
    : buildTableRows(page, hasContentsHeading && !isContents);
  if (isEntryList(tableRows)) return { pageNumber, hasContentsHeading, rows: tableRows };
  return isContents ? { pageNumber, hasContentsHeading, rows } : null;
}

/** At the front of a document, "Index" heads the contents too. Example: "Index to the bundle". */
function isFrontContentsHeading({ text, isHeading }: TextBlock): boolean {
  return (
    isContentsHeading(text) ||
    isIndexHeading(text) ||
    (isHeading && /^index (?:to|of) /i.test(text))
  );
}

function hasManyPageNumbers(lines: readonly TextLine[]): boolean {
  const count = lines.filter(({ text }) => PAGE_NUMBER_END.test(text.slice(-4))).length;
  return count >= Math.max(MIN_ENTRY_COUNT, MIN_ENTRY_LINE_FRACTION * lines.length);
}

/** Without dots, the first or last row is a running header: also a title, a gap and a page number. */
function isEntryWithLeader(row: ContentsRow, index: number, rows: readonly ContentsRow[]): boolean {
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
