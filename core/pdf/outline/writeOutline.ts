import type { OutlineEntry } from '../../outline/types';
import type { Task } from '../../Task';
import type { UpdateBuffer } from '../update/UpdateBuffer';
import { linkEntries, type LinkedEntry, type OutlineLinks } from './linkEntries';

/** Adds the outline's objects to `update`, and returns the object number of its root. */
export async function writeOutline(
  update: UpdateBuffer,
  entries: readonly OutlineEntry[],
  formatContent: (entry: OutlineEntry) => string,
  task: Task,
): Promise<number> {
  const { root, items } = linkEntries(entries, update.allocateObjectNumbers(1 + entries.length));
  update.addObject(root.objectNumber, `<</Type/Outlines${formatChildLinks(root, false)}>>`);
  let completed = 0;
  for (const item of items) {
    update.addObject(item.objectNumber, formatItem(item, formatContent(item.entry)));
    completed += 1;
    if (task.isYieldDue()) await task.yieldToEventLoop({ completed, total: items.length });
  }
  return root.objectNumber;
}

/** One string per item is several times faster than building and serializing a `PDFDict`. */
function formatItem(item: LinkedEntry, content: string): string {
  const { entry, parent, previous, next } = item;
  return (
    `<<${content}/Parent ${parent.objectNumber} 0 R` +
    (previous ? `/Prev ${previous.objectNumber} 0 R` : '') +
    (next ? `/Next ${next.objectNumber} 0 R` : '') +
    `${formatChildLinks(item, entry.collapsed === true)}>>`
  );
}

function formatChildLinks(node: OutlineLinks, isCollapsed: boolean): string {
  const { firstChild, lastChild, visibleCount } = node;
  if (firstChild === undefined || lastChild === undefined) return '';
  const count = isCollapsed ? -visibleCount : visibleCount;
  return `/First ${firstChild.objectNumber} 0 R/Last ${lastChild.objectNumber} 0 R/Count ${count}`;
}
