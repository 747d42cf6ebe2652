import { foldForSearch } from '../text';
import type { Outline } from './types';

/** A half-open range of UTF-16 offsets. */
export interface TextRange {
  start: number;
  end: number;
}

/** An outline is immutable, so its titles are folded once and not at every keystroke. */
const foldedTitlesByOutline = new WeakMap<Outline, string[]>();

export function getFoldedTitles(outline: Outline): string[] {
  // No title has a line break, and one call is faster than one for each title.
  const foldedTitles =
    foldedTitlesByOutline.get(outline) ??
    foldForSearch(outline.map(({ title }) => title).join('\n')).split('\n');
  foldedTitlesByOutline.set(outline, foldedTitles);
  return foldedTitles;
}

/** Returns where `title` contains `query`, ignoring case and accents. */
export function findMatchRanges(title: string, query: string): TextRange[] {
  const foldedQuery = foldForSearch(query.trim());
  if (foldedQuery === '') return [];

  // Folding changes lengths, so each folded code unit records the range of its character.
  let foldedTitle = '';
  const sourceRanges: TextRange[] = [];
  for (const { 0: character, index } of title.matchAll(/.\p{M}*/gu)) {
    foldedTitle += foldForSearch(character);
    while (sourceRanges.length < foldedTitle.length) {
      sourceRanges.push({ start: index, end: index + character.length });
    }
  }

  const ranges: TextRange[] = [];
  let offset = foldedTitle.indexOf(foldedQuery);
  while (offset !== -1) {
    const endOffset = offset + foldedQuery.length;
    const start = Math.max(sourceRanges[offset]?.start ?? 0, ranges.at(-1)?.end ?? 0);
    ranges.push({ start, end: sourceRanges[endOffset - 1]?.end ?? start });
    offset = foldedTitle.indexOf(foldedQuery, endOffset);
  }
  return ranges;
}
