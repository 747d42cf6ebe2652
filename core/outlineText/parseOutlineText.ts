import { UserFacingError } from '../errors';
import { parseList } from './list/parseList';
import { checkEntryCount, checkTextSize } from './outlineTextLimits';
import { parseBookmarkFile } from './parseBookmarkFile';
import { parseTable } from './table/parseTable';
import type { ParsedOutline, SourceLine } from './types';

const LINE_BREAKS = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const LEADING_BYTE_ORDER_MARKS = /^\uFEFF+/gm;
/** A blank line, a Markdown code fence, or the "sep=;" with which a spreadsheet names its delimiter. */
const EMPTY_LINE = /^(?:```\w*|sep=.)?\s*$/;

/** The start of each structured format whose lines would otherwise be taken for titles. */
const MARKUP_STARTS = {
  JSON: /^[[\s]*\{\s*"[^"\n]*"\s*:|^\[\s*(?:\[\s*)?(?:"[^"\n]*"\s*,|\d+\s*,\s*["'])|^(?:\[\]|\{\})$/,
  'XML or HTML': /^<(?:\?xml|!doctype|[a-z][\w:-]*(?:\s[^<>]*)?>\s*<)/i,
};
const MARKUP_SAMPLE_LINE_COUNT = 5;
const MARKUP_SAMPLE_LINE_LENGTH = 200;

/** A number, a title that wraps once and a page. More lines cannot be within the entry limit. */
const MAX_LINES_PER_ENTRY = 4;

/**
 * Reads a contents list in any supported form. Throws a `UserFacingError` if the text has no
 * entries, is ambiguous or exceeds a limit.
 */
export function parseOutlineText(text: string): ParsedOutline {
  checkTextSize(text);
  const lines = splitLines(text);
  checkEntryCount(lines.length / MAX_LINES_PER_ENTRY);

  checkIsNotMarkup(lines);

  const outline = parseBookmarkFile(lines) ?? parseTable(lines) ?? parseList(lines);
  checkEntryCount(outline.entries.length);
  if (outline.entries.length === 0) {
    throw new UserFacingError(
      'No bookmarks found in this text',
      'Put each title on its own line, followed by its page number.',
    );
  }
  return outline;
}

function checkIsNotMarkup(lines: readonly SourceLine[]): void {
  const sample = lines
    .slice(0, MARKUP_SAMPLE_LINE_COUNT)
    .map((line) => line.text.slice(0, MARKUP_SAMPLE_LINE_LENGTH).trim())
    .join('\n');
  const [formatName] = Object.entries(MARKUP_STARTS).find(([, start]) => start.test(sample)) ?? [];
  if (formatName === undefined) return;
  throw new UserFacingError(
    `This text is ${formatName}, not a contents list`,
    'Use CSV, or put each title on its own line, followed by its page number.',
  );
}

function splitLines(text: string): SourceLine[] {
  const lineTexts = text
    .replace(LINE_BREAKS, '\n')
    .replace(LEADING_BYTE_ORDER_MARKS, '')
    .split('\n');
  const lines: SourceLine[] = [];
  lineTexts.forEach((lineText, index) => {
    if (!EMPTY_LINE.test(lineText)) lines.push({ lineNumber: index + 1, text: lineText });
  });
  return lines;
}
