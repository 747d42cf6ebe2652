import { forEachInSlices } from '../collections';
import type { Task } from '../Task';
import { GroupRanks } from './groups/GroupRanks';
import { type RatedGroup, rateGroups } from './groups/rateGroups';
import {
  CONTENTS_GROUP_ID,
  describeGroup,
  listContentsHeadings,
  listGroupHeadings,
} from './groups/toDetectedHeadings';
import type { DetectedGroup, DetectedHeadings } from './groupTypes';
import type { DocumentScan } from './scan/types';

/** Offered groups fill the list up to this length. */
const MAX_GROUP_COUNT = 8;
/** This many groups are offered even if the selected ones fill the list. */
const MIN_OFFERED_GROUP_COUNT = 2;

/** Returns the printed contents and the selected and offered groups. No heading is in two groups. */
export async function detectHeadings(scan: DocumentScan, task: Task): Promise<DetectedHeadings> {
  const ratedGroups = await rateGroups(scan, task);
  const ranks = new GroupRanks(ratedGroups, scan);
  const contentsHeadings = listContentsHeadings(scan.contents);
  const headingsByOrder = new Map(contentsHeadings.map((heading) => [heading.order, heading]));
  const groups: DetectedGroup[] = [];
  if (contentsHeadings.length > 0) {
    groups.push({ id: CONTENTS_GROUP_ID, description: { kind: 'contents' }, isSelected: true });
  }

  function addGroup(group: RatedGroup): void {
    const isSelected = group.rule.result === 'selected';
    const offeredCount = groups.filter((other) => !other.isSelected).length;
    if (
      !isSelected &&
      groups.length >= MAX_GROUP_COUNT &&
      offeredCount >= MIN_OFFERED_GROUP_COUNT
    ) {
      return;
    }
    const headings = listGroupHeadings(group, ranks).filter(
      ({ order }) => !headingsByOrder.has(order),
    );
    if (headings.length < (isSelected ? 1 : 2)) return;
    groups.push({ id: group.id, description: describeGroup(group), isSelected });
    for (const heading of headings) headingsByOrder.set(heading.order, heading);
  }

  const selectedGroups = ratedGroups.filter(({ rule }) => rule.result === 'selected');
  const offeredGroups = ratedGroups
    .filter(({ rule }) => rule.result === 'offered')
    .sort((first, second) => getUsefulness(second) - getUsefulness(first));
  await forEachInSlices([...selectedGroups, ...offeredGroups], task, addGroup);
  const headings = [...headingsByOrder.values()].sort(
    (first, second) => first.order - second.order,
  );
  return { groups, headings };
}

/** Prefers groups that span the document, and among them captions, section numbers and emphasis. */
function getUsefulness({ features }: RatedGroup): number {
  const { spread, isCaption, hasSectionNumbers, isLarger, isBold, role } = features;
  return (
    spread *
    (1 +
      3 * Number(isCaption || hasSectionNumbers) +
      Number(isLarger) +
      Number(isBold) +
      Number(role === 'heading'))
  );
}
