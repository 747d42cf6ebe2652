import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@/test/fakes/createFakeServices';
import { buildPdf } from '@/test/fixtures/pdfFixtures';
import { buildEntries } from '@/test/support/outlineLines';
import { getOutlineRows, pressControl, renderApp } from '@/test/support/renderApp';
import { seedDraft } from '@/test/support/seedDraft';

import { findEditor } from './librarySupport';

let pdfBytes;

beforeAll(async () => {
  pdfBytes = Uint8Array.of(...(await buildPdf({ pageCount: 9 })), 0x0a);
});

/** Launches with a draft of `pdfBytes`. The next pick returns `pickedBytes`. */
async function renderLibrary(pickedBytes) {
  const services = createFakeServices();
  const draft = await seedDraft(services, { pdfBytes, lines: ['Tides @2'] });
  services.filePicker.queueFile(services.storage.createExternalFile('Book (1).pdf', pickedBytes));
  return { ...(await renderApp({ services })), draft };
}

describe('importing the same PDF again', () => {
  it('opens the existing draft after "Open it"', async () => {
    await renderLibrary(pdfBytes);
    await pressControl('Import PDF');
    await screen.findByText('It’s in your Library as “Book”, with 1 bookmark.');

    await pressControl('Open it');

    await findEditor('Book');
    expect(getOutlineRows()).toEqual(['Tides @2']);
  });

  it('stores no second copy after "Open it"', async () => {
    const { storage, draft } = await renderLibrary(pdfBytes);
    await pressControl('Import PDF');

    await pressControl('Open it');

    await findEditor('Book');
    expect(storage.listDirectory('drafts')).toEqual([draft.id]);
  });

  it('opens a new draft after "Keep both"', async () => {
    await renderLibrary(pdfBytes);
    await pressControl('Import PDF');

    await pressControl('Keep both');

    expect(await findEditor('Book (1)')).toBeOnTheScreen();
  });

  it('asks nothing for a file that differs only in its last byte', async () => {
    await renderLibrary(pdfBytes.with(-1, 0x20));

    await pressControl('Import PDF');

    expect(await findEditor('Book (1)')).toBeOnTheScreen();
  });

  it('does not offer a draft whose stored PDF is missing', async () => {
    const { storage, draft } = await renderLibrary(pdfBytes);
    storage.deletePath(draft.storedPdfPath);

    await pressControl('Import PDF');

    expect(await findEditor('Book (1)')).toBeOnTheScreen();
  });

  it('does not fail because an existing draft’s PDF cannot be read', async () => {
    const { storage, draft } = await renderLibrary(pdfBytes);
    const { openReader } = storage;
    storage.openReader = (path) => {
      if (path === draft.storedPdfPath) throw new Error('EIO');
      return openReader(path);
    };

    await pressControl('Import PDF');

    expect(await findEditor('Book (1)')).toBeOnTheScreen();
  });
});

describe('"Use this outline on a new version"', () => {
  it('goes to Review without a question about the new PDF’s own bookmarks', async () => {
    await renderLibrary(await buildPdf({ pageCount: 10, outline: buildEntries(['Own @1']) }));
    await pressControl('Options for Book');

    await pressControl('Use this outline on a new version');

    expect(await screen.findByLabelText('Include Tides')).toBeOnTheScreen();
  });
});
