import { rateHeadings } from '@/core/detection/headings/rateHeadings';
import { Task } from '@/core/Task';
import { createHeading, createParagraph, createSection } from '@/test/fixtures/documentText';
import { scanPages } from '@/test/support/detection';

const CHAPTERS = ['Tides', 'Waves', 'Dunes', 'Cliffs', 'Reefs', 'Deltas'];

function createBook(createExtraLines = () => []) {
  return CHAPTERS.map((title, index) => [
    createSection(title),
    ...createExtraLines(title, index + 1),
  ]);
}

async function findTitles(pages, confidence = 'likely') {
  const { headings, body } = await scanPages(pages);
  const ratedHeadings = await rateHeadings(headings, body, pages.length, new Task());
  return ratedHeadings
    .filter((rated) => rated.confidence === confidence)
    .map(({ heading }) => heading.title);
}

describe('rateHeadings', () => {
  it.each([
    ['a recurring label', () => createSection('Returns', 10)],
    ['a large admonition', () => createSection('Warning', 14)],
    ['a theorem', (_, number) => createSection(`Lemma ${number} (Ebb)`, 10)],
    ['a formula', (_, number) => createSection(`δ(n, ${number}) > k`, 13)],
    ['a defined term', (title) => [createHeading(`show${title}`, 10), createParagraph({ x: 110 })]],
    ['a label in a figure', (title) => [createHeading(`Old ${title}`, 14, { x: 400, y: 500 })]],
    ['a letter of an index', (_, number) => createSection('ABCDEFG'[number], 14)],
    ['a numbered sentence', (title, number) => createSection(`${number}. Avoid ${title}.`, 11)],
    ['a list item', (title, number) => createSection(`${number}. ${title}`, 10, { isBold: false })],
  ])('does not accept %s', async (_, createLines) => {
    expect(await findTitles(createBook(createLines))).toEqual(CHAPTERS);
  });

  it('does not accept the lines of a title page, even in the style of the chapters', async () => {
    const titlePage = [
      createHeading('The Coast', 30),
      createHeading('Second edition', 18, { y: 400 }),
    ];

    expect(await findTitles([titlePage, ...createBook()])).toEqual(CHAPTERS);
  });

  it('accepts a preface in a style of its own', async () => {
    expect(await findTitles([createSection('Vorwort', 24), ...createBook()])).toContain('Vorwort');
  });

  it('accepts bold lines of the body size as the second level', async () => {
    const pages = createBook((title) => createSection(`Small ${title}`, 10));

    expect(await findTitles(pages)).toContain('Small Waves');
  });

  it('only offers a third level in a font that no other heading has', async () => {
    const pages = createBook((title) => [
      createSection(`Large ${title}`, 14),
      createSection(`Small ${title}`, 10, { font: 'Sans' }),
    ]);

    expect(await findTitles(pages, 'possible')).toContain('Small Waves');
  });

  it('accepts the numbered lines of a typescript', async () => {
    const titles = ['1. Scope', '1.1. Terms', '1.2. Units', '2. Gauges'];
    const paragraph = createParagraph({ font: 'Mono' });
    const pages = titles.map((text) => [paragraph, { text, font: 'Mono', gap: 12 }, paragraph]);

    expect(await findTitles(pages)).toEqual(titles);
  });

  it('accepts the bare chapter numbers of a novel', async () => {
    const pages = ['1', '2', '3'].flatMap((title) => [
      createSection(title, 20),
      createParagraph(),
      createParagraph(),
    ]);

    expect(await findTitles(pages)).toEqual(['1', '2', '3']);
  });

  it('does not accept the author on the cover in the style of the numbered chapters', async () => {
    const titles = CHAPTERS.map((title, index) => `${index + 1} ${title}`);
    const pages = ['The Harbour Office', ...titles].map((title) => createSection(title));

    expect(await findTitles(pages)).toEqual(titles);
  });

  it('accepts the bold lines of a double-spaced manuscript, which have no extra space', async () => {
    const paragraph = createParagraph({ gap: 11 });
    const pages = CHAPTERS.map((title) => [
      paragraph,
      createHeading(title, 10, { gap: 11 }),
      paragraph,
    ]);

    expect(await findTitles(pages)).toEqual(CHAPTERS);
  });
});
