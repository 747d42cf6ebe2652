import { getFraction, mapInSlices } from '../../collections';
import { getMaxLevel } from '../../outline/outlineQueries';
import type { Task } from '../../Task';
import type { DocumentScan } from '../scan/types';
import { compareProminence } from './compareGroups';
import { type GroupFeatures, measureGroup, type SelectionContext } from './features';
import { groupBlocks } from './groupBlocks';
import { NEARLY_ALL } from './ruleConditions';
import { findRule, type Rule } from './rules';
import { hasSectionNumber } from './series';
import type { HeadingGroup } from './types';

export interface RatedGroup extends HeadingGroup {
  features: GroupFeatures;
  /** The first rule that matches `features`. */
  rule: Rule;
}

/** The most reliable kind is first. */
const KIND_ORDER: HeadingGroup['kind'][] = [
  'dividerSlides',
  'slideTitles',
  'series',
  'style',
  'runningHeaders',
  'bookMatter',
];

/** Decides on each group in turn, so that a group's features can refer to those selected before it. */
export async function rateGroups(scan: DocumentScan, task: Task): Promise<RatedGroup[]> {
  const groups = (await groupBlocks(scan, task)).sort(compareReliability);
  const context: SelectionContext = {
    scan,
    listedLevels: getListedLevels(scan),
    contents: getContentsKind(scan),
    sectionGroups: groups.filter(
      ({ numbering, role }) => numbering?.style === '1.1' && role === 'heading',
    ),
    selectedGroups: [],
    depthLimitGroups: [],
    selectedHeadingCount: scan.contents.length,
  };
  return mapInSlices(groups, task, (group) => {
    const features = measureGroup(group, context);
    const rule = findRule(features);
    if (rule.limitsDepth) context.depthLimitGroups.push(group);
    if (rule.result === 'selected') {
      context.selectedGroups.push(group);
      context.selectedHeadingCount += features.memberCount * (1 - features.listedFraction);
    }
    return { ...group, features, rule };
  });
}

function getContentsKind({ contents }: DocumentScan): GroupFeatures['contents'] {
  if (contents.length === 0) return 'none';
  const startsPages = getFraction(contents, ({ block }) => block?.startsPage ?? true) >= NEARLY_ALL;
  return startsPages || getMaxLevel(contents) === 1 ? 'chapters' : 'sections';
}

/** Returns the level of each block that the contents list, by its `order`. */
export function getListedLevels({ contents }: DocumentScan): Map<number, number> {
  return new Map(contents.flatMap(({ block, level }) => (block ? [[block.order, level]] : [])));
}

function compareReliability(first: HeadingGroup, second: HeadingGroup): number {
  return (
    KIND_ORDER.indexOf(first.kind) - KIND_ORDER.indexOf(second.kind) ||
    compareProminence(second, first) ||
    Number(hasSectionNumber(second)) - Number(hasSectionNumber(first)) ||
    (first.members[0]?.order ?? 0) - (second.members[0]?.order ?? 0)
  );
}
