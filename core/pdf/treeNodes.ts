import type { PDFDict, PDFObject } from 'pdf-lib';

import type { Task } from '../Task';
import type { PdfReader } from './PdfReader';

/** Returns each node of a name, number or field tree once, depth first, even if it has cycles. */
export async function listTreeNodes(
  reader: PdfReader,
  roots: readonly (PDFObject | undefined)[],
  task: Task,
): Promise<PDFDict[]> {
  const nodes = new Set<PDFDict>();
  const visitedKids = new Set<PDFObject>();
  const pendingNodes = roots.toReversed();
  while (pendingNodes.length > 0) {
    const node = await reader.loadDict(pendingNodes.pop(), ['Kids', 'Names', 'Nums'], task);
    if (node !== undefined) nodes.add(node);
    const kids = reader.getValue(node, 'Kids');
    if (kids !== undefined && !visitedKids.has(kids)) {
      visitedKids.add(kids);
      for (const kid of reader.getList(node, 'Kids').reverse()) pendingNodes.push(kid);
    }
    if (task.isYieldDue()) await task.yieldToEventLoop();
  }
  return [...nodes];
}
