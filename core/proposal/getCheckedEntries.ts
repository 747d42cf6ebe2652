import { createPageTarget, type Target } from '../outline/bookmark';
import type { OutlineEntry } from '../outline/types';
import { selectEntries } from './selectEntries';
import type { ReviewRow } from './types';

/** Returns the outline that the checked rows form. */
export function getCheckedEntries(rows: readonly ReviewRow[]): OutlineEntry[] {
  return selectEntries(rows, (row) => row.isChecked).map((row) => ({
    ...row.entry.original,
    level: row.level,
    title: row.entry.title,
    target: getRowTarget(row),
  }));
}

function getRowTarget({ page }: ReviewRow): Target {
  return createPageTarget(page.pageNumber, page.destinationTop);
}
