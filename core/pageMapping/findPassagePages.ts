import { appendToGroup, forEachInSlices, getFraction, mapInSlices } from '../collections';
import type { DocumentText, TextLine } from '../pdf/text/types';
import type { Task } from '../Task';

/** A text's shingles: its runs of three words, most of which survive an edit or a change of layout. */
export type Passage = readonly string[];

const PASSAGE_LINE_COUNT = 8;
const MAX_PASSAGE_SHINGLE_COUNT = 60;
/** A shingle on more pages, as in a running header, identifies none of them. */
const MAX_SHINGLE_PAGE_COUNT = 8;
/** A passage that was edited, or is now divided by a page break, keeps this much on one page. */
const MIN_PASSAGE_FRACTION = 0.3;
/** A page with this fraction of the best page's shingles is as likely as that page. */
const MIN_RIVAL_FRACTION = 0.9;

/** A word, or one character of Chinese, Japanese or Thai, which have no spaces between words. */
const WORD = /[\u0e00-\u0e7f\u3040-\u9fff]|[^\s\u0e00-\u0e7f\u3040-\u9fff]+/g;

/** Returns the passage that starts with the first of `lines`. */
export function createPassage(lines: readonly Pick<TextLine, 'text'>[]): Passage {
  const shingles = listShingles(lines.slice(0, PASSAGE_LINE_COUNT));
  return [...new Set(shingles)].slice(0, MAX_PASSAGE_SHINGLE_COUNT);
}

/** Returns the fraction of the shorter passage, which a page's end may have cut, that the other has. */
export function getSharedFraction(first: Passage, second: Passage): number {
  const [short, long] = first.length < second.length ? [first, second] : [second, first];
  // A heading that ends its page has no shingles. It ranks above one that other text follows.
  if (short.length === 0) return MIN_PASSAGE_FRACTION;
  return getFraction(short, (shingle) => long.includes(shingle));
}

/** Returns for each passage the page of `text` that has it: none, one, or several if it is ambiguous. */
export async function findPassagePages(
  passages: readonly Passage[],
  text: DocumentText,
  task: Task,
): Promise<number[][]> {
  const searchedShingles = new Set<string>();
  await forEachInSlices(passages, task, (passage) => {
    for (const shingle of passage) searchedShingles.add(shingle);
  });

  const pagesByShingle = new Map<string, number[]>();
  for (let pageNumber = 1; pageNumber <= text.pageCount; pageNumber += 1) {
    if (task.isYieldDue()) {
      await task.yieldToEventLoop({ completed: pageNumber - 1, total: text.pageCount });
    }
    const { lines } = await text.readPageText(pageNumber);
    const shingles = listShingles(lines).filter((shingle) => searchedShingles.has(shingle));
    for (const shingle of new Set(shingles)) appendToGroup(pagesByShingle, shingle, pageNumber);
  }
  return mapInSlices(passages, task, (passage) => selectBestPages(passage, pagesByShingle));
}

function selectBestPages(
  passage: Passage,
  pagesByShingle: ReadonlyMap<string, number[]>,
): number[] {
  const pageLists = passage
    .map((shingle) => pagesByShingle.get(shingle) ?? [])
    .filter((pages) => pages.length <= MAX_SHINGLE_PAGE_COUNT);
  const countByPage = new Map<number, number>();
  for (const page of pageLists.flat()) countByPage.set(page, (countByPage.get(page) ?? 0) + 1);

  const minCount = Math.max(
    MIN_PASSAGE_FRACTION * pageLists.length,
    MIN_RIVAL_FRACTION * Math.max(...countByPage.values()),
  );
  return [...countByPage].filter(([, count]) => count >= minCount).map(([page]) => page);
}

function listShingles(lines: readonly Pick<TextLine, 'text'>[]): string[] {
  const words = lines.flatMap((line) => line.text.match(WORD) ?? []);
  return words.slice(2).map((word, index) => `${words[index]} ${words[index + 1]} ${word}`);
}
