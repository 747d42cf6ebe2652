import fc from 'fast-check';
import { PDFContext, PDFObjectParser } from 'pdf-lib';

import { BufferedSource } from '@/core/pdf/BufferedSource';
import { parseObject, parseObjectInSteps } from '@/core/pdf/objects/parseObject';
import { toBytes } from '@/test/fixtures/pdfBuilder';
import { toByteSource } from '@/test/support/pdfEngine';

const SCALARS = [
  ...['true', 'false', 'null', '0', '-12', '+.5', '3.', '12 0 R', '7 65535 R', '/A', '/A#20B', '/'],
  ...['()', '(a (b) \\) c)', '(line\nbreak % endobj)', `(${'long \\('.repeat(100)})`],
  ...['<FEff0>', `<${'0a'.repeat(300)}>`],
];
const separatorArbitrary = fc.constantFrom(' ', '\r\n', '\0', ' % (comment\n', ' '.repeat(250));

const { objectArbitrary } = fc.letrec((tie) => {
  const elements = fc.array(
    fc.tuple(tie('objectArbitrary'), separatorArbitrary).map((parts) => parts.join('')),
  );
  return {
    objectArbitrary: fc.oneof(
      { maxDepth: 3 },
      fc.constantFrom(...SCALARS),
      elements.map((texts) => `[${texts.join('')}]`),
      elements.map((texts) => `<<${texts.map((text, index) => `/K${index} ${text}`).join('')}>>`),
    ),
  };
});

function toSource(text) {
  return new BufferedSource(toByteSource(text));
}

describe('parseObject', () => {
  it('agrees with pdf-lib on well-formed objects', () => {
    fc.assert(
      fc.property(objectArbitrary, (text) => {
        const expected = PDFObjectParser.forBytes(toBytes(text), PDFContext.create()).parseObject();

        expect(parseObject(toSource(text), 0).value.toString()).toBe(expected.toString());
      }),
      { seed: 1, numRuns: 200 },
    );
  });

  it('returns the range of the value alone', () => {
    expect(parseObject(toSource('obj\n[1 2]\nendobj'), 3)).toMatchObject({ start: 4, end: 9 });
  });

  it('decodes a lowercase escape in a name', () => {
    expect(parseObject(toSource('/Caf#e9'), 0).value.decodeText()).toBe('Café');
  });

  it('builds a valid string from one whose parentheses do not balance', () => {
    expect(parseObject(toSource('(a ( b)'), 0).value.toString()).toBe('(a \\( b)');
  });

  it('gives up on an object that is full of unclosed strings', () => {
    const body = parseObject(toSource(`[${'(a/B'.repeat(10_000)}]`), 0);

    expect(body.end).toBeLessThan(100);
  });

  it('ends an unclosed dictionary at the next object', () => {
    const body = parseObject(toSource('<</A 1\n2 0 obj\n<</B 2>>'), 0);

    expect(body).toMatchObject({ end: 6, isUnbalanced: true });
  });
});

describe('parseObjectInSteps', () => {
  it('pauses within a large array', () => {
    const steps = parseObjectInSteps(toSource(`[${'1 0 R '.repeat(10_000)}]`), 0);

    expect([...steps]).toHaveLength(10);
  });
});
