import { splitTitleAndPage } from '@/core/outlineText/splitTitleAndPage';

describe('splitTitleAndPage', () => {
  it.each([
    '.....',
    ' . . . . ',
    '. . . . ',
    ' …… ',
    ' ···· ',
    '____',
    ' ---- ',
    '・・・',
    '\t',
    '   ',
  ])('removes the leader "%s"', (leader) => {
    expect(splitTitleAndPage(`Tides${leader}18`)).toEqual({
      title: 'Tides',
      printedPage: 18,
      hasLeader: true,
    });
  });

  it.each([' ', ' - ', ' — ', ', ', ', page ', ' / ', '/', ' | ', ' p. '])(
    'removes the separator "%s"',
    (separator) => {
      expect(splitTitleAndPage(`Tides${separator}18`)).toEqual({
        title: 'Tides',
        printedPage: 18,
        hasLeader: false,
      });
    },
  );

  it.each([
    ['Apollo 11 18', 'Apollo 11'],
    ['Apollo 11 - 18', 'Apollo 11'],
    ['Python 3.12 18', 'Python 3.12'],
    ['The Home Page 18', 'The Home Page'],
    ['Acme Inc. ..... 18', 'Acme Inc.'],
    ['And Then... ..... 18', 'And Then...'],
    ['潮汐与海流18', '潮汐与海流'],
    ['コーヒー18', 'コーヒー'],
  ])('keeps the whole title of "%s"', (line, title) => {
    expect(splitTitleAndPage(line)).toMatchObject({ title, printedPage: 18 });
  });

  it.each([
    'Chapter 2',
    'Appendix 2',
    'Henry VII',
    'Catch-22',
    'MP3',
    'Python 3.12',
    'Psalm 23:1',
    'The Final Mix',
    'f(x)',
    'And Then...',
  ])('finds no page in "%s"', (line) => {
    expect(splitTitleAndPage(line)).toMatchObject({ title: line, printedPage: null });
  });

  it('reads an upper-case roman page after a front matter title', () => {
    expect(splitTitleAndPage('Vorwort VII')).toMatchObject({
      title: 'Vorwort',
      printedPage: 'VII',
    });
  });

  it('reads a large number after "Appendix" as its page', () => {
    expect(splitTitleAndPage('Appendix 310')).toMatchObject({
      title: 'Appendix',
      printedPage: 310,
    });
  });

  it('returns an empty title for a line with only a page', () => {
    expect(splitTitleAndPage('..... 18')).toMatchObject({ title: '', printedPage: 18 });
  });
});
