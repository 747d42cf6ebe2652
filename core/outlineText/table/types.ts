export interface TableRow {
  lineNumber: number;
  /** Not trimmed. */
  cells: readonly string[];
  /** A quoted cell does not end, or has more text after its closing quote. */
  hasQuoteError: boolean;
}

/** The role of each column, by its index. */
export interface TableColumns {
  header: TableRow | null;
  /** One column, or one for each level, of which a row fills the one at its own level. */
  titleIndexes: readonly number[];
  pageIndex: number | null;
  levelIndex: number | null;
  /** A column of section numbers, which are the start of the titles. */
  numberIndex: number | null;
}

export interface TableLayout extends TableColumns {
  delimiter: string;
}
