// Titles and pages that are copied from a spreadsheet arrive as a list, with the rows around them.

import { isMajority } from '../../collections';
import { parseNumbering } from '../../numbering/parseNumbering';
import { isBookMatterTitle } from '../../numbering/vocabulary';
import { isTotalLabel } from '../isTotalLabel';
import { readRows } from '../table/readRows';
import { parseInteger } from '../table/tableCells';
import type { SourceLine } from '../types';
import { hasPage, type ListLine } from './listLine';

const MAX_TITLE_LINE_COUNT = 3;
/** A last cell such as "3" with its quotes, 3.0 or 3E+00. */
const FORMATTED_PAGE_CELL = /\t(?:"\d{1,6}"|\d{1,6}[.,]00?|\d(?:\.\d{1,6})?E\+0\d)$/;
const DOUBLED_QUOTE_IN_CELL = /(?:^|\t)"[^"\t]*""[^\t]*"\t/;
const METADATA_START = /^[\p{L} ]{1,30}: /u;

/** Removes the quotes around cells and the decimals of pages, if a spreadsheet has written them. */
export function removeCellFormatting(lines: readonly SourceLine[]): readonly SourceLine[] {
  const isFormatted =
    isMajority(lines, ({ text }) => FORMATTED_PAGE_CELL.test(text)) ||
    lines.some(({ text }) => text.includes('""') && DOUBLED_QUOTE_IN_CELL.test(text));
  if (!isFormatted) return lines;
  const rows = readRows(lines, '\t');
  if (rows.some((row) => row.hasQuoteError)) return lines;
  return rows.map(({ lineNumber, cells }) => {
    const page = cells.length > 1 ? parseInteger(cells.at(-1) ?? '') : null;
    const plainCells = page === null ? cells : [...cells.slice(0, -1), page];
    return { lineNumber, text: plainCells.join('\t') };
  });
}

/** Finds comments such as "# Exported: 3 May" above the rows. In Markdown, more headings would follow. */
export function findMetadataLines(lines: readonly ListLine[]): ListLine[] {
  const bodyIndex = lines.findLastIndex((line) => line.headingLevel > 0) + 1;
  const topLines = lines.slice(0, bodyIndex);
  const isMetadata = ({ headingLevel, text }: ListLine): boolean =>
    headingLevel === 1 &&
    METADATA_START.test(text) &&
    !text.includes('\t') &&
    !parseNumbering(text);
  return lines[bodyIndex]?.text.includes('\t') && topLines.every(isMetadata) ? topLines : [];
}

/** Finds the rows with an empty page cell above the first blank row, unless they head the entries. */
export function findSheetTitleLines(lines: readonly ListLine[]): ListLine[] {
  const bodyIndex = lines.findIndex((line, index) => index > 0 && line.followsBlankLine);
  const firstEntry = lines[bodyIndex];
  if (firstEntry === undefined || bodyIndex > MAX_TITLE_LINE_COUNT) return [];

  const [topLines, bodyLines] = [lines.slice(0, bodyIndex), lines.slice(bodyIndex)];
  const isTitleLine = ({ endsWithTab, indent, text, title }: ListLine): boolean =>
    endsWithTab &&
    !text.includes('\t') &&
    indent >= firstEntry.indent &&
    !parseNumbering(title) &&
    !isBookMatterTitle(title);
  const isGroupHeading = (line: ListLine, index: number): boolean =>
    !hasPage(line) && bodyLines[index + 1]?.followsBlankLine === true;
  const hasTitle =
    topLines.every(isTitleLine) &&
    bodyLines.some((line) => line.text.includes('\t')) &&
    !bodyLines.some(isGroupHeading);
  return hasTitle ? topLines : [];
}

/** Finds a last line such as "Total pages: 17". An indented one is a section called "Total". */
export function findTotalLines(lines: readonly ListLine[]): ListLine[] {
  const [previous, last] = [lines.at(-2), lines.at(-1)];
  // Below a line without a page, the word would be the end of a wrapped title.
  if (last === undefined || !/\p{Nd}/u.test(previous?.text.slice(-2) ?? '')) return [];
  return isTotalLabel(last.title) &&
    last.indent <= (lines[0]?.indent ?? 0) &&
    last.headingLevel === 0
    ? [last]
    : [];
}
