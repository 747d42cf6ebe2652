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

describe('the authors in an edited volume', () => {
  it.each([
    [
      'below the entries',
      ['Seas ... 1', 'A. Sample and B. Example', 'Lakes ... 13', 'C. Instance'],
    ],
    ['with full names', ['Seas 1', 'First Sample', 'Lakes 13', 'Second van der Example']],
    ['after "by"', ['Seas 1', '  by First Sample', 'Lakes 13', '  by Second Example']],
    [
      'with affiliations',
      ['Seas 1', 'F. Sample, Office of Tides', 'Lakes 13', 'S. Example (Oslo)'],
    ],
    ['with the surname first', ['Seas 1', 'Sample, F., Example, S.', 'Lakes 13', 'Instance, T.']],
    ['with degrees', ['Seas 1', 'First Sample, MD, PhD', 'Lakes 13', 'Second Example, RN']],
    ['above the titles', ['F. Sample and S. Example', 'Seas 1', 'T. Instance', 'Lakes 13']],
    ['in Chinese', ['Seas 1', '张三 李四', 'Lakes 13', '王五']],
    ['on two lines', ['Seas 1', 'First Sample,', 'Other Sample', 'Lakes 13', 'Second Example']],
    ['before the pages', ['Seas', 'F. Sample ..... 1', 'Lakes', 'Second Example ..... 13']],
    ['above the pages', ['Seas', 'F. Sample', '1', 'Lakes', 'S. Example', '13']],
    ['below the pages', ['Seas', '1', 'F. Sample', 'Lakes', '13', 'S. Example']],
  ])('are skipped %s', (_, lines) => {
    expect(parseLines(lines)).toEqual(['Seas @1', 'Lakes @13']);
  });

  it('are skipped where few entries have them', () => {
    const articles = ['Seas 5', 'F. Sample and S. Example', 'Lakes 13', 'T. Instance'];
    const text = ['Editorial 1', 'News 2', ...articles, 'Reviews 30', 'Letters 33'].join('\n');

    expect(parseOutlineText(text).skippedLines).toEqual([
      'F. Sample and S. Example',
      'T. Instance',
    ]);
  });

  it('are skipped between front and back matter', () => {
    const lines = ['Preface v', 'Seas 1', 'First Sample', 'Lakes 13', 'Second Example', 'Index 40'];

    expect(parseLines(lines)).toEqual(['Preface @v', 'Seas @1', 'Lakes @13', 'Index @40']);
  });

  it.each([
    ['headings', ['Salt Water', 'Seas 1', 'Fresh Water', 'Lakes 9', 'Frozen Water', 'Ice 20']],
    [
      'composers above their songs',
      ['F. Sample and S. Example', 'Reel 1', 'Jig 4', 'T. Instance', 'Waltz 9'],
    ],
    ['lettered sections', ['1 Seas 1', 'A. Tides', 'B. Waves', '2 Lakes 9', 'A. Reeds']],
  ])('are not confused with %s', (_, lines) => {
    expect(parseOutlineText(lines.join('\n')).skippedLines).toEqual([]);
  });
});
