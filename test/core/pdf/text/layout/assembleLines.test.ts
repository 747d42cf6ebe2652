import { formatCompositeFont, formatTextObject, readLines } from '@/test/fixtures/textPdfObjects';

const FONTS = [
  `/C${formatCompositeFont('/Encoding/UniGB-UCS2-H')}`,
  // "?" has no text, and "!" is a dotless i.
  '/U<</Encoding<</BaseEncoding/WinAnsiEncoding/Differences[33/dotlessi 63/g1]>>>>',
].join('');

function showLines(operations) {
  return readLines(formatTextObject(operations), { fonts: FONTS });
}

async function showTexts(operations) {
  return (await showLines(operations)).map((line) => line.text);
}

describe('word gaps', () => {
  it.each([
    ['puts no space at kerning', '[(W) 80 (a) -50 (ve)] TJ', 'Wave'],
    ['puts a space at a word gap', '[(two) -250 (words)] TJ', 'two words'],
    ['collapses and trims spaces', '( two  words ) Tj', 'two words'],
    ['ignores a space whose width is cancelled', '[(to ) 278 (p)] TJ', 'top'],
    ['joins letters that character spacing separates', '3 Tc (Part 12) Tj', 'Part 12'],
    ['finds the words of a letter-spaced heading', '2 Tc [(PART) -400 (ONE)] TJ', 'PART ONE'],
    [
      'keeps one-letter words apart',
      '[(Vitamins) -300 (A) -300 (B) -300 (C) -300 (D)] TJ',
      'Vitamins A B C D',
    ],
    ['joins capitals that were typed with spaces', '(P A R T  O N E) Tj', 'PART ONE'],
    ['keeps the letters of an index bar apart', '(A B C D E F) Tj', 'A B C D E F'],
    ['keeps the letters of a truth table apart', '(T F F T T) Tj', 'T F F T T'],
    [
      'restores a Thai sara am whose ring is a space',
      '/C 10 Tf [<0e01 0020> 1000 <0e32>] TJ',
      'กำ',
    ],
    [
      'puts no space between CJK and Latin text',
      '/C 10 Tf [<7b2c> -250 <0031> -250 <7ae0>] TJ',
      '第1章',
    ],
    ['puts a space at a wide gap in CJK text', '/C 10 Tf [<7ae0> -500 <5e8f>] TJ', '章 序'],
    ['puts a space between Korean words', '/C 10 Tf [<c81c> -250 <c7a5>] TJ', '제 장'],
  ])('%s', async (_name, operations, expected) => {
    expect(await showTexts(operations)).toEqual([expected]);
  });
});

describe('spans', () => {
  it.each([
    ['a wide gap', '[(Title) -3000 (12)] TJ'],
    ['a row of spaces', '(Title      12) Tj'],
    ['a change of font', '(Title ) Tj /B 10 Tf (12) Tj'],
  ])('starts a span at %s', async (_description, operations) => {
    expect(await showLines(operations)).toMatchObject([
      { text: 'Title 12', spans: [{ text: 'Title' }, { text: '12' }] },
    ]);
  });

  it('gives a line the font of most of its characters', async () => {
    const lines = await showLines('/B 10 Tf (The ) Tj /M 10 Tf (grep) Tj /B 10 Tf ( way) Tj');

    expect(lines).toMatchObject([{ fontName: 'Helvetica-Bold', isBold: true, isMonospace: false }]);
  });
});

describe('lines', () => {
  it('keeps a leading superscript in its line, at the baseline of the text', async () => {
    const lines = await showLines('/F 7 Tf 4 Ts (14) Tj /F 10 Tf 0 Ts (C dating) Tj');

    expect(lines).toMatchObject([{ text: '14C dating', baseline: 100, fontSize: 10 }]);
  });

  it('keeps simulated small capitals in their word', async () => {
    expect(await showTexts('(P) Tj /F 8 Tf (REFACE) Tj')).toEqual(['PREFACE']);
  });

  it('follows the sloping line of a skewed scan', async () => {
    expect(await showTexts('(one) Tj 40 -3 Td (two) Tj 40 -3 Td (three) Tj')).toEqual([
      'one two three',
    ]);
  });

  it('orders a line from left to right', async () => {
    expect(await showTexts('300 0 Td (12) Tj -300 0 Td (Title) Tj')).toEqual(['Title 12']);
  });

  it('separates text that is printed over other text', async () => {
    expect(await showTexts('(Header) Tj -2 0 Td (Stamp) Tj')).toEqual(['Header', 'Stamp']);
  });
});

describe('overprinted bold', () => {
  it.each([
    ['string', '(All) Tj .3 0 Td (All) Tj 0 .3 Td (All) Tj'],
    ['glyph', '[(A) 640 (Al) 200 (ll) 200 (l)] TJ'],
  ])('keeps one bold copy of each %s', async (_unit, operations) => {
    expect(await showLines(operations)).toMatchObject([{ text: 'All', isBold: true }]);
  });

  it('keeps one bold copy of each word', async () => {
    const operations = '(Low ) Tj .3 0 Td (Low ) Tj 21 0 Td (tide) Tj .3 0 Td (tide) Tj';

    expect(await showLines(operations)).toMatchObject([{ text: 'Low tide', isBold: true }]);
  });

  it('keeps a double letter', async () => {
    expect(await showLines('[(Al) 20 (l)] TJ')).toMatchObject([{ text: 'All', isBold: false }]);
  });
});

describe('separately positioned accents', () => {
  it.each([
    ['merges an accent with the next letter', '[(caf\\264) 444 (es)] TJ', 'cafés'],
    ['merges an accent with the previous letter', '[(Fac) 416 (\\270) -83 (ade)] TJ', 'Façade'],
    [
      'keeps the space before an accented capital',
      '[(Les) -450] TJ 2 Ts (\\264) Tj 0 Ts [500 (Etats)] TJ',
      'Les États',
    ],
    ['restores the i under an accent', '/U 10 Tf [(na\\250) 305 (!f)] TJ', 'naïf'],
    ['keeps an accent that overlaps no letter', '(a`b) Tj', 'a`b'],
  ])('%s', async (_name, operations, expected) => {
    expect(await showTexts(operations)).toEqual([expected]);
  });
});

describe('undecodable glyphs', () => {
  it('removes an unknown bullet', async () => {
    expect(await showTexts('/U 10 Tf (? Title) Tj')).toEqual(['Title']);
  });

  it('keeps the words around an unknown symbol apart', async () => {
    expect(await showTexts('(see ) Tj /U 9 Tf (?) Tj /F 10 Tf (name) Tj')).toEqual(['see name']);
  });

  it('leaves out a line in which a word would lose a letter', async () => {
    expect(await showTexts('(Basic ) Tj /U 10 Tf (de?nitions) Tj')).toEqual([]);
  });
});

describe('right-to-left lines', () => {
  it('returns the text and the spans in reading order', async () => {
    const lines = await showLines('/C 10 Tf [<00310032> -3000 <05d205d105d0>] TJ');

    expect(lines).toMatchObject([{ text: 'אבג 12', spans: [{ text: 'אבג' }, { text: '12' }] }]);
  });

  it('reads glyphs that are shown from right to left', async () => {
    expect(await showTexts('/C 10 Tf [<05d0> 2000 <05d1> 2000 <05d2>] TJ')).toEqual(['אבג']);
  });

  it('keeps the letters of an Arabic ligature in order', async () => {
    expect(await showTexts('/C 10 Tf <fee1fefcfeb3> Tj')).toEqual(['سلام']);
  });
});
