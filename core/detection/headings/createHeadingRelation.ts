import type { Numbering } from '../../numbering/parseNumbering';
import { isBookMatterTitle, isContentsHeading } from '../../numbering/vocabulary';
import { type GetRelation, toRelation } from '../nesting';
import type { BodyStyle } from '../pages/findBodyStyle';
import { getRelationByNumbering } from '../sectionNumbers';
import { compareProminence } from './compareProminence';
import type { RatedHeading } from './types';

/** A style with at most this many headings belongs to the front matter and is not a level. */
const MAX_FRONT_MATTER_STYLE_COUNT = 2;
/** Fewer headings may all be at the top of a page by chance. */
const MIN_PAGE_OPENER_COUNT = 5;

/** Relates two of `headings` by their numbers, and otherwise by their styles. */
export function createHeadingRelation(
  headings: readonly RatedHeading[],
  body: BodyStyle,
): GetRelation<RatedHeading> {
  // A statute sets "Book", "Title" and "Section" in one font; the one that comes first is outermost.
  const numberingStyles = [...new Set(headings.map((rated) => getNumbering(rated)?.style))];

  return (earlier, rated) => {
    const earlierNumbering = getNumbering(earlier);
    const numbering = getNumbering(rated);
    const numberingRelation = getRelationByNumbering(earlierNumbering, numbering);
    if (numberingRelation) return numberingRelation;
    if (isFrontMatter(earlier) || endsBookMatter(earlier, numbering)) return 'outside';
    if (
      isPageOpenerSeries(rated) &&
      !earlier.isPageOpener &&
      earlierNumbering?.kind === 'decimal'
    ) {
      return 'outside';
    }

    const styleOrder = compareProminence(earlier.group.style, rated.group.style, body);
    if (styleOrder !== 0) return toRelation(styleOrder);
    if (earlierNumbering && numbering && numbering.kind !== 'appendix') {
      return toRelation(
        numberingStyles.indexOf(numbering.style) - numberingStyles.indexOf(earlierNumbering.style),
      );
    }
    const isSubordinate = rated.isSubordinateLabel && !earlier.isSubordinateLabel;
    return isSubordinate && !earlierNumbering ? 'child' : 'outside';
  };
}

function getNumbering({ heading, isNumbered }: RatedHeading): Numbering | null {
  return isNumbered ? heading.numbering : null;
}

/** Sections that each have their own page are not part of a section that runs on in the text. */
function isPageOpenerSeries({ isPageOpener, group }: RatedHeading): boolean {
  return isPageOpener && group.headings.length >= MIN_PAGE_OPENER_COUNT;
}

/** A chapter or an appendix is never inside "Preface" or "References", but may be in "Appendices". */
function endsBookMatter({ heading }: RatedHeading, numbering: Numbering | null): boolean {
  const isMainDivision = numbering?.kind === 'chapter' || numbering?.kind === 'appendix';
  return isMainDivision && heading.textIndent !== null && isBookMatterTitle(heading.title);
}

function isFrontMatter({ heading, group }: RatedHeading): boolean {
  const hasOwnStyle = group.headings.length <= MAX_FRONT_MATTER_STYLE_COUNT;
  return isContentsHeading(heading.title) || (hasOwnStyle && isBookMatterTitle(heading.title));
}
