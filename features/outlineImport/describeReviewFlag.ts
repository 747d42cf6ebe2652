import { MAX_OUTLINE_LEVEL, MAX_TITLE_LENGTH } from '@/core/limits';
import type { ReviewFlag } from '@/core/pageMapping/findReviewFlags';

const DESCRIPTION_BY_FLAG: Record<ReviewFlag, string> = {
  noPage: 'Set its page here, or later in Pages.',
  pageOutOfRange: 'The PDF has no such page.',
  unknownOffset: 'The items after it move with it.',
  backwardOrder: 'It starts before the item above.',
  unconfirmed: 'Check that it starts on this page.',
  levelTooDeep: `It will move up to level ${MAX_OUTLINE_LEVEL}, the deepest.`,
  titleTooLong: `Its title will be cut to ${MAX_TITLE_LENGTH} characters.`,
};

export function describeReviewFlag(flag: ReviewFlag): string {
  return DESCRIPTION_BY_FLAG[flag];
}
