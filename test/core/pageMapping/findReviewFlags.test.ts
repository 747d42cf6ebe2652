import { findReviewFlags } from '@/core/pageMapping/findReviewFlags';

import { buildGuesses } from './buildGuesses';

const PAGE_COUNT = 40;
const [FOUND_ENTRY] = buildGuesses([[1, 10, 'title']]);

function getFlags(entries, isIncluded = (_entry) => true) {
  return Object.fromEntries(findReviewFlags(entries, PAGE_COUNT, isIncluded));
}

describe('findReviewFlags', () => {
  it.each([
    ['noPage', { pageNumber: null }],
    ['pageOutOfRange', { pageNumber: 41 }],
    ['offsetChanges', { basis: 'uncertainOffset' }],
    ['unmatched', { basis: 'unmatchedPage' }],
    ['unconfirmed', { basis: 'estimate' }],
    ['levelTooDeep', { level: 9 }],
    ['titleTooLong', { title: 'a'.repeat(256) }],
  ])('flags %s', (flag, change) => {
    expect(getFlags([FOUND_ENTRY, { ...FOUND_ENTRY, ...change }])).toEqual({ 1: flag });
  });

  it('flags every entry without evidence', () => {
    const entries = buildGuesses([
      [3, 3],
      [4, 4],
    ]);

    expect(getFlags(entries)).toEqual({ 0: 'unknownOffset', 1: 'unknownOffset' });
  });

  it.each([
    ['a page that is too high, and not the one after it', [1, 30, 7, 9], [1]],
    ['a page that is too low', [5, 9, 2, 20], [2]],
    ['both pages if either may be wrong', [1, 30, 7, 35], [1, 2]],
    ['every page after a restart', [10, 20, 30, 1, 5], [3, 4]],
    ['nothing in a list that is not ordered by page', [30, 4, 22, 9, 35, 2], []],
  ])('flags as out of order %s', (_, pages, expectedIndexes) => {
    const flags = getFlags(buildGuesses(pages.map((page) => [page, page, 'label'])));

    expect(flags).toEqual(
      Object.fromEntries(expectedIndexes.map((index) => [index, 'outOfOrder'])),
    );
  });

  it('does not compare an anchor with a page that has no evidence', () => {
    const entries = buildGuesses([
      ['xx', 20],
      [1, 15, 'anchor'],
    ]);

    expect(getFlags(entries)).toEqual({ 0: 'unknownOffset' });
  });

  it('ignores entries that are not included', () => {
    const entries = [{ ...FOUND_ENTRY, pageNumber: 30, basis: 'estimate' }, FOUND_ENTRY];

    expect(getFlags(entries, (entry) => entry === FOUND_ENTRY)).toEqual({});
  });
});
