import { buildContentsRows } from '@/core/detection/contents/buildContentsRows';
import { joinWrappedRows } from '@/core/detection/contents/joinWrappedRows';
import { buildLinks, buildPage } from '@/test/fixtures/documentText';

const LONG_TITLE = 'A survey of the banks and channels of the northern coast since';

function joinTitles(...texts) {
  const page = buildPage(['Tides\t1', 'Waves\t2', ...texts].map((text) => ({ text })));
  return joinWrappedRows(buildContentsRows(page, []))
    .slice(2)
    .map((row) => row.title);
}

describe('joinWrappedRows', () => {
  it('joins a full line to the line with the page', () => {
    expect(joinTitles(LONG_TITLE, 'the flood\t5')).toEqual([`${LONG_TITLE} the flood`]);
  });

  it('keeps a number at the end of the first line in the title', () => {
    expect(joinTitles(`${LONG_TITLE} 1953`, 'in maps\t5')).toEqual([`${LONG_TITLE} 1953 in maps`]);
  });

  it('joins a chapter label to the title below it', () => {
    expect(joinTitles('Chapter 3', 'Dunes\t5')).toEqual(['Chapter 3 Dunes']);
  });

  it('keeps a short title without a page as its own row', () => {
    expect(joinTitles('The land', 'Dunes\t5')).toEqual(['The land', 'Dunes']);
  });

  it('does not join a numbered title to the full line above it', () => {
    expect(joinTitles(LONG_TITLE, '3.1 Dunes\t5')).toEqual([LONG_TITLE, '3.1 Dunes']);
  });

  it('keeps apart two rows that link to different positions on one page', () => {
    const lines = [
      { text: LONG_TITLE, linkedPage: 5, linkedTop: 700 },
      { text: 'Dunes', linkedPage: 5, linkedTop: 300 },
    ];

    expect(joinWrappedRows(buildContentsRows(buildPage(lines), buildLinks(lines)))).toHaveLength(2);
  });
});
