import {
  formatCompositeFont,
  formatTextObject,
  readLines,
  readLineTexts,
} from '@/test/fixtures/textPdfObjects';

const PROSE = 'the tide carries sand along the open coast';
const PARAGRAPH = `12 TL ${`(${PROSE}) ' `.repeat(5)}`;
const SIDEWAYS_PARAGRAPH = `0 1 -1 0 300 400 Tm ${PARAGRAPH}`;

describe('a page whose text is not level', () => {
  it.each([
    ['runs upwards', SIDEWAYS_PARAGRAPH, ''],
    ['runs downwards', `0 -1 1 0 300 400 Tm ${PARAGRAPH}`, ''],
    ['is upside down', `-1 0 0 -1 300 400 Tm ${PARAGRAPH}`, ''],
    ['is turned by /Rotate', PARAGRAPH, '/Rotate 90'],
  ])('is read if all of its text %s', async (_, operations, pageEntries) => {
    const texts = await readLineTexts(formatTextObject(operations), { pageEntries });

    expect(texts).toEqual(Array(5).fill(PROSE));
  });

  it('has no destinationTop', async () => {
    const [line] = await readLines(formatTextObject(PARAGRAPH), { pageEntries: '/Rotate 90' });

    expect(line.destinationTop).toBeUndefined();
  });

  it('keeps a level heading rather than the sideways table below it', async () => {
    expect(await readLineTexts(formatTextObject(`(Annex) Tj ${SIDEWAYS_PARAGRAPH}`))).toEqual([
      'Annex',
    ]);
  });

  it('has a line for each column of vertical writing, from right to left', async () => {
    const content = formatTextObject(
      '(7) Tj /V 10 Tf 400 0 Td <7b2c4e00> Tj <7ae0> Tj -20 0 Td <6d77> Tj',
    );
    const fonts = `/V${formatCompositeFont('/Encoding/UniJIS-UCS2-V')}`;

    expect(await readLines(content, { fonts })).toMatchObject([
      { text: '第一章', left: 100, right: 130, baseline: 100, fontSize: 10 },
      { text: '海', left: 100, baseline: 120 },
    ]);
  });
});
