import { isMajority } from '../../collections';
import type { PageText, TextLine } from '../../pdf/text/types';

const LINE_NUMBER = /^\d{1,5}$/;
/** A numbered list can be this long too, but not on most pages of a document. */
const MIN_NUMBERED_LINE_COUNT = 5;

/** Whether most of `pages` number their lines, as pleadings and drafts of standards do. */
export function hasLineNumbers(pages: readonly PageText[]): boolean {
  return isMajority(pages, (page) => findNumberedLines(page).size >= MIN_NUMBERED_LINE_COUNT);
}

export function removeLineNumbers(page: PageText): PageText {
  const numberedLines = findNumberedLines(page);
  const lines = page.lines.flatMap((line) => {
    if (!numberedLines.has(line)) return line;
    const [numberSpan, firstSpan] = line.spans;
    if (!numberSpan || !firstSpan) return [];
    const text = line.text.slice(numberSpan.text.length).trimStart();
    return { ...line, text, left: firstSpan.left, spans: line.spans.slice(1) };
  });
  return { ...page, lines };
}

/** Finds the lines that start with one of a run of consecutive numbers. */
function findNumberedLines({ lines }: PageText): Set<TextLine> {
  const candidates = lines.filter((line) => LINE_NUMBER.test(line.spans[0]?.text ?? ''));
  const numbers = candidates.map((line) => Number(line.spans[0]?.text));
  const isSuccessor = (index: number): boolean =>
    numbers[index] === (numbers[index - 1] ?? NaN) + 1;
  return new Set(candidates.filter((_, index) => isSuccessor(index) || isSuccessor(index + 1)));
}
