import { suggestTitles } from '@/core/detection/suggestTitles';
import { Task } from '@/core/Task';
import {
  buildDocumentText,
  createHeading,
  createParagraph,
  createSection,
} from '@/test/fixtures/documentText';

async function suggestForPage(pages, pageNumber) {
  const suggestions = await suggestTitles(buildDocumentText(pages), pageNumber, new Task());
  return suggestions.map((suggestion) => suggestion.title);
}

describe('suggestTitles', () => {
  it('returns the headings of the page with their positions', async () => {
    const text = buildDocumentText([
      [createSection('Tides', 18, { y: 110 }), createSection('Ebb', 14, { y: 306 })],
    ]);

    expect(await suggestTitles(text, 1, new Task())).toEqual([
      { title: 'Tides', destinationTop: 700 },
      { title: 'Ebb', destinationTop: 500 },
    ]);
  });

  it('joins a chapter label to its title', async () => {
    expect(
      await suggestForPage([[createHeading('Chapter 2', 12), createSection('Tides')]], 1),
    ).toEqual(['Chapter 2 Tides']);
  });

  it('leaves out the running header', async () => {
    const pages = ['Tides', 'Waves', 'Dunes'].map((title) => [
      createHeading('The Coast', 10, { y: 40 }),
      createSection(title),
    ]);

    expect(await suggestForPage(pages, 2)).toEqual(['Waves']);
  });

  it.each([3, 8])('leaves out a small header that changes, on page %i', async (pageNumber) => {
    const headers = ['Ebb', 'Flood', 'Slack', 'Neap', 'Bore'];
    const pages = [...headers, ...headers].map((header) => [
      { text: header, y: 40, size: 8 },
      createSection('Tides'),
    ]);

    expect(await suggestForPage(pages, pageNumber)).toEqual(['Tides']);
  });

  it('keeps the six most prominent headings', async () => {
    const smallSections = ['Ebb', 'Flood', 'Slack', 'Neap', 'Bore', 'Surge'].map((title) =>
      createSection(title, 10),
    );

    expect(await suggestForPage([[...smallSections, createSection('Waves')]], 1)).toEqual([
      'Ebb',
      'Flood',
      'Slack',
      'Neap',
      'Bore',
      'Waves',
    ]);
  });

  it('reads five pages of a long book', async () => {
    const text = buildDocumentText(Array(500).fill(createParagraph()));
    const readPageText = jest.spyOn(text, 'readPageText');

    await suggestTitles(text, 250, new Task());

    expect(readPageText).toHaveBeenCalledTimes(5);
  });

  it.each([0, 2, 99])('returns nothing for page %i of a one-page book', async (pageNumber) => {
    expect(await suggestForPage([createSection('Tides')], pageNumber)).toEqual([]);
  });
});
