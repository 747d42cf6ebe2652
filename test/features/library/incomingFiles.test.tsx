import { screen, waitFor } from '@testing-library/react-native';

import { updateAppState } from '@/services/appState';
import { listDrafts, readItems } from '@/services/drafts/draftRepository';
import { readSavedReview } from '@/services/proposals/savedReview';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { pauseCopy } from '@/test/support/pauseCopy';
import { pressControl, renderApp, renderEditor, typeText } from '@/test/support/renderApp';
import { seedDraft } from '@/test/support/seedDraft';

import { reviewList } from '../outlineImport/reviewSupport';
import { createPdfFile, findEditor, getListedNames } from './librarySupport';

async function sendPdf({ storage, incomingFiles }, options = {}) {
  incomingFiles.emitFile(await createPdfFile(storage, options));
}

function listStoredNames({ storage }) {
  return listDrafts(storage)
    .drafts.map(({ name }) => name)
    .sort();
}

describe('a PDF from another app', () => {
  it('opens at a cold start, in place of the restored draft', async () => {
    const services = createFakeServices();
    updateAppState(services.storage, { lastDraftId: (await seedDraft(services)).id });
    await sendPdf(services);

    await renderApp({ services });

    await findEditor('Atlas');
    await pressControl('Back');
    expect(getListedNames().sort()).toEqual(['Atlas', 'Book']);
  });

  it('replaces the open Editor and keeps its last edit', async () => {
    const app = await renderEditor({ lines: ['A @1'] });
    await pressControl('Edit A');
    await typeText('Title', 'Edited');

    await sendPdf(app);

    await findEditor('Atlas');
    expect(readItems(app.storage, app.draft.id)).toMatchObject([{ title: 'Edited' }]);
  });

  it('is rejected over the open screen, which stays open', async () => {
    const { storage, incomingFiles } = await renderEditor();

    incomingFiles.emitFile(storage.createExternalFile('Notes.pdf', new Uint8Array(10)));

    await screen.findByText('This PDF is locked or unreadable');
    await pressControl('OK');
    expect(await findEditor('Book')).toBeOnTheScreen();
  });

  it('is reported if it cannot be received', async () => {
    const { incomingFiles } = await renderApp();

    incomingFiles.emitError(new Error('Permission denied'));

    expect(await screen.findByText('Import failed')).toBeOnTheScreen();
  });

  it('waits for an import in progress', async () => {
    const app = await renderApp();
    await sendPdf(app, { name: 'First', lines: ['A @1'] });
    await screen.findByLabelText('Start empty');

    await sendPdf(app, { name: 'Second' });
    await pressControl('Start empty');
    await pressControl('Later');

    expect(await findEditor('First')).toBeOnTheScreen();
    expect(listStoredNames(app)).toEqual(['First', 'Second']);
  });

  it('lets an export in progress finish', async () => {
    const app = await renderEditor({ lines: ['A @1'] });
    const resumeCopy = pauseCopy(app.storage, 'copyFile');
    await pressControl('Export');
    await pressControl('Export PDF and CSV');
    await screen.findByText('Exporting');

    await sendPdf(app);
    await resumeCopy();
    await pressControl('Later');

    expect(await screen.findByLabelText(/^Share Book outlined .+\.pdf$/)).toBeOnTheScreen();
    expect(listStoredNames(app)).toEqual(['Atlas', 'Book']);
  });
});

describe('a PDF that arrives during other work', () => {
  async function interruptRename() {
    const services = createFakeServices();
    await seedDraft(services);
    await renderApp({ services });
    await pressControl('Options for Book');
    await pressControl('Rename');
    await typeText('Document name', 'Typed');
    await sendPdf(services);
    await pressControl('Save');
    await screen.findByText('Open “Atlas” now?');
  }

  it('only joins the Library after "Later"', async () => {
    await interruptRename();

    await pressControl('Later');

    expect(getListedNames().sort()).toEqual(['Atlas', 'Typed']);
  });

  it('opens after "Open"', async () => {
    await interruptRename();

    await pressControl('Open');

    expect(await findEditor('Atlas')).toBeOnTheScreen();
  });

  it('replaces a review, which is saved', async () => {
    const app = await renderEditor();
    await reviewList(['Tides 2', 'Waves 5']);
    await pressControl('Include Waves');

    await sendPdf(app);

    await findEditor('Atlas');
    await waitFor(() =>
      expect(readSavedReview(app.storage, app.draft.id).value?.corrections).toHaveLength(1),
    );
  });
});
