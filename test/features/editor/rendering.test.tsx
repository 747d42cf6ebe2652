import { describeRow } from '@/features/editor/rowAccessibility';
import { pressControl, renderEditor, TABLET_WINDOW, typeText } from '@/test/support/renderApp';

// A row builds its accessibility label when it renders, so the calls show which rows did.
jest.mock('@/features/editor/rowAccessibility', () => {
  const actual = jest.requireActual('@/features/editor/rowAccessibility');
  return { ...actual, describeRow: jest.fn(actual.describeRow) };
});

async function startEditing() {
  const services = await renderEditor({
    lines: ['A @9', '  A1 @2', 'B @10', 'C @99'],
    window: TABLET_WINDOW,
  });
  await pressControl('Edit B');
  return services;
}

describe('typing a title', () => {
  it('renders no other row', async () => {
    await startEditing();
    describeRow.mockClear();

    await typeText('Title', 'Bays');

    expect(describeRow.mock.calls.map(([{ node }]) => node.title)).toEqual(['Bays']);
  });

  it('does not render the native viewer', async () => {
    const { pageRenderer } = await startEditing();
    const renderCount = pageRenderer.getViewerRenderCount();

    await typeText('Title', 'Bays');

    expect(pageRenderer.getViewerRenderCount()).toBe(renderCount);
  });
});
