import { createDocumentWithoutText, locateEntries } from '@/core/pageMapping/locateEntries';
import { Task } from '@/core/Task';

import { buildDocument, locateList, locateRows, locateTitles } from './locateSupport';

const PHYSICAL = { hasPhysicalPages: true };

function toFound(...pageNumbers) {
  return pageNumbers.map((pageNumber) => `${pageNumber} title`);
}

describe('locateEntries with printed pages', () => {
  it('finds the offset from the headings alone', async () => {
    const document = buildDocument(['', '', '# Tides', '', '# Waves']);

    expect(await locateList({ Tides: 1, 'A map': 2, Waves: 3 }, document)).toEqual([
      '3 title',
      '4 estimate',
      '5 title',
    ]);
  });

  it('finds the offset from titles that are set like the body text', async () => {
    const document = buildDocument(['', 'Tides', 'Waves', 'Dunes']);

    expect(await locateList({ Tides: 1, Waves: 2, Dunes: 3 }, document)).toEqual(toFound(2, 3, 4));
  });

  it('follows an offset that changes where pages are missing', async () => {
    const document = buildDocument(['# Tides', '# Waves', '# Dunes', '# Cliffs', '']);

    expect(
      await locateList({ Tides: 1, Waves: 2, Dunes: 4, Cliffs: 5, 'A map': 6 }, document),
    ).toEqual([...toFound(1, 2, 3, 4), '5 estimate']);
  });

  it('predicts pages in a scan with two printed pages on each page', async () => {
    const document = buildDocument(['# Tides', '# Waves', '', '', '# Dunes', '# Cliffs']);

    const pages = await locateList(
      { Tides: 2, Waves: 4, 'A map': 9, Dunes: 10, Cliffs: 12 },
      document,
    );

    expect(pages).toEqual([...toFound(1, 2), '4 estimate', ...toFound(5, 6)]);
  });

  it('estimates a page from the printed numbers if the title is not on it', async () => {
    const document = buildDocument(['', '', ''], { printedPages: [41, 42, 43] });

    expect(await locateList({ Tides: 42 }, document)).toEqual(['2 estimate']);
  });

  it('chooses among equal headings by the printed page', async () => {
    const document = buildDocument(['# Notes', '', '# Notes'], { printedPages: [11, 12, 13] });

    expect(await locateList({ Notes: 13 }, document)).toEqual(['3 title']);
  });

  it('chooses among equal headings by the link', async () => {
    const document = buildDocument(['# Notes', '', '# Notes']);

    expect(await locateRows([['Notes', null, 3]], document)).toEqual(['3 title']);
  });

  it('prefers a similar heading on the linked page to an identical one elsewhere', async () => {
    const document = buildDocument(['# Dunes', '# Dunes: a field guide']);

    expect(await locateRows([['Dunes', null, 2]], document)).toEqual(['2 title']);
  });

  it('corrects a page number that is out of date', async () => {
    const document = buildDocument(['# Tides', '', '# Waves', '# Dunes'], {
      printedPages: [1, 2, 3, 4],
    });

    expect(await locateList({ Tides: 1, Waves: 2, Dunes: 4 }, document)).toEqual(toFound(1, 3, 4));
  });

  it('prefers the page that has the title to the labelled one', async () => {
    const document = buildDocument(['', '', '# Tides'], { pageLabels: ['i', '1', '2'] });

    expect(await locateList({ Tides: 1 }, document)).toEqual(['3 title']);
  });

  it('returns the paragraph that starts with the title', async () => {
    const document = buildDocument(['Twice a month|Neap tides. These are weak'], {
      printedPages: [7],
    });

    const [{ block }] = await locateEntries(
      [{ title: 'Neap tides', printedPage: 7 }],
      document,
      new Task(),
    );

    expect(block).toBe(document.pages[0].blocks[1]);
  });

  it('locates a list in alphabetical order', async () => {
    const document = buildDocument(['', '# Waves', '# Tides', '', '# Dunes', '# Cliffs']);

    const pages = await locateList({ Cliffs: 5, Dunes: 4, Maps: 3, Tides: 2, Waves: 1 }, document);

    expect(pages).toEqual([...toFound(6, 5), '4 estimate', ...toFound(3, 2)]);
  });

  it('ignores an index page that is the only one to have the titles', async () => {
    const document = buildDocument(['# Claim|# Defence|# Reply', '', '', '']);

    expect(await locateList({ Claim: 2, Defence: 3, Reply: 4 }, document)).toEqual([
      '2 none',
      '3 none',
      '4 none',
    ]);
  });

  it('uses arabic and roman numbers as they are without evidence', async () => {
    const document = createDocumentWithoutText(20, null);

    expect(await locateList({ Preface: 'vii', Tides: 12 }, document)).toEqual([
      '7 none',
      '12 none',
    ]);
  });

  it('gives no page to a prefixed label without evidence', async () => {
    expect(await locateList({ Forms: 'A-1' }, createDocumentWithoutText(20, null))).toEqual([
      'null none',
    ]);
  });
});

