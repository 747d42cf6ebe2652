import type { PDFObject } from 'pdf-lib';

import type { Task } from '@/core/Task';

import type { PdfReader } from '../PdfReader';
import { listTreeNodes } from '../treeNodes';

/** The values are not resolved. */
export type NumberTree = Map<number, PDFObject | undefined>;

/** Returns the entries of a number tree (ISO 32000-1, 7.9.7). A missing `root` has none. */
export async function readNumberTree(
  reader: PdfReader,
  root: PDFObject | undefined,
  task: Task,
): Promise<NumberTree> {
  const tree: NumberTree = new Map();
  for (const node of await listTreeNodes(reader, [root], task)) {
    const keysAndValues = reader.getArray(node, 'Nums') ?? [];
    for (let index = 0; index < keysAndValues.length; index += 2) {
      if (task.isYieldDue()) await task.yieldToEventLoop();
      const key = reader.resolveNumber(keysAndValues[index]);
      if (key !== undefined) tree.set(key, keysAndValues[index + 1]);
    }
  }
  return tree;
}
