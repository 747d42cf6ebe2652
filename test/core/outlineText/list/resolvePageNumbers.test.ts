import { parseLines } from '../parseLines';

describe('a word before the page', () => {
  it.each(['page', 'Page', 'pg.', 'Seite'])('is removed if it is "%s" in most lines', (word) => {
    expect(parseLines([`Introduction ${word} 1`])).toEqual(['Introduction @1']);
  });

  it('stays in one title of several', () => {
    expect(parseLines(['Seas 1', 'The last page 4', 'Ice 9'])[1]).toBe('The last page @4');
  });

  it('stays as a whole title before a leader', () => {
    expect(parseLines(['page ..... 4', 'pages ..... 9'])).toEqual(['page @4', 'pages @9']);
  });

  it('stays in the name of a page', () => {
    expect(parseLines(['Title page 1', 'Seas 4'])[0]).toBe('Title page @1');
  });
});

describe('a dash before the page', () => {
  it.each(['\t-', ' -', ' ..... -', ' −', '/-'])('is a minus sign as %j', (sign) => {
    expect(parseLines([`Cover${sign}11`, `Maps${sign}2`, 'Seas 1'])).toEqual([
      'Cover @-11',
      'Maps @-2',
      'Seas @1',
    ]);
  });

  it.each([-4, 0])('keeps a "Contents" entry on page %i', (page) => {
    expect(parseLines(['Cover -11', `Contents ${page}`, 'Seas 1'])[1]).toBe(`Contents @${page}`);
  });

  it('is a separator if the negative pages would descend', () => {
    expect(parseLines(['Seas -4', 'Ice -9'])).toEqual(['Seas @4', 'Ice @9']);
  });

  it('is a separator after a positive page', () => {
    expect(parseLines(['Seas 4', 'Ice -9'])).toEqual(['Seas @4', 'Ice @9']);
  });
});

describe('a thousands separator', () => {
  it.each(['1,002', '1.002', '1 002', '1\u202f002', '1’002', '1,002–1,010', '1,002 - 1,010'])(
    'is read in %j after a leader',
    (page) => {
      expect(parseLines(['Seas ..... 4', `Ice ..... ${page}`])).toEqual(['Seas @4', 'Ice @1002']);
    },
  );

  it.each(['950–1,011', '950 - 1,011'])('is ignored at the end of the range %j', (range) => {
    expect(parseLines([`Seas ..... ${range}`, 'Ice ..... 1,012'])).toEqual([
      'Seas @950',
      'Ice @1012',
    ]);
  });

  it('is not needed for a page that back matter follows', () => {
    expect(parseLines(['Seas 4', 'Lakes 90', 'Ice 1998', 'Index 2011'])[2]).toBe('Ice @1998');
  });

  it('is read shortly after the previous page', () => {
    expect(parseLines(['Seas 998', 'Ice 1.002'])).toEqual(['Seas @998', 'Ice @1002']);
  });

  it('makes a page of a number that could be a year', () => {
    expect(parseLines(['Seas 4', 'Lakes 90', 'Ice (1,250)'])[2]).toBe('Ice @1250');
  });

  it('is not taken for the delimiter of a table', () => {
    expect(parseLines(['Seas 1,002', 'Ice 1,250'])).toEqual(['Seas @1002', 'Ice @1250']);
  });

  it('is not assumed between a title’s number and a low page', () => {
    expect(parseLines(['Seas 98', 'Voyager 1 102'])).toEqual(['Seas @98', 'Voyager 1 @102']);
  });
});

describe('a misread page', () => {
  it.each(['Seas l', 'Seas ..... l', 'Seas ..... I'])('is page 1 in "%s"', (line) => {
    expect(parseLines(['Preface vii', line, 'Ice 7'])[1]).toBe('Seas @1');
  });

  it.each([
    ['l2', 12],
    ['1O', 10],
    ['2l', 21],
  ])('is read from "%s" between its neighbours', (text, page) => {
    expect(parseLines(['Seas 4', `Tides ${text}`, 'Ice 30'])[1]).toBe(`Tides @${page}`);
  });

  it('stays roman after a high roman page', () => {
    expect(parseLines(['Preface xlvi', 'Maps l', 'Seas 1'])[1]).toBe('Maps @l');
  });

  it('is not assumed for a numeral in a title', () => {
    expect(parseLines(['Preface v', 'Part I', '1 Seas 3'])[1]).toBe('Part I @none');
  });
});
