import { parseOutlineText } from '@/core/outlineText/parseOutlineText';

import { parseLines } from '../parseLines';

describe('indentation', () => {
  it.each([' ', '    ', '\t', '\u3000'])('nests by %j', (indent) => {
    const lines = ['Seas 1', `${indent}Tides 2`, `${indent}${indent}Neaps 3`, 'Lakes 9'];

    expect(parseLines(lines)).toEqual(['Seas @1', '  Tides @2', '    Neaps @3', 'Lakes @9']);
  });

  it('overrides numbering', () => {
    expect(parseLines(['1. Seas 1', '   1. Tides 2'])).toEqual(['1. Seas @1', '  1. Tides @2']);
  });

  it('does not count the alignment of numbers', () => {
    const lines = [' II. Seas 1', 'III. Lakes 9', '  V. Ice 20'];

    expect(parseLines(lines)).toEqual(['II. Seas @1', 'III. Lakes @9', 'V. Ice @20']);
  });

  it('does not count one accidental space in a numbered list', () => {
    const lines = ['1 Seas 1', '1.1 Tides 2', ' 2 Lakes 9'];

    expect(parseLines(lines)).toEqual(['1 Seas @1', '  1.1 Tides @2', '2 Lakes @9']);
  });

  it.each([
    ['a section', ['1 Seas 1', '\t1.1 Tides 2', '2 Lakes 9', '2.1 Ice 12', 'Index 20']],
    ['a chapter', ['1 Seas 1', '1.1 Tides 2', '   2 Lakes 9', '2.1 Ice 12', 'Index 20']],
    ['an unnumbered line', ['1 Seas 1', '1.1 Tides 2', '2 Lakes 9', '2.1 Ice 12', '  Index 20']],
    [
      'all but the first line',
      ['1 Seas 1', '  1.1 Tides 2', '  2 Lakes 9', '  2.1 Ice 12', '  Index 20'],
    ],
  ])('does not count an accidental indent of %s', (_, lines) => {
    expect(parseLines(lines)).toEqual([
      '1 Seas @1',
      '  1.1 Tides @2',
      '2 Lakes @9',
      '  2.1 Ice @12',
      'Index @20',
    ]);
  });

  it('counts the only indented line if it is a section of a numbered chapter', () => {
    expect(parseLines(['1 Seas 1', '2 Lakes 9', '  Ice 12', '3 Rain 20'])[2]).toBe('  Ice @12');
  });
});

describe('Markdown', () => {
  it('nests list items under headings', () => {
    const lines = ['## Seas 1', '- Tides 2', '  * Neaps 3', '---', '## Lakes ##', '### Ice 9'];

    expect(parseLines(lines)).toEqual([
      'Seas @1',
      '  Tides @2',
      '    Neaps @3',
      'Lakes @none',
      '  Ice @9',
    ]);
  });

  it('removes links and emphasis', () => {
    expect(parseLines(['- [**Deep** _Seas_](#seas) 1'])).toEqual(['Deep Seas @1']);
  });

  it('keeps the underscores of identifiers', () => {
    expect(parseLines(['- `__init__` and max_page_count 1'])).toEqual([
      '__init__ and max_page_count @1',
    ]);
  });
});

describe('headers', () => {
  it('reports the heading and running headers as skipped', () => {
    const lines = [
      'Inhalt',
      'Seite',
      'Meer ... 1',
      'vi Inhalt',
      'See ... 9',
      'Inhalt vii',
      'Eis ... 20',
    ];

    expect(parseOutlineText(lines.join('\n'))).toMatchObject({
      entries: [{ title: 'Meer' }, { title: 'See' }, { title: 'Eis' }],
      skippedLines: ['Inhalt', 'Seite', 'vi Inhalt', 'Inhalt vii'],
    });
  });

  it('keeps an entry for the contents page', () => {
    expect(parseLines(['Contents iii', 'Seas 1'])).toEqual(['Contents @iii', 'Seas @1']);
  });

  it('skips the lines above the heading, also where they repeat', () => {
    const lines = ['Report Two', 'Contents', '1', 'Seas ... 1', 'Report Two', '1.1 Tides ... 2'];

    expect(parseLines(lines)).toEqual(['1 Seas @1', '  1.1 Tides @2']);
  });

  it('keeps the entries above the heading', () => {
    expect(parseLines(['Cover', 'Contents', 'Seas'])).toEqual(['Cover @none', 'Seas @none']);
  });

  it.each(['5 / 119', 'Page 5 of 119', '.'])('skips the line "%s"', (line) => {
    expect(parseLines(['Seas ... 1', line, 'Lakes ... 9'])).toEqual(['Seas @1', 'Lakes @9']);
  });

  it('skips a footer that has its page number in the middle', () => {
    const [first, second] = [1, 2].map((page) => `Harbour Office ${page} Cold Waters`);

    expect(parseLines(['1 Seas ... 1', first, '2 Lakes ... 9', second])).toEqual([
      '1 Seas @1',
      '2 Lakes @9',
    ]);
  });

  it('skips a footer that repeats', () => {
    const footer = 'The Cold Waters Handbook, Revised';
    const lines = ['1 Seas ... 1', `${footer} v`, '2 Lakes ... 9', `${footer} vii`];

    expect(parseLines(lines)).toEqual(['1 Seas @1', '2 Lakes @9']);
  });

  it('skips the page numbers and book title of the contents pages', () => {
    const lines = ['Seas ... 1', 'vii', 'viii Cold Waters', 'Lakes ... 9'];

    expect(parseLines(lines)).toEqual(['Seas @1', 'Lakes @9']);
  });
});

