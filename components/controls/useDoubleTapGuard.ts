import { useId, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

/** From one touch to the next. Android allows 300 ms from the first release to the second touch. */
const DOUBLE_TAP_TIMEOUT_MS = 400;
/** Half a row, so that fast taps on neighbouring rows are separate presses. */
const DOUBLE_TAP_MAX_DISTANCE = 24;

interface Tap {
  controlId: string;
  timestamp: number;
  pageX: number;
  pageY: number;
}

interface PressHandlers {
  onPressIn: (event: GestureResponderEvent) => void;
  onPress: () => void;
}

/** Shared by all controls, because the first tap can put another control under the finger. */
let previousTap: Tap | null = null;

/**
 * Returns `Pressable` handlers that call `onPress`, except for the second tap of a double tap.
 * The touches' own timestamps are compared, so a slow first action does not let the second through.
 * A screen reader's activation has no touch, and is never dropped.
 */
export function useDoubleTapGuard(onPress: () => void, isRepeatable = false): PressHandlers {
  const controlId = useId();
  const tapRef = useRef<Tap | null>(null);
  return {
    onPressIn: ({ nativeEvent: { timestamp, pageX, pageY } }) => {
      tapRef.current = { controlId, timestamp, pageX, pageY };
    },
    onPress: () => {
      const tap = tapRef.current;
      tapRef.current = null;
      if (tap === null || acceptTap(tap, isRepeatable)) onPress();
    },
  };
}

function acceptTap(tap: Tap, isRepeatable: boolean): boolean {
  if (previousTap !== null && isSecondTap(previousTap, tap, isRepeatable)) return false;
  previousTap = tap;
  return true;
}

function isSecondTap(first: Tap, second: Tap, isRepeatable: boolean): boolean {
  const isInTime = second.timestamp - first.timestamp < DOUBLE_TAP_TIMEOUT_MS;
  if (second.controlId === first.controlId) return isInTime && !isRepeatable;
  const distance = Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY);
  return isInTime && distance <= DOUBLE_TAP_MAX_DISTANCE;
}
