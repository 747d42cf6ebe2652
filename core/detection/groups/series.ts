import { getFraction, groupBy, isMajority } from '../../collections';
import type { Numbering } from '../../numbering/parseNumbering';
import { isFirstNumber, isNextNumber } from '../../numbering/relations';
import { resolveLetters } from '../../numbering/resolveNumberings';
import type { TextBlock } from '../scan/types';
import { getTitleWords, isCaption, isInCapitals, isSectionNumber } from '../titleText';
import { createGroup } from './createGroup';
import type { BlockRole, HeadingGroup } from './types';

/** Up to this many other numbers may stand between two consecutive members of a series. */
const MAX_SKIPPED_COUNT = 3;
/** If this fraction of the numbers are consecutive, the others belong to the series too. */
const MIN_CONSECUTIVE_FRACTION = 0.8;

/** Returns the counter series among `blocks`, which share a font and a role. */
export function groupBySeries(
  id: string,
  role: BlockRole,
  blocks: readonly TextBlock[],
): HeadingGroup[] {
  const numberedBlocks = blocks.filter((block) => block.numbering !== null);
  const numberings = resolveLetters(numberedBlocks.map((block) => block.numbering));
  const resolvedBlocks = numberedBlocks.map((block, index) =>
    numberings[index] === block.numbering
      ? block
      : { ...block, numbering: numberings[index] ?? null },
  );
  return [...groupBy(resolvedBlocks, getSeriesKey)].flatMap(([key, peers]) => {
    const consecutiveBlocks = findConsecutiveBlocks(peers);
    const isComplete = consecutiveBlocks.size >= MIN_CONSECUTIVE_FRACTION * peers.length;
    const members = peers.filter(
      (block) =>
        consecutiveBlocks.has(block) ||
        (role === 'heading' && block.numbering?.isNamed === true && hasSectionNumber(block)) ||
        (standsOut(block) && (isComplete || hasSectionNumber(block) || isCaption(block.text))),
    );
    return createGroup({ id: `${id} ${key}`, kind: 'series', role }, members);
  });
}

/**
 * Merges a series into a larger one of the same numbering style if most of its members fill gaps
 * there. Example: the one chapter whose title is set in a smaller size.
 */
export function mergeSplitSeries(series: readonly HeadingGroup[]): HeadingGroup[] {
  return [...groupBy(series, (group) => group.numbering?.style).values()].flatMap((groups) => {
    const [main, ...others] = groups.sort(
      (first, second) => second.members.length - first.members.length,
    );
    if (!main) return [];
    if (groups.every(isCaptionGroup)) return createGroup(main, listCaptions(groups));
    const parts = others.filter((other) => fillsGaps(other.members, main.members));
    if (parts.length === 0) return groups;
    const members = [main, ...parts]
      .flatMap((group) => group.members)
      .sort((first, second) => first.order - second.order);
    return [...createGroup(main, members), ...others.filter((other) => !parts.includes(other))];
  });
}

/** A prominent label that opens its page is a division, not a caption. Example: "EXHIBIT 3". */
export function isCaptionGroup({
  numbering,
  startsPages,
  isUpperCase,
  font,
}: HeadingGroup): boolean {
  const isDivision = startsPages && (isUpperCase || font.isLarge);
  return numbering !== null && isCaption(numbering.text) && !isDivision;
}

/**
 * Captions are one group in any font. A paragraph that starts with the label of a standalone caption,
 * or goes on in lower case, is only a reference. Example: "Figure 2 shows".
 */
function listCaptions(groups: readonly HeadingGroup[]): TextBlock[] {
  const blocks = groups.flatMap((group) => group.members);
  const getNumber = ({ numbering }: TextBlock): string => numbering?.counters.join() ?? '';
  const standaloneNumbers = new Set(
    blocks.filter(({ shape }) => shape === 'standalone').map(getNumber),
  );
  const isReference = (block: TextBlock): boolean =>
    block.shape !== 'standalone' &&
    (standaloneNumbers.has(getNumber(block)) || /^\p{Ll}/u.test(getTitleWords(block)));
  return blocks
    .filter((block) => !isReference(block))
    .sort((first, second) => first.order - second.order);
}

/** A block fills a gap if it continues a neighbour in `series`, and those are not consecutive. */
function fillsGaps(blocks: readonly TextBlock[], series: readonly TextBlock[]): boolean {
  const areConsecutive = (earlier?: TextBlock, later?: TextBlock): boolean =>
    Boolean(
      earlier?.numbering && later?.numbering && isNextNumber(earlier.numbering, later.numbering),
    );
  let index = 0;
  return isMajority(blocks, (block) => {
    while ((series[index]?.order ?? Infinity) < block.order) index += 1;
    const [previous, next] = [series[index - 1], series[index]];
    return (
      !areConsecutive(previous, next) &&
      (areConsecutive(previous, block) || areConsecutive(block, next))
    );
  });
}

/** Returns those of `blocks`, which share a numbering style, that have a predecessor or a successor. */
function findConsecutiveBlocks(blocks: readonly TextBlock[]): Set<TextBlock> {
  const consecutiveBlocks = new Set<TextBlock>();
  blocks.forEach((block, index) => {
    const { numbering } = block;
    if (!numbering) return;
    // A first subsection needs no successor. Example: "3.1" before "4.1".
    if (numbering.counters.length > 1 && isFirstNumber(numbering)) consecutiveBlocks.add(block);
    const predecessor = blocks
      .slice(Math.max(index - MAX_SKIPPED_COUNT - 1, 0), index)
      .findLast((other) => other.numbering && continuesSeries(other.numbering, numbering));
    if (predecessor) consecutiveBlocks.add(predecessor).add(block);
  });
  return consecutiveBlocks;
}

/** Returns the fraction of `members` that start the series or continue it from the previous one. */
export function getCompleteness(members: readonly TextBlock[]): number {
  return getFraction(members, ({ numbering }, index) => {
    const previous = members[index - 1]?.numbering;
    return (
      numbering !== null &&
      (!previous || isFirstNumber(numbering) || continuesSeries(previous, numbering))
    );
  });
}

export function hasSectionNumber({ numbering }: { numbering: Numbering | null }): boolean {
  return numbering !== null && isSectionNumber(numbering);
}

/** In plain text, "1. SCOPE" and the list item "1. Open the lid" are different series. */
function getSeriesKey(block: TextBlock): string {
  const isPlainCounter = !block.font.isEmphasized && !hasSectionNumber(block);
  return `${block.numbering?.style ?? ''}${isPlainCounter && isInCapitals(block.text) ? ' capitals' : ''}`;
}

function standsOut(block: TextBlock): boolean {
  return (
    block.isHeading && (block.font.isEmphasized || block.isCentered || isInCapitals(block.text))
  );
}

/** A series may also jump to the next hundred. Example: "SEC. 201" after "SEC. 108" in a bill. */
function continuesSeries(earlier: Numbering, later: Numbering): boolean {
  const value = later.counters[0] ?? 0;
  return isNextNumber(earlier, later) || (value % 100 === 1 && value > (earlier.counters[0] ?? 0));
}
