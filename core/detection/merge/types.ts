import type { Heading } from '../headings/types';
import type { DetectedEntry } from '../types';

/** A detected entry, with its position in the text if that is known. */
export interface Section {
  entry: DetectedEntry;
  baseline?: number;
  heading?: Heading;
}
