import type { ParsedOutline, SourceLine } from '../types';
import { attachPageLines } from './attachPageLines';
import { findHeaderLines } from './findHeaderLines';
import { getListLevels } from './getListLevels';
import { joinChapterNumbers } from './joinChapterNumbers';
import { joinWrappedTitles } from './joinWrappedTitles';
import { type ListLine, readListLines } from './listLine';
import { readLeadingPages } from './readLeadingPages';
import { removeAuthorLines } from './removeAuthorLines';
import { resolvePageForms } from './resolvePageForms';
import { resolvePageNumbers } from './resolvePageNumbers';
import { restoreParentNumbers } from './restoreParentNumbers';
import { restoreTitleNumbers } from './restoreTitleNumbers';
import { splitRunInSections } from './splitRunInSections';
import {
  findMetadataLines,
  findSheetTitleLines,
  findTotalLines,
  removeCellFormatting,
} from './spreadsheetLines';

/** Reads a contents list as it is printed, typed or recognized from a picture. */
export function parseList(sourceLines: readonly SourceLine[]): ParsedOutline {
  const allLines = readListLines(removeCellFormatting(sourceLines));
  const nonEntryLines = new Set([
    ...findMetadataLines(allLines),
    ...findSheetTitleLines(allLines),
    ...findHeaderLines(allLines),
    ...findTotalLines(allLines),
  ]);
  const lines = allLines.filter((line) => !nonEntryLines.has(line));

  const pageFirstLines = readLeadingPages(lines);
  if (pageFirstLines) return buildParsedOutline(pageFirstLines, [...nonEntryLines]);

  const pagedLines = resolvePageForms(resolvePageNumbers(splitRunInSections(lines)));
  const { lines: entryLines, authorLines } = removeAuthorLines(restoreParentNumbers(pagedLines));
  const { titleLines, unattachedPageLines } = attachPageLines(
    restoreTitleNumbers(joinChapterNumbers(entryLines)),
  );
  const skippedLines = [...nonEntryLines, ...authorLines, ...unattachedPageLines];
  return buildParsedOutline(joinWrappedTitles(titleLines), skippedLines);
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
