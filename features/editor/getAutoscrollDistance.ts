/** The list scrolls while the pointer is within this distance of its top or bottom edge. */
const AUTOSCROLL_ZONE_HEIGHT = 56;
const MAX_AUTOSCROLL_PER_FRAME = 24;

/** Returns the signed distance to scroll in one frame. It grows towards the list's edge. */
export function getAutoscrollDistance(pointerY: number, listHeight: number): number {
  const zoneHeight = Math.min(AUTOSCROLL_ZONE_HEIGHT, listHeight / 4);
  if (zoneHeight <= 0) return 0;
  const topDepth = Math.max(0, zoneHeight - pointerY);
  const bottomDepth = Math.max(0, pointerY - (listHeight - zoneHeight));
  const ratio = Math.min(Math.max((bottomDepth - topDepth) / zoneHeight, -1), 1);
  return ratio * Math.abs(ratio) * MAX_AUTOSCROLL_PER_FRAME;
}
