import { type Numbering, parsePossibleNumbering } from '../../numbering/parseNumbering';
import type { TextLine } from '../../pdf/text/types';
import { joinWrappedText } from '../../titles/joinWrappedText';
import { hasLetter, mayStartWithNumbering } from '../titleText';
import type { FontTable } from './FontTable';
import type { LineGroup } from './groupLines';
import type { TextBlock } from './types';

/** Words in title case, up to a full stop and then a dash, a sentence or the end of the line. */
const PLAIN_TITLE =
  /^[ —–-]*\p{Lu}[^ .,]{2,}(?: (?:\p{Ll}{1,4}|[^ .\p{Ll}][^ .]*))*(?= ?\.\s?[-—]|\. [\p{Lu}(]|\.$)/u;
/** The full stop after a title, and the number of the first subsection: ". (1)". */
const TITLE_END = /(?<=\p{L})\.( \(\w+\).*)?$/u;

type RunIn = Pick<TextBlock, 'text' | 'numbering' | 'font' | 'isHeading'>;

/** Reads the emphasized words or the number that a paragraph starts with. Example: "2.1. Aims. We…". */
export function readRunIn({ firstLine, lines, font }: LineGroup, fonts: FontTable): RunIn | null {
  const { text } = firstLine;
  const numbering = mayStartWithNumbering(text) ? parsePossibleNumbering(text) : null;
  const lastTitleSpan =
    firstLine.spans.length > 1 && firstLine.spans[findBodySpanIndex(firstLine, fonts) - 1];
  const titleFont = lastTitleSpan ? fonts.getLeadingFont(firstLine) : font;
  if (lastTitleSpan && titleFont.isEmphasized) {
    const title = text.slice(0, text.indexOf(lastTitleSpan.text) + lastTitleSpan.text.length);
    const isHeading = hasLetter(title) && numbering?.text !== title;
    if (isHeading) {
      return { text: title.replace(TITLE_END, ''), numbering, font: titleFont, isHeading };
    }
  }
  if (!numbering) return null;
  // A named division on one line is whole. Example: "SCENE I. Rome. A street."
  const title = lines.length > 1 || !numbering.isNamed ? findPlainTitle(numbering, lines) : null;
  return { text: title ?? text, numbering, font: titleFont, isHeading: title !== null };
}

/** Returns the index of the first span with a word in the body's font, or in regular after bold. */
export function findBodySpanIndex({ spans }: TextLine, fonts: FontTable): number {
  const startsBold = spans[0]?.isBold === true;
  return spans.findIndex((span) => {
    const font = fonts.getFont(span);
    const isPlain = !font.isEmphasized || (startsBold && !span.isBold && !span.isItalic);
    return isPlain && !font.isCode && hasLetter(span.text);
  });
}

function findPlainTitle(numbering: Numbering, lines: readonly TextLine[]): string | null {
  const text = lines
    .slice(0, 2)
    .map((line) => line.text)
    .reduce(joinWrappedText);
  const words = PLAIN_TITLE.exec(text.slice(numbering.text.length))?.[0];
  return words === undefined ? null : numbering.text + words;
}
