import { useStore } from 'zustand';

import { useStores } from '@/hooks/useStores';
import type { ReviewState } from '@/stores/reviewStore';

export function useReviewStore<Slice>(selector: (state: ReviewState) => Slice): Slice {
  return useStore(useStores().review, selector);
}
