import { findMode } from '../../collections';
import type { ScannedPage, TextBlock } from '../scan/types';
import { hasLetter } from '../titleText';
import { createGroup } from './createGroup';
import type { HeadingGroup } from './types';

interface SlideTitle {
  block: TextBlock;
  kind: 'slideTitles' | 'dividerSlides';
}

/** The title of an ordinary slide starts within this fraction of its height. */
const TITLE_AREA_FRACTION = 0.28;
/** A divider slide has a title, and at most a subtitle and a footer. */
const MAX_DIVIDER_BLOCK_COUNT = 3;
/** A long title is shrunk to fit, but not below this fraction of the usual size. */
const MIN_TITLE_SIZE_FRACTION = 0.7;

/** Returns the titles of the ordinary slides, and those of the opening slide and the dividers. */
export function groupSlideTitles(pages: readonly ScannedPage[]): HeadingGroup[] {
  const topTitles = pages.map((page) =>
    findLargestBlock(
      [...page.blocks, ...page.runningBlocks.filter((block) => block.font.isLarger)].filter(
        (block) => block.baseline <= TITLE_AREA_FRACTION * page.height,
      ),
    ),
  );
  const usualSize = findMode(topTitles.filter(Boolean), (title) => title?.font.sizeRatio) ?? 0;
  const isTitleSized = (block: TextBlock | undefined): block is TextBlock =>
    block !== undefined && block.font.sizeRatio >= MIN_TITLE_SIZE_FRACTION * usualSize;

  function findTitle({ blocks, height }: ScannedPage, pageIndex: number): SlideTitle[] {
    const topTitle = topTitles[pageIndex];
    const largestBlock = findLargestBlock(blocks);
    if (pageIndex === 0) return largestBlock ? [{ block: largestBlock, kind: 'slideTitles' }] : [];
    if (isTitleSized(topTitle)) return [{ block: topTitle, kind: 'slideTitles' }];
    if (blocks.length > MAX_DIVIDER_BLOCK_COUNT || !isTitleSized(largestBlock)) return [];
    // A title in the middle divides the deck, and one at the bottom labels a picture.
    const isAtBottom = largestBlock.baseline > (1 - TITLE_AREA_FRACTION) * height;
    return [{ block: largestBlock, kind: isAtBottom ? 'slideTitles' : 'dividerSlides' }];
  }

  // Consecutive slides with one title are listed once.
  const titles = pages
    .flatMap(findTitle)
    .filter(({ block }, index, all) => block.text !== all[index - 1]?.block.text);
  return (['dividerSlides', 'slideTitles'] as const).flatMap((kind) => {
    const members = titles.filter((title) => title.kind === kind).map(({ block }) => block);
    return createGroup({ id: kind, kind, role: 'heading' }, members);
  });
}

function findLargestBlock(blocks: readonly TextBlock[]): TextBlock | undefined {
  return blocks
    .filter(
      (block) => hasLetter(block.text) && (block.font.isEmphasized || block.shape === 'standalone'),
    )
    .sort((first, second) => second.font.sizeRatio - first.font.sizeRatio)[0];
}
