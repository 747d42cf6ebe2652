import { formatCsvChunks } from '@/core/outline/formatCsv';
import { escapeFormula, unescapeFormula } from '@/core/outline/formulaEscape';
import { buildEntries } from '@/test/support/outlineLines';

function formatRows(lines) {
  return [...formatCsvChunks(buildEntries(lines))].join('').split('\r\n').slice(1, -1);
}

describe('formatCsvChunks', () => {
  it('writes only the byte order mark and the header for an empty outline', () => {
    expect([...formatCsvChunks([])]).toEqual(['\uFEFFlevel,title,page,path\r\n']);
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

  it('splits a long index between rows', () => {
    const entries = buildEntries(Array(1000).fill(`${'Д'.repeat(255)} @1`));

    const chunks = [...formatCsvChunks(entries)];

    expect(chunks.map((chunk) => chunk.slice(-2))).toEqual(['\r\n', '\r\n']);
  });
});

describe('unescapeFormula', () => {
  it.each(['=1', "'=1", "''@a", "'Tis", 'plain', ''])('reverses escapeFormula(%j)', (cell) => {
    expect(unescapeFormula(escapeFormula(cell))).toBe(cell);
  });
});
