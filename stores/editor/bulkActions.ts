import { setAllCollapsed } from '@/core/outline/collapseItems';
import { fixIssues } from '@/core/outline/issueFixes';
import { shiftPages } from '@/core/outline/shiftPages';
import { sortByPage } from '@/core/outline/sortByPage';
import {
  applyTitleEdits,
  listTitleEdits,
  type TitleChange,
} from '@/core/outline/titleChanges/changeTitles';
import type { IssueKind } from '@/core/outline/types';
import { validateOutline } from '@/core/outline/validateOutline';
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
  changeTitles: (itemIds: ReadonlySet<string>, change: TitleChange) => void;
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

    changeTitles: (itemIds, change) => {
      const edits = listTitleEdits(store.getState().outline, itemIds, change);
      applyEdit((outline) => applyTitleEdits(outline, edits), {
        toastMessage: `Changed ${formatCount(edits.length, 'title')}`,
      });
    },

    sortByPage: () => {
      const sortedOutline = sortByPage(store.getState().outline);
      // Sorting moves no item to another parent, so it can leave pages out of order.
      const backwardCount = validateOutline(sortedOutline, getPageCount()).filter(
        ({ kind }) => kind === 'backwardOrder',
      ).length;
      const isWarning = backwardCount > 0;
      const warning = `Sorting can’t fix ${formatCount(backwardCount, 'page')} out of order, because bookmarks stay under their parents.`;
      const toastMessage = isWarning ? `Partly sorted. ${warning}` : 'Sorted by page';
      if (!applyEdit(() => sortedOutline, { toastMessage })) {
        showToast({ message: isWarning ? warning : 'Already in page order', isWarning });
      }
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
