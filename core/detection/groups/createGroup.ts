import { findMode, getFraction, isMajority } from '../../collections';
import type { TextBlock } from '../scan/types';
import { getTitleWords, isInCapitals } from '../titleText';
import type { HeadingGroup } from './types';

/** Bounds the cost of the text tests on a group with thousands of members. */
const MAX_SAMPLE_COUNT = 30;
const MIN_PAGE_START_FRACTION = 0.8;
/** Two headings can share a property by chance. */
export const MIN_GROUP_SIZE = 3;

/** Returns one group of `members`, or no group if there are none. */
export function createGroup(
  identity: Pick<HeadingGroup, 'id' | 'kind' | 'role'>,
  members: readonly TextBlock[],
): HeadingGroup[] {
  const samples = sampleMembers(members);
  const font = findMode(samples, (member) => member.font);
  if (font === undefined) return [];
  const group: HeadingGroup = {
    ...identity,
    members,
    numbering: identity.kind === 'series' ? (members[0]?.numbering ?? null) : null,
    font,
    isUpperCase: isMajority(samples, (member) =>
      isInCapitals(getTitleWords(member) || member.text),
    ),
    isCentered: isMajority(samples, (member) => member.isCentered),
    startsPages:
      members.length >= MIN_GROUP_SIZE &&
      getFraction(samples, (member) => member.startsPage) >= MIN_PAGE_START_FRACTION,
  };
  return [group];
}

/** Returns evenly spaced `members`. */
export function sampleMembers(members: readonly TextBlock[]): TextBlock[] {
  const step = Math.ceil(members.length / MAX_SAMPLE_COUNT);
  return members.filter((_, index) => index % step === 0);
}
