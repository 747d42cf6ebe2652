import { getPageOrdinal } from '../outlineText/printedPage';
import { isFound, moveEntry } from './moveEntry';
import { inferPageLayout, type PageLayout, projectPage, type ReferencePage } from './pageLayout';
import type { Anchors, MappedEntry } from './types';

/** An anchor that the later entries of its page sequence still follow. */
interface ActiveAnchor extends ReferencePage {
  /** The user accepted the guess, so the evidence for later entries stands. */
  confirmsGuess: boolean;
  followerIndexes: number[];
}

/**
 * Puts each anchored entry on its page. The later entries of its page sequence follow, up to the next
 * anchor or the next entry that was found in the text.
 */
export function applyAnchors(
  guesses: readonly MappedEntry[],
  anchors: Anchors,
): readonly MappedEntry[] {
  if (anchors.size === 0) return guesses;
  const entries = shiftFoundEntries(guesses, anchors);
  const layout = inferAnchoredLayout(guesses, anchors);
  const activeAnchors = new Map<string, ActiveAnchor>();
  const uncertainIndexes = new Set<number>();

  /** If `next` has another offset, the offset changes at one of the entries that followed. */
  function endActiveAnchor(next: ReferencePage): void {
    const anchor = activeAnchors.get(next.ordinal.sequence);
    activeAnchors.delete(next.ordinal.sequence);
    if (!anchor || projectPage(anchor, next.ordinal, layout) === next.pageNumber) return;
    for (const index of anchor.followerIndexes) uncertainIndexes.add(index);
  }

  const anchoredEntries = entries.map((entry, index) => {
    const ordinal = getPageOrdinal(entry.printedPage);
    const pageNumber = anchors.get(index)?.pageNumber;
    if (pageNumber !== undefined) {
      if (ordinal) {
        endActiveAnchor({ ordinal, pageNumber });
        const confirmsGuess = pageNumber === entry.pageNumber;
        activeAnchors.set(ordinal.sequence, {
          ordinal,
          pageNumber,
          confirmsGuess,
          followerIndexes: [],
        });
      }
      return moveEntry(entry, pageNumber, 'anchor');
    }

    const anchor = ordinal && activeAnchors.get(ordinal.sequence);
    if (!anchor) return entry;
    if (isFound(entry)) {
      endActiveAnchor({ ordinal, pageNumber: entry.pageNumber ?? 0 });
      return entry;
    }
    const projectedPage = projectPage(anchor, ordinal, layout);
    const keepsGuess = anchor.confirmsGuess && entry.basis !== 'none';
    if (keepsGuess && (entry.basis === 'label' || projectedPage !== entry.pageNumber)) return entry;
    anchor.followerIndexes.push(index);
    return moveEntry(entry, projectedPage, 'anchorOffset');
  });

  return anchorNegativePages(anchoredEntries, layout).map((entry, index) =>
    uncertainIndexes.has(index) ? { ...entry, basis: 'uncertainOffset' } : entry,
  );
}

/** Moves all entries after a `movesFoundRows` anchor by its distance, up to the next such anchor. */
function shiftFoundEntries(guesses: readonly MappedEntry[], anchors: Anchors): MappedEntry[] {
  let distance = 0;
  return guesses.map((entry, index) => {
    if (entry.pageNumber === null) return entry;
    const anchor = anchors.get(index);
    if (anchor?.movesFoundRows) distance = anchor.pageNumber - entry.pageNumber;
    if (distance === 0) return entry;
    return moveEntry(entry, entry.pageNumber + distance, isFound(entry) ? 'shifted' : entry.basis);
  });
}

function inferAnchoredLayout(guesses: readonly MappedEntry[], anchors: Anchors): PageLayout {
  const references = [...anchors]
    .sort(([firstIndex], [secondIndex]) => firstIndex - secondIndex)
    .flatMap(([index, { pageNumber }]) => {
      const ordinal = getPageOrdinal(guesses[index]?.printedPage ?? null);
      return ordinal ? { ordinal, pageNumber } : [];
    });
  return inferPageLayout(references);
}

/** Page 0 and the negative pages count back from page 1, so they follow the first anchor after them. */
function anchorNegativePages(entries: MappedEntry[], layout: PageLayout): MappedEntry[] {
  const anchorIndex = entries.findIndex(
    ({ basis, printedPage }) => basis === 'anchor' && typeof printedPage === 'number',
  );
  const { printedPage = null, pageNumber = null } = entries[anchorIndex] ?? {};
  const anchorOrdinal = getPageOrdinal(printedPage);
  if (anchorOrdinal === null || pageNumber === null) return entries;

  return entries.map((entry, index) => {
    const ordinal = index < anchorIndex ? getPageOrdinal(entry.printedPage) : null;
    if (ordinal?.sequence !== 'arabic' || ordinal.value > 0 || isFound(entry)) return entry;
    const projectedPage = projectPage({ ordinal: anchorOrdinal, pageNumber }, ordinal, layout);
    return moveEntry(entry, projectedPage, 'anchorOffset');
  });
}
