import { parseOutlineText } from '@/core/outlineText/parseOutlineText';

import { parseLines } from '../parseLines';

describe('a table with levels', () => {
  it.each([
    ['commas', ['level,title,page', '1,"Seas, Cold",4', '2,Tides,1209']],
    ['semicolons', ['level;title;page', '1;Seas, Cold;4', '2;Tides;1209']],
    ['tabs', ['level\ttitle\tpage', '1\tSeas, Cold\t4', '2\tTides\t1209']],
    ['other columns', ['PAGE;Note;Title;LEVEL', '4;torn;Seas, Cold;1', '1209;;Tides;2']],
    ['German column names', ['Ebene;Titel;Seite', '1;Seas, Cold;4', '2;Tides;1209']],
    [
      'a title row and empty rows',
      ['Atlas;;', ';;', 'level;title;page', '1;Seas, Cold;4', '', '2;Tides;1209'],
    ],
    [
      'a repeated header',
      ['level;title;page', '1;Seas, Cold;4', 'level;title;page', '2;Tides;1209'],
    ],
    ['formatted numbers', ['level;title;page', '1.0;Seas, Cold;4,00', '2E+00;Tides;1.209']],
    ['heading styles', ['level;title;page', 'H1;Seas, Cold;4', 'Heading 2;Tides;1209']],
    ['spaces before quotes', ['level, title, page', '1, "Seas, Cold", 4', '2, "Tides", 1209']],
    ['ranges in thousands', ['level;title;page', '1;Seas, Cold;4', '2;Tides;1,209-1,240']],
    ['bold Markdown', ['|Level|Title|Page|', '|1|**Seas, Cold**|**4**|', '|2|Tides|1209|']],
    [
      'aligned columns',
      ['Level  Title       Page', '1      Seas, Cold  4', '2      Tides       1209'],
    ],
    ['levels from 0', ['level;title;page', '0;Seas, Cold;4', '1;Tides;1209']],
    ['a line break in a title', ['level,title,page', '1,"Seas,', 'Cold",4', '2,Tides,1209']],
    ['a code fence', ['```csv', 'level;title;page', '1;Seas, Cold;4', '2;Tides;1209', '```']],
    [
      'Markdown',
      ['| Level | Title | Page |', '|--|--|--:|', '| 1 | Seas, Cold | 4 |', '| 2 | Tides | 1209 |'],
    ],
    ['no header', ['1,"Seas, Cold",4', '2,Tides,1209', '2,Waves,1210']],
  ])('is read with %s', (_, lines) => {
    expect(parseLines(lines).slice(0, 2)).toEqual(['Seas, Cold @4', '  Tides @1209']);
  });

  it('keeps a level jump for validation to report', () => {
    expect(parseLines(['level,title,page', '1,Seas,4', '3,Neaps,9'])).toEqual([
      'Seas @4',
      '    Neaps @9',
    ]);
  });

  it.each([
    ['2,"Tides,9', 'Line 4 has an unmatched quotation mark'],
    ['2,Tides, Neap,9', 'Line 4 has more columns than the header'],
    ['2,Tides,soon', 'Line 4: “soon” is not a page number'],
    ['#REF!,Tides,9', 'Line 4: “#REF!” is not a level'],
    [',Tides,9', 'Line 4 has no level'],
  ])('names the fault in the row %s', (row, message) => {
    expect(() => parseLines(['level,title,page', '', '1,Seas,4', row])).toThrow(message);
  });

  it('does not hide a list that was pasted above it', () => {
    const lines = [...Array(9).fill('Seas ..... 4'), 'level,title,page', '1,Ice,9'];

    expect(() => parseLines(lines)).toThrow('A table starts on line 10');
  });
});

