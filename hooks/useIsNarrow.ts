import { useWindowDimensions } from 'react-native';

const NARROW_WINDOW_MAX_WIDTH = 360;

/** True on the smallest phones, and on any phone with enlarged text. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WINDOW_MAX_WIDTH;
}
