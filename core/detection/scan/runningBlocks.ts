import { appendToGroup, forEachInSlices, getFraction, groupBy } from '../../collections';
import { getPageOrdinal, type PageOrdinal } from '../../outlineText/printedPage';
import type { Task } from '../../Task';
import { isSectionNumber, normalizeMinusSigns } from '../titleText';
import type { BodyStyle } from './bodyStyle';
import type { ScannedPage, TextBlock } from './types';

/** A small text block on large paper leaves its footer this far from the edge. */
const MARGIN_HEIGHT_FRACTION = 0.22;
/** A footer may give the title, version, copyright and date a line each. */
const MAX_LINES_PER_MARGIN = 4;
/** Reaches two pages of the same side, because left and right pages have different headers. */
const MAX_PAGE_DISTANCE = 4;
/** Two pages can start with the same heading by chance; three rarely do. */
const MIN_REPETITION_COUNT = 2;
/** If this fraction of the blocks in one font and position are running, the others are too. */
const MIN_RUNNING_FRACTION = 0.6;
/** Small text in one position at the top of this fraction of the pages is a header that changes. */
const MIN_CHANGING_HEADER_FRACTION = 0.25;
/** Above this multiple of the body size, a repeated text is a title. Example: continued slides. */
const MAX_HEADER_SIZE_RATIO = 1.31;
/** A small header's baseline may vary by this much with its letters. */
const SMALL_HEADER_POSITION_POINTS = 20;

const DIGITS_AND_SPACES = /[\d\s]+/g;
/** "12", "xii", "A-1" or "B12" as a word. */
const PAGE_WORDS =
  /(?<=^[-–—]?|[\s|/([•·第][-–—]?)(?:(?:[A-Za-z\d]{1,8}[-–‑])?\p{Nd}{1,6}|[A-Z]\d{1,3}|[ivxlc]+|[IVXLC]+)(?=[-–—页頁.]?(?:[\s|/)\]•·]|$))/gu;

/**
 * Sets each page's `printedOrdinal`, and moves its headers and footers to `runningBlocks`. `pages`
 * are consecutive, and may start at any page of the document.
 */
export async function separateRunningBlocks(
  pages: readonly ScannedPage[],
  body: BodyStyle,
  task: Task,
): Promise<void> {
  const pageByMarginBlock = new Map<TextBlock, ScannedPage>();
  const blocksByText = new Map<string, TextBlock[]>();
  /** Page numbers keep their offset from the physical page. */
  const numbersByOffset = new Map<string, { block: TextBlock; ordinal: PageOrdinal }[]>();
  await forEachInSlices(pages, task, (page) => {
    for (const block of listMarginBlocks(page)) {
      pageByMarginBlock.set(block, page);
      appendToGroup(blocksByText, getTextKey(block), block);
      for (const ordinal of findOrdinals(block)) {
        appendToGroup(numbersByOffset, `${ordinal.sequence} ${ordinal.value - block.pageNumber}`, {
          block,
          ordinal,
        });
      }
    }
  });

  const runningBlocks = new Set<TextBlock>();
  /** Marks the block at `index` as running if nearby pages repeat it, and returns how many do. */
  function markRepetition(blocks: readonly TextBlock[], block: TextBlock, index: number): number {
    const { length } = blocks
      .slice(Math.max(index - MAX_PAGE_DISTANCE, 0), index + MAX_PAGE_DISTANCE + 1)
      .filter(
        (other) =>
          other.pageNumber !== block.pageNumber &&
          Math.abs(other.pageNumber - block.pageNumber) <= MAX_PAGE_DISTANCE &&
          Math.abs(other.baseline - block.baseline) <= body.tolerances.baselinePoints,
      );
    if (length >= MIN_REPETITION_COUNT) runningBlocks.add(block);
    return length;
  }

  blocksByText.delete('');
  for (const blocks of blocksByText.values()) {
    if (blocks.length <= MIN_REPETITION_COUNT) continue;
    await forEachInSlices(blocks, task, (block, index) => markRepetition(blocks, block, index));
  }
  const supportByPage = new Map<ScannedPage, number>();
  for (const numbers of numbersByOffset.values()) {
    if (numbers.length === 1) continue;
    const blocks = numbers.map(({ block }) => block);
    await forEachInSlices(numbers, task, ({ block, ordinal }, index) => {
      const support = markRepetition(blocks, block, index);
      const page = pageByMarginBlock.get(block);
      if (!page || support <= (supportByPage.get(page) ?? 0)) return;
      supportByPage.set(page, support);
      page.printedOrdinal = ordinal;
    });
  }

  const blocksByPosition = groupBy([...pageByMarginBlock.keys()], getPositionKey);
  await forEachInSlices([...blocksByPosition.values()], task, (blocks) => {
    // Larger text in one position may be the titles of slides, of which only some repeat.
    if (blocks[0]?.font.isLarger) return;
    const isRunning =
      getFraction(blocks, (block) => runningBlocks.has(block)) >= MIN_RUNNING_FRACTION;
    if (isRunning || isChangingHeader(blocks, pageByMarginBlock, pages.length)) {
      blocks.forEach((block) => runningBlocks.add(block));
    }
  });
  await forEachInSlices(pages, task, (page) => {
    page.runningBlocks = page.blocks.filter(
      (block) => runningBlocks.has(block) && !isBelowTitle(block, page, runningBlocks),
    );
    page.blocks = page.blocks.filter((block) => !page.runningBlocks.includes(block));
  });
}

