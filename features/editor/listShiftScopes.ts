import type { Outline } from '@/core/outline/types';

export interface ShiftScope {
  label: string;
  /** The items in the scope that have a page. */
  nodes: Outline;
}

/** Returns the groups of items that can be shifted, with the most likely one first. */
export function listShiftScopes(
  outline: Outline,
  targetIds: ReadonlySet<string>,
  isMultiSelect: boolean,
): ShiftScope[] {
  const firstIndex = outline.findIndex(({ id }) => targetIds.has(id));
  const targets = outline.filter(({ id }) => targetIds.has(id));
  const following = firstIndex === -1 ? [] : outline.slice(firstIndex);
  const scopes = isMultiSelect
    ? [{ label: 'The selected items', nodes: targets }]
    : [
        { label: 'This item and all after it', nodes: following },
        { label: 'Only this item', nodes: targets },
        { label: 'The whole outline', nodes: outline },
      ];
  return scopes
    .map(({ label, nodes }) => ({ label, nodes: nodes.filter((node) => node.pageNumber !== null) }))
    .filter(({ nodes }) => nodes.length > 0);
}
