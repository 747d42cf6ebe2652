/** Builds mapped entries from `[printedPage, pageNumber, basis]` rows. */
export function buildGuesses(rows) {
  return rows.map(([printedPage, pageNumber, basis = 'none']) => ({
    level: 1,
    title: 'Tides',
    printedPage,
    pageNumber,
    basis,
  }));
}
