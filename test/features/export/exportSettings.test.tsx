import { screen } from '@testing-library/react-native';

import { updateAppState } from '@/services/appState';
import { toBytes, toText } from '@/test/fixtures/pdfBuilder';
import { assembleBookWithItem } from '@/test/fixtures/pdfObjects';
import { readTitles } from '@/test/support/pdfEngine';
import {
  pressControl,
  pressControls,
  relaunchApp,
  renderEditor,
  typeText,
} from '@/test/support/renderApp';

import { openExport, openExportOfImport, runExport } from './exportSupport';

const ORIGINAL = 'As in the original PDF';
const KEEP_ZOOM = 'At the heading, keeping the reader’s zoom';
const SHOW_ON_OPEN = 'Show the bookmarks when the PDF opens';
const ADD_PAGE_NUMBERS = 'Add page numbers to titles';

const POSITIONED_PDF = toBytes(assembleBookWithItem('/Title(A)/Dest[4 0 R/FitH 500]'));

async function exportPdfText(storage) {
  return toText(storage.readFile((await runExport(storage)).pdfRecord.path));
}

describe('the destination choice', () => {
  it('writes fit-page destinations by default', async () => {
    const { storage } = await openExport();

    expect(await exportPdfText(storage)).toContain('/Fit]');
  });

  it('writes destinations that keep the zoom on request', async () => {
    const { storage } = await openExport();

    await pressControl(KEEP_ZOOM);

    expect(await exportPdfText(storage)).toContain('/XYZ');
  });

  it('does not offer the original destinations for new bookmarks', async () => {
    await openExport();

    expect(screen.queryByLabelText(ORIGINAL)).toBeNull();
  });

  it('keeps imported destinations by default', async () => {
    const { storage } = await openExportOfImport(POSITIONED_PDF);

    expect(screen.getByLabelText(ORIGINAL)).toBeChecked();
    expect(await exportPdfText(storage)).toContain('/FitH 500');
  });

  it('replaces imported destinations for "Whole page"', async () => {
    const { storage } = await openExportOfImport(POSITIONED_PDF);

    await pressControl('Whole page');

    expect(await exportPdfText(storage)).toContain('/Dest[4 0 R/Fit]');
  });

  it('is remembered after a relaunch', async () => {
    const app = await openExportOfImport(POSITIONED_PDF);
    await pressControl(KEEP_ZOOM);

    await relaunchApp(app);
    await pressControl('Export');

    expect(screen.getByLabelText(KEEP_ZOOM)).toBeChecked();
  });

  it('defaults to the mode in the app state', async () => {
    const { storage } = await renderEditor({ lines: ['A @1'] });
    updateAppState(storage, { destinationMode: 'keepZoom' });

    await pressControl('Export');

    expect(screen.getByLabelText(KEEP_ZOOM)).toBeChecked();
  });
});

describe('"More options"', () => {
  it.each([SHOW_ON_OPEN, ADD_PAGE_NUMBERS])('has "%s" off by default', async (label) => {
    await openExport();

    await pressControl('More options');

    expect(screen.getByRole('switch', { name: label })).not.toBeChecked();
  });

  it('can make the PDF open with its bookmarks', async () => {
    const { storage } = await openExport();

    await pressControls(['More options', SHOW_ON_OPEN]);

    expect(await exportPdfText(storage)).toContain('/PageMode/UseOutlines');
  });

  it('can add page numbers to the titles in the PDF', async () => {
    const { storage } = await openExport({ lines: ['Order @12'] });

    await pressControls(['More options', ADD_PAGE_NUMBERS]);

    expect(await readTitles(await exportPdfText(storage))).toEqual(['Order (p. 12)']);
  });

  it('shows a remembered option after a relaunch', async () => {
    const app = await openExport();
    await pressControls(['More options', ADD_PAGE_NUMBERS]);

    await relaunchApp(app);
    await pressControl('Export');

    expect(screen.getByRole('switch', { name: ADD_PAGE_NUMBERS })).toBeChecked();
  });
});

describe('the file name', () => {
  it('survives a trip to an issue in the Editor', async () => {
    await openExport({ lines: ['A @41'] });
    await typeText('File name', 'For the court');

    await pressControls(['Review', /Page 41 is outside/, 'Export']);

    expect(screen.getByLabelText('File name')).toHaveDisplayValue('For the court');
  });

  it('returns to the default if it was left empty', async () => {
    await openExport();
    await typeText('File name', '');

    await pressControls(['Back', 'Export']);

    expect(screen.getByLabelText('File name')).toHaveDisplayValue('Book outlined');
  });
});
