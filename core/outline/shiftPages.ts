import { setTargetPage } from './bookmark';
import type { Outline } from './types';

/**
 * Adds `offset` to the page of each item in `itemIds`. An item without a page is skipped. A result
 * outside the document is kept, so that validation reports it.
 */
export function shiftPages(
  outline: Outline,
  itemIds: ReadonlySet<string>,
  offset: number,
): Outline {
  if (offset === 0) return outline;
  return outline.map((node) =>
    node.target.kind === 'page' && itemIds.has(node.id)
      ? setTargetPage(node, node.target.pageNumber + offset)
      : node,
  );
}
