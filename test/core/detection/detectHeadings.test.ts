import fc from 'fast-check';

import { scanDocument } from '@/core/detection/scanDocument';
import { CancelledError } from '@/core/errors';
import { MAX_OUTLINE_LEVEL } from '@/core/limits';
import { Task } from '@/core/Task';
import { detectWithActions } from '@/dev/cli/detectCommand';
import {
  buildDocumentText,
  createContentsPage,
  createParagraph,
  createSection,
} from '@/test/fixtures/documentText';
import { detectGroups, detectLines, scanPages } from '@/test/support/detection';

function createYieldingTask(options) {
  const task = new Task(options);
  jest.spyOn(task, 'isYieldDue').mockReturnValue(true);
  return task;
}

const arbitraryLine = fc.record({
  text: fc
    .tuple(
      fc.constantFrom('', '1 ', '2 ', '1.1 ', '1.2 ', '1.1.1 ', 'Part I ', 'Chapter 2 '),
      fc.constantFrom('', 'Tides', 'Waves', 'Dunes', 'Contents', '潮汐', '?'),
      fc.constantFrom('', '', '\t1', '\t2', '\t3', '\tiv', '\t999'),
    )
    .map((parts) => parts.join('').trim()),
  x: fc.constantFrom(72, 90, 110, 330),
  gap: fc.constantFrom(0, 12),
  size: fc.constantFrom(0, 10, 14, 18),
  isBold: fc.boolean(),
});
const arbitraryPage = fc.oneof(
  fc.array(fc.oneof(arbitraryLine, fc.constant(createParagraph()))),
  fc.array(arbitraryLine, { minLength: 5 }).map(createContentsPage),
);

describe('detection', () => {
  it('reports a scan without text', async () => {
    expect((await scanPages([[], []])).hasText).toBe(false);
  });

  it('reports a scan whose only text is a watermark', async () => {
    const pages = Array(5).fill([{ text: 'Scanned with a free trial', y: 400, size: 30 }]);

    expect((await scanPages(pages)).hasText).toBe(false);
  });

  it('proposes nothing for text without headings', async () => {
    expect(await detectGroups(Array(5).fill(createParagraph()))).toEqual({
      groups: [],
      headings: [],
    });
  });

  it('keeps a chapter in another size in its series', async () => {
    const pages = [18, 18, 16, 18].map((size, index) =>
      createSection(`Chapter ${index + 1} Tides`, size),
    );

    expect((await detectGroups(pages)).groups).toHaveLength(1);
  });

  it('finds page titles that each have their own size', async () => {
    const pages = ['Tides', 'Waves', 'Dunes'].map((title, index) =>
      createSection(title, 20 + 4 * index),
    );

    expect(await detectLines(pages)).toEqual(['Tides @1', 'Waves @2', 'Dunes @3']);
  });

  it('names a series after its numbering', async () => {
    const pages = ['I', 'II', 'III'].map((counter) => createSection(`TITLE ${counter}. Harbours`));

    expect((await detectGroups(pages)).groups).toMatchObject([
      { description: { kind: 'series', pattern: 'TITLE …' } },
    ]);
  });

  it('does not take the list of one chapter for the contents of the book', async () => {
    const sections = ['Ebb', 'Flood', 'Slack'];
    const chapters = ['Waves', 'Dunes', 'Cliffs', 'Reefs', 'Deltas'];
    const pages = [
      [
        createSection('Tides'),
        sections.map((title, index) => ({ text: `${title}\t${index + 2}` })),
      ],
      ...sections.map((title) => createSection(title, 14)),
      ...chapters.map((title) => createSection(title)),
    ];

    expect((await detectLines(pages)).slice(0, 5)).toEqual([
      'Tides @1',
      '  Ebb @2',
      '  Flood @3',
      '  Slack @4',
      'Waves @5',
    ]);
  });

  it('reads each page once', async () => {
    const text = buildDocumentText(Array(100).fill(createParagraph()));
    const readPageText = jest.spyOn(text, 'readPageText');

    await scanDocument(text, new Task());

    expect(readPageText).toHaveBeenCalledTimes(100);
  });

  it('reports the number of pages read', async () => {
    const completedCounts = [];
    const task = createYieldingTask({
      onProgress: ({ counts }) => counts && completedCounts.push(counts.completed),
    });

    await scanDocument(buildDocumentText(Array(40).fill([])), task);

    const steps = completedCounts.filter((count, index) => count !== completedCounts[index - 1]);
    expect(steps).toEqual([...Array(40).keys()]);
  });

  it('stops when it is cancelled', async () => {
    const controller = new AbortController();
    const task = createYieldingTask({
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    await expect(scanDocument(buildDocumentText([[], []]), task)).rejects.toThrow(CancelledError);
  });

  it('returns a valid tree for arbitrary pages', async () => {
    const property = fc.asyncProperty(fc.array(arbitraryPage), async (pages) => {
      const entries = await detectWithActions(await scanPages(pages), []);

      entries.forEach(({ level, title, pageNumber }, index) => {
        const maxLevel = Math.min((entries[index - 1]?.level ?? 0) + 1, MAX_OUTLINE_LEVEL);
        expect(level).toBeLessThanOrEqual(maxLevel);
        expect(title).not.toBe('');
        expect(pageNumber === null || pageNumber - 1 in pages).toBe(true);
      });
    });

    await fc.assert(property, { seed: 1, numRuns: 250, endOnFailure: true });
  });
});
