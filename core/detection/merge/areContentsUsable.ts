import { getFraction } from '../../collections';
import type { RatedHeading } from '../headings/types';
import type { BodyStyle } from '../pages/findBodyStyle';
import type { Section } from './types';

/** A list whose pages span less than this fraction of the headings belongs to one chapter. */
const MIN_CONTENTS_COVERAGE = 0.4;
/** From this ratio on, too few headings were found to replace the contents. */
const MIN_ENTRIES_PER_HEADING = 2;
/** Text recognition garbles the small type and leaders of the contents more than the headings. */
const MAX_MISREAD_FRACTION = 0.1;

/** Whether the `sections` of the contents are a better basis for the outline than the headings. */
export function areContentsUsable(
  sections: readonly Section[],
  ratedHeadings: readonly RatedHeading[],
  body: BodyStyle,
): boolean {
  const likelyHeadings = ratedHeadings.filter((rated) => rated.confidence === 'likely');
  if (sections.length > MIN_ENTRIES_PER_HEADING * likelyHeadings.length) return true;

  const unconfirmedFraction = getFraction(sections, ({ entry }) => entry.needsReview);
  if (body.isRecognized && unconfirmedFraction > MAX_MISREAD_FRACTION) return false;

  const pageNumbers = sections.map(({ entry }) => entry.pageNumber).filter((page) => page !== null);
  const firstPageNumber = pageNumbers.reduce((first, page) => Math.min(first, page), Infinity);
  const lastPageNumber = pageNumbers.reduce((last, page) => Math.max(last, page), 0);
  const coverage = getFraction(
    likelyHeadings,
    ({ heading }) => heading.pageNumber >= firstPageNumber && heading.pageNumber <= lastPageNumber,
  );
  return coverage >= MIN_CONTENTS_COVERAGE;
}
