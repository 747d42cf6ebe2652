import { LIST_INDENT } from '@/core/proposal/formatPageLines';

const FIRST_INDENT = /^(?:\t| {1,4})(?=\S)/m;

export interface TextSelection {
  start: number;
  end: number;
}

interface EditedText {
  text: string;
  selection: TextSelection;
}

/** Indents the lines that `selection` touches, by the indent that `text` already uses. */
export function indentLines(text: string, selection: TextSelection): EditedText {
  const indent = findIndent(text);
  return editLines(text, selection, (line) => indent + line);
}

export function outdentLines(text: string, selection: TextSelection): EditedText {
  const indent = findIndent(text);
  return editLines(text, selection, (line) =>
    line.startsWith(indent) ? line.slice(indent.length) : line.trimStart(),
  );
}

function findIndent(text: string): string {
  return FIRST_INDENT.exec(text)?.[0] ?? LIST_INDENT;
}

/** `editLine` changes the start of a line. The selection stays on the same characters. */
function editLines(
  text: string,
  { start, end }: TextSelection,
  editLine: (line: string) => string,
): EditedText {
  const rangeStart = text.slice(0, start).lastIndexOf('\n') + 1;
  // A selection that ends with a line break does not touch the next line.
  const lineBreakIndex = text.indexOf('\n', Math.max(start, end - 1));
  const rangeEnd = lineBreakIndex === -1 ? text.length : lineBreakIndex;
  const lines = text.slice(rangeStart, rangeEnd).split('\n');
  const [firstLine = ''] = lines;
  const editedText =
    text.slice(0, rangeStart) + lines.map(editLine).join('\n') + text.slice(rangeEnd);
  return {
    text: editedText,
    selection: {
      start: Math.max(start + editLine(firstLine).length - firstLine.length, rangeStart),
      end: Math.max(end + editedText.length - text.length, rangeStart),
    },
  };
}
