import { getFraction, getQuantile, isMajority } from '../../collections';
import type { DocumentScan, Font, TextBlock } from '../scan/types';
import { getTitleWords, isCaption, isFullSentence, isReadable, isSentence } from '../titleText';
import { hasTextBelow } from './blockRoles';
import {
  compareGroups,
  compareProminence,
  countOpenedSections,
  isNumberedWithin,
} from './compareGroups';
import { sampleMembers } from './createGroup';
import { isWrittenAsTitle } from './groupBlocks';
import { getCompleteness, hasSectionNumber } from './series';
import type { HeadingGroup } from './types';

/** What the rules know about a group. Each fraction is of its members. */
export interface GroupFeatures
  extends
    Pick<HeadingGroup, 'kind' | 'role' | 'isUpperCase' | 'isCentered' | 'startsPages'>,
    Pick<Font, 'sizeRatio' | 'isLarge' | 'isLarger' | 'isBold' | 'isEmphasized'>,
    Pick<DocumentScan, 'isOcr' | 'isSlideDeck'> {
  memberCount: number;
  /** Members divided by the document's pages. */
  density: number;
  /** The fraction of the document's lines between the first member and the last. */
  spread: number;
  /** The median number of lines from one member to the next. */
  sectionLineCount: number;

  /** The series' `Numbering.style`, or "". */
  numberingStyle: string;
  /** See `Numbering.isNamed`. */
  isNamed: boolean;
  /** The series is numbered like "2.1" or "Chapter 2", unlike a list. */
  hasSectionNumbers: boolean;
  /** The fraction whose number is 1 or follows the previous one. */
  completeness: number;
  /** The fraction whose counter is not above the previous one. */
  restartFraction: number;
  isCaption: boolean;

  /** Most members have words besides their number. */
  hasTitles: boolean;
  /** Most members start with a capital, or in the body's font are in title case. */
  isWrittenAsTitles: boolean;
  distinctFraction: number;
  sentenceFraction: number;
  /** The fraction that is made of words, or is only a number. */
  readableFraction: number;
  textBelowFraction: number;
  taggedFraction: number;
  /** The fraction that the printed contents list. */
  listedFraction: number;

  /** How deep the printed contents go. */
  contents: 'none' | 'chapters' | 'sections';
  /** The document's pages divided by the headings that are selected before this group. */
  pagesPerSection: number;
  /** A selected group is a higher level. */
  hasSelectedParent: boolean;
  /** See `Rule.limitsDepth`. */
  isBelowDepthLimit: boolean;
  /** The members of selected groups in the same font and style. */
  selectedPeerCount: number;
  /** The members that have sections under their number, as "2" has "2.1". */
  subdividedCount: number;
}

export interface SelectionContext {
  scan: DocumentScan;
  /** The level of each block that the contents list, by its `order`. */
  listedLevels: ReadonlyMap<number, number>;
  contents: GroupFeatures['contents'];
  /** The series that are numbered like "2.1". */
  sectionGroups: readonly HeadingGroup[];
  selectedGroups: HeadingGroup[];
  depthLimitGroups: HeadingGroup[];
  selectedHeadingCount: number;
}

export function measureGroup(group: HeadingGroup, context: SelectionContext): GroupFeatures {
  const { members, font, numbering } = group;
  const { scan, selectedGroups } = context;
  const samples = sampleMembers(members);
  const getWords = (member: TextBlock): string => (numbering ? getTitleWords(member) : member.text);
  const sectionLineCounts = members
    .slice(1)
    .map((member, index) => member.lineOffset - (members[index]?.lineOffset ?? 0));
  const hasOwnStyle = font.isEmphasized || group.isUpperCase;
  const peers = selectedGroups.filter(
    (other) => hasOwnStyle && other.font === font && compareProminence(other, group) === 0,
  );
  const subdividedCounts = context.sectionGroups.map((other) =>
    numbering ? countOpenedSections(group, other, isNumberedWithin) : 0,
  );

  return {
    kind: group.kind,
    role: group.role,
    isUpperCase: group.isUpperCase,
    isCentered: group.isCentered,
    startsPages: group.startsPages,
    sizeRatio: font.sizeRatio,
    isLarge: font.isLarge,
    isLarger: font.isLarger,
    isBold: font.isBold,
    isEmphasized: font.isEmphasized,
    isOcr: scan.isOcr,
    isSlideDeck: scan.isSlideDeck,

    memberCount: members.length,
    density: members.length / scan.pages.length,
    spread: sectionLineCounts.reduce((sum, count) => sum + count, 0) / scan.lineCount,
    sectionLineCount: getQuantile(sectionLineCounts, 0.5) ?? scan.lineCount,

    numberingStyle: numbering?.style ?? '',
    isNamed: numbering?.isNamed ?? false,
    hasSectionNumbers: hasSectionNumber(group),
    completeness: numbering ? getCompleteness(members) : 0,
    restartFraction: numbering
      ? getFraction(members, (member, index) => isRestart(members[index - 1], member))
      : 0,
    isCaption: isMajority(samples, (member) => isCaption(member.text)),

    hasTitles: isMajority(samples, (member) => getWords(member) !== ''),
    isWrittenAsTitles: isMajority(samples, isWrittenAsTitle),
    distinctFraction: new Set(members.map((member) => member.text)).size / members.length,
    sentenceFraction: getFraction(samples, (member) =>
      ((font.isEmphasized && !scan.isOcr) || hasSectionNumber(group) ? isFullSentence : isSentence)(
        getWords(member),
      ),
    ),
    readableFraction: getFraction(
      samples,
      (member) => getWords(member) === '' || isReadable(getWords(member)),
    ),
    textBelowFraction: getFraction(samples, ({ pageNumber, order }) => {
      const blocks = scan.pages[pageNumber - 1]?.blocks ?? [];
      const index = blocks.findIndex((block) => block.order === order);
      return hasTextBelow((offset) => blocks[index + offset]);
    }),
    taggedFraction: getFraction(samples, (member) => member.headingLevel !== undefined),
    listedFraction: getFraction(members, (member) => context.listedLevels.has(member.order)),

    contents: context.contents,
    pagesPerSection: scan.pages.length / Math.max(context.selectedHeadingCount, 1),
    isBelowDepthLimit: context.depthLimitGroups.some(
      (other) => compareProminence(other, group) >= 0,
    ),
    hasSelectedParent: selectedGroups.some((other) => compareGroups(other, group) > 0),
    selectedPeerCount: peers.reduce((sum, peer) => sum + peer.members.length, 0),
    subdividedCount: Math.max(0, ...subdividedCounts),
  };
}

function isRestart(previous: TextBlock | undefined, { numbering }: TextBlock): boolean {
  return (
    numbering?.counters.length === 1 &&
    (numbering.counters[0] ?? 0) <= (previous?.numbering?.counters[0] ?? -1)
  );
}
