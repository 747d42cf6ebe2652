import fc from 'fast-check';

import { formatStream } from '@/test/fixtures/pdfBuilder';
import {
  buildTextSeedPdf,
  openText,
  SEED_CMAP,
  SEED_CONTENT,
  SEED_OBJECTS,
} from '@/test/fixtures/textPdfObjects';

const RUN_OPTIONS = { seed: 6, numRuns: 150 };

const FRAGMENTS = [
  ...'()<>[]/\\%-.0 ',
  '',
  ' -1 ',
  ' 99999999999 ',
  '9'.repeat(400),
  ' 17 0 R ',
  ' Q ',
  ' ID ',
  'ffff',
  'd800',
];

const editArbitrary = fc.record({
  position: fc.noBias(fc.nat()),
  deletedCount: fc.nat(6),
  insertedText: fc.oneof(
    fc.constantFrom(...FRAGMENTS),
    fc.nat(255).map((byte) => String.fromCharCode(byte)),
  ),
});

function applyEdit(source, { position, deletedCount, insertedText }) {
  const offset = position % source.length;
  return source.slice(0, offset) + insertedText + source.slice(offset + deletedCount);
}

function generateMutations(source) {
  return fc.array(editArbitrary, { minLength: 1 }).map((edits) => edits.reduce(applyEdit, source));
}

async function expectWellFormedText(objects) {
  const text = await openText(buildTextSeedPdf(objects));
  const { lines } = await text.readPageText(1);
  await text.readPageLinks(1);
  text.readPageLabels();

  for (const span of lines.flatMap((line) => [line, ...line.spans])) {
    expect(span.text).not.toMatch(/^$|^ | $|[\p{Cc}\p{Co}\p{Cs}\ufffd]/u);
    expect(Number.isFinite(span.left + span.right + span.fontSize)).toBe(true);
  }
}

// pdf-lib logs a warning for each oversized number.
beforeAll(() => jest.spyOn(console, 'warn').mockImplementation());

describe('text extraction from a mutated PDF', () => {
  it('starts from a seed that shows text in every font', async () => {
    const text = await openText(buildTextSeedPdf());

    const { lines } = await text.readPageText(1);

    expect(lines.map((line) => line.text)).toEqual([
      'Form',
      'Chapter 1',
      'Next2',
      'fiB´a',
      'בBא',
      'a章',
    ]);
  });

  it.each([
    ['content stream', 4, SEED_CONTENT],
    ['CMap', 13, SEED_CMAP],
  ])('gives well-formed text for a mutated %s', async (_kind, objectNumber, data) => {
    const property = fc.asyncProperty(generateMutations(data), (mutatedData) =>
      expectWellFormedText({ [objectNumber]: formatStream('', mutatedData) }),
    );

    await fc.assert(property, RUN_OPTIONS);
  });

  it('gives well-formed text for a mutated font, form, link or label tree', async () => {
    const mutatedObjects = Object.entries(SEED_OBJECTS).map(([objectNumber, body]) =>
      generateMutations(body).map((mutatedBody) => ({ [objectNumber]: mutatedBody })),
    );

    await fc.assert(
      fc.asyncProperty(fc.oneof(...mutatedObjects), expectWellFormedText),
      RUN_OPTIONS,
    );
  });
});
