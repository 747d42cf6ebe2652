import { parseNumberWord } from '../../numbering/numberWords';
import { parseNumbering, parsePossibleNumbering } from '../../numbering/parseNumbering';
import { getDivisionKind } from '../../numbering/vocabulary';
import { isSentence, startsNumberedTitle } from '../titleText';
import type { BodyStyle } from './bodyStyle';
import type { TextBlock } from './types';

/** The distance from a label to its title, in the larger of their font sizes. */
const MAX_LABEL_DISTANCE_EMS = 7;
/** A bare number that is much smaller than the title is a footnote mark or a table cell. */
const MIN_BARE_NUMBER_SIZE_RATIO = 0.7;

/** Joins each label of one page, such as "Chapter 3" or "3", to the title that follows it. */
export function joinLabels(pageBlocks: readonly TextBlock[], body: BodyStyle): TextBlock[] {
  const blocks: TextBlock[] = [];
  for (const block of pageBlocks) {
    const label = blocks[blocks.length - 1];
    if (label?.shape === 'standalone' && isLabelOf(label, block, body)) {
      const text = `${label.text} ${block.text}`;
      blocks[blocks.length - 1] = {
        ...label,
        text,
        numbering: label.numbering ?? parsePossibleNumbering(text),
        font:
          block.font.isLarge || block.font.sizeRatio > label.font.sizeRatio
            ? block.font
            : label.font,
        lastBaseline: block.lastBaseline,
        lineCount: label.lineCount + block.lineCount,
        isInRow:
          label.isInRow && block.isInRow && label.baseline < block.baseline - body.font.fontSize,
      };
    } else {
      blocks.push(block);
    }
  }
  return blocks;
}

function isLabelOf(label: TextBlock, title: TextBlock, body: BodyStyle): boolean {
  const { numbering } = label;
  if (numbering && numbering.text.length < label.text.length) return false;
  const fontSize = Math.max(label.font.sizeRatio, title.font.sizeRatio) * body.font.fontSize;
  if (Math.abs(title.baseline - label.lastBaseline) > MAX_LABEL_DISTANCE_EMS * fontSize)
    return false;
  if (title.shape !== 'standalone') return false;
  // A label may be a single word. Example: "Chapter" above "Two", or "Two" above the title.
  if (!numbering) {
    return (
      label.font.isEmphasized &&
      (getDivisionKind(label.text) === 'chapter' || parseNumberWord(label.text) !== null)
    );
  }

  // Another division starts its own heading. Example: "Act I" above "Scene 1".
  if (title.numbering?.text === title.text || startsNumberedTitle(title.text)) return false;
  if (title.text.length < 2) return false;
  const isProminent = title.font.isLarge
    ? title.font.sizeRatio >= label.font.sizeRatio
    : title.font.isBold;
  if (!isProminent && !(title.font === label.font && title.isCentered) && isSentence(title.text))
    return false;
  if (numbering.isNamed) {
    const isDivision = parseNumbering(label.text) !== null;
    if (!isDivision)
      return title.font.sizeRatio > label.font.sizeRatio || (title.isCentered && label.isCentered);
    return (
      title.font.isEmphasized || title.font === label.font || (title.isCentered && label.isCentered)
    );
  }
  // A letter in another font heads a part of an index. Example: "A" above "Anchor".
  if (numbering.style === 'A' && label.font !== title.font && !title.font.isLarge) return false;
  return label.font.sizeRatio >= MIN_BARE_NUMBER_SIZE_RATIO * title.font.sizeRatio;
}
