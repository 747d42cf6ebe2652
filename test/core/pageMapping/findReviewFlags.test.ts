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
    ['backwardOrder', { pageNumber: 9 }],
    ['unconfirmed', { basis: 'estimate' }],
    ['levelTooDeep', { level: 9 }],
    ['titleTooLong', { title: 'a'.repeat(256) }],
  ])('flags %s', (flag, change) => {
    expect(getFlags([FOUND_ENTRY, { ...FOUND_ENTRY, ...change }])).toEqual({ 1: flag });
  });

  it('flags only the first entry of each sequence without evidence', () => {
    const entries = buildGuesses(['i', 'ii', 3, 4].map((page, index) => [page, index + 1]));

    expect(getFlags(entries)).toEqual({ 0: 'unknownOffset', 2: 'unknownOffset' });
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
