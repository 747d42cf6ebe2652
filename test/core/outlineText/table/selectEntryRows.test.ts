import { parseOutlineText } from '@/core/outlineText/parseOutlineText';

import { parseLines } from '../parseLines';

const HEADER = 'Document,Pages,Start page';
const ROWS = ['Seas,3,1', 'Tides,12,4', 'Ice,2,16'];
const EXPECTED = ['Seas @1', 'Tides @4', 'Ice @16'];

describe('a total row', () => {
  it.each([
    'Total,17,21',
    'Total pages:,17,',
    'TOTAL (3 documents),,17',
    'Summe,17,',
    'Sum,17,21',
    ',17,',
    ',17,21',
  ])('is left out as %j', (row) => {
    expect(parseLines([HEADER, ...ROWS, row])).toEqual(EXPECTED);
  });

  it('is reported as a skipped line', () => {
    const text = [HEADER, ...ROWS, 'Total,17,'].join('\n');

    expect(parseOutlineText(text).skippedLines).toEqual(['Total 17']);
  });

  it.each([
    ['without a header', [...ROWS, 'Total,17,21']],
    ['between the entries', [HEADER, ROWS[0], ROWS[1], 'Subtotal,15,', ROWS[2]]],
    [
      'with a sum of levels',
      ['level,title,page', '1,Seas,1', '1,Tides,4', '1,Ice,16', '3,Total,21'],
    ],
  ])('is left out %s', (_, lines) => {
    expect(parseLines(lines)).toEqual(EXPECTED);
  });

  it.each([
    ['has a level', ['level,title,page', '1,Costs,1', '1,Labour,2', '1,Total,9'], 'Total @9'],
    ['is in page order', ['Title,Page', 'Labour,2', 'Total,9', 'Notes,12'], 'Total @9'],
    ['has more words', ['Title,Page', 'Dusk,2', 'Total Eclipse,9'], 'Total Eclipse @9'],
    ['is called "Sum"', ['Title,Page', 'Mean,2', 'Product,4', 'Sum,9'], 'Sum @9'],
  ])('is not assumed for an entry that %s', (_, lines, expected) => {
    expect(parseLines(lines)).toContain(expected);
  });
});

describe('a units row', () => {
  it.each([',-,-', '-,-,-', ',pp.,p.', '(text),(count),[1-99]', 'text,number,number'])(
    'is left out as %j',
    (row) => {
      expect(parseLines([HEADER, row, ...ROWS])).toEqual(EXPECTED);
    },
  );

  it('does not hide a column for each level', () => {
    expect(parseLines(['Chapter,Section,Page', '-,-,-', 'Seas,,1', ',Tides,4'])).toEqual([
      'Seas @1',
      '  Tides @4',
    ]);
  });
});

describe('a title above a table with a column for each level', () => {
  const LEVEL_ROWS = ['Seas,,1', ',Tides,4'];

  it.each([[['Atlas,,']], [['Atlas']], [['Atlas,,', ',,']], [['Atlas,,', 'Second edition,,', '']]])(
    'is left out as %j',
    (titleRows) => {
      expect(parseLines([...titleRows, ...LEVEL_ROWS])).toEqual(['Seas @1', '  Tides @4']);
    },
  );

  it('is told from parents that have one child and no page', () => {
    expect(parseLines(['Atlas,,', ',,', 'Seas,,', ',Tides,4', 'Ice,,', ',Floes,9'])).toEqual([
      'Seas @none',
      '  Tides @4',
      'Ice @none',
      '  Floes @9',
    ]);
  });

  it('is not assumed for front matter without a page', () => {
    expect(parseLines(['Cover,,', ...LEVEL_ROWS])[0]).toBe('Cover @none');
  });
});

describe('a note', () => {
  it('is left out below a blank row at the end', () => {
    expect(parseLines([HEADER, ...ROWS, ',,', 'Prepared in May,,'])).toEqual(EXPECTED);
  });

  it('is left out if its row has nothing else', () => {
    expect(parseLines(['level,title,page,note', '1,Seas,1,', ',,,checked'])).toEqual(['Seas @1']);
  });

  it('is not assumed for a last entry without a page', () => {
    expect(parseLines([HEADER, ...ROWS, 'Maps,,']).at(-1)).toBe('Maps @none');
  });
});
