import { fireEvent, screen } from '@testing-library/react-native';

import { createFakePageRenderer } from '@/test/fakes/createFakePageRenderer';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import {
  advanceTime,
  installFakeTimers,
  pressControl,
  pressControls,
  renderApp,
} from '@/test/support/renderApp';
import { seedDraft } from '@/test/support/seedDraft';

const RENDER_MS = 4000;

/** Returns the page renderer while it renders page 17 of "Scan". The Library also has "Other". */
async function startSlowRender() {
  const services = createFakeServices();
  const other = await seedDraft(services, { name: 'Other', pageCount: 30 });
  await seedDraft(services, { name: 'Scan' });
  const pageRenderer = createFakePageRenderer(services.storage, { renderMs: RENDER_MS });
  installFakeTimers();
  await renderApp({ services: { ...services, pageRenderer } });
  await pressControls([/^Scan,/, 'Pages']);
  await advanceTime(RENDER_MS);
  pageRenderer.scrollToPage(17);
  return { ...pageRenderer, otherPath: other.storedPdfPath };
}

const openExportPreview = () => pressControls(['Export', 'Export PDF and CSV', /^Preview .*pdf/]);

afterEach(() => jest.useRealTimers());

describe('a viewer that is rendering', () => {
  it.each([
    ['another screen covers the Editor', () => pressControl('Export')],
    ['Back leaves the Editor', () => pressControl('Back')],
    ['another document is opened', () => pressControls(['Back', /^Other,/])],
    ['an export is previewed', openExportPreview],
  ])('is not closed before it is idle when %s', async (_, navigate) => {
    const viewer = await startSlowRender();

    await navigate();
    await advanceTime(RENDER_MS);

    expect(viewer.getCrashCount()).toBe(0);
  });

  it('is not closed before it is idle when Back leaves the export preview', async () => {
    const viewer = await startSlowRender();
    await openExportPreview();
    await advanceTime(RENDER_MS);
    viewer.scrollToPage(5);

    await pressControl('Back');
    await advanceTime(RENDER_MS);

    expect(viewer.getCrashCount()).toBe(0);
  });

  it('does not delay Back, or show over the Library', async () => {
    await startSlowRender();

    await pressControl('Back');

    expect(screen.getByLabelText('Import PDF')).toBeOnTheScreen();
    expect(screen.queryByTestId('page-viewer')).toBeNull();
  });

  it('closes in the Library once it is idle', async () => {
    const viewer = await startSlowRender();
    await pressControl('Back');

    await advanceTime(RENDER_MS);

    expect(viewer.getViewerCount()).toBe(0);
  });

  it('stays open after a zoom, which changes no page', async () => {
    const viewer = await startSlowRender();
    await advanceTime(RENDER_MS);
    fireEvent(screen.getByTestId('page-viewer'), 'touchEnd');

    await pressControl('Back');

    expect(viewer.getViewerCount()).toBe(1);
  });

  it('is replaced by the next document once it is idle', async () => {
    const viewer = await startSlowRender();
    await pressControls(['Back', /^Other,/]);

    await advanceTime(RENDER_MS);

    expect(viewer.getDisplayedPath()).toBe(viewer.otherPath);
  });

  it('does not give the end of a fling to the next document', async () => {
    const viewer = await startSlowRender();
    await pressControls(['Back', /^Other,/, 'Pages']);

    viewer.scrollToPage(18);

    expect(screen.getByLabelText('Go to page')).toHaveDisplayValue('1');
  });

  it('is used again, without a wait, if its document is reopened', async () => {
    await startSlowRender();

    await pressControls(['Back', /^Scan,/, 'Pages']);

    expect(screen.queryByLabelText('Opening the pages')).toBeNull();
  });
});

describe('an export preview above the Editor', () => {
  it('has the only viewer', async () => {
    const viewer = await startSlowRender();

    await openExportPreview();
    await advanceTime(RENDER_MS);

    expect(viewer.getDisplayedPath()).toMatch(/^exports\//);
    expect(viewer.getViewerCount()).toBe(1);
  });

  it('gives the viewer back at the Editor’s page', async () => {
    const viewer = await startSlowRender();
    await openExportPreview();
    await advanceTime(RENDER_MS);

    await pressControls(['Back', 'Back']);
    await advanceTime(RENDER_MS);

    expect(viewer.getDisplayedPage()).toBe(17);
  });
});
