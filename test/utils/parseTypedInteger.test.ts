import { parseTypedInteger } from '@/utils/parseTypedInteger';

describe('parseTypedInteger', () => {
  it.each([
    ['12', 12],
    [' 007 ', 7],
    ['+2', 2],
    ['-2', -2],
    ['−2', -2],
    ['-0', 0],
    ['١٢', 12],
    ['１２', 12],
  ])('parses %j as %i', (text, expected) => {
    expect(parseTypedInteger(text)).toBe(expected);
  });

  it.each(['', '-', '1.5', '1e3', '12a'])('rejects %j', (text) => {
    expect(parseTypedInteger(text)).toBeNull();
  });
});
