import { isRightToLeftLine, toLogicalOrder } from '@/core/pdf/text/unicode/rightToLeft';

/** Capitals stand for Hebrew letters and "^" for a vowel mark, so that editors keep the order. */
function toHebrew(text) {
  return text
    .replace(/[A-Z]/g, (letter) => String.fromCharCode(0x05d0 + letter.charCodeAt(0) - 0x41))
    .replaceAll('^', '\u05b8');
}

describe('toLogicalOrder', () => {
  it.each([
    ['reverses words', 'FED CBA', 'ABC DEF'],
    ['keeps the order of a section number', 'CBA 1.23', '1.23 ABC'],
    ['keeps the order of Latin words', 'FED web api 2 CBA', 'ABC web api 2 DEF'],
    ['puts a page number after its leader', '45 ... pdf CBA', 'ABC pdf ... 45'],
    ['mirrors brackets that are mapped by shape', '(FED) CBA', 'ABC (DEF)'],
    ['keeps brackets that are mapped by meaning', ')FED( CBA', 'ABC (DEF)'],
    ['reads a mark that is shown before its letter', 'C^B^A', 'A^B^C'],
    ['reads a mark that is shown after its letter', 'CB^A^', 'A^B^C'],
    [
      'reverses only the Hebrew in a Latin line',
      'the words DC BA in english',
      'the words AB CD in english',
    ],
  ])('%s', (_name, visualText, expected) => {
    const text = toHebrew(visualText);

    expect(toLogicalOrder(text, isRightToLeftLine(text))).toBe(toHebrew(expected));
  });
});
