import { getFraction } from '../../collections';
import type { Numbering } from '../../numbering/parseNumbering';
import { isBookMatterTitle } from '../../numbering/vocabulary';
import { type GetRelation, type Relation, toRelation } from '../nesting';
import { type BodyStyle, compareSizes } from '../pages/findBodyStyle';
import { getCounters, getRelationByNumbering } from '../sectionNumbers';
import type { ContentsEntry, MatchedEntry } from './types';

const MIN_TYPESET_INDENT_EMS = 0.4;
/** The skew of a scan shifts the rows of one level against each other. */
const MIN_RECOGNIZED_INDENT_EMS = 0.8;
/** A list is indented if at least this fraction of its entries change the indent. */
const MIN_INDENT_CHANGE_FRACTION = 0.05;
/** Latin and CJK fonts of one level differ in size by less than this fraction. */
const MIN_SIZE_STEP = 0.09;

/** Relates two of `items` by numbering, then by indentation, then by their or their headings' fonts. */
export function createEntryRelation(
  items: readonly MatchedEntry[],
  body: BodyStyle,
): GetRelation<MatchedEntry> {
  const indentChangeFraction = getFraction(
    items,
    ({ entry }, index) => compareIndents(items[index - 1]?.entry ?? entry, entry, body) !== 0,
  );
  const isIndented = indentChangeFraction >= MIN_INDENT_CHANGE_FRACTION;
  return (earlier, item) =>
    getRelationByNumbering(getNumbering(earlier), getNumbering(item)) ??
    getRelationByLayout(earlier, item, isIndented, body);
}

/** The contents may omit the numbers that the headings have. */
function getNumbering({ entry, heading }: MatchedEntry): Numbering | null {
  return entry.numbering ?? heading?.numbering ?? null;
}

function getRelationByLayout(
  earlier: MatchedEntry,
  item: MatchedEntry,
  isIndented: boolean,
  body: BodyStyle,
): Relation {
  const fontOrder = body.isRecognized ? 0 : compareFonts(earlier.entry, item.entry);
  const headingOrder =
    earlier.heading && item.heading
      ? compareSizes(earlier.heading.style.fontSize, item.heading.style.fontSize, body)
      : null;
  if (fontOrder === 0 && !headingOrder && isNextNumber(earlier.entry, item.entry)) return 'sibling';
  // A part's title is often centred.
  if (
    item.entry.numbering?.kind === 'part' &&
    !earlier.entry.numbering &&
    fontOrder <= 0 &&
    (headingOrder ?? 0) <= 0
  ) {
    return 'outside';
  }

  // Where the numbers hang in the margin, "Index" lines up with the titles of the chapters.
  const lacksNumber = earlier.entry.numbering !== null && item.entry.numbering === null;
  if (lacksNumber && item.entry.isBold && fontOrder === 0 && headingOrder === 0) return 'outside';

  const indentOrder = compareIndents(item.entry, earlier.entry, body);
  if (indentOrder !== 0) return toRelation(indentOrder);
  if (isIndented && !body.isRecognized) {
    return fontOrder > 0 && (headingOrder ?? 1) > 0 ? 'child' : 'outside';
  }
  if (fontOrder !== 0) return toRelation(fontOrder);
  return (headingOrder ?? 0) > 0 && !isBookMatterTitle(item.entry.title) ? 'child' : 'outside';
}

function compareIndents(first: ContentsEntry, second: ContentsEntry, body: BodyStyle): number {
  const minIndent =
    (body.isRecognized ? MIN_RECOGNIZED_INDENT_EMS : MIN_TYPESET_INDENT_EMS) * body.fontSize;
  const difference = first.indent - second.indent;
  return Math.abs(difference) < minIndent ? 0 : Math.sign(difference);
}

function compareFonts(first: ContentsEntry, second: ContentsEntry): number {
  const difference = first.fontSize - second.fontSize;
  const hasSameSize =
    Math.abs(difference) < MIN_SIZE_STEP * Math.min(first.fontSize, second.fontSize);
  return hasSameSize ? Number(first.isBold) - Number(second.isBold) : Math.sign(difference);
}

/** Right-aligned numbers, such as "VIII" and "IX", start at different positions. */
function isNextNumber(
  { numbering: first }: ContentsEntry,
  { numbering: second }: ContentsEntry,
): boolean {
  if (!first || first.style !== second?.style) return false;
  const [counter] = getCounters(first);
  return counter !== undefined && getCounters(second)[0] === counter + 1;
}
