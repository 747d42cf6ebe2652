import { omitLineNumbers } from '@/core/pageText/omitLineNumbers';
import { decodeLatin1 } from '@/core/pdf/bytes';
import { buildTextPdf, type FixtureText } from '@/test/fixtures/textPdf';
import { openText } from '@/test/fixtures/textPdfObjects';

const TITLES = ['Facts', 'Argument', 'Remedy', 'Costs', 'Service', 'Exhibits'];
const PROSE = 'the tide carries sand along the open coast and leaves it in long low';
const VERSE = 'The tide goes out, the tide comes in;';

const getBaseline = (index: number) => 100 + 20 * index;
const repeatText = (text: string, length: number) => Array.from({ length }, () => text);

function createRows(texts: string[]): FixtureText[] {
  return texts.map((text, index) => ({ text, y: getBaseline(index) }));
}

/** One number for each `step` of `rowCount` rows, in the left margin unless `x` is given. */
function createNumbers(rowCount: number, { step = 1, prefix = '', x = 36, size = 11 } = {}) {
  return Array.from({ length: rowCount / step }, (_, index): FixtureText => {
    const value = (index + 1) * step;
    return { text: `${prefix}${value}`, x, y: getBaseline(value - 1), size };
  });
}

/** Shows each number just before its row, so that both are extracted as one line. */
function createNumberedRows(texts: string[], options = {}): FixtureText[] {
  const numbers = createNumbers(texts.length, options);
  return createRows(texts).flatMap((row, index) => [numbers[index], row]);
}

async function openPages(pages: FixtureText[][]) {
  return openText(decodeLatin1(await buildTextPdf(pages)));
}

async function readFirstPage(...pages: FixtureText[][]) {
  return (await omitLineNumbers(await openPages(pages)).readPageText(1)).lines;
}

async function readFirstPageTexts(...pages: FixtureText[][]) {
  return (await readFirstPage(...pages)).map((line) => line.text);
}

describe('omitLineNumbers', () => {
  const prose = repeatText(PROSE, 10);
  const verse = repeatText(VERSE, 15);

  it.each([
    ['at the start of each line', createNumberedRows(prose)],
    ['at the right margin', createNumberedRows(prose, { x: 560 })],
    ['that are separate lines', [...createRows(prose), ...createNumbers(10)]],
  ])('removes numbers %s', async (_, page) => {
    expect(await readFirstPageTexts(page)).toEqual(prose);
  });

  it('removes the number of every fifth line', async () => {
    const page = [...createRows(verse), ...createNumbers(15, { step: 5, x: 450 })];

    expect(await readFirstPageTexts(page)).toEqual(verse);
  });

  it('removes small labelled numbers that most pages of verse have', async () => {
    const page = createNumberedRows(verse, { prefix: 'TLN ', size: 7, x: 20 });

    expect(await readFirstPageTexts(page, page, createRows(prose))).toEqual(verse);
  });

  it('removes the numbers of a page without prose if other pages have line numbers', async () => {
    const sections = TITLES.map((title, index) => `${index + 1} ${title}`);

    const texts = await readFirstPageTexts(createNumberedRows(sections), createNumberedRows(prose));

    expect(texts).toEqual(sections);
  });

  it('gives a short line the position and font of its remaining text', async () => {
    const page = createNumberedRows([...prose, 'I'], { size: 7 });

    expect((await readFirstPage(page)).at(-1)).toMatchObject({ text: 'I', left: 72, fontSize: 11 });
  });

  it('keeps the numbers of a list that fills every page', async () => {
    const page = createNumberedRows(TITLES);

    expect(await readFirstPageTexts(page, page, page)).toContain('2 Argument');
  });

  it('keeps small section numbers that every page has in its margin', async () => {
    const page = createNumberedRows(TITLES, { size: 7 });

    expect(await readFirstPageTexts(page, page, page)).toContain('2 Argument');
  });

  it('keeps the small numbers of many footnotes', async () => {
    const paragraph = [450, 465].map((y) => ({ text: PROSE, x: 36, y }));
    const page = [...paragraph, ...createNumberedRows(verse, { size: 7 })];

    expect(await readFirstPageTexts(page, page, page)).toContain(`2 ${VERSE}`);
  });

  it('keeps the numbers of paragraphs that wrap', async () => {
    const numbers = createNumbers(5).map((number, index) => ({
      ...number,
      y: getBaseline(2 * index),
    }));

    expect(await readFirstPageTexts([...createRows(prose), ...numbers])).toContain('2');
  });

  it('keeps section numbers that are not where other pages have line numbers', async () => {
    const sections = createNumberedRows(TITLES, { x: 52 });

    expect(await readFirstPageTexts(sections, createNumberedRows(prose))).toContain('2 Argument');
  });

  it.each([1, 5])('keeps the page numbers of contents that ascend by %i', async (step) => {
    const page = createRows(TITLES).flatMap((row, index) => [
      row,
      { ...row, text: String((index + 1) * step), x: 520 },
    ]);

    expect(await readFirstPageTexts(page)).toContain(`Argument ${2 * step}`);
  });

  it('extracts each page once, although it samples them', async () => {
    const text = await openPages([
      createRows(prose),
      createNumberedRows(TITLES),
      createRows(prose),
    ]);
    const readPageText = jest.fn(text.readPageText);
    const result = omitLineNumbers({ ...text, readPageText });

    for (const pageNumber of [1, 2, 3]) await result.readPageText(pageNumber);

    expect(readPageText).toHaveBeenCalledTimes(3);
  });
});
