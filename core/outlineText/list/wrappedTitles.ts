import { isMajority } from '../../collections';
import { isOnlyNumbering, type Numbering, parseNumbering } from '../../numbering/parseNumbering';
import { resolveNumberings } from '../../numbering/resolveNumberings';
import { isBookMatterTitle, isChapterMatterTitle } from '../../numbering/vocabulary';
import { joinWrappedText } from '../../titles/joinWrappedText';
import { hasPage, type ListLine } from './listLine';

/** A line wraps only near the right margin, which the widest title approximates. */
const MIN_WRAPPED_WIDTH_RATIO = 0.75;
const MIN_WRAPPED_COLUMN_COUNT = 28;
const MAX_MEASURED_LENGTH = 100;
const LAST_WORD_LENGTH = 8;

const LOWER_CASE_START = /^\p{Ll}(?!\p{Lu})/u;
const SINGLE_LETTER = /^\p{Lu}$/u;
const WIDE_CHARACTERS = /[\u2E80-\uD7A3\uFF01-\uFF60]/g;
/** Punctuation, articles, conjunctions and prepositions that rarely end a title. */
const OPEN_END = new RegExp(
  '(?:[,，、&]|\\p{L}-| (?:and|or|of|the|an?|its|their|in|into|on|at|by|to|for|from|with|und|' +
    'oder|der|des|im|mit|von|für|zur|zum|et|de|du|la|le|les|y|del|el|los|las|di|della|da|het|van|и|в|для))$',
  'u',
);

/** Joins each title that continues on the next line. A heading without a page stays apart. */
export function joinWrappedTitles(lines: readonly ListLine[]): readonly ListLine[] {
  if (lines.every(hasPage)) return lines;
  const numberings = resolveNumberings(lines.map((line) => line.title));
  const stylesWithPages = new Set(
    lines.map((line, index) => (hasPage(line) ? numberings[index]?.style : undefined)),
  );
  const listHasPages = lines.some(hasPage);
  const usesNumbering = isMajority(numberings, (numbering) => numbering !== null);
  const usesCapitals = !isMajority(lines, (line) => LOWER_CASE_START.test(line.title));
  const minWrappedWidth = getMinWrappedWidth(lines);
  const isChild = createChildTest(lines, numberings);

  return joinLines(lines, (previous, line, index) => {
    if (hasPage(previous) || previous.hasLeader || previous.headingLevel > 0) return false;
    if (line.hasMarker || line.isRunIn || numberings[index]) return false;

    const nextLine = lines[index + 1];
    const isLastOfEntry = nextLine === undefined || Boolean(numberings[index + 1]);
    const numbering = numberings[index - 1];
    const isShort = measureWidth(previous) < minWrappedWidth;
    if (
      isChild(previous, line) &&
      !hasOpenEnd(previous) &&
      (isShort || !isSentenceBreak(previous, line))
    ) {
      return false;
    }
    if (isIndexLetter(previous, line, nextLine)) return false;
    if (numbering && isOnlyNumbering(previous.title)) {
      if (numbering.kind === 'part') return isLastOfEntry || (listHasPages && !hasPage(line));
      return listHasPages || !isOnlyNumbering(lines[index - 2]?.title ?? '');
    }
    if (!listHasPages) return false;
    if (hasOpenEnd(previous)) return true;
    if (usesCapitals && LOWER_CASE_START.test(line.title)) return true;

    if (startsEntry(previous, line, nextLine)) return false;
    const needsPage = numbering && stylesWithPages.has(numbering.style);
    if (needsPage && (isLastOfEntry || usesNumbering)) return true;
    if (numbering?.kind === 'part' && !isLastOfEntry) return false;
    return !isShort;
  });
}

/** Merges each line for which `isContinuation` holds into the entry above it. */
export function joinLines(
  lines: readonly ListLine[],
  isContinuation: (previous: ListLine, line: ListLine, index: number) => boolean,
): ListLine[] {
  const entries: ListLine[] = [];
  lines.forEach((line, index) => {
    const previous = lines[index - 1];
    const entry = entries.at(-1);
    if (entry && previous && isContinuation(previous, line, index)) {
      entries[entries.length - 1] = {
        ...entry,
        title: joinWrappedText(entry.title, line.title),
        printedPage: entry.printedPage ?? line.printedPage,
      };
    } else {
      entries.push(line);
    }
  });
  return entries;
}

/** Whether the wording shows that the break between the two lines is inside a title. */
export function isSentenceBreak(previous: ListLine, line: ListLine): boolean {
  return hasOpenEnd(previous) || LOWER_CASE_START.test(line.title);
}

function hasOpenEnd(line: ListLine): boolean {
  return OPEN_END.test(line.title.slice(-LAST_WORD_LENGTH));
}

/**
 * An indented line is a child, and no wrapped line, if a tab indents it, if other unnumbered entries
 * start at its indent, or if no line at its parent's indent has a page. Example: "Orders" above an
 * indented "First Order 5". The last rule spares a chapter's title below "Chapter 1".
 */
function createChildTest(
  lines: readonly ListLine[],
  numberings: readonly (Numbering | null)[],
): (parent: ListLine, line: ListLine) => boolean {
  if (lines.every((line) => line.indent === 0)) return () => false;
  const unnumberedLines = new Set(lines.filter((_, index) => !numberings[index]));
  const childIndents = new Set(
    lines
      .filter(
        (line, index) => hasPage(lines[index - 1]) && hasPage(line) && unnumberedLines.has(line),
      )
      .map((line) => line.indent),
  );
  const pagedIndents = new Set(
    lines
      .filter((line) => hasPage(line) && !isBookMatterTitle(line.title))
      .map((line) => line.indent),
  );
  return (parent, line) => {
    if (line.indent <= parent.indent) return false;
    if (line.hasTabIndent || childIndents.has(line.indent)) return true;
    return !pagedIndents.has(parent.indent) && parseNumbering(parent.title)?.kind !== 'chapter';
  };
}

/** A letter heads a group if the titles below start with it. Example: "B", "Blue Ferry", "Brass Hour". */
function isIndexLetter(
  letterLine: ListLine,
  line: ListLine,
  nextLine: ListLine | undefined,
): boolean {
  const letter = letterLine.title;
  if (!SINGLE_LETTER.test(letter) || !line.title.startsWith(letter)) return false;
  return !nextLine || nextLine.title.startsWith(letter) || SINGLE_LETTER.test(nextLine.title);
}

function startsEntry(previous: ListLine, line: ListLine, nextLine: ListLine | undefined): boolean {
  const isFirstChild =
    line.indent > previous.indent &&
    hasPage(line) &&
    nextLine?.indent === line.indent &&
    !parseNumbering(nextLine.title);
  return (
    isFirstChild ||
    line.indent < previous.indent ||
    line.followsBlankLine ||
    isBookMatterTitle(line.title) ||
    isChapterMatterTitle(line.title)
  );
}

function getMinWrappedWidth(lines: readonly ListLine[]): number {
  const maxWidth = lines.reduce((width, line) => Math.max(width, measureWidth(line)), 0);
  return Math.max(MIN_WRAPPED_COLUMN_COUNT, maxWidth * MIN_WRAPPED_WIDTH_RATIO);
}

/** Returns the column at which the title ends. A CJK character takes two columns. */
function measureWidth(line: ListLine): number {
  const title = line.title.slice(0, MAX_MEASURED_LENGTH);
  return line.indent + title.length + (title.match(WIDE_CHARACTERS)?.length ?? 0);
}
