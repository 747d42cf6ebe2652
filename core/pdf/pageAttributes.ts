import type { PDFDict } from 'pdf-lib';

import type { PdfReader } from './PdfReader';

/** Ends the search in a cyclic /Parent chain. */
const MAX_ANCESTOR_COUNT = 256;

/** A rectangle in default user space, where y increases upwards. */
interface PageBox {
  left: number;
  bottom: number;
  right: number;
  top: number;
}

/** The visible region of a page, and its clockwise rotation for display. */
export interface PageGeometry extends PageBox {
  rotation: 0 | 90 | 180 | 270;
}

/** What viewers assume for a page without a valid /MediaBox. */
const US_LETTER_BOX: PageBox = { left: 0, bottom: 0, right: 612, top: 792 };

export function getPageResources(
  reader: PdfReader,
  page: PDFDict | undefined,
): PDFDict | undefined {
  return reader.getDict(findAttributeOwner(reader, page, 'Resources'), 'Resources');
}

export function getPageGeometry(reader: PdfReader, page: PDFDict | undefined): PageGeometry {
  const mediaBox = getBox(reader, page, 'MediaBox') ?? US_LETTER_BOX;
  const cropBox = getBox(reader, page, 'CropBox') ?? mediaBox;
  const intersection = {
    left: Math.max(mediaBox.left, cropBox.left),
    bottom: Math.max(mediaBox.bottom, cropBox.bottom),
    right: Math.min(mediaBox.right, cropBox.right),
    top: Math.min(mediaBox.top, cropBox.top),
  };

  const rotate = reader.getNumber(findAttributeOwner(reader, page, 'Rotate'), 'Rotate') ?? 0;
  const angle = ((rotate % 360) + 360) % 360;
  const rotation = angle === 90 || angle === 180 || angle === 270 ? angle : 0;
  return { ...(hasArea(intersection) ? intersection : mediaBox), rotation };
}

/** Returns the page, or the ancestor from which it inherits `key` (ISO 32000-1, 7.7.3.4). */
function findAttributeOwner(
  reader: PdfReader,
  page: PDFDict | undefined,
  key: string,
): PDFDict | undefined {
  let node = page;
  for (let depth = 0; node !== undefined && depth <= MAX_ANCESTOR_COUNT; depth++) {
    if (reader.getValue(node, key) !== undefined) return node;
    node = reader.getDict(node, 'Parent');
  }
  return undefined;
}

function getBox(reader: PdfReader, page: PDFDict | undefined, key: string): PageBox | undefined {
  const [x1 = 0, y1 = 0, x2 = 0, y2 = 0] =
    reader.getNumbers(findAttributeOwner(reader, page, key), key) ?? [];
  const box = {
    left: Math.min(x1, x2),
    bottom: Math.min(y1, y2),
    right: Math.max(x1, x2),
    top: Math.max(y1, y2),
  };
  return hasArea(box) ? box : undefined;
}

function hasArea(box: PageBox): boolean {
  return box.right > box.left && box.top > box.bottom;
}
