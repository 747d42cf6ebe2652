import { shiftPages } from '@/core/outline/shiftPages';
import { buildItems, formatTreeWithPages } from '@/test/support/outlineLines';

const OUTLINE = buildItems(['A @1', 'B @none', 'C @9']);

describe('shiftPages', () => {
  it('shifts only the given items that have a page', () => {
    expect(formatTreeWithPages(shiftPages(OUTLINE, new Set(['B', 'C']), 2))).toEqual([
      'A @1',
      'B @none',
      'C @11',
    ]);
  });

  it('does not clamp a page', () => {
    expect(shiftPages(OUTLINE, new Set(['A']), -3)[0].target.pageNumber).toBe(-2);
  });
});
