import { getFraction, isMajority } from '../../collections';
import { isOnlyNumbering, parseNumbering } from '../../numbering/parseNumbering';
import { isBookMatterTitle } from '../../numbering/vocabulary';
import { hasPage, isPageLine, type ListLine } from './listLine';

/** Where fewer entries have such a line, it is a wrapped title or a heading. */
const MIN_AUTHOR_FRACTION = 0.5;
const MIN_AUTHOR_LINE_COUNT = 2;
const MAX_AUTHOR_LINE_LENGTH = 300;

const BYLINE_START = /^(?:by|edited by|translated by|von|par|por) /i;
const NAME_SEPARATOR = /[,;·•]|(?:^| )(?:and|&|und|et al\.?|et|y|e|и)(?: |$)|\([^()]*\)/;
const NAME_PARTICLE = '(?:van|von|der|den|de|del|da|di|du|la|le|bin|al)';
/** Two to five capitalized words or initials: "A. Sample", "Ann van der Sample". */
const NAME = new RegExp(
  String.raw`^\p{Lu}[\p{L}\p{M}.'’-]*(?: (?:\p{Lu}[\p{L}\p{M}.'’-]*|${NAME_PARTICLE})){1,4}$`,
  'u',
);
/** The comma of "Sample, A." and of "Ann Sample, Jr.". */
const COMMA_INSIDE_NAME = /,(?= (?:\p{Lu}\. ?){1,3}(?:[,;&]|and |$)| [JS]r\.| Ph\.?D)/gu;
const CJK_NAMES = /^(?:[\u4e00-\u9fff\uac00-\ud7a3]{2,4}(?:[ 、，·]+|$))+$/;
const INITIAL = /(?:^| )\p{Lu}\./u;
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
      .find((candidates) => candidates.length >= minCount),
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
      (NAME_SEPARATOR.test(previous.text.slice(-4)) || hasNameMark(line));
    const startsEntry = isPageLine(next) || (next !== undefined && next.indent > line.indent);
    if ((hasPage(previous) || continuesNames) && !startsEntry && isNameLine(line)) {
      nameLines.push(line);
    }
  });
  // Without an initial or a second name, the last chapter must have such a line too.
  const lastChapterIndex = lines.findLastIndex(
    (line) => hasPage(line) && !isBookMatterTitle(line.title),
  );
  const hasEvidence =
    isNameLine(lines[lastChapterIndex + 1]) ||
    nameLines.some((line) => hasNameMark(line) || NAME_SEPARATOR.test(line.title));
  return hasEvidence && !areLetteredSections(nameLines) ? nameLines : [];
}

/** Finds names between a title and its page: "Tides", then "A. Sample ..... 1". */
function findNamesBeforePages(lines: readonly ListLine[]): ListLine[] {
  const nameLines = lines.filter((line, index) => {
    const previous = lines[index - 1];
    const endsEntry = hasPage(line) || isPageLine(lines[index + 1]);
    return endsEntry && !hasPage(previous) && isCompleteTitle(previous) && isNameList(line);
  });
  // Without initials, the second line of a wrapped title looks the same. Example: "Failure Modes".
  return nameLines.some(hasNameMark) && !areLetteredSections(nameLines) ? nameLines : [];
}

function isCompleteTitle(line: ListLine | undefined): boolean {
  return line !== undefined && !isPageLine(line) && !isOnlyNumbering(line.title);
}

/** All parts must be names, or else the first must have an initial, as before an affiliation. */
function isNameList({ title, headingLevel }: ListLine): boolean {
  if (title.length > MAX_AUTHOR_LINE_LENGTH || headingLevel > 0) return false;
  if (CJK_NAMES.test(title)) return !isBookMatterTitle(title) && !parseNumbering(title);
  const parts = title
    .replace(BYLINE_START, '')
    .replace(COMMA_INSIDE_NAME, '')
    .split(NAME_SEPARATOR)
    .map((part) => part.trim())
    .filter((part) => part !== '');
  const [firstPart = ''] = parts;
  if (!NAME.test(firstPart) || parseNumbering(title)?.isNamed || isBookMatterTitle(title)) {
    return false;
  }
  return INITIAL.test(firstPart) || parts.every((part) => NAME.test(part));
}

function hasNameMark({ title }: ListLine): boolean {
  return INITIAL.test(title) || BYLINE_START.test(title);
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
