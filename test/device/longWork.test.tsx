import { act, screen, waitFor } from '@testing-library/react-native';

import { openExport, runExport } from '@/test/features/export/exportSupport';
import { pauseTasks } from '@/test/features/outlineImport/reviewSupport';
import {
  getOutlineRows,
  pressControl,
  pressControls,
  relaunchAfterSystemKill,
  renderEditor,
  typeText,
  waitForViewer,
} from '@/test/support/renderApp';

import { startExport, startImport } from './pausedWork';

async function startDetection() {
  const services = await renderEditor();
  const resumeWork = pauseTasks();
  await pressControl('Find chapters for me');
  return { ...services, resumeWork };
}

async function startSaveToDevice() {
  const services = await openExport();
  await runExport(services.storage);
  let finishSave;
  services.fileSharer.saveFileToDevice.mockReturnValue(
    new Promise((resolve) => (finishSave = resolve)),
  );
  await pressControls([/^Options for .*pdf/, 'Save to device']);
  return { ...services, resumeWork: () => act(async () => finishSave('saved')) };
}

describe('the screen', () => {
  it.each([
    ['an import', startImport],
    ['an export', startExport],
    ['detection', startDetection],
    ['"Save to device"', startSaveToDevice],
  ])('stays awake until %s ends', async (_, startWork) => {
    const { isScreenKeptAwake, resumeWork } = await startWork();
    expect(isScreenKeptAwake()).toBe(true);

    await resumeWork();

    await waitFor(() => expect(isScreenKeptAwake()).toBe(false));
  });
});

describe('an app that the system ends in the background', () => {
  it('keeps an edit that autosave had not yet saved', async () => {
    const services = await renderEditor({ lines: ['A @1'] });
    await pressControl('Edit A');
    await typeText('Title', 'Edited');

    await relaunchAfterSystemKill(services);

    expect(getOutlineRows()).toEqual(['Edited @1']);
  });

  it('reopens at the page that had just been scrolled to', async () => {
    const services = await renderEditor();
    services.pageRenderer.scrollToPage(17);

    const relaunched = await relaunchAfterSystemKill(services);

    await waitForViewer(relaunched);
    expect(relaunched.pageRenderer.getDisplayedPage()).toBe(17);
  });

  it('keeps no file of an export that it interrupted', async () => {
    const { storage } = await openExport();
    const { copyFile } = storage;
    storage.copyFile = (...paths) => copyFile(...paths).then(() => new Promise(() => {}));
    await pressControl('Export PDF and CSV');
    await screen.findByText('Exporting');
    expect(storage.listFiles('exports')).toHaveLength(1);

    await relaunchAfterSystemKill({ storage });

    expect(storage.listFiles('exports')).toEqual([]);
  });
});