describe('wrapped titles', () => {
  it.each([
    ['an open end', 'Tides and', 'Currents'],
    ['a lower-case start', 'Tides That Turn', 'twice a Day'],
    ['a full line', 'Why the Highest Tides of the Year Arrive', 'Near an Equinox'],
    ['a number on its own line', 'Chapter 1', 'Tides'],
    ['a number at the break', 'The Flood of 1953', 'and Its Causes'],
  ])('joins a title with %s', (_, start, end) => {
    const lines = ['Seas ... 1', start, `${end} ... 4`, 'Index ... 9'];

    expect(parseLines(lines)).toEqual(['Seas @1', `${start} ${end} @4`, 'Index @9']);
  });

  it('undoes the hyphenation of a wrapped word', () => {
    expect(parseLines(['In inter-', 'national waters ... 4'])).toEqual([
      'In international waters @4',
    ]);
  });

  it('keeps a part without a page apart from its chapters', () => {
    const lines = ['Part I: The Waters That Cover the Earth', 'Seas 1', 'Lakes 9'];

    expect(parseLines(lines)).toEqual([`${lines[0]} @none`, '  Seas @1', '  Lakes @9']);
  });

  it('keeps a heading apart from its indented children', () => {
    const lines = ['The Waters That Cover the Whole Earth', '  Seas 1', '  Lakes 9'];

    expect(parseLines(lines)).toEqual([`${lines[0]} @none`, '  Seas @1', '  Lakes @9']);
  });

  it('keeps a long heading apart from its only child', () => {
    const lines = ['The Waters That Cover the Whole Earth', '  Seas 1', 'Air', '  Wind 9'];

    expect(parseLines(lines)).toEqual([`${lines[0]} @none`, '  Seas @1', 'Air @none', '  Wind @9']);
  });

  it('keeps a numbered heading apart from a child at the indent of other children', () => {
    const lines = ['1 Water 1', '  Seas 1', '  Lakes 4', '2 Air', '  Wind 9'];

    expect(parseLines(lines).slice(3)).toEqual(['2 Air @none', '  Wind @9']);
  });

  it('takes a line that a tab indents for a child', () => {
    const lines = ['Seas 1', 'Why the Highest Tides of the Year Arrive', '\tEquinoxes 4'];

    expect(parseLines(lines)[2]).toBe('  Equinoxes @4');
  });

  it('joins a line with a hanging indent', () => {
    const lines = ['Seas 1', 'Why the Highest Tides of the Year Arrive', '  Near an Equinox 4'];

    expect(parseLines(lines)).toHaveLength(2);
  });

  it.each(['', '  '])('nests titles under their initial letters with the indent %j', (indent) => {
    const lines = ['A', `${indent}Anchors 70`, `${indent}Atolls 4`, 'B', `${indent}Buoys 31`];

    expect(parseLines(lines)).toEqual([
      'A @none',
      '  Anchors @70',
      '  Atolls @4',
      'B @none',
      '  Buoys @31',
    ]);
  });

  it('nests entries under upper-case headings without a page', () => {
    const lines = ['WATER', 'Seas 1', 'AIR', 'Wind 9'];

    expect(parseLines(lines)).toEqual(['WATER @none', '  Seas @1', 'AIR @none', '  Wind @9']);
  });
});

