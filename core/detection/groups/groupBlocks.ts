import { appendToGroup, forEachInSlices, getFraction, groupBy } from '../../collections';
import { isContentsHeading, toTermKey } from '../../numbering/vocabulary';
import type { Task } from '../../Task';
import type { DocumentScan, TextBlock } from '../scan/types';
import {
  hasLetter,
  isFrontOrBackMatter,
  isInCapitals,
  isTitleCase,
  startsLikeTitle,
} from '../titleText';
import { getBlockRole } from './blockRoles';
import { createGroup, MIN_GROUP_SIZE } from './createGroup';
import { groupHeaderChanges } from './groupHeaderChanges';
import { groupSlideTitles } from './groupSlideTitles';
import { LIMITS } from './ruleConditions';
import { groupBySeries, hasSectionNumber, mergeSplitSeries } from './series';
import type { BlockRole, HeadingGroup } from './types';

/** A title that occurs this often is a field name, and has its own group. Example: "Synopsis". */
const MIN_FIELD_NAME_COUNT = 20;
/** Large titles in capitals are a level of their own from this fraction on, and otherwise acronyms. */
const MIN_CAPITALS_FRACTION = 0.2;

/**
 * Puts each block that could be a heading into its counter series, or else into its style. The
 * groups by position (slides, running headers, front and back matter) overlap those.
 */
export async function groupBlocks(scan: DocumentScan, task: Task): Promise<HeadingGroup[]> {
  const blocksByRole = new Map<BlockRole, TextBlock[]>();
  await forEachInSlices(scan.pages, task, ({ blocks }) =>
    blocks.forEach((block, index) => {
      const role = getBlockRole(blocks, index, scan);
      if (role !== null) appendToGroup(blocksByRole, role, block);
    }),
  );

  const groups = scan.isSlideDeck ? groupSlideTitles(scan.pages) : groupHeaderChanges(scan);
  const allSeries: HeadingGroup[] = [];
  // OCR may give each chapter title another size, so there a section number alone decides.
  const getFontKey = (block: TextBlock): string =>
    scan.isOcr && hasSectionNumber(block) ? 'ocr' : String(block.font.id);
  for (const [role, blocks] of blocksByRole) {
    await forEachInSlices([...groupBy(blocks, getFontKey)], task, ([fontKey, fontBlocks]) => {
      const id = `${role} ${fontKey}`;
      const newBlocks = removeContinuations(fontBlocks);
      const series = groupBySeries(id, role, newBlocks);
      const seriesOrders = new Set(
        series.flatMap(({ members }) => members.map(({ order }) => order)),
      );
      const otherBlocks = newBlocks.filter(
        ({ isHeading, order, text }) =>
          isHeading && !seriesOrders.has(order) && text.length > 1 && hasLetter(text),
      );
      allSeries.push(...series);
      groups.push(...groupByStyle(id, role, otherBlocks));
    });
  }
  return [
    ...poolPageTitles(groups),
    ...mergeSplitSeries(allSeries),
    ...groupBookMatter(blocksByRole.get('heading') ?? [], scan),
  ];
}

/** Pools the rare styles of large page titles. Example: titles that are each scaled to fit the page. */
function poolPageTitles(groups: readonly HeadingGroup[]): HeadingGroup[] {
  const isRareTitleStyle = ({ kind, members, font }: HeadingGroup): boolean =>
    kind === 'style' &&
    members.length < MIN_GROUP_SIZE &&
    font.sizeRatio > LIMITS.mainTitleSizeRatio &&
    members.every((member) => member.startsPage && !isFrontOrBackMatter(member.text));
  const members = groups
    .filter(isRareTitleStyle)
    .flatMap((group) => group.members)
    .sort((first, second) => first.order - second.order);
  if (members.length < MIN_GROUP_SIZE) return [...groups];
  const pool = createGroup({ id: 'pageTitles', kind: 'style', role: 'heading' }, members);
  return [...groups.filter((group) => !isRareTitleStyle(group)), ...pool];
}

function groupByStyle(id: string, role: BlockRole, blocks: readonly TextBlock[]): HeadingGroup[] {
  const blocksByText = groupBy(blocks, (block) => block.text);
  const capitalsFraction = getFraction(blocks, (block) => isInCapitals(block.text));
  const hasMixedCase = Math.min(capitalsFraction, 1 - capitalsFraction) > MIN_CAPITALS_FRACTION;

  /** Near the body's size, capitals, centring and the first letter tell the levels apart. */
  function getStyleKey(block: TextBlock): string {
    const { text, font } = block;
    return (
      ((blocksByText.get(text)?.length ?? 0) >= MIN_FIELD_NAME_COUNT ? ' field' : '') +
      ((hasMixedCase || !font.isLarge) && isInCapitals(text) ? ' capitals' : '') +
      (!font.isLarge && block.isCentered ? ' centered' : '') +
      (isWrittenAsTitle(block) ? '' : ' text')
    );
  }
  return [...groupBy(blocks, getStyleKey)].flatMap(([key, members]) =>
    createGroup({ id: id + key, kind: 'style', role }, members),
  );
}

/** At the body's size, a title starts with a capital. In the body's font, it is in title case. */
export function isWrittenAsTitle({ font, text, headingLevel }: TextBlock): boolean {
  if (font.isLarger) return true;
  return font.isEmphasized || headingLevel !== undefined
    ? startsLikeTitle(text)
    : isTitleCase(text);
}

/** Groups titles such as "Preface" and "Index" that stand out, and that chapters do not repeat. */
function groupBookMatter(headings: readonly TextBlock[], { isOcr }: DocumentScan): HeadingGroup[] {
  const candidates = headings.filter(({ font, text, isCentered, startsPage, isSetApart }) => {
    if (!isFrontOrBackMatter(text)) return false;
    if (isOcr) return isSetApart;
    return isInCapitals(text)
      ? startsPage || isCentered
      : startsPage && (font.isLarge || font.isBold || isCentered);
  });
  const members = [...groupBy(candidates, (block) => toTermKey(block.text))].flatMap(
    ([key, blocks]) =>
      blocks.length < MIN_GROUP_SIZE || isContentsHeading(key) ? blocks.slice(0, 1) : [],
  );
  return createGroup({ id: 'bookMatter', kind: 'bookMatter', role: 'heading' }, members);
}

/** A title that repeats in the same position on the next page only continues its section. */
function removeContinuations(blocks: readonly TextBlock[]): TextBlock[] {
  return blocks.filter((block, index) => {
    const previous = blocks[index - 1];
    const isRepeated =
      previous?.text === block.text && previous.pageNumber === block.pageNumber - 1;
    return !isRepeated || Math.abs(previous.baseline - block.baseline) >= 1;
  });
}
