import { getLevelsFromNumbering } from '../../numbering/getLevelsFromNumbering';
import { parseNumbering } from '../../numbering/parseNumbering';
import { isBookMatterTitle } from '../../numbering/vocabulary';
import { isUpperCase } from '../../text';
import { getLevelsFromIndentation } from '../getLevelsFromIndentation';
import { areIndentsAccidental } from './areIndentsAccidental';
import { hasPage, type ListLine } from './listLine';

const MAX_HEADING_LEVEL = 6;
const MIN_GROUP_COUNT = 2;

/** Returns each line's level. A run-in section is one level below the line above its paragraph. */
export function getListLevels(lines: readonly ListLine[]): number[] {
  const levels = getLineLevels(lines.filter((line) => !line.isRunIn));
  let lineIndex = -1;
  return lines.map(({ isRunIn }) => {
    if (!isRunIn) lineIndex += 1;
    return (levels[lineIndex] ?? 0) + Number(isRunIn);
  });
}

/** Markdown headings contain the other lines. Among those, indentation decides, or else numbering. */
function getLineLevels(lines: readonly ListLine[]): number[] {
  const bodyLines = lines.filter((line) => line.headingLevel === 0);
  const bodyLevels = getBodyLevels(bodyLines);
  if (bodyLines.length === lines.length) return bodyLevels;

  const levelsByLine = new Map(bodyLines.map((line, index) => [line, bodyLevels[index]]));
  return getLevelsFromIndentation(
    lines.map((line) => {
      const bodyLevel = levelsByLine.get(line);
      return bodyLevel === undefined ? line.headingLevel : MAX_HEADING_LEVEL + bodyLevel;
    }),
  );
}

function getBodyLevels(lines: readonly ListLine[]): number[] {
  const indents = getIndents(lines);
  const minIndent = indents.reduce((minimum, indent) => Math.min(minimum, indent), Infinity);
  const isIndented = indents.some((indent) => indent > minIndent + 1);
  const titles = lines.map((line) => line.title);
  if (isIndented && !areIndentsAccidental(titles, indents)) {
    return getLevelsFromIndentation(indents);
  }

  const groupIndexes = findGroupHeadings(lines);
  const levels = getLevelsFromNumbering(
    // The letter that heads a group in an alphabetical list is not the number of an appendix.
    titles.map((title, index) => (title.length === 1 && groupIndexes.has(index) ? '' : title)),
    groupIndexes,
  );
  // A difference of one space is often accidental, so it counts only if nothing is numbered.
  return isIndented || levels.some((level) => level > 1)
    ? levels
    : getLevelsFromIndentation(indents);
}

/** Right-aligned numbers, such as " 9." above "10.", all get the indent of the widest one. */
function getIndents(lines: readonly ListLine[]): number[] {
  if (lines.every((line) => line.indent === 0)) return lines.map(() => 0);
  const minIndents = new Map<string, number>();
  const alignmentKeys = lines.map(({ title, indent }) => {
    const numbering = parseNumbering(title);
    const key = numbering ? `${numbering.style}:${indent + numbering.text.length}` : String(indent);
    minIndents.set(key, Math.min(indent, minIndents.get(key) ?? Infinity));
    return key;
  });
  return alignmentKeys.map((key) => minIndents.get(key) ?? 0);
}

/** Finds unnumbered headings without a page, such as "SOUPS" above the recipes. */
function findGroupHeadings(lines: readonly ListLine[]): Set<number> {
  const indexes = new Set<number>();
  // If the last line has no page, such lines follow their entries, like subtitles, and head nothing.
  if (!hasPage(lines.at(-1))) return indexes;
  lines.forEach((line, index) => {
    const nextLine = lines[index + 1];
    if (hasPage(line) || !nextLine || !hasPage(nextLine) || isBookMatterTitle(line.title)) return;
    const isSetApart = line.followsBlankLine && !nextLine.followsBlankLine;
    if (isSetApart || (isUpperCase(line.title) && !isUpperCase(nextLine.title))) indexes.add(index);
  });
  return indexes.size >= MIN_GROUP_COUNT ? indexes : new Set();
}
