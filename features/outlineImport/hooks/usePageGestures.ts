import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampOffset, MAX_ZOOM, PAGE_MARGIN, type Size } from '../pageZoom';

const DOUBLE_TAP_ZOOM = 2;
/** Without a limit, two quick drags would also count as a double tap. */
const MAX_TAP_DISTANCE = 24;

interface PageGestures {
  gesture: ComposedGesture;
  /** For a view of `pageSize` at the viewport's top left corner. */
  pageStyle: ReturnType<typeof useAnimatedStyle>;
}

/** Pinch, drag and double tap, on the UI thread. Zoom 1 displays the page at `pageSize`. */
export function usePageGestures(
  pageSize: Size,
  viewportSize: Size,
  onZoomEnd: (zoom: number) => void,
): PageGestures {
  const zoom = useSharedValue(1);
  const left = useSharedValue(PAGE_MARGIN);
  const top = useSharedValue(PAGE_MARGIN);
  const wholePageZoom = (viewportSize.height - 2 * PAGE_MARGIN) / pageSize.height;
  const minZoom = clamp(wholePageZoom, 1 / MAX_ZOOM, 1);

  /** The stored offsets may be out of bounds, for example after the keyboard has closed. */
  function getPosition(): { x: number; y: number } {
    'worklet';
    return {
      x: clampOffset(left.get(), pageSize.width * zoom.get(), viewportSize.width),
      y: clampOffset(top.get(), pageSize.height * zoom.get(), viewportSize.height),
    };
  }

  function zoomAround(newZoom: number, focalX: number, focalY: number): void {
    'worklet';
    const { x, y } = getPosition();
    const factor = newZoom / zoom.get();
    left.set(focalX - (focalX - x) * factor);
    top.set(focalY - (focalY - y) * factor);
    zoom.set(newZoom);
  }

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      const { x, y } = getPosition();
      left.set(x + changeX);
      top.set(y + changeY);
    });
  const pinch = Gesture.Pinch()
    .withTestId('page-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      'worklet';
      zoomAround(clamp(zoom.get() * scaleChange, minZoom, MAX_ZOOM), focalX, focalY);
    })
    .onEnd(() => {
      'worklet';
      scheduleOnRN(onZoomEnd, zoom.get());
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      'worklet';
      zoomAround(zoom.get() === 1 ? DOUBLE_TAP_ZOOM : 1, x, y);
      scheduleOnRN(onZoomEnd, zoom.get());
    });

  const pageStyle = useAnimatedStyle(() => {
    // Not `getPosition`: this hook observes only the shared values that it names itself.
    const scale = zoom.get();
    const x = clampOffset(left.get(), pageSize.width * scale, viewportSize.width);
    const y = clampOffset(top.get(), pageSize.height * scale, viewportSize.height);
    // A view scales around its centre.
    const translateX = x + (pageSize.width * (scale - 1)) / 2;
    const translateY = y + (pageSize.height * (scale - 1)) / 2;
    return { transform: [{ translateX }, { translateY }, { scale }] };
  });

  return { gesture: Gesture.Simultaneous(pan, pinch, doubleTap), pageStyle };
}
