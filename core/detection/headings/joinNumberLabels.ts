import { parseNumberWord } from '../../numbering/numberWords';
import { getDivisionKind } from '../../numbering/vocabulary';
import { toKeyedTitle } from '../../titles/titleMatching';
import { isNamedDivision, isSectionNumber } from '../sectionNumbers';
import type { Heading } from './types';

/** The distance from a label to its title, in the larger of their font sizes. */
const MAX_LABEL_DISTANCE_EMS = 7;
/** A bare number that is much smaller than the title is a footnote mark or a table cell. */
const MIN_BARE_NUMBER_SIZE_RATIO = 0.7;
/** A letter this much larger than the title is an ornamental number, in any font. */
const MIN_ORNAMENT_SIZE_RATIO = 3;

/** Joins each label of one page, such as "Chapter 3" or "3", to the title that follows it. */
export function joinNumberLabels(pageHeadings: readonly Heading[]): Heading[] {
  const headings: Heading[] = [];
  for (const heading of pageHeadings) {
    const label = headings.at(-1);
    if (label && isLabelOf(label, heading)) {
      headings[headings.length - 1] = {
        ...heading,
        ...toKeyedTitle(`${label.title} ${heading.title}`),
        baseline: label.baseline,
        destinationTop: label.destinationTop,
      };
    } else {
      headings.push(heading);
    }
  }
  return headings;
}

function isLabelOf(label: Heading, heading: Heading): boolean {
  const fontSize = Math.max(label.style.fontSize, heading.style.fontSize);
  const isAdjacent =
    Math.abs(heading.baseline - label.lastBaseline) <= MAX_LABEL_DISTANCE_EMS * fontSize &&
    (heading.blockIndex === label.blockIndex + 1 || heading.startsPage);
  if (!isAdjacent) return false;
  // "Chapter" and "Two" may each have a line of their own.
  if (getDivisionKind(label.title) === 'chapter' || parseNumberWord(label.title)) return true;

  if (label.numbering?.text !== label.title) return false;
  if (heading.numbering && isSectionNumber(heading.numbering)) return false;
  if (isNamedDivision(label.numbering)) return true;
  return (
    label.style.fontSize >= MIN_BARE_NUMBER_SIZE_RATIO * heading.style.fontSize &&
    heading.numbering?.text !== heading.title &&
    // A letter of a glossary or an index is not the number of its first term.
    (label.numbering.style !== 'A' ||
      label.style.fontName === heading.style.fontName ||
      label.style.fontSize >= MIN_ORNAMENT_SIZE_RATIO * heading.style.fontSize)
  );
}
