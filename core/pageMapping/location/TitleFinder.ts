import { appendToGroup, createRange, forEachInSlices } from '../../collections';
import type { Task } from '../../Task';
import {
  findBestMatch,
  hasSameWords,
  type KeyedTitle,
  toKeyedTitle,
} from '../../titles/titleMatching';
import type { SearchableDocument } from '../types';
import type { KeyedBlock, PageRange } from './types';

type BlockKind = 'heading' | 'paragraph';

/** Returns the blocks with the words of `title` in reading order; only those with its number, if any. */
export type FindOccurrences = (title: KeyedTitle) => readonly KeyedBlock[];

/** Finds titles in a document. A page's keys are computed when it is first searched. */
export class TitleFinder {
  readonly allPages: PageRange;
  private readonly document: SearchableDocument;
  private readonly claimedBlocks = new Set<KeyedBlock>();
  private readonly blocksByPage: Record<BlockKind, Map<number, KeyedBlock[]>> = {
    heading: new Map(),
    paragraph: new Map(),
  };

  constructor(document: SearchableDocument) {
    this.document = document;
    this.allPages = { firstPage: 1, lastPage: document.pages.length };
  }

  /** Excludes `block` from later searches, so that it confirms only one entry. */
  claimBlock(block: KeyedBlock): void {
    this.claimedBlocks.add(block);
  }

  /** Finds a heading, or else a paragraph, with the words of `title`. The first page wins a tie. */
  findSameWords(title: KeyedTitle, pageNumbers: readonly number[]): KeyedBlock | undefined {
    const findAmong = (kind: BlockKind): KeyedBlock | undefined =>
      findBestMatch(
        title,
        this.listBlocks(pageNumbers, kind).filter((block) => hasSameWords(title, block)),
      );
    return findAmong('heading') ?? findAmong('paragraph');
  }

  /** Finds the block of `kind` that is most like `title`, despite misread or omitted words. */
  findSimilar(
    title: KeyedTitle,
    pageNumbers: readonly number[],
    kind: BlockKind,
  ): KeyedBlock | undefined {
    return findBestMatch(title, this.listBlocks(pageNumbers, kind));
  }

  /** Indexes the blocks of `kind` from `firstPage` to `lastPage` that are unclaimed now. */
  async indexPages(
    { firstPage, lastPage }: PageRange,
    kind: BlockKind,
    task: Task,
  ): Promise<FindOccurrences> {
    const blocksByKey = new Map<string, KeyedBlock[]>();
    await forEachInSlices(createRange(firstPage, lastPage), task, (pageNumber) => {
      for (const block of this.listBlocks([pageNumber], kind)) {
        appendToGroup(blocksByKey, block.key, block);
        if (block.wordsKey !== block.key) appendToGroup(blocksByKey, block.wordsKey, block);
      }
    });
    return ({ key, wordsKey }) => blocksByKey.get(key) ?? blocksByKey.get(wordsKey) ?? [];
  }

  private listBlocks(pageNumbers: readonly number[], kind: BlockKind): KeyedBlock[] {
    return pageNumbers
      .flatMap((pageNumber) => this.getPageBlocks(pageNumber, kind))
      .filter((block) => !this.claimedBlocks.has(block));
  }

  private getPageBlocks(pageNumber: number, kind: BlockKind): KeyedBlock[] {
    const cachedBlocks = this.blocksByPage[kind].get(pageNumber);
    if (cachedBlocks) return cachedBlocks;

    const blocks: KeyedBlock[] = [];
    this.document.pages[pageNumber - 1]?.blocks.forEach(({ text, isHeading }, blockIndex) => {
      if (isHeading !== (kind === 'heading')) return;
      const title = toKeyedTitle(text);
      if (title.key !== '') blocks.push({ ...title, pageNumber, blockIndex });
    });
    this.blocksByPage[kind].set(pageNumber, blocks);
    return blocks;
  }
}
