import { isMajority } from '../collections';
import { parseNumbering } from '../numbering/parseNumbering';
import type { PageText } from '../pdf/text/types';

export const LIST_INDENT = '    ';
export const LIST_LEADER = ' ... ';

const LEADER_RUN = /\s*(?:[.·…_]\s?){4,}\s*/g;
const ENDS_WITH_DIGIT = /\p{L}.*\p{Nd}$/u;
/** In points. Left edges that are closer have the same indent, and baselines the same row. */
const POSITION_TOLERANCE = 4;

interface Row {
  text: string;
  left: number;
  baseline: number;
}

/**
 * Returns a page's text as the lines of a list, with short leaders. The printed indentation is
 * kept unless most entries are numbered, because their numbers then give the levels.
 */
export function formatPageLines(page: PageText): string[] {
  const rows = joinRows(page);
  const entryRows = rows.filter(({ text }) => ENDS_WITH_DIGIT.test(text));
  const isNumbered = isMajority(entryRows, ({ text }) => parseNumbering(text) !== null);
  const indentEdges = isNumbered ? [] : findLeftEdges(entryRows);

  return rows.map(({ text, left }) => {
    const columnLeft = left < page.width / 2 ? 0 : page.width / 2;
    const indentCount = indentEdges
      .filter((edge) => edge >= columnLeft)
      .findIndex((edge) => Math.abs(edge - left) <= POSITION_TOLERANCE);
    return LIST_INDENT.repeat(Math.max(indentCount, 0)) + text.replace(LEADER_RUN, LIST_LEADER);
  });
}

/** Joins consecutive lines on one baseline, such as a title and its page number. */
function joinRows({ lines }: PageText): Row[] {
  const rows: Row[] = [];
  for (const { text, left, baseline } of lines) {
    const row = rows.at(-1);
    if (row && Math.abs(row.baseline - baseline) <= POSITION_TOLERANCE) row.text += ` ${text}`;
    else rows.push({ text, left, baseline });
  }
  return rows;
}

function findLeftEdges(rows: readonly Row[]): number[] {
  return rows
    .map(({ left }) => left)
    .sort((first, second) => first - second)
    .filter((left, index, lefts) => left - (lefts[index - 1] ?? -Infinity) > POSITION_TOLERANCE);
}
