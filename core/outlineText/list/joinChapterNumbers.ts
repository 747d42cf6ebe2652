import { parseDigits } from '../../numbering/numerals';
import { parseNumbering } from '../../numbering/parseNumbering';
import { hasPage, isPageLine, type ListLine } from './listLine';

/**
 * Text recognition puts a chapter's number on a line of its own, where it looks like a page. Joins
 * it with the title below if it continues the chapter count and cannot be the page of the line above.
 */
export function joinChapterNumbers(lines: readonly ListLine[]): readonly ListLine[] {
  if (!lines.some(isPageLine)) return lines;
  const joinedLines: ListLine[] = [];
  const hasLineForNumber2 = lines.some((line) => isPageLine(line) && line.printedPage === 2);
  let chapterNumber = 0;
  for (const line of lines) {
    const numbering = parseNumbering(line.title);
    const numberLine = joinedLines.at(-1);
    const followsNextNumber =
      isPageLine(numberLine) && numberLine?.printedPage === chapterNumber + 1;
    if (
      followsNextNumber &&
      !isPageLine(line) &&
      !numbering &&
      !endsWithPage(joinedLines, hasLineForNumber2)
    ) {
      chapterNumber += 1;
      joinedLines[joinedLines.length - 1] = {
        ...line,
        text: `${numberLine.text} ${line.text}`,
        title: `${numberLine.text} ${line.title}`,
      };
    } else {
      const counter =
        numbering && numbering.kind !== 'part' ? parseDigits(numbering.counter) : null;
      chapterNumber = counter ?? chapterNumber;
      joinedLines.push(line);
    }
  }
  return joinedLines;
}

/** Whether the number on the last of `lines` can be the page of the title above it. */
function endsWithPage(lines: readonly ListLine[], hasLineForNumber2: boolean): boolean {
  const titleLine = lines.at(-2);
  if (titleLine === undefined || hasPage(titleLine)) return false;
  if (hasLineForNumber2 && parseNumbering(titleLine.title)?.kind === 'part') return false;
  const previousPage = lines.at(-3)?.printedPage;
  return typeof previousPage !== 'number' || previousPage <= Number(lines.at(-1)?.printedPage);
}
