import { getFraction, groupBy, isMajority, mapInSlices } from '../../collections';
import {
  createTermMatcher,
  isBookMatterTitle,
  isContentsHeading,
} from '../../numbering/vocabulary';
import type { Task } from '../../Task';
import { isBolderThanBody, isDisplaySize, isLargerThanBody } from '../pages/findBodyStyle';
import { isNamedDivision } from '../sectionNumbers';
import { hasLetter } from '../titleText';
import {
  isNumberedSection,
  isNumberedStyle,
  opensPages,
  rateStyle,
  type RatingContext,
} from './rateStyle';
import type { Confidence, Heading, RatedHeading, StyleGroup } from './types';

/** A cover, a half title, a title page and an imprint. */
const MAX_TITLE_PAGE_COUNT = 4;
const MAX_TITLE_PAGE_FRACTION = 0.1;
/** A title is a label, such as "Note", from this many occurrences in one style. */
const MIN_LABEL_COUNT = 5;
/** Labels that make up this fraction of a style divide the sections under its other titles. */
const MIN_SUBORDINATE_LABEL_FRACTION = 0.3;

const isAdmonition = createTermMatcher(`
  note, tip, hint, important, caution, warning, danger, attention, notice, hinweis, tipp, wichtig,
  achtung, vorsicht, warnung, anmerkung, remarque, astuce, avertissement, nota, sugerencia,
  importante, aviso, advertencia, atención, dica, atenção, attenzione, suggerimento, примечание,
  внимание, важно, 注意, 警告, 提示, 注記, 重要`);

/** Gives each heading of `group` the rating of its style, unless its wording or position differs. */
export function rateGroupMembers(
  group: StyleGroup,
  context: RatingContext,
  task: Task,
): Promise<RatedHeading[]> {
  const { style, headings } = group;
  const isNumbered = (heading: Heading): boolean => isNumberedSection(heading, context);
  const innerHeadings = headings.filter((heading) => !isOnTitlePage(heading, context));
  const styleConfidence = rateStyle({ style, headings: innerHeadings }, context);

  const headingsByTitle = groupBy(headings, (heading) => heading.key);
  const isLabel = ({ key }: Heading): boolean =>
    (headingsByTitle.get(key)?.length ?? 0) >= MIN_LABEL_COUNT;
  const hasSubordinateLabels = getFraction(headings, isLabel) >= MIN_SUBORDINATE_LABEL_FRACTION;
  const isLabelStyle = isMajority(headings, isLabel) && context.higherLevels.length > 1;
  const hasPageOpeners = opensPages(headings);
  const isLarge = isLargerThanBody(style, context.body);
  const hasNumbers = isNumberedStyle(innerHeadings, context);
  const usualLefts = new Set(
    innerHeadings
      .filter(({ textIndent }) => textIndent !== null)
      .map(({ left }) => Math.round(left)),
  );

  function hasHeadingPosition(heading: Heading): boolean {
    if (heading.textIndent !== null) return true;
    if (isOnTitlePage(heading, context)) return false;
    return (
      usualLefts.has(Math.round(heading.left)) ||
      (isLarge && (heading.startsPage || heading.style.isCentered))
    );
  }

  /** The author's name on the cover is often set like the title of a chapter. */
  function mayLackNumber(heading: Heading): boolean {
    const isOnCover = heading.pageNumber === 1 && isOnTitlePage(heading, context);
    return isBookMatterTitle(heading.title) || (isLarge && !isOnCover);
  }

  function getConfidence(heading: Heading): Confidence {
    if (isHeadingByWording(heading, context)) return 'likely';
    if (isLabel(heading) && !isLarge) return 'unlikely';
    if (isAdmonition(heading.title) && !hasPageOpeners) return 'unlikely';
    if (styleConfidence !== 'likely') return styleConfidence;
    if (hasNumbers && !isNumbered(heading) && !mayLackNumber(heading)) return 'possible';
    if (isLabelStyle && isLabel(heading)) return 'possible';
    return hasHeadingPosition(heading) ? 'likely' : 'possible';
  }

  return mapInSlices(headings, task, (heading) => ({
    heading,
    group,
    confidence: getConfidence(heading),
    isNumbered: isNumbered(heading),
    isSubordinateLabel: hasSubordinateLabels && isLabel(heading),
    isPageOpener: hasPageOpeners && heading.startsPage,
  }));
}

function isOnTitlePage(heading: Heading, context: RatingContext): boolean {
  const titlePageCount = Math.min(
    MAX_TITLE_PAGE_COUNT,
    Math.round(MAX_TITLE_PAGE_FRACTION * context.pageCount),
  );
  const isFirstSection = isNumberedSection(heading, context) && heading.textIndent !== null;
  return heading.pageNumber <= titlePageCount && !isFirstSection;
}

/** "Preface", "Appendix A" and "4.2 Results" are headings even in a style of their own. */
function isHeadingByWording(heading: Heading, context: RatingContext): boolean {
  const { title, numbering, style } = heading;
  const { body, numberedHeadings } = context;
  if (numbering?.kind === 'decimal') {
    const isEmphasized = isLargerThanBody(style, body) || isBolderThanBody(style, body);
    return isEmphasized && numberedHeadings.has(heading) && hasLetter(title);
  }
  if (!isDisplaySize(style, body) || !heading.startsPage) return false;
  if (numbering && isNamedDivision(numbering)) return !isOnTitlePage(heading, context);
  return isBookMatterTitle(title) || isContentsHeading(title);
}
