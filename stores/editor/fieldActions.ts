import { setItemHeading, setItemPage, setItemTitle } from '@/core/outline/editItems';

import type { CommandContext } from './editActions';

/** Commands on one item's title and page. The keystrokes in one field are one undo step. */
export interface FieldActions {
  setItemTitle: (itemId: string, text: string) => void;
  /** Titles the item after a heading on its page, and points it at that heading. */
  setItemHeading: (itemId: string, heading: Parameters<typeof setItemHeading>[2]) => void;
  setItemPage: (itemId: string, pageNumber: number | null) => void;
  setItemToCurrentPage: (itemId: string) => void;
}

export function createFieldActions({ store, applyEdit }: CommandContext): FieldActions {
  return {
    setItemTitle: (itemId, text) =>
      applyEdit((outline) => setItemTitle(outline, itemId, text), {
        undoGroupKey: `title:${itemId}`,
      }),
    setItemHeading: (itemId, heading) =>
      applyEdit((outline) => setItemHeading(outline, itemId, heading)),
    setItemPage: (itemId, pageNumber) =>
      applyEdit((outline) => setItemPage(outline, itemId, pageNumber), {
        undoGroupKey: `page:${itemId}`,
      }),
    setItemToCurrentPage: (itemId) =>
      applyEdit((outline) => setItemPage(outline, itemId, store.getState().currentPage), {
        selectedId: itemId,
      }),
  };
}