/** Returns the outermost blocks at the top and the bottom of `page`, up to the first paragraph. */
function listMarginBlocks({ blocks, height }: ScannedPage): TextBlock[] {
  const marginHeight = MARGIN_HEIGHT_FRACTION * height;
  const topBlocks = blocks
    .filter((block) => block.baseline <= marginHeight)
    .sort((first, second) => first.baseline - second.baseline);
  const bottomBlocks = blocks
    .filter((block) => block.lastBaseline >= height - marginHeight)
    .sort((first, second) => second.lastBaseline - first.lastBaseline);
  return [topBlocks, bottomBlocks].flatMap((sortedBlocks) => {
    let lineCount = 0;
    return sortedBlocks.filter(({ font, text, lineCount: blockLineCount }) => {
      lineCount += blockLineCount;
      return (
        lineCount <= MAX_LINES_PER_MARGIN &&
        (font.sizeRatio <= MAX_HEADER_SIZE_RATIO || Number(text) > 0)
      );
    });
  });
}

/** Digits are ignored, except in a label: "Article 12" does not repeat "Article 11". */
function getTextKey({ text, numbering }: TextBlock): string {
  return (numbering?.isNamed ? numbering.counter : '') + text.replace(DIGITS_AND_SPACES, '');
}

function getPositionKey({ baseline, font }: TextBlock): string {
  return `${Math.round(font.sizeRatio < 1 ? baseline / SMALL_HEADER_POSITION_POINTS : baseline)} ${font.id}`;
}

/** Returns the words that could be the page's number. The "12" of "Article 12" cannot. */
function findOrdinals({ text, numbering }: TextBlock): PageOrdinal[] {
  const start =
    numbering && isSectionNumber(numbering) && numbering.isNamed ? numbering.text.length : 0;
  const words = normalizeMinusSigns(text.slice(start)).match(PAGE_WORDS) ?? [];
  return words.map(getPageOrdinal).filter((ordinal) => ordinal !== null);
}

/** Example: the current section's title, in a manual with a section on every page. */
function isChangingHeader(
  blocks: readonly TextBlock[],
  pageByBlock: ReadonlyMap<TextBlock, ScannedPage>,
  pageCount: number,
): boolean {
  const [block] = blocks;
  if (
    !block ||
    blocks.length <= Math.max(MAX_PAGE_DISTANCE, MIN_CHANGING_HEADER_FRACTION * pageCount)
  ) {
    return false;
  }
  const height = pageByBlock.get(block)?.height ?? 0;
  return block.font.sizeRatio < 0.96 && !block.font.isBold && block.baseline < height / 2;
}

/** A repeated block below a larger title is a subheading. Example: "Ingredients" in a cookbook. */
function isBelowTitle(
  block: TextBlock,
  page: ScannedPage,
  runningBlocks: ReadonlySet<TextBlock>,
): boolean {
  return (
    block.baseline < page.height / 2 &&
    page.blocks.some(
      (other) =>
        other.lastBaseline < block.baseline - 1 &&
        other.font.isLarger &&
        other.font.sizeRatio > block.font.sizeRatio &&
        other.numbering?.text !== other.text &&
        !runningBlocks.has(other),
    )
  );
}
