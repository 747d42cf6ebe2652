import { createParagraph } from '@/test/fixtures/documentText';
import { scanPages } from '@/test/support/detection';

const TITLES = ['Tides', 'Waves', 'Dunes', 'Cliffs', 'Reefs', 'Bays'];

/** Scans six pages that each have the lines of `buildLines`, and returns the third. */
async function scanThirdPage(buildLines) {
  const pages = TITLES.map((title, index) => [
    ...buildLines(index + 1, title),
    { text: '', y: 300 },
    createParagraph(),
  ]);
  return (await scanPages(pages)).pages[2];
}

describe('running headers', () => {
  it.each([
    ['a repeated title', () => [{ text: 'The Coast', y: 40 }], ['The Coast']],
    [
      'a changing title beside the page number',
      (number, title) => [{ text: `${title}\t${number + 10}`, y: 40 }],
      ['Dunes 13'],
    ],
    [
      'a small title that changes on every page',
      (_, title) => [{ text: title, y: 40, size: 8 }],
      ['Dunes'],
    ],
    ['no article that starts each page', (number) => [{ text: `Article ${number}`, y: 84 }], []],
    [
      'no subheading under each title',
      (_, title) => [
        { text: title, y: 84, size: 18 },
        { text: 'Ingredients', y: 120, isBold: true },
      ],
      [],
    ],
  ])('include %s', async (_, buildLines, expectedTexts) => {
    const { runningBlocks } = await scanThirdPage(buildLines);

    expect(runningBlocks.map((block) => block.text)).toEqual(expectedTexts);
  });

  it.each([
    [(number) => `- ${number + 10} -`, { sequence: 'arabic', value: 13 }],
    [(number) => `Page ${number} of 6, 1998`, { sequence: 'arabic', value: 3 }],
    [(number) => `B-${number}`, { sequence: 'prefix:B', value: 3 }],
  ])('give the printed page number, case %#', async (formatFooter, expectedOrdinal) => {
    const page = await scanThirdPage((number) => [{ text: formatFooter(number), y: 750 }]);

    expect(page.printedOrdinal).toEqual(expectedOrdinal);
  });
});
