import type { PrintedPage } from '@/core/outlineText/types';

export interface DetectedEntry {
  level: number;
  title: string;
  pageNumber: number | null;
  destinationTop?: number;
  printedPage: PrintedPage;
  /** The title was not found on `pageNumber`, or the line may not be a heading. */
  needsReview: boolean;
  /** False for a plausible entry that is offered but left out unless the user selects it. */
  isPreselected: boolean;
}

export interface DetectedOutline {
  /** False for a document without a text layer, such as a plain scan. */
  hasText: boolean;
  entries: DetectedEntry[];
}

export interface TitleSuggestion {
  title: string;
  destinationTop?: number;
}
