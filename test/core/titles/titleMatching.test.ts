import { findBestMatch, toKeyedTitle } from '@/core/titles/titleMatching';

function findTitle(title, candidates) {
  return findBestMatch(toKeyedTitle(title), candidates.map(toKeyedTitle))?.title;
}

describe('findBestMatch', () => {
  it.each([
    ['letter case and accents', 'Les marées', 'LES MAREES'],
    ['numbering', '3 Sandbanks', 'Chapter 3: Sandbanks'],
    ['a subtitle', 'Coastal dunes', 'Coastal dunes (a field guide)'],
    ['a misread letter', 'Measuring the currents', 'Measurinq the currents'],
    ['a missing title', 'Chapter 4 Harbours', 'Chapter 4'],
  ])('matches despite %s', (_, title, heading) => {
    expect(findTitle(title, [heading])).toBe(heading);
  });

  it('prefers the identical title to an earlier one with the same words', () => {
    expect(findTitle('2.4 Notes', ['1.9 Notes', '2.4 Notes'])).toBe('2.4 Notes');
  });

  it('rejects a similar title with another section number', () => {
    expect(findTitle('2.1 Northern currents', ['2.2 Southern currents'])).toBeUndefined();
  });
});
