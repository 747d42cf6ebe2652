import { formatStream } from '@/test/fixtures/pdfBuilder';
import { buildContentPdf, formatTextObject, openText } from '@/test/fixtures/textPdfObjects';

const TEXT = formatTextObject('(Recognized words) Tj');

function formatImage(name: string, height = 800, bottom = 0): string {
  return `q 600 0 0 ${height} 0 ${bottom} cm /${name} Do Q `;
}

async function readIsOcr(content: string): Promise<boolean> {
  const file = buildContentPdf(content, {
    xObjects: '/Photo 10 0 R/Bilevel 11 0 R/Watermark 12 0 R',
    resources: '/ExtGState<</Clear<</ca 0>>>>',
    objects: {
      10: formatStream('/Subtype/Image/BitsPerComponent 8', ''),
      11: formatStream('/Subtype/Image/BitsPerComponent 1', ''),
      12: formatStream('/Subtype/Image/BitsPerComponent 8/SMask 10 0 R', ''),
    },
  });
  return (await (await openText(file)).readPageText(1)).isOcr;
}

describe('isOcr', () => {
  it.each([
    ['invisible text beside a visible stamp', formatTextObject('(Copy) Tj 3 Tr (Recognized) Tj')],
    ['transparent text', `/Clear gs ${TEXT}`],
    ['text under a page-filling image', TEXT + formatImage('Photo')],
    ['text under strips', TEXT + formatImage('Photo', 400) + formatImage('Photo', 400, 400)],
    ['text over a bilevel image', formatImage('Bilevel') + TEXT],
  ])('is true for %s', async (_, content) => {
    expect(await readIsOcr(content)).toBe(true);
  });

  it.each([
    ['a few invisible characters', formatTextObject('(Typeset words) Tj 3 Tr (id) Tj')],
    ['text over a background photograph', formatImage('Photo') + TEXT],
    ['text under a transparent watermark', TEXT + formatImage('Watermark')],
    ['text beside a figure', TEXT + formatImage('Bilevel', 400)],
    ['a scan without text', formatImage('Bilevel')],
  ])('is false for %s', async (_, content) => {
    expect(await readIsOcr(content)).toBe(false);
  });
});
