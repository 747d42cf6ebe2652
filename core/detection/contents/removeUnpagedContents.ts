import { forEachInSlices } from '../../collections';
import { isContentsHeading } from '../../numbering/vocabulary';
import type { Task } from '../../Task';
import { toTitleKey } from '../../titles/titleMatching';
import type { ScannedPage, TextBlock } from '../scan/types';
import { getTitleWords, isSectionNumber } from '../titleText';
import { FRONT_PAGE_COUNT } from './readContentsPage';
import { MIN_ENTRY_COUNT } from './rowTargets';

/** The contents end after this many consecutive blocks that no later heading repeats. */
const MAX_UNREPEATED_BLOCK_COUNT = 12;
const MIN_REPEATED_FRACTION = 0.3;
/** A paragraph with more lines is running text. */
const MAX_ROW_LINE_COUNT = 3;
/** A row may be cut off where it wraps, so only the start of a title is compared. */
const KEY_LENGTH = 20;

/**
 * Removes contents without page numbers from `pages`: the run of blocks that recur as headings, after
 * a contents heading or from the first "Chapter 1" on.
 */
export async function removeUnpagedContents(
  pages: readonly ScannedPage[],
  task: Task,
): Promise<void> {
  const frontBlocks = pages.slice(0, FRONT_PAGE_COUNT).flatMap((page) => page.blocks);
  const heading = frontBlocks.find(
    (block) => block.shape === 'standalone' && isContentsHeading(block.text),
  );
  const firstOrder = heading ? heading.order + 1 : frontBlocks.find(isFirstDivision)?.order;
  if (firstOrder === undefined) return;

  /** Without a heading, a repeated label is no evidence, because each part has a "Chapter 1". */
  function listKeys(block: TextBlock): string[] {
    const label = heading && block.numbering?.isNamed ? block.numbering.text : '';
    return [getTitleWords(block), label]
      .map((text) => toTitleKey(text).slice(0, KEY_LENGTH))
      .filter((key) => key !== '');
  }
  const blocks = pages.flatMap((page) => page.blocks).filter((block) => block.order >= firstOrder);
  const lastOrderByKey = new Map<string, number>();
  await forEachInSlices(
    blocks.filter((block) => block.isHeading),
    task,
    (block) => {
      for (const key of listKeys(block)) lastOrderByKey.set(key, block.order);
    },
  );

  const repeatedIndexes: number[] = [];
  let firstKey: string | undefined;
  for (const [index, block] of blocks.entries()) {
    const keys = listKeys(block);
    const isFirstHeading = firstKey !== undefined && keys[0] === firstKey;
    const isText = !heading && block.shape === 'paragraph' && block.lineCount > MAX_ROW_LINE_COUNT;
    if (
      isFirstHeading ||
      isText ||
      index - (repeatedIndexes.at(-1) ?? 0) > MAX_UNREPEATED_BLOCK_COUNT
    ) {
      break;
    }
    if (keys.some((key) => (lastOrderByKey.get(key) ?? 0) > block.order)) {
      firstKey ??= keys[0];
      repeatedIndexes.push(index);
    }
    if (task.isYieldDue()) await task.yieldToEventLoop();
  }
  const rows = new Set(blocks.slice(0, (repeatedIndexes.at(-1) ?? 0) + 1));
  // With text between them, the blocks are headings that contents at the end repeat.
  if (repeatedIndexes.length <= Math.max(MIN_ENTRY_COUNT, MIN_REPEATED_FRACTION * rows.size)) {
    return;
  }
  await forEachInSlices(pages, task, (page) => {
    page.blocks = page.blocks.filter((block) => !rows.has(block));
  });
}

function isFirstDivision({ numbering }: TextBlock): boolean {
  return numbering?.isNamed === true && isSectionNumber(numbering) && numbering.counters[0] === 1;
}
