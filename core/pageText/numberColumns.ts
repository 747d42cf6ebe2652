import type { PageText, TextLine, TextSpan } from '../pdf/text/types';

interface ColumnNumber {
  value: number;
  baseline: number;
  span: TextSpan;
}

/** Numbers that ascend down a page beside its text: line numbers, or those of a list or table. */
export interface NumberColumn {
  left: number;
  right: number;
  /** The first and the last baseline. */
  top: number;
  bottom: number;
  /** The difference between consecutive values. */
  step: number;
  /** From top to bottom. */
  numbers: ColumnNumber[];
}

/** An edition can name its numbering in capitals before each number, as in "TLN 0305". */
const NUMBER_PATTERN = /^(?:[A-Z]{2,4} )?(\d{1,5})$/;
const MAX_NUMBER_LENGTH = 10;
const STEPS = [1, 5, 10];

/** One line may cross a column for this many numbers. Example: a firm's name on pleading paper. */
const NUMBER_COUNT_PER_CROSSING_LINE = 12;

/** Returns the number columns that lie to the left or to the right of all the text beside them. */
export function findNumberColumns(page: PageText): NumberColumn[] {
  return groupByColumn(listEdgeNumbers(page.lines))
    .flatMap((numbers) => findSeries(numbers) ?? [])
    .filter((column) => isOutermost(column, page, column.top, column.bottom));
}

/** Returns `lines` without the numbers of `columns`. A line that has nothing else is dropped. */
export function removeColumns(lines: TextLine[], columns: NumberColumn[]): TextLine[] {
  const numberSpans = new Set(columns.flatMap(({ numbers }) => numbers.map(({ span }) => span)));
  return lines.flatMap((line) => {
    const spans = line.spans.filter((span) => !numberSpans.has(span));
    if (spans.length === line.spans.length) return line;
    return spans.length === 0 ? [] : trimLine(line, spans);
  });
}

/** Returns the numbers that are the first or the last span of a line. */
function listEdgeNumbers(lines: TextLine[]): ColumnNumber[] {
  const numbers: ColumnNumber[] = [];
  function addNumber(span: TextSpan | undefined, baseline: number): void {
    if (span === undefined || span.text.length > MAX_NUMBER_LENGTH) return;
    const match = NUMBER_PATTERN.exec(span.text);
    if (match !== null) numbers.push({ value: Number(match[1]), baseline, span });
  }
  for (const { spans, baseline } of lines) {
    addNumber(spans[0], baseline);
    if (spans.length > 1) addNumber(spans.at(-1), baseline);
  }
  return numbers;
}

/** Groups the numbers that overlap horizontally, so their alignment does not matter. */
function groupByColumn(numbers: ColumnNumber[]): ColumnNumber[][] {
  const groups: ColumnNumber[][] = [];
  let groupRight = -Infinity;
  for (const number of numbers.sort((first, second) => first.span.left - second.span.left)) {
    if (number.span.left >= groupRight) groups.push([]);
    groups.at(-1)?.push(number);
    groupRight = Math.max(groupRight, number.span.right);
  }
  return groups;
}

/** Keeps the numbers that are one step from a neighbour, if those are the majority. */
function findSeries(candidates: ColumnNumber[]): NumberColumn | null {
  if (candidates.length < 2) return null;
  candidates.sort((first, second) => first.baseline - second.baseline);
  for (const step of STEPS) {
    const numbers = candidates.filter(
      ({ value }, index) =>
        value % step === 0 &&
        (candidates[index - 1]?.value === value - step ||
          candidates[index + 1]?.value === value + step),
    );
    if (numbers.length <= candidates.length / 2) continue;
    const left = Math.min(...numbers.map(({ span }) => span.left));
    const right = Math.max(...numbers.map(({ span }) => span.right));
    const top = numbers[0]?.baseline ?? 0;
    const bottom = numbers.at(-1)?.baseline ?? 0;
    return { left, right, top, bottom, step, numbers };
  }
  return null;
}

/** Whether `column` lies outside the lines whose baselines are in `top..bottom`. */
export function isOutermost(
  column: NumberColumn,
  { width, lines }: PageText,
  top: number,
  bottom: number,
): boolean {
  const isLeftMargin = column.left < width / 2;
  const reachesColumn = ({ left, right, text }: TextSpan): boolean =>
    (isLeftMargin ? left < column.right : right > column.left) && !NUMBER_PATTERN.test(text);
  const crossingLines = lines.filter(
    ({ baseline, spans }) => baseline >= top && baseline <= bottom && spans.some(reachesColumn),
  );
  return crossingLines.length <= column.numbers.length / NUMBER_COUNT_PER_CROSSING_LINE;
}

/** `spans` are those of `line` without its first span, its last span or both. */
function trimLine(line: TextLine, spans: TextSpan[]): TextLine {
  const getRemovedLength = (span: TextSpan | undefined): number =>
    span === undefined || spans.includes(span) ? 0 : span.text.length;
  const textStart = getRemovedLength(line.spans[0]);
  const textEnd = line.text.length - getRemovedLength(line.spans.at(-1));
  const text = line.text.slice(textStart, textEnd).trim();
  // Only on a short line can the number have had the most characters, and so have set the font.
  const mainSpan =
    text.length > 2 * MAX_NUMBER_LENGTH
      ? line
      : spans.reduce((longest, span) => (span.text.length > longest.text.length ? span : longest));
  const left = Math.min(...spans.map((span) => span.left));
  const right = Math.max(...spans.map((span) => span.right));
  return { ...line, ...mainSpan, text, left, right, spans };
}
