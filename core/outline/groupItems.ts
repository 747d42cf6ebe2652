import { UserFacingError } from '../errors';
import { MAX_OUTLINE_LEVEL } from '../limits';
import { createPageTarget, getPageNumber, getPagePosition } from './bookmark';
import { insertNodes } from './editItems';
import { setSubtreeLevel } from './moveItems';
import { getLevelAt, getMaxLevel, getSubtreeRanges } from './outlineQueries';
import type { Outline, OutlineNode } from './types';

/**
 * Moves the items, with their descendants, under `heading`. It takes the index and the level of the
 * first of the shallowest items, and opens where the first item with a page does.
 */
export function groupItems(
  outline: Outline,
  itemIds: ReadonlySet<string>,
  heading: OutlineNode,
): Outline {
  const ranges = getSubtreeRanges(outline, itemIds);
  if (ranges.length === 0) return outline;
  const headingIndex = ranges
    .map(({ start }) => start)
    .reduce((best, start) =>
      getLevelAt(outline, start) < getLevelAt(outline, best) ? start : best,
    );
  const level = getLevelAt(outline, headingIndex);

  const groupedNodes = ranges.flatMap(({ start, end }) =>
    setSubtreeLevel(outline.slice(start, end), level + 1),
  );
  if (getMaxLevel(groupedNodes) > MAX_OUTLINE_LEVEL) {
    throw new UserFacingError(
      `An outline can have at most ${MAX_OUTLINE_LEVEL} levels`,
      'Outdent the deepest bookmarks and try again.',
    );
  }

  const firstNode = groupedNodes.find(({ target }) => target.kind === 'page') ?? heading;
  const target = createPageTarget(getPageNumber(firstNode), getPagePosition(firstNode)?.top);
  const groupedIds = new Set(groupedNodes.map(({ id }) => id));
  const isUngrouped = ({ id }: OutlineNode): boolean => !groupedIds.has(id);
  return insertNodes(
    outline.filter(isUngrouped),
    outline.slice(0, headingIndex).filter(isUngrouped).length,
    [{ ...heading, level, target }, ...groupedNodes],
  );
}
