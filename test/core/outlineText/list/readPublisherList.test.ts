import { parseOutlineText } from '@/core/outlineText/parseOutlineText';

import { parseLines } from '../parseLines';

const LINES_WITH_AUTHORS = [
  'Front Matter',
  'Pages i-xii',
  'Seas',
  'The Harbour Office',
  'Pages 1-12',
  'Lakes',
  'The River Board',
  'Pages 13-40',
];

describe('a list from a publisher’s site', () => {
  it('reads a line that names the pages', () => {
    expect(parseLines(['Seas', 'Page 1', 'Lakes', 'Page 13'])).toEqual(['Seas @1', 'Lakes @13']);
  });

  it('gives the pages to the title above the authors', () => {
    expect(parseLines(LINES_WITH_AUTHORS)).toEqual(['Front Matter @i', 'Seas @1', 'Lakes @13']);
  });

  it('reports the authors as skipped lines', () => {
    const { skippedLines } = parseOutlineText(LINES_WITH_AUTHORS.join('\n'));

    expect(skippedLines).toEqual(['The Harbour Office', 'The River Board']);
  });

  it('does not take the title below a chapter number for authors', () => {
    const lines = ['Chapter 1', 'Seas', 'Pages 1-12', 'Chapter 2', 'Lakes', 'Pages 13-40'];

    expect(parseLines(lines)).toEqual(['Chapter 1 Seas @1', 'Chapter 2 Lakes @13']);
  });

  it('keeps a section that is called "Pages"', () => {
    expect(parseLines(['Fonts 3', 'Pages 9'])).toEqual(['Fonts @3', 'Pages @9']);
  });
});
