const INDENT_WIDTH = 16;
/** The distance from a row's left edge to a top-level title. */
const TITLE_OFFSET = 38;

export function getTitleOffset(level: number): number {
  return TITLE_OFFSET + (level - 1) * INDENT_WIDTH;
}

/** Every row has this height, which lets a drag compute its position by division. */
export function getRowHeight(fontScale: number): number {
  const lineHeight = 20 * Math.min(Math.max(fontScale, 1), 2);
  return Math.round(28 + lineHeight);
}
