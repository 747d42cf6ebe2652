import { useEffect, useEffectEvent, useId, useState } from 'react';
import { Platform, type ModalProps } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from './useStores';

type Phase = 'closed' | 'opening' | 'open' | 'closing';

/** Android has no `onDismiss` event, and removes a modal at once. */
const PHASE_AFTER_OPEN: Phase = Platform.OS === 'android' ? 'closed' : 'closing';

const PRESENTATION_TIMEOUT_MS = 2000;

interface ModalPresentation extends Pick<ModalProps, 'visible' | 'onShow' | 'onDismiss'> {
  /** The `Modal`'s key. Mounting it again retries a presentation that iOS refused. */
  attemptCount: number;
  /** The presentation has finished, and the dismissal has not started. */
  isShown: boolean;
}

/**
 * Returns the `Modal` props that present one modal at a time and let each transition finish. iOS
 * ignores a presentation or a dismissal that starts during another one.
 */
export function useModalPresentation(isVisible: boolean, onClosed?: () => void): ModalPresentation {
  const modalId = useId();
  const { modalQueue } = useStores();
  const isFirstInQueue = useStore(modalQueue, (state) => state.modalIds[0] === modalId);
  const [phase, setPhase] = useState<Phase>('closed');
  if (phase === 'closed' && isVisible && isFirstInQueue) setPhase('opening');
  if (phase === 'open' && !isVisible) setPhase(PHASE_AFTER_OPEN);

  const isQueued = isVisible || phase !== 'closed';
  const notifyClosed = useEffectEvent(() => onClosed?.());
  useEffect(() => {
    if (!isQueued) return;
    modalQueue.getState().enqueueModal(modalId);
    return () => {
      modalQueue.getState().removeModal(modalId);
      notifyClosed();
    };
  }, [isQueued, modalId, modalQueue]);

  // iOS refuses a modal, without any event, while a share sheet or a picker is open.
  const [attemptCount, setAttemptCount] = useState(0);
  useEffect(() => {
    if (phase !== 'opening' || Platform.OS !== 'ios') return;
    const timer = setTimeout(() => {
      setAttemptCount(attemptCount + 1);
      setPhase('closed');
    }, PRESENTATION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [phase, attemptCount]);

  return {
    attemptCount,
    isShown: phase === 'open',
    visible: phase === 'opening' || phase === 'open',
    onShow: () => setPhase('open'),
    onDismiss: () => setPhase('closed'),
  };
}
