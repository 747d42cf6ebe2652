import { parseOutlineText } from '@/core/outlineText/parseOutlineText';

import { parseLines } from './parseLines';

const PDFTK_LINES = [
  'NumberOfPages: 60',
  ...['BookmarkBegin', 'BookmarkTitle: Mar&#233;es', 'BookmarkLevel: 1', 'BookmarkPageNumber: 5'],
  ...[
    'BookmarkBegin',
    'BookmarkTitle: A 1/2&quot; rope',
    'BookmarkLevel: 2',
    'BookmarkPageNumber: 8',
  ],
  'PageMediaBegin',
];

const FILES = Object.entries({
  pdftk: PDFTK_LINES,
  'pdftk without BookmarkBegin': PDFTK_LINES.filter((line) => line !== 'BookmarkBegin'),
  cpdf: ['0 "Marées" 5 open', '1 "A 1/2\\" rope" 8 "[8 /XYZ 72 700 null]"'],
  mutool: ['+\t"Marées"\t#page=5&view=Fit', '|\t\t"A 1/2\\" rope"\t#page=8&zoom=100,72,36'],
  'an old mutool': ['-\t"Mar\\xE9es"\t#5,72,36', '|\t\t"A 1/2\\"\\nrope"\t#8'],
  JPdfBookmarks: ['Marées/5,Black,notBold,notItalic,open,FitPage', '\tA 1/2" rope/8'],
  'pdf.tocgen': ['"Marées" 5 234.6', '    "A 1/2"" rope" 8'],
});

describe('the bookmark file of a desktop tool', () => {
  it.each(FILES)('is read from %s', (_, lines) => {
    expect(parseLines(lines)).toEqual(['Marées @5', '  A 1/2" rope @8']);
  });

  it.each(FILES)('has physical pages from %s', (_, lines) => {
    expect(parseOutlineText(lines.join('\n')).hasPhysicalPages).toBe(true);
  });

  it.each([
    'BookmarkTitle: Tides\nBookmarkLevel: 1\nBookmarkPageNumber: 0',
    '0 "Tides" 0',
    '|\t"Tides"\t#nameddest=section.4',
    'Tides/-1,Black,notBold,notItalic,open,Unknown',
  ])('gives no page for %j', (text) => {
    expect(parseLines([text])).toEqual(['Tides @none']);
  });

  it.each([
    ['a NUL', 'BookmarkTitle: Tides&#0;\nBookmarkLevel: 1\nBookmarkPageNumber: 5', 'Tides @5'],
    ['a colour in numbers', 'Tides/5,0 128 64,bold,notItalic,open,FitPage', 'Tides @5'],
    ['a fraction', 'Tides 1/2,Neap/5,Black,bold,notItalic,open,FitPage', 'Tides 1/2,Neap @5'],
  ])('is read with %s', (_, text, expected) => {
    expect(parseLines([text])).toEqual([expected]);
  });

  it('reports a line that is no bookmark as skipped', () => {
    const text = 'warning: broken xref\n|\t"Tides"\t#page=5';

    expect(parseOutlineText(text).skippedLines).toEqual(['warning: broken xref']);
  });

  it.each([
    [
      ['"Tides" 5', 'Index 9'],
      ['"Tides" @5', 'Index @9'],
    ],
    [
      ['1 "Tides" 5', '2 "Ice" 9'],
      ['1 "Tides" @5', '2 "Ice" @9'],
    ],
  ])('is not assumed for the list %j', (lines, expected) => {
    expect(parseLines(lines)).toEqual(expected);
  });
});
