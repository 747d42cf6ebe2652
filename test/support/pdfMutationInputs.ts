import fc from 'fast-check';

import { appendRevision, formatStream, type PdfObjects } from '@/test/fixtures/pdfBuilder';
import { assembleBook, BOOK_OBJECTS, formatCatalog, formatPage } from '@/test/fixtures/pdfObjects';
import { buildTextSeedPdf, SEED_OBJECTS } from '@/test/fixtures/textPdfObjects';

const LINKED_BOOK_OBJECTS: PdfObjects = {
  ...BOOK_OBJECTS,
  1: formatCatalog('/Names<</Dests 15 0 R>>/Dests<</b[3 0 R/Fit]>>/AcroForm<</Fields[17 0 R]>>'),
  12: '<</Title 14 0 R/Parent 11 0 R/Dest/b>>',
  13: '<</Title<FEFF001B656E001B0041>/Parent 10 0 R/Prev 11 0 R/A<</S/GoTo/D(a)>>>>',
  15: '<</Kids[16 0 R]>>',
  16: '<</Limits[(a)(c)]/Names[(a)<</D[5 0 R/FitH 700]>>(c)[1/Fit]]>>',
  17: '<</T(Form)/Kids[<</FT/Sig/V<</Name(\\101)>>>>]>>',
};

/** Two links whose actions are separate objects. An annotation shares object 18. */
const ACTION_BOOK_OBJECTS: PdfObjects = {
  ...BOOK_OBJECTS,
  3: formatPage('/Annots[<</Subtype/Link/A 18 0 R>>]'),
  12: '<</Title 14 0 R/Parent 11 0 R/A 15 0 R>>',
  13: '<</Title(Script)/Parent 10 0 R/Prev 11 0 R/A 17 0 R>>',
  15: '<</S/URI/URI 16 0 R>>',
  16: '(https://example.org/)',
  17: '<</S/JavaScript/JS 19 0 R/Next[18 0 R]>>',
  18: '<</S/Launch/F(a.txt)>>',
  19: formatStream('', 'print()'),
};

const UPDATED_OBJECTS: PdfObjects = { 4: formatPage('/Rotate 90'), 14: '(Updated section)' };
/** An export overwrites this update. */
const OUTLINE_UPDATE_OBJECTS: PdfObjects = {
  1: '<</Type/Catalog/Pages 2 0 R/Outlines 15 0 R>>',
  15: '<</Type/Outlines/First 16 0 R/Last 16 0 R>>',
  16: '<</Title(Added)/Parent 15 0 R/C[1 0 0]/F 2/A<</S/URI/URI(https://example.org/)>>>>',
};
const TRAILER_ENTRIES = '/Info 8 0 R/ID[<01><02>]';

const SEEDS = [
  ...(['table', 'stream', 'hybrid'] as const).flatMap((xrefForm) => {
    const options = { xrefForm, trailerEntries: TRAILER_ENTRIES };
    const assemble = (objects: PdfObjects): string =>
      appendRevision(assembleBook(objects, options), UPDATED_OBJECTS, options);
    return [LINKED_BOOK_OBJECTS, ACTION_BOOK_OBJECTS].map((objects) => ({ objects, assemble }));
  }),
  {
    objects: OUTLINE_UPDATE_OBJECTS,
    assemble: (objects: PdfObjects) => appendRevision(assembleBook(), objects),
  },
  { objects: SEED_OBJECTS, assemble: buildTextSeedPdf },
];

const TOKENS = [
  ...[
    '',
    '<<',
    '>>',
    '[',
    ']',
    '(',
    ')',
    '<',
    '/',
    '\\',
    '%',
    '\n',
    ' ',
    '-',
    '.',
    '0',
    '99999999',
  ],
  ...[
    ' null ',
    '\nendobj\n',
    '\nstream\n',
    '\nendstream\n',
    '\n2 0 obj\n',
    '\ntrailer\n',
    '\nxref\n',
  ],
  ...['/Prev 9', '/Length 0', '/Kids[2 0 R]', '/Next 11 0 R', '/First 1 0 R', '/Title 14 0 R'],
];

/** Returns the mutated text. */
type Mutation = (text: string) => string;

const positionArbitrary = fc.noBias(fc.nat());

const spliceArbitrary = fc
  .tuple(
    positionArbitrary,
    fc.constantFrom(0, 1, 1, 2, 8, 40),
    fc.oneof(
      fc.constantFrom(...TOKENS),
      fc.nat(255).map((byte) => String.fromCharCode(byte)),
    ),
  )
  .map(([position, deletedCount, insertedText]): Mutation => (text) => {
    const start = position % (text.length + 1);
    return text.slice(0, start) + insertedText + text.slice(start + deletedCount);
  });

/** Redirects a reference, or changes a length, an offset or a count. */
const renumberArbitrary = fc
  .tuple(
    positionArbitrary,
    fc.oneof(fc.nat(22), fc.nat(22), fc.constantFrom(-1, 0.5, 9999, 2 ** 40)),
  )
  .map(([position, replacement]): Mutation => (text) => {
    let remainingCount = position % (text.match(/\d+/g)?.length ?? 1);
    return text.replace(/\d+/g, (digits) =>
      remainingCount-- === 0 ? String(replacement) : digits,
    );
  });

const truncationArbitrary = positionArbitrary.map(
  (position): Mutation =>
    (text) =>
      text.slice(0, position % (text.length + 1)),
);
const editArbitrary = fc.oneof(spliceArbitrary, renumberArbitrary);

/** Mutating an object keeps the xref correct and reaches inside compressed streams. */
export const mutatedFileArbitrary = fc
  .tuple(
    fc.constantFrom(...SEEDS),
    fc.array(fc.tuple(positionArbitrary, editArbitrary), { maxLength: 4 }),
    fc.array(fc.oneof({ arbitrary: editArbitrary, weight: 9 }, truncationArbitrary), {
      maxLength: 3,
    }),
  )
  .map(([seed, objectMutations, fileMutations]) => {
    const entries = Object.entries(seed.objects);
    for (const [position, mutate] of objectMutations) {
      const entry = entries[position % entries.length];
      if (entry !== undefined) entry[1] = mutate(entry[1]);
    }
    return fileMutations.reduce(
      (file, mutate) => mutate(file),
      seed.assemble(Object.fromEntries(entries)),
    );
  });
