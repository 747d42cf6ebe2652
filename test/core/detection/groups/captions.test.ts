import { createParagraph, createSection } from '@/test/fixtures/documentText';
import { detectLines } from '@/test/support/detection';

const TEXT = createParagraph();

function createParagraphStartingWith(text) {
  return [
    { text: `${text} of the coast, as the survey drew it in the first year`, gap: 12 },
    ...TEXT.slice(1),
  ];
}

/** Returns the labels of the rows that pointing out "Figure 1. Map" adds. */
async function findCaptionLabels(lastSections) {
  const sections = [
    createSection('Figure 1. Map', 10),
    createSection('Figure 2. Chart', 10),
    ...lastSections,
  ];
  const action = { kind: 'include', pageNumber: 1, title: 'Figure 1. Map' };
  const lines = await detectLines(
    sections.map((section) => [TEXT, section]),
    {},
    [action],
  );
  return lines.map((line) => line.slice(0, 'Figure 1'.length));
}

describe('captions', () => {
  it('are one group, whether they take a line or a paragraph', async () => {
    const longCaptions = ['Figure 3. Outline', 'Figure 4. Profile'].map(
      createParagraphStartingWith,
    );

    expect(await findCaptionLabels(longCaptions)).toEqual([
      'Figure 1',
      'Figure 2',
      'Figure 3',
      'Figure 4',
    ]);
  });

  it('leave out the sentences that refer to figures', async () => {
    const sentences = ['Figure 3 shows part', 'Figure 4 shows more'].map(
      createParagraphStartingWith,
    );

    expect(await findCaptionLabels(sentences)).toEqual(['Figure 1', 'Figure 2']);
  });

  it('leave out the rows of a list of figures', async () => {
    const rows = ['Figure 3. Outline ........ 7', 'Figure 4. Profile ........ 9'].map(
      createParagraphStartingWith,
    );

    expect(await findCaptionLabels(rows)).toEqual(['Figure 1', 'Figure 2']);
  });
});
