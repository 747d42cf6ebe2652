import { applyAnchors } from '@/core/pageMapping/applyAnchors';

import { buildGuesses } from './buildGuesses';

const PLAIN_GUESSES = buildUnmappedGuesses(1, 10, 20, 30);
const LOCATED_GUESSES = buildGuesses([
  [1, 5, 'title'],
  [10, 14, 'estimate'],
  [20, 24, 'estimate'],
  [30, 36, 'title'],
]);

function anchorEntries(guesses, pagesByIndex, shiftingIndex = -1) {
  const anchors = new Map();
  for (const [index, pageNumber] of Object.entries(pagesByIndex)) {
    anchors.set(Number(index), { pageNumber, movesFoundRows: Number(index) === shiftingIndex });
  }
  return applyAnchors(guesses, anchors);
}

function getPages(guesses, pagesByIndex, shiftingIndex = -1) {
  return anchorEntries(guesses, pagesByIndex, shiftingIndex).map((entry) => entry.pageNumber);
}

function getBases(guesses, pagesByIndex) {
  return anchorEntries(guesses, pagesByIndex).map((entry) => entry.basis);
}

function buildUnmappedGuesses(...printedPages) {
  return buildGuesses(printedPages.map((page) => [page, page]));
}

describe('applyAnchors', () => {
  it('moves the entry and those after it', () => {
    expect(getPages(PLAIN_GUESSES, { 1: 24 })).toEqual([1, 24, 34, 44]);
  });

  it('changes the offset at each anchor', () => {
    expect(getPages(PLAIN_GUESSES, { 0: 15, 2: 32 })).toEqual([15, 24, 32, 42]);
  });

  it('applies a negative offset without clamping', () => {
    expect(getPages(buildGuesses([[201], [210], [150]]), { 0: 1 })).toEqual([1, 10, -50]);
  });

  it('maps roman pages and each prefix separately', () => {
    const guesses = buildGuesses([['v', 5], ['ix', 9], [1, 1], ['A-1'], ['A-4'], ['B-1', null]]);

    expect(getPages(guesses, { 0: 7, 3: 100 })).toEqual([7, 11, 1, 100, 103, null]);
  });

  it('moves only the entry if it has no printed page', () => {
    expect(getPages(buildGuesses([[null], [4, 4]]), { 0: 3 })).toEqual([3, 4]);
  });

  it('moves estimates only up to the next title that was found', () => {
    expect(getPages(LOCATED_GUESSES, { 1: 15 })).toEqual([5, 15, 25, 36]);
  });

  it('keeps the later found titles if it corrects a found title', () => {
    expect(getPages(LOCATED_GUESSES, { 0: 3 })).toEqual([3, 12, 22, 36]);
  });

  it('moves the found titles by the same distance with movesFoundRows', () => {
    expect(getPages(LOCATED_GUESSES, { 0: 3 }, 0)).toEqual([3, 12, 22, 34]);
  });

  it('keeps found titles moved beyond a later correction of one entry', () => {
    expect(getPages(LOCATED_GUESSES, { 0: 3, 2: 23 }, 0)).toEqual([3, 12, 23, 34]);
  });

  it('confirms the later entries without evidence if it keeps its page', () => {
    expect(getBases(PLAIN_GUESSES, { 2: 20 })).toEqual(['none', 'none', 'anchor', 'anchorOffset']);
  });

  it('doubts the entries between two anchors with different offsets', () => {
    expect(getBases(PLAIN_GUESSES, { 0: 15, 2: 32 })).toEqual([
      'anchor',
      'uncertainOffset',
      'anchor',
      'anchorOffset',
    ]);
  });

  it('trusts the entries between two anchors with one offset', () => {
    expect(getBases(PLAIN_GUESSES, { 0: 15, 2: 34 })[1]).toBe('anchorOffset');
  });

  it('doubts the entries before a found title with another offset', () => {
    expect(getBases(LOCATED_GUESSES, { 1: 15 })[2]).toBe('uncertainOffset');
  });

  it('infers two printed pages per PDF page, with the even one on the left', () => {
    expect(getPages(buildUnmappedGuesses(2, 3, 4, 20, 31), { 0: 5, 3: 14 })).toEqual([
      5, 5, 6, 14, 19,
    ]);
  });

  it('puts the odd page on the left if the anchors require it', () => {
    expect(getPages(buildUnmappedGuesses(1, 2, 3, 20, 31), { 0: 5, 3: 14 })).toEqual([
      5, 5, 6, 14, 20,
    ]);
  });

  it('takes a halved distance between close anchors for a missing leaf', () => {
    expect(getPages(buildUnmappedGuesses(1, 5, 25), { 0: 1, 1: 3 })).toEqual([1, 3, 23]);
  });

  it('counts earlier negative pages back from the first anchor', () => {
    expect(getPages(buildUnmappedGuesses(-11, 0, 1, 4), { 2: 13 })).toEqual([1, 12, 13, 16]);
  });

  it('changes no page if it agrees with the evidence', () => {
    expect(getPages(LOCATED_GUESSES, { 0: 5 })).toEqual([5, 14, 24, 36]);
  });

  it('clears the heading position of an entry that changes its page', () => {
    const guesses = [{ ...LOCATED_GUESSES[0], destinationTop: 700 }];

    const [entry] = anchorEntries(guesses, { 0: 6 });

    expect(entry.destinationTop).toBeUndefined();
  });
});
