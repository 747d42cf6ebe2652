import { createContentsPage, createParagraph, createSection } from '@/test/fixtures/documentText';
import { detectEntries, detectLines } from '@/test/support/detection';

const BOOK = [
  createContentsPage(['Tides\t1', '  Ebb\t1', 'Waves\t2', '  Swell\t2']),
  [createSection('Tides'), createSection('Ebb', 14), createSection('Slack water', 12)],
  [createSection('Waves'), createSection('Swell', 14), createSection('Long swell', 12)],
];

async function findEntry(pages, title) {
  return (await detectEntries(pages)).find((entry) => entry.title === title);
}

describe('extendContentsSections', () => {
  it('offers the headings below the depth of the contents without selecting them', async () => {
    expect(await findEntry(BOOK, 'Slack water')).toMatchObject({
      level: 3,
      pageNumber: 2,
      isPreselected: false,
    });
  });

  it('selects the deeper headings if the listed sections are long', async () => {
    const pages = [...Array(4).fill([]), ...BOOK, ...Array(40).fill(createParagraph())];

    expect(await findEntry(pages, 'Slack water')).toMatchObject({ level: 3, isPreselected: true });
  });

  it('adds an omitted heading at the level of the entries in its style', async () => {
    expect(await detectLines([...BOOK, createSection('Sources')])).toEqual([
      'Contents @1',
      'Tides @2',
      '  Ebb @2',
      'Waves @3',
      '  Swell @3',
      'Sources @4',
    ]);
  });

  it('does not let an added heading take the children of an entry', async () => {
    const pages = BOOK.with(1, [
      createSection('Tides'),
      createSection('An aside'),
      createSection('Ebb', 14),
    ]);

    expect((await detectLines(pages)).slice(1, 4)).toEqual([
      'Tides @2',
      '  An aside @2',
      '  Ebb @2',
    ]);
  });

  it('does not offer doubtful headings beside the contents', async () => {
    const titles = ['Tides', 'Waves', 'Dunes'];
    const contentsPage = createContentsPage(titles.map((title, index) => `${title}\t${index + 1}`));
    const chapters = titles.map((title) => [
      createSection(title),
      createSection(`Large ${title}`, 14),
      createSection(`Small ${title}`, 10, { font: 'Sans' }),
    ]);

    expect(await findEntry([contentsPage, ...chapters], 'Small Waves')).toBeUndefined();
  });
});
