import type { Bookmark } from './bookmark';

/** One bookmark, as stored. */
export interface OutlineItem extends Bookmark {
  id: string;
  draftId: string;
  parentId: string | null;
  /** 0-based order among siblings. */
  position: number;
  collapsed: boolean;
  /** The item's parent was missing in its source. Cleared by a move or a hierarchy repair. */
  hasLevelJump?: boolean;
}

/** An item with its 1-based depth. */
export interface OutlineNode extends OutlineItem {
  level: number;
}

/**
 * The tree in depth-first order, so a subtree is a contiguous range. `parentId` and `position`
 * always agree with the order and the levels.
 */
export type Outline = readonly OutlineNode[];

/** A bookmark without identity, in a depth-first list: the common output of every outline source. */
export interface OutlineEntry extends Bookmark {
  level: number;
  collapsed?: boolean;
}

export type IssueKind =
  'missingTitle' | 'pageOutOfRange' | 'brokenHierarchy' | 'duplicateTitle' | 'backwardOrder';

export type IssueSeverity = 'error' | 'warning';

export interface ValidationIssue {
  kind: IssueKind;
  severity: IssueSeverity;
  itemId: string;
  message: string;
}

export type ValidationState = 'ok' | 'warnings' | 'errors' | 'unchecked';

/** `fitPage` writes `/Fit`; `keepZoom` writes `/XYZ` with a null zoom. */
export type DestinationMode = 'fitPage' | 'keepZoom';

export interface ExportOptions {
  destinationMode: DestinationMode;
  /** An imported item whose page is unchanged keeps its destination, whatever `destinationMode`. */
  keepsOriginalDestinations: boolean;
  /** Sets `/PageMode /UseOutlines`. Otherwise the source's page mode stays. */
  showsOutlineOnOpen: boolean;
  /** Appends each item's page number to its title in the PDF. */
  addsPageNumbers: boolean;
}
