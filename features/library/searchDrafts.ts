import { foldForSearch } from '@/core/text';
import type { Draft } from '@/services/drafts/draftSchema';

/** File names use these in place of spaces. */
const WORD_SEPARATORS = /[\s._\p{Pd}]+/u;

/** Returns the drafts whose name contains every word of `query`, in any order. */
export function searchDrafts(drafts: readonly Draft[], query: string): Draft[] {
  const words = foldForSearch(query).split(WORD_SEPARATORS);
  return drafts.filter(({ name }) => {
    const foldedName = foldForSearch(name);
    return words.every((word) => foldedName.includes(word));
  });
}
