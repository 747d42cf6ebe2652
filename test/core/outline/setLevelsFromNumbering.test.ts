import { setLevelsFromNumbering } from '@/core/outline/setLevelsFromNumbering';
import { buildItems, formatTree } from '@/test/support/outlineLines';

function nestLines(lines, itemIds = lines.map((line) => line.trim())) {
  return formatTree(setLevelsFromNumbering(buildItems(lines), new Set(itemIds)));
}

describe('setLevelsFromNumbering', () => {
  it('nests a flat list', () => {
    expect(nestLines(['1 A', '1.1 B', '1.1.1 C', '2 D'])).toEqual([
      '1 A',
      '  1.1 B',
      '    1.1.1 C',
      '2 D',
    ]);
  });

  it('nests a section under a chapter outside the selection', () => {
    expect(nestLines(['1 A', '1.1 B', '2 C', '2.1 D'], ['1.1 B'])).toEqual([
      '1 A',
      '  1.1 B',
      '2 C',
      '2.1 D',
    ]);
  });

  it('raises a chapter to the level of the previous one', () => {
    expect(nestLines(['1 A', '  2 B'], ['2 B'])).toEqual(['1 A', '2 B']);
  });

  it.each([
    [['Old', '  1 A', '    1.1 B', 'New', '  1 C', '    1.1 D']],
    [['1 A', '  1.1 B', '    Notes on B', '2 C']],
    [['Tides', '  Neap', 'Waves']],
  ])('keeps the unnumbered nesting of %j', (lines) => {
    expect(nestLines(lines)).toEqual(lines);
  });
});
