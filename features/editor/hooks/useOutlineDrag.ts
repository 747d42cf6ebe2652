import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { findDropTarget, type DropTarget } from '@/core/outline/findDropTarget';
import { getSubtreeRange, type SubtreeRange } from '@/core/outline/outlineQueries';
import type { Outline, OutlineNode } from '@/core/outline/types';
import { listVisibleRows, type VisibleRow } from '@/core/outline/visibleRows';
import { useStores } from '@/hooks/useStores';
import { clampScrollOffset } from '@/utils/scrollRowIntoView';

import { getAutoscrollDistance } from '../getAutoscrollDistance';
import { useLongPressPan } from './useLongPressPan';

/** Wider than one indent, so that a thumb's sideways drift does not change the level. */
const DRAG_DISTANCE_PER_LEVEL = 32;

export interface Drag {
  node: OutlineNode;
  range: SubtreeRange;
  rowIndex: number;
  /** The outline and its rows when the drag started. */
  outline: Outline;
  rows: readonly VisibleRow[];
  /** The level at which the subtree would drop, or null where it cannot. */
  dropLevel: number | null;
}

interface OutlineDragOptions {
  isEnabled: boolean;
  listRef: RefObject<FlashListRef<VisibleRow> | null>;
  listHeight: number;
  rowHeight: number;
}

interface OutlineDrag {
  gesture: PanGesture;
  drag: Drag | null;
  /** The pointer and the insertion line, from the top of the list's viewport. */
  pointerY: SharedValue<number>;
  lineY: SharedValue<number>;
}

export function useOutlineDrag({
  isEnabled,
  listRef,
  listHeight,
  rowHeight,
}: OutlineDragOptions): OutlineDrag {
  const { editor, editorActions } = useStores();
  const [drag, setDrag] = useState<Drag | null>(null);
  // The gesture can end before the render that follows its start.
  const dragRef = useRef<Drag | null>(null);
  const lineY = useSharedValue(0);

  /** Returns the y of row 0. FlashList estimates rows that it has not drawn, so use a visible one. */
  function getListOriginY(): number {
    const list = listRef.current;
    if (list === null) return 0;
    const index = Math.max(0, list.getFirstVisibleIndex());
    const rowY = list.getLayout(index)?.y ?? 0;
    const scrollOffset = clampScrollOffset(list, list.getAbsoluteLastScrollOffset());
    return rowY - scrollOffset - index * rowHeight;
  }

  function findTarget(current: Drag, y: number, translationX: number): DropTarget | null {
    return findDropTarget(current.outline, current.rows, {
      draggedRowIndex: current.rowIndex,
      gapIndex: Math.round((y - getListOriginY()) / rowHeight),
      levelOffset: Math.trunc(translationX / DRAG_DISTANCE_PER_LEVEL),
    });
  }

  function updateDrag(nextDrag: Drag | null): void {
    dragRef.current = nextDrag;
    setDrag(nextDrag);
  }

  function handleStart(y: number): void {
    const { outline } = editor.getState();
    const rows = listVisibleRows(outline);
    const rowIndex = Math.floor((y - getListOriginY()) / rowHeight);
    const row = rows[rowIndex];
    if (row === undefined) return;
    const range = getSubtreeRange(outline, row.outlineIndex);
    updateDrag({ node: row.node, range, rowIndex, outline, rows, dropLevel: row.node.level });
  }

  function handleDrop(y: number, translationX: number): void {
    const current = dragRef.current;
    updateDrag(null);
    // A second finger can run a command during the drag, which makes the drag's indexes stale.
    if (current?.outline !== editor.getState().outline) return;
    const target = findTarget(current, y, translationX);
    if (target !== null) editorActions.moveItem(current.node.id, target);
  }

  const { gesture, pointerY, translationX } = useLongPressPan({
    isEnabled,
    onStart: handleStart,
    onDrop: handleDrop,
    onCancel: () => updateDrag(null),
  });

  const followPointer = useEffectEvent(() => {
    const current = dragRef.current;
    const list = listRef.current;
    if (current === null || list === null) return;
    const y = pointerY.get();
    const scrollDistance = getAutoscrollDistance(y, listHeight);
    if (scrollDistance !== 0) {
      const offset = clampScrollOffset(list, list.getAbsoluteLastScrollOffset() + scrollDistance);
      list.scrollToOffset({ offset, animated: false });
    }
    const target = findTarget(current, y, translationX.get());
    if (target !== null) lineY.set(getListOriginY() + target.gapIndex * rowHeight);
    const dropLevel = target?.level ?? null;
    if (dropLevel !== current.dropLevel) updateDrag({ ...current, dropLevel });
  });

  const isDragging = drag !== null;
  useEffect(() => {
    if (!isDragging) return;
    let frameId = requestAnimationFrame(function handleFrame() {
      followPointer();
      frameId = requestAnimationFrame(handleFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [isDragging]);

  return { gesture, drag, pointerY, lineY };
}
