import { MAX_OUTLINE_LEVEL, MAX_TITLE_LENGTH } from '@/core/limits';
import type { ReviewFlag } from '@/core/pageMapping/findReviewFlags';

import type { ReviewRow } from './listReviewRows';

/** An unknown offset is the usual start of a review, and needs no warning. */
type WarningFlag = Exclude<ReviewFlag, 'unknownOffset'>;

const WARNING_BY_FLAG: Record<WarningFlag, string> = {
  noPage: 'Set its page here, or later in Pages.',
  pageOutOfRange: 'The PDF has no such page.',
  backwardOrder: 'It starts before the item above.',
  unconfirmed: 'Check that it starts on this page.',
  levelTooDeep: `It will move up to level ${MAX_OUTLINE_LEVEL}, the deepest.`,
  titleTooLong: `Its title will be cut to ${MAX_TITLE_LENGTH} characters.`,
};

export function isWarning(flag: ReviewFlag | undefined): flag is WarningFlag {
  return flag !== undefined && flag !== 'unknownOffset';
}

export function describeRow({ entry, flag }: ReviewRow, hasFollowers: boolean): string {
  const listing = entry.printedPage === null ? '' : `Listed as page ${entry.printedPage}. `;
  if (isWarning(flag)) return listing + WARNING_BY_FLAG[flag];
  if (entry.basis === 'title') return `${listing}Its title was found on this page.`;
  return listing + (hasFollowers ? 'The items after it move with it.' : 'Only this item moves.');
}
