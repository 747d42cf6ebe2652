import { readCellRows } from '@/core/outlineText/readCellRows';

function readLines(lines) {
  const entries = readCellRows(lines.map((line) => line.split('|')));
  return entries && entries.map((entry) => entry && `${entry.title} @${entry.printedPage}`);
}

describe('readCellRows', () => {
  it('reads an index below its title and header', () => {
    const lines = [
      'INDEX',
      'Tab|Document|Date|Pages',
      '1|Lease|3 May 2025|2-6',
      '2|Deed|9 May 2025|7',
    ];

    expect(readLines(lines)).toEqual([null, null, 'Lease @2', 'Deed @7']);
  });

  it('reads an index without a header', () => {
    expect(readLines(['1|3 May 2025|Lease|2-6', '2|9 May 2025|Deed|7'])).toEqual([
      'Lease @2',
      'Deed @7',
    ]);
  });

  it('reads a row whose date is missing', () => {
    expect(readLines(['Tab|Date|Document|Pages', '1|Lease|2-6'])).toEqual([null, 'Lease @2']);
  });

  it('reads contents with the page first', () => {
    expect(readLines(['4|Seas', '9|Route 66', '20|Ice'])).toEqual([
      'Seas @4',
      'Route 66 @9',
      'Ice @20',
    ]);
  });

  it.each([
    ['numbered titles', ['1|Seas', '2|Lakes', '3|Ice']],
    ['a table of words', ['Seas|salt', 'Lakes|fresh']],
    ['lines without cells', ['Seas', 'Lakes']],
  ])('returns null for %s', (_, lines) => {
    expect(readLines(lines)).toBeNull();
  });
});
