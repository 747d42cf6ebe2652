import { getFraction, mapInSlices } from '../../collections';
import type { Numbering } from '../../numbering/parseNumbering';
import {
  getRelationByNumbering,
  isFirstNumber,
  isNextNumber,
  type Relation,
} from '../../numbering/relations';
import { resolveNumberings } from '../../numbering/resolveNumberings';
import { isBookMatterTitle } from '../../numbering/vocabulary';
import type { Task } from '../../Task';
import type { BodyStyle } from '../scan/bodyStyle';
import { alignIndents } from './alignIndents';
import type { ContentsEntry, LocatedEntry } from './types';

interface NumberedEntry extends LocatedEntry {
  numbering: Numbering | null;
}

/** A list is indented if at least this fraction of its entries change the indent. */
const MIN_INDENT_CHANGE_FRACTION = 0.05;
/** Latin and CJK fonts of one level differ in size by less than this fraction. */
const MIN_SIZE_STEP = 0.09;
/** A centred row starts at least this far right of the next one, which no single indent does. */
const MIN_CENTERED_OFFSET_EMS = 4;

/** Returns each entry's 1-based level: by numbering, then by indentation, then by font. */
export async function getEntryLevels(
  entries: readonly LocatedEntry[],
  body: BodyStyle,
  task: Task,
): Promise<number[]> {
  // The contents may omit the numbers that the headings have.
  const numberings = resolveNumberings(
    entries.map(({ entry, block }) =>
      entry.numbering || !block?.isHeading ? entry.title : block.text,
    ),
  );
  const alignedEntries = outdentCenteredRows(await alignIndents(entries, task), body);
  const items = alignedEntries.map((item, index) => ({
    ...item,
    numbering: numberings[index] ?? null,
  }));
  const isIndented =
    getFraction(
      items,
      ({ entry }, index) => compareIndents(items[index - 1]?.entry ?? entry, entry, body) !== 0,
    ) >= MIN_INDENT_CHANGE_FRACTION;

  function getRelation(earlier: NumberedEntry, later: NumberedEntry): Relation {
    const relation =
      earlier.numbering &&
      later.numbering &&
      getRelationByNumbering(earlier.numbering, later.numbering);
    // Two levels may share a bare counter. Example: "1." under "3.".
    const isAmbiguous =
      relation === 'sibling' && later.numbering?.kind === 'other' && !later.numbering.isNamed;
    return relation && !isAmbiguous
      ? relation
      : getRelationByLayout(earlier, later, isIndented, body);
  }

  const path: NumberedEntry[] = [];
  return mapInSlices(items, task, (item) => {
    // "Chapter 2" is beside "Chapter 1", whatever the layout of the rows between them.
    const siblingIndex = path.findLastIndex(
      ({ numbering }) =>
        numbering &&
        item.numbering &&
        numbering.style === item.numbering.style &&
        (numbering.isNamed || isNextNumber(numbering, item.numbering)),
    );
    if (siblingIndex !== -1) path.length = siblingIndex + 1;
    for (let earlier = path.at(-1); earlier !== undefined; earlier = path.at(-1)) {
      const relation = getRelation(earlier, item);
      if (relation !== 'child') path.pop();
      if (relation !== 'outside') break;
    }
    return path.push(item);
  });
}

/**
 * A row without a page that is centred above the next row heads it, unless its heading is smaller.
 * Example: "ARTICLE I" above "Sec. 1. Equality ..... 1".
 */
function outdentCenteredRows(items: readonly LocatedEntry[], body: BodyStyle): LocatedEntry[] {
  const minOffset = MIN_CENTERED_OFFSET_EMS * body.font.fontSize;
  const minIndent = items.reduce((min, { entry }) => Math.min(min, entry.indent), Infinity);
  return items.map((item, index) => {
    const nextItem = items[index + 1];
    const isCentered =
      nextItem &&
      item.entry.printedPage === null &&
      item.entry.indent - nextItem.entry.indent > minOffset &&
      (compareHeadingSizes(item, nextItem, body) ?? 0) >= 0;
    return isCentered ? { ...item, entry: { ...item.entry, indent: minIndent - minOffset } } : item;
  });
}

function getRelationByLayout(
  earlier: NumberedEntry,
  later: NumberedEntry,
  isIndented: boolean,
  body: BodyStyle,
): Relation {
  const fontOrder = body.isOcr ? 0 : compareFonts(earlier.entry, later.entry);
  const headingOrder = compareHeadingSizes(earlier, later, body);
  // Right-aligned numbers start at different positions. Example: "VIII" and "IX".
  const isNext =
    earlier.numbering && later.numbering && isNextNumber(earlier.numbering, later.numbering);
  if (isNext && fontOrder === 0 && !headingOrder) return 'sibling';
  // A centred part title is not indented under the preface.
  const isPartAfterPreface = later.numbering?.kind === 'part' && !earlier.numbering;
  if (isPartAfterPreface && fontOrder <= 0 && (headingOrder ?? 0) <= 0) return 'outside';
  // Where the numbers hang in the margin, "Index" lines up with the titles of the chapters.
  const lacksNumber = earlier.numbering !== null && later.numbering === null;
  if (
    lacksNumber &&
    (later.entry.isBold || isBookMatterTitle(later.entry.title)) &&
    fontOrder === 0 &&
    headingOrder === 0 &&
    !body.isOcr
  ) {
    return 'outside';
  }

  // A row in larger type than an unnumbered one is not its child. Example: "1. Tides" after "Preface".
  if (!earlier.numbering && later.numbering && fontOrder < 0 && headingOrder === 0) {
    return 'outside';
  }

  const indentOrder = compareIndents(later.entry, earlier.entry, body);
  if (indentOrder !== 0) return indentOrder > 0 ? 'child' : 'outside';
  // At one indent, a new numbering style starts a level. Example: "Sec. 1." after "Article I".
  const [outer, inner] = [earlier.numbering, later.numbering];
  if (outer && inner && outer.style !== inner.style && isFirstNumber(inner) && fontOrder >= 0) {
    return 'child';
  }
  if (isIndented) return fontOrder > 0 && (headingOrder ?? 0) >= 0 ? 'child' : 'outside';
  if (fontOrder !== 0) return fontOrder > 0 ? 'child' : 'outside';
  return (headingOrder ?? 0) > 0 && !body.isOcr && !isBookMatterTitle(later.entry.title)
    ? 'child'
    : 'outside';
}

function compareHeadingSizes(
  { block: first }: LocatedEntry,
  { block: second }: LocatedEntry,
  body: BodyStyle,
): number | null {
  if (!first?.isHeading || !second?.isHeading) return null;
  const difference = first.font.sizeRatio - second.font.sizeRatio;
  return Math.abs(difference) <= body.tolerances.fontSize ? 0 : Math.sign(difference);
}

function compareIndents(first: ContentsEntry, second: ContentsEntry, body: BodyStyle): number {
  const difference = first.indent - second.indent;
  return Math.abs(difference) < body.tolerances.indentEms * body.font.fontSize
    ? 0
    : Math.sign(difference);
}

function compareFonts(first: ContentsEntry, second: ContentsEntry): number {
  const difference = first.fontSize - second.fontSize;
  const hasSameSize =
    Math.abs(difference) < MIN_SIZE_STEP * Math.min(first.fontSize, second.fontSize);
  return hasSameSize ? Number(first.isBold) - Number(second.isBold) : Math.sign(difference);
}
