import type { Correction } from './types';

/**
 * Appends `correction` and drops those that it makes redundant, so that typing a title or a page
 * does not lengthen the list. A group's move in the opposite direction cancels the previous one.
 */
export function appendCorrection(
  corrections: readonly Correction[],
  correction: Correction,
): Correction[] {
  if (isOppositeMove(corrections.at(-1), correction)) return corrections.slice(0, -1);
  return [...corrections.filter((other) => !isOverwritten(other, correction)), correction];
}

function isOppositeMove(earlier: Correction | undefined, later: Correction): boolean {
  return (
    earlier?.kind === 'moveGroup' &&
    later.kind === 'moveGroup' &&
    earlier.groupId === later.groupId &&
    earlier.direction !== later.direction
  );
}

/** Checkbox corrections are never dropped, because a later `moveGroup` depends on them. */
function isOverwritten(earlier: Correction, later: Correction): boolean {
  if (later.kind !== 'setTitle' && later.kind !== 'setAnchor') return false;
  return earlier.kind === later.kind && earlier.order === later.order;
}
