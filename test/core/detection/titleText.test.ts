import { isCaption, joinWrappedText, separateNumbering } from '@/core/detection/titleText';

describe('joinWrappedText', () => {
  it.each([
    ['Tides of the', 'north', 'Tides of the north'],
    ['Coastal sedi-', 'ments', 'Coastal sediments'],
    ['The Anglo-', 'Dutch survey', 'The Anglo-Dutch survey'],
    ['潮汐と', '海流', '潮汐と海流'],
  ])('joins "%s" and "%s"', (first, second, expected) => {
    expect(joinWrappedText(first, second)).toBe(expected);
  });
});

describe('isCaption', () => {
  it.each(['Figure 3. Dunes', 'Abb. 2: Watt', 'Table A-1', 'TABLE IV', '图3 潮汐'])(
    'accepts "%s"',
    (text) => {
      expect(isCaption(text)).toBe(true);
    },
  );

  it.each(['Table manners', 'Chapter 3'])('rejects "%s"', (text) => {
    expect(isCaption(text)).toBe(false);
  });
});

describe('separateNumbering', () => {
  it('inserts a space between a section number and its title', () => {
    expect(separateNumbering('2.1Tides')).toBe('2.1 Tides');
  });

  it('keeps a number with its unit', () => {
    expect(separateNumbering('2.5km of coast')).toBe('2.5km of coast');
  });
});
