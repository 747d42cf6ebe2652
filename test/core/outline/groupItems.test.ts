import { groupItems } from '@/core/outline/groupItems';
import { buildItems, formatTree, formatTreeWithPages } from '@/test/support/outlineLines';

function groupLines(lines, itemIds) {
  return groupItems(buildItems(lines), new Set(itemIds), buildItems(['New @1'])[0]);
}

describe('groupItems', () => {
  it('gives the heading the first page of its group', () => {
    const outline = groupLines(['A @link', 'B @7'], ['A', 'B']);

    expect(formatTreeWithPages(outline)).toEqual(['New @7', '  A @link', '  B @7']);
  });

  it('leaves an item between the grouped ones outside the group', () => {
    expect(formatTree(groupLines(['A', 'B', 'C'], ['A', 'C']))).toEqual(['New', '  A', '  C', 'B']);
  });

  it('puts the heading on the shallowest level of the group', () => {
    const outline = groupLines(['A', '  A1', 'B'], ['A1', 'B']);

    expect(formatTree(outline)).toEqual(['A', 'New', '  A1', '  B']);
  });

  it('refuses to create a ninth level', () => {
    const chain = Array.from({ length: 8 }, (_, index) => `${'  '.repeat(index)}L${index + 1}`);

    expect(() => groupLines(chain, ['L1'])).toThrow('at most 8 levels');
  });
});
