import { groupBy } from '../../collections';
import type { KeyedTitle } from '../../titles/titleMatching';
import type { Heading } from '../headings/types';

/** Looks up a document's headings by page and by title. */
export class HeadingIndex {
  private readonly headingsByPage: Map<number, Heading[]>;
  private readonly headingsByWords: Map<string, Heading[]>;

  constructor(headings: readonly Heading[]) {
    this.headingsByPage = groupBy(headings, (heading) => heading.pageNumber);
    this.headingsByWords = groupBy(headings, (heading) => heading.wordsKey);
  }

  findByPage(pageNumber: number): readonly Heading[] {
    return this.headingsByPage.get(pageNumber) ?? [];
  }

  /** Returns the headings that have the words of `title`, whatever their numbering. */
  findByTitle(title: KeyedTitle): readonly Heading[] {
    return this.headingsByWords.get(title.wordsKey) ?? this.headingsByWords.get(title.key) ?? [];
  }
}
