import { createPageTarget } from '@/core/outline/bookmark';
import {
  assembleBook,
  assembleBookWithItem,
  BOOK_OBJECTS,
  BOOK_TITLES,
} from '@/test/fixtures/pdfObjects';
import { inspectFile, readTitles } from '@/test/support/pdfEngine';

describe('readOutline', () => {
  it('lists the items depth first', async () => {
    const { outline } = await inspectFile(assembleBook());

    expect(outline.entries).toMatchObject([
      { level: 1, title: 'Old chapter', target: createPageTarget(1), collapsed: true },
      { level: 2, title: 'Old section', target: createPageTarget(2, 500), collapsed: false },
      { level: 1, title: 'Old index', target: createPageTarget(3), collapsed: false },
    ]);
  });

  it('reads a root that is a direct object', async () => {
    const catalog = `<</Type/Catalog/Pages 2 0 R/Outlines${BOOK_OBJECTS[10]}>>`;

    expect(await readTitles(assembleBook({ 1: catalog }))).toEqual(BOOK_TITLES);
  });

  it.each(['/Next 11 0 R', '/First 13 0 R', '/Next 10 0 R'])(
    'reports the cycle of %s and lists each item once',
    async (link) => {
      const { outline } = await inspectFile(assembleBook({ 13: `<</Title(Old index)${link}>>` }));

      expect(outline).toMatchObject({ hasCycle: true, itemCount: 3 });
    },
  );

  it.each(['The endobj keyword', 'a >> stream', 'Object 5 0 obj', 'The xref and trailer <<'])(
    'reads the title "%s", which contains a keyword',
    async (title) => {
      expect(await readTitles(assembleBookWithItem(`/Title(${title})`))).toEqual([title]);
    },
  );

  it.each(['NaN', '1e-05', '--3', '-'])('reads past an item with the number %s', async (number) => {
    const file = assembleBookWithItem(`/Title(A (NaN))/Dest[3 0 R/XYZ 0 ${number} 0]/Next 13 0 R`);

    expect(await readTitles(file)).toEqual(['A (NaN)', 'Old index']);
  });
});

describe.each(['table', 'stream'])('a malformed item in a file with an xref %s', (xrefForm) => {
  const assembleWithFirstItem = (body) => assembleBook({ 11: body }, { xrefForm });

  it.each([
    ['a missing value', '<</Title(A)/Count /F 0/Dest[3 0 R/Fit]/Next 13 0 R>>'],
    ['a missing value before /Next', '<</Title(A)/Dest[3 0 R/Fit]/Count/Next 13 0 R>>'],
    ['a stray string', '<</Title(A)(extra)/Dest[3 0 R/Fit]/Next 13 0 R>>'],
    ['a stray parenthesis', '<</Title(A) b)/Dest[3 0 R/Fit]/Next 13 0 R>>'],
    ['a stray bracket', '<</Title(A)/Dest[3 0 R/Fit]]/Next 13 0 R>>'],
    ['a surplus >>', '<</Title(A)>>/Dest[3 0 R/Fit]/Next 13 0 R>>'],
    ['no >>', '<</Title(A)/Dest[3 0 R/Fit]/Next 13 0 R'],
    ['an unclosed array', '<</Title(A)/Dest[3 0 R/Fit/Next 13 0 R>>'],
    ['an unclosed action', '<</Title(A)/A<</S/GoTo/D[3 0 R/Fit]/Next 13 0 R>>'],
  ])('is read with the items after it, despite %s', async (_description, body) => {
    const { outline } = await inspectFile(assembleWithFirstItem(body));

    expect(outline.entries).toMatchObject([
      { title: 'A', target: { pageNumber: 1 } },
      { title: 'Old index' },
    ]);
  });

  it.each([
    ['(Sad :-( face)', 'Sad :-( face'],
    ['(Unclosed', 'Unclosed'],
  ])('keeps the unbalanced title %s', async (source, expectedTitle) => {
    const file = assembleWithFirstItem(`<</Title${source}/Next 13 0 R>>`);

    expect(await readTitles(file)).toEqual([expectedTitle, 'Old index']);
  });

  it('is skipped if nothing of it is readable', async () => {
    expect(await readTitles(assembleWithFirstItem('@@@'))).toEqual(['Old index']);
  });
});
