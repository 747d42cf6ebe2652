import { buildContentPdf, openText } from '@/test/fixtures/textPdfObjects';

async function readLinks(annotationEntries, pageEntries = '') {
  const annotation = `<</Subtype/Link/Rect[300 720 100 700]${annotationEntries}>>`;
  const text = await openText(
    buildContentPdf('', {
      pageCount: 2,
      pageEntries: `/Annots[${annotation}]${pageEntries}`,
      catalogEntries: '/Names<</Dests<</Names[(intro)[102 0 R/Fit]]>>>>',
    }),
  );
  return text.readPageLinks(1);
}

describe('readPageLinks', () => {
  it('returns the displayed rectangle and the target page', async () => {
    expect(await readLinks('/Dest[102 0 R/Fit]')).toEqual([
      { left: 100, top: 80, right: 300, bottom: 100, targetPageNumber: 2 },
    ]);
  });

  it('follows an action to a named destination', async () => {
    expect(await readLinks('/A<</S/GoTo/D(intro)>>')).toMatchObject([{ targetPageNumber: 2 }]);
  });

  it('rotates the rectangle with the page', async () => {
    expect(await readLinks('/Dest(intro)', '/Rotate 90')).toMatchObject([
      { left: 700, top: 100, right: 720, bottom: 300 },
    ]);
  });

  it('leaves out a link to the web', async () => {
    expect(await readLinks('/A<</S/URI/URI(https://example.com)>>')).toEqual([]);
  });
});
