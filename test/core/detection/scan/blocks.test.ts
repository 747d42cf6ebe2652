import { buildPage, createHeading, createParagraph } from '@/test/fixtures/documentText';
import { createCenteredLine, OCR_PAGE, scanPages } from '@/test/support/detection';

const TEXT = createParagraph();

async function readHeadings(lines, pageMembers = {}) {
  const { pages } = await scanPages([[TEXT, ...lines, TEXT]], pageMembers);
  return pages[0].blocks.filter((block) => block.isHeading).map((block) => block.text);
}

describe('the headings of a page', () => {
  it.each([
    [
      'a wrapped title',
      [createHeading('The inter-'), createHeading('tidal zone', 18, { gap: 0 })],
      ['The intertidal zone'],
    ],
    [
      'a widely spaced title whose first line is full',
      [
        createHeading('The transfer of sand and shingle between the beaches'),
        createHeading('and the dunes'),
      ],
      ['The transfer of sand and shingle between the beaches and the dunes'],
    ],
    [
      'a label above its title',
      [createHeading('Chapter 3', 14), createHeading('Tides')],
      ['Chapter 3 Tides'],
    ],
    [
      'a label with an unknown word',
      [createHeading('Voyage II', 14), createHeading('Tides')],
      ['Voyage II Tides'],
    ],
    [
      'a centred label in the body font',
      [createCenteredLine('Article 4'), createCenteredLine('Pilots', { gap: 0 })],
      ['Article 4 Pilots'],
    ],
    [
      'two stacked divisions',
      [createHeading('Act I'), createHeading('Scene 1', 18, { gap: 0 })],
      ['Act I', 'Scene 1'],
    ],
    [
      'two stacked counters',
      [createHeading('A. Facts', 10), createHeading('1. Sale', 10, { gap: 0 })],
      ['A. Facts', '1. Sale'],
    ],
    [
      'a bold run-in title',
      [{ text: '*2.1. Aims.* We measure the tide at three stations', gap: 12 }],
      ['2.1. Aims'],
    ],
    [
      'a plain run-in title',
      [
        {
          text: '2.1. Tide Gauges. We measure the tide at three stations along the open coast',
          gap: 12,
        },
      ],
      ['2.1. Tide Gauges'],
    ],
    [
      'a bold phrase inside a sentence',
      [{ text: 'We measure *the spring tide* at three stations along the open coast', gap: 12 }],
      [],
    ],
    [
      'a label without a space',
      [createHeading('Chapter3', 14), createHeading('Tides')],
      ['Chapter 3 Tides'],
    ],
    [
      'a label with an unknown ordinal',
      [createHeading('Birinci Bölüm', 14), createHeading('Gelgit')],
      ['Birinci Bölüm Gelgit'],
    ],
    ['a row with leader dots', [createHeading('Tides ........ 4')], []],
  ])('reads %s', async (_, lines, expectedHeadings) => {
    expect(await readHeadings(lines)).toEqual(expectedHeadings);
  });

  it('does not join a label to the stage direction below it', async () => {
    const lines = [
      createHeading('Scene 1'),
      createCenteredLine('A harbour at night.', { font: 'Sans' }),
    ];

    expect(await readHeadings(lines)).toContain('Scene 1');
  });

  it('leaves small text beside a large title out of it', async () => {
    const { lines } = buildPage([createHeading('Tides\tDraft 3'), TEXT]);
    lines[0].spans[1].fontSize = 8;
    const { pages } = await scanPages([TEXT], { lines });

    expect(pages[0].blocks[0].text).toBe('Tides');
  });

  it('ignores the typeface and weight that OCR reports', async () => {
    const line = {
      text: 'the tide carries sand along the open coast and leaves it in long banks',
      isBold: true,
      size: 11,
    };

    expect(await readHeadings([line], OCR_PAGE)).toEqual([]);
  });
});
