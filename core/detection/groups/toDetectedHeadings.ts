import type { Numbering } from '../../numbering/parseNumbering';
import { normalizeTitle } from '../../outline/normalizeTitle';
import type { DetectedHeading, GroupDescription } from '../groupTypes';
import { ORDERS_PER_PAGE } from '../scan/readPageBlocks';
import type { Font, ListedHeading } from '../scan/types';
import type { GroupRanks } from './GroupRanks';
import type { HeadingGroup } from './types';

export const CONTENTS_GROUP_ID = 'contents';
/** Separates contents entries that have no block, without reaching the next block's `order`. */
const UNLOCATED_ORDER_STEP = 1e-5;

export function listContentsHeadings(contents: readonly ListedHeading[]): DetectedHeading[] {
  let order = 0;
  return contents.map(({ level, title, printedPage, pageNumber, block }) => {
    const pageStartOrder = (pageNumber ?? 0) * ORDERS_PER_PAGE - 0.5;
    order = block?.order ?? Math.max(order, pageStartOrder) + UNLOCATED_ORDER_STEP;
    return {
      order,
      groupId: CONTENTS_GROUP_ID,
      rank: level,
      title: formatTitle(title),
      pageNumber,
      destinationTop: block?.destinationTop,
      printedPage,
      isTitleOnPage: block !== null,
    };
  });
}

export function listGroupHeadings(group: HeadingGroup, ranks: GroupRanks): DetectedHeading[] {
  const memberRanks = ranks.getMemberRanks(group);
  return group.members.map(({ order, text, pageNumber, destinationTop }, index) => ({
    order,
    groupId: group.id,
    rank: memberRanks[index] ?? 1,
    title: formatTitle(text),
    pageNumber,
    destinationTop,
    printedPage: null,
    isTitleOnPage: true,
  }));
}

export function describeGroup(group: HeadingGroup): GroupDescription {
  const { kind, numbering, font, isUpperCase, isCentered } = group;
  if (numbering) return { kind: 'series', pattern: getPattern(numbering) };
  if (kind === 'slideTitles') return { kind: 'pageTitles' };
  if (kind !== 'style' && kind !== 'series') return { kind };
  return {
    kind: 'style',
    size: getSizeName(font),
    isBold: font.isBold,
    isItalic: font.isItalic,
    isUpperCase,
    isCentered,
  };
}

/** A run of underscores is a drawn rule. Example: "1 ____ Tides". */
function formatTitle(text: string): string {
  return normalizeTitle(text.replace(/ _{3,}/g, ''));
}

function getPattern({ text, counter, style, isNamed }: Numbering): string {
  if (!isNamed) return style;
  const counterIndex = text.search(new RegExp(`(?<![A-Za-z])${counter}(?![A-Za-z])`));
  const suffix = text.slice(counterIndex + counter.length).replace(/^[\d.:-]+$/, '');
  return `${text.slice(0, counterIndex)}…${suffix}`;
}

function getSizeName({ isLarge, isLarger }: Font): 'large' | 'medium' | 'small' {
  if (isLarge) return 'large';
  return isLarger ? 'medium' : 'small';
}
