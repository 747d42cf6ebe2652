import { findMode } from '../../collections';
import { MAX_OUTLINE_LEVEL } from '../../limits';
import { isNextNumber } from '../../numbering/relations';
import { getMaxLevel } from '../../outline/outlineQueries';
import type { DocumentScan } from '../scan/types';
import { compareGroups, countOpenedSections } from './compareGroups';
import { MIN_GROUP_SIZE } from './createGroup';
import { getListedLevels, type RatedGroup } from './rateGroups';
import { LIMITS } from './ruleConditions';
import { isCaptionGroup } from './series';
import type { HeadingGroup } from './types';

/** Greater than any heading's rank, so a caption has no children. */
const CAPTION_RANK = 1000;

/** Gives each group a `DetectedHeading.rank` that agrees with those of the selected groups. */
export class GroupRanks {
  private readonly ranksByGroup = new Map<HeadingGroup, number>();
  /** Every group's rank is greater. */
  private readonly minRank: number;
  /** The rank of the highest level that divides the whole document. */
  private readonly topRank: number;
  private readonly topGroup: HeadingGroup | undefined;
  /** The headings whose parent is certain, with the lowest rank of a heading just before each. */
  private readonly fixedHeadings: { order: number; minRank: number }[];

  constructor(groups: readonly RatedGroup[], scan: DocumentScan) {
    // A group that the contents list has the level of its entries as its rank.
    const listedLevels = getListedLevels(scan);
    for (const group of groups) {
      const levels = group.members.flatMap(({ order }) => listedLevels.get(order) ?? []);
      if (levels.length < Math.max(2, group.members.length / 2)) continue;
      this.ranksByGroup.set(group, findMode(levels, (level) => level) ?? 1);
    }

    // Contents that list no group, such as the index of a bundle, are above every heading.
    this.minRank = this.ranksByGroup.size === 0 ? getMaxLevel(scan.contents) : 0;

    const mainGroups = groups
      .filter(isMainLevel)
      .sort((first, second) => second.members.length - first.members.length);
    for (const group of mainGroups) this.ranksByGroup.set(group, this.findBestRank(group));
    const mainRanks = mainGroups.map((group) => this.findBestRank(group));
    this.topRank =
      (scan.contents.length > 0 && this.minRank === 0) || mainRanks.length === 0
        ? 1
        : Math.min(...mainRanks);
    this.topGroup = mainGroups[mainRanks.indexOf(this.topRank)];

    const sections = mainGroups
      .filter(
        ({ numbering }) =>
          numbering !== null && numbering.counters.length > 1 && numbering.kind === 'decimal',
      )
      .flatMap((group) =>
        group.members.map(({ order, numbering }, index) => {
          const previous = group.members[index - 1]?.numbering;
          const hasSibling = previous && numbering && isNextNumber(previous, numbering);
          return { order, minRank: hasSibling ? this.findBestRank(group) : -Infinity };
        }),
      );
    const entries = [...listedLevels].map(([order, level]) => ({ order, minRank: level }));
    this.fixedHeadings = [
      ...entries,
      ...sections.filter(({ order }) => !listedLevels.has(order)),
    ].sort((first, second) => first.order - second.order);
  }

  /**
   * Returns a rank for each member. None is above the next entry of the contents, or the next decimal
   * section of the same chapter, because it would take that heading from its parent.
   */
  getMemberRanks(group: HeadingGroup): number[] {
    const rank = this.getRank(group);
    let nextIndex = 0;
    return group.members.map(({ order }) => {
      while ((this.fixedHeadings[nextIndex]?.order ?? Infinity) < order) nextIndex += 1;
      const minRank = this.fixedHeadings[nextIndex]?.minRank ?? rank;
      // "Part II" may contain top-level entries.
      const mayContainNext = minRank === 1 && group.numbering?.isNamed && group.members.length > 1;
      return mayContainNext ? rank : Math.max(rank, minRank);
    });
  }

  /**
   * A style ranks above the top level only if each of its several members has top-level headings
   * below it. Example: "Talks" and "Posters", but not "Foreword".
   */
  getRank(group: HeadingGroup): number {
    if (group.kind === 'bookMatter') return this.topRank;
    if (isCaptionGroup(group)) return CAPTION_RANK;
    const rank = this.findBestRank(group);
    const dividesTopLevel =
      this.topGroup !== undefined &&
      group.members.length > 1 &&
      countOpenedSections(group, this.topGroup, () => true) === group.members.length;
    return group.kind === 'style' && !dividesTopLevel ? Math.max(rank, this.topRank) : rank;
  }

  /** Tries each known rank and a rank in each gap, and keeps the one that most comparisons support. */
  private findBestRank(group: HeadingGroup): number {
    const knownRank = this.ranksByGroup.get(group);
    if (knownRank !== undefined) return knownRank;

    const comparisons = [...this.ranksByGroup].map(([other, rank]) => ({
      rank,
      sign: Math.sign(compareGroups(other, group)),
      weight: Math.sqrt(other.members.length),
    }));
    const getSupport = (candidate: number): number =>
      comparisons.reduce(
        (sum, { rank, sign, weight }) =>
          Math.sign(candidate - rank) === sign ? sum + weight : sum,
        0,
      );

    const ranks = [...new Set(this.ranksByGroup.values())].sort((first, second) => first - second);
    const gapStarts = [this.minRank, ...ranks];
    const gapRanks = gapStarts.map(
      (start, index) =>
        start + getGapFraction(group) * ((ranks[index] ?? start + MAX_OUTLINE_LEVEL) - start),
    );
    return [...ranks, ...gapRanks].reduce((best, rank) =>
      getSupport(rank) > getSupport(best) ? rank : best,
    );
  }
}

function isMainLevel({ kind, rule, features }: RatedGroup): boolean {
  if (rule.result !== 'selected' || kind === 'bookMatter') return false;
  return kind === 'style'
    ? features.memberCount >= MIN_GROUP_SIZE && features.spread >= LIMITS.localSpread
    : features.memberCount > 1;
}

/** Returns a value between 0 and 1 that orders the groups of one gap by their prominence. */
function getGapFraction({ font, role, isUpperCase, isCentered, numbering }: HeadingGroup): number {
  const emphasisCount =
    Number(font.isBold) +
    Number(isUpperCase) +
    Number(isCentered) -
    (numbering?.counters.length ?? 0);
  const prominence = font.sizeRatio + emphasisCount / 100;
  return 1 / (1 + (role === 'runIn' ? prominence / 2 : prominence));
}
