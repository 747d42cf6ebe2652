/** What a reader shows for an outline item, and what a tap on it does. */
export interface Bookmark {
  title: string;
  target: Target;
  /** Absent for plain text in the reader's default colour. */
  style?: BookmarkStyle;
}

export interface BookmarkStyle {
  isBold?: boolean;
  isItalic?: boolean;
  /** Red, green and blue, each from 0 to 1, as in `/C`. */
  color?: [number, number, number];
}

export type Target = PageTarget | LinkTarget | { kind: 'none' };

export interface PageTarget {
  kind: 'page';
  /** The 1-based physical page. A value outside the document is a validation issue. */
  pageNumber: number;
  /** Read it with `getPagePosition`, because it may belong to an earlier `pageNumber`. */
  position?: PagePosition;
}

/** Where a bookmark opens within the page at `pageNumber`. */
export interface PagePosition {
  pageNumber: number;
  /** The heading's upper edge: a y coordinate in the page's default user space, as in `/XYZ`. */
  top?: number;
  /** An imported item's `/Dest`, `/A` and `/SE`, in PDF syntax. Valid only in the source PDF. */
  originalEntries?: string;
}

/** An action other than a jump within the document. The app never runs it. */
export interface LinkTarget {
  kind: 'link';
  linkKind: 'web' | 'file' | 'command';
  /** The URL, the file name, or the name of the viewer command. */
  address: string;
  /** See `PagePosition.originalEntries`. A web link can be exported without it. */
  originalEntries?: string;
}

/** Returns the bookmark members of a larger record, such as an entry or a node. */
export function copyBookmark({ title, target, style }: Bookmark): Bookmark {
  return { title, target, style };
}

/** Returns a target of kind `none` if `pageNumber` is null. */
export function createPageTarget(pageNumber: number | null, top?: number): Target {
  if (pageNumber === null) return { kind: 'none' };
  if (top === undefined) return { kind: 'page', pageNumber };
  return { kind: 'page', pageNumber, position: { pageNumber, top } };
}

/** Returns null for a link, and for a bookmark without a target. */
export function getPageNumber({ target }: Pick<Bookmark, 'target'>): number | null {
  return target.kind === 'page' ? target.pageNumber : null;
}

/** Returns the position only while the bookmark is on the page for which it was recorded. */
export function getPagePosition({ target }: Pick<Bookmark, 'target'>): PagePosition | undefined {
  if (target.kind !== 'page') return undefined;
  return target.position?.pageNumber === target.pageNumber ? target.position : undefined;
}

/**
 * Points `bookmark` at `pageNumber`, which replaces a link. The position on the previous page is
 * retained, so that it applies again if the bookmark returns to that page.
 */
export function setTargetPage<Item extends Bookmark>(bookmark: Item, pageNumber: number): Item {
  if (getPageNumber(bookmark) === pageNumber) return bookmark;
  const position = bookmark.target.kind === 'page' ? bookmark.target.position : undefined;
  return { ...bookmark, target: { kind: 'page', pageNumber, position } };
}