describe('a sheet music index', () => {
  it.each([
    ['first and last pages', ['"Reel, The",3,4', '2 A.M. Waltz,5,']],
    [
      'a title row and comments',
      ['Dance Book,,', '"Reel, The",3,4', '# Lost,4,', '2 A.M. Waltz,5,'],
    ],
    ['a header and page lists', ['title;pages;keys', 'Reel, The;3-4;D', '2 A.M. Waltz;5,7-8;G']],
  ])('is read with %s', (_, lines) => {
    expect(parseLines(lines)).toEqual(['Reel, The @3', '2 A.M. Waltz @5']);
  });

  it('has printed pages, which need mapping', () => {
    expect(parseOutlineText('title;pages\nReel;3').hasPhysicalPages).toBe(false);
  });
});

describe('a table without levels', () => {
  it('takes them from the numbering', () => {
    expect(parseLines(['1 Seas,4', '1.1 Tides,9'])).toEqual(['1 Seas @4', '  1.1 Tides @9']);
  });

  it('does not take a column of chapter numbers for levels', () => {
    expect(parseLines(['1\tSeas\t4', '2\tLakes\t9'])).toEqual(['1 Seas @4', '2 Lakes @9']);
  });

  it.each([
    ['with a header', ['No.;Title;Page', '1;Seas;4', '1.1;Tides;9']],
    ['without a header', ['1,Seas,4', '1.1,Tides,9']],
  ])('takes them from a column of section numbers %s', (_, lines) => {
    expect(parseLines(lines)).toEqual(['1 Seas @4', '  1.1 Tides @9']);
  });

  it('takes years as titles if it has no text', () => {
    expect(parseLines(['Year,Page', '1914,3', '1915,40'])).toEqual(['1914 @3', '1915 @40']);
  });

  it.each([[['Pages,Start page', '3,1', '12,4']], [['Title,Page', ',1', ',4']]])(
    'is refused without titles: %j',
    (lines) => {
      expect(() => parseLines(lines)).toThrow('This table has no column of titles');
    },
  );

  it('finds the titles under a column name that it does not know', () => {
    expect(parseLines(['No.,Exhibit,Pages', '1,Letter,1-4', '2,Reply,5'])).toEqual([
      'Letter @1',
      'Reply @5',
    ]);
  });
});

describe('a table with a column for each level', () => {
  it.each([
    ['no header', ['Seas,,,4', ',Tides,,9', ',,Neaps,12', 'Ice,,,20']],
    ['a header', ['Chapter;Section;Topic;Page', 'Seas;;;4', ';Tides;;9', ';;Neaps;12', 'Ice;;;20']],
    ['unknown column names', ['L1,L2,L3,Page', 'Seas,,,4', ',Tides,,9', ',,Neaps,12', 'Ice,,,20']],
    ['a named delimiter', ['sep=;', 'Seas;;;4', ';Tides;;9', ';;Neaps;12', 'Ice;;;20']],
    ['spaces', ['Seas, , , 4', ', Tides, , 9', ', , Neaps, 12', 'Ice, , , 20']],
    ['repeated ancestors', ['Seas,,,4', 'Seas,Tides,,9', 'Seas,Tides,Neaps,12', 'Ice,,,20']],
    ['tabs', ['Seas\t\t\t4', '\tTides\t\t9', '\t\tNeaps\t12', 'Ice\t\t\t20']],
  ])('is read with %s', (_, lines) => {
    expect(parseLines(lines)).toEqual(['Seas @4', '  Tides @9', '    Neaps @12', 'Ice @20']);
  });

  it('keeps a first parent that has no page', () => {
    expect(parseLines(['Seas,,', ',Tides,9', ',Waves,12'])).toEqual([
      'Seas @none',
      '  Tides @9',
      '  Waves @12',
    ]);
  });
});

