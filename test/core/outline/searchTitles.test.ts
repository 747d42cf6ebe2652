import { findMatchRanges } from '@/core/outline/searchTitles';

describe('findMatchRanges', () => {
  it.each([
    ['Tide to tide', 'TIDE', ['Tide', 'tide']],
    ['Große Wellen', 'wel', ['Wel']],
    ['Cafe\u0301 au lait', 'café', ['Cafe\u0301']],
    ['🌊 ﬁrst', 'fi', ['ﬁ']],
    ['Tides', ' ', []],
  ])('finds in "%s" the text that matches "%s"', (title, query, expectedTexts) => {
    const texts = findMatchRanges(title, query).map(({ start, end }) => title.slice(start, end));

    expect(texts).toEqual(expectedTexts);
  });
});
