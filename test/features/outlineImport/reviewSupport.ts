import { act, screen } from '@testing-library/react-native';

import { buildOutline } from '@/core/outline/buildOutline';
import { Task } from '@/core/Task';
import { readItems } from '@/services/drafts/draftRepository';

import { buildTextPdf } from '../../fixtures/textPdf';
import { formatTreeWithPages } from '../../support/outlineLines';
import { pressControl, typeText } from '../../support/renderApp';

const BODY_TEXT = Array(12).fill({
  text: 'The water rises and falls along the shore twice in each day.',
});

/** Builds a PDF of body text, with a large heading on each page that `headingsByPage` names. */
export function buildBookPdf(pageCount, headingsByPage) {
  return buildTextPdf(
    Array.from({ length: pageCount }, (_, index) => {
      const heading = headingsByPage[index + 1];
      return heading
        ? [{ text: heading, y: 160, size: 22, isBold: true }, ...BODY_TEXT]
        : BODY_TEXT;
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
