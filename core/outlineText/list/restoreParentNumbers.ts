import { groupBy } from '../../collections';
import { findNextPages, type ListLine } from './listLine';
import { endsWithYear, moveNumberIntoTitle } from './restoreTitleNumbers';

/**
 * Moves a number back into the title of a parent that has no page: a year above the page of its first
 * child ("Accounts for 2019"), or a counter of parents with the same words ("Box 1", "Box 2").
 */
export function restoreParentNumbers(lines: readonly ListLine[]): readonly ListLine[] {
  const parentLines = new Set(
    lines.filter(
      ({ printedPage, hasLeader, indent }, index) =>
        typeof printedPage === 'number' && !hasLeader && (lines[index + 1]?.indent ?? 0) > indent,
    ),
  );
  if (parentLines.size === 0) return lines;

  const titleGroups = [...groupBy([...parentLines], (line) => line.title).values()];
  const counterLines = new Set(titleGroups.filter(isCounterSeries).flat());
  const nextPages = findNextPages(lines.map((line) => line.printedPage));
  return lines.map((line, index) => {
    if (!parentLines.has(line)) return line;
    const isYear = endsWithYear(line) && Number(line.printedPage) > (nextPages[index] ?? Infinity);
    return isYear || counterLines.has(line) ? moveNumberIntoTitle(line) : line;
  });
}

function isCounterSeries(lines: readonly ListLine[]): boolean {
  const firstNumber = Number(lines[0]?.printedPage);
  return (
    lines.length > 1 &&
    lines.every(
      ({ title, printedPage }, index) => title !== '' && printedPage === firstNumber + index,
    )
  );
}
