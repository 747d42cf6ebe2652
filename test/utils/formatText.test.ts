import { formatNumber } from '@/utils/formatText';

describe('formatNumber', () => {
  it.each([
    [0, '0'],
    [999, '999'],
    [1208, '1,208'],
    [100_000, '100,000'],
    [-1_234_567, '-1,234,567'],
  ])('formats %d as "%s"', (integer, expected) => {
    expect(formatNumber(integer)).toBe(expected);
  });
});
