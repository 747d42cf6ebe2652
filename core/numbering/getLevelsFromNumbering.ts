import type { Numbering } from './parseNumbering';
import { getRelationByNumbering, isAppendix, isPart, isSectionOf } from './relations';
import { resolveNumberings } from './resolveNumberings';
import { isBookMatterTitle, isChapterMatterTitle, isInterludeWord } from './vocabulary';

interface NumberedTitle {
  index: number;
  level: number;
  /** The level of the chapter that the title is or is in; that of its part if it has none. */
  chapterLevel: number;
  isInAppendix: boolean;
  isPart: boolean;
}

const FIRST_SECTION = /\.0?1\.?$/;
const NO_NUMBER = { text: '', isNamed: true, counter: '', counters: [] };
const UNNUMBERED_PART: Numbering = { ...NO_NUMBER, style: 'part', kind: 'part' };
const UNNUMBERED_CHAPTER: Numbering = { ...NO_NUMBER, style: 'chapter', kind: 'chapter' };

/**
 * Returns a 1-based level for each title, without level jumps. A numbering style nests under the
 * styles that precede it. An unnumbered title stays inside its chapter, except for front and back
 * matter. The unnumbered titles at `groupIndexes` act as parts.
 */
export function getLevelsFromNumbering(
  titles: readonly string[],
  groupIndexes: ReadonlySet<number> = new Set(),
  titleNumberings: readonly (Numbering | null)[] = resolveNumberings(titles),
): number[] {
  const numberings = [...titleNumberings];
  for (const index of findChapterAppendices(numberings)) numberings[index] = null;
  for (const index of findUnnumberedChapters(numberings)) numberings[index] = UNNUMBERED_CHAPTER;
  for (const index of groupIndexes) numberings[index] ??= UNNUMBERED_PART;

  const numberedTitles = nestNumberings(numberings);
  const lastBodyIndex = numberedTitles.findLast((title) => !title.isInAppendix)?.index ?? 0;
  const levels = titles.map(() => 1);
  const innerTitleCounts = new Map<string, number>();

  numberedTitles.forEach((numbered, position) => {
    const next = numberedTitles[position + 1];
    const unnumberedTitles = titles.slice(numbered.index + 1, next?.index);
    const mayEndBody = numbered.index >= lastBodyIndex && (next?.level ?? 1) === 1;
    const innerTitles = mayEndBody
      ? removeBackMatter(numbered, unnumberedTitles, innerTitleCounts)
      : unnumberedTitles;

    levels[numbered.index] = numbered.level;
    innerTitles.forEach((title, offset) => {
      const isInterlude = isInterludeWord(title.split(' ', 1)[0] ?? '');
      const level = isInterlude ? numbered.chapterLevel : numbered.chapterLevel + 1;
      levels[numbered.index + 1 + offset] = Math.max(level, next?.level ?? 1);
      if (!isInterlude) innerTitleCounts.set(title, (innerTitleCounts.get(title) ?? 0) + 1);
    });
  });
  return levels;
}

/** Finds the appendices between two consecutive chapters, which belong to the first of them. */
function findChapterAppendices(numberings: readonly (Numbering | null)[]): number[] {
  const appendixGroups: number[][] = [];
  const lastCounters = new Map<string, number>();
  let pendingIndexes: number[] = [];
  numberings.forEach((numbering, index) => {
    if (numbering?.kind === 'appendix') pendingIndexes.push(index);
    if (numbering?.kind !== 'chapter' && numbering?.kind !== 'other') return;
    const counter = numbering.counters[0] ?? NaN;
    if (lastCounters.get(numbering.style) === counter - 1) appendixGroups.push(pendingIndexes);
    lastCounters.set(numbering.style, counter);
    pendingIndexes = [];
  });
  return appendixGroups.flat();
}

