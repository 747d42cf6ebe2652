import { buildItems, formatTree } from '@/test/support/outlineLines';

describe('buildItemsFromEntries', () => {
  it('links each item to its parent and numbers the siblings', () => {
    const items = buildItems(['A', '  A1', '  A2', 'B']);

    expect(items.map(({ parentId, position }) => [parentId, position])).toEqual([
      [null, 0],
      ['A', 0],
      ['A', 1],
      [null, 1],
    ]);
  });

  it('attaches a level jump to the preceding shallower item', () => {
    expect(formatTree(buildItems(['A', '    X', '      X1', '    Y']))).toEqual([
      'A',
      '  X',
      '    X1',
      '  Y',
    ]);
  });

  it('marks only the items that jump a level', () => {
    const items = buildItems(['A', '    X', '      X1', '  B']);

    expect(items.filter((item) => item.hasLevelJump).map((item) => item.id)).toEqual(['X']);
  });
});
