import { screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { listExports } from '@/services/exports/exportRepository';
import { delayModalTransitions, finishModalTransitions } from '@/test/fakes/FakeModal';
import { pressControl, pressControls, renderEditor } from '@/test/support/renderApp';

import { startExport, startImport } from './pausedWork';

/** Returns while the work's progress dialog is being presented. */
async function presentProgress(startWork) {
  delayModalTransitions();
  const services = await startWork();
  await screen.findByTestId('modal');
  return services;
}

describe('an export that ends while its progress dialog is being presented', () => {
  beforeEach(async () => {
    const { storage, resumeWork } = await presentProgress(startExport);
    await resumeWork();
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
    await presentProgress(startExport);

    await pressControl('Back');

    expect(screen.getByText('Cancelling…')).toBeOnTheScreen();
  });

  it('leaves the screen after the dialog has closed', async () => {
    const { resumeWork } = await presentProgress(startExport);
    await pressControl('Back');

    await resumeWork();
    await finishModalTransitions();

    expect(await screen.findByLabelText('Outline menu')).toBeOnTheScreen();
  });
});

describe('an import that ends while its progress dialog is being presented', () => {
  it('opens the Editor only after the dialog has closed', async () => {
    const { resumeWork } = await presentProgress(startImport);

    await resumeWork();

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
