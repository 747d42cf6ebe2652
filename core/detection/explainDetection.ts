import type { Task } from '../Task';
import type { GroupFeatures } from './groups/features';
import { GroupRanks } from './groups/GroupRanks';
import { rateGroups } from './groups/rateGroups';
import type { Rule } from './groups/rules';
import type { DocumentScan } from './scan/types';

const EXAMPLE_COUNT = 3;

interface GroupExplanation {
  id: string;
  examples: string[];
  rule: string;
  result: Rule['result'];
  rank: number;
  features: GroupFeatures;
}

/** Returns each group's features and deciding rule, in the order of the decisions. */
export async function explainDetection(
  scan: DocumentScan,
  task: Task,
): Promise<GroupExplanation[]> {
  const groups = await rateGroups(scan, task);
  const ranks = new GroupRanks(groups, scan);
  return groups.map((group) => ({
    id: group.id,
    examples: group.members
      .slice(0, EXAMPLE_COUNT)
      .map(({ text, pageNumber }) => `${text} @${pageNumber}`),
    rule: group.rule.name,
    result: group.rule.result,
    rank: ranks.getRank(group),
    features: group.features,
  }));
}
