import { isMajority } from '../../collections';
import { isOnlyNumbering, type Numbering, parseNumbering } from '../../numbering/parseNumbering';
import { resolveNumberings } from '../../numbering/resolveNumberings';
import { isBookMatterTitle, isChapterMatterTitle } from '../../numbering/vocabulary';
import { hasOpenEnd, joinLines, startsInLowerCase } from './joinLines';
import { hasPage, type ListLine } from './listLine';

/** What the whole list shows about the form of its entries. */
interface ListStyle {
  hasPages: boolean;
  usesNumbering: boolean;
  usesCapitals: boolean;
  /** The numbering styles of the lines that have a page. */
  pagedStyles: ReadonlySet<string | undefined>;
  /** The indents of the lines that have a page, apart from front and back matter. */
  pagedIndents: ReadonlySet<number>;
  /** The indents of the unnumbered entries that take one line. */
  entryIndents: ReadonlySet<number>;
  /** The indents of the lines without a page that are too short to wrap onto the indented line below. */
  parentIndents: ReadonlySet<number>;
  minFullWidth: number;
}

/** The break between a line without a page and an unnumbered line below it. */
interface LineBreak {
  previous: ListLine | undefined;
  above: ListLine;
  /** The numbering of `above`. */
  numbering: Numbering | null;
  below: ListLine;
  next: ListLine | undefined;
  /** A numbered line, or the end of the list, follows `below`. */
  endsSection: boolean;
}

/** A line is full, and may wrap, if it has this fraction of the widest title's width. */
const MIN_FULL_WIDTH_RATIO = 0.75;
const MIN_FULL_COLUMN_COUNT = 28;
const MAX_MEASURED_LENGTH = 100;

const SINGLE_LETTER = /^\p{Lu}$/u;
const WIDE_CHARACTERS = /[\u2E80-\uD7A3\uFF01-\uFF60]/g;

/** Joins each title that continues on the next line. A heading without a page stays apart. */
export function joinWrappedTitles(lines: readonly ListLine[]): readonly ListLine[] {
  if (lines.every(hasPage)) return lines;
  const numberings = resolveNumberings(lines.map((line) => line.title));
  const style = measureListStyle(lines, numberings);

  return joinLines(lines, (above, below, index) => {
    if (hasPage(above) || above.hasLeader || above.headingLevel > 0) return false;
    if (below.hasMarker || below.isRunIn || numberings[index]) return false;
    const [previous, next] = [lines[index - 2], lines[index + 1]];
    const numbering = numberings[index - 1] ?? null;
    const endsSection = next === undefined || Boolean(numberings[index + 1]);
    return isInsideTitle({ previous, above, numbering, below, next, endsSection }, style);
  });
}

function isInsideTitle(lineBreak: LineBreak, style: ListStyle): boolean {
  const { previous, above, numbering, below, endsSection } = lineBreak;
  if (isIndentedChild(lineBreak, style) || isIndexLetter(lineBreak)) return false;

  // A label takes the line below as its title. "Part I" does so unless that line is its first chapter.
  if (numbering && isOnlyNumbering(above.title)) {
    if (numbering.kind === 'part') return endsSection || (style.hasPages && !hasPage(below));
    return style.hasPages || !isOnlyNumbering(previous?.title ?? '');
  }
  if (!style.hasPages) return false;
  if (hasOpenEnd(above) || (style.usesCapitals && startsInLowerCase(below))) return true;
  if (startsEntry(lineBreak)) return false;

  // If the siblings of a numbered line have pages, the line continues up to its own page.
  const needsPage = numbering && style.pagedStyles.has(numbering.style);
  if (needsPage && (endsSection || style.usesNumbering)) return true;
  if (numbering?.kind === 'part' && !endsSection) return false;
  return measureWidth(above) >= style.minFullWidth;
}

/**
 * Unless the wording continues, an indented line is a child if a tab indents it, if other entries start
 * at its indent, or if its parent's siblings have no pages. Example: "Orders" above "First Order 5".
 * The wording does not count if one of those siblings is too short to wrap. Example: "Signing in".
 */
function isIndentedChild({ above, numbering, below }: LineBreak, style: ListStyle): boolean {
  if (below.indent <= above.indent) return false;
  const hasPagedSiblings = style.pagedIndents.has(above.indent);
  const isAmongParents = !hasPagedSiblings && style.parentIndents.has(above.indent);
  if (isAmongParents && hasPage(below) && !isOnlyNumbering(above.title)) return true;
  if (hasOpenEnd(above)) return false;
  if (startsInLowerCase(below) && measureWidth(above) >= style.minFullWidth) return false;
  if (below.hasTabIndent || style.entryIndents.has(below.indent)) return true;
  return !hasPagedSiblings && numbering?.kind !== 'chapter';
}

/** A letter heads a group if the titles below start with it. Example: "B", "Blue Ferry", "Brass Hour". */
function isIndexLetter({ above: { title: letter }, below, next }: LineBreak): boolean {
  if (!SINGLE_LETTER.test(letter) || !below.title.startsWith(letter)) return false;
  return !next || next.title.startsWith(letter) || SINGLE_LETTER.test(next.title);
}

/** An outdent, a blank line, a sibling at the same indent or a title such as "Index" starts an entry. */
function startsEntry({ above, below, next }: LineBreak): boolean {
  const isFirstChild =
    below.indent > above.indent &&
    hasPage(below) &&
    next?.indent === below.indent &&
    !parseNumbering(next.title);
  return (
    isFirstChild ||
    below.indent < above.indent ||
    below.followsBlankLine ||
    isBookMatterTitle(below.title) ||
    isChapterMatterTitle(below.title)
  );
}

function measureListStyle(
  lines: readonly ListLine[],
  numberings: readonly (Numbering | null)[],
): ListStyle {
  const isIndented = lines.some((line) => line.indent > 0);
  const collectIndents = (isIncluded: (line: ListLine, index: number) => boolean): Set<number> =>
    new Set(isIndented ? lines.filter(isIncluded).map((line) => line.indent) : []);
  const maxWidth = lines.reduce((width, line) => Math.max(width, measureWidth(line)), 0);
  const minFullWidth = Math.max(MIN_FULL_COLUMN_COUNT, maxWidth * MIN_FULL_WIDTH_RATIO);
  const isShortParent = (line: ListLine, index: number): boolean =>
    !hasPage(line) &&
    (lines[index + 1]?.indent ?? 0) > line.indent &&
    measureWidth(line) < minFullWidth &&
    !hasOpenEnd(line) &&
    !isOnlyNumbering(line.title);
  return {
    hasPages: lines.some(hasPage),
    usesNumbering: isMajority(numberings, (numbering) => numbering !== null),
    usesCapitals: !isMajority(lines, startsInLowerCase),
    pagedStyles: new Set(
      lines.map((line, index) => (hasPage(line) ? numberings[index]?.style : undefined)),
    ),
    pagedIndents: collectIndents((line) => hasPage(line) && !isBookMatterTitle(line.title)),
    entryIndents: collectIndents(
      (line, index) => hasPage(line) && hasPage(lines[index - 1]) && !numberings[index],
    ),
    parentIndents: collectIndents(isShortParent),
    minFullWidth,
  };
}

/** Returns the column at which the title ends. A CJK character takes two columns. */
function measureWidth(line: ListLine): number {
  const title = line.title.slice(0, MAX_MEASURED_LENGTH);
  return line.indent + title.length + (title.match(WIDE_CHARACTERS)?.length ?? 0);
}
