import { findBestMatch, toKeyedTitle } from '@/core/titles/titleMatching';

const LONG_TITLE = 'Why the highest tides of the year arrive within days of the two equinoxes';

function findTitle(title, candidates) {
  return findBestMatch(toKeyedTitle(title), candidates.map(toKeyedTitle))?.title;
}

describe('findBestMatch', () => {
  it.each([
    ['letter case and accents', 'Les marées', 'LES MAREES'],
    ['numbering', '3 Sandbanks', 'Chapter 3: Sandbanks'],
    ['a subtitle', 'Coastal dunes', 'Coastal dunes (a field guide)'],
    ['a misread letter', 'Measuring the currents', 'Measurinq the currents'],
    ['a subtitle after a short title', 'Dunes', 'Dunes: a field guide'],
    ['a subtitle without punctuation', 'Coastal dunes', 'Coastal dunes A field guide'],
    ['a cut in a long title', 'Why the highest tides of the year arr', LONG_TITLE],
    ['a misread letter in a short, numbered title', '2.1 Tides', '2.1 Tidcs'],
    ['a missing number', '2.1 Tides', 'Tides'],
    ['another numeral', 'Act 1', 'ACT I'],
    ['a label in place of a numbered title', '4 Harbours', 'Chapter Four'],
    ['a label with an unknown word', 'Dunes', 'Walk II: Dunes'],
    ['a label before an article', 'A Long Road', 'Walk I A Long Road'],
    ['a missing title', 'Chapter 4 Harbours', 'Chapter 4'],
  ])('matches despite %s', (_, title, heading) => {
    expect(findTitle(title, [heading])).toBe(heading);
  });

  it('prefers the identical title to an earlier one with the same words', () => {
    expect(findTitle('2.4 Notes', ['1.9 Notes', '2.4 Notes'])).toBe('2.4 Notes');
  });

  it('prefers the most similar of two misread titles', () => {
    const headings = ['Southern currents', 'Northern currcnts'];

    expect(findTitle('Northern currents', headings)).toBe('Northern currcnts');
  });

  it('tells apart numbers that have the same digits', () => {
    expect(findTitle('1.11 Notes', ['1.1.1 Notes', '1.11 Notes'])).toBe('1.11 Notes');
  });

  it.each([
    ['another title whose number has the same digits', '1.11 Tides', '1.1.1 Quantum gravity'],
    ['another title with the same number', '1.5 Tides', '1.5 metres of sand were lost'],
    ['a similar title with another number', '2.1 Northern currents', '2.2 Southern currents'],
    ['a prefix that ends inside a word', 'Colors', 'Color space checking'],
    ['a short first word', 'Color', 'Color Space Checking'],
    ['the first words of a sentence', 'Coastal dunes', 'Coastal dunes move with the wind'],
    ['another label', 'Chapter 4', 'Chapter 5'],
    ['the label of another division', 'Chapter 4 Harbours', 'Part 4'],
    ['a drop capital', 'A Long Road', 'A'],
    ['a bare number', '4 Harbours', '4'],
    ['text without letters or digits', '***', '—'],
  ])('rejects %s', (_, title, heading) => {
    expect(findTitle(title, [heading])).toBeUndefined();
  });
});