describe('page positions', () => {
  it.each([
    ['on the next line', ['Seas', '4', 'Route 66', '9', 'Ice', '120']],
    ['in a column after the titles', ['Seas', 'Route 66', 'Ice', '4', '9', '120']],
    ['in a column before the titles', ['4', '9', '120', 'Seas', 'Route 66', 'Ice']],
    ['before the title', ['4 Seas', '9 Route 66', '120 Ice']],
    ['right-aligned before the title', ['  4  Seas', '  9  Route 66', '120  Ice']],
    ['on the line above', ['4', 'Seas', '9', 'Route 66', '120', 'Ice']],
    ['in mixed positions', ['Seas ....', '4', 'Route 66', '.... 9', 'Ice 120']],
    ['of entries on one line', ['Seas ..... 4 Route 66 ..... 9 Ice ..... 120']],
  ])('reads pages %s', (_, lines) => {
    expect(parseLines(lines)).toEqual(['Seas @4', 'Route 66 @9', 'Ice @120']);
  });

  it('reads one pair of columns per pasted page', () => {
    const lines = ['Seas', 'Lakes', '4', '9', 'Ice', 'Rain', '20', '31'];

    expect(parseLines(lines)).toEqual(['Seas @4', 'Lakes @9', 'Ice @20', 'Rain @31']);
  });

  it('skips parts and wrapped lines to match a column', () => {
    const lines = ['Part I Water', '1 Seas and', 'Oceans', '2 Lakes', '4', '9'];

    expect(parseLines(lines)).toEqual([
      'Part I Water @none',
      '  1 Seas and Oceans @4',
      '  2 Lakes @9',
    ]);
  });

  it('names both counts if the columns differ', () => {
    expect(() => parseLines(['Seas', 'Lakes', 'Ice', '4', '9'])).toThrow(
      'Found 3 titles but 2 page numbers',
    );
  });

  it('tells chapter numbers on their own lines from pages', () => {
    expect(parseLines(['1', 'Seas', '4', '2', 'Lakes', '9'])).toEqual(['1 Seas @4', '2 Lakes @9']);
  });

  it('does not take chapter numbers for leading pages', () => {
    expect(parseLines(['1 Seas', '2 Lakes'])).toEqual(['1 Seas @none', '2 Lakes @none']);
  });
});

describe('ambiguous line ends', () => {
  it('keeps a number in the title if the list has no pages', () => {
    expect(parseLines(['Seas', 'Apollo 11', 'Ice'])).toEqual([
      'Seas @none',
      'Apollo 11 @none',
      'Ice @none',
    ]);
  });

  it('does not take years for pages', () => {
    expect(parseLines(['Report 2019', 'Report 2020'])).toEqual([
      'Report 2019 @none',
      'Report 2020 @none',
    ]);
  });

  it('keeps the year of a part that has no page', () => {
    const lines = ['Part 1: Before 1914', '1 Seas 3', '2 Ice 9'];

    expect(parseLines(lines)[0]).toBe('Part 1: Before 1914 @none');
  });

  it('keeps the numbers that tell equal titles apart', () => {
    expect(parseLines(['Sonnet 1', 'Sonnet 18'])).toEqual(['Sonnet 1 @none', 'Sonnet 18 @none']);
  });

  it('reads upper-case roman pages in the front matter only', () => {
    const lines = ['Preface V', 'On the Maps IX', 'Seas 1', 'Henry IV'];

    expect(parseLines(lines)).toEqual([
      'Preface @V',
      'On the Maps @IX',
      'Seas @1',
      'Henry IV @none',
    ]);
  });

  it('takes a run of asterisks for a leader, but not one', () => {
    expect(parseLines(['Seas ***** 1', 'Search with A* 9'])).toEqual([
      'Seas @1',
      'Search with A* @9',
    ]);
  });

  it('reads spaced ranges', () => {
    expect(parseLines(['Seas 1 - 8', 'Ice 9 - 12'])).toEqual(['Seas @1', 'Ice @9']);
  });

  it('reads no range if dashes separate the pages', () => {
    expect(parseLines(['Seas - 1', 'Apollo 11 - 40'])).toEqual(['Seas @1', 'Apollo 11 @40']);
  });

  it('keeps pages that are numbered by chapter', () => {
    expect(parseLines(['Hull ... 1-4', 'Engine ... 2-1'])).toEqual(['Hull @1-4', 'Engine @2-1']);
  });

  it('keeps the pages of one such chapter', () => {
    expect(parseLines(['Hull ... 7−7', 'Engine ... 7−8'])).toEqual(['Hull @7−7', 'Engine @7−8']);
  });

  it('reads ranges where a chapter and its first section share a page', () => {
    expect(parseLines(['Hull ... 7-20', 'Keel ... 7-9'])).toEqual(['Hull @7', 'Keel @7']);
  });

  it('splits pages that touch their titles', () => {
    expect(parseLines(['Seas1', 'Lakes9', 'Ice20'])).toEqual(['Seas @1', 'Lakes @9', 'Ice @20']);
  });

  it('splits two numbers at a slash if the other pages follow one', () => {
    expect(parseLines(['Seas/1', 'The Flood of 1953/9'])[1]).toBe('The Flood of 1953 @9');
  });

  it('ignores direction marks around the page', () => {
    expect(parseLines(['\u200Fבחירה ..... \u200E12\u200F'])).toEqual(['בחירה @12']);
  });

  it('corrects neither order nor pages', () => {
    expect(parseLines(['Seas 10', 'Maps 2', 'Ice 30'])).toEqual(['Seas @10', 'Maps @2', 'Ice @30']);
  });
});
