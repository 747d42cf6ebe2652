/** The bits of an outline item's /F (ISO 32000-1, table 154). */
export const ITALIC_FLAG = 1;
export const BOLD_FLAG = 2;
