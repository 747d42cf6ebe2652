import { groupBy } from '../../collections';
import type { DocumentScan, TextBlock } from '../scan/types';
import { hasLetter } from '../titleText';
import { createGroup, MIN_GROUP_SIZE } from './createGroup';
import type { HeadingGroup } from './types';

const PAGE_NUMBER = /^(?:\d+|[ivx]+)\s|\s(?:\d+|[ivx]+)$/g;
/** A header that returns within this many pages alternates between left and right pages. */
const MAX_ALTERNATION_PAGE_COUNT = 4;
const ROW_HEIGHT_POINTS = 10;

/** Groups the running headers that differ from those of the preceding pages, in one row of headers. */
export function groupHeaderChanges({ pages, isOcr }: DocumentScan): HeadingGroup[] {
  // OCR misreads a header differently on each page.
  if (isOcr) return [];
  const headers = pages.flatMap(({ runningBlocks, height }) =>
    runningBlocks.filter((block) => block.baseline < height / 2 && hasLetter(block.text)),
  );
  const members = [
    ...groupBy(headers, (block) => Math.round(block.baseline / ROW_HEIGHT_POINTS)).values(),
  ]
    .filter((row) => row.length > pages.length / 2)
    .sort((first, second) => second.length - first.length)
    .map(findChanges)
    .find((changes) => changes.length >= MIN_GROUP_SIZE);
  return createGroup(
    { id: 'runningHeaders', kind: 'runningHeaders', role: 'heading' },
    members ?? [],
  );
}

function findChanges(headers: readonly TextBlock[]): TextBlock[] {
  const lastPageByText = new Map<string, number>();
  return removeOverprinted(headers).flatMap((block) => {
    const text = block.text.replace(PAGE_NUMBER, '');
    const lastPage = lastPageByText.get(text) ?? -Infinity;
    lastPageByText.set(text, block.pageNumber);
    return block.pageNumber - lastPage > MAX_ALTERNATION_PAGE_COUNT ? { ...block, text } : [];
  });
}

/** Keeps the longest of a page's headers in one row, which may be printed over an earlier version. */
function removeOverprinted(headers: readonly TextBlock[]): TextBlock[] {
  return [...groupBy(headers, (block) => block.pageNumber).values()].map((blocks) =>
    blocks.reduce((longest, block) => (block.text.length > longest.text.length ? block : longest)),
  );
}
