import { createHeading, createParagraph, createSection } from '@/test/fixtures/documentText';
import { detectLines } from '@/test/support/detection';

describe('buildHeadingSections', () => {
  it('nests headings by their size', async () => {
    const pages = [
      [createSection('Tides'), createSection('Ebb', 14)],
      [createSection('Waves'), createSection('Swell', 14)],
    ];

    expect(await detectLines(pages)).toEqual(['Tides @1', '  Ebb @1', 'Waves @2', '  Swell @2']);
  });

  it.each([
    [['1 Tides', '1.1 Ebb', '2 Waves', '2.1 Swell']],
    [['Titre I Ports', 'Article 1 Quais', 'Titre II Plages', 'Article 2 Dunes']],
    [['第一章 潮汐', '第一节 落潮', '第二章 海浪', '第一节 涌浪']],
  ])('nests %j in one style by their numbers', async (titles) => {
    const sections = titles.map((title) => createSection(title, 14));

    expect(await detectLines([sections.slice(0, 2), sections.slice(2)])).toEqual([
      `${titles[0]} @1`,
      `  ${titles[1]} @1`,
      `${titles[2]} @2`,
      `  ${titles[3]} @2`,
    ]);
  });

  it('keeps a large unnumbered heading inside the chapter that it interrupts', async () => {
    const pages = [
      [createSection('1 Tides'), createSection('1.1 Ebb', 14), createSection('A sample')],
      [createSection('1.2 Flood', 14), createSection('2 Waves')],
    ];

    expect(await detectLines(pages)).toEqual([
      '1 Tides @1',
      '  1.1 Ebb @1',
      '  A sample @1',
      '  1.2 Flood @2',
      '2 Waves @2',
    ]);
  });

  it('does not nest the chapters under a larger preface', async () => {
    const pages = [createSection('Preface', 24), createSection('Tides'), createSection('Waves')];

    expect(await detectLines(pages)).toEqual(['Preface @1', 'Tides @2', 'Waves @3']);
  });

  it('nests chapters under parts that have a page to themselves', async () => {
    const pages = [
      createParagraph(),
      [createHeading('Part I', 14), createHeading('Water', 24)],
      createSection('Tides'),
      [createHeading('Part II', 14), createHeading('Land', 24)],
      createSection('Dunes'),
    ];

    expect(await detectLines(pages)).toEqual([
      'Part I Water @2',
      '  Tides @3',
      'Part II Land @4',
      '  Dunes @5',
    ]);
  });
});
