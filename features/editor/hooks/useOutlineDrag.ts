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

import { extendTravel, startTravel } from '../dragTravel';
import { getAutoscrollDistance } from '../getAutoscrollDistance';
import { useLongPressPan } from './useLongPressPan';

/** Wider than one indent, so that a thumb's sideways drift does not change the level. */
const DRAG_DISTANCE_PER_LEVEL = 32;

/** A release this far past the list's top or bottom edge still drops. */
const EDGE_TOLERANCE = 12;

type DropRefusal = 'outsideList' | 'tooDeep';

export interface Drag {
  node: OutlineNode;
  range: SubtreeRange;
  rowIndex: number;
  /** The outline and its rows when the drag started. */
  outline: Outline;
  rows: readonly VisibleRow[];
  /** The level at which the subtree would drop, or the reason why it cannot. */
  dropLevel: number | DropRefusal;
}

interface OutlineDragOptions {
  isEnabled: boolean;
  listRef: RefObject<FlashListRef<VisibleRow> | null>;
  rowHeight: number;
}

interface OutlineDrag {
  gesture: PanGesture;
  drag: Drag | null;
  /** The pointer and the insertion line, from the top of the list's viewport. */
  pointerY: SharedValue<number>;
  lineY: SharedValue<number>;
}

export function useOutlineDrag({ isEnabled, listRef, rowHeight }: OutlineDragOptions): OutlineDrag {
  const { editor, editorActions } = useStores();
  const [drag, setDrag] = useState<Drag | null>(null);
  // The gesture can end before the render that follows its start.
  const dragRef = useRef<Drag | null>(null);
  const travelRef = useRef(startTravel(0));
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

  function findTarget(current: Drag, y: number, translationX: number): DropTarget | DropRefusal {
    const listHeight = listRef.current?.getWindowSize().height ?? 0;
    if (y < -EDGE_TOLERANCE || y > listHeight + EDGE_TOLERANCE) return 'outsideList';
    const target = findDropTarget(current.outline, current.rows, {
      draggedRowIndex: current.rowIndex,
      gapIndex: Math.round((y - getListOriginY()) / rowHeight),
      levelOffset: Math.trunc(translationX / DRAG_DISTANCE_PER_LEVEL),
    });
    return target ?? 'tooDeep';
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
    travelRef.current = startTravel(y);
    updateDrag({ node: row.node, range, rowIndex, outline, rows, dropLevel: row.node.level });
  }

  function handleDrop(y: number, translationX: number): void {
    const current = dragRef.current;
    updateDrag(null);
    // A second finger can run a command during the drag, which makes the drag's indexes stale.
    if (current?.outline !== editor.getState().outline) return;
    const target = findTarget(current, y, translationX);
    editorActions.selectItem(current.node.id);
    if (typeof target === 'string') return;
    const isUnmoved = target.gapIndex === current.rowIndex && target.level === current.node.level;
    if (!isUnmoved) editorActions.moveItem(current.node.id, target);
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
    travelRef.current = extendTravel(travelRef.current, y);
    const scrollDistance = getAutoscrollDistance(y, list.getWindowSize().height, travelRef.current);
    if (scrollDistance !== 0) {
      const offset = clampScrollOffset(list, list.getAbsoluteLastScrollOffset() + scrollDistance);
      list.scrollToOffset({ offset, animated: false });
    }
    const target = findTarget(current, y, translationX.get());
    const isRefused = typeof target === 'string';
    if (!isRefused) lineY.set(getListOriginY() + target.gapIndex * rowHeight);
    const dropLevel = isRefused ? target : target.level;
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
