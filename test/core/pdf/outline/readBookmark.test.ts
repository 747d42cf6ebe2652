import { assembleBookWithItem } from '@/test/fixtures/pdfObjects';
import { inspectFile } from '@/test/support/pdfEngine';

async function readItem(itemEntries) {
  return (await inspectFile(assembleBookWithItem(`/Title(A)${itemEntries}`))).outline.entries[0];
}

describe('readBookmark', () => {
  it.each([
    ['/F 1', { isItalic: true }],
    ['/F 2', { isBold: true }],
    ['/F 3/C[1 .5 0]', { isBold: true, isItalic: true, color: [1, 0.5, 0] }],
    ['/F 0/C[0 0 0]', undefined],
    ['/C[1]', undefined],
  ])('reads the style of %s', async (itemEntries, expectedStyle) => {
    expect((await readItem(itemEntries)).style).toEqual(expectedStyle);
  });

  it.each([
    ['/S/URI/URI(https://example.org/caf\xc3\xa9)', 'web', 'https://example.org/café'],
    ['/S/GoToR/F(volume2.pdf)/D[0/Fit]', 'file', 'volume2.pdf'],
    ['/S/Launch/F<</F(a.txt)/UF<FEFF0414>>>', 'file', 'Д'],
    ['/S/Launch/Win<</F(setup.exe)>>', 'file', 'setup.exe'],
    ['/S/GoToE/T<</R/C/N(annex.pdf)>>', 'file', 'annex.pdf'],
    ['/S/Named/N/Print', 'command', 'Print'],
    ['/S/JavaScript/JS(print\\(\\))', 'command', 'JavaScript'],
  ])('reads the action %s as a link', async (action, linkKind, address) => {
    expect((await readItem(`/A<<${action}>>`)).target).toMatchObject({
      kind: 'link',
      linkKind,
      address,
    });
  });

  it.each(['', '/A<</S/GoTo/D(unknown)>>', '/A<<>>'])(
    'finds no target in "%s"',
    async (itemEntries) => {
      expect((await readItem(itemEntries)).target).toEqual({ kind: 'none' });
    },
  );
});
