import { act, renderHook } from '@testing-library/react-native';

import { useModalPresentation } from '@/hooks/useModalPresentation';
import { StoresContext } from '@/hooks/useStores';
import { createModalQueueStore } from '@/stores/modalQueueStore';

/** Renders two modals' hooks with the first one visible. The test emits the native events. */
function renderModals() {
  const stores = { modalQueue: createModalQueueStore() };
  const onFirstClosed = jest.fn();
  const { result, rerender } = renderHook(
    (visibleName) => ({
      first: useModalPresentation(visibleName === 'first', onFirstClosed),
      second: useModalPresentation(visibleName === 'second'),
    }),
    {
      initialProps: 'first',
      wrapper: ({ children }) => <StoresContext value={stores}>{children}</StoresContext>,
    },
  );
  return { result, onFirstClosed, showSecondInstead: () => rerender('second') };
}

beforeEach(() => jest.useFakeTimers());

describe('useModalPresentation on iOS', () => {
  it('does not dismiss a modal before it has been shown', () => {
    const { result, showSecondInstead } = renderModals();

    showSecondInstead();

    expect(result.current.first.visible).toBe(true);
  });

  it('presents the next modal only after the dismissal has finished', () => {
    const { result, showSecondInstead } = renderModals();
    act(() => result.current.first.onShow());

    showSecondInstead();

    expect(result.current.second.visible).toBe(false);
    act(() => result.current.first.onDismiss());
    expect(result.current.second.visible).toBe(true);
  });

  it('calls onClosed only after the dismissal has finished', () => {
    const { result, onFirstClosed, showSecondInstead } = renderModals();
    act(() => result.current.first.onShow());

    showSecondInstead();

    expect(onFirstClosed).not.toHaveBeenCalled();
    act(() => result.current.first.onDismiss());
    expect(onFirstClosed).toHaveBeenCalledTimes(1);
  });

  it('retries a presentation that emits no onShow', () => {
    const { result } = renderModals();

    act(() => jest.advanceTimersByTime(2000));

    expect(result.current.first).toMatchObject({ visible: true, attemptCount: 1 });
  });

  it('does not let a refused modal block the queue', () => {
    const { result, showSecondInstead } = renderModals();
    showSecondInstead();

    act(() => jest.advanceTimersByTime(2000));

    expect(result.current.second.visible).toBe(true);
  });
});
