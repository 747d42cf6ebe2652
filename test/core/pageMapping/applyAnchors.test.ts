import { applyAnchors } from '@/core/pageMapping/applyAnchors';

import { buildGuesses } from './buildGuesses';

const PLAIN_GUESSES = buildGuesses([1, 10, 20, 30].map((page) => [page, page]));
const LOCATED_GUESSES = buildGuesses([
  [1, 5, 'title'],
  [10, 14, 'estimate'],
  [20, 24, 'estimate'],
  [30, 36, 'title'],
]);

function getPages(guesses, pagesByIndex, canOverrideTitles = true) {
  const anchors = new Map(
    Object.entries(pagesByIndex).map(([index, page]) => [Number(index), page]),
  );
  return applyAnchors(guesses, anchors, { canOverrideTitles }).map((entry) => entry.pageNumber);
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

  it('overrides the later titles if it corrects one that was found', () => {
    expect(getPages(LOCATED_GUESSES, { 0: 3 })).toEqual([3, 12, 22, 32]);
  });

  it('keeps the later titles without canOverrideTitles', () => {
    expect(getPages(LOCATED_GUESSES, { 0: 3 }, false)).toEqual([3, 12, 22, 36]);
  });

  it('changes no page if it agrees with the evidence', () => {
    expect(getPages(LOCATED_GUESSES, { 0: 5 })).toEqual([5, 14, 24, 36]);
  });

  it('clears the heading position of an entry that changes its page', () => {
    const guesses = [{ ...LOCATED_GUESSES[0], destinationTop: 700 }];

    const [entry] = applyAnchors(guesses, new Map([[0, 6]]), { canOverrideTitles: true });

    expect(entry.destinationTop).toBeUndefined();
  });
});
