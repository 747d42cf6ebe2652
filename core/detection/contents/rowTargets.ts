import { getFraction } from '../../collections';
import type { ContentsRow } from './types';

/** Fewer titles with page numbers are no contents. */
export const MIN_ENTRY_COUNT = 3;

/** Whether `row` has a title and points to a page, by a printed number or by a link. */
export function hasTarget(row: ContentsRow): boolean {
  return row.title !== '' && (row.printedPage !== null || row.linkedPageNumber !== null);
}

/** Whether `row` points to an earlier page than `previous` does. */
export function isBackwardStep(previous: ContentsRow | undefined, row: ContentsRow): boolean {
  if (previous?.linkedPageNumber && row.linkedPageNumber) {
    return row.linkedPageNumber < previous.linkedPageNumber;
  }
  if (!previous?.ordinal || previous.ordinal.sequence !== row.ordinal?.sequence) return false;
  return row.ordinal.value < previous.ordinal.value;
}

export function getBackwardFraction(rows: readonly ContentsRow[]): number {
  return getFraction(rows, (row, index) => isBackwardStep(rows[index - 1], row));
}
