import fc from 'fast-check';
import { PDFContext, PDFObjectParser } from 'pdf-lib';

import { formatTextString } from '@/core/pdf/objects/formatString';
import { toBytes } from '@/test/fixtures/pdfBuilder';

const textArbitrary = fc.string({
  unit: fc.oneof(
    fc.constantFrom('(', ')', '\\', '\r', 'þÿ', 'é', '€', '–', '\u00a0', '\u00ad', '1', 'endobj'),
    fc.constantFrom('Ш', 'ഊ', '尨', '📚'),
  ),
});

describe('formatTextString', () => {
  it('writes a string that pdf-lib reads back equal', () => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        const parser = PDFObjectParser.forBytes(
          toBytes(formatTextString(text)),
          PDFContext.create(),
        );

        expect(parser.parseObject().decodeText()).toBe(text);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('writes Western text with one byte per character', () => {
    expect(formatTextString('§ 1 „Größe“ – 5 €')).toBe('(§ 1 \x8cGröße\x8d \x85 5 \xa0)');
  });

  it('writes other text with two bytes per character', () => {
    expect(formatTextString('Да')).toBe('(\xfe\xff\x04\x14\x04\x30)');
  });

  it('escapes the keywords of the file structure', () => {
    expect(formatTextString('1 0 obj endstream startxref trailer %%EOF')).not.toMatch(
      /obj|stream|xref|trailer|%%EOF/,
    );
  });
});
