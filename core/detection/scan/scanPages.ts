import { forEachInSlices } from '../../collections';
import type { PageText } from '../../pdf/text/types';
import type { Task } from '../../Task';
import { hasLetter } from '../titleText';
import type { BodyStyle } from './bodyStyle';
import type { FontTable } from './FontTable';
import { joinLabels } from './joinLabels';
import { readPageBlocks } from './readPageBlocks';
import { separateRunningBlocks } from './runningBlocks';
import type { ScannedPage } from './types';

/** One line within this fraction of the page's height may be a header that changes on every page. */
const HEADER_HEIGHT_FRACTION = 0.08;

/** Reduces a page's text to its blocks. `finishPages` completes the result. */
export function scanPage(page: PageText, body: BodyStyle, fonts: FontTable): ScannedPage {
  const blocks = readPageBlocks(page, body, fonts);
  return {
    width: page.width,
    height: page.height,
    blocks,
    runningBlocks: [],
    printedOrdinal: null,
  };
}

/** Does the work that needs the neighbouring pages, and changes `pages` in place. */
export async function finishPages(
  pages: readonly ScannedPage[],
  body: BodyStyle,
  task: Task,
): Promise<void> {
  await separateRunningBlocks(pages, body, task);
  await forEachInSlices(pages, task, (page) => {
    page.blocks = joinLabels(page.blocks, body);
    for (const block of page.blocks) {
      block.startsPage = true;
      if (!hasLetter(block.text)) continue;
      if (block.font.isLarger || block.lastBaseline > HEADER_HEIGHT_FRACTION * page.height) break;
    }
  });
}
