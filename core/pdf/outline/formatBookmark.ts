import { numberToString } from 'pdf-lib';

import {
  getPageNumber,
  getPagePosition,
  type Bookmark,
  type BookmarkStyle,
  type LinkTarget,
} from '../../outline/bookmark';
import type { ExportOptions } from '../../outline/types';
import { formatByteString, formatTextString } from '../objects/formatString';
import type { IndexedPdf } from '../PdfIndex';
import { formatDestination } from './formatDestination';
import { BOLD_FLAG, ITALIC_FLAG } from './styleFlags';

/** Returns an outline item's own entries: all but its links to other items. */
export function formatBookmark(
  pdf: IndexedPdf,
  bookmark: Bookmark,
  options: ExportOptions,
): string {
  return (
    `/Title${formatTextString(getExportedTitle(bookmark, options))}` +
    (getKeptEntries(bookmark, options) ?? formatNewTarget(pdf, bookmark, options)) +
    (bookmark.style ? formatStyle(bookmark.style) : '')
  );
}

/** A title from an earlier export can already end with its page number. */
export function getExportedTitle(bookmark: Bookmark, { addsPageNumbers }: ExportOptions): string {
  const pageNumber = addsPageNumbers ? getPageNumber(bookmark) : null;
  if (pageNumber === null) return bookmark.title;
  const suffix = ` (p. ${pageNumber})`;
  return bookmark.title.endsWith(suffix) ? bookmark.title : bookmark.title + suffix;
}

/** Returns the source's entries for the bookmark's target, if the export writes them unchanged. */
export function getKeptEntries(bookmark: Bookmark, options: ExportOptions): string | undefined {
  if (bookmark.target.kind === 'link') return bookmark.target.originalEntries;
  return options.keepsOriginalDestinations ? getPagePosition(bookmark)?.originalEntries : undefined;
}

function formatNewTarget(pdf: IndexedPdf, bookmark: Bookmark, options: ExportOptions): string {
  if (bookmark.target.kind === 'link') return formatWebLink(bookmark.target);
  return `/Dest${formatDestination(pdf, bookmark, options.destinationMode)}`;
}

function formatWebLink({ linkKind, address }: LinkTarget): string {
  if (linkKind !== 'web') {
    throw new RangeError(`linkKind must be web if originalEntries is absent, got ${linkKind}`);
  }
  // Before PDF 2.0, a URI is 7-bit ASCII.
  const uri = address.toWellFormed().replace(/[^!-~]+/g, encodeURIComponent);
  return `/A<</S/URI/URI${formatByteString(uri)}>>`;
}

function formatStyle({ isBold, isItalic, color }: BookmarkStyle): string {
  const flags = (isBold ? BOLD_FLAG : 0) | (isItalic ? ITALIC_FLAG : 0);
  return (color ? `/C[${color.map(numberToString).join(' ')}]` : '') + (flags ? `/F ${flags}` : '');
}
