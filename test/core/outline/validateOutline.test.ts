import { getValidationState, validateOutline } from '@/core/outline/validateOutline';
import { buildItems } from '@/test/support/outlineLines';

function listIssues(lines) {
  return validateOutline(buildItems(lines), 40).map(({ severity, kind, itemId }) => [
    severity,
    kind,
    itemId,
  ]);
}

describe('validateOutline', () => {
  it('accepts the first and the last page, and equal pages', () => {
    expect(listIssues(['A @1', '  B @1', 'C @40'])).toEqual([]);
  });

  it('reports an empty title as an error', () => {
    expect(listIssues(['@1'])).toEqual([['error', 'missingTitle', '']]);
  });

  it.each(['0', '-3', '41', 'none'])('reports page %s as an error', (page) => {
    expect(listIssues([`A @${page}`])).toEqual([['error', 'pageOutOfRange', 'A']]);
  });

  it('reports a level jump as an error', () => {
    expect(listIssues(['A', '    B'])).toEqual([['error', 'brokenHierarchy', 'B']]);
  });

  it('warns of a repeated sibling title in any letter case', () => {
    expect(listIssues(['Été', '  X', 'éTÉ'])).toEqual([['warning', 'duplicateTitle', 'éTÉ']]);
  });

  it('accepts the same title under different parents', () => {
    expect(listIssues(['A', '  Summary', 'B', '  Summary'])).toEqual([]);
  });

  it('does not report empty titles as repeats', () => {
    expect(listIssues(['@1', '@2']).map(([, kind]) => kind)).not.toContain('duplicateTitle');
  });

  it('compares a page only with the item before it in depth-first order', () => {
    expect(listIssues(['A @1', '  B @20', 'C @5', 'D @6'])).toEqual([
      ['warning', 'backwardOrder', 'C'],
    ]);
  });

  it.each(['140', '0'])('reports only the error for page %s between valid pages', (page) => {
    expect(listIssues(['A @9', `B @${page}`, 'C @15'])).toEqual([['error', 'pageOutOfRange', 'B']]);
  });

  it('accepts a link between two pages', () => {
    expect(listIssues(['A @9', 'B @link', 'C @15'])).toEqual([]);
  });

  it('skips an item without a page in the order check', () => {
    expect(listIssues(['A @9', 'B @none', 'C @5'])).toContainEqual([
      'warning',
      'backwardOrder',
      'C',
    ]);
  });
});

describe('getValidationState', () => {
  it.each([
    ['ok', []],
    ['warnings', ['A @2', 'B @1']],
    ['errors', ['A @2', 'B @1', 'C @99']],
  ])('returns %s for %j', (expectedState, lines) => {
    expect(getValidationState(validateOutline(buildItems(lines), 40))).toBe(expectedState);
  });
});
