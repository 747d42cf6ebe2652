import { isMajority } from '../../collections';
import { inferPageLayout, type PageLayout, projectPage, type ReferencePage } from '../pageLayout';
import type { Matches, SearchEntry } from './types';

/** Returns the distinct pages on which `entry` may start, the likeliest first. */
export type PredictPages = (entry: SearchEntry) => number[];

const NUMBERINGS = ['marginPage', 'labelledPage'] as const;

/** Predicts from an entry's link, the document's numberings and the nearest of the present `matches`. */
export function createPagePredictor(
  entries: readonly SearchEntry[],
  matches: Matches,
): PredictPages {
  const references = new Map<SearchEntry, ReferencePage>();
  for (const entry of entries) {
    const pageNumber = matches.get(entry)?.pageNumber;
    if (entry.ordinal && pageNumber) references.set(entry, { ordinal: entry.ordinal, pageNumber });
  }
  const layout = inferPageLayout([...references.values()]);
  const pagesFromPrevious = projectFromPrevious(entries, references, layout);
  const pagesFromNext = projectFromPrevious(entries.toReversed(), references, layout);

  // A numbering that most found titles contradict is ignored. Example: a list of another edition.
  const numberings = NUMBERINGS.filter(
    (numbering) =>
      !isMajority(
        [...references].filter(([entry]) => entry[numbering] !== undefined),
        ([entry, { pageNumber }]) => entry[numbering] !== pageNumber,
      ),
  );

  return (entry) => {
    const neighbourPages = [pagesFromPrevious.get(entry), pagesFromNext.get(entry)];
    const numberedPages = numberings.map((numbering) => entry[numbering]);
    const agreedPages = numberedPages.filter((page) => neighbourPages.includes(page));
    const pages = new Set([entry.linkedPage, ...agreedPages, ...neighbourPages, ...numberedPages]);
    return [...pages].filter((page) => page !== undefined);
  };
}

/** Counts the page of each entry without a reference from the last reference in its sequence. */
function projectFromPrevious(
  entries: readonly SearchEntry[],
  references: ReadonlyMap<SearchEntry, ReferencePage>,
  layout: PageLayout,
): Map<SearchEntry, number> {
  const pages = new Map<SearchEntry, number>();
  const previousBySequence = new Map<string, ReferencePage>();
  for (const entry of entries) {
    if (entry.ordinal === null) continue;
    const reference = references.get(entry);
    const previous = previousBySequence.get(entry.ordinal.sequence);
    if (reference) previousBySequence.set(entry.ordinal.sequence, reference);
    else if (previous) pages.set(entry, projectPage(previous, entry.ordinal, layout));
  }
  return pages;
}
