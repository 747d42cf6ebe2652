import { UserFacingError } from '../../errors';
import { isOnlyNumbering, parseNumbering } from '../../numbering/parseNumbering';
import { getPageOrder, hasPage, isPageLine, type ListLine } from './listLine';
import { isSentenceBreak, joinLines } from './joinLines';

/** Allows for the number at the foot of one contents page, and at the head of the next. */
const MAX_SURPLUS_PAGE_COUNT = 2;

/** Consecutive lines with a title, and the lines with only a page that follow them. */
interface Block {
  titleLines: ListLine[];
  pageLines: ListLine[];
}

/**
 * Gives each line that holds only a page to its title: the line above, or the line at the same
 * position in a column of titles. `unattachedPageLines` are the contents pages' own page numbers.
 */
export function attachPageLines(lines: readonly ListLine[]): {
  titleLines: ListLine[];
  unattachedPageLines: ListLine[];
} {
  const unattachedPageLines: ListLine[] = [];
  const titleLines = splitBlocks(lines).flatMap((block) => {
    const openIndex = block.titleLines.findLastIndex(hasPage) + 1;
    const openLines = block.titleLines.slice(openIndex);
    if (endsWithSurplusPages(block.pageLines, openLines.length)) {
      unattachedPageLines.push(...block.pageLines.splice(openLines.length));
    }
    return block.titleLines.slice(0, openIndex).concat(attachPages(openLines, block.pageLines));
  });
  return { titleLines, unattachedPageLines };
}

function splitBlocks(lines: readonly ListLine[]): Block[] {
  const blocks: Block[] = [];
  for (const line of lines) {
    let block = blocks.at(-1);
    if (block === undefined || (!isPageLine(line) && block.pageLines.length > 0)) {
      block = { titleLines: [], pageLines: [] };
      blocks.push(block);
    }
    (isPageLine(line) ? block.pageLines : block.titleLines).push(line);
  }

  const [first, second] = blocks;
  const startsWithPageColumn = blocks.length === 2 && first?.titleLines.length === 0;
  if (startsWithPageColumn && first.pageLines.length > 1 && second?.pageLines.length === 0) {
    return [{ titleLines: second.titleLines, pageLines: first.pageLines }];
  }
  return blocks;
}

/** Whether the pages beyond `titleCount` are few, and do not continue the pages before them. */
function endsWithSurplusPages(pageLines: readonly ListLine[], titleCount: number): boolean {
  const surplusCount = pageLines.length - titleCount;
  if (surplusCount < 1 || surplusCount > MAX_SURPLUS_PAGE_COUNT) return false;
  const orders = pageLines.map((line) => getPageOrder(line.printedPage));
  return (orders[titleCount] ?? 0) < (orders[titleCount - 1] ?? Infinity);
}

function attachPages(titleLines: ListLine[], pageLines: readonly ListLine[]): ListLine[] {
  if (pageLines.length === 0) return titleLines;
  const result =
    pageLines.length === 1
      ? assignPages(titleLines, titleLines.slice(-1), pageLines)
      : attachPageColumn(titleLines, pageLines);
  if (result) return result;
  throw new UserFacingError(
    `Found ${titleLines.length} ${titleLines.length === 1 ? 'title' : 'titles'} but ${pageLines.length} page numbers`,
    `The page numbers start on line ${pageLines[0]?.lineNumber ?? 1}. Give each title one line and one page number.`,
  );
}

/** If there are more lines than pages, joins the wrapped titles, and then skips the likes of "Part I". */
function attachPageColumn(
  titleLines: ListLine[],
  pageLines: readonly ListLine[],
): ListLine[] | null {
  const joinedLines = joinLines(
    titleLines,
    (previous, line) =>
      !parseNumbering(line.title) &&
      (isOnlyNumbering(previous.title) || isSentenceBreak(previous, line)),
  );
  const chapterLines = joinedLines.filter((line) => parseNumbering(line.title)?.kind !== 'part');
  return (
    assignPages(titleLines, titleLines, pageLines) ??
    assignPages(joinedLines, joinedLines, pageLines) ??
    assignPages(joinedLines, chapterLines, pageLines)
  );
}

/** Gives the pages to `targetLines`, a subset of `lines`. Returns null if their counts differ. */
function assignPages(
  lines: readonly ListLine[],
  targetLines: readonly ListLine[],
  pageLines: readonly ListLine[],
): ListLine[] | null {
  if (targetLines.length !== pageLines.length) return null;
  const pages = new Map(targetLines.map((line, index) => [line, pageLines[index]?.printedPage]));
  return lines.map((line) => ({ ...line, printedPage: pages.get(line) ?? null }));
}
