import { numberToString } from 'pdf-lib';

import { getPagePosition, type Bookmark } from '../../outline/bookmark';
import type { DestinationMode } from '../../outline/types';
import { getPageGeometry, type PageGeometry } from '../pageAttributes';
import { getPageRef } from '../pageTree';
import type { IndexedPdf } from '../PdfIndex';

/** Returns the bookmark's explicit destination (ISO 32000-1, 12.3.2.2). */
export function formatDestination(
  { reader, pageRefs }: IndexedPdf,
  bookmark: Bookmark,
  mode: DestinationMode,
): string {
  const { target } = bookmark;
  if (target.kind !== 'page') throw new RangeError(`target.kind must be page, got ${target.kind}`);
  const pageRef = getPageRef(pageRefs, target.pageNumber);
  if (mode === 'fitPage') return `[${pageRef.tag}/Fit]`;

  const geometry = getPageGeometry(reader, reader.resolveDict(pageRef));
  return `[${pageRef.tag}/XYZ ${formatPosition(geometry, getPagePosition(bookmark)?.top)} null]`;
}

/** Returns `left` and `top`, which are coordinates of the unrotated page. */
function formatPosition(page: PageGeometry, destinationTop: number | undefined): string {
  // After a quarter turn, readers disagree on which axis a null applies to, so neither is null.
  if (page.rotation === 90) return [page.left, page.bottom].map(formatCoordinate).join(' ');
  if (page.rotation === 270) return [page.right, page.top].map(formatCoordinate).join(' ');
  const top = destinationTop ?? (page.rotation === 0 ? page.top : page.bottom);
  return `null ${formatCoordinate(Math.min(Math.max(top, page.bottom), page.top))}`;
}

function formatCoordinate(value: number): string {
  return numberToString(Math.round(value * 100) / 100);
}
