import { screen } from '@testing-library/react-native';

import { updateAppState } from '@/services/appState';
import { getItemsPath } from '@/services/drafts/draftPaths';
import { readItems } from '@/services/drafts/draftRepository';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { emitAppState } from '@/test/fakes/fakeAppState';
import {
  getOutlineRows,
  pressControl,
  relaunchApp,
  renderApp,
  renderEditor,
  typeText,
} from '@/test/support/renderApp';
import { seedDraft } from '@/test/support/seedDraft';

function ThrowingComponent() {
  throw new Error('Render failed');
}

/** Returns services whose next launch opens a draft with the given page renderer components. */
async function prepareLaunch(components = {}) {
  const services = createFakeServices();
  const draft = await seedDraft(services, { lines: ['A @1'] });
  updateAppState(services.storage, { lastDraftId: draft.id });
  return { ...services, draft, pageRenderer: { ...services.pageRenderer, ...components } };
}

async function editTitle() {
  const services = await renderEditor({ lines: ['A @1'] });
  await pressControl('Edit A');
  await typeText('Title', 'Edited');
  return services;
}

describe('saving', () => {
  it('is immediate when the app leaves the foreground', async () => {
    const { storage, draft } = await editTitle();

    emitAppState('inactive');

    expect(readItems(storage, draft.id)[0].title).toBe('Edited');
  });

  it('is immediate when the Editor closes', async () => {
    const { storage, draft } = await editTitle();

    await pressControl('Back');

    expect(readItems(storage, draft.id)[0].title).toBe('Edited');
  });

  it('shows a failure in the header', async () => {
    const { storage } = await editTitle();

    storage.injectFault('diskFull');

    expect(await screen.findByText('40 pages · Not saved')).toBeOnTheScreen();
  });
});

describe('launching', () => {
  it('opens the Library if the previous launch ended while its draft was loading', async () => {
    const services = await renderApp({ services: await prepareLaunch({ PageViewer: () => null }) });

    await relaunchApp(services);

    expect(screen.getByLabelText('Import PDF')).toBeOnTheScreen();
  });

  it('reports a corrupt outline and keeps its file', async () => {
    const services = await prepareLaunch();
    const itemsPath = getItemsPath(services.draft.id);
    services.storage.writeText(itemsPath, '{"items": [');

    await renderApp({ services });

    expect(await screen.findByText('“Book” was damaged')).toBeOnTheScreen();
    expect(services.storage.readText(`${itemsPath}.corrupt-1`)).toBe('{"items": [');
  });
});

describe('a render error', () => {
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => console.error.mockRestore());

  it('in the viewer leaves the outline usable', async () => {
    await renderApp({ services: await prepareLaunch({ PageViewer: ThrowingComponent }) });

    expect(getOutlineRows()).toEqual(['A @1']);
  });

  it('elsewhere shows the recovery screen', async () => {
    await renderApp({ services: await prepareLaunch({ PageThumbnail: ThrowingComponent }) });

    await pressControl('Pages');

    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  });
});
