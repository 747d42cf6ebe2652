import { getPageNumber, getPagePosition } from '@/core/outline/bookmark';
import { assembleBookWithItem, formatCatalog } from '@/test/fixtures/pdfObjects';
import { inspectFile } from '@/test/support/pdfEngine';

const NAMED_OBJECTS = {
  1: formatCatalog('/Names<</Dests 20 0 R>>/Dests<</legacy[4 0 R/Fit]>>'),
  20: '<</Kids[21 0 R 22 0 R]>>',
  21: '<</Limits[(a)(b)]/Names[(a)[3 0 R/Fit](b)<</D[4 0 R/Fit]>>]>>',
  22: '<</Limits[(x)(x)]/Names[(x)[5 0 R/Fit](misplaced)[4 0 R/Fit]]>>',
};

async function readEntry(itemEntries, objects = NAMED_OBJECTS) {
  const { outline } = await inspectFile(assembleBookWithItem(`/Title(A)${itemEntries}`, objects));
  return outline.entries[0];
}

describe('DestinationResolver', () => {
  it.each([
    ['a page reference', '/Dest[4 0 R/Fit]', 2],
    ['a page index', '/Dest[2/Fit]', 3],
    ['a GoTo action', '/A<</S/GoTo/D(x)>>', 3],
    ['a hexadecimal key', '/Dest<78>', 3],
    ['a name tree value with /D', '/Dest(b)', 2],
    ['a key outside its /Limits', '/Dest(misplaced)', 2],
    ['a name in /Dests', '/Dest/legacy', 2],
    ['a string in /Dests', '/Dest(legacy)', 2],
    ['a name in the name tree', '/Dest/x', 3],
    ['an unknown key', '/Dest(unknown)', null],
    ['a page index past the end', '/Dest[3/Fit]', null],
    ['a removed page', '/Dest[99 0 R/Fit]', null],
    ['another file', '/A<</S/GoToR/F(other.pdf)/D[0/Fit]>>', null],
    ['no destination', '', null],
  ])('resolves %s', async (_description, itemEntries, expectedPageNumber) => {
    expect(getPageNumber(await readEntry(itemEntries))).toBe(expectedPageNumber);
  });

  it.each([
    ['/XYZ 10 700.5 0', 700.5],
    ['/XYZ null null null', undefined],
    ['/FitH 600', 600],
    ['/FitBH 500', 500],
    ['/FitR 1 2 3 400', 400],
    ['/FitV 300', undefined],
  ])('reads the top of %s', async (view, expectedTop) => {
    expect(getPagePosition(await readEntry(`/Dest[3 0 R${view}]`))?.top).toBe(expectedTop);
  });

  it('finds a key in a cyclic name tree', async () => {
    const objects = { ...NAMED_OBJECTS, 20: '<</Limits[(a)(z)]/Kids[20 0 R 22 0 R]>>' };

    expect(getPageNumber(await readEntry('/Dest(x)', objects))).toBe(3);
  });
});