describe('the page column', () => {
  it.each([
    ['before the page', ['Seas,1,4', 'Tides,2,9', 'Ice,1,20']],
    ['before the page, with tabs', ['Seas\t1\t4', 'Tides\t2\t9', 'Ice\t1\t20']],
    ['before the page, with spaces', ['Seas, 1, 4', 'Tides, 2, 9', 'Ice, 1, 20']],
    ['in full-width digits', ['Seas,１,４', 'Tides,２,９', 'Ice,１,２０']],
    ['after the page', ['Seas;4;0', 'Tides;9;1', 'Ice;20;0']],
    ['before the page and the title', ['1,4,Seas', '2,9,Tides', '1,20,Ice']],
  ])('is told from levels %s', (_, lines) => {
    expect(parseLines(lines)).toEqual(['Seas @4', '  Tides @9', 'Ice @20']);
  });

  it.each([
    ['a named page count', ['Name,Pages,Start page', 'Seas,1,4', 'Tides,2,5', 'Ice,1,7']],
    ['a page count before it', ['Seas,1,4', 'Tides,2,5', 'Ice,1,7']],
    ['a page count after it', ['Seas,4,1', 'Tides,5,2', 'Ice,7,1']],
    ['a page count, under an unknown name', ['Name,Pages,At', 'Seas,1,4', 'Tides,2,5', 'Ice,1,7']],
    [
      'a page count, under a longer name',
      ['Nom,Pages,Page de début', 'Seas,9,4', 'Tides,9,5', 'Ice,9,7'],
    ],
    ['a book code', ['Seas,RB1,4', 'Tides,RB1,5', 'Ice,RB1,7']],
    ['a year', ['Seas,1921,4', 'Tides,1870,5', 'Ice,2004,7']],
    ['a book name after the title', ['Seas,Atlas,4', 'Tides,Atlas,5', 'Ice,Atlas,7']],
    ['a book name before the title', ['Atlas\tSeas\t4', 'Atlas\tTides\t5', 'Atlas\tIce\t7']],
    ['a date', ['3 May 2025\tSeas\t4', '9 May 2025\tTides\t5-6', '2 June 2025\tIce\t7']],
  ])('is found beside %s', (_, lines) => {
    expect(parseLines(lines)).toEqual(['Seas @4', 'Tides @5', 'Ice @7']);
  });

  it('is told from a page count that leaves out divider pages', () => {
    expect(parseLines(['Name,Pages,At', 'Seas,14,2', 'Tides,3,17', 'Ice,1,21'])).toEqual([
      'Seas @2',
      'Tides @17',
      'Ice @21',
    ]);
  });

  it('is not a column of titles that are mostly roman numerals', () => {
    const lines = ['Opinion,1,', 'I,2,', 'II,5,', 'III,9,', 'Dissent,14,'];

    expect(parseLines(lines)).toEqual(['Opinion @1', 'I @2', 'II @5', 'III @9', 'Dissent @14']);
  });

  it('may have a typographic minus sign', () => {
    expect(parseLines(['Title,Page', 'Cover,−9'])).toEqual(['Cover @-9']);
  });

  it('is not a column of levels that has one faulty cell', () => {
    const lines = ['Seas,1,4', 'Tides,2,9', 'Waves,x,12', 'Ice,1,20', 'Index,1,30'];

    expect(() => parseLines(lines)).toThrow('Line 3: “x” is not a level');
  });

  it('is the first of a range, even if its values could be levels', () => {
    expect(parseLines(['Seas,1,1', 'Tides,2,3', 'Ice,3,8'])).toEqual([
      'Seas @1',
      'Tides @2',
      'Ice @3',
    ]);
  });
});

describe('a list that resembles a table', () => {
  it('keeps the commas of its titles', () => {
    expect(parseLines(['Seas, Cold, 4', 'Ice, Thin, 9'])).toEqual([
      'Seas, Cold @4',
      'Ice, Thin @9',
    ]);
  });

  it('may have a header, and titles in different columns', () => {
    const lines = ['No.\tSubject\tPage', 'Preface\t\tv', '1\tSeas and Oceans\t1', '2\tLakes\t9'];

    expect(parseLines(lines)).toEqual(['Preface @v', '1 Seas and Oceans @1', '2 Lakes @9']);
  });

  it('keeps a label before a tab', () => {
    expect(parseLines(['Exhibit A\tLease\t4', 'Exhibit B\tDeed\t9'])).toEqual([
      'Exhibit A Lease @4',
      'Exhibit B Deed @9',
    ]);
  });
});
