/** A resting finger drifts by less than this. */
const MIN_TRAVEL_DISTANCE = 12;

/** The vertical movement of the pointer since a drag started. */
export interface DragTravel {
  minY: number;
  maxY: number;
  hasMovedUp: boolean;
  hasMovedDown: boolean;
}

export function startTravel(y: number): DragTravel {
  return { minY: y, maxY: y, hasMovedUp: false, hasMovedDown: false };
}

export function extendTravel(travel: DragTravel, y: number): DragTravel {
  return {
    minY: Math.min(travel.minY, y),
    maxY: Math.max(travel.maxY, y),
    hasMovedUp: travel.hasMovedUp || travel.maxY - y >= MIN_TRAVEL_DISTANCE,
    hasMovedDown: travel.hasMovedDown || y - travel.minY >= MIN_TRAVEL_DISTANCE,
  };
}
