import { checkTextSize } from '@/core/outlineText/outlineTextLimits';
import { parseOutlineText } from '@/core/outlineText/parseOutlineText';
import type { ParsedOutline } from '@/core/outlineText/types';
import { LIST_INDENT, LIST_LEADER } from '@/core/proposal/formatPageLines';

/** Starts `addedText` on a new line. Throws if the result exceeds the size limit. */
export function appendText(text: string, addedText: string): string {
  const combinedText =
    text === '' || text.endsWith('\n') ? text + addedText : `${text}\n${addedText}`;
  checkTextSize(combinedText);
  return combinedText;
}

/**
 * Appends a complete list. If the two texts would be misread together, as typed lines followed by
 * a CSV are, both are rewritten as plain lines.
 */
export function appendList(text: string, addedText: string): string {
  const combinedText = appendText(text, addedText);
  const [list, addedList] = [parseOrNull(text), parseOrNull(addedText)];
  if (list === null || addedList === null) return combinedText;

  const entries = [...list.entries, ...addedList.entries];
  const combinedEntries = parseOrNull(combinedText)?.entries ?? [];
  const isReadAlike =
    combinedEntries.length === entries.length &&
    entries.every(({ title }, index) => title === combinedEntries[index]?.title);
  return isReadAlike ? combinedText : appendText(formatLines(list), formatLines(addedList));
}

/** Returns null for a text that `parseOutlineText` refuses. */
export function parseOrNull(text: string): ParsedOutline | null {
  try {
    return parseOutlineText(text);
  } catch {
    return null;
  }
}

function formatLines({ entries }: ParsedOutline): string {
  return entries
    .map(({ level, title, printedPage }) => {
      const line = LIST_INDENT.repeat(level - 1) + title;
      return printedPage === null ? line : `${line}${LIST_LEADER}${printedPage}`;
    })
    .join('\n');
}
