import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';

import type { PageViewerHandle } from '@/services/types';

/** iOS may never report the target of a jump, so the wait for it has a timeout. */
const JUMP_TIMEOUT_MS = 400;

interface ViewerPosition {
  viewerRef: RefObject<PageViewerHandle | null>;
  restorePosition: () => void;
  handlePageChanged: (pageNumber: number) => void;
}

/**
 * Separates the user's scrolling from the page events that the native viewer also emits for loads
 * and jumps. After either one, events are ignored until the target is reported or a timeout ends.
 * Call `restorePosition` after every load.
 */
export function useViewerPosition(
  pageJump: { pageNumber: number },
  onPageScrolled: (pageNumber: number) => void,
): ViewerPosition {
  const viewerRef = useRef<PageViewerHandle>(null);
  const pageNumberRef = useRef(pageJump.pageNumber);
  const phaseRef = useRef<'loading' | 'jumping' | 'idle'>('loading');
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  function restorePosition(): void {
    phaseRef.current = 'jumping';
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(() => {
      phaseRef.current = 'idle';
    }, JUMP_TIMEOUT_MS);
    viewerRef.current?.setPage(pageNumberRef.current);
  }

  function handlePageChanged(pageNumber: number): void {
    if (phaseRef.current === 'idle') {
      pageNumberRef.current = pageNumber;
      onPageScrolled(pageNumber);
    } else if (phaseRef.current === 'jumping' && pageNumber === pageNumberRef.current) {
      phaseRef.current = 'idle';
    }
  }

  const startJump = useEffectEvent((pageNumber: number) => {
    pageNumberRef.current = pageNumber;
    if (phaseRef.current !== 'loading') restorePosition();
  });
  useEffect(() => startJump(pageJump.pageNumber), [pageJump]);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  return { viewerRef, restorePosition, handlePageChanged };
}
