import { createPageTarget, setTargetPage } from '@/core/outline/bookmark';
import { formatBookmark, getExportedTitle } from '@/core/pdf/outline/formatBookmark';
import { DEFAULT_EXPORT_OPTIONS } from '@/services/exports/exportSettings';
import { assembleBookWithItem } from '@/test/fixtures/pdfObjects';
import { inspectFile } from '@/test/support/pdfEngine';

const POSITIONED_ITEM = '/Title(A)/Dest[4 0 R /XYZ 30 500 2]/SE 8 0 R';
const WEB_LINK = { kind: 'link', linkKind: 'web', address: 'https://example.org/é (1)' };

/** Imports an item, applies `edit` to it, and returns its entries in an export. */
async function reformatItem(itemEntries, { edit = (bookmark) => bookmark, ...options } = {}) {
  const pdf = await inspectFile(assembleBookWithItem(itemEntries, { 20: '<</S/Named/N/Print>>' }));
  return formatBookmark(pdf, edit(pdf.outline.entries[0]), {
    ...DEFAULT_EXPORT_OPTIONS,
    ...options,
  });
}

describe('formatBookmark', () => {
  it.each([
    POSITIONED_ITEM,
    '/Title(A)/Dest[4 0 R /Fit]/C[1 0.25 0]/F 3',
    '/Title(A)/A<</S/GoTo/D[4 0 R /FitH 9]/SD[8 0 R /Fit]/Next 20 0 R>>',
    '/Title(A)/A<</S/URI/URI(https://example.org/)/IsMap true>>',
    '/Title(A)/A 20 0 R',
  ])('writes the imported item %s unchanged', async (itemEntries) => {
    expect(await reformatItem(itemEntries)).toBe(itemEntries);
  });

  it('gives an item with a new page a fit-page destination, and keeps its style', async () => {
    const edit = (bookmark) => setTargetPage(bookmark, 3);

    expect(await reformatItem(`${POSITIONED_ITEM}/F 2`, { edit })).toBe(
      '/Title(A)/Dest[5 0 R/Fit]/F 2',
    );
  });

  it('restores the destination of an item that returns to its page', async () => {
    const edit = (bookmark) => setTargetPage(setTargetPage(bookmark, 3), 2);

    expect(await reformatItem(POSITIONED_ITEM, { edit })).toBe(POSITIONED_ITEM);
  });

  it('replaces an imported destination if keepsOriginalDestinations is false', async () => {
    expect(await reformatItem(POSITIONED_ITEM, { keepsOriginalDestinations: false })).toBe(
      '/Title(A)/Dest[4 0 R/Fit]',
    );
  });

  it('keeps a link if keepsOriginalDestinations is false', async () => {
    const link = '/Title(A)/A 20 0 R';

    expect(await reformatItem(link, { keepsOriginalDestinations: false })).toBe(link);
  });

  it('writes a web link from another PDF from its address', async () => {
    const edit = (bookmark) => ({ ...bookmark, target: WEB_LINK });

    expect(await reformatItem('/Title(A)', { edit })).toBe(
      '/Title(A)/A<</S/URI/URI(https://example.org/%C3%A9%20\\(1\\))>>',
    );
  });
});

describe('getExportedTitle with addsPageNumbers', () => {
  it.each([
    ['appends the page', 'Order', createPageTarget(12), 'Order (p. 12)'],
    ['does not repeat the page', 'Order (p. 12)', createPageTarget(12), 'Order (p. 12)'],
    ['leaves a link as it is', 'Website', WEB_LINK, 'Website'],
  ])('%s', (_description, title, target, expectedTitle) => {
    expect(getExportedTitle({ title, target }, { addsPageNumbers: true })).toBe(expectedTitle);
  });
});
