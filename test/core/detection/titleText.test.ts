import { isCaption, separateNumbering } from '@/core/detection/titleText';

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
