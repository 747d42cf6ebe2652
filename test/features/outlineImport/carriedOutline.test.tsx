import { screen } from '@testing-library/react-native';

import { readItems } from '@/services/drafts/draftRepository';
import { saveDraftEntries } from '@/services/drafts/saveDraftEntries';
import { readAppState } from '@/services/appState';

import { createFakeServices } from '../../fakes/createFakeServices';
import { pressControl, pressControls, renderApp } from '../../support/renderApp';
import { seedDraft } from '../../support/seedDraft';
import { buildTextPdf } from '../../fixtures/textPdf';
import { relaunchIntoReview, reviewList } from './reviewSupport';

const PAGE_TEXTS = {
  Seas: 'Salt water covers most of the planet, and currents carry its heat.',
  Lakes: 'Melting glaciers left deep basins that rivers have filled since.',
  Ice: 'Snow that survives a summer is slowly pressed into a solid sheet.',
  Preface: 'This second edition corrects several errors that readers reported.',
  Deserts: 'Less than ten inches of rain fall here during an average year.',
};
const WEB_LINK = { kind: 'link', linkKind: 'web', address: 'https://example.org/' };
const POSITION = { pageNumber: 1, top: 640, originalEntries: '/Dest (seas)' };
const ENTRIES = [
  {
    level: 1,
    title: 'Seas',
    target: { kind: 'page', pageNumber: 1, position: POSITION },
    style: { isBold: true },
    collapsed: true,
  },
  { level: 2, title: 'Tide tables', target: WEB_LINK },
  {
    level: 1,
    title: 'Lakes',
    target: { kind: 'page', pageNumber: 2 },
    style: { color: [1, 0, 0] },
  },
  { level: 1, title: 'Ice', target: { kind: 'page', pageNumber: 3 } },
];

function buildVersionPdf(titles) {
  return buildTextPdf(
    titles.map((title) => [
      { text: title, y: 160, size: 22 },
      { text: PAGE_TEXTS[title], y: 220 },
    ]),
  );
}

async function renderLibraryWithOutline() {
  const services = createFakeServices();
  const draft = await seedDraft(services, {
    pdfBytes: await buildVersionPdf(['Seas', 'Lakes', 'Ice']),
  });
  saveDraftEntries(services, draft, ENTRIES);
  await renderApp({ services });
  return { ...services, draft };
}

describe('an outline that is copied as text, edited and pasted back', () => {
  async function reviewEditedCopy() {
    const app = await renderLibraryWithOutline();
    await pressControls([/^Book,/, 'Outline menu', 'Copy outline as text']);
    await screen.findByText(/^Copied/);
    const text = (await app.clipboard.readText())
      .replace('Seas', 'Oceans')
      .replace('Tide tables', 'Tides')
      .replace('Lakes\t2', 'Lakes\t1');
    await pressControl('Outline menu');
    await reviewList([text]);
    return app;
  }

  it('keeps each target, style and collapsed state', async () => {
    const { storage, draft } = await reviewEditedCopy();

    await pressControls(['Add 4 bookmarks', 'Replace the outline']);
    await screen.findByText(/^Replaced/);

    expect(readItems(storage, draft.id)).toMatchObject([
      { title: 'Oceans', target: { position: POSITION }, style: { isBold: true }, collapsed: true },
      { title: 'Tides', target: WEB_LINK },
      { title: 'Lakes', target: { pageNumber: 1 }, style: { color: [1, 0, 0] } },
      { title: 'Ice' },
    ]);
  });

  it('shows a link as a link, without a flag', async () => {
    await reviewEditedCopy();

    expect(await screen.findByLabelText('Tides, level 2, link')).toBeOnTheScreen();
  });
});

describe('using an outline on a new version', () => {
  async function reviewNewVersion() {
    const app = await renderLibraryWithOutline();
    const bytes = await buildVersionPdf(['Seas', 'Preface', 'Lakes', 'Deserts']);
    app.filePicker.queueFile(app.storage.createExternalFile('Book 2.pdf', bytes));
    const previousItems = readItems(app.storage, app.draft.id);
    await pressControls(['Options for Book', 'Use this outline on a new version']);
    await screen.findByText('Review');
    return { ...app, previousItems };
  }

  it('marks the moved and the unmatched rows', async () => {
    await reviewNewVersion();

    const rows = await screen.findAllByTestId('review-row');
    expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
      'Seas, level 1, page 1',
      'Tide tables, level 2, link',
      'Lakes, level 1, page 3, was on page 2, moved',
      'Ice, level 1, page 4, was on page 3, needs a look',
    ]);
  });

  it('can keep the old page numbers', async () => {
    await reviewNewVersion();

    await pressControls(['Review menu', 'Keep the old page numbers']);

    expect(await screen.findByLabelText(/^Lakes, level 1, page 2/)).toBeOnTheScreen();
  });

  it('carries styles and web links over, also across a relaunch', async () => {
    const app = await reviewNewVersion();

    await relaunchIntoReview(app);
    await pressControl('Add 4 bookmarks');

    expect(readItems(app.storage, readAppState(app.storage).lastDraftId)).toMatchObject([
      { title: 'Seas', style: { isBold: true }, collapsed: true },
      { target: WEB_LINK },
      { target: { pageNumber: 3 }, style: { color: [1, 0, 0] } },
      { title: 'Ice' },
    ]);
  });

  it('drops the destinations that belong to the old PDF', async () => {
    const { storage } = await reviewNewVersion();

    await pressControl('Add 4 bookmarks');

    const [{ target }] = readItems(storage, readAppState(storage).lastDraftId);
    expect(target.position?.originalEntries).toBeUndefined();
  });

  it('leaves the old draft untouched', async () => {
    const { storage, draft, previousItems } = await reviewNewVersion();

    await pressControl('Add 4 bookmarks');

    expect(readItems(storage, draft.id)).toEqual(previousItems);
  });
});
