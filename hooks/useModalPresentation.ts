import { useEffect, useEffectEvent, useId, useState } from 'react';
import { Platform, type ModalProps } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from './useStores';

type Phase = 'closed' | 'opening' | 'open' | 'closing';

/** Android has no `onDismiss` event, and removes a modal at once. */
const PHASE_AFTER_OPEN: Phase = Platform.OS === 'android' ? 'closed' : 'closing';

/**
 * Returns the `Modal` props that present one modal at a time and let each transition finish. iOS
 * ignores a presentation or a dismissal that starts during another one.
 */
export function useModalPresentation(
  isVisible: boolean,
  onClosed?: () => void,
): Pick<ModalProps, 'visible' | 'onShow' | 'onDismiss'> {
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

  return {
    visible: phase === 'opening' || phase === 'open',
    onShow: () => setPhase('open'),
    onDismiss: () => setPhase('closed'),
  };
}
