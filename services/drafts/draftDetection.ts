import { detectOutline } from '@/core/detection/detectOutline';
import { suggestTitles } from '@/core/detection/suggestTitles';
import type { DetectedOutline, TitleSuggestion } from '@/core/detection/types';
import { Task, type TaskOptions } from '@/core/Task';

import type { FileStorage } from '../types';
import type { Draft } from './draftSchema';
import { withDraftText } from './draftText';

/** Proposes an outline for the draft's PDF. Reads every page. */
export function detectDraftOutline(
  storage: FileStorage,
  draft: Draft,
  options: TaskOptions,
): Promise<DetectedOutline> {
  const task = new Task(options);
  return withDraftText(storage, draft, task, (text) => detectOutline(text, task));
}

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
