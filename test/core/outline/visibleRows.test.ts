import { setAllCollapsed, toggleCollapsed } from '@/core/outline/collapseItems';
import { listMatchingRows, listVisibleRows } from '@/core/outline/visibleRows';
import { buildItems } from '@/test/support/outlineLines';

const OUTLINE = buildItems(['Food', '  Drinks', '    Café', '    Tea', 'Sport', '  Rowing']);

function getTitles(rows) {
  return rows.map(({ node }) => node.title);
}

describe('listVisibleRows', () => {
  it('hides all descendants of a collapsed item', () => {
    expect(getTitles(listVisibleRows(toggleCollapsed(OUTLINE, 'Food')))).toEqual([
      'Food',
      'Sport',
      'Rowing',
    ]);
  });
});

describe('listMatchingRows', () => {
  it('lists a match with its ancestors, ignoring case and accents', () => {
    expect(getTitles(listMatchingRows(OUTLINE, 'CAFE'))).toEqual(['Food', 'Drinks', 'Café']);
  });

  it('finds items under collapsed ancestors', () => {
    expect(getTitles(listMatchingRows(setAllCollapsed(OUTLINE, true), 'row'))).toEqual([
      'Sport',
      'Rowing',
    ]);
  });

  it('marks the ancestors that do not match as context', () => {
    expect(listMatchingRows(OUTLINE, 'tea').map((row) => row.isContext)).toEqual([
      true,
      true,
      false,
    ]);
  });
});
