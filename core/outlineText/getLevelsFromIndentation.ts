const TAB_COLUMN_COUNT = 4;
const IDEOGRAPHIC_SPACE_COLUMN_COUNT = 2;
/** Only this much of a line is measured, however many spaces it starts with. */
const MAX_INDENT_LENGTH = 200;

/** Returns the width of the whitespace that `line` starts with, in columns. */
export function measureIndent(line: string): number {
  const indentLength = Math.min(line.length - line.trimStart().length, MAX_INDENT_LENGTH);
  let columnCount = 0;
  for (const character of line.slice(0, indentLength)) {
    if (character === '\t') columnCount += TAB_COLUMN_COUNT;
    else columnCount += character === '\u3000' ? IDEOGRAPHIC_SPACE_COLUMN_COUNT : 1;
  }
  return columnCount;
}

/** Puts each line one level below the nearest preceding line with a smaller indent. */
export function getLevelsFromIndentation(indents: readonly number[]): number[] {
  const ancestorIndents: number[] = [];
  return indents.map((indent) => {
    while ((ancestorIndents.at(-1) ?? -Infinity) >= indent) ancestorIndents.pop();
    ancestorIndents.push(indent);
    return ancestorIndents.length;
  });
}
