import type { GroupDescription } from '../detection/groupTypes';
import type { OutlineEntry } from '../outline/types';
import type { ReviewFlag } from '../pageMapping/findReviewFlags';
import type { Anchor, MappedEntry } from '../pageMapping/types';

export type PageGuess = Omit<MappedEntry, 'level' | 'title'>;

export type ProposalSource =
  | { kind: 'detection' }
  /** `fileName` is absent for text that was typed or pasted. */
  | { kind: 'list'; fileName?: string }
  | { kind: 'previousVersion' };

/** Entries that the user checks, unchecks or moves together. */
export interface ProposalGroup {
  id: string;
  /** Null for the single group of a list or of a previous version's outline. */
  description: GroupDescription | null;
  /** Whether its entries are checked before any correction. */
  isSelected: boolean;
}

export interface ProposalEntry {
  /** Identifies the entry, and increases in outline order. */
  order: number;
  groupId: string;
  /** See `getLevelsFromRanks`. */
  rank: number;
  title: string;
  /** The page and its evidence, before any anchor. */
  guess: PageGuess;
  /** What the entry keeps from the existing bookmark that it stands for. */
  original?: Pick<OutlineEntry, 'target' | 'style' | 'collapsed'>;
}

export interface GroupedEntries {
  groups: readonly ProposalGroup[];
  /** Sorted by `order`. */
  entries: readonly ProposalEntry[];
}

/** What a source suggests for the outline. It is plain JSON, and no correction modifies it. */
export interface OutlineProposal extends GroupedEntries {
  source: ProposalSource;
  /** Input lines that did not become entries. */
  skippedLines: readonly string[];
}

/** One action of the user in Review. `order` refers to `ProposalEntry.order`. */
export type Correction =
  | { kind: 'checkEntries'; orders: readonly number[]; isChecked: boolean }
  | { kind: 'checkGroup'; groupId: string; isChecked: boolean }
  /** Merges the result of a search for similar headings, and checks it. */
  | ({ kind: 'include' } & GroupedEntries)
  | { kind: 'moveGroup'; groupId: string; direction: LevelDirection }
  /** Hides and omits the deeper entries. Null removes the limit. */
  | { kind: 'maxLevel'; level: number | null }
  | { kind: 'setTitle'; order: number; title: string }
  /** Null returns the entry to its guess. */
  | { kind: 'setAnchor'; order: number; anchor: Anchor | null }
  | { kind: 'physicalPages'; isEnabled: boolean };

export type LevelDirection = 'up' | 'down';

/** An entry as Review displays it, after the corrections. */
export interface ReviewRow {
  entry: ProposalEntry;
  level: number;
  page: PageGuess;
  isChecked: boolean;
  /** False if no entry of its group is checked. The deeper rows after it are then not its children. */
  isGroupActive: boolean;
  /** Why the user should look at the row. An unchecked row has none. */
  flag: ReviewFlag | undefined;
}

/** Everything that is saved of a review. */
export interface Review {
  proposal: OutlineProposal;
  corrections: readonly Correction[];
}
