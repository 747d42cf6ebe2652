import {
  reinsertItemByPage,
  setItemHeading,
  setItemPage,
  setItemTitle,
} from '@/core/outline/editItems';

import type { CommandContext, EditOptions } from './editActions';

/** Commands on one item's title and page. The keystrokes in one field are one undo step. */
export interface FieldActions {
  setItemTitle: (itemId: string, text: string) => void;
  /** Ends the undo step of the title field, and displays the error if it is empty. */
  endTitleEdit: () => void;
  /** Titles the item after a heading on its page, and points it at that heading. */
  setItemHeading: (itemId: string, heading: Parameters<typeof setItemHeading>[2]) => void;
  setItemPage: (itemId: string, pageNumber: number | null) => void;
  setItemToCurrentPage: (itemId: string) => void;
  replaceLinkWithPage: (itemId: string) => void;
}

export function createFieldActions({ store, applyEdit }: CommandContext): FieldActions {
  function changePage(itemId: string, pageNumber: number | null, options: EditOptions): void {
    const { outline, pageOrderedItem } = store.getState();
    const editedOutline = setItemPage(outline, itemId, pageNumber);
    if (editedOutline !== outline && pageOrderedItem?.itemId === itemId) {
      const movedOutline = reinsertItemByPage(editedOutline, itemId, pageOrderedItem.siblingId);
      applyEdit(() => movedOutline, { ...options, isFieldEdit: true, selectedId: itemId });
    } else {
      applyEdit(() => editedOutline, { ...options, isFieldEdit: true });
    }
  }

  return {
    setItemTitle: (itemId, text) =>
      applyEdit((outline) => setItemTitle(outline, itemId, text), {
        isFieldEdit: true,
        undoGroupKey: `title:${itemId}`,
      }),

    endTitleEdit: () => store.setState({ undoGroupKey: null, pendingTitleId: null }),

    setItemHeading: (itemId, heading) =>
      applyEdit((outline) => setItemHeading(outline, itemId, heading), { isFieldEdit: true }),

    setItemPage: (itemId, pageNumber) =>
      changePage(itemId, pageNumber, { undoGroupKey: `page:${itemId}` }),

    setItemToCurrentPage: (itemId) =>
      changePage(itemId, store.getState().currentPage, { selectedId: itemId }),

    replaceLinkWithPage: (itemId) => {
      const { currentPage } = store.getState();
      changePage(itemId, currentPage, {
        toastMessage: `Replaced the link with page ${currentPage}`,
      });
    },
  };
}
