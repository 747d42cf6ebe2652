import type { Task } from '@/core/Task';

import type { HeadingLevelLookup } from '../HeadingTags';
import type { TextLine } from '../types';
import { buildLine } from './buildLine';
import { groupRunsByLine } from './groupRunsByLine';
import { mergeAccents } from './mergeAccents';
import { equalizeOcrSizes, markOcrWords } from './ocrWords';
import { removeOverprints } from './removeOverprints';
import type { TextRun } from './types';

/** Turns the runs of a page into lines. Both are in content stream order. Modifies the runs. */
export async function assembleLines(
  runs: TextRun[],
  isOcr: boolean,
  getHeadingLevel: HeadingLevelLookup | null,
  task: Task,
): Promise<TextLine[]> {
  const mergedRuns = mergeAccents(removeOverprints(runs));
  if (isOcr) markOcrWords(mergedRuns);
  if (task.isYieldDue()) await task.yieldToEventLoop();

  const lines: TextLine[] = [];
  for (const lineRuns of groupRunsByLine(mergedRuns)) {
    if (isOcr) equalizeOcrSizes(lineRuns);
    const line = buildLine(lineRuns, getHeadingLevel);
    if (line !== null) lines.push(line);
    if (task.isYieldDue()) await task.yieldToEventLoop();
  }
  return lines;
}
