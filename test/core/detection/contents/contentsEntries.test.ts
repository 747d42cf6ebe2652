import { createContentsPage, createParagraph, createSection } from '@/test/fixtures/documentText';
import { detectGroups, detectLines, scanPages } from '@/test/support/detection';

const CHAPTERS = [
  createSection('Tides'),
  createSection('Ebb', 14),
  createSection('Waves'),
  createSection('Swell', 14),
];

async function detectLevels(rows, pages = CHAPTERS) {
  const { contents } = await scanPages([createContentsPage(rows), ...pages]);
  return contents.map((entry) => entry.level);
}

describe('the entries of the contents', () => {
  const uniformChapters = ['Tides', 'Ebb', 'Waves', 'Swell'].map((title) => createSection(title));

  it.each([
    ['indentation', ['Tides\t1', '  Ebb\t2', 'Waves\t3', '  Swell\t4']],
    ['numbering', ['1 Tides\t1', '1.1 Ebb\t2', '2 Waves\t3', '2.1 Swell\t4']],
    ['weight', ['*Tides\t1', 'Ebb\t2', '*Waves\t3', 'Swell\t4']],
  ])('nests entries by %s', async (_, rows) => {
    expect(await detectLevels(rows, uniformChapters)).toEqual([1, 2, 1, 2]);
  });

  it('nests uniform entries by the sizes of their headings', async () => {
    expect(await detectLevels(['Tides\t1', 'Ebb\t2', 'Waves\t3', 'Swell\t4'])).toEqual([
      1, 2, 1, 2,
    ]);
  });

  it('puts the rows below a centred row without a page under it', async () => {
    const rows = ['Tides\t1', 'Waves\t2', { text: 'Sand', x: 280, gap: 12 }, 'Dunes\t3', 'Bars\t4'];
    const pages = [
      createSection('Tides'),
      createSection('Waves'),
      [...createSection('Sand'), ...createSection('Dunes')],
      createSection('Bars'),
    ];

    expect(await detectLevels(rows, pages)).toEqual([1, 1, 1, 2, 2]);
  });

  it('nests by weight at one indent of an indented list', async () => {
    const rows = ['*Tides\t1', 'Ebb\t2', '  Waves\t3', '*Swell\t4'];

    expect(await detectLevels(rows, uniformChapters)).toEqual([1, 2, 3, 1]);
  });

  it('keeps indented chapters in larger type beside an unnumbered row', async () => {
    const chapterRows = ['1. Ebb\t2', '2. Waves\t3', '3. Swell\t4'];
    const rows = ['Tides\t1', ...chapterRows.map((text) => ({ text, x: 88, size: 12 }))];

    expect(await detectLevels(rows, uniformChapters)).toEqual([1, 1, 1, 1]);
  });

  it('keeps right-aligned numbers on one level', async () => {
    const rows = ['  II. Tides\t1', 'III. Ebb\t2', '  IV. Waves\t3', '    V. Swell\t4'];

    expect(await detectLevels(rows, uniformChapters)).toEqual([1, 1, 1, 1]);
  });

  it('aligns a second contents page that has another width', async () => {
    const secondPage = [
      { text: 'Swell\t4', x: 88, right: 480 },
      { text: 'Dunes\t5', right: 480 },
      { text: 'Cliffs\t6', right: 480 },
    ];
    const pages = [secondPage, ...CHAPTERS, createSection('Dunes'), createSection('Cliffs')];

    expect(await detectLevels(['Tides\t1', '  Ebb\t2', 'Waves\t3'], pages)).toEqual([
      1, 2, 1, 2, 1, 1,
    ]);
  });

  it('gives a part without a page the page of its first chapter', async () => {
    const contentsPage = createContentsPage([
      'Part I Water',
      '  Tides\t1',
      '  Ebb\t2',
      '  Waves\t3',
    ]);

    expect(await detectLines([contentsPage, ...CHAPTERS])).toContain('Part I Water @2');
  });

  it('leaves out the summaries between the entries', async () => {
    const contentsPage = createContentsPage([
      'Tides\t1',
      'Why the sea rises',
      'Ebb\t2',
      'Waves\t3',
      'Swell\t4',
    ]);

    expect(await detectLines([contentsPage, ...uniformChapters])).toEqual([
      'Contents @1',
      'Tides @2',
      'Ebb @3',
      'Waves @4',
      'Swell @5',
    ]);
  });

  it('lists a chapter once if only its label stands out', async () => {
    const titles = ['Tides', 'Ebb', 'Waves'];
    const contentsPage = createContentsPage(
      titles.map((title, index) => `Chapter ${index + 1} ${title}\t${index + 2}`),
    );
    const chapters = titles.map((title, index) => [
      { text: `Chapter ${index + 1}`, size: 18 },
      { text: title, gap: 12 },
      createParagraph(),
    ]);

    expect(await detectLines([contentsPage, ...chapters])).toEqual([
      'Contents @1',
      'Chapter 1 Tides @2',
      'Chapter 2 Ebb @3',
      'Chapter 3 Waves @4',
    ]);
  });

  it('takes the letter case from the heading if the entry is in capitals', async () => {
    const contentsPage = createContentsPage(['TIDES\t1', 'EBB\t2', 'WAVES\t3']);

    expect(await detectLines([contentsPage, ...CHAPTERS])).toContain('Tides @2');
  });

  it('marks only an entry whose title is not on its page for review', async () => {
    const contentsPage = createContentsPage([
      'Tides\t1',
      'Ebb\t2',
      'Waves\t3',
      'Swell\t4',
      'A map\t5',
    ]);

    const { headings } = await detectGroups([contentsPage, ...CHAPTERS, createParagraph()]);

    expect(headings.filter((heading) => !heading.isTitleOnPage)).toMatchObject([
      { title: 'A map', printedPage: 5, pageNumber: 6, groupId: 'contents' },
    ]);
  });

  it('keeps an unnumbered chapter beside the chapters whose numbers hang in the margin', async () => {
    const rows = ['*1 Tides\t1', '*2 Ebb\t2', '*3 Waves\t3', '  *Swell\t4'];

    expect(await detectLevels(rows, uniformChapters)).toEqual([1, 1, 1, 1]);
  });

  it('leaves out a table on the page after the contents', async () => {
    const rows = ['Tides\t1', 'Ebb\t2', 'Waves\t3', 'Swell\t4'];
    const table = ['Gauges\t4', 'Buoys\t4', 'Beacons\t4'].map((text) => ({ text }));

    expect(await detectLevels(rows, [table, ...uniformChapters])).toHaveLength(4);
  });
});
