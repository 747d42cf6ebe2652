import {
  createContentsPage,
  createHeading,
  createParagraph,
  createSection,
} from '@/test/fixtures/documentText';
import { scanPages } from '@/test/support/detection';

const TITLES = ['Tides', 'Waves', 'Dunes', 'Cliffs'];
const CHAPTERS = TITLES.map((title) => createSection(title));
const ROWS = TITLES.map((title, index) => ({ text: `${title}\t${index + 1}` }));

async function findEntryTitles(pages) {
  const { contents } = await scanPages(pages);
  return contents.map((entry) => entry.title);
}

async function findHeadingTitles(pages) {
  const blocks = (await scanPages(pages)).pages.flatMap((page) => page.blocks);
  return blocks.filter((block) => block.isHeading).map((block) => block.text);
}

describe('findContents', () => {
  it('finds contents that have no heading', async () => {
    expect(await findEntryTitles([ROWS, ...CHAPTERS])).toEqual(TITLES);
  });

  it('finds contents at the end of the book', async () => {
    expect(await findEntryTitles([...CHAPTERS, createContentsPage(ROWS)])).toEqual(TITLES);
  });

  it('finds contents whose pages follow the titles without leaders', async () => {
    const rows = ROWS.map(({ text }) => text.replace('\t', ' '));

    expect(await findEntryTitles([createContentsPage(rows), ...CHAPTERS])).toEqual(TITLES);
  });

  it('finds contents that have links in place of page numbers', async () => {
    const rows = TITLES.map((text, index) => ({ text, linkedPage: index + 2 }));

    expect(await findEntryTitles([createContentsPage(rows), ...CHAPTERS])).toEqual(TITLES);
  });

  it('trusts the heading of contents whose titles are not in the text', async () => {
    expect(await findEntryTitles([createContentsPage(ROWS), createParagraph()])).toEqual(TITLES);
  });

  it('includes a single entry on the next page', async () => {
    const contentsPages = [createContentsPage(ROWS.slice(0, 3)), [{ text: 'Cliffs ........ 4' }]];

    expect(await findEntryTitles([...contentsPages, ...CHAPTERS])).toEqual(TITLES);
  });

  it('ends where the pages start again under another heading', async () => {
    const figures = [createHeading('Kuvat'), { text: '1.1 A gauge\t1' }, { text: '2.1 A buoy\t2' }];

    expect(await findEntryTitles([createContentsPage([...ROWS, ...figures]), ...CHAPTERS])).toEqual(
      TITLES,
    );
  });

  it('prefers the detailed contents to the brief ones', async () => {
    const contentsPages = [createContentsPage(ROWS.slice(0, 3)), createContentsPage(ROWS)];

    expect(await findEntryTitles([...contentsPages, ...CHAPTERS])).toEqual(TITLES);
  });

  it('reads the index of a bundle without its tab and date columns', async () => {
    const cellRows = [
      ['Tab', 'Document', 'Date', 'Pages'],
      ['1', 'Claim', '3 March 2025', '2-3'],
      ['2', 'Defence', '9 April 2025', '4-4'],
      ['3', 'Reply', '1 May 2025', '5-5'],
    ];
    const lines = cellRows.flatMap((cells, rowIndex) =>
      cells.map((text, index) => ({ text, x: 72 + 120 * index, y: 150 + 24 * rowIndex })),
    );

    expect(
      await findEntryTitles([[createHeading('Index to the bundle'), lines], ...CHAPTERS]),
    ).toEqual(['Claim', 'Defence', 'Reply']);
  });

  it('reads contents that print the page first', async () => {
    const rows = TITLES.map((title, index) => ({ text: `${2 * index + 2}\t${title}`, right: 200 }));
    const pages = CHAPTERS.flatMap((chapter) => [chapter, createParagraph()]);

    expect(await findEntryTitles([createContentsPage(rows), ...pages])).toEqual(TITLES);
  });

  it('ignores a list of illustrations whose captions stand out', async () => {
    expect(await findEntryTitles([[createHeading('Illustrations'), ...ROWS], ...CHAPTERS])).toEqual(
      [],
    );
  });

  it('ignores a table of ascending numbers', async () => {
    const table = ['Calm\t1', 'Breeze\t2', 'Gale\t3'].map((text) => ({ text }));

    expect(await findEntryTitles([...CHAPTERS, table])).toEqual([]);
  });

  it('ignores an index of the headings', async () => {
    const titles = ['Bays', 'Cliffs', 'Dunes', 'Reefs', 'Waves', 'Tides'];
    const index = titles.map((title, pageIndex) => `${title}\t${pageIndex + 1}`).sort();
    const pages = [...titles.map((title) => createSection(title)), index.map((text) => ({ text }))];

    expect(await findEntryTitles(pages)).toEqual([]);
  });

  it.each([
    ['with', ROWS.map(({ text }) => text)],
    ['without', TITLES],
  ])('does not take large rows %s page numbers for headings', async (_, texts) => {
    const contentsPage = createContentsPage(texts.map((text) => createHeading(text, 14)));

    expect(await findHeadingTitles([contentsPage, ...CHAPTERS])).toEqual(['Contents', ...TITLES]);
  });

  it('continues past a footer that ends in a year', async () => {
    const firstPage = [...createContentsPage(ROWS), { text: 'Printed in\t1998', y: 700 }];
    const pages = [firstPage, [{ text: 'Reefs ........ 5' }], ...CHAPTERS, createSection('Reefs')];

    expect(await findEntryTitles(pages)).toEqual(expect.arrayContaining(['Tides', 'Reefs']));
  });

  it('ignores a table whose cells end in "x", which is also a roman page', async () => {
    const table = [1, 2, 3, 4].map(() => ({ text: 'Tides\tx' }));

    expect(await findEntryTitles([...CHAPTERS, table])).toEqual([]);
  });

  it('ignores the cells of a diagram under the label "Index"', async () => {
    const diagram = ['Index', 'a\t1', 'b\t2', 'c\t3'].map((text) => ({ text }));

    expect(await findEntryTitles([diagram, ...CHAPTERS])).toEqual([]);
  });

  it('does not take the heading "Index" for the first entry', async () => {
    expect(await findEntryTitles([[createHeading('Index'), ...ROWS], ...CHAPTERS])).toEqual(TITLES);
  });

  it('reads a page number that has a dot after it', async () => {
    const rows = ROWS.map(({ text }) => `${text.replace('\t', ' ........ ')}.`);

    expect(await findEntryTitles([createContentsPage(rows), ...CHAPTERS])).toEqual(TITLES);
  });
});
