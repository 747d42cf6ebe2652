import { sortByPage } from '@/core/outline/sortByPage';
import { buildItems, formatTree } from '@/test/support/outlineLines';

function sortLines(lines) {
  return formatTree(sortByPage(buildItems(lines)));
}

describe('sortByPage', () => {
  it('sorts every level and keeps children under their parent', () => {
    expect(sortLines(['B @10', '  B2 @12', '  B1 @11', 'A @1'])).toEqual([
      'A',
      'B',
      '  B1',
      '  B2',
    ]);
  });

  it('keeps the order of items on one page', () => {
    expect(sortLines(['Z @2', 'Y @2', 'X @1'])).toEqual(['X', 'Z', 'Y']);
  });

  it('keeps the position of an item without a page', () => {
    expect(sortLines(['C @3', 'N @none', 'A @1'])).toEqual(['A', 'N', 'C']);
  });
});
