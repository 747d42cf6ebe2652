import { matchVersionPages } from '@/core/pageMapping/matchVersionPages';
import { Task } from '@/core/Task';
import { buildDocumentText } from '@/test/fixtures/documentText';

const TIDES = ['Tides', 'The sea rises and falls twice a day', 'under the pull of the moon'];
const WAVES = ['Waves', 'Wind drags the surface into ridges', 'that break in shallow water'];
const DUNES = ['Dunes', 'Dry sand gathers behind tufts of grass', 'and creeps slowly inland'];
const PREFACE = ['Preface', 'This edition adds a chapter on cliffs'];

function buildText(pages) {
  return buildDocumentText(pages.map((lines) => lines.map((text) => ({ text }))));
}

function matchBookmarks(bookmarks, oldPages, newPages) {
  return matchVersionPages(bookmarks, buildText(oldPages), buildText(newPages), new Task());
}

async function matchPages(pagesByTitle, oldPages, newPages) {
  const bookmarks = Object.entries(pagesByTitle).map(([title, pageNumber]) => ({
    title,
    pageNumber,
  }));
  const results = await matchBookmarks(bookmarks, oldPages, newPages);
  return results.map(({ pageNumber, basis }) => `${pageNumber} ${basis}`);
}

describe('matchVersionPages', () => {
  it('tells moved pages from unchanged ones', async () => {
    const pages = await matchPages({ Tides: 1, Waves: 2 }, [TIDES, WAVES], [TIDES, PREFACE, WAVES]);

    expect(pages).toEqual(['1 samePage', '3 movedPage']);
  });

  it('follows pages that changed their order', async () => {
    const pages = await matchPages({ Tides: 1, Waves: 2 }, [TIDES, WAVES], [WAVES, TIDES]);

    expect(pages).toEqual(['2 movedPage', '1 movedPage']);
  });

  it('matches a bookmark whose title is not in the text', async () => {
    expect(await matchPages({ 'Read this': 1 }, [TIDES], [PREFACE, TIDES])).toEqual([
      '2 movedPage',
    ]);
  });

  it('matches text that has other line breaks', async () => {
    const pages = await matchPages({ 'Read this': 1 }, [TIDES], [PREFACE, [TIDES.join(' ')]]);

    expect(pages).toEqual(['2 movedPage']);
  });

  it('matches text without spaces between its words', async () => {
    const pages = await matchPages(
      { Tides: 1 },
      [['海水每天涨落两次']],
      [PREFACE, ['海水每天', '涨落两次']],
    );

    expect(pages).toEqual(['2 movedPage']);
  });

  it('stays with a heading that now ends the page before its text', async () => {
    const pages = await matchPages({ Tides: 1 }, [TIDES], [[...PREFACE, 'Tides'], TIDES.slice(1)]);

    expect(pages).toEqual(['1 samePage']);
  });

  it('passes over an equal heading that starts another text', async () => {
    const newPages = [['Tides', ...WAVES.slice(1)], TIDES];

    expect(await matchPages({ Tides: 1 }, [TIDES], newPages)).toEqual(['2 movedPage']);
  });

  it('matches a rewritten section by its heading', async () => {
    const newPages = [PREFACE, TIDES, ['Waves', 'All of this text is new']];

    expect(await matchPages({ Tides: 1, Waves: 2 }, [TIDES, WAVES], newPages)).toEqual([
      '2 movedPage',
      '3 movedPage',
    ]);
  });

  it('reports a heading that is gone as unmatched, on the page of its text', async () => {
    expect(await matchPages({ Tides: 1 }, [TIDES], [PREFACE, TIDES.slice(1)])).toEqual([
      '2 unmatchedPage',
    ]);
  });

  it('chooses among identical pages by the neighbouring bookmark', async () => {
    const oldPages = [WAVES, TIDES, WAVES];

    const pages = await matchPages({ Tides: 2, Waves: 3 }, oldPages, [PREFACE, ...oldPages]);

    expect(pages).toEqual(['3 movedPage', '4 movedPage']);
  });

  it('reports a removed page, and moves its bookmark with the previous one', async () => {
    const pages = await matchPages({ Tides: 1, Waves: 2 }, [TIDES, WAVES], [PREFACE, TIDES, DUNES]);

    expect(pages).toEqual(['2 movedPage', '3 unmatchedPage']);
  });

  it('reports a page without text and a bookmark without a page as unmatched', async () => {
    expect(await matchPages({ Tides: 1, Waves: null }, [[]], [[]])).toEqual([
      '1 unmatchedPage',
      'null unmatchedPage',
    ]);
  });

  it('gives a renamed bookmark the new position of its heading', async () => {
    const bookmark = { title: 'Read this', pageNumber: 1, destinationTop: 718 };

    const [result] = await matchBookmarks([bookmark], [TIDES], [[...PREFACE, ...TIDES]]);

    expect(result.destinationTop).toBe(694);
  });
});
