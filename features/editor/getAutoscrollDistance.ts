import type { DragTravel } from './dragTravel';

/** The list scrolls while the pointer is within this distance of its top or bottom edge. */
const AUTOSCROLL_ZONE_HEIGHT = 56;
const MAX_AUTOSCROLL_PER_FRAME = 24;

/**
 * Returns the signed distance to scroll in one frame. It grows towards the list's edge, and is 0
 * until the pointer has moved towards that edge.
 */
export function getAutoscrollDistance(
  pointerY: number,
  listHeight: number,
  travel: DragTravel,
): number {
  const zoneHeight = Math.min(AUTOSCROLL_ZONE_HEIGHT, listHeight / 4);
  if (zoneHeight <= 0) return 0;
  const topDepth = travel.hasMovedUp ? Math.max(0, zoneHeight - pointerY) : 0;
  const bottomDepth = travel.hasMovedDown ? Math.max(0, pointerY - (listHeight - zoneHeight)) : 0;
  const ratio = Math.min(Math.max((bottomDepth - topDepth) / zoneHeight, -1), 1);
  return ratio * Math.abs(ratio) * MAX_AUTOSCROLL_PER_FRAME;
}
