import { isMajority } from '../../collections';
import { isPageSequence, parsePrintedPage } from '../printedPage';
import { collapseWhitespace, LEADER_CHARACTERS } from '../splitTitleAndPage';
import { hasPage, isPageLine, type ListLine } from './listLine';
import { isSentenceBreak, joinLines } from './joinLines';

const LEADING_PAGE = new RegExp(
  String.raw`^((?:pp?\.\s?)?\p{Nd}{1,3}(?:[-–]\p{Nd}{1,4})?|\p{Nd}{4}|[ivxl]{1,7})` +
    String.raw`(?:$|(?:\s|[:,;|](?!\p{Nd})|[.…]{2})[\s|/${LEADER_CHARACTERS}]{0,200})`,
  'u',
);

/**
 * Reads a list with each page before its title, on the same line or on the line above. Returns
 * null if `lines` are not such a list.
 */
export function readLeadingPages(lines: readonly ListLine[]): ListLine[] | null {
  const titleLines = lines.filter((line) => !isPageLine(line));
  if (isPageLine(lines.at(-1)) || isMajority(titleLines, hasPage)) return null;

  const splitLines = lines.map(splitLeadingPage);
  const entries = joinLines(
    splitLines,
    (previous, line) => !hasPage(line) && (isPageLine(previous) || isSentenceBreak(previous, line)),
  );
  const pages = splitLines
    .map((line) => line.printedPage)
    .filter((page) => typeof page === 'number');
  const hasSeparatePages = titleLines.length < lines.length;
  if (hasSeparatePages && (!hasPage(splitLines[0]) || entries.some(isPageLine))) return null;
  return isMajority(entries, hasPage) && isPageSequence(pages) ? removeAlignment(entries) : null;
}

function splitLeadingPage(line: ListLine): ListLine {
  const [prefix = '', pageText = ''] = LEADING_PAGE.exec(line.text) ?? [];
  const printedPage = parsePrintedPage(pageText);
  const title = printedPage === null ? line.text : line.text.slice(prefix.length);
  return { ...line, title: collapseWhitespace(title.trim()), printedPage };
}

/** If all pages end in one column, the spaces before them are no indent. Example: "  9" above "120". */
function removeAlignment(entries: ListLine[]): ListLine[] {
  const pageEnds = entries
    .filter(hasPage)
    .map((line) => line.indent + String(line.printedPage).length);
  return new Set(pageEnds).size === 1 ? entries.map((line) => ({ ...line, indent: 0 })) : entries;
}
