import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Dialog } from '@/components/modals/Dialog';
import { useAppNavigation } from '@/hooks/useAppNavigation';

interface DiscardGuardProps {
  hasChanges: boolean;
  /** Says what would be lost. */
  message: string;
}

/** Asks before Back or a swipe leaves a screen with changes. */
export function DiscardGuard({ hasChanges, message }: DiscardGuardProps): ReactElement {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    // Only a review that has been applied pops to the Editor.
    if (action.type === 'POP_TO') navigation.dispatch(action);
    else setBlockedAction(action);
  });

  function handleDiscard(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <Dialog
      isVisible={blockedAction !== null}
      title="Discard your changes?"
      message={message}
      closeLabel="Stay"
      confirm={{ label: 'Discard', isDestructive: true, onPress: handleDiscard }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
