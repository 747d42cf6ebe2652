import { formatCsv } from '@/core/outline/formatCsv';
import { escapeFormula, unescapeFormula } from '@/core/outline/formulaEscape';
import { buildEntries } from '@/test/support/outlineLines';

function formatRows(lines) {
  return formatCsv(buildEntries(lines)).split('\r\n').slice(1, -1);
}

describe('formatCsv', () => {
  it('writes only the byte order mark and the header for an empty outline', () => {
    expect(formatCsv([])).toBe('\uFEFFlevel,title,page,path\r\n');
  });

  it('writes the ancestors as the path', () => {
    expect(formatRows(['A @1', '  B @2', '    C @3', 'D @4'])).toEqual([
      '1,A,1,',
      '2,B,2,A',
      '3,C,3,A > B',
      '1,D,4,',
    ]);
  });

  it('quotes commas and doubles quotation marks', () => {
    expect(formatRows(['Say "a", b @1'])).toEqual(['1,"Say ""a"", b",1,']);
  });

  it('escapes a formula in both the title and the path', () => {
    expect(formatRows(['=SUM(A1) @1', '  -b @2'])).toEqual(["1,'=SUM(A1),1,", "2,'-b,2,'=SUM(A1)"]);
  });
});

describe('unescapeFormula', () => {
  it.each(['=1', "'=1", "''@a", "'Tis", 'plain', ''])('reverses escapeFormula(%j)', (cell) => {
    expect(unescapeFormula(escapeFormula(cell))).toBe(cell);
  });
});
