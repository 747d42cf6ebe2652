import { toggleCollapsed } from '@/core/outline/collapseItems';
import { findDropTarget } from '@/core/outline/findDropTarget';
import { moveSubtree } from '@/core/outline/moveItems';
import { listVisibleRows } from '@/core/outline/visibleRows';
import { buildItems, formatTree } from '@/test/support/outlineLines';

const OUTLINE = buildItems(['A', '  A1', '  A2', 'B', '  B1']);
const EIGHT_LEVELS = Array.from({ length: 8 }, (_, index) => `${'  '.repeat(index)}L${index + 1}`);

function dropItem(outline, itemId, gapIndex, levelOffset) {
  const rows = listVisibleRows(outline);
  const draggedRowIndex = rows.findIndex(({ node }) => node.id === itemId);
  const target = findDropTarget(outline, rows, { draggedRowIndex, gapIndex, levelOffset });
  return target && formatTree(moveSubtree(outline, itemId, target));
}

describe('findDropTarget', () => {
  it('keeps the level without horizontal movement', () => {
    expect(dropItem(OUTLINE, 'A', 5, 0)).toEqual(['B', '  B1', 'A', '  A1', '  A2']);
  });

  it('nests at most one level below the previous row', () => {
    expect(dropItem(OUTLINE, 'A1', 5, 6)).toEqual(['A', '  A2', 'B', '  B1', '    A1']);
  });

  it('does not separate the next row from its parent', () => {
    expect(dropItem(OUTLINE, 'B', 2, 0)).toEqual(['A', '  A1', '  B', '    B1', '  A2']);
  });

  it('treats a gap among its own descendants as its current position', () => {
    expect(dropItem(OUTLINE, 'A', 2, 2)).toEqual(formatTree(OUTLINE));
  });

  it('changes only the level at its current position', () => {
    expect(dropItem(OUTLINE, 'B', 3, 1)).toEqual(['A', '  A1', '  A2', '  B', '    B1']);
  });

  it('drops after the hidden children of a collapsed row', () => {
    expect(dropItem(toggleCollapsed(OUTLINE, 'A'), 'B1', 1, 0)).toEqual([
      'A',
      '  A1',
      '  A2',
      '  B1',
      'B',
    ]);
  });

  it('limits a gap above the list to the first gap', () => {
    expect(dropItem(OUTLINE, 'B1', -4, 0)).toEqual(['B1', 'A', '  A1', '  A2', 'B']);
  });

  it('returns null where a descendant would pass level 8', () => {
    expect(dropItem(buildItems([...EIGHT_LEVELS, 'B', '  B1']), 'B', 7, 0)).toBeNull();
  });
});
