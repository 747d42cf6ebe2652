import type { TextLine, TextSpan } from './types';

/**
 * Returns a line with the text, extent, font and colour of `summary`. The members are listed
 * because a spread that adds members is many times slower without a JIT.
 */
export function createLine(summary: TextSpan, baseline: number, spans: TextSpan[]): TextLine {
  return {
    text: summary.text,
    left: summary.left,
    right: summary.right,
    fontSize: summary.fontSize,
    fontName: summary.fontName,
    isBold: summary.isBold,
    isItalic: summary.isItalic,
    isMonospace: summary.isMonospace,
    color: summary.color,
    baseline,
    destinationTop: undefined,
    headingLevel: undefined,
    spans,
  };
}
