import type { OutlineEntry } from '@/core/outline/types';
import { reopenPdf } from '@/core/pdf/openPdf';
import { readOutline } from '@/core/pdf/outline/readOutline';
import { readPageRefs } from '@/core/pdf/pageTree';
import { Task, type TaskOptions } from '@/core/Task';
import { withFileReader } from '@/services/drafts/sourcePdf';
import type { FileStorage } from '@/services/types';

/** Reads the bookmarks from the exported PDF at `path`, as its recipient's reader would. */
export function readExportedOutline(
  storage: FileStorage,
  path: string,
  options: TaskOptions,
): Promise<OutlineEntry[]> {
  const task = new Task(options);
  return withFileReader(storage, path, async (source) => {
    task.startStage('readingOutline');
    const reader = reopenPdf(source, null);
    const { entries } = await readOutline(reader, await readPageRefs(reader, task), task);
    return entries;
  });
}
