import { groupBy } from '@/core/collections';
import { getSubtreeIds } from '@/core/outline/outlineQueries';
import type { Outline } from '@/core/outline/types';
import {
  getDisplayedRows,
  getFilterText,
  getTargetIds,
  type SelectionState,
} from '@/stores/editor/selectors';
import { formatCount, formatNumber, formatTitle } from '@/utils/formatText';

interface TitleScope {
  label: string;
  description?: string;
  itemIds: ReadonlySet<string>;
}

/** Returns the non-empty groups of items whose titles can be changed, the most likely one first. */
export function listTitleScopes(state: SelectionState): TitleScope[] {
  const { outline } = state;
  const selectionScopes = listSelectionScopes(outline, getTargetIds(state));
  const matches = getFilterText(state)
    ? getDisplayedRows(state).filter((row) => !row.isContext)
    : [];
  const nodesByLevel = groupBy(outline, ({ level }) => level);
  const levelScopes = Array.from(nodesByLevel, ([level, nodes]) =>
    createScope(`Level ${level}`, nodes, formatCount(nodes.length, 'bookmark')),
  );
  const otherScopes = [
    createScope(
      formatCount(matches.length, 'search result'),
      matches.map(({ node }) => node),
    ),
    createScope(`All ${formatCount(outline.length, 'title')}`, outline, 'The whole outline'),
    ...(levelScopes.length > 1 ? levelScopes : []),
  ];
  // A single row is often selected only because its page was viewed.
  const scopes = state.checkedIds
    ? [...selectionScopes, ...otherScopes]
    : [...otherScopes, ...selectionScopes];
  return scopes.filter(({ itemIds }) => itemIds.size > 0);
}

function listSelectionScopes(outline: Outline, targetIds: ReadonlySet<string>): TitleScope[] {
  const subtreeIds = getSubtreeIds(outline, targetIds);
  const nodes = outline.filter(({ id }) => subtreeIds.has(id));
  const roots = nodes.filter(({ parentId }) => parentId === null || !subtreeIds.has(parentId));
  const firstTitle = `“${formatTitle(roots[0]?.title ?? '')}”`;
  const rootTitles =
    roots.length > 1 ? `${firstTitle} and ${formatNumber(roots.length - 1)} more` : firstTitle;
  const label = `${formatNumber(nodes.length)} selected`;
  if (roots.length === nodes.length) return [createScope(label, nodes, rootTitles)];
  return [
    createScope(label, nodes, `${rootTitles}, with the nested bookmarks`),
    createScope(
      `${formatNumber(roots.length)} selected`,
      roots,
      `${rootTitles}, without the nested bookmarks`,
    ),
  ];
}

function createScope(label: string, nodes: Outline, description?: string): TitleScope {
  return { label, description, itemIds: new Set(nodes.map(({ id }) => id)) };
}
