import { PDFDict, type PDFObject } from 'pdf-lib';

import { getUnresolved } from '../objects/ObjectResolver';

/** The document information dictionary also has /Title, but none of these. */
const LINK_KEYS = ['Parent', 'Prev', 'Next', 'First', 'Dest', 'A'];
/** These mark an annotation, a form field, a tree node, a page or the catalog. */
const FOREIGN_KEYS = ['Subtype', 'FT', 'Kids', 'Contents', 'Pages'];

/** A damaged /First or /Next can point at any object, and only an outline item may be erased. */
export function isOutlineItem(value: PDFObject | undefined): boolean {
  if (!(value instanceof PDFDict)) return false;
  const hasKey = (key: string): boolean => getUnresolved(value, key) !== undefined;
  // An item has no /Type, but some producers write /Outline or /Outlines.
  const type = getUnresolved(value, 'Type')?.toString() ?? '/Outline';
  const hasDirectChild = getUnresolved(value, 'First') instanceof PDFDict;
  return (
    type.startsWith('/Outline') &&
    (hasKey('Title') || hasDirectChild) &&
    LINK_KEYS.some(hasKey) &&
    !FOREIGN_KEYS.some(hasKey)
  );
}
