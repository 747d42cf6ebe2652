import { act, screen, waitFor } from '@testing-library/react-native';

import { listExports } from '@/services/exports/exportRepository';
import { pauseCopy } from '@/test/support/pauseCopy';
import { pressControl } from '@/test/support/renderApp';

import { openExport } from './exportSupport';

// This Modal emits no event by itself, so that the test decides when a transition ends.
jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: (props) =>
    props.visible &&
    jest.requireActual('react').createElement('Modal', { testID: 'modal', ...props }),
}));

/** Returns the props of the progress dialog, whose presentation has not finished. */
async function finishExportDuringPresentation() {
  const { storage } = await openExport();
  const resumeCopy = pauseCopy(storage, 'copyFile');
  await pressControl('Export PDF and CSV');
  const { props } = await screen.findByTestId('modal');
  await resumeCopy();
  await waitFor(() => expect(listExports(storage).records).toHaveLength(2));
  return props;
}

describe('an export that ends while its progress dialog is being presented', () => {
  it('keeps its screen, and cannot be started again', async () => {
    await finishExportDuringPresentation();

    expect(screen.getByLabelText('Export PDF and CSV')).toBeDisabled();
  });

  it('opens Export History after the dialog has closed', async () => {
    const { onShow, onDismiss } = await finishExportDuringPresentation();

    await act(async () => onShow());
    await act(async () => onDismiss());

    expect(screen.getByRole('heading', { name: 'Export History' })).toBeOnTheScreen();
  });
});
