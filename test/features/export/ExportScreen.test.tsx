import { screen, waitFor } from '@testing-library/react-native';

import { assemblePdf, toBytes } from '@/test/fixtures/pdfBuilder';
import { pauseCopy } from '@/test/support/pauseCopy';
import { pressControl, renderEditor, typeText } from '@/test/support/renderApp';

import { openExport, runExport } from './exportSupport';

describe('before an export', () => {
  it('counts the items, levels and warnings', async () => {
    await openExport({ lines: ['A @5', '  B @6', 'C @2'] });

    for (const label of ['3 items', '2 levels', '1 warning']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  it('leads from an error to Validation', async () => {
    await openExport({ lines: ['A @41'] });

    await pressControl('Review');

    expect(screen.getByRole('heading', { name: 'Validation' })).toBeOnTheScreen();
  });

  it('exports nothing if the warnings are not confirmed', async () => {
    const { storage } = await openExport({ lines: ['A @5', 'B @2'] });

    await pressControl('Export PDF and CSV');
    await pressControl('Cancel');

    expect(storage.listFiles('exports')).toEqual([]);
  });

  it('requires a file name', async () => {
    await openExport();

    await typeText('File name', ' ');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a file name.');
    expect(screen.getByLabelText('Export PDF and CSV')).toBeDisabled();
  });

  it('explains the effect on a signed PDF', async () => {
    const signedPdf = assemblePdf({
      1: '<< /Type /Catalog /Pages 2 0 R /Perms << >> >>',
      2: '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
      3: '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] >>',
    });

    await openExport({ pdfBytes: toBytes(signedPdf) });

    expect(screen.getByText(/readers will report a change after signing/)).toBeOnTheScreen();
  });
});

describe('an export', () => {
  it('has the typed file name', async () => {
    const { storage } = await openExport();
    await typeText('File name', 'For the court');

    const { pdfRecord } = await runExport(storage);

    expect(pdfRecord.fileName).toMatch(/^For the court [\d -]+\.pdf$/);
  });

  it('is announced in a toast', async () => {
    const { storage } = await openExport();

    await runExport(storage);

    expect(screen.getByText('Exported 1 bookmark')).toBeOnTheScreen();
  });

  it('replaces its screen, so that Back returns to the Editor', async () => {
    const { storage } = await openExport();
    await runExport(storage);

    await pressControl('Back');

    expect(screen.getByLabelText('Edit A')).toBeOnTheScreen();
  });

  it('shows its progress and leaves no file after Cancel', async () => {
    const { storage } = await openExport();
    const resumeCopy = pauseCopy(storage, 'copyFile');
    await pressControl('Export PDF and CSV');
    await screen.findByText('Copying the file…');

    await pressControl('Cancel');
    await resumeCopy();

    await waitFor(() => expect(screen.getByLabelText('Export PDF and CSV')).toBeEnabled());
    expect(storage.listFiles('exports')).toEqual([]);
  });

  it('reports a full disk', async () => {
    const { storage } = await openExport();
    storage.injectFault('diskFull');

    await pressControl('Export PDF and CSV');

    expect(await screen.findByText('Export failed: not enough storage')).toBeOnTheScreen();
  });
});

describe('an export after a failed autosave', () => {
  async function editWithFailingSave() {
    const { storage } = await renderEditor({ lines: ['A @1'] });
    const writeText = jest.spyOn(storage, 'writeText').mockImplementation(() => {
      throw new Error('EIO');
    });
    await pressControl('Edit A');
    await typeText('Title', 'Edited');
    await pressControl('Export');
    return { storage, writeText };
  }

  it('fails while the edit cannot be saved', async () => {
    await editWithFailingSave();

    await pressControl('Export PDF and CSV');

    expect(await screen.findByText(/latest changes have to be saved first/)).toBeOnTheScreen();
  });

  it('includes the edit once it can be saved', async () => {
    const { storage, writeText } = await editWithFailingSave();
    writeText.mockRestore();

    const { csvRecord } = await runExport(storage);

    expect(storage.readText(csvRecord.path)).toContain('1,Edited,1,');
  });
});
