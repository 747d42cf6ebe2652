import { screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { listExports } from '@/services/exports/exportRepository';
import { delayModalTransitions, finishModalTransitions } from '@/test/fakes/FakeModal';
import { openExport } from '@/test/features/export/exportSupport';
import { buildPdf } from '@/test/fixtures/pdfFixtures';
import { pauseCopy } from '@/test/support/pauseCopy';
import { pressControl, pressControls, renderApp, renderEditor } from '@/test/support/renderApp';

/** Returns while the progress dialog is being presented. */
async function startExport() {
  const { storage } = await openExport();
  const resumeCopy = pauseCopy(storage, 'copyFile');
  delayModalTransitions();
  await pressControl('Export PDF and CSV');
  await screen.findByTestId('modal');
  return { storage, resumeCopy };
}

describe('an export that ends while its progress dialog is being presented', () => {
  beforeEach(async () => {
    const { storage, resumeCopy } = await startExport();
    await resumeCopy();
    await waitFor(() => expect(listExports(storage).records).toHaveLength(2));
  });

  it('keeps its screen, and cannot be started again', () => {
    expect(screen.getByLabelText('Export PDF and CSV')).toBeDisabled();
  });

  it('opens Export History after the dialog has closed', async () => {
    await finishModalTransitions();

    expect(screen.getByRole('heading', { name: 'Export History' })).toBeOnTheScreen();
  });
});

describe('Back, pressed as an export’s progress dialog is being presented,', () => {
  it('does not unmount the dialog', async () => {
    await startExport();

    await pressControl('Back');

    expect(screen.getByText('Cancelling…')).toBeOnTheScreen();
  });

  it('leaves the screen after the dialog has closed', async () => {
    const { resumeCopy } = await startExport();
    await pressControl('Back');

    await resumeCopy();
    await finishModalTransitions();

    expect(await screen.findByLabelText('Outline menu')).toBeOnTheScreen();
  });
});

describe('an import that ends while its progress dialog is being presented', () => {
  it('opens the Editor only after the dialog has closed', async () => {
    const { storage, filePicker } = await renderApp();
    filePicker.queueFile(storage.createExternalFile('Book.pdf', await buildPdf({ pageCount: 3 })));
    const resumeCopy = pauseCopy(storage, 'copyExternalFile');
    delayModalTransitions();
    await pressControl('Import PDF');
    await screen.findByTestId('modal');

    await resumeCopy();

    expect(await screen.findByLabelText(/^Book,/)).toBeOnTheScreen();
    await finishModalTransitions();
    expect(screen.getByLabelText('Outline menu')).toBeOnTheScreen();
  });
});

describe('a menu action', () => {
  it('navigates only after its sheet has closed', async () => {
    await renderEditor();
    delayModalTransitions();

    await pressControls(['Outline menu', 'Export History']);

    expect(screen.queryByText('No exports yet')).toBeNull();
    await finishModalTransitions();
    expect(screen.getByText('No exports yet')).toBeOnTheScreen();
  });
});

describe('the rename field', () => {
  beforeEach(async () => {
    await renderEditor();
    await pressControls(['Back', 'Options for Book']);
    delayModalTransitions();
    await pressControl('Rename');
    TextInput.prototype.focus.mockClear();
    await finishModalTransitions({ maxCount: 1 });
  });

  it('does not take the focus while its sheet is being presented', () => {
    expect(screen.getByLabelText('Document name')).toHaveProp('autoFocus', false);
    expect(TextInput.prototype.focus).not.toHaveBeenCalled();
  });

  it('takes the focus when its sheet has been shown', async () => {
    await finishModalTransitions();

    const focusedLabels = TextInput.prototype.focus.mock.contexts.map(
      ({ props }) => props['aria-label'],
    );
    expect(focusedLabels).toEqual(['Document name']);
  });
});
