import { createPageTarget } from '@/core/outline/bookmark';
import { formatDestination } from '@/core/pdf/outline/formatDestination';
import { assembleBook, formatPage } from '@/test/fixtures/pdfObjects';
import { inspectFile } from '@/test/support/pdfEngine';

const ENTRY = { level: 1, title: 'A', target: createPageTarget(2) };

describe('formatDestination', () => {
  it('ignores destinationTop in the fitPage mode', async () => {
    const pdf = await inspectFile(assembleBook());

    expect(formatDestination(pdf, { ...ENTRY, target: createPageTarget(2, 500) }, 'fitPage')).toBe(
      '[4 0 R/Fit]',
    );
  });

  it.each([
    ['the heading', '', 512.3456, 'null 512.35'],
    ['the top of the inherited /MediaBox', '', undefined, 'null 800'],
    ['the top of the /CropBox', '/CropBox[10 20 500 700]', undefined, 'null 700'],
    ['the top for a heading above the page', '', 10_000, 'null 800'],
    ['the left edge after a quarter turn', '/Rotate 90/CropBox[10 20 500 700]', 300, '10 20'],
    [
      'the bottom edge after a half turn',
      '/Rotate 180/CropBox[10 20 500 700]',
      undefined,
      'null 20',
    ],
    ['the right edge after three quarter turns', '/Rotate -90', undefined, '600 800'],
  ])(
    'opens at %s in the keepZoom mode',
    async (_description, pageEntries, destinationTop, expectedPosition) => {
      const pdf = await inspectFile(assembleBook({ 4: formatPage(pageEntries) }));

      expect(
        formatDestination(
          pdf,
          { ...ENTRY, target: createPageTarget(2, destinationTop) },
          'keepZoom',
        ),
      ).toBe(`[4 0 R/XYZ ${expectedPosition} null]`);
    },
  );
});
