import { findPageHeadings } from '@/core/detection/headings/findPageHeadings';
import {
  BODY_STYLE,
  buildPage,
  createHeading,
  createParagraph,
  createSection,
} from '@/test/fixtures/documentText';

function findTitles(...lines) {
  const page = buildPage([createParagraph(), ...lines, createParagraph()]);
  return findPageHeadings(page, BODY_STYLE).map((heading) => heading.title);
}

describe('findPageHeadings', () => {
  it.each([
    ['size', createHeading('Tides', 14, { isBold: false })],
    ['weight', createHeading('Tides', 10)],
    ['font', createHeading('Tides', 10, { isBold: false, font: 'Sans' })],
    ['capitals', createHeading('TIDES', 10, { isBold: false })],
    ['a number', createHeading('2.1 Tides', 10, { isBold: false })],
  ])('finds a line that stands out by %s', (_, line) => {
    expect(findTitles(line)).toEqual([line.text]);
  });

  it.each([
    ['a caption', createHeading('Figure 2. Tides', 12)],
    ['a table head', createHeading('Harbour\tDepth', 10)],
    ['a bold line inside a paragraph', createHeading('Never swim here', 10, { gap: 0 })],
    ['a sentence with a bold phrase', { text: '*The highest spring tides* are rare', gap: 12 }],
    ['a list item', createHeading('• Tides', 10)],
    ['a line of code', { text: 'readGauge(harbour)', font: 'Mono', gap: 12 }],
    ['a formula', createHeading('h = a cos t', 12, { isBold: false })],
  ])('ignores %s', (_, line) => {
    expect(findTitles(line)).toEqual([]);
  });

  it('joins the lines of a wrapped heading', () => {
    const titles = findTitles(
      createHeading('Tides of the'),
      createHeading('north', 18, { gap: 0 }),
    );

    expect(titles).toEqual(['Tides of the north']);
  });

  it('starts a new heading at a section number in the same style', () => {
    const titles = findTitles(createHeading('2 Tides'), createHeading('2.1 Ebb', 18, { gap: 0 }));

    expect(titles).toEqual(['2 Tides', '2.1 Ebb']);
  });

  it('finds a numbered title at the start of a paragraph', () => {
    expect(findTitles({ text: '2.1. *Ebb.* The water falls for six hours', gap: 6 })).toEqual([
      '2.1. Ebb',
    ]);
  });

  it('orders a single column from top to bottom', () => {
    const titles = findTitles(
      createSection('Waves', 14, { y: 500 }),
      createHeading('Tides', 14, { y: 300 }),
    );

    expect(titles).toEqual(['Tides', 'Waves']);
  });

  it('keeps the first column before the second', () => {
    const secondColumn = [
      createHeading('Waves', 14, { x: 320, y: 200 }),
      createParagraph({ x: 320 }),
    ];

    expect(findTitles(createSection('Tides', 14, { y: 500 }), ...secondColumn)).toEqual([
      'Tides',
      'Waves',
    ]);
  });
});
