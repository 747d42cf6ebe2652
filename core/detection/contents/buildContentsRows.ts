import { getFraction } from '../../collections';
import { getPageOrdinal } from '../../outlineText/printedPage';
import { splitTitleAndPage, type TitleAndPage } from '../../outlineText/splitTitleAndPage';
import type { PageLink, PageText } from '../../pdf/text/types';
import { splitIntoCells } from '../scan/splitIntoCells';
import { hasDotLeader, hasLetter, normalizeMinusSigns } from '../titleText';
import { arrangeColumns } from './arrangeColumns';
import { joinRowCells, type LineCell } from './joinRowCells';
import type { ColumnRow, ContentsRow } from './types';

const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff]/;
/** A page is mirrored from this fraction of Hebrew or Arabic lines on; its numbers count as neither. */
const MIN_RIGHT_TO_LEFT_FRACTION = 0.3;
/** A narrower link is a citation or a cross-reference in running text. */
const MIN_LINK_WIDTH_FRACTION = 0.5;
/** Either a range of pages, or a page numbered within its chapter. */
const NUMBER_PAIR_END = /[\s.…]((\d{1,3})[-–‑](\d{1,3}))$/;

/** Returns the rows of `page` in reading order, as if it were a contents page. */
export function buildContentsRows(page: PageText, links: readonly PageLink[]): ColumnRow[] {
  const isMirrored =
    getFraction(page.lines, (line) => RIGHT_TO_LEFT_LETTER.test(line.text)) >=
    MIN_RIGHT_TO_LEFT_FRACTION;
  const orientBox = <Box extends { left: number; right: number }>(box: Box): Box =>
    isMirrored ? { ...box, left: page.width - box.right, right: page.width - box.left } : box;

  const orientedLinks = links.map(orientBox);
  const rowCells = joinRowCells(
    page.lines.flatMap((line) =>
      splitIntoCells(line).map((cell) =>
        orientBox({ ...cell, text: normalizeMinusSigns(cell.text), line }),
      ),
    ),
  );
  const splitRow = hasPageRanges(rowCells) ? splitTitleAndPage : splitTitleAndChapterPage;
  const rows = rowCells.map((cell) =>
    createRow(cell, splitRow(cell.text), page.pageNumber, orientedLinks),
  );
  return arrangeColumns(rows, page.width);
}

/** Ranges, such as "5-12" and "13-20", ascend; chapter pages, such as "5-1" and "5-12", do not. */
function hasPageRanges(rowCells: readonly LineCell[]): boolean {
  const numbers = rowCells
    .flatMap(({ text }) => NUMBER_PAIR_END.exec(text)?.slice(2) ?? [])
    .map(Number);
  return numbers.every((number, index) => number >= (numbers[index - 1] ?? 0));
}

function splitTitleAndChapterPage(text: string): TitleAndPage {
  const titleAndPage = splitTitleAndPage(text);
  const chapterPage =
    titleAndPage.printedPage === null ? undefined : NUMBER_PAIR_END.exec(text)?.[1];
  return { ...titleAndPage, printedPage: chapterPage ?? titleAndPage.printedPage };
}

function createRow(
  { text, left, right, line }: LineCell,
  { title, printedPage, hasLeader }: TitleAndPage,
  pageNumber: number,
  links: readonly PageLink[],
): ContentsRow {
  const { baseline } = line;
  // The font is the title's, because leaders in another font may outnumber its letters.
  const { fontSize, isBold } = line.spans.find((span) => hasLetter(span.text)) ?? line;
  const middle = baseline - fontSize / 3;
  const rowLinks = links.filter(
    (box) => box.top <= middle && middle <= box.bottom && box.left < right && left < box.right,
  );
  const linkWidth = rowLinks.reduce((width, box) => width + box.right - box.left, 0);
  const isCrossReference = !hasLeader && linkWidth < MIN_LINK_WIDTH_FRACTION * (right - left);
  const link = isCrossReference ? undefined : rowLinks[0];
  return {
    title,
    printedPage,
    hasLeader,
    pageNumber,
    baseline,
    left,
    right,
    fontSize,
    isBold,
    hasDots: hasDotLeader(text),
    ordinal: getPageOrdinal(printedPage),
    linkedPageNumber: link?.targetPageNumber ?? null,
    linkedTop: link?.targetTop,
  };
}
