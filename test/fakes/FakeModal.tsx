import { act } from '@testing-library/react-native';
import { createElement, useEffect, useEffectEvent } from 'react';

/** Null while events are emitted at once. */
let pendingEvents: (() => void)[] | null = null;

function emitOrDelay(emitEvent: () => void) {
  if (pendingEvents === null) emitEvent();
  else pendingEvents.push(emitEvent);
}

/** Emits `onShow` and `onDismiss`, as iOS does. Jest's own Modal emits no event. */
export function FakeModal({ visible, onShow, onDismiss, ...props }) {
  const emitShow = useEffectEvent(() => onShow?.());
  const emitDismiss = useEffectEvent(() => onDismiss?.());
  useEffect(() => {
    if (!visible) return;
    emitOrDelay(() => emitShow());
    return () => emitOrDelay(() => emitDismiss());
  }, [visible]);
  return visible ? createElement('Modal', { testID: 'modal', ...props }) : null;
}

/** For the rest of the test, each presentation and dismissal lasts until `finishModalTransitions`. */
export function delayModalTransitions() {
  pendingEvents = [];
}

/** Also finishes the transitions that start as a result, up to `maxCount` in all. */
export async function finishModalTransitions({ maxCount = Infinity } = {}) {
  for (let count = 0; count < maxCount && pendingEvents.length > 0; count += 1) {
    await act(async () => pendingEvents.shift()());
  }
}

export function resetModalTransitions() {
  pendingEvents = null;
}
