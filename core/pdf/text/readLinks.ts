import type { PDFDict } from 'pdf-lib';

import type { Task } from '@/core/Task';

import type { DestinationResolver } from '../DestinationResolver';
import { getPageGeometry } from '../pageAttributes';
import type { PdfReader } from '../PdfReader';
import { translateMatrix } from './matrix';
import { getPageView } from './pageView';
import type { PageLink } from './types';

/** Returns the link annotations of `page` that open a page of the same document. */
export async function readLinks(
  reader: PdfReader,
  page: PDFDict | undefined,
  resolver: DestinationResolver,
  task: Task,
): Promise<PageLink[]> {
  const { matrix } = getPageView(getPageGeometry(reader, page));
  const links: PageLink[] = [];
  for (const annotationObject of reader.getArray(page, 'Annots') ?? []) {
    if (task.isYieldDue()) await task.yieldToEventLoop();
    const annotation = reader.resolveDict(annotationObject);
    if (annotation === undefined || reader.getName(annotation, 'Subtype') !== 'Link') continue;
    const rectangle = reader.getNumbers(annotation, 'Rect');
    const destination = await resolver.resolveDestination(annotation);
    if (rectangle?.length !== 4 || destination === null) continue;

    const [x1 = 0, y1 = 0, x2 = 0, y2 = 0] = rectangle;
    const corner = translateMatrix(matrix, x1, y1);
    const oppositeCorner = translateMatrix(matrix, x2, y2);
    links.push({
      left: Math.min(corner.e, oppositeCorner.e),
      top: Math.min(corner.f, oppositeCorner.f),
      right: Math.max(corner.e, oppositeCorner.e),
      bottom: Math.max(corner.f, oppositeCorner.f),
      targetPageNumber: destination.pageNumber,
      targetTop: destination.top,
    });
  }
  return links;
}
