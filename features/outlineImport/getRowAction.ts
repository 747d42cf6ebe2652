import type { IconName } from '@/components/display/Icon';
import type { CorrectedProposal } from '@/core/proposal/applyCorrections';
import type { Correction, ReviewRow } from '@/core/proposal/types';
import { formatCount, formatNumber } from '@/utils/formatText';

interface RowAction {
  label: string;
  icon: IconName;
  correction: Correction;
}

/**
 * Returns the action that extends the state of `row` to other rows, if there is one. `foundCount`
 * is the number of later rows that its anchor leaves on the pages where their titles were found.
 */
export function getRowAction(
  corrected: CorrectedProposal,
  { entry }: ReviewRow,
  foundCount: number,
): RowAction | null {
  const { order, groupId } = entry;
  const anchor = corrected.anchorByOrder.get(order);
  const isMoved = anchor !== undefined && anchor.pageNumber !== getGuessedPage(corrected, order);
  if (isMoved && !anchor.movesFoundRows && foundCount > 0) {
    return {
      label: `Move ${formatCount(foundCount, 'later row')} too`,
      icon: 'move-down',
      correction: { kind: 'setAnchor', order, anchor: { ...anchor, movesFoundRows: true } },
    };
  }

  const summary = corrected.groupSummaries.find((group) => group.groupId === groupId);
  if (summary === undefined || summary.entryCount === 1) return null;
  // A user who has changed a few checkboxes of the group is offered the same for the rest.
  const shouldCheck = summary.checkedCount <= summary.entryCount / 2;
  return {
    label: `${shouldCheck ? 'Tick' : 'Untick'} all ${formatNumber(summary.entryCount)} like this`,
    icon: shouldCheck ? 'done-all' : 'remove-done',
    correction: { kind: 'checkGroup', groupId, isChecked: shouldCheck },
  };
}

/** Returns the entry's page before the anchors. Unlike `entry.guess`, it follows `hasPhysicalPages`. */
function getGuessedPage({ entries, guesses }: CorrectedProposal, order: number): number | null {
  return guesses[entries.findIndex((entry) => entry.order === order)]?.pageNumber ?? null;
}
