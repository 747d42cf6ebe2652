import { parseNumbering } from '../../numbering/parseNumbering';
import { hasLetter } from '../titleText';
import type { TextBlock } from './buildTextBlocks';

const CLOSING_PUNCTUATION = /\s*[.:]$/;

/** Returns the bold, numbered title that starts a paragraph, as in "2.1. Title. The text…". */
export function findRunInHeading({ firstLine }: TextBlock): TextBlock | null {
  const textIndex = firstLine.spans.findIndex(
    (span) => !span.isBold && !span.isMonospace && hasLetter(span.text),
  );
  if (textIndex < 1 || parseNumbering(firstLine.text)?.kind !== 'decimal') return null;

  const spans = firstLine.spans.slice(0, textIndex);
  const font = spans.findLast((span) => hasLetter(span.text));
  if (!font || !CLOSING_PUNCTUATION.test(font.text)) return null;
  const titleEnd = firstLine.text.indexOf(font.text) + font.text.length;
  const text = firstLine.text.slice(0, titleEnd).replace(CLOSING_PUNCTUATION, '');
  const line = { ...firstLine, text, spans, right: font.right };
  return { lines: [line], firstLine: line, lastLine: line, font };
}
