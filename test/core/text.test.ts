import { foldForSearch } from '@/core/text';

describe('foldForSearch', () => {
  it.each([
    ['Marées', 'MAREES'],
    ['Straße', 'strasse'],
    ['מַיִם', 'מים'],
    ['بَحْر', 'بحر'],
  ])('makes %s equal to %s', (first, second) => {
    expect(foldForSearch(first)).toBe(foldForSearch(second));
  });

  it('keeps the vowel signs of Devanagari', () => {
    expect(foldForSearch('काम')).not.toBe(foldForSearch('कम'));
  });
});
