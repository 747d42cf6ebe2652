import { findMode, groupBy } from '../../collections';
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
  const unusualIndents = indents.filter((indent) => indent !== usualIndent);
  if (unusualIndents.length > MAX_ACCIDENTAL_FRACTION * indents.length) return false;

  const titlesByStyle = groupBy(
    titles.map((title, index) => ({
      numbering: parseNumbering(title),
      hasUsualIndent: indents[index] === usualIndent,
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
  return [...titlesByStyle.values()].every((siblings) =>
    siblings.every(
      (title, index) =>
        title.hasUsualIndent || continuesSiblings(title, siblings[index - 1], siblings[index + 1]),
    ),
  );
}

/** Whether `title` counts on between its neighbours in one style, which have the usual indent. */
function continuesSiblings(
  title: IndentedTitle,
  previous: IndentedTitle | undefined,
  next: IndentedTitle | undefined,
): boolean {
  if (!previous && !next) return false;
  return (
    (!previous || (previous.hasUsualIndent && canFollow(previous, title))) &&
    (!next || (next.hasUsualIndent && canFollow(title, next)))
  );
}

/** A number such as "2.1" states its own depth. Any other must be the next one: "3." after "2.". */
function canFollow(
  { numbering: first }: IndentedTitle,
  { numbering: second }: IndentedTitle,
): boolean {
  return (
    first !== null && second !== null && (second.kind === 'decimal' || isNextNumber(first, second))
  );
}
