import { act } from '@testing-library/react-native';
import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

import type { PageThumbnailProps } from '@/services/types';

/** Returns a `PageThumbnail` that renders at once, and the controls that make it slow or fail. */
export function createFakeThumbnails() {
  let isSlow = false;
  const startedPages: number[] = [];
  /** As on a device, a render continues after its view has unmounted, but emits no event. */
  const renders: { pageNumber: number; emitEvent?: (eventName: string) => void }[] = [];

  function PageThumbnail(props: PageThumbnailProps) {
    const { pageNumber, width, height } = props;
    const emitEvent = useEffectEvent((eventName) => props[eventName]());
    useEffect(() => {
      const render = { pageNumber, emitEvent: (eventName) => emitEvent(eventName) };
      startedPages.push(pageNumber);
      if (isSlow) renders.push(render);
      else emitEvent('onLoadComplete');
      return () => void delete render.emitEvent;
    }, [pageNumber]);
    return <View testID={`page-thumbnail-${pageNumber}`} style={{ width, height }} />;
  }

  return {
    PageThumbnail,
    /** The page of each render so far, in order. */
    getStartedThumbnails: () => [...startedPages],
    /** Makes each later render last until `completeThumbnail` or `failThumbnail`. */
    delayThumbnails: () => void (isSlow = true),
    completeThumbnail: () => act(() => renders.shift().emitEvent?.('onLoadComplete')),
    failThumbnail: () => act(() => renders.shift().emitEvent?.('onError')),
  };
}
