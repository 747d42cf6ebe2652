import type { Heading, RatedHeading } from '../headings/types';
import type { DetectedEntry } from '../types';

/** A detected entry, with its position in the text if that is known. */
export interface Section {
  entry: DetectedEntry;
  baseline?: number;
  heading?: Heading;
}

/** A heading that is not among the sections. */
export interface UnlistedHeading extends RatedHeading {
  /** The level of the sections in the same style, if most headings in that style are sections. */
  styleLevel?: number;
}
