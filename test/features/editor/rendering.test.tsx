import { pressControl, renderEditor, TABLET_WINDOW, typeText } from '@/test/support/renderApp';

const mockRecordRowRender = jest.fn();

// Keeps the real memo wrapper, and records each call of the component inside it.
jest.mock('@/features/editor/components/OutlineRow', () => {
  const { OutlineRow } = jest.requireActual('@/features/editor/components/OutlineRow');
  function RecordedRow(props) {
    mockRecordRowRender(props.node.title);
    return OutlineRow.type(props);
  }
  return { OutlineRow: { ...OutlineRow, type: RecordedRow } };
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
    mockRecordRowRender.mockClear();

    await typeText('Title', 'Bays');

    expect(mockRecordRowRender.mock.calls).toEqual([['Bays']]);
  });

  it('does not render the native viewer', async () => {
    const { pageRenderer } = await startEditing();
    const renderCount = pageRenderer.getViewerRenderCount();

    await typeText('Title', 'Bays');

    expect(pageRenderer.getViewerRenderCount()).toBe(renderCount);
  });
});
