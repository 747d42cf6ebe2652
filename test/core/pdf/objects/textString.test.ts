import { BufferedSource } from '@/core/pdf/BufferedSource';
import { parseObject } from '@/core/pdf/objects/parseObject';
import { decodeTextString } from '@/core/pdf/objects/textString';
import { toByteSource } from '@/test/support/pdfEngine';

function parseText(text) {
  return parseObject(new BufferedSource(toByteSource(text)), 0).value;
}

describe('decodeTextString', () => {
  it.each([
    ['escapes', '(a\\(b\\)\\\\\\101\\t)', 'a(b)\\A\t'],
    ['PDFDocEncoding', '(\x93\x84\xa0\xe9)', 'ﬁ—€é'],
    ['UTF-16BE with a surrogate pair', '<FEFF7AE0D83DDCDA>', '章📚'],
    ['UTF-16LE', '<FFFEE07A>', '章'],
    ['UTF-8', '<EFBBBFE7ABA0>', '章'],
    ['a language escape', '<FEFF001B656E5553001B0041>', 'A'],
    ['whitespace between hexadecimal digits', '<FE FF\n00 41>', 'A'],
    ['an escaped CRLF inside UTF-16', '(\xfe\xff\0A\\\r\n\0B)', 'AB'],
    ['an odd number of UTF-16 bytes', '<FEFF004100>', 'A'],
    ['a name', '/Title', undefined],
  ])('decodes %s', (_description, source, expected) => {
    expect(decodeTextString(parseText(source))).toBe(expected);
  });

  it('cuts a string that would overflow the call stack', () => {
    expect(decodeTextString(parseText(`(${'\xe9'.repeat(300_000)})`))).toHaveLength(32_767);
  });
});
