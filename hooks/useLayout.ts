import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { SPLIT_LAYOUT_MIN_WIDTH } from '@/constants/theme';

/** Phones in landscape are lower than this, and phones in portrait are higher. */
const SHORT_WINDOW_MAX_HEIGHT = 500;
/** A hardware keyboard's shortcut bar is lower than this, and leaves room for every control. */
const MIN_KEYBOARD_HEIGHT = 100;

interface Layout {
  isSplit: boolean;
  isShort: boolean;
  isKeyboardOpen: boolean;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const isKeyboardOpen = useKeyboardState(
    (state) => state.isVisible && state.height >= MIN_KEYBOARD_HEIGHT,
  );
  return {
    isSplit: width >= SPLIT_LAYOUT_MIN_WIDTH,
    isShort: height < SHORT_WINDOW_MAX_HEIGHT,
    isKeyboardOpen,
  };
}
