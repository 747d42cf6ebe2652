import { getPagePosition, setTargetPage, type Target } from './bookmark';
import { relinkWithinItemLimit } from './editItems';
import { createPageKey, getPageAndTitleKey, matchItems } from './matchItems';
import type { Outline, OutlineEntry, OutlineNode } from './types';

/**
 * Replaces `outline` with `newNodes`. A list has only levels, titles and pages, so each new item
 * that matches an old one takes that item's target, style and collapsed state.
 */
export function replaceItems(outline: Outline, newNodes: Outline): Outline {
  const matches = matchCopiedEntries(newNodes, outline);
  const nodes = newNodes.map((node) => {
    const oldNode = matches.get(node);
    if (oldNode === undefined) return node;
    const { style, collapsed } = oldNode;
    return { ...node, target: chooseTarget(node, oldNode), style: node.style ?? style, collapsed };
  });
  return relinkWithinItemLimit(nodes);
}

/**
 * Maps each entry to the item of `outline` that it is a copy of, if any. A title alone or a page
 * alone identifies an item only if most of both lists match.
 */
export function matchCopiedEntries(
  entries: readonly OutlineEntry[],
  outline: Outline,
): Map<OutlineEntry, OutlineNode> {
  const matches = matchItems(entries, outline, [
    getPageAndTitleKey,
    (entry) => entry.title,
    (entry) => createPageKey(entry, entry.level),
  ]);
  const isCopy = matches.size > Math.max(entries.length, outline.length) / 2;
  return isCopy ? matches : matchItems(entries, outline, [getPageAndTitleKey]);
}

function chooseTarget(node: OutlineNode, oldNode: OutlineNode): Target {
  if (node.target.kind === 'none') return oldNode.target;
  if (node.target.kind === 'link') return node.target;
  const movedNode = setTargetPage(oldNode, node.target.pageNumber);
  const hasOnlyNewPosition = getPagePosition(node) && !getPagePosition(movedNode);
  return hasOnlyNewPosition ? node.target : movedNode.target;
}
