import type { Task } from '../Task';
import type { PdfReader } from './PdfReader';
import { listTreeNodes } from './treeNodes';

/** Looks for a signature value or /Perms. /SigFlags is also set in forms that nobody has signed. */
export async function isSignedPdf(reader: PdfReader, task: Task): Promise<boolean> {
  const catalog = reader.getCatalog();
  if (reader.getValue(catalog, 'Perms') !== undefined) return true;

  const rootFields = reader.getList(reader.getDict(catalog, 'AcroForm'), 'Fields');
  const fields = await listTreeNodes(reader, rootFields, task);
  return fields.some(
    (field) => reader.getValue(reader.getDict(field, 'V'), 'ByteRange') !== undefined,
  );
}
