import { useEffect, useEffectEvent, useLayoutEffect, useRef, type RefObject } from 'react';

import type { PageViewerHandle } from '@/services/types';

/** iOS may never report the target of a jump, so the wait for it has a timeout. */
const JUMP_TIMEOUT_MS = 400;
/** A resize that leaves the same page at the centre is not reported. */
const RESIZE_TIMEOUT_MS = 1000;

interface ViewerPositionOptions {
  currentPage: number;
  /** Each new object makes the viewer jump to `currentPage`. */
  pageJump: object;
  width: number;
  height: number;
  onPageScrolled?: (pageNumber: number) => void;
}

interface ViewerPosition {
  viewerRef: RefObject<PageViewerHandle | null>;
  /** Call it after every load. */
  restorePosition: () => void;
  handlePageChanged: (pageNumber: number) => void;
  handleTouch: () => void;
}

/**
 * Separates the user's scrolling from the other page events of the native viewer. After a load or a
 * jump, events are ignored until the target is reported. After a resize, Android reports the page at
 * the centre, which for slides is the one after the jump's target, so the viewer is moved back.
 */
export function useViewerPosition({
  currentPage,
  pageJump,
  width,
  height,
  onPageScrolled,
}: ViewerPositionOptions): ViewerPosition {
  const viewerRef = useRef<PageViewerHandle>(null);
  const pageNumberRef = useRef(currentPage);
  const phaseRef = useRef<'loading' | 'jumping' | 'idle'>('loading');
  const isResizingRef = useRef(false);
  const jumpTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  function restorePosition(): void {
    phaseRef.current = 'jumping';
    clearTimeout(jumpTimerRef.current);
    jumpTimerRef.current = setTimeout(() => {
      phaseRef.current = 'idle';
    }, JUMP_TIMEOUT_MS);
    viewerRef.current?.setPage(pageNumberRef.current);
  }

  function handlePageChanged(pageNumber: number): void {
    if (phaseRef.current === 'loading') return;
    if (pageNumber === pageNumberRef.current) {
      phaseRef.current = 'idle';
    } else if (isResizingRef.current) {
      restorePosition();
    } else if (phaseRef.current === 'idle') {
      pageNumberRef.current = pageNumber;
      onPageScrolled?.(pageNumber);
    }
  }

  function endResize(): void {
    isResizingRef.current = false;
  }

  // A layout effect runs before the native view gets its new size.
  useLayoutEffect(() => {
    if (phaseRef.current === 'loading') return;
    isResizingRef.current = true;
    const timer = setTimeout(endResize, RESIZE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [width, height]);

  const startJump = useEffectEvent(() => {
    pageNumberRef.current = currentPage;
    if (phaseRef.current !== 'loading') restorePosition();
  });
  useEffect(() => startJump(), [pageJump]);
  useEffect(() => () => clearTimeout(jumpTimerRef.current), []);

  return { viewerRef, restorePosition, handlePageChanged, handleTouch: endResize };
}
