import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export const DRAG_DELAY_MS = 400;

interface LongPressPanOptions {
  isEnabled: boolean;
  onStart: (y: number) => void;
  onDrop: (y: number, translationX: number) => void;
  onCancel: () => void;
}

interface LongPressPan {
  gesture: PanGesture;
  pointerY: SharedValue<number>;
  translationX: SharedValue<number>;
}

/** Tracks the pointer on the UI thread, and calls the callbacks on the JavaScript thread. */
export function useLongPressPan({
  isEnabled,
  onStart,
  onDrop,
  onCancel,
}: LongPressPanOptions): LongPressPan {
  const pointerY = useSharedValue(0);
  const translationX = useSharedValue(0);
  const gesture = Gesture.Pan()
    .withTestId('outline-drag')
    .enabled(isEnabled)
    .maxPointers(1)
    .activateAfterLongPress(DRAG_DELAY_MS)
    .onStart((event) => {
      'worklet';
      pointerY.set(event.y);
      translationX.set(0);
      scheduleOnRN(onStart, event.y);
    })
    .onUpdate((event) => {
      'worklet';
      pointerY.set(event.y);
      translationX.set(event.translationX);
    })
    .onEnd((event, isSuccessful) => {
      'worklet';
      if (isSuccessful) scheduleOnRN(onDrop, event.y, event.translationX);
      else scheduleOnRN(onCancel);
    });
  return { gesture, pointerY, translationX };
}
