import type { Task } from '../Task';
import { findBestMatch, toKeyedTitle } from '../titles/titleMatching';
import { createGroup } from './groups/createGroup';
import { GroupRanks } from './groups/GroupRanks';
import { rateGroups } from './groups/rateGroups';
import { describeGroup, listGroupHeadings } from './groups/toDetectedHeadings';
import type { HeadingGroup } from './groups/types';
import type { DetectedHeadings } from './groupTypes';
import type { DocumentScan, ScannedPage, TextBlock } from './scan/types';
import { isInCapitals, isSentence } from './titleText';

/** Fewer shared characters do not identify a line. */
const MIN_SHARED_LENGTH = 5;
/** Left and right pages may have margins that differ by this much. */
const MAX_INDENT_DIFFERENCE_POINTS = 12;

/** Returns the group of the line that is most similar to `example`, or null if no line is similar. */
export async function findSimilarHeadings(
  scan: DocumentScan,
  example: { pageNumber: number; title: string },
  task: Task,
): Promise<DetectedHeadings | null> {
  const page = scan.pages[example.pageNumber - 1];
  const block = page && findExampleBlock(page, example.title);
  if (!block) return null;

  const ratedGroups = await rateGroups(scan, task);
  const group =
    ratedGroups.find(({ members }) => members.some(({ order }) => order === block.order)) ??
    groupByAppearance(block, scan);
  if (!group) return null;
  return {
    groups: [{ id: group.id, description: describeGroup(group), isSelected: true }],
    headings: listGroupHeadings(group, new GroupRanks(ratedGroups, scan)),
  };
}

/** Prefers a heading that matches `title`, then any block that does, then one that is part of it. */
function findExampleBlock(page: ScannedPage, title: string): TextBlock | undefined {
  const keyedTitle = toKeyedTitle(title);
  const candidates = [...page.blocks, ...page.runningBlocks].map((block) => ({
    ...toKeyedTitle(block.text),
    block,
  }));
  const overlappingCandidates = candidates
    .filter(
      ({ key, wordsKey }) => key.startsWith(keyedTitle.key) || keyedTitle.key.includes(wordsKey),
    )
    .filter(({ wordsKey }) => Math.min(wordsKey.length, keyedTitle.key.length) >= MIN_SHARED_LENGTH)
    .sort((first, second) => second.block.font.sizeRatio - first.block.font.sizeRatio);
  const match =
    findBestMatch(
      keyedTitle,
      candidates.filter(({ block, key }) => block.isHeading || key === keyedTitle.key),
    ) ??
    findBestMatch(keyedTitle, candidates) ??
    overlappingCandidates[0];
  return match?.block;
}

/** Groups the blocks that look like `example`, which detection took for no heading at all. */
function groupByAppearance(example: TextBlock, { pages }: DocumentScan): HeadingGroup | undefined {
  const exampleKey = getTextKey(example);
  const members = pages.flatMap(({ blocks }) =>
    blocks.filter((block) => hasSameLayout(block, example) && getTextKey(block) === exampleKey),
  );
  const identity = {
    id: `similar ${members[0]?.order ?? example.order}`,
    kind: example.numbering ? 'series' : 'style',
    role: example.shape === 'standalone' ? 'heading' : 'runIn',
  } as const;
  return createGroup(identity, members.includes(example) ? members : [example])[0];
}

function hasSameLayout(block: TextBlock, example: TextBlock): boolean {
  const isAligned = example.isCentered
    ? block.isCentered
    : Math.abs(block.left - example.left) <= MAX_INDENT_DIFFERENCE_POINTS;
  return (
    block.font === example.font &&
    block.shape === example.shape &&
    block.isInRow === example.isInRow &&
    (block.isSetApart || !example.isSetApart) &&
    (isAligned || example.font.isEmphasized || example.numbering !== null)
  );
}

/** Plain paragraphs all look alike, so their first word must be equal. Example: "Dear", "Q:". */
function getTextKey({ text, numbering, shape, lineCount }: TextBlock): string {
  if (numbering) return numbering.style;
  if (shape === 'paragraph' && (lineCount > 1 || isSentence(text))) {
    return text.split(' ', 1).join();
  }
  return `${String(isInCapitals(text))} ${String(isSentence(text))}`;
}
