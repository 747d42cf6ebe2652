import { setAllCollapsed } from '@/core/outline/collapseItems';
import { fixIssues } from '@/core/outline/issueFixes';
import { shiftPages } from '@/core/outline/shiftPages';
import { sortByPage } from '@/core/outline/sortByPage';
import type { IssueKind } from '@/core/outline/types';
import { formatCount, formatOffset } from '@/utils/formatText';

import type { CommandContext } from './editActions';

const FIX_MESSAGE_BY_KIND: Record<IssueKind, string> = {
  missingTitle: 'Removed untitled bookmarks',
  pageOutOfRange: 'Gave headings a page',
  brokenHierarchy: 'Repaired the hierarchy',
  backwardOrder: 'Sorted by page',
  duplicateTitle: 'Removed exact repeats',
};

/** Commands on many items. Each is one undo step with a toast. */
export interface BulkActions {
  shiftPages: (itemIds: ReadonlySet<string>, offset: number) => void;
  sortByPage: () => void;
  setAllCollapsed: (collapsed: boolean) => void;
  fixIssues: (kind: IssueKind) => void;
}

export function createBulkActions({ store, applyEdit, showToast }: CommandContext): BulkActions {
  function getPageCount(): number {
    return store.getState().draft?.pageCount ?? 0;
  }

  return {
    shiftPages: (itemIds, offset) =>
      applyEdit((outline) => shiftPages(outline, itemIds, offset), {
        toastMessage: `Shifted ${formatCount(itemIds.size, 'bookmark')} by ${formatOffset(offset)}`,
      }),

    sortByPage: () => {
      const hasChanged = applyEdit(sortByPage, { toastMessage: 'Sorted by page' });
      if (!hasChanged) showToast({ message: 'Already in page order' });
    },

    setAllCollapsed: (collapsed) =>
      applyEdit((outline) => setAllCollapsed(outline, collapsed), {
        toastMessage: collapsed ? 'Collapsed all' : 'Expanded all',
      }),

    fixIssues: (kind) =>
      applyEdit((outline) => fixIssues(outline, kind, getPageCount()) ?? outline, {
        toastMessage: FIX_MESSAGE_BY_KIND[kind],
      }),
  };
}
