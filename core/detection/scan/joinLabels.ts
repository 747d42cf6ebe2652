import { parseNumberWord } from '../../numbering/numberWords';
import { parsePossibleNumbering } from '../../numbering/parseNumbering';
import { getDivisionKind } from '../../numbering/vocabulary';
import { isSectionNumber, isSentence, startsNumberedTitle } from '../titleText';
import type { BodyStyle } from './bodyStyle';
import type { TextBlock } from './types';

/** The distance from a label to its title, in the larger of their font sizes. */
const MAX_LABEL_DISTANCE_EMS = 7;
const MAX_LABEL_LENGTH = 30;
/** A bare number that is much smaller than the title is a footnote mark or a table cell. */
const MIN_BARE_NUMBER_SIZE_RATIO = 0.7;

/** Joins each label of one page, such as "Chapter 3" or "3", to the title that follows it. */
export function joinLabels(pageBlocks: readonly TextBlock[], body: BodyStyle): TextBlock[] {
  const blocks: TextBlock[] = [];
  for (const block of pageBlocks) {
    const label = blocks[blocks.length - 1];
    if (
      label?.shape === 'standalone' &&
      block.shape === 'standalone' &&
      isLabelOf(label, block, body)
    ) {
      blocks[blocks.length - 1] = joinBlocks(label, block, body);
    } else {
      blocks.push(block);
    }
  }
  return blocks;
}

function joinBlocks(label: TextBlock, title: TextBlock, body: BodyStyle): TextBlock {
  const text = `${label.text} ${title.text}`;
  const isAbove = label.baseline < title.baseline - body.font.fontSize;
  return {
    ...label,
    text,
    numbering: label.numbering ?? parsePossibleNumbering(text),
    font: title.font.isLarge || compareFonts(title, label) > 0 ? title.font : label.font,
    lastBaseline: title.lastBaseline,
    lineCount: label.lineCount + title.lineCount,
    isInRow: label.isInRow && title.isInRow && isAbove,
  };
}

function isLabelOf(label: TextBlock, title: TextBlock, body: BodyStyle): boolean {
  if (!isLabel(label) || title.text.length < 2 || /^[[(]/.test(title.text)) return false;
  const fontSize = Math.max(label.font.sizeRatio, title.font.sizeRatio) * body.font.fontSize;
  if (Math.abs(title.baseline - label.lastBaseline) > MAX_LABEL_DISTANCE_EMS * fontSize) {
    return false;
  }

  const { numbering } = label;
  // Another division starts its own heading. Example: "Act I" above "Scene 1".
  if (startsNumberedTitle(title.text) || (numbering && title.numbering?.text === title.text)) {
    return false;
  }
  // A less prominent sentence is text. Example: a stage direction below "Scene 1".
  const areCentered = title.isCentered && label.isCentered;
  const isProminent = title.font.isLarge ? compareFonts(title, label) >= 0 : title.font.isBold;
  if (!isProminent && !(areCentered && title.font === label.font) && isSentence(title.text)) {
    return false;
  }

  if (!numbering || (numbering.isNamed && isSectionNumber(numbering))) {
    return title.font.isEmphasized || title.font === label.font || areCentered;
  }
  // An unknown word may be a title itself. Example: "Windows 10" above a smaller "Setup".
  if (numbering.isNamed) return compareFonts(title, label) > 0 || areCentered;
  // A letter in another font heads a part of an index. Example: "A" above "Anchor".
  if (numbering.style === 'A' && label.font !== title.font && !title.font.isLarge) return false;
  return label.font.sizeRatio >= MIN_BARE_NUMBER_SIZE_RATIO * title.font.sizeRatio;
}

/** A prominent label may lack a known counter. Examples: "Appendix", "Two", "Birinci Bölüm". */
function isLabel({ text, numbering, font, isCentered }: TextBlock): boolean {
  if (numbering) return numbering.text === text;
  if (text.length > MAX_LABEL_LENGTH || !(font.isLarger || isCentered)) return false;
  const kind = getDivisionKind(text.slice(text.lastIndexOf(' ') + 1));
  return (
    kind === 'chapter' || (kind === 'appendix' && isCentered) || parseNumberWord(text) !== null
  );
}

/** Returns a positive number if `first` is larger, or is the bold one of two in the same size. */
export function compareFonts({ font: first }: TextBlock, { font: second }: TextBlock): number {
  return first.sizeRatio - second.sizeRatio || Number(first.isBold) - Number(second.isBold);
}
