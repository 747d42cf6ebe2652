import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useAppNavigation } from './useAppNavigation';

/** Android omits `transitionEnd` if the activity is paused when the animation ends. */
const TRANSITION_TIMEOUT_MS = 500;

/** True while the screen is focused and no transition or swipe is moving it. */
export function useIsScreenSettled(): boolean {
  const navigation = useAppNavigation();
  const [isSettled, setIsSettled] = useState(false);

  useFocusEffect(
    useCallback(() => {
      const markSettled = (): void => setIsSettled(true);
      const timer = setTimeout(markSettled, TRANSITION_TIMEOUT_MS);
      const unsubscribers = [
        navigation.addListener('transitionStart', ({ data }) => {
          if (data.closing) setIsSettled(false);
        }),
        navigation.addListener('transitionEnd', ({ data }) => {
          if (!data.closing) markSettled();
        }),
        navigation.addListener('gestureCancel', markSettled),
      ];
      return () => {
        clearTimeout(timer);
        unsubscribers.forEach((unsubscribe) => unsubscribe());
        setIsSettled(false);
      };
    }, [navigation]),
  );

  return isSettled;
}
