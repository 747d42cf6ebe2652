import { parseOutlineText } from '@/core/outlineText/parseOutlineText';

import { parseLines } from '../parseLines';

const ROWS = ['Seas\t1', 'Ice\t16'];

describe('titles and pages from a spreadsheet', () => {
  it.each([
    ['a title row', ['Atlas 2025\t', '\t', ...ROWS]],
    ['comments', ['# Exported: 2025-05-03', '# Source: Atlas', ...ROWS]],
    ['a total', [...ROWS, 'Total\t17']],
    ['a typed total', [...ROWS, 'Total: 17 pages']],
    ['quoted cells', ['"Seas"\t"1"', '"Ice"\t"16"']],
    ['formatted numbers', ['Seas\t1.0', 'Ice\t1.6E+01']],
    ['a header that spaces align', ['Title   Page', 'Seas    1', 'Ice     16']],
  ])('are read with %s', (_, lines) => {
    expect(parseLines(lines)).toEqual(['Seas @1', 'Ice @16']);
  });

  it('have their other rows reported as skipped lines', () => {
    const text = ['Atlas\t', '\t', ...ROWS, 'Total\t17'].join('\n');

    expect(parseOutlineText(text).skippedLines).toEqual(['Atlas', 'Total\t17']);
  });

  it('lose the doubling of their quotes', () => {
    expect(parseLines(['"The ""Dead"" Sea"\t1', 'Ice\t16'])[0]).toBe('The "Dead" Sea @1');
  });

  it.each([
    ['a parent', ['Waters\t', '', '\tSeas\t1']],
    ['group headings', ['SALT\t', '', 'Seas\t1', '', 'FRESH\t', '', 'Lakes\t9']],
    ['a section called "Total"', ['Costs\t1', '\tLabour\t2', '\tTotal\t3']],
    ['a title that wraps before "Total"', ['Costs 1', 'Adding Up the', 'Total 3']],
  ])('keep %s', (_, lines) => {
    expect(parseOutlineText(lines.join('\n')).skippedLines).toEqual([]);
  });
});
