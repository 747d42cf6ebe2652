import { PDFDict, type PDFObject } from 'pdf-lib';

import { getUnresolved } from '../objects/ObjectResolver';
import type { PdfReader } from '../PdfReader';

/** ISO 32000-1, table 198. */
const DATA_ACTION_TYPES = new Set([
  ...['URI', 'GoToR', 'GoToE', 'Launch', 'Thread'],
  ...['JavaScript', 'SubmitForm', 'ImportData'],
]);

/**
 * Tells whether `value` is an action that can hold an address or a script, itself or in its chain.
 * A jump within the document holds nothing that the rest of the file does not.
 */
export function isDataAction(reader: PdfReader, value: PDFObject | undefined): boolean {
  if (!(value instanceof PDFDict)) return false;
  const actionType = reader.getName(value, 'S');
  if (actionType === undefined) return false;
  return DATA_ACTION_TYPES.has(actionType) || getUnresolved(value, 'Next') !== undefined;
}