/** Finds the chapters of a list that numbers only its sections: "Aims", "1.1", "Methods", "2.1". */
function findUnnumberedChapters(numberings: readonly (Numbering | null)[]): number[] {
  const chapterIndexes: number[] = [];
  let chapterCounter = '';
  numberings.forEach((numbering, index) => {
    if (numbering?.kind !== 'decimal' || numbering.counter === chapterCounter) return;
    chapterCounter = numbering.counter;
    chapterIndexes.push(index - 1);
  });
  const hasOnlySections = numberings.every(
    (numbering) => !numbering || numbering.kind === 'decimal',
  );
  const areUnnumbered = chapterIndexes.every(
    (index) => numberings[index] === null && FIRST_SECTION.test(numberings[index + 1]?.text ?? ''),
  );
  return hasOnlySections && areUnnumbered && chapterIndexes.length > 1 ? chapterIndexes : [];
}

function nestNumberings(numberings: readonly (Numbering | null)[]): NumberedTitle[] {
  const path: Numbering[] = [];
  const numberedTitles: NumberedTitle[] = [];
  numberings.forEach((numbering, index) => {
    if (numbering === null) return;
    path.length = countAncestors(path, numbering, numberings[index + 1]);
    path.push(numbering);
    numberedTitles.push({
      index,
      level: path.length,
      chapterLevel: getChapterLevel(path),
      isInAppendix: path[0] !== undefined && isAppendix(path[0]),
      isPart: numbering.kind === 'part',
    });
  });
  return numberedTitles;
}

/** Returns how many members of `path`, the previous title and its ancestors, contain `numbering`. */
function countAncestors(path: Numbering[], numbering: Numbering, next?: Numbering | null): number {
  const siblingIndex = path.findIndex((open) => open.style === numbering.style);
  if (siblingIndex !== -1) return siblingIndex;
  // An appendix is inside a part only if that part has no chapters.
  if (isAppendix(numbering)) return path.at(-1)?.kind === 'part' ? path.length : 0;
  // The detailed contents may follow the appendices of the brief contents.
  const hasSections = isSectionOf(next, numbering);
  const isChapter = numbering.kind === 'chapter' || (numbering.kind === 'other' && hasSections);
  if (isChapter && path[0] && isAppendix(path[0])) return 0;

  // Consecutive parts divide the current chapter. Example: "Chapter 1", "Part 1", "Part 2".
  if (isPart(numbering) && next?.style === numbering.style) return path.length;
  const closedIndex = path.findIndex(
    (open) => getRelationByNumbering(open, numbering) === 'outside',
  );
  return closedIndex === -1 ? path.length : closedIndex;
}

function getChapterLevel(path: readonly Numbering[]): number {
  const chapterIndex = path.findIndex((open) => open.kind === 'chapter');
  if (chapterIndex !== -1) return chapterIndex + 1;
  const sectionIndex = path.findIndex((open) => open.kind === 'decimal');
  if (sectionIndex !== -1) return sectionIndex;
  const divisionIndex = path.findIndex((open) => !isPart(open));
  return divisionIndex === -1 ? path.length : divisionIndex + 1;
}

/** Returns those of the unnumbered `titles` after the last chapter or part that are inside it. */
function removeBackMatter(
  lastTitle: NumberedTitle,
  titles: readonly string[],
  innerTitleCounts: ReadonlyMap<string, number>,
): readonly string[] {
  const seenTitles = new Set<string>();
  const allowsUnnumberedSections =
    lastTitle.isPart || hasUnnumberedSections(innerTitleCounts, new Set(titles));
  const backMatterIndex = titles.findIndex((title) => {
    const isRecurring = innerTitleCounts.has(title) && !seenTitles.has(title);
    seenTitles.add(title);
    if (isRecurring || isChapterMatterTitle(title)) return false;
    return !allowsUnnumberedSections || isBookMatterTitle(title);
  });
  return backMatterIndex === -1 ? titles : titles.slice(0, backMatterIndex);
}

/** Whether earlier chapters have unnumbered titles other than the likes of "Exercises". */
function hasUnnumberedSections(
  innerTitleCounts: ReadonlyMap<string, number>,
  lastTitles: ReadonlySet<string>,
): boolean {
  for (const [title, count] of innerTitleCounts) {
    const isRecurring = count > 1 || lastTitles.has(title);
    if (!isRecurring && !isChapterMatterTitle(title) && !isBookMatterTitle(title)) return true;
  }
  return false;
}
