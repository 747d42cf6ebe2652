import fc from 'fast-check';

import { getLevelsFromNumbering } from '@/core/numbering/getLevelsFromNumbering';

/** Removes the indentation of `lines`, then indents them by their computed levels. */
function reindent(lines) {
  const titles = lines.map((line) => line.trim());
  return getLevelsFromNumbering(titles).map(
    (level, index) => '  '.repeat(level - 1) + titles[index],
  );
}

describe('getLevelsFromNumbering', () => {
  it.each([
    ['decimal numbers', ['1 Seas', '  1.1 Tides', '    1.1.1 Neaps', '  1.2 Waves', '2 Lakes']],
    ['digits of another script', ['١ بحار', '  ١.١ مد', '٢ أنهار']],
    [
      'parts and chapters',
      ['Part One: Water', '  Chapter 1 Seas', '    1.1 Tides', 'Part Two: Air'],
    ],
    [
      'parts after a first chapter',
      ['1 Aims', 'Part I Water', '  2 Seas', 'Part II Air', '  3 Wind'],
    ],
    [
      'parts inside a chapter',
      ['Chapter 1 Seas', '  Part 1 Tides', '  Part 2 Waves', 'Chapter 2 Lakes'],
    ],
    ['appendices after parts', ['Part I Water', '  1 Seas', 'Appendix A Tables', '  A.1 Depths']],
    [
      'a bill',
      [
        'TITLE I Seas',
        '  Subtitle A Tides',
        '    SEC. 101. Aims',
        '    PART 1 Ebb',
        '      SEC. 111. Rates',
        'TITLE II Lakes',
      ],
    ],
    ['bare LaTeX numbers', ['I Water', '  1 Seas', 'II Air', '  2 Wind', 'A Proofs', 'B Data']],
    [
      'legal numbering',
      ['I. Facts', '  A. Sale', '    1. Price', '      (a) Tax', '        (i) Rate', 'II. Law'],
    ],
    ['"I." as the letter after "H."', ['G. Gales', 'H. Hail', 'I. Ice', 'J. Jets']],
    ['articles and sections', ['ARTICLE I TERMS', '  Section 1.01 Words', 'ARTICLE II LOANS']],
    [
      'German',
      ['Erster Teil: Wasser', '  1. Kapitel: Meere', '    § 1 Ebbe', 'Zweiter Teil: Luft'],
    ],
    ['French', ['Première partie : Eau', '  Chapitre premier', '  Chapitre II', 'Deuxième partie']],
    ['Russian', ['Часть I. Вода', '  Глава 1. Моря', '    1.1. Прилив', 'Приложение А. Карты']],
    [
      'Chinese',
      [
        '第一篇 水',
        '  第一章 海',
        '    第一节 潮',
        '      一、大潮',
        '        （一）成因',
        '  第二章 湖',
      ],
    ],
    ['Korean', ['제1부 물', '  제1장 바다', '  제2장 호수', '제2부 공기']],
    ['a list that starts inside a chapter', ['2.4 Ice', '3 Lakes', '  3.1 Depth']],
    ['the appendix of a chapter', ['Chapter 1 Seas', '  Appendix 1A Maps', 'Chapter 2 Lakes']],
    ['chapters after the brief contents', ['1 Seas', 'Appendix A Maps', '1 Seas', '  1.1 Tides']],
    ['numbers inside an appendix', ['1. Seas', 'Appendix A Forms', '  1. Log', '  2. Chart']],
    ['hyphenated numbers', ['第1章 海', '  1-1 潮', '    1-1-1 大潮', '第2章 湖']],
    ['a number that touches its title', ['1 Seas', '  1.9 Tides', '    1.9.10Neaps']],
    ['unnumbered chapters', ['Seas', '  1.1 Tides', '  1.2 Waves', 'Lakes', '  2.1 Depth']],
  ])('nests %s', (_, lines) => {
    expect(reindent(lines)).toEqual(lines);
  });

  it.each([
    [
      'exercises in each chapter',
      ['1 Seas', '  1.1 Tides', '  Exercises', '2 Lakes', '  Exercises'],
    ],
    ['exercises in the only chapter', ['1 Seas', '  1.1 Tides', '  Exercises', 'Index']],
    ['a recurring title', ['1 Meret', '  Tehtäviä', '2 Järvet', '  Tehtäviä', 'Hakemisto']],
    ['a chapter’s and the book’s notes', ['1 Seas', '  Notes', '2 Lakes', '  Notes', 'Notes']],
    ['unnumbered sections', ['1 Seas', '  Tides', '2 Lakes', '  Depth', 'Glossary', 'Maps']],
    ['front and back matter', ['Preface', 'Part I Water', '  1 Seas', 'Bibliography', 'Index']],
    ['an interlude', ['Chapter 1 Seas', 'Interlude: A Storm', 'Chapter 2 Lakes']],
    ['a chapter review', ['Chapter 1 Seas', '  Chapter 1 Review', 'Chapter 2 Lakes']],
  ])('finds the level of %s', (_, lines) => {
    expect(reindent(lines)).toEqual(lines);
  });

  it('never skips a level', () => {
    const titleArbitrary = fc.constantFrom(
      ...['Part I', 'Chapter 1', 'Chapter 2', '1 A', '2 B', '1.1 C', '2.1.1 D', '(a) E', 'II. F'],
      ...['Appendix A', 'A.1 G', 'Exercises', 'Interlude', 'Index', 'Tides'],
    );
    const property = fc.property(fc.array(titleArbitrary, { maxLength: 20 }), (titles) =>
      getLevelsFromNumbering(titles).every(
        (level, index, levels) => level >= 1 && level <= (levels[index - 1] ?? 0) + 1,
      ),
    );

    fc.assert(property, { seed: 5, numRuns: 1000 });
  });

  it('takes no first word of a title for numbering', () => {
    const lines = ['A Long Road', 'Seas', '40 Knots', 'I Remember', '7 Islands', 'Lakes'];

    expect(reindent(lines)).toEqual(lines);
  });

  it('nests an appendix between two chapters with roman numerals', () => {
    const titles = ['Chapter I Tides', 'Appendix A Tables', 'Chapter II Waves'];

    expect(getLevelsFromNumbering(titles)).toEqual([1, 2, 1]);
  });
});
