// A spreadsheet evaluates a cell that starts with =, +, @ or -. Leading apostrophes are part of
// the pattern, so that escaping is reversible for a title that already starts with one.
const FORMULA_START = /^'*[=+@-]/;

export function escapeFormula(cell: string): string {
  return FORMULA_START.test(cell) ? `'${cell}` : cell;
}

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_START.test(cell) ? cell.slice(1) : cell;
}
