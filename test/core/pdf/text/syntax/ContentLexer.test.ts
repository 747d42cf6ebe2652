import { ContentLexer, NO_OPERATOR } from '@/core/pdf/text/syntax/ContentLexer';
import { getStringBytes } from '@/core/pdf/text/syntax/StringReader';
import { toBytes } from '@/test/fixtures/pdfBuilder';

function readOperands(source) {
  const lexer = new ContentLexer(toBytes(`${source} op`));
  expect(lexer.readOperator()).toBe('op');
  return lexer.operands.map((operand) =>
    typeof operand === 'object' ? getStringBytes(operand) : operand,
  );
}

describe('ContentLexer', () => {
  it('returns each operator, then null', () => {
    const lexer = new ContentLexer(toBytes("BT T*(a)' ET"));

    const operators = Array.from({ length: 5 }, () => lexer.readOperator());

    expect(operators).toEqual(['BT', 'T*', "'", 'ET', null]);
  });

  it('reads every form of number', () => {
    expect(readOperands('12 -3 +4 .5 -.25 6. 1.5-2')).toEqual([12, -3, 4, 0.5, -0.25, 6, 1.5, -2]);
  });

  it.each([
    ['balanced parentheses', '(a(b)c)', 'a(b)c'],
    ['escaped characters', '(\\(\\\\\\n\\q)', '(\\\nq'],
    ['octal escapes of one to three digits', '(\\1012\\53\\7)', 'A2+\x07'],
    ['escaped line ends', '(a\\\nb\\\r\nc)', 'abc'],
    ['whitespace between hex digits', '<4 1\n6a>', 'Aj'],
    ['an odd number of hex digits', '<414>', 'A@'],
  ])('reads a string with %s', (_description, source, expected) => {
    expect(readOperands(source)).toEqual([[...toBytes(expected)]]);
  });

  it('keeps an earlier string intact when later ones fill the buffer', () => {
    const lexer = new ContentLexer(toBytes(`<41> Tj ${'<42424242> Tj '.repeat(20_000)}`));
    lexer.readOperator();
    const [firstString] = lexer.operands;

    while (lexer.readOperator() !== null);

    expect(getStringBytes(firstString)).toEqual([0x41]);
  });

  it('tells apart long names that differ in their last byte', () => {
    expect(readOperands('/LongFontName1 /LongFontName2')).toEqual([
      '/LongFontName1',
      '/LongFontName2',
    ]);
  });

  it('flattens arrays and dictionaries', () => {
    expect(readOperands('/P<</Box[1 2]>>')).toEqual(['/P', '/Box', '[', 1, 2, ']']);
  });

  it('skips a comment', () => {
    expect(readOperands('1 % (not a string\r2')).toEqual([1, 2]);
  });

  it('ends at an unterminated string', () => {
    expect(new ContentLexer(toBytes('(abc Tj')).readOperator()).toBeNull();
  });

  it('returns from a very long operand list, so that the caller can yield', () => {
    expect(new ContentLexer(toBytes('1 '.repeat(100_000))).readOperator()).toBe(NO_OPERATOR);
  });
});
