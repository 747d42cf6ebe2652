import { applyPhysicalPages } from '@/core/pageMapping/applyPhysicalPages';

import { buildGuesses } from './buildGuesses';

describe('applyPhysicalPages', () => {
  it.each([
    ['puts a labelled entry on its listed page', [2, 9, 'label'], [2, 2, 'label']],
    ['trusts a page that had no evidence', [2, 2, 'none'], [2, 2, 'label']],
    ['keeps a title that was found on its listed page', [2, 2, 'title'], [2, 2, 'title']],
    ['doubts a title that was found on another page', [2, 9, 'title'], [2, 2, 'estimate']],
    ['leaves a roman page', ['ii', 4, 'label'], ['ii', 4, 'label']],
  ])('%s', (_, guess, expected) => {
    expect(applyPhysicalPages(buildGuesses([guess]))).toEqual(buildGuesses([expected]));
  });
});
