import { createPageTarget, getPagePosition } from '@/core/outline/bookmark';
import {
  appendItems,
  deleteItems,
  insertChildItem,
  insertItemAfter,
  insertItemByPage,
  setItemPage,
} from '@/core/outline/editItems';
import { buildItems, formatTree } from '@/test/support/outlineLines';

const OUTLINE = buildItems(['A @1', '  A1 @5', '  A2 @9', 'B @20']);

function buildNewItem(pageNumber) {
  return buildItems([`New @${pageNumber}`])[0];
}

describe('insertItemAfter', () => {
  it('inserts after the whole subtree, at the same level', () => {
    expect(formatTree(insertItemAfter(OUTLINE, 'A', buildNewItem(1)))).toEqual([
      'A',
      '  A1',
      '  A2',
      'New',
      'B',
    ]);
  });
});

describe('insertChildItem', () => {
  it('inserts the last child', () => {
    expect(formatTree(insertChildItem(OUTLINE, 'A', buildNewItem(1)))).toEqual([
      'A',
      '  A1',
      '  A2',
      '  New',
      'B',
    ]);
  });
});

describe('insertItemByPage', () => {
  it('ignores a sibling that is elsewhere in the page order', () => {
    expect(formatTree(insertItemByPage(OUTLINE, 'B', buildNewItem(7)))).toEqual([
      'A',
      '  A1',
      '  New',
      '  A2',
      'B',
    ]);
  });

  it('takes the level of a sibling that ends at the insertion index', () => {
    expect(formatTree(insertItemByPage(OUTLINE, 'A2', buildNewItem(12)))).toEqual([
      'A',
      '  A1',
      '  A2',
      '  New',
      'B',
    ]);
  });
});

describe('appendItems', () => {
  it('refuses to exceed 50,000 items and names the limit', () => {
    const fullOutline = new Array(50_000).fill(buildNewItem(1));

    expect(() => appendItems(fullOutline, [buildNewItem(2)])).toThrow('at most 50,000 bookmarks');
  });
});

describe('deleteItems', () => {
  it('deletes the descendants too', () => {
    expect(formatTree(deleteItems(OUTLINE, new Set(['A'])))).toEqual(['B']);
  });

  it('renumbers the remaining siblings', () => {
    expect(deleteItems(OUTLINE, new Set(['A1']))[1]).toMatchObject({ id: 'A2', position: 0 });
  });
});

describe('setItemPage', () => {
  const outline = [{ ...buildNewItem(3), target: createPageTarget(3, 700) }];

  it('does not use the position after the page changes', () => {
    expect(getPagePosition(setItemPage(outline, 'New', 4)[0])).toBeUndefined();
  });

  it('uses the position again when the page changes back', () => {
    const [node] = setItemPage(setItemPage(outline, 'New', 4), 'New', 3);

    expect(getPagePosition(node).top).toBe(700);
  });
});
