import { suggestTitles, type TitleSuggestion } from '@/core/detection/suggestTitles';
import { Task, type TaskOptions } from '@/core/Task';

import type { FileStorage } from '../types';
import type { Draft } from './draftSchema';
import { withDraftText } from './draftText';

/** Returns the headings of one page, or [] for a page outside the PDF. Reads at most five pages. */
export function suggestPageTitles(
  storage: FileStorage,
  draft: Draft,
  pageNumber: number,
  options: TaskOptions,
): Promise<TitleSuggestion[]> {
  const task = new Task(options);
  return withDraftText(storage, draft, task, (text) => suggestTitles(text, pageNumber, task));
}
