import { applyTitleEdits, listTitleEdits } from '@/core/outline/titleChanges/changeTitles';
import { buildItems, formatTree } from '@/test/support/outlineLines';

function applyChange(outline, change, itemIds = outline.map(({ id }) => id)) {
  return applyTitleEdits(outline, listTitleEdits(outline, new Set(itemIds), change));
}

function changeLines(lines, change, itemIds = undefined) {
  return formatTree(applyChange(buildItems(lines), change, itemIds));
}

describe('replacing text', () => {
  it.each([
    ['every occurrence', 'Modem and Modem', 'Modem', 'Modern', 'Modern and Modern'],
    ['only the same letter case', 'Modem modem', 'Modem', 'X', 'X modem'],
    ['pattern syntax as plain text', 'C++ (a.b) axb', '(a.b)', '$& $1', 'C++ $& $1 axb'],
    ['a decomposed accent', 'Cafe\u0301', 'Café', 'Tea', 'Tea'],
    ['and trims the result', 'Draft Tides', 'Draft', '', 'Tides'],
    ['nothing for an empty search', 'Tides', '', 'x', 'Tides'],
  ])('replaces %s', (_, title, searchText, replacement, expectedTitle) => {
    const change = { kind: 'replace', searchText, replacement, matchesCase: true };

    expect(changeLines([title], change)).toEqual([expectedTitle]);
  });

  it('can ignore letter case', () => {
    const change = { kind: 'replace', searchText: 'été', replacement: 'X', matchesCase: false };

    expect(changeLines(['ÉTÉ Été'], change)).toEqual(['X X']);
  });
});

describe('changing the case', () => {
  it.each([
    ['title', 'THE RISE OF THE SEA', 'The Rise of the Sea'],
    ['title', 'CHAPTER IV. THE TIDES', 'Chapter IV. The Tides'],
    ['title', 'A.2 SEA-FLOOR MAPS', 'A.2 Sea-Floor Maps'],
    ['title', 'APPENDIX A SIGNALS', 'Appendix A Signals'],
    ['title', 'HENRY VIII: A LIFE TO DREAM OF', 'Henry VIII: A Life to Dream Of'],
    ['title', 'O’BRIEN DOESN’T MIX', 'O’Brien Doesn’t Mix'],
    ['title', 'THE 2ND U.S. MP3 AND PDF ACT', 'The 2nd U.S. MP3 and PDF Act'],
    ['title', 'using the iPhone API', 'Using the iPhone API'],
    ['title', 'SQL语句', 'SQL语句'],
    ['title', '(a) the scope', '(a) The Scope'],
    ['title', 'THE BEGINNING (continued)', 'The Beginning (Continued)'],
    ['sentence', 'IV. A LONG ROAD TO VITAMIN C', 'IV. A long road to vitamin C'],
    ['sentence', 'CHAPTER ONE THE BEGINNING', 'Chapter one The beginning'],
    ['sentence', '2.1 “WHAT I SAW” IN A STORM', '2.1 “What I saw” in a storm'],
    ['sentence', 'ΚΑΛΟΣ ΚΟΣΜΟΣ', 'Καλος κοσμος'],
    ['sentence', 'ВОЙНА И МИР', 'Война и мир'],
    ['sentence', 'İLK GİRİŞ', 'İlk giriş'],
    ['upper', '(iv) Größe', '(iv) GRÖSSE'],
    ['upper', 'Article 12a Scope', 'ARTICLE 12a SCOPE'],
  ])('to %s converts "%s"', (letterCase, title, expectedTitle) => {
    expect(changeLines([title], { kind: 'case', letterCase })).toEqual([expectedTitle]);
  });

  it('takes a short title in capitals for an acronym only on a mixed-case level', () => {
    const lines = changeLines(['NOTES', '  API', '  Setup'], { kind: 'case', letterCase: 'title' });

    expect(lines).toEqual(['Notes', '  API', '  Setup']);
  });
});

describe('adding numbers', () => {
  const LINES = ['Tides', '  Neap', 'Waves', '  Swell'];

  it.each([
    ['nested', ['1 Tides', '  1.1 Neap', '2 Waves', '  2.1 Swell']],
    ['sequential', ['1 Tides', '  2 Neap', '3 Waves', '  4 Swell']],
  ])('writes the %s format', (format, expectedLines) => {
    expect(changeLines(LINES, { kind: 'number', format })).toEqual(expectedLines);
  });

  it('counts the chapters when only the sections are numbered', () => {
    const lines = changeLines(LINES, { kind: 'number', format: 'nested' }, ['Neap', 'Swell']);

    expect(lines).toEqual(['Tides', '  1.1 Neap', 'Waves', '  2.1 Swell']);
  });

  it('counts up from the last number of a prefix, with its padding', () => {
    const change = { kind: 'number', format: 'prefix', firstPrefix: 'B2/09 – ' };

    expect(changeLines(['Claim', 'Reply'], change)).toEqual(['B2/09 – Claim', 'B2/10 – Reply']);
  });

  it('can replace numbers that a move put out of order', () => {
    const change = { kind: 'number', format: 'sequential', replacesNumbering: true };

    expect(changeLines(['2 Reply', '1 Claim'], change)).toEqual(['1 Reply', '2 Claim']);
  });
});

describe('removing numbers', () => {
  const REMOVAL = { kind: 'number', format: 'none' };

  it.each([
    [['1.2 Tides', 'IV. Waves']],
    [['Chapter 3: Tides', '(a) Waves']],
    [['Tab 40 – Tides', 'Tab 41 – Waves']],
  ])('strips %j', (lines) => {
    expect(changeLines(lines, REMOVAL)).toEqual(['Tides', 'Waves']);
  });

  it.each([
    [['Chapter 3']],
    [['12 Angry Men', 'A Long Road']],
    [['2019 Report', '2020 Report']],
    [['11 March 2020 Letter', '12 March 2020 Reply']],
    [['Windows 10 Setup', 'Windows 11 Setup']],
  ])('keeps %j', (lines) => {
    expect(changeLines(lines, REMOVAL)).toEqual(lines);
  });

  it('keeps punctuation that starts the first word', () => {
    expect(changeLines(['2.1 .NET', '2.2 --help'], REMOVAL)).toEqual(['.NET', '--help']);
  });
});

describe('changing the style', () => {
  const OUTLINE = [{ ...buildItems(['A'])[0], style: { color: [1, 0, 0] } }];

  it('keeps the attributes that the patch does not name', () => {
    const [node] = applyChange(OUTLINE, { kind: 'style', patch: { isBold: true } });

    expect(node.style).toEqual({ color: [1, 0, 0], isBold: true });
  });

  it('removes a style that becomes plain', () => {
    const [node] = applyChange(OUTLINE, { kind: 'style', patch: { color: undefined } });

    expect(node.style).toBeUndefined();
  });

  it('does not count a title that already has the style', () => {
    const change = { kind: 'style', patch: { color: [1, 0, 0] } };

    expect(listTitleEdits(OUTLINE, new Set(['A']), change)).toEqual([]);
  });
});
