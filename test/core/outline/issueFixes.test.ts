import { fixIssues } from '@/core/outline/issueFixes';
import { buildItems, formatTreeWithPages } from '@/test/support/outlineLines';

function fixLines(lines, kind) {
  const outline = fixIssues(buildItems(lines), kind, 40);
  return outline && formatTreeWithPages(outline);
}

describe('fixIssues', () => {
  it.each([
    ['missingTitle', ['A @1', '@2'], ['A @1']],
    ['pageOutOfRange', ['A @none', '  B @3'], ['A @3', '  B @3']],
    ['brokenHierarchy', ['A @1', '    B @2'], ['A @1', '  B @2']],
    ['duplicateTitle', ['A @1', 'A @1'], ['A @1']],
    ['backwardOrder', ['B @5', 'A @1'], ['A @1', 'B @5']],
  ])('fixes an unambiguous %s', (kind, lines, expectedLines) => {
    expect(fixLines(lines, kind)).toEqual(expectedLines);
  });

  it.each([
    ['an untitled item with children', 'missingTitle', ['@1', '  B @2']],
    ['a page past the end', 'pageOutOfRange', ['A @41']],
    ['one title on two pages', 'duplicateTitle', ['A @1', 'A @2']],
    ['a child before its parent', 'backwardOrder', ['A @5', '  B @2']],
  ])('offers no fix for %s', (_, kind, lines) => {
    expect(fixLines(lines, kind)).toBeNull();
  });
});