describe('locateEntries with physical pages', () => {
  it('trusts the list, and not the labels, if the text has none of its titles', async () => {
    const document = createDocumentWithoutText(3, ['i', '1', '2']);

    expect(await locateList({ Tides: 2 }, document, PHYSICAL)).toEqual(['2 label']);
  });

  it('moves the entries whose titles are consistently elsewhere', async () => {
    const document = buildDocument(['# Tides', '# Waves', '', '# Dunes', '', '# Cliffs']);

    const pages = await locateList(
      { Tides: 1, Waves: 2, Dunes: 3, 'A map': 4, Cliffs: 5 },
      document,
      PHYSICAL,
    );

    expect(pages).toEqual([...toFound(1, 2, 4), '5 estimate', '6 title']);
  });

  it('keeps the page of a single entry whose title is elsewhere, as an estimate', async () => {
    const document = buildDocument(['# Tides', '', '# Waves', '# Dunes']);

    expect(await locateList({ Tides: 1, Waves: 2, Dunes: 4 }, document, PHYSICAL)).toEqual([
      '1 title',
      '2 estimate',
      '4 title',
    ]);
  });

  it('moves a repeated title with its neighbours, although its old page has it too', async () => {
    const document = buildDocument(['', '# Tides|# Notes', '# Waves|# Notes']);
    const rows = [
      ['Tides', 1],
      ['Notes', 1],
      ['Waves', 2],
      ['Notes', 2],
    ];

    expect(await locateRows(rows, document, PHYSICAL)).toEqual(toFound(2, 2, 3, 3));
  });

  it('confirms a renumbered title on its page', async () => {
    expect(await locateList({ '2.4 Notes': 1 }, buildDocument(['# 3.4 Notes']), PHYSICAL)).toEqual([
      '1 title',
    ]);
  });

  it('does not confirm another number while the listed one exists', async () => {
    const document = buildDocument(['# 1.9 Notes', '# 2.4 Notes']);

    expect(await locateList({ '2.4 Notes': 1 }, document, PHYSICAL)).toEqual(['1 estimate']);
  });
});

describe('locateEntries without pages', () => {
  it('locates the titles', async () => {
    const document = buildDocument(['', '# Tides', '', '# Waves']);

    expect(await locateTitles(['Tides', 'Waves'], document)).toEqual(toFound(2, 4));
  });

  it('gives repeated titles their headings in order', async () => {
    const document = buildDocument(['# Notes', '', '# Notes|# Notes']);

    expect(await locateTitles(['Notes', 'Notes', 'Notes'], document)).toEqual(toFound(1, 3, 3));
  });

  it('takes the first of two possible headings as an estimate', async () => {
    const document = buildDocument(['# Tides', '# Notes', '# Notes', '# Waves']);

    expect(await locateTitles(['Tides', 'Notes', 'Waves'], document)).toEqual([
      '1 title',
      '2 estimate',
      '4 title',
    ]);
  });

  it('prefers the headings to a summary page that repeats them', async () => {
    const document = buildDocument(['# Tides', '# Waves', '# Summary|# Tides|# Waves']);

    expect((await locateTitles(['Tides', 'Waves', 'Summary'], document))[0]).toBe('1 title');
  });

  it('estimates a misread title between its neighbours', async () => {
    const document = buildDocument(['# Tides', '# Breaking waves', '# Dunes']);

    expect(await locateTitles(['Tides', 'Breakinq waves', 'Dunes'], document)).toEqual([
      '1 title',
      '2 estimate',
      '3 title',
    ]);
  });

  it('estimates a title that is out of order', async () => {
    const document = buildDocument(['# Tides', '# Waves', '# Dunes']);

    expect(await locateTitles(['Dunes', 'Tides', 'Waves'], document)).toEqual([
      '3 estimate',
      ...toFound(1, 2),
    ]);
  });

  it('gives no page to a title that is not in the text', async () => {
    expect(await locateTitles(['Tides'], buildDocument(['# Waves']))).toEqual(['null none']);
  });
});
