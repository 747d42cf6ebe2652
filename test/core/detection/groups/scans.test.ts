import { createParagraph } from '@/test/fixtures/documentText';
import { createCenteredLine, detectLines, OCR_PAGE } from '@/test/support/detection';

const TEXT = createParagraph();

function buildPages(titles, text = TEXT) {
  return titles.flatMap((title) => [
    [text],
    [text],
    [text, createCenteredLine(title, { gap: 24 }), text],
    [text],
  ]);
}

describe('the headings of a scan', () => {
  it('are found in double-spaced text beside single-spaced tables', async () => {
    const tablePage = Array.from({ length: 50 }, (_, row) => ({ text: `${row} 0.${row}` }));
    const pages = buildPages(['Tides', 'Waves', 'Dunes'], createParagraph({ gap: 12 }));

    expect(await detectLines([...pages, tablePage], OCR_PAGE)).toEqual([
      'Tides @3',
      'Waves @7',
      'Dunes @11',
    ]);
  });

  it('leave out misread formulas in the style of the titles', async () => {
    const pages = buildPages(['Tides', 'Waves', 'Dunes', 'Fab 2wy ey Qn']);

    expect(await detectLines(pages, OCR_PAGE)).toEqual(['Tides @3', 'Waves @7', 'Dunes @11']);
  });

  it('keep a title in capitals with one misread letter', async () => {
    const pages = buildPages(['TIDES', 'WAVES', 'DUNES', 'BREAKWAT2RS']);

    expect(await detectLines(pages, OCR_PAGE)).toContain('BREAKWAT2RS @15');
  });
});
