import { createPageTarget, getPageNumber } from '@/core/outline/bookmark';
import { mergeItems } from '@/core/outline/mergeItems';
import { buildItems, formatTree } from '@/test/support/outlineLines';

function mergeLines(lines, newLines, exampleId = null) {
  return formatTree(mergeItems(buildItems(lines), buildItems(newLines), exampleId));
}

function buildItemsWithTops(lines, tops) {
  return buildItems(lines).map((node, index) => ({
    ...node,
    target: createPageTarget(getPageNumber(node), tops[index]),
  }));
}

describe('the order of merged items', () => {
  it('follows the pages', () => {
    expect(mergeLines(['B @5', 'D @9'], ['A @1', 'C @7', 'E @12'])).toEqual([...'ABCDE']);
  });

  it('follows the tops within a page', () => {
    const outline = buildItemsWithTops(['B @5'], [400]);
    const newNodes = buildItemsWithTops(['A @5', 'C @5'], [700, 100]);

    expect(formatTree(mergeItems(outline, newNodes, null))).toEqual([...'ABC']);
  });

  it('follows the new list across the columns of a page', () => {
    const outline = buildItemsWithTops(['Right @5'], [700]);
    const newNodes = buildItemsWithTops(['Left @5', 'Right @5'], [100, 700]);

    expect(formatTree(mergeItems(outline, newNodes, null))).toEqual(['Left', 'Right']);
  });

  it('ignores an existing page that is out of order', () => {
    const lines = ['A @2', 'C @9', 'D @12', 'Cover @1'];

    expect(mergeLines(lines, ['B @5'])).toEqual([...'ABCD', 'Cover']);
  });

  it('puts an item without a page after the item before it', () => {
    expect(mergeLines(['A @1', 'D @9'], ['B @5', 'C @none'])).toEqual([...'ABCD']);
  });
});

describe('a merged duplicate', () => {
  it('is recognized without its numbering and letter case', () => {
    expect(mergeLines(['Tides @5'], ['1.2 TIDES @5'])).toEqual(['Tides']);
  });

  it('is recognized by its top after a rename', () => {
    const outline = buildItemsWithTops(['Renamed @5'], [400]);

    expect(mergeItems(outline, buildItemsWithTops(['Tides @5'], [400]), null)).toEqual(outline);
  });

  it('is not a title that differs only in its number', () => {
    expect(mergeLines(['Rule 12 @5'], ['Rule 13 @5'])).toEqual(['Rule 12', 'Rule 13']);
  });

  it('is not the same title on another page', () => {
    expect(mergeLines(['Summary @5'], ['Summary @9'])).toEqual(['Summary', 'Summary']);
  });
});

describe('the level of a merged item', () => {
  it('is that of the example', () => {
    expect(mergeLines(['I @1', '  R1 @2', 'II @5'], ['R2 @3', 'R3 @6'], 'R1')).toEqual([
      'I',
      '  R1',
      '  R2',
      'II',
      '  R3',
    ]);
  });

  it('is that of its duplicate sibling if there is no example', () => {
    expect(mergeLines(['I @1', '  R2 @3'], ['R1 @2', 'R2 @3'])).toEqual(['I', '  R1', '  R2']);
  });

  it('is the top level before the first possible parent', () => {
    expect(mergeLines(['I @5', '  R3 @6'], ['R1 @1', 'R2 @2'], 'R3')).toEqual([
      'R1',
      'R2',
      'I',
      '  R3',
    ]);
  });

  it('makes a chapter the parent of the sections from its page on', () => {
    expect(mergeLines(['I @1', '  A @2', '  B @5'], ['II @5'], 'I')).toEqual([
      'I',
      '  A',
      'II',
      '  B',
    ]);
  });
});
