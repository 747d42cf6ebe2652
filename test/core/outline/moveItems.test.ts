import { moveItemsDown, moveItemsUp, moveSubtree } from '@/core/outline/moveItems';
import { buildItems, formatTree } from '@/test/support/outlineLines';

const OUTLINE = buildItems(['A', '  A1', 'B', '  B1']);

describe('moveItemsUp and moveItemsDown', () => {
  it('moves a subtree above the previous subtree', () => {
    expect(formatTree(moveItemsUp(OUTLINE, new Set(['B'])))).toEqual(['B', '  B1', 'A', '  A1']);
  });

  it('moves a subtree below the next subtree', () => {
    expect(formatTree(moveItemsDown(OUTLINE, new Set(['A'])))).toEqual(['B', '  B1', 'A', '  A1']);
  });

  it.each([
    ['up', moveItemsUp, 'BCAEDF'],
    ['down', moveItemsDown, 'ADBCFE'],
  ])('moves each run of a selection %s past one sibling', (_, moveItems, expectedTitles) => {
    const outline = moveItems(buildItems([...'ABCDEF']), new Set('BCE'));

    expect(formatTree(outline).join('')).toBe(expectedTitles);
  });

  it('cannot move a first sibling up', () => {
    expect(moveItemsUp(OUTLINE, new Set(['B1']))).toEqual(OUTLINE);
  });

  it('cannot move a last sibling down', () => {
    expect(moveItemsDown(OUTLINE, new Set(['A1']))).toEqual(OUTLINE);
  });
});

describe('moveSubtree', () => {
  it('changes the levels of the descendants with the root', () => {
    expect(formatTree(moveSubtree(OUTLINE, 'A', { insertIndex: 4, level: 3 }))).toEqual([
      'B',
      '  B1',
      '    A',
      '      A1',
    ]);
  });

  it('rejects a target inside the moved subtree', () => {
    expect(() => moveSubtree(OUTLINE, 'A', { insertIndex: 1, level: 2 })).toThrow(RangeError);
  });

  it('rejects a level without a parent', () => {
    expect(() => moveSubtree(OUTLINE, 'B', { insertIndex: 0, level: 2 })).toThrow(RangeError);
  });

  it('clears the level jump of the moved item', () => {
    const outline = buildItems(['A', '    X']);

    expect(moveSubtree(outline, 'X', { insertIndex: 0, level: 1 })[0].hasLevelJump).toBeUndefined();
  });
});
