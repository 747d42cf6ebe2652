import { createRange, groupBy } from '@/core/collections';
import { detectOutline } from '@/core/detection/detectOutline';
import type { DetectedHeadings } from '@/core/detection/groupTypes';
import type { DetectedOutline } from '@/core/detection/types';
import type { DocumentText } from '@/core/pdf/text/types';
import type { Task } from '@/core/Task';
import { findBestMatch, toKeyedTitle } from '@/core/titles/titleMatching';

export interface DocumentScan extends DetectedOutline {
  pages: { blocks: { text: string; isHeading: boolean }[] }[];
}

export async function scanDocument(text: DocumentText, task: Task): Promise<DocumentScan> {
  const outline = await detectOutline(text, task);
  const entriesByPage = groupBy(outline.entries, (entry) => entry.pageNumber);
  const pages = createRange(1, text.pageCount).map((pageNumber) => ({
    blocks: (entriesByPage.get(pageNumber) ?? []).map(({ title }) => ({
      text: title,
      isHeading: true,
    })),
  }));
  return { ...outline, pages };
}

/** Presents the result of `detectOutline` as a selected and an offered group. */
export function detectHeadings(scan: DocumentScan, task: Task): Promise<DetectedHeadings> {
  task.throwIfCancelled();
  const headings = scan.entries.map((entry, order) => ({
    ...entry,
    order,
    groupId: entry.isPreselected ? 'selected' : 'offered',
    rank: entry.level,
    isTitleOnPage: !entry.needsReview,
  }));
  const style = {
    kind: 'style',
    isBold: false,
    isItalic: false,
    isUpperCase: false,
    isCentered: false,
  } as const;
  const groups = [
    { id: 'selected', description: { ...style, size: 'large' }, isSelected: true } as const,
    { id: 'offered', description: { ...style, size: 'small' }, isSelected: false } as const,
  ].filter(({ id }) => headings.some(({ groupId }) => groupId === id));
  return Promise.resolve({ groups, headings });
}

export async function findSimilarHeadings(
  scan: DocumentScan,
  example: { pageNumber: number; title: string },
  task: Task,
): Promise<DetectedHeadings | null> {
  const { groups, headings } = await detectHeadings(scan, task);
  const candidates = headings
    .filter(({ pageNumber }) => pageNumber === example.pageNumber)
    .map(({ title, groupId }) => ({ ...toKeyedTitle(title), groupId }));
  const match = findBestMatch(toKeyedTitle(example.title), candidates);
  if (match === undefined) return null;
  return {
    groups: groups.filter(({ id }) => id === match.groupId),
    headings: headings.filter(({ groupId }) => groupId === match.groupId),
  };
}
