import { createRange } from '@/core/collections';
import { getPageOrdinal } from '@/core/outlineText/printedPage';
import { findNumberedPages, parsePageLabels } from '@/core/pageMapping/location/findNumberedPages';

function findPages(printedPages, pageLabels) {
  const ordinals = printedPages.map(getPageOrdinal);
  const pages = findNumberedPages(ordinals, parsePageLabels(pageLabels.map(String)));
  return ordinals.map((ordinal) => pages.get(ordinal) ?? null);
}

describe('findNumberedPages', () => {
  it('finds each kind of printed page', () => {
    expect(findPages(['ii', 2, 'A-1'], ['Cover', 'I', 'II', 1, 2, 'A.1'])).toEqual([3, 5, 6]);
  });

  it('takes labels that equal the physical numbers for no evidence', () => {
    expect(findPages([2], createRange(1, 5))).toEqual([null]);
  });

  it('prefers the main text to covers with the same labels', () => {
    expect(findPages([1, 2], [1, 2, 'i', ...createRange(1, 20)])).toEqual([4, 5]);
  });

  it('follows labels that restart in a second volume', () => {
    expect(findPages([1, 15, 1], [...createRange(1, 20), ...createRange(1, 20)])).toEqual([
      1, 15, 21,
    ]);
  });

  it('counts back to an opening page that has no number', () => {
    expect(findPages([41], ['', '', 42, 43])).toEqual([2]);
  });

  it('counts page 0 and negative pages back from page 1', () => {
    expect(findPages([-2, 0, 1], ['i', 'ii', 'iii', 1, 2])).toEqual([1, 3, 4]);
  });

  it('ignores labels that would put the list out of order', () => {
    expect(findPages([2, 7, 9], [...createRange(6, 10), ...createRange(1, 5)])).toEqual([
      null,
      null,
      null,
    ]);
  });

  it('ignores labels that would put the list out of range', () => {
    expect(findPages([2, 16, 30], createRange(15, 22))).toEqual([null, null, null]);
  });

  it('ignores the labels of merged files for a list that counts through them', () => {
    expect(findPages([2, 9, 14], [...createRange(1, 8), ...createRange(1, 20)])).toEqual([
      null,
      null,
      null,
    ]);
  });

  it('keeps the labels if one page of several is misprinted', () => {
    expect(findPages([1, 2, 300, 4], ['i', ...createRange(1, 5)])).toEqual([2, 3, null, 5]);
  });
});
