import { fixIssues } from '@/core/outline/issueFixes';
import { buildItems, formatTreeWithPages } from '@/test/support/outlineLines';

function fixLines(lines, kind) {
  const outline = fixIssues(buildItems(lines), kind, 40);
  return outline && formatTreeWithPages(outline);
}

describe('fixIssues', () => {
  it.each([
    ['missingTitle', ['A @1', '@2'], ['A @1']],
    ['missingTitle', ['A @1', '@2', '  @3'], ['A @1']],
    ['duplicateTitle', ['A @link', 'A @link'], ['A @link']],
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

describe('removing exact repeats', () => {
  const position = { pageNumber: 1, originalEntries: '/Dest [3 0 R /FitH 700]' };

  it.each([
    ['weight', 'A @1', { style: { isBold: true } }],
    ['colour', 'A @1', { style: { color: [1, 0, 0] } }],
    ['destination', 'A @1', { target: { kind: 'page', pageNumber: 1, position } }],
    ['address', 'A @link', { target: { kind: 'link', linkKind: 'web', address: 'mailto:a' } }],
  ])('keeps an item with another %s', (_, line, difference) => {
    const [first, second] = buildItems([line, line]);

    expect(fixIssues([first, { ...second, ...difference }], 'duplicateTitle', 40)).toBeNull();
  });
});
