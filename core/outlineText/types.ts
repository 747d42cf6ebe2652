/** A page as a contents list prints it: an integer, a label such as "xii" or "A-1", or none. */
export type PrintedPage = number | string | null;

export interface ParsedEntry {
  level: number;
  title: string;
  printedPage: PrintedPage;
}

export interface ParsedOutline {
  entries: ParsedEntry[];
  /** The pages are PDF pages and need no mapping, as in Capitula's own CSV. */
  hasPhysicalPages: boolean;
  /** Text that is not an entry, such as a "Contents" heading or a title row, for the user to check. */
  skippedLines: string[];
}

/** A line that is not blank. `lineNumber` is 1-based and counts the blank lines too. */
export interface SourceLine {
  lineNumber: number;
  text: string;
}
