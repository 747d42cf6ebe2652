import { expandAncestors } from '@/core/outline/collapseItems';
import { deleteItems } from '@/core/outline/editItems';
import { indentItems, outdentItems } from '@/core/outline/indentItems';
import { moveItemsDown, moveItemsUp, moveSubtree, type MoveTarget } from '@/core/outline/moveItems';
import { countWithDescendants, hasSameNodes } from '@/core/outline/outlineQueries';
import { setLevelsFromNumbering } from '@/core/outline/setLevelsFromNumbering';
import type { Outline } from '@/core/outline/types';
import { formatCount } from '@/utils/formatText';

import type { CommandContext } from './editActions';
import { getFilterText, getTargetIds } from './selectors';

/** Commands that nest, move or delete items. The targets are those that `getTargetIds` returns. */
export interface ArrangeActions {
  indentTargets: () => void;
  outdentTargets: () => void;
  nestTargetsByNumbering: () => void;
  moveTargetsUp: () => void;
  moveTargetsDown: () => void;
  moveItem: (itemId: string, target: MoveTarget) => void;
  /** Deletes a single item at once, and prompts before it deletes more. */
  requestDelete: () => void;
  confirmDelete: (itemIds: ReadonlySet<string>) => void;
}

type Arrangement = (outline: Outline, itemIds: ReadonlySet<string>) => Outline;

export function createArrangeActions(context: CommandContext): ArrangeActions {
  const { store, applyEdit, showToast } = context;

  /** In multi-select mode, `levelVerb` starts a toast that counts the items whose level changed. */
  function arrangeTargets(arrange: Arrangement, levelVerb?: string): boolean {
    const state = store.getState();
    const targetIds = getTargetIds(state);
    const outline = arrange(state.outline, targetIds);
    if (hasSameNodes(outline, state.outline)) return false;

    let toastMessage: string | undefined;
    if (state.checkedIds !== null && levelVerb !== undefined) {
      const nodes = outline.filter(({ level }, index) => level !== state.outline[index]?.level);
      toastMessage = `${levelVerb} ${formatCount(nodes.length, 'bookmark')}`;
    }
    applyEdit(() => expandAncestors(outline, targetIds), { toastMessage });
    const [itemId] = targetIds;
    if (itemId !== undefined && toastMessage === undefined) {
      store.setState({ rowReveal: { itemId } });
    }
    return true;
  }

  function moveTargets(move: Arrangement): void {
    if (getFilterText(store.getState()) === '') arrangeTargets(move);
  }

  function outdentTargets(): void {
    const targetIds = getTargetIds(store.getState());
    const countItems = (): number => countWithDescendants(store.getState().outline, targetIds);
    const previousCount = countItems();
    arrangeTargets(outdentItems, 'Outdented');
    // A search would hide the later siblings that became children.
    if (countItems() > previousCount) store.setState({ searchQuery: null });
  }

  function confirmDelete(itemIds: ReadonlySet<string>): void {
    const deletedCount = countWithDescendants(store.getState().outline, itemIds);
    store.setState({ prompt: null, checkedIds: null });
    applyEdit((outline) => deleteItems(outline, itemIds), {
      toastMessage: `Deleted ${formatCount(deletedCount, 'bookmark')}`,
    });
  }

  return {
    outdentTargets,
    confirmDelete,
    indentTargets: () => arrangeTargets(indentItems, 'Indented'),
    moveTargetsUp: () => moveTargets(moveItemsUp),
    moveTargetsDown: () => moveTargets(moveItemsDown),

    nestTargetsByNumbering: () => {
      const hasChanged = arrangeTargets(setLevelsFromNumbering, 'Changed the level of');
      if (!hasChanged) showToast({ message: 'Their numbering changes no level' });
    },

    moveItem: (itemId, target) =>
      applyEdit((outline) => moveSubtree(outline, itemId, target), { selectedId: itemId }),

    requestDelete: () => {
      const itemIds = getTargetIds(store.getState());
      if (countWithDescendants(store.getState().outline, itemIds) > 1) {
        store.setState({ prompt: { kind: 'confirmDelete', itemIds } });
      } else {
        confirmDelete(itemIds);
      }
    },
  };
}
