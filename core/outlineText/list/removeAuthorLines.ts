import { getFraction, isMajority } from '../../collections';
import { isOnlyNumbering, parseNumbering } from '../../numbering/parseNumbering';
import { isBookMatterTitle } from '../../numbering/vocabulary';
import {
  endsWithNameSeparator,
  hasCoauthors,
  hasNameMark,
  hasNameSeparator,
  isNameList,
} from './authorNames';
import { hasPage, isPageLine, type ListLine } from './listLine';

/** Where fewer entries have such a line, it is a wrapped title or a heading. */
const MIN_AUTHOR_FRACTION = 0.5;
const MIN_AUTHOR_LINE_COUNT = 2;

const PAGE_WORD = /^\p{L}.*\p{Nd}|^\p{L}+ /u;

/** Returns `lines` without the names of an edited volume's authors, and those names as skipped lines. */
export function removeAuthorLines(lines: readonly ListLine[]): {
  lines: readonly ListLine[];
  authorLines: ListLine[];
} {
  if (lines.every(hasPage) || !lines.some(hasPage)) return { lines, authorLines: [] };
  const entryCount = lines.filter((line) => hasPage(line) && !isBookMatterTitle(line.title)).length;
  const minCount = Math.max(MIN_AUTHOR_LINE_COUNT, MIN_AUTHOR_FRACTION * entryCount);

  const authorLines = new Set(
    [findLinesAbovePageWords, findNamesBelowEntries, findNamesBeforePages]
      .map((findLines) => findLines(lines))
      .find((candidates) => candidates.length >= minCount) ?? findAlternatingNames(lines),
  );
  return {
    // An author line that ends in the entry's page leaves that page behind.
    lines: lines.flatMap((line) => {
      if (!authorLines.has(line)) return line;
      return hasPage(line) ? { ...line, title: '' } : [];
    }),
    authorLines: [...authorLines].map((line) => ({ ...line, text: line.title })),
  };
}

/** A publisher's site has three lines for each chapter: its title, its authors and "Pages 13-40". */
function findLinesAbovePageWords(lines: readonly ListLine[]): ListLine[] {
  return lines.filter((line, index) => {
    const nextLine = lines[index + 1];
    const isAbovePageWord = isPageLine(nextLine) && PAGE_WORD.test(nextLine?.text ?? '');
    const isSecondLine = index === 1 || isPageLine(lines[index - 2]);
    return isAbovePageWord && isSecondLine && !hasPage(line) && isCompleteTitle(lines[index - 1]);
  });
}

/** Finds names without a page below an entry: "Tides ..... 1", then "A. Sample and B. Example". */
function findNamesBelowEntries(lines: readonly ListLine[]): ListLine[] {
  const isNameLine = (line: ListLine | undefined): boolean =>
    line !== undefined && !hasPage(line) && isNameList(line);
  // Lines like "Expert Reports" head their entries if one is above the first and none below the last.
  const firstIndex = lines.findIndex(hasPage);
  const startsWithHeading = !isPageLine(lines[firstIndex]) && isNameLine(lines[firstIndex - 1]);
  const endsWithNames = isNameLine(lines[lines.findLastIndex(hasPage) + 1]);
  if (startsWithHeading && !endsWithNames) return [];

  const nameLines: ListLine[] = [];
  lines.forEach((line, index) => {
    const [previous, next] = [lines[index - 1], lines[index + 1]];
    const continuesNames =
      previous !== undefined &&
      previous === nameLines.at(-1) &&
      (endsWithNameSeparator(previous) || hasNameMark(line));
    if ((hasPage(previous) || continuesNames) && !startsEntry(line, next) && isNameLine(line)) {
      nameLines.push(line);
    }
  });
  // Without an initial or a second name, the last chapter must have such a line too.
  const lastChapterIndex = lines.findLastIndex(
    (line) => hasPage(line) && !isBookMatterTitle(line.title),
  );
  const hasEvidence =
    isNameLine(lines[lastChapterIndex + 1]) ||
    nameLines.some((line) => hasNameMark(line) || hasNameSeparator(line));
  return hasEvidence && !areLetteredSections(nameLines) ? nameLines : [];
}

/**
 * Finds names with initials above their titles, or below only some entries, as in a journal. Unlike the
 * headings of an anthology, they include coauthors, and most of them are one entry apart.
 */
function findAlternatingNames(lines: readonly ListLine[]): ListLine[] {
  const nameLines: ListLine[] = [];
  const entryIndexes: number[] = [];
  let entryCount = 0;
  lines.forEach((line, index) => {
    const next = lines[index + 1];
    if (hasPage(line)) {
      entryCount += 1;
    } else if (hasNameMark(line) && isNameList(line) && !startsEntry(line, next)) {
      nameLines.push(line);
      entryIndexes.push(entryCount);
    }
  });
  const isAlternating = isMajority(
    entryIndexes.slice(1),
    (entryIndex, index) => entryIndex - 1 === entryIndexes[index],
  );
  return isAlternating && nameLines.some(hasCoauthors) ? nameLines : [];
}

/** Whether `next` is the page or the child of `line`. */
function startsEntry(line: ListLine, next: ListLine | undefined): boolean {
  return isPageLine(next) || (next !== undefined && next.indent > line.indent);
}

/** Finds names between a title and its page: "Tides", then "A. Sample ..... 1". */
function findNamesBeforePages(lines: readonly ListLine[]): ListLine[] {
  const nameLines = lines.filter((line, index) => {
    const previous = lines[index - 1];
    const endsEntry = hasPage(line) || isPageLine(lines[index + 1]);
    return endsEntry && !hasPage(previous) && isCompleteTitle(previous) && isNameList(line);
  });
  // A name that a tab indents, or that has a sibling, is a child: "Witnesses" above "A. Sample 5".
  const hasChildren =
    nameLines.some((line) => line.hasTabIndent) || hasIndentedSiblings(lines, new Set(nameLines));
  if (hasChildren) return [];
  // Without initials, the second line of a wrapped title looks the same. Example: "Failure Modes".
  return nameLines.some(hasNameMark) && !areLetteredSections(nameLines) ? nameLines : [];
}

function hasIndentedSiblings(
  lines: readonly ListLine[],
  nameLines: ReadonlySet<ListLine>,
): boolean {
  return lines.some((line, index) => {
    const [previous, next] = [lines[index - 1], lines[index + 1]];
    if (!nameLines.has(line) || line.indent <= (previous?.indent ?? 0)) return false;
    return next?.indent === line.indent && hasPage(next) && hasNameMark(next);
  });
}

function isCompleteTitle(line: ListLine | undefined): boolean {
  return line !== undefined && !isPageLine(line) && !isOnlyNumbering(line.title);
}

/** Letters that restart at "A." in most chapters number sections: "A. Background", "B. Methods". */
function areLetteredSections(lines: readonly ListLine[]): boolean {
  const values = lines.map(({ title }) => parseNumbering(title)?.counters[0]);
  const restartFraction = getFraction(values.slice(1), (value) => value === 1);
  return (
    restartFraction > 0 &&
    isMajority(values, (value, index) => value === 1 || value === (values[index - 1] ?? NaN) + 1)
  );
}
