import { parseLines } from '../parseLines';

describe('a parent without a page, above one indented child', () => {
  it.each([
    ['is a year', '2019', '2020'],
    ['ends in a year', 'Accounts for 2019', 'Budget for 2021'],
    ['ends in a counter', 'Box 1', 'Box 2'],
    ['ends in a preposition', 'Signing in', 'Cleaning'],
    ['is a long chapter title', 'Chapter 1 Rocks', 'Chapter 2 Soils of the Northern Uplands'],
  ])('keeps its title if that %s', (_, first, second) => {
    expect(parseLines([first, '  Report 1', second, '  Report 25'])).toEqual([
      `${first} @none`,
      '  Report @1',
      `${second} @none`,
      '  Report @25',
    ]);
  });

  it('keeps a child that is a name', () => {
    expect(parseLines(['Witnesses', '\tA. Sample 5', 'Experts', '\tP. Example 19'])).toEqual([
      'Witnesses @none',
      '  A. Sample @5',
      'Experts @none',
      '  P. Example @19',
    ]);
  });
});

describe('a parent with a page', () => {
  it('keeps one that looks like a year', () => {
    expect(parseLines(['Cloth 1987', '  Wool 1990', 'Timber 2140'])[0]).toBe('Cloth @1987');
  });

  it('keeps one that is out of order', () => {
    expect(parseLines(['Seas 11', '  Tides 12', 'Plates 9', '  Reef 4'])[2]).toBe('Plates @9');
  });
});
