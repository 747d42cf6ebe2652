import { isFirstNumber } from '../../numbering/relations';
import type { DocumentScan, TextBlock } from '../scan/types';
import {
  getTitleWords,
  hasDotLeader,
  hasWholeWords,
  isCaption,
  isFrontOrBackMatter,
  isReadable,
} from '../titleText';
import { hasSectionNumber } from './series';
import type { BlockRole } from './types';

/** A standalone block with its neighbours on the page. */
interface BlockContext {
  block: TextBlock;
  getNeighbour: (offset: number) => TextBlock | undefined;
  scan: Pick<DocumentScan, 'isOcr' | 'lastCoverPage'>;
}

const MAX_UNNUMBERED_LINE_COUNT = 4;
/** A line of running text has more characters than this, unlike a label in a figure. */
const MIN_PROSE_LENGTH = 30;
/** Leaves room for two subheadings between a heading and its text. */
const TEXT_OFFSETS = [1, 2, 3];
/** A heading of a scan has a paragraph soon after it or, if it is numbered, just before it. */
const PROSE_OFFSETS = { after: [1, 2, 3, 4, 5, 6], before: [-1, -2, -3] };

const BULLET_OR_BYLINE = /^(?:[•◦▪■●○‣▶►❖–—*\uf000-\uf8ff-]|by)\s/i;
const OPEN_CLAUSE = /^[a-z].* |[,;，；、]$/;
const NO_TITLE_START = /^(?:[a-z]|[\d.]+ \d)/;
const UPPER_CASE_LABEL = /^[A-Z]{3}/;

/** A standalone block that matches one of these is a fragment of other content, and no heading. */
const FRAGMENT_TESTS = [
  isTableCell,
  isListItem,
  isPartOfText,
  isCoverLine,
  isFigureText,
  isTitleLine,
];

/** Returns the role of the block at `index` of a page's `blocks`, or null if it cannot be a title. */
export function getBlockRole(
  blocks: readonly TextBlock[],
  index: number,
  scan: BlockContext['scan'],
): BlockRole | null {
  const block = blocks[index];
  if (block === undefined || block.shape === 'paragraph') return null;
  if (block.shape === 'runIn') {
    if (hasDotLeader(block.text)) return null;
    // A section number with a title, or in capitals, is no reference. Example: "SCENE I. A street."
    const isTitled =
      block.isHeading ||
      (block.lineCount === 1 && UPPER_CASE_LABEL.test(block.text) && !block.font.isEmphasized);
    return isTitled && hasSectionNumber(block) ? 'heading' : 'runIn';
  }
  const context = { block, scan, getNeighbour: (offset: number) => blocks[index + offset] };
  return FRAGMENT_TESTS.some((isFragment) => isFragment(context)) ? null : 'heading';
}

/** Whether running text follows within the next few blocks. */
export function hasTextBelow(getNeighbour: BlockContext['getNeighbour']): boolean {
  return TEXT_OFFSETS.some((offset) => {
    const other = getNeighbour(offset);
    if (other === undefined || other.shape === 'standalone') return false;
    return other.text.length * Math.min(other.lineCount, 2) > MIN_PROSE_LENGTH;
  });
}

/** Small text with other text beside it, or a lone number such as "3.1", is a table cell. */
function isTableCell({ block, scan }: BlockContext): boolean {
  if (block.font.isLarge) return false;
  if (block.numbering?.kind === 'decimal' && block.numbering.text === block.text) return true;
  return block.isInRow && !(scan.isOcr && block.numbering);
}

/** A bullet, or three blocks in a row with one numbering style, is a list. Example: "1.", "2.", "3.". */
function isListItem({ block, getNeighbour }: BlockContext): boolean {
  const { numbering, font } = block;
  if (!numbering || font.isLarge) return BULLET_OR_BYLINE.test(block.text);
  function isPeer(offset: number): boolean {
    const other = getNeighbour(offset);
    return other?.font === font && other.numbering?.style === numbering?.style;
  }
  return isPeer(-1) ? isPeer(-2) || isPeer(1) : isPeer(1) && isPeer(2);
}

/** Unnumbered text that is long, has no space above or is an open clause belongs to a paragraph. */
function isPartOfText({ block }: BlockContext): boolean {
  if (block.numbering) return false;
  if (block.lineCount > MAX_UNNUMBERED_LINE_COUNT) return true;
  if (block.font.isLarge) return false;
  const isSetApart = block.isSetApart || block.isCentered || block.startsPage;
  return !isSetApart || OPEN_CLAUSE.test(block.text) || isCaption(block.text);
}

/** On a cover, a line without text below it is the title or an author, unless it is "Contents". */
function isCoverLine({ block, getNeighbour, scan }: BlockContext): boolean {
  if (block.pageNumber > scan.lastCoverPage) return false;
  if (block.numbering && isFirstNumber(block.numbering)) return false;
  const next = getNeighbour(1);
  const hasText = next !== undefined && next.shape !== 'standalone' && hasTextBelow(getNeighbour);
  return !hasText && !isFrontOrBackMatter(block.text);
}

/** Plain or OCR text that is not made of words, or OCR text far from any prose, labels a figure. */
function isFigureText({ block, getNeighbour, scan }: BlockContext): boolean {
  if ((block.font.isEmphasized && !scan.isOcr) || block.numbering?.isNamed) return false;
  const words = getTitleWords(block);
  if (words === '') {
    return block.numbering?.kind === 'decimal' || (!block.isCentered && !block.isSetApart);
  }
  if (!isReadable(words) || NO_TITLE_START.test(words)) return true;
  if (!scan.isOcr || isFrontOrBackMatter(block.text)) return false;
  if (!block.numbering && !hasWholeWords(words)) return true;
  const offsets = [...PROSE_OFFSETS.after, ...(block.numbering ? PROSE_OFFSETS.before : [])];
  return !offsets
    .map(getNeighbour)
    .some(
      (other) =>
        other &&
        other.lineCount > 1 &&
        other.text.length > MIN_PROSE_LENGTH &&
        other.shape !== 'standalone' &&
        !isCaption(other.text) &&
        isReadable(other.text),
    );
}

/** In a scan, a centred line above two more is part of the document's title or of a table's. */
function isTitleLine({ block, getNeighbour, scan }: BlockContext): boolean {
  if (!scan.isOcr || block.numbering || isFrontOrBackMatter(block.text)) return false;
  return [0, 1, 2]
    .map(getNeighbour)
    .every((other) => other?.isCentered && !other.isInRow && isReadable(other.text));
}
