import { resolveNumberings } from '@/core/numbering/resolveNumberings';

function getStyles(titles) {
  return resolveNumberings(titles).map((numbering) => numbering?.style);
}

function getValues(titles) {
  return resolveNumberings(titles).map(({ counters }) => counters[0]);
}

describe('resolveNumberings', () => {
  it('reads "I." after "H." as a letter', () => {
    expect(getValues(['H. Hail', 'I. Ice', 'J. Jets'])).toEqual([8, 9, 10]);
  });

  it('reads "I." before "II." as a roman numeral', () => {
    expect(getValues(['I. Facts', 'II. Law'])).toEqual([1, 2]);
  });

  it('reads a first "I." before "2." as the digit 1', () => {
    expect(getStyles(['I. Tides', '2. Waves', '3. Dunes'])).toEqual(['1.', '1.', '1.']);
  });

  it('keeps "I." before "1." as a roman numeral', () => {
    expect(getStyles(['I. Water', '1. Tides', '2. Waves'])).toEqual(['I.', '1.', '1.']);
  });
});
