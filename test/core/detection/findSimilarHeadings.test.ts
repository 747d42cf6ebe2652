import { findSimilarHeadings } from '@/core/detection/findSimilarHeadings';
import { Task } from '@/core/Task';
import { createParagraph, createSection } from '@/test/fixtures/documentText';
import { detectLines, scanPages } from '@/test/support/detection';

const TITLES = ['Tides', 'Waves', 'Dunes'];
const TEXT = createParagraph();
const SENTENCE = 'every boat that enters the harbour after dark shall show one white light';

async function findTitles(pages, title, pageNumber = 2) {
  const similar = await findSimilarHeadings(
    await scanPages(pages),
    { pageNumber, title },
    new Task(),
  );
  return similar && similar.headings.map((heading) => heading.title);
}

describe('findSimilarHeadings', () => {
  const keywordPages = TITLES.map((title) => [TEXT, createSection(`--${title.toLowerCase()}`, 10)]);

  it('finds a group that a rule hides', async () => {
    expect(await findTitles(keywordPages, '--waves')).toEqual(['--tides', '--waves', '--dunes']);
  });

  it('finds lines that detection took for table cells', async () => {
    const pages = TITLES.map((title) => [TEXT, createSection(`${title}\tDraft`, 10)]);

    expect(await findTitles(pages, 'Waves Draft')).toEqual(TITLES.map((title) => `${title} Draft`));
  });

  it('finds plain paragraphs by their first word', async () => {
    const pages = TITLES.map((title) => [
      TEXT,
      { text: `Resolved, ${title}: ${SENTENCE}`, gap: 12 },
      { text: '' },
    ]);

    expect(await findTitles(pages, 'Resolved, Waves')).toHaveLength(3);
  });

  it('returns null if no line of the page is similar', async () => {
    expect(await findTitles(keywordPages, 'Lighthouses')).toBeNull();
  });

  it('returns null for a page outside the document', async () => {
    expect(await findTitles(keywordPages, '--waves', 9)).toBeNull();
  });

  it('ranks the new group under the selected one', async () => {
    const pages = TITLES.map((title, index) => [
      createSection(title),
      { text: `*Rule ${index + 1}. Lights.* And ${SENTENCE}`, gap: 12 },
      { text: '' },
    ]);
    const actions = [{ kind: 'include', pageNumber: 2, title: 'Rule 2. Lights' }];

    expect((await detectLines(pages, {}, actions)).slice(0, 3)).toEqual([
      'Tides @1',
      '  Rule 1. Lights @1',
      'Waves @2',
    ]);
  });
});
