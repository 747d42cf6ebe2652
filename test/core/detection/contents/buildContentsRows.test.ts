import { buildContentsRows } from '@/core/detection/contents/buildContentsRows';
import { buildPage } from '@/test/fixtures/documentText';

function buildRows(lines) {
  return buildContentsRows(buildPage(lines), []);
}

function formatRows(lines) {
  return buildRows(lines).map(({ title, printedPage }) => `${title} @${printedPage}`);
}

const TWO_COLUMNS = [
  ['Tides\t1', 'Cliffs\t7'],
  ['Waves\t3', 'Reefs\t8'],
  ['Dunes\t5', 'Deltas\t9'],
].flatMap(([first, second], index) => [
  { text: first, x: 72, right: 290, y: 100 + 12 * index },
  { text: second, x: 332, right: 540, y: 100 + 12 * index },
]);

describe('buildContentsRows', () => {
  it('joins a number, a title and a page that are drawn separately', () => {
    const lines = [
      { text: '12', x: 520, y: 100 },
      { text: 'Ebb', x: 110, y: 101 },
      { text: '2.1', y: 100 },
    ];

    expect(formatRows(lines)).toEqual(['2.1 Ebb @12']);
  });

  it('reads a roman page in capitals', () => {
    expect(formatRows([{ text: 'Thanks\tIII' }])).toEqual(['Thanks @III']);
  });

  it('reads the first column before the second', () => {
    expect(formatRows(TWO_COLUMNS)).toEqual([
      'Tides @1',
      'Waves @3',
      'Dunes @5',
      'Cliffs @7',
      'Reefs @8',
      'Deltas @9',
    ]);
  });

  it('measures the indent of a column that has no top-level entry', () => {
    const rows = buildRows(TWO_COLUMNS);

    expect(rows[3].indent - rows[0].indent).toBe(10);
  });

  it('keeps the chapter of a page that is numbered by chapter', () => {
    expect(formatRows([{ text: 'Ebb\t2-1' }, { text: 'Flood\t2-14' }])).toEqual([
      'Ebb @2-1',
      'Flood @2-14',
    ]);
  });

  it('takes the first page of a range', () => {
    expect(formatRows([{ text: 'Ebb\t2-14' }, { text: 'Flood\t15-20' }])).toEqual([
      'Ebb @2',
      'Flood @15',
    ]);
  });

  it('measures indents from the right on a right-to-left page', () => {
    const rows = buildRows([
      { text: 'البحر\t٣', x: 515, right: 77 },
      { text: 'الموج\t٥', x: 495, right: 77 },
    ]);

    expect(rows).toMatchObject([
      { title: 'البحر', printedPage: 3 },
      { title: 'الموج', printedPage: 5, indent: rows[0].indent + 20 },
    ]);
  });

  it('ignores the link of a citation in running text', () => {
    const page = buildPage([{ text: 'The banks move north each year [4]', y: 100 }]);
    const link = { left: 225, right: 240, top: 90, bottom: 102, targetPageNumber: 30 };

    expect(buildContentsRows(page, [link])).toMatchObject([{ linkedPageNumber: null }]);
  });
});
