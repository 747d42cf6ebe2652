import { createPageTarget, getPagePosition } from '@/core/outline/bookmark';
import { replaceItems } from '@/core/outline/replaceItems';
import { buildItems, formatTreeWithPages } from '@/test/support/outlineLines';

const [TIDES, ...OTHER_ITEMS] = buildItems(['Tides @5', 'Waves @9', 'Website @link']);
const STYLED_TIDES = { ...TIDES, target: createPageTarget(5, 700), style: { isBold: true } };

function replaceWith(lines) {
  return replaceItems([STYLED_TIDES, ...OTHER_ITEMS], buildItems(lines));
}

describe('replaceItems', () => {
  it.each(['Tides @5', 'Renamed @5'])('keeps the target and style for "%s"', (line) => {
    const { target, style } = STYLED_TIDES;

    expect(replaceWith([line, 'Waves @9'])[0]).toMatchObject({ target, style });
  });

  it('keeps the style of a row whose page changed', () => {
    expect(replaceWith(['Tides @6', 'Waves @9'])[0].style).toEqual({ isBold: true });
  });

  it('does not use the old position on a new page', () => {
    expect(getPagePosition(replaceWith(['Tides @6', 'Waves @9'])[0])).toBeUndefined();
  });

  it('keeps the link of a row without a page', () => {
    expect(formatTreeWithPages(replaceWith(['Website @none']))).toEqual(['Website @link']);
  });

  it('gives an unrelated list no style for sharing a page', () => {
    expect(replaceWith(['One @5', 'Two @20', 'Three @30'])[0].style).toBeUndefined();
  });
});
