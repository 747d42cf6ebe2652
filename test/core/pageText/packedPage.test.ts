import { type PackedPage, packPage, unpackPage } from '@/core/pageText/packedPage';
import type { PageText } from '@/core/pdf/text/types';
import { buildPage, createParagraph } from '@/test/fixtures/documentText';

function roundTripPage(page: PageText): PageText {
  return unpackPage(JSON.parse(JSON.stringify(packPage(page))) as PackedPage);
}

describe('packPage and unpackPage', () => {
  it('keep every member of a page', () => {
    const lines = [
      { text: '第1章 Tides', size: 15, isBold: true, color: 0x336699, headingLevel: 2 },
      { text: 'Plain *bold* plain\t12', font: 'Mono' as const },
    ];
    const page = { ...buildPage(lines, 7), isOcr: true };

    expect(roundTripPage(page)).toEqual(page);
  });

  it('keep a missing destinationTop missing', () => {
    const page = buildPage([{ text: 'Turned' }]);
    delete page.lines[0].destinationTop;

    expect(roundTripPage(page).lines[0].destinationTop).toBeUndefined();
  });

  it('round coordinates to a hundredth of a point', () => {
    expect(roundTripPage(buildPage([{ text: 'Tides', x: 72.126 }])).lines[0].left).toBe(72.13);
  });

  it('store a repeated style once', () => {
    expect(packPage(buildPage(createParagraph())).styles).toHaveLength(1);
  });
});
