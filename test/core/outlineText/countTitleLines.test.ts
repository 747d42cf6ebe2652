import { countTitleLines } from '@/core/outlineText/countTitleLines';

describe('countTitleLines', () => {
  it('counts titles with and without a page, in any script', () => {
    expect(countTitleLines('1 Tides 5\r\n\tWaves\n潮汐 9')).toBe(3);
  });

  it('leaves out blank lines, rules and lines with only a page', () => {
    expect(countTitleLines('\nTides\n5\n  \n-----\n')).toBe(1);
  });

  it('returns 0 for an empty text', () => {
    expect(countTitleLines('')).toBe(0);
  });
});
