import { resolveNumberings } from '@/core/numbering/resolveNumberings';

function getStyles(titles) {
  return resolveNumberings(titles).map((numbering) => numbering?.style);
}

describe('resolveNumberings', () => {
  it('reads a first "I." before "2." as the digit 1', () => {
    expect(getStyles(['I. Tides', '2. Waves', '3. Dunes'])).toEqual(['1.', '1.', '1.']);
  });

  it('keeps "I." before "1." as a roman numeral', () => {
    expect(getStyles(['I. Water', '1. Tides', '2. Waves'])).toEqual(['I.', '1.', '1.']);
  });
});
