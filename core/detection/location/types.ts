import type { PageOrdinal } from '../../outlineText/printedPage';
import type { DocumentText } from '../../pdf/text/types';
import type { KeyedTitle } from '../../titles/titleMatching';
import type { Heading, TextPosition } from '../headings/types';
import type { PageMargins } from '../pages/analyzeMargins';
import type { HeadingIndex } from './HeadingIndex';

/** What a contents list says about an entry. */
export interface EntryReference extends KeyedTitle {
  ordinal: PageOrdinal | null;
  linkedPageNumber: number | null;
}

/** The document in which entries are located. */
export interface IndexedDocument {
  text: DocumentText;
  margins: readonly PageMargins[];
  headingIndex: HeadingIndex;
}

export interface TitleMatch extends TextPosition {
  /** Absent if the title is not set as a heading, such as one that starts a paragraph. */
  heading?: Heading;
}

export interface Location {
  pageNumber: number;
  /** Null if the page is only predicted. */
  match: TitleMatch | null;
}
