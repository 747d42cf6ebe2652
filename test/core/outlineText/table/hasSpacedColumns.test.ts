import { parseLines } from '../parseLines';

describe('a second text after a delimiter and a space', () => {
  it.each([
    ['it repeats', ['Reel, Dance Book, 3', 'Jig, Dance Book, 4']],
    ['semicolons delimit it', ['Reel; Highland; 3', 'Jig; Island; 4']],
  ])('is a column if %s', (_, lines) => {
    expect(parseLines(lines)).toEqual(['Reel @3', 'Jig @4']);
  });

  it.each([
    ['is an article', ['Reel, The', 'Jig, The']],
    ['is a date', ['Letter, 3 May 2025', 'Reply, 3 May 2025']],
    ['tells the titles apart', ['Seas, North', 'Seas, South', 'Ice, North', 'Ice, South']],
    ['follows a division', ['Act I Seas, Dawn', 'Act I Seas, Noon', 'Act I Seas, Dusk']],
  ])('is part of the title if it %s', (_, titles) => {
    expect(parseLines(titles.map((title) => `${title}, 7`))).toEqual(
      titles.map((title) => `${title} @7`),
    );
  });

  it('names a row that has one comma too many', () => {
    const lines = ['Reel, Dance Book, 3', 'Jig, Slow, Dance Book, 4', 'Waltz, Dance Book, 6'];

    expect(() => parseLines(lines)).toThrow('Line 2: “Dance Book” is not a page number');
  });
});

describe('the same first text on every line', () => {
  const LINES = ['Atlas, Seas, 3', 'Atlas, Tides, 4', 'Atlas, Ice, 6'];

  it('is refused as ambiguous', () => {
    expect(() => parseLines(LINES)).toThrow('“Atlas” could be a column or the start of each title');
  });

  it('is a column below a header', () => {
    expect(parseLines(['Book, Title, Page', ...LINES])).toEqual(['Seas @3', 'Tides @4', 'Ice @6']);
  });

  it('starts the titles if no comma precedes the pages', () => {
    expect(parseLines(['Atlas, Seas 3', 'Atlas, Tides 4', 'Atlas, Ice 6'])[0]).toBe(
      'Atlas, Seas @3',
    );
  });
});
