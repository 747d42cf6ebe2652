import { screen } from '@testing-library/react-native';

import appConfig from '@/app.json';
import { buildDraft } from '@/test/fixtures/storedRecords';
import { pressControl, renderApp, renderEditor, typeText } from '@/test/support/renderApp';

import {
  createPdfFile,
  createServicesWithDrafts,
  findEditor,
  getListedNames,
} from './librarySupport';

function renderLibrary(drafts) {
  return renderApp({ services: createServicesWithDrafts(drafts) });
}

describe('the draft list', () => {
  it('starts with the most recently edited draft', async () => {
    await renderLibrary([
      buildDraft('a', { name: 'Older', updatedAt: '2020-03-01T12:00:00.000Z' }),
      buildDraft('b', { name: 'Newer', updatedAt: '2020-03-02T12:00:00.000Z' }),
    ]);

    expect(getListedNames()).toEqual(['Newer', 'Older']);
  });

  it('describes a draft by its counts, edit time and validation state', async () => {
    const updatedAt = new Date('2020-12-18T12:00').toISOString();
    await renderLibrary([
      buildDraft('a', { pageCount: 1208, updatedAt, validationState: 'warnings' }),
    ]);

    expect(
      screen.getByLabelText('Book, 1,208 pages, 0 items, Edited 18 Dec 2020, Warnings'),
    ).toBeOnTheScreen();
  });

  it('displays an edit as soon as the Editor closes', async () => {
    await renderEditor({ lines: ['A @1'] });
    await pressControl('Edit A');
    await typeText('Page number', '41');

    await pressControl('Back');

    expect(screen.getByLabelText(/^Book, .*, Edited just now, Errors$/)).toBeOnTheScreen();
  });

  it('opens a draft in the Editor', async () => {
    await renderEditor();
    await pressControl('Back');

    await pressControl(/^Book, 40 pages/);

    expect(await findEditor('Book')).toBeOnTheScreen();
  });
});

describe('search', () => {
  const drafts = [buildDraft('a', { name: 'Océanographie' }), buildDraft('b', { name: 'Manual' })];

  it('ignores case and accents', async () => {
    await renderLibrary(drafts);

    await typeText('Search documents', ' OCEAN');

    expect(getListedNames()).toEqual(['Océanographie']);
  });

  it.each(['gnu c library', 'Manual GNU', 'gnu_c'])('finds a file name by %j', async (query) => {
    await renderLibrary([...drafts, buildDraft('c', { name: 'gnu-c-library-manual' })]);

    await typeText('Search documents', query);

    expect(getListedNames()).toEqual(['gnu-c-library-manual']);
  });

  it('is cleared by an import, so that the new draft is listed', async () => {
    const { storage, filePicker } = await renderLibrary(drafts);
    await typeText('Search documents', 'manual');
    filePicker.queueFile(await createPdfFile(storage));

    await pressControl('Import PDF');
    await pressControl('Back');

    expect(getListedNames()).toContain('Atlas');
  });

  it('says when nothing matches', async () => {
    await renderLibrary(drafts);

    await typeText('Search documents', 'atlas');

    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });
});

describe('after a failed autosave', () => {
  const BANNER_TEXT = /^Changes to “Book” aren’t saved yet/;

  async function leaveEditorWithFullDisk() {
    const { storage } = await renderEditor({ lines: ['A @1'] });
    storage.injectFault('diskFull');
    await pressControl('Edit A');
    await typeText('Title', 'Edited');
    await pressControl('Back');
    return storage;
  }

  it('names the draft with unsaved changes', async () => {
    await leaveEditorWithFullDisk();

    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
  });

  it('removes the banner when Retry succeeds', async () => {
    const storage = await leaveEditorWithFullDisk();
    storage.clearFault();

    await pressControl('Retry');

    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
  });
});

describe('the About sheet', () => {
  it('states the version and that documents are not backed up', async () => {
    await renderApp();

    await pressControl('About');

    expect(screen.getByText(`Version ${appConfig.expo.version}`)).toBeOnTheScreen();
    expect(screen.getByText(/aren’t in your device’s backups/)).toBeOnTheScreen();
  });
});
