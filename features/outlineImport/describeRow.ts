import { MAX_OUTLINE_LEVEL, MAX_TITLE_LENGTH } from '@/core/limits';
import type { ReviewFlag } from '@/core/pageMapping/findReviewFlags';
import type { PageBasis } from '@/core/pageMapping/types';
import { getRowTarget } from '@/core/proposal/getCheckedEntries';
import type { ReviewRow } from '@/core/proposal/types';
import { describeLink } from '@/utils/describeBookmark';

/** An unknown offset is the usual start of a review, and needs no warning. */
type WarningFlag = Exclude<ReviewFlag, 'unknownOffset'>;

const WARNING_BY_FLAG: Record<WarningFlag, string> = {
  noPage: 'Set its page here, or later in Pages.',
  pageOutOfRange: 'The PDF has no such page.',
  outOfOrder: 'Its page is out of order.',
  offsetChanges: 'Pages are added or missing around here.',
  unconfirmed: 'Check that it starts on this page.',
  unmatched: 'No page’s text matches it.',
  levelTooDeep: `It will move up to level ${MAX_OUTLINE_LEVEL}, the deepest.`,
  titleTooLong: `Its title will be cut to ${MAX_TITLE_LENGTH} characters.`,
};

const EVIDENCE_BY_BASIS: Partial<Record<PageBasis, string>> = {
  title: 'Found on this page.',
  samePage: 'It hasn’t moved.',
  movedPage: 'Its page moved here.',
};

const VERSION_BASES: readonly PageBasis[] = ['samePage', 'movedPage', 'unmatchedPage'];

export function isWarning(flag: ReviewFlag | undefined): flag is WarningFlag {
  return flag !== undefined && flag !== 'unknownOffset';
}

/** Returns "Listed as page 7" or "Was on page 7", or null if the source gives no page. */
export function describeSourcePage({ entry: { guess } }: ReviewRow): string | null {
  if (guess.printedPage === null) return null;
  return `${VERSION_BASES.includes(guess.basis) ? 'Was on' : 'Listed as'} page ${guess.printedPage}`;
}

/** `movesLaterRows` tells whether a change of the row's page also changes later rows. */
export function describeRow(row: ReviewRow, movesLaterRows: boolean): string {
  const target = getRowTarget(row);
  if (target.kind === 'link') return describeLink(target);
  const effect = movesLaterRows ? 'Later rows move with it.' : 'Only this row moves.';
  if (row.flag === 'unknownOffset') return `Set the page where it starts. ${effect}`;
  const status = isWarning(row.flag)
    ? WARNING_BY_FLAG[row.flag]
    : (EVIDENCE_BY_BASIS[row.page.basis] ?? effect);
  const sourcePage = describeSourcePage(row);
  return sourcePage === null ? status : `${sourcePage}. ${status}`;
}
