import { groupBy } from '../../collections';
import type { ScannedPage, TextBlock } from '../scan/types';
import { hasLetter } from '../titleText';
import { createGroup } from './createGroup';
import type { HeadingGroup } from './types';

const PAGE_NUMBER = /^\d+\s|\s\d+$/g;
/** A header that returns within this many pages alternates between left and right pages. */
const MAX_ALTERNATION_PAGE_COUNT = 4;

/** Returns the running headers that differ from those of the preceding pages, in one position. */
export function groupHeaderChanges(pages: readonly ScannedPage[]): HeadingGroup[] {
  const headers = pages.flatMap((page) =>
    page.runningBlocks.filter((block) => block.baseline < page.height / 2 && hasLetter(block.text)),
  );
  const rows = [...groupBy(headers, (block) => Math.round(block.baseline / 10)).values()]
    .filter((row) => row.length > pages.length / 2)
    .sort((first, second) => second.length - first.length)
    .map(findChanges);
  const members = rows.find((changes) => changes.length > 2) ?? [];
  return createGroup({ id: 'runningHeaders', kind: 'runningHeaders', role: 'heading' }, members);
}

function findChanges(headers: readonly TextBlock[]): TextBlock[] {
  const lastPageByText = new Map<string, number>();
  return headers.flatMap((block) => {
    const text = block.text.replace(PAGE_NUMBER, '');
    const lastPage = lastPageByText.get(text) ?? -Infinity;
    lastPageByText.set(text, block.pageNumber);
    return block.pageNumber - lastPage > MAX_ALTERNATION_PAGE_COUNT ? { ...block, text } : [];
  });
}
