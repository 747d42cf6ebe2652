import { createPageTarget } from '@/core/outline/bookmark';
import { buildOutline, toStoredItems } from '@/core/outline/buildOutline';
import { buildItems, formatTree } from '@/test/support/outlineLines';

function buildStoredItems(parentIdById) {
  return Object.entries(parentIdById).map(([id, parentId], position) => ({
    id,
    parentId,
    position,
    draftId: 'draft',
    title: id,
    target: createPageTarget(1),
    collapsed: false,
  }));
}

describe('buildOutline', () => {
  it('does not depend on the stored order', () => {
    const outline = buildItems(['A', '  A1', '  A2', 'B']);

    expect(buildOutline(toStoredItems(outline).reverse())).toEqual(outline);
  });

  it('displays an item with a missing parent at the top level, with its children', () => {
    const outline = buildOutline(buildStoredItems({ A: null, B: 'missing', B1: 'B' }));

    expect(formatTree(outline)).toEqual(['A', 'B', '  B1']);
  });

  it('displays every item of a cycle at the top level', () => {
    const outline = buildOutline(buildStoredItems({ A1: 'A', A: 'B', B: 'A', C: 'C' }));

    expect(formatTree(outline)).toEqual(['A', '  A1', 'B', 'C']);
  });

  it('marks only the items whose own parent link is broken', () => {
    const outline = buildOutline(buildStoredItems({ A: 'A', A1: 'A', B: 'missing', C: null }));

    expect(outline.filter((node) => node.hasLevelJump).map(({ id }) => id)).toEqual(['A', 'B']);
  });
});

describe('toStoredItems', () => {
  it('leaves out the derived level', () => {
    expect(JSON.stringify(toStoredItems(buildItems(['A'])))).not.toContain('level');
  });
});
