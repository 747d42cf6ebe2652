import { createStore, type StoreApi } from 'zustand';

import type { Anchors, MappedEntry } from '@/core/pageMapping/types';

type ReviewSource =
  | { kind: 'detection' }
  | { kind: 'list'; draftId: string; text: string; skippedLines: readonly string[] };

/** Entries that a list or the detection proposes for the outline. */
interface Proposal {
  source: ReviewSource;
  /** The entries with their pages before any anchor. */
  guesses: readonly MappedEntry[];
  uncheckedIndexes: ReadonlySet<number>;
}

interface ReviewChoices {
  anchors: Anchors;
  /** Deeper entries are hidden and left out. Null keeps every level. */
  maxLevel: number | null;
  selectedIndex: number;
  /** The user has set pages or checkboxes, which leaving the review would discard. */
  hasChanges: boolean;
}

export interface ReviewState extends Proposal, ReviewChoices {
  startReview: (proposal: Proposal) => void;
  selectEntry: (index: number) => void;
  setAnchor: (index: number, pageNumber: number) => void;
  removeAnchor: (index: number) => void;
  toggleEntry: (index: number) => void;
  setAllChecked: (isChecked: boolean) => void;
  setMaxLevel: (maxLevel: number | null) => void;
}

const INITIAL_CHOICES: ReviewChoices = {
  anchors: new Map(),
  maxLevel: null,
  selectedIndex: 0,
  hasChanges: false,
};

export function createReviewStore(): StoreApi<ReviewState> {
  return createStore<ReviewState>((set, get) => ({
    source: { kind: 'detection' },
    guesses: [],
    uncheckedIndexes: new Set(),
    ...INITIAL_CHOICES,

    startReview: (proposal) => {
      // The first anchor is most useful on the first page of the main text.
      const index = proposal.guesses.findIndex((entry) => typeof entry.printedPage === 'number');
      set({ ...proposal, ...INITIAL_CHOICES, selectedIndex: Math.max(index, 0) });
    },
    selectEntry: (selectedIndex) => set({ selectedIndex }),
    setAnchor: (index, pageNumber) =>
      set({ anchors: new Map(get().anchors).set(index, pageNumber), hasChanges: true }),
    removeAnchor: (index) => {
      const anchors = new Map(get().anchors);
      anchors.delete(index);
      set({ anchors });
    },
    toggleEntry: (index) => {
      const uncheckedIndexes = new Set(get().uncheckedIndexes);
      if (!uncheckedIndexes.delete(index)) uncheckedIndexes.add(index);
      set({ uncheckedIndexes, hasChanges: true });
    },
    setAllChecked: (isChecked) =>
      set({ uncheckedIndexes: new Set(isChecked ? [] : get().guesses.keys()) }),
    setMaxLevel: (maxLevel) => {
      const { guesses, selectedIndex } = get();
      const visibleIndex = guesses.findLastIndex(
        (entry, index) => index <= selectedIndex && entry.level <= (maxLevel ?? Infinity),
      );
      set({ maxLevel, selectedIndex: Math.max(visibleIndex, 0) });
    },
  }));
}
