import type { PageOrdinal } from '../outlineText/printedPage';

/** How printed pages are arranged on the PDF's pages. A spread has two, as in a flatbed scan. */
export type PageLayout = 'single' | 'evenLeftSpread' | 'oddLeftSpread';

/** A printed page whose physical page is known. */
export interface ReferencePage {
  ordinal: PageOrdinal;
  pageNumber: number;
}

type ReferencePair = [first: ReferencePage, second: ReferencePage];

/** Over fewer printed pages, one missing leaf would also halve the distance. */
const MIN_SPREAD_DISTANCE = 6;
/** PDF pages per printed page. The range around 0.5 allows for missing and inserted pages. */
const MIN_SPREAD_RATIO = 0.4;
const MAX_SPREAD_RATIO = 0.6;

/** Returns the physical page of `ordinal`, counted from a `reference` in the same sequence. */
export function projectPage(
  reference: ReferencePage,
  ordinal: PageOrdinal,
  layout: PageLayout,
): number {
  const distance = getPageIndex(ordinal, layout) - getPageIndex(reference.ordinal, layout);
  return reference.pageNumber + distance;
}

function getPageIndex({ value }: PageOrdinal, layout: PageLayout): number {
  if (layout === 'single') return value;
  return layout === 'evenLeftSpread' ? Math.floor(value / 2) : Math.ceil(value / 2);
}

/**
 * If the physical pages advance half as fast as the printed ones, the layout is a spread. Even pages
 * are on the left unless more references fit the other way. Example: 2 → 5 and 40 → 24.
 */
export function inferPageLayout(references: readonly ReferencePage[]): PageLayout {
  const pairs = pairReferences(references);
  let printedDistance = 0;
  let physicalDistance = 0;
  for (const [first, second] of pairs) {
    printedDistance += Math.abs(second.ordinal.value - first.ordinal.value);
    physicalDistance += Math.abs(second.pageNumber - first.pageNumber);
  }
  if (printedDistance < MIN_SPREAD_DISTANCE) return 'single';
  const ratio = physicalDistance / printedDistance;
  if (ratio < MIN_SPREAD_RATIO || ratio > MAX_SPREAD_RATIO) return 'single';

  const countFittingPairs = (layout: PageLayout): number =>
    pairs.filter(
      ([first, second]) => projectPage(first, second.ordinal, layout) === second.pageNumber,
    ).length;
  return countFittingPairs('oddLeftSpread') > countFittingPairs('evenLeftSpread')
    ? 'oddLeftSpread'
    : 'evenLeftSpread';
}

/** Pairs the consecutive references of each sequence, except where its numbers restart. */
function pairReferences(references: readonly ReferencePage[]): ReferencePair[] {
  const pairs: ReferencePair[] = [];
  references.forEach((second, index) => {
    const first = references[index - 1];
    if (first?.ordinal.sequence !== second.ordinal.sequence) return;
    const isRestart =
      second.ordinal.value < first.ordinal.value && second.pageNumber > first.pageNumber;
    if (!isRestart) pairs.push([first, second]);
  });
  return pairs;
}
