import { createHeading, createParagraph, createSection } from '@/test/fixtures/documentText';
import { scanPages } from '@/test/support/detection';

async function findPrintedOrdinals(footers) {
  const { margins } = await scanPages(footers.map((text) => [createParagraph(), { text, y: 760 }]));
  return margins.map(({ printedOrdinal }) => printedOrdinal);
}

async function findTitles(pages) {
  const { headings } = await scanPages(pages);
  return headings.map((heading) => heading.title);
}

describe('analyzeMargins', () => {
  it.each([
    [['7', '8', '9'], 'arabic'],
    [['vii', 'viii', 'ix'], 'roman'],
    [['- 7 -', '- 8 -', '- 9 -'], 'arabic'],
    [['Rev 2, page 7 of 30', 'Rev 2, page 8 of 30', 'Rev 2, page 9 of 30'], 'arabic'],
    [['B−7', 'B−8', 'B−9'], 'prefix:B'],
    [['٧', '٨', '٩'], 'arabic'],
  ])('reads the page numbers %j', async (footers, sequence) => {
    expect(await findPrintedOrdinals(footers)).toEqual(
      [7, 8, 9].map((value) => ({ sequence, value })),
    );
  });

  it('ignores numbers that do not count the pages', async () => {
    expect(await findPrintedOrdinals(['1998', '1998', '42'])).toEqual([null, null, null]);
  });

  it('removes a running header, also on a page where its text changes', async () => {
    const pages = ['Tides', 'Tides', 'Tides', 'Waves'].map((text) =>
      createSection(text, 10, { y: 40 }),
    );

    expect(await findTitles(pages)).toEqual([]);
  });

  it('keeps chapter titles that differ only in their numbers', async () => {
    const titles = ['Chapter 1', 'Chapter 2', 'Chapter 3'];

    expect(await findTitles(titles.map((title) => createSection(title)))).toEqual(titles);
  });

  it('keeps only the first of the slides that share a title', async () => {
    const pages = ['Tides', 'Tides', 'Waves'].map((title) => createSection(title));

    expect(await findTitles(pages)).toEqual(['Tides', 'Waves']);
  });

  it('keeps a subheading that follows every chapter title', async () => {
    const pages = ['Tides', 'Waves', 'Dunes'].map((title) => [
      createHeading(title),
      createSection('Aims', 12),
    ]);

    expect(await findTitles(pages)).toEqual(['Tides', 'Aims', 'Waves', 'Aims', 'Dunes', 'Aims']);
  });

  it('keeps a heading that has a line number beside it', async () => {
    const titles = ['Tides', 'Waves', 'Dunes'];
    const pages = titles.map((title, index) => [
      createSection(title, 18, { y: 100 }),
      { text: String(1 + 30 * index), x: 20, y: 100, size: 8 },
    ]);

    expect(await findTitles(pages)).toEqual(titles);
  });
});
