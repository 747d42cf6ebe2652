import { createPageTarget, getPagePosition, type Target } from '../outline/bookmark';
import type { OutlineEntry } from '../outline/types';
import { selectEntries } from './selectEntries';
import type { ReviewRow } from './types';

/** Returns the outline that the checked rows form. */
export function getCheckedEntries(rows: readonly ReviewRow[]): OutlineEntry[] {
  const activeRows = rows.filter((row) => row.isGroupActive);
  return selectEntries(activeRows, (row) => row.isChecked).map((row) => ({
    ...row.entry.original,
    level: row.level,
    title: row.entry.title,
    target: getRowTarget(row),
  }));
}

/** A row keeps its original link until it gets a page. */
export function isLinkRow({ entry, page }: ReviewRow): boolean {
  return page.pageNumber === null && entry.original?.target.kind === 'link';
}

/** A row that is still on the page of its original position keeps that position. */
export function getRowTarget(row: ReviewRow): Target {
  const { page } = row;
  const { original } = row.entry;
  if (original && (isLinkRow(row) || getPagePosition(original)?.pageNumber === page.pageNumber)) {
    return original.target;
  }
  return createPageTarget(page.pageNumber, page.destinationTop);
}
