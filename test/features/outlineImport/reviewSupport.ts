import { act, screen } from '@testing-library/react-native';

import { buildOutline } from '@/core/outline/buildOutline';
import { Task } from '@/core/Task';
import { readItems } from '@/services/drafts/draftRepository';
import { saveReview } from '@/services/proposals/savedReview';

import { buildTextPdf } from '../../fixtures/textPdf';
import { formatTreeWithPages } from '../../support/outlineLines';
import { pressControl, relaunchApp, renderEditor, typeText } from '../../support/renderApp';

const NOUNS = [
  'water',
  'tide',
  'swell',
  'surf',
  'foam',
  'current',
  'river',
  'spray',
  'flood',
  'brine',
  'stream',
  'wake',
  'mist',
];

/** Neighbouring pages get different lines, because repeated lines count as running headers. */
export function buildBodyText(pageIndex) {
  return Array.from({ length: 12 }, (_, lineIndex) => ({
    text: `The ${NOUNS[(pageIndex + lineIndex) % NOUNS.length]} rises and falls with the ${NOUNS[(2 * pageIndex + lineIndex + 5) % NOUNS.length]} along the shore each day.`,
  }));
}

/** Builds a PDF of body text, with a large heading on each page that `headingsByPage` names. */
export function buildBookPdf(pageCount, headingsByPage) {
  return buildTextPdf(
    Array.from({ length: pageCount }, (_, index) => {
      const heading = headingsByPage[index + 1];
      return heading
        ? [{ text: heading, y: 160, size: 22, isBold: true }, ...buildBodyText(index)]
        : buildBodyText(index);
    }),
  );
}

/** Goes from the Editor, with its empty state or open menu, to the review of `lines`. */
export async function reviewList(lines) {
  await pressControl('Paste or import a list');
  await typeText('Contents list', lines.join('\n'));
  await pressControl('Continue');
  await screen.findByText('Review');
}

export function readSavedOutline({ storage, draft }) {
  return formatTreeWithPages(buildOutline(readItems(storage, draft.id)));
}

/** Holds every task at its first progress report. Returns the function that lets them continue. */
export function pauseTasks() {
  let resume;
  const pause = new Promise((resolve) => (resume = resolve));
  const { yieldToEventLoop } = Task.prototype;
  const spies = [
    jest.spyOn(Task.prototype, 'isYieldDue').mockReturnValue(true),
    jest.spyOn(Task.prototype, 'yieldToEventLoop').mockImplementation(async function (counts) {
      await yieldToEventLoop.call(this, counts);
      if (counts) await pause;
      this.throwIfCancelled();
    }),
  ];
  return async function resumeTasks() {
    spies.forEach((spy) => spy.mockRestore());
    await act(async () => resume());
  };
}

export async function limitLevels(label) {
  await pressControl(/^Levels: /);
  await pressControl(label);
}

/** Builds a PDF of three chapters, each followed by two pages that have a figure caption. */
export function buildIllustratedPdf() {
  const chapterTitles = ['1 Open Seas', '2 Deep Lakes', '3 Polar Ice'];
  const subjects = ['A wave', 'A reef', 'A shore', 'A basin', 'A floe', 'A shelf'];
  return buildTextPdf(
    chapterTitles.flatMap((text, chapterIndex) => [
      [{ text, y: 160, size: 22, isBold: true }, ...buildBodyText(subjects.length + chapterIndex)],
      ...[2 * chapterIndex, 2 * chapterIndex + 1].map((index) => [
        ...buildBodyText(index),
        { text: `Figure ${index + 1}. ${subjects[index]}`, y: 400 + 20 * index, isBold: true },
      ]),
    ]),
  );
}

/** Launches the app with `proposal` as the open draft's saved review, and resumes it. */
export async function resumeProposal(proposal, editorOptions = {}) {
  const app = await renderEditor(editorOptions);
  saveReview(app.storage, app.draft.id, { proposal, corrections: [] });
  await relaunchApp(app);
  await pressControl('Resume');
  return app;
}

/** Lets the scheduled saves run, then force-quits the app and resumes its review. */
export async function relaunchIntoReview(app) {
  await waitForAutosave();
  await relaunchApp(app);
  await pressControl('Resume');
}

/** A save was scheduled earlier with the same delay, so its timer fires first. */
export function waitForAutosave() {
  return act(() => new Promise((resolve) => setTimeout(resolve, 500)));
}
