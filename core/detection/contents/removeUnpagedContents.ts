import { forEachInSlices } from '../../collections';
import { isContentsHeading } from '../../numbering/vocabulary';
import type { Task } from '../../Task';
import { toKeyedTitle, toTitleKey } from '../../titles/titleMatching';
import type { ScannedPage, TextBlock } from '../scan/types';
import { startsNumberedTitle } from '../titleText';
import { FRONT_PAGE_COUNT } from './readContentsPage';

const MIN_ROW_COUNT = 4;
/** The contents end after this many rows in a row that no later heading repeats. */
const MAX_UNREPEATED_ROW_COUNT = 12;

/** Removes contents without page numbers: the rows under a contents heading that recur as headings. */
export async function removeUnpagedContents(
  pages: readonly ScannedPage[],
  task: Task,
): Promise<void> {
  const frontBlocks = pages.slice(0, FRONT_PAGE_COUNT).flatMap((page) => page.blocks);
  const heading = frontBlocks.find((block) => isContentsHeading(block.text));
  const firstOrder = heading
    ? heading.order + 1
    : frontBlocks.find(
        (block) =>
          block.numbering?.isNamed &&
          startsNumberedTitle(block.text) &&
          block.numbering.counters[0] === 1,
      )?.order;
  if (!firstOrder) return;
  const blocks = pages.flatMap((page) => page.blocks).filter((block) => block.order >= firstOrder);
  const lastOrderByKey = new Map<string, number>();
  await forEachInSlices(
    blocks.filter((block) => block.isHeading),
    task,
    (block) => {
      for (const key of getKeys(block)) lastOrderByKey.set(key, block.order);
    },
  );

  let rowCount = 0;
  let repeatedCount = 0;
  let firstKey: string | undefined;
  for (const [index, block] of blocks.entries()) {
    const keys = getKeys(block);
    if (
      index - rowCount > MAX_UNREPEATED_ROW_COUNT ||
      (firstKey && keys[0] === firstKey) ||
      (!heading && block.shape === 'paragraph' && block.lineCount > 3)
    )
      break;
    if (!heading && block.numbering?.text === block.text) continue;
    if (!keys.slice(0, heading ? 2 : 1).some((key) => (lastOrderByKey.get(key) ?? 0) > block.order))
      continue;
    firstKey ??= keys[0];
    rowCount = index + 1;
    repeatedCount += 1;
  }
  if (repeatedCount < MIN_ROW_COUNT) return;
  const rows = new Set(blocks.slice(0, rowCount));
  for (const page of pages) page.blocks = page.blocks.filter((block) => !rows.has(block));
}

function getKeys({ text }: TextBlock): string[] {
  const { wordsKey, numbering } = toKeyedTitle(text);
  return [wordsKey.slice(0, 20), ...(numbering?.isNamed ? [toTitleKey(numbering.text)] : [])];
}
