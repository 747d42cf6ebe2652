import { isMajority } from '../isMajority';
import { createTermMatcher, isContentsHeading, isIndexHeading } from '../vocabulary';
import { getPageOrder, hasPage, isPageLine, type ListLine } from './listLine';

const MAX_HEADER_LENGTH = 60;
/** The page number and ornaments of "viii | Contents", and the end of "Contents (continued)". */
const HEADER_EXTRAS =
  /^(?:[ivxl]+|\d+)[ |•·■–—-]+|[ |•·■]+$|[ ,(–—-]+(?:continued|cont['’]?d?\.?|suite|fortsetzung)\)?$/gi;
/** A left-hand page of the front matter has its number before the book's title. */
const LEFT_RUNNING_HEADER = /^(?:iv|vi|viii|x{1,2}(?:ii|iv|vi|viii)?) \P{Ll}/u;

const isPageHeading = createTermMatcher(`
  page, pages, page no, seite, página, pág, стр, chapter page, chap page, section page`);

/** Finds the "Contents" heading, its running headers and column headings such as "Page". */
export function findHeaderLines(lines: readonly ListLine[]): Set<ListLine> {
  const hasTrailingPages = isMajority(lines, hasPage);
  const usesLeaders = isMajority(lines.filter(hasPage), (line) => line.hasLeader);
  const headerLines = new Set<ListLine>();
  let previousPageOrder = -Infinity;

  lines.forEach((line, index) => {
    const nextLine = lines[index + 1];
    if (isContentsTitle(line.title)) {
      // An entry for the contents themselves is set like the others, and is in page order.
      const pageLine = index > 0 && nextLine && isPageLine(nextLine) ? nextLine : line;
      const pageOrder = getPageOrder(pageLine.printedPage);
      const isInOrder = pageOrder !== null && pageOrder >= previousPageOrder;
      if (!isInOrder || (usesLeaders && !pageLine.hasLeader)) headerLines.add(line);
    } else if (hasPage(line)) {
      previousPageOrder = getPageOrder(line.printedPage) ?? previousPageOrder;
    } else if (isColumnHeading(line) || (index === 0 && isIndexHeading(line.title))) {
      headerLines.add(line);
    } else if (hasTrailingPages && LEFT_RUNNING_HEADER.test(line.title) && !isPageLine(nextLine)) {
      headerLines.add(line);
    }
  });
  return headerLines;
}

function isColumnHeading(line: ListLine): boolean {
  return isPageHeading(line.text.slice(line.text.lastIndexOf('\t') + 1));
}

function isContentsTitle(title: string): boolean {
  return title.length <= MAX_HEADER_LENGTH && isContentsHeading(title.replace(HEADER_EXTRAS, ''));
}
