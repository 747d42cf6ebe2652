import {
  canMoveDown,
  canMoveUp,
  moveItemDown,
  moveItemUp,
  moveSubtree,
} from '@/core/outline/moveItems';
import { buildItems, formatTree } from '@/test/support/outlineLines';

const OUTLINE = buildItems(['A', '  A1', 'B', '  B1']);

describe('moveItemUp and moveItemDown', () => {
  it('moves a subtree above the previous subtree', () => {
    expect(formatTree(moveItemUp(OUTLINE, 'B'))).toEqual(['B', '  B1', 'A', '  A1']);
  });

  it('moves a subtree below the next subtree', () => {
    expect(formatTree(moveItemDown(OUTLINE, 'A'))).toEqual(['B', '  B1', 'A', '  A1']);
  });

  it('cannot move a first sibling up', () => {
    expect(canMoveUp(OUTLINE, 'B1')).toBe(false);
  });

  it('cannot move a last sibling down', () => {
    expect(canMoveDown(OUTLINE, 'A1')).toBe(false);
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
