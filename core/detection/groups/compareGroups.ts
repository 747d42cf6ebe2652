import { getRelationByNumbering, isFirstNumber, isSectionOf } from '../../numbering/relations';
import type { TextBlock } from '../scan/types';
import { MIN_GROUP_SIZE } from './createGroup';
import type { HeadingGroup } from './types';

/** A group contains another if at least this fraction of its members each open a run of the other. */
const MIN_OPENING_FRACTION = 0.3;
/** More unnumbered headings than this fraction of a series are its subsections. */
const MAX_INTERLUDE_FRACTION = 0.2;
/** Differences between size ratios: below the first they are rounding, and up to the second slight. */
const SIZE_DIFFERENCES = { none: 0.04, slight: 0.21 };

/** Returns a positive number if `first` is the higher level, a negative one if `second` is, or 0. */
export function compareGroups(first: HeadingGroup, second: HeadingGroup): number {
  const compareBy = (isAbove: (group: HeadingGroup, other: HeadingGroup) => boolean): number =>
    Number(isAbove(first, second)) - Number(isAbove(second, first));
  return (
    compareBy(({ kind }) => kind === 'runningHeaders' || kind === 'dividerSlides') ||
    compareBy(hasShorterDecimalNumbers) ||
    compareBy(hasNumberedSections) ||
    compareBy(containsGroup) ||
    compareBy(startsPagesInSimilarSize) ||
    compareProminence(first, second) ||
    compareBy(isOuterSeries)
  );
}

/** Orders by size, then weight, centring, capitals and upright type. A run-in title is the lowest. */
export function compareProminence(first: HeadingGroup, second: HeadingGroup): number {
  const sizeDifference = first.font.sizeRatio - second.font.sizeRatio;
  const compareBy = (hasProperty: (group: HeadingGroup) => boolean): number =>
    Number(hasProperty(first)) - Number(hasProperty(second));
  return (
    compareBy(({ role }) => role !== 'runIn') ||
    (Math.abs(sizeDifference) > SIZE_DIFFERENCES.none ? sizeDifference : 0) ||
    compareBy(({ font }) => font.isBold) ||
    compareBy(({ isCentered }) => isCentered) ||
    compareBy(({ isUpperCase }) => isUpperCase) ||
    compareBy(({ font }) => !font.isItalic)
  );
}

/** Counts the members of `outer` for which `matches` accepts the first `inner` member in its section. */
export function countOpenedSections(
  outer: HeadingGroup,
  inner: HeadingGroup,
  matches: (heading: TextBlock, subheading: TextBlock) => boolean,
): number {
  let innerIndex = 0;
  return outer.members.filter((heading, index) => {
    while ((inner.members[innerIndex]?.order ?? Infinity) <= heading.order) innerIndex += 1;
    const subheading = inner.members[innerIndex];
    const sectionEnd = outer.members[index + 1]?.order ?? Infinity;
    return subheading && subheading.order < sectionEnd && matches(heading, subheading);
  }).length;
}

/** Whether `subheading` is numbered within `heading`, as "2.1" is within "2". */
export function isNumberedWithin({ numbering }: TextBlock, subheading: TextBlock): boolean {
  return numbering?.counters.length === 1 && isSectionOf(subheading.numbering, numbering);
}

function hasShorterDecimalNumbers({ numbering }: HeadingGroup, other: HeadingGroup): boolean {
  if (numbering?.kind !== 'decimal' || other.numbering?.kind !== 'decimal') return false;
  return getRelationByNumbering(numbering, other.numbering) === 'child';
}

function hasNumberedSections(outer: HeadingGroup, inner: HeadingGroup): boolean {
  return countOpenedSections(outer, inner, isNumberedWithin) > 1;
}

/**
 * A group contains a larger one whose members stand directly below its own, or whose counter restarts
 * after them. Example: each "Act" is followed by "Scene 1".
 */
function containsGroup(outer: HeadingGroup, inner: HeadingGroup): boolean {
  const openedCount = countOpenedSections(outer, inner, (heading, subheading) => {
    const isStacked =
      subheading.lineOffset - heading.lineOffset <= heading.lineCount &&
      subheading.order - heading.order <= 2;
    const isRestart =
      inner.kind === 'series' &&
      subheading !== inner.members[0] &&
      subheading.numbering !== null &&
      isFirstNumber(subheading.numbering);
    return isStacked || isRestart;
  });
  const minCount = Math.max(2, MIN_OPENING_FRACTION * outer.members.length);
  return openedCount >= minCount && openedCount < inner.members.length;
}

/** Of two groups of similar size, the one whose members each start a page is higher. */
function startsPagesInSimilarSize(group: HeadingGroup, other: HeadingGroup): boolean {
  const isSimilar =
    Math.abs(group.font.sizeRatio - other.font.sizeRatio) <= SIZE_DIFFERENCES.slight;
  return group.startsPages && isSimilar && other.members.length >= MIN_GROUP_SIZE;
}

/**
 * In one style, a series is above the headings that start between its members. Decimal numbers are
 * below any other series, and a few unnumbered headings, such as an interlude, stay beside it.
 */
function isOuterSeries({ numbering, members }: HeadingGroup, other: HeadingGroup): boolean {
  if (!numbering || numbering.style === other.numbering?.style) return false;
  if (other.numbering?.kind === 'decimal') return true;
  const isInside = ({ order }: TextBlock): boolean =>
    order > (members[0]?.order ?? 0) && order < (members.at(-1)?.order ?? 0);
  if (other.numbering) {
    return numbering.kind !== 'decimal' && other.members.slice(0, 1).some(isInside);
  }
  return (
    other.members.filter(isInside).length > MIN_GROUP_SIZE + MAX_INTERLUDE_FRACTION * members.length
  );
}
