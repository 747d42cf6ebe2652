import { locateParsedEntries } from '@/core/detection/locateParsedEntries';
import { Task } from '@/core/Task';
import { buildDocumentText, createParagraph, createSection } from '@/test/fixtures/documentText';

function locateList(pages, pagesByTitle, labels = null) {
  const entries = Object.entries(pagesByTitle).map(([title, printedPage]) => ({
    level: 1,
    title,
    printedPage,
  }));
  return locateParsedEntries(buildDocumentText(pages, labels), entries, new Task());
}

async function locatePages(pages, pagesByTitle, labels = null) {
  const locations = await locateList(pages, pagesByTitle, labels);
  return locations.map((location) => location?.pageNumber ?? null);
}

/** A null title gives a page of running text. */
function createPages(...titles) {
  return titles.map((title) => (title === null ? createParagraph() : createSection(title)));
}

function addPageNumbers(pages, firstNumber) {
  return pages.map((page, index) => [...page, { text: String(firstNumber + index), y: 760 }]);
}

describe('locateParsedEntries', () => {
  it('finds the offset from the headings alone', async () => {
    const pages = createPages(null, null, 'Tides', null, 'Waves');

    expect(await locatePages(pages, { Tides: 1, 'A map': 2, Waves: 3 })).toEqual([3, 4, 5]);
  });

  it('follows an offset that changes where pages are missing', async () => {
    const pages = createPages('Tides', 'Waves', 'Dunes', 'Cliffs', null);

    expect(
      await locatePages(pages, { Tides: 1, Waves: 2, Dunes: 7, Cliffs: 8, 'A map': 9 }),
    ).toEqual([1, 2, 3, 4, 5]);
  });

  it('leaves a page from the printed numbers unconfirmed if the title is not on it', async () => {
    const pages = addPageNumbers(createPages(null, null, null), 41);

    expect(await locateList(pages, { Tides: 42 })).toEqual([{ pageNumber: 2, isConfirmed: false }]);
  });

  it('counts back to an opening page that has no printed number', async () => {
    const pages = [...createPages(null, null), ...addPageNumbers(createPages(null, null), 42)];

    expect(await locatePages(pages, { Tides: 41 })).toEqual([2]);
  });

  it('uses the page labels', async () => {
    const pages = createPages(null, null, null);

    expect(await locatePages(pages, { Preface: 'ii', Data: 'A-1' }, ['i', 'ii', 'A-1'])).toEqual([
      2, 3,
    ]);
  });

  it('chooses among equal headings by the printed page', async () => {
    const pages = addPageNumbers(createPages('Exercises', null, 'Exercises'), 11);

    expect(await locatePages(pages, { Exercises: 13 })).toEqual([3]);
  });

  it('corrects a page number that is out of date', async () => {
    const pages = addPageNumbers(createPages('Tides', null, 'Waves', 'Dunes'), 1);

    expect(await locatePages(pages, { Tides: 1, Waves: 2, Dunes: 4 })).toEqual([1, 3, 4]);
  });

  it('confirms a title that starts a paragraph', async () => {
    const runInPage = [
      createParagraph(),
      { text: '*Neap tides.* These are the weakest', y: 302 },
      createParagraph(),
    ];
    const pages = addPageNumbers([createParagraph(), runInPage], 1);

    expect(await locateList(pages, { 'Neap tides': 2 })).toEqual([
      { pageNumber: 2, destinationTop: 500, isConfirmed: true },
    ]);
  });

  it('locates a list without page numbers by its titles', async () => {
    const pages = createPages(null, 'Tides', null, 'Waves');

    expect(await locatePages(pages, { Tides: null, Waves: null })).toEqual([2, 4]);
  });

  it('returns null where the text gives no evidence', async () => {
    expect(await locatePages([[], []], { Tides: 1 })).toEqual([null]);
  });
});
