import { findMode, getFraction, groupBy } from '../../collections';
import { type Numbering, parseNumbering } from '../../numbering/parseNumbering';
import { isNextNumber } from '../../numbering/relations';

/** If more lines than this leave the usual indent, the list is indented on purpose. */
const MAX_ACCIDENTAL_FRACTION = 1 / 3;

interface IndentedTitle {
  numbering: Numbering | null;
  hasUsualIndent: boolean;
}

/**
 * Whether the few lines that leave the list's usual indent all contradict their numbering, so that
 * the numbering should set the levels. Example: an indented "1.2" among flush "1.1" and "2.1".
 */
export function areIndentsAccidental(
  titles: readonly string[],
  indents: readonly number[],
): boolean {
  const usualIndent = findMode(indents, (indent) => indent) ?? 0;
  const isUsual = (indent = 0): boolean => Math.abs(indent - usualIndent) <= 1;
  const unusualIndents = indents.filter((indent) => !isUsual(indent));
  if (unusualIndents.length === 0) return false;
  if (unusualIndents.length > MAX_ACCIDENTAL_FRACTION * indents.length) return false;

  const titlesByStyle = groupBy(
    titles.map((title, index) => ({
      numbering: parseNumbering(title),
      hasUsualIndent: isUsual(indents[index]),
    })),
    ({ numbering }) => numbering?.style,
  );
  // One unnumbered line, such as "Index", is indented by accident if two numbered levels are not.
  if (titlesByStyle.get(undefined)?.some((title) => !title.hasUsualIndent)) {
    return (
      unusualIndents.length === 1 &&
      Math.max(...unusualIndents) > usualIndent &&
      titlesByStyle.size > 2
    );
  }
  return [...titlesByStyle.values()].every(haveOneLevel);
}

/**
 * Numbers such as "2.1" state their depth, so most of them having the usual indent suffices. Any other
 * number must count on between such neighbours: "3." between "2." and "4.".
 */
function haveOneLevel(titles: readonly IndentedTitle[]): boolean {
  if (titles[0]?.numbering?.kind === 'decimal') {
    return getFraction(titles, (title) => title.hasUsualIndent) >= 0.5;
  }
  return titles.every((title, index) => {
    const [previous, next] = [titles[index - 1], titles[index + 1]];
    if (title.hasUsualIndent) return true;
    const followsPrevious = !previous || (previous.hasUsualIndent && isNext(previous, title));
    const precedesNext = !next || (next.hasUsualIndent && isNext(title, next));
    return titles.length > 1 && followsPrevious && precedesNext;
  });
}

function isNext(
  { numbering: first }: IndentedTitle,
  { numbering: second }: IndentedTitle,
): boolean {
  return first !== null && second !== null && isNextNumber(first, second);
}
