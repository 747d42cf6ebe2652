import { parseNumbering, parsePossibleNumbering } from '@/core/numbering/parseNumbering';

describe('parseNumbering', () => {
  it.each([
    ['2.10.3 Tides', [2, 10, 3]],
    ['B.1 Tables', [2, 1]],
    ['3.0 Methods', [3]],
    ['Part IV: Air', [4]],
    ['Part-12 Courts', [12]],
    ['Appendix C', [3]],
    ['Chapter Twenty-One', [21]],
    ['Zweiter Teil: Luft', [2]],
    ['SEC. 10101. DEFINITIONS.', [10101]],
    ['TITLE II—HARBOURS', [2]],
    ['Article 21A Pilots', [21]],
    ['第一百零五条 潮汐', [105]],
    ['第二十章 海', [20]],
    ['第一零零章 海', [100]],
    ['第两千两百章 海', [2200]],
    ['หมวด ๒', [2]],
    ['Приложение Б', [2]],
    ['(c) Rates', [3]],
    ['③ 潮', [3]],
  ])('reads the counters of "%s"', (title, expectedCounters) => {
    expect(parseNumbering(title).counters).toEqual(expectedCounters);
  });

  it.each(['Hymn 12', 'Figure 2.1', 'Book reviews', 'Part time work'])(
    'finds no numbering in "%s"',
    (title) => {
      expect(parseNumbering(title)).toBeNull();
    },
  );
});

describe('parsePossibleNumbering', () => {
  it('accepts any word before a counter', () => {
    expect(parsePossibleNumbering('Hymn 12')).toMatchObject({ style: 'HYMN', counters: [12] });
  });

  it('accepts a word with an accent', () => {
    expect(parsePossibleNumbering('Critère 1.2 Images').counters).toEqual([1, 2]);
  });

  it('gives "Figure 2.1" another style than "2.1"', () => {
    expect(parsePossibleNumbering('Figure 2.1').style).toBe('FIGURE');
  });
});
