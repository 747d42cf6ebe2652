const INDENT_WIDTH = 16;
/** The distance from a row's left edge to a top-level title. */
const TITLE_OFFSET = 38;
const ROW_PADDING = 10;
export const TITLE_LINE_HEIGHT = 19;

export function getTitleOffset(level: number): number {
  return TITLE_OFFSET + (level - 1) * INDENT_WIDTH;
}

/** Every row has room for two lines, which lets a drag compute its position by division. */
export function getRowHeight(fontScale: number): number {
  return Math.round(ROW_PADDING + 2 * TITLE_LINE_HEIGHT * Math.min(Math.max(fontScale, 1), 2));
}
