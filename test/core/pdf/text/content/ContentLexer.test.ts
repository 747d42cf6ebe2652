import { ContentLexer, NO_OPERATOR } from '@/core/pdf/text/content/ContentLexer';
import { toBytes } from '@/test/fixtures/pdfBuilder';

function readOperands(source) {
  const lexer = new ContentLexer(toBytes(`${source} op`));
  expect(lexer.readOperator()).toBe('op');
  return lexer.operands;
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
