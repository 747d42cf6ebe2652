import { useCallback, useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ViewerFrame } from '@/stores/viewerStore';

interface ViewFrame {
  /** Null until the view has a size. */
  frame: ViewerFrame | null;
  viewRef: RefObject<View | null>;
  /** The view's `onLayout`. */
  measureFrame: () => void;
}

/** Tracks the frame of a view that fills its parent. */
export function useViewFrame(): ViewFrame {
  const viewRef = useRef<View>(null);
  const [frame, setFrame] = useState<ViewerFrame | null>(null);

  const measureFrame = useCallback(() => {
    viewRef.current?.measure((_x, _y, width, height, left, top) => {
      if (width > 0) setFrame({ left, top, width, height });
    });
  }, []);

  // Turning a phone by 180° moves the view without a layout event.
  const leftInset = useSafeAreaInsets().left;
  useLayoutEffect(measureFrame, [measureFrame, leftInset]);

  return { frame, viewRef, measureFrame };
}
