import { buildContentPdf, formatTextObject, openText } from '@/test/fixtures/textPdfObjects';

describe('a cropped page', () => {
  it.each([
    [0, '1 0 0 1 40 660', 500, 680, 670],
    [90, '0 1 -1 0 50 50', 680, 500, undefined],
    [180, '-1 0 0 -1 480 60', 500, 680, 50],
    [270, '0 -1 1 0 470 670', 680, 500, undefined],
  ])(
    'is measured as displayed with /Rotate %d',
    async (rotation, textMatrix, width, height, destinationTop) => {
      const content = formatTextObject(`${textMatrix} Tm (Title) Tj`);
      const pageEntries = `/CropBox[10 20 510 700]/Rotate ${rotation}`;
      const text = await openText(buildContentPdf(content, { pageEntries }));

      const page = await text.readPageText(1);

      expect(page).toMatchObject({
        width,
        height,
        lines: [{ text: 'Title', left: 30, baseline: 40, fontSize: 10, destinationTop }],
      });
    },
  );
});
