import type { ParsedOutline, SourceLine } from '../types';
import { attachPageLines } from './attachPageLines';
import { findHeaderLines } from './findHeaderLines';
import { getListLevels } from './getListLevels';
import { joinChapterNumbers } from './joinChapterNumbers';
import { type ListLine, readListLines } from './listLine';
import { readLeadingPages } from './readLeadingPages';
import { readPublisherList } from './readPublisherList';
import { resolvePageForms } from './resolvePageForms';
import { restoreTitleNumbers } from './restoreTitleNumbers';
import { joinWrappedTitles } from './wrappedTitles';

/** Reads a contents list as it is printed, typed or recognized from a picture. */
export function parseList(sourceLines: readonly SourceLine[]): ParsedOutline {
  const { lines: allLines, authorLines } = readPublisherList(readListLines(sourceLines));
  const headerLines = findHeaderLines(allLines);
  const lines = allLines.filter((line) => !headerLines.has(line));
  const skippedLines = [...headerLines, ...authorLines];

  const pageFirstLines = readLeadingPages(lines);
  if (pageFirstLines) return buildParsedOutline(pageFirstLines, skippedLines);

  const resolvedLines = restoreTitleNumbers(joinChapterNumbers(resolvePageForms(lines)));
  const { titleLines, strayLines } = attachPageLines(resolvedLines);
  return buildParsedOutline(joinWrappedTitles(titleLines), [...skippedLines, ...strayLines]);
}

function buildParsedOutline(
  entryLines: readonly ListLine[],
  skippedLines: readonly ListLine[],
): ParsedOutline {
  const levels = getListLevels(entryLines);
  return {
    entries: entryLines.map(({ title, printedPage }, index) => ({
      level: levels[index] ?? 1,
      title,
      printedPage,
    })),
    hasPhysicalPages: false,
    skippedLines: skippedLines.map((line) => line.text),
  };
}
