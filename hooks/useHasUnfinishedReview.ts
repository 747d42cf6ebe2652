import { useStore } from 'zustand';

import { useStores } from './useStores';

/** A detection that selected nothing is worth resuming only after a correction. */
export function useHasUnfinishedReview(): boolean {
  return useStore(
    useStores().review,
    ({ value }) =>
      value !== null &&
      (value.corrections.length > 0 || value.proposal.groups.some((group) => group.isSelected)),
  );
}
