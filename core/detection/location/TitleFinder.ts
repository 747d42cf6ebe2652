import { findBestMatch, type KeyedTitle, toKeyedTitle } from '../../titles/titleMatching';
import type { Heading, TextPosition } from '../headings/types';
import { isRunningLine } from '../pages/analyzeMargins';
import { hasDotLeader } from '../titleText';
import type { IndexedDocument, TitleMatch } from './types';

type KeyedLine = KeyedTitle & TextPosition;

/** Consecutive entries look at the same few pages. */
const MAX_CACHED_PAGE_COUNT = 8;

/** Finds titles on pages, and gives each heading to one title only. */
export class TitleFinder {
  private readonly document: IndexedDocument;
  private readonly claimedHeadings = new Set<Heading>();
  private readonly linesByPage = new Map<number, KeyedLine[]>();

  constructor(document: IndexedDocument) {
    this.document = document;
  }

  /** Claims the best matching heading on `pageNumbers`. Earlier pages of the list win a tie. */
  claimHeading(title: KeyedTitle, pageNumbers: readonly number[]): TitleMatch | null {
    const headings = pageNumbers
      .flatMap((pageNumber) => this.document.headingIndex.findByPage(pageNumber))
      .filter((heading) => !this.claimedHeadings.has(heading));
    const heading = findBestMatch(title, headings);
    if (!heading) return null;
    this.claimedHeadings.add(heading);
    const { pageNumber, baseline, destinationTop } = heading;
    return { pageNumber, baseline, destinationTop, heading };
  }

  /** Reads `pageNumbers` again, and finds a line in any style that is or starts with `title`. */
  async findLine(title: KeyedTitle, pageNumbers: readonly number[]): Promise<TitleMatch | null> {
    if (title.key === '') return null;
    for (const pageNumber of pageNumbers) {
      const lines = await this.readLines(pageNumber);
      const line =
        findBestMatch(title, lines) ??
        lines.find(({ wordsKey }) => wordsKey.startsWith(title.wordsKey));
      if (line) return { pageNumber, baseline: line.baseline, destinationTop: line.destinationTop };
    }
    return null;
  }

  private async readLines(pageNumber: number): Promise<KeyedLine[]> {
    const cachedLines = this.linesByPage.get(pageNumber);
    if (cachedLines) return cachedLines;

    const page = await this.document.text.readPageText(pageNumber);
    const margins = this.document.margins[pageNumber - 1];
    const lines = page.lines
      .filter(({ text, baseline }) => !isRunningLine(baseline, margins) && !hasDotLeader(text))
      .map(({ text, baseline, destinationTop }) => ({
        ...toKeyedTitle(text),
        pageNumber,
        baseline,
        destinationTop,
      }));
    if (this.linesByPage.size >= MAX_CACHED_PAGE_COUNT) this.linesByPage.clear();
    this.linesByPage.set(pageNumber, lines);
    return lines;
  }
}
