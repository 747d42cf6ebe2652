import { getPageOrdinal } from '../outlineText/printedPage';
import type { Anchors, MappedEntry, PageBasis } from './types';

interface ActiveAnchor {
  offset: number;
  overridesTitles: boolean;
}

/**
 * Puts each anchored entry on its page, and gives its offset to the later entries of the same page
 * sequence, up to the next anchor. The offset also ends at an entry whose title was found, unless
 * the anchor itself corrects such an entry and `canOverrideTitles` is set.
 */
export function applyAnchors(
  guesses: readonly MappedEntry[],
  anchors: Anchors,
  { canOverrideTitles }: { canOverrideTitles: boolean },
): readonly MappedEntry[] {
  if (anchors.size === 0) return guesses;
  const anchorBySequence = new Map<string, ActiveAnchor>();

  return guesses.map((guess, index) => {
    const ordinal = getPageOrdinal(guess.printedPage);
    const anchoredPage = anchors.get(index);
    if (anchoredPage !== undefined) {
      // An anchor that agrees with its guess keeps the later guesses, whose offset may change.
      if (ordinal && anchoredPage === guess.pageNumber) {
        anchorBySequence.delete(ordinal.sequence);
      } else if (ordinal) {
        anchorBySequence.set(ordinal.sequence, {
          offset: anchoredPage - ordinal.value,
          overridesTitles: canOverrideTitles && guess.basis === 'title',
        });
      }
      return moveEntry(guess, anchoredPage, 'anchor');
    }

    const anchor = ordinal && anchorBySequence.get(ordinal.sequence);
    if (!anchor) return guess;
    if (guess.basis === 'title' && !anchor.overridesTitles) {
      anchorBySequence.delete(ordinal.sequence);
      return guess;
    }
    return moveEntry(guess, ordinal.value + anchor.offset, 'anchorOffset');
  });
}

function moveEntry(guess: MappedEntry, pageNumber: number, basis: PageBasis): MappedEntry {
  const { level, title, printedPage } = guess;
  const destinationTop = pageNumber === guess.pageNumber ? guess.destinationTop : undefined;
  return { level, title, printedPage, pageNumber, destinationTop, basis };
}
