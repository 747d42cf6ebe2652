import type { Numbering } from '../../numbering/parseNumbering';
import type { Font, TextBlock } from '../scan/types';

/**
 * - `heading`: set apart from the text around it.
 * - `runIn`: the start of a paragraph.
 */
export type BlockRole = 'heading' | 'runIn';

/** Blocks that share a counter series, a style or a position. */
export interface HeadingGroup {
  id: string;
  kind: 'dividerSlides' | 'slideTitles' | 'series' | 'style' | 'runningHeaders' | 'bookMatter';
  role: BlockRole;
  /** In reading order, and never empty. */
  members: readonly TextBlock[];
  /** The numbering of the first member of a series, and otherwise null. */
  numbering: Numbering | null;
  /** This and the following members describe most of the group. */
  font: Font;
  isUpperCase: boolean;
  isCentered: boolean;
  startsPages: boolean;
}
