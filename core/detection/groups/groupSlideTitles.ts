import { findMode } from '../../collections';
import type { ScannedPage, TextBlock } from '../scan/types';
import { hasLetter } from '../titleText';
import { createGroup } from './createGroup';
import type { HeadingGroup } from './types';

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

  const titles: TextBlock[] = [];
  const dividers: TextBlock[] = [];
  let previousText = '';
  pages.forEach(({ blocks, height }, pageIndex) => {
    const topTitle = topTitles[pageIndex];
    const isOrdinary = pageIndex > 0 && isTitleSized(topTitle);
    const mayDivide = pageIndex === 0 || blocks.length <= MAX_DIVIDER_BLOCK_COUNT;
    const title = isOrdinary || !mayDivide ? topTitle : findLargestBlock(blocks);
    if (!title || (pageIndex > 0 && !isTitleSized(title)) || title.text === previousText) return;
    previousText = title.text;
    (isOrdinary || pageIndex === 0 || title.baseline > (1 - TITLE_AREA_FRACTION) * height
      ? titles
      : dividers
    ).push(title);
  });
  return [
    ...createGroup({ id: 'dividerSlides', kind: 'dividerSlides', role: 'heading' }, dividers),
    ...createGroup({ id: 'slideTitles', kind: 'slideTitles', role: 'heading' }, titles),
  ];
}

function findLargestBlock(blocks: readonly TextBlock[]): TextBlock | undefined {
  return blocks
    .filter(
      (block) => hasLetter(block.text) && (block.font.isEmphasized || block.shape === 'standalone'),
    )
    .sort((first, second) => second.font.sizeRatio - first.font.sizeRatio)[0];
}
