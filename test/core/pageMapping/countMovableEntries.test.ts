import { countMovableEntries } from '@/core/pageMapping/countMovableEntries';

import { buildGuesses } from './buildGuesses';

const GUESSES = buildGuesses([
  [1, 5, 'title'],
  [2, 6, 'estimate'],
  ['A-1', null],
  [3, 7, 'title'],
  [4, 8, 'estimate'],
  [5, 9, 'title'],
]);

describe('countMovableEntries', () => {
  it('counts the entries of the sequence up to the next found title, and all later found titles', () => {
    expect(countMovableEntries(GUESSES, new Map(), 0)).toEqual({
      followingCount: 1,
      foundCount: 2,
    });
  });

  it('leaves out anchored entries', () => {
    const anchor = { pageNumber: 6, movesFoundRows: false };
    const anchors = new Map([
      [1, anchor],
      [3, anchor],
    ]);

    expect(countMovableEntries(GUESSES, anchors, 0)).toEqual({ followingCount: 0, foundCount: 1 });
  });
});
