import { screen, waitFor } from '@testing-library/react-native';

import { getDraftDirectory } from '@/services/drafts/draftPaths';
import { readItems } from '@/services/drafts/draftRepository';
import { listExports } from '@/services/exports/exportRepository';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { buildPdf } from '@/test/fixtures/pdfFixtures';
import { seedExportPair } from '@/test/fixtures/storedRecords';
import { buildEntries } from '@/test/support/outlineLines';
import {
  getOutlineRows,
  pressControl,
  relaunchApp,
  renderApp,
  renderEditor,
  typeText,
} from '@/test/support/renderApp';
import { seedDraft } from '@/test/support/seedDraft';

import { findEditor, getListedNames } from './librarySupport';

async function editTitleAndLeave(title) {
  await pressControl('Edit A');
  await typeText('Title', title);
  await pressControl('Back');
}

/** Stores a draft with no generations, whose PDF has the bookmark "Original". */
async function seedDamagedDraft(contentsByFileName) {
  const services = createFakeServices();
  const pdfBytes = await buildPdf({ pageCount: 9, outline: buildEntries(['Original @2']) });
  const draft = await seedDraft(services, { pdfBytes, lines: ['A @1', 'B @3'] });
  const directory = getDraftDirectory(draft.id);
  services.storage.deletePath(`${directory}/generations`);
  for (const [name, text] of Object.entries<string>(contentsByFileName)) {
    services.storage.writeText(`${directory}/${name}`, text);
  }
  return { services, storage: services.storage, draft };
}

describe('a draft whose last save was emptied', () => {
  const NOTICE = /^Capitula went back to an earlier save, with 1 bookmark\./;

  async function relaunchWithEmptyItems() {
    const app = await renderEditor({ lines: ['A @1'] });
    await editTitleAndLeave('Edited');
    app.storage.writeText(`${getDraftDirectory(app.draft.id)}/items.json`, '');
    return relaunchApp(app);
  }

  it('opens with the save before it, and says so', async () => {
    await relaunchWithEmptyItems();

    expect(await screen.findByText(NOTICE)).toBeOnTheScreen();
    await pressControl('OK');
    expect(getOutlineRows()).toEqual(['A @1']);
  });

  it('says so again if the app ends before the notice is dismissed', async () => {
    await relaunchApp(await relaunchWithEmptyItems());

    expect(await screen.findByText(NOTICE)).toBeOnTheScreen();
  });

  it('does not repeat a dismissed notice', async () => {
    const app = await relaunchWithEmptyItems();
    await pressControl('OK');

    await relaunchApp(app);

    expect(screen.queryByText(NOTICE)).toBeNull();
  });
});

describe('a draft with no intact draft.json', () => {
  it('is rebuilt with its outline', async () => {
    await renderApp(await seedDamagedDraft({ 'draft.json': '' }));

    await pressControl('Recover');

    await screen.findByText(/It still has its 2 bookmarks/);
    await pressControl('OK');
    await pressControl(/^Recovered document, 9 pages, 2 items/);
    expect(getOutlineRows()).toEqual(['A @1', 'B @3']);
  });

  it('takes its name from its last export', async () => {
    const { services, storage, draft } = await seedDamagedDraft({ 'draft.json': '' });
    seedExportPair(storage, 'pair', { draftId: draft.id, documentName: 'Tides' });
    await renderApp({ services });

    await pressControl('Recover');
    await pressControl('OK');

    expect(getListedNames()).toEqual(['Tides']);
  });

  it('is not rebuilt from a truncated PDF', async () => {
    const { services, storage, draft } = await seedDamagedDraft({ 'draft.json': '' });
    const bytes = Buffer.from(storage.readFile(draft.storedPdfPath));
    storage.writeFile(draft.storedPdfPath, bytes.subarray(0, bytes.lastIndexOf('endstream') - 20));
    await renderApp({ services });

    await pressControl('Recover');

    expect(await screen.findByText(/copy of its PDF can’t be read/)).toBeOnTheScreen();
  });

  it('can be removed, without its exports, if its PDF is damaged too', async () => {
    const { services, storage, draft } = await seedDamagedDraft({
      'draft.json': '',
      'source.pdf': '',
    });
    seedExportPair(storage, 'pair', { draftId: draft.id });
    await renderApp({ services });
    await pressControl('Recover');

    await pressControl('Remove');
    await pressControl('Delete');

    expect(storage.listDirectory('drafts')).toEqual([]);
    expect(listExports(storage).records).toHaveLength(2);
  });
});

describe('a draft that is not damaged', () => {
  it('is listed unchanged once a read error has passed', async () => {
    const { services, storage } = await seedDamagedDraft({});
    const filePaths = storage.listFiles();
    const readText = jest.spyOn(storage, 'readText').mockImplementation(() => {
      throw new Error('EIO');
    });
    await renderApp({ services });
    readText.mockRestore();

    await pressControl('Recover');

    expect(getListedNames()).toEqual(['Book']);
    expect(storage.listFiles()).toEqual(filePaths);
  });

  it('is not rebuilt if a newer release wrote it', async () => {
    await renderApp(await seedDamagedDraft({ 'draft.json': '{"formatVersion":99}' }));

    await pressControl('Recover');

    expect(await screen.findByText(/Update the app to open it/)).toBeOnTheScreen();
  });
});

describe('a draft with no intact outline', () => {
  it('starts again with the bookmarks of its PDF', async () => {
    await renderApp(await seedDamagedDraft({ 'items.json': '' }));
    await pressControl(/^Book, 9 pages/);

    await pressControl('Start again from the PDF');

    await findEditor('Book');
    expect(getOutlineRows()).toEqual(['Original @2']);
  });

  it('reports a full disk', async () => {
    const { storage } = await renderApp(await seedDamagedDraft({ 'items.json': '' }));
    await pressControl(/^Book, 9 pages/);
    storage.injectFault('diskFull');

    await pressControl('Start again from the PDF');

    expect(await screen.findByText(/Free up some storage/)).toBeOnTheScreen();
  });
});

it('saves an edit once a deletion frees the disk, although a read of draft.json fails', async () => {
  const services = createFakeServices();
  const { storage } = services;
  const draft = await seedDraft(services, { lines: ['A @1'] });
  await seedDraft(services, { name: 'Atlas' });
  await renderApp({ services });
  await pressControl(/^Book, 40 pages/);
  storage.injectFault('diskFull');
  await editTitleAndLeave('Edited');
  await pressControl('Options for Atlas');
  await pressControl('Delete');
  storage.clearFault();
  storage.failNextRead(`${getDraftDirectory(draft.id)}/draft.json`);

  await pressControl('Delete');

  expect(readItems(storage, draft.id)).toMatchObject([{ title: 'Edited' }]);
});

it('displays the pages of a draft whose viewer copy was emptied', async () => {
  const services = createFakeServices();
  // The native viewer does not find a header this far into the file.
  const pdfBytes = Buffer.concat([Buffer.alloc(2000, ' '), await buildPdf({ pageCount: 9 })]);
  const draft = await seedDraft(services, { pdfBytes });
  services.storage.writeText(`${getDraftDirectory(draft.id)}/viewer.pdf`, '');
  await renderApp({ services });

  await pressControl(/^Book, 9 pages/);

  await waitFor(() => expect(services.pageRenderer.getDisplayedPage()).toBe(1));
});
