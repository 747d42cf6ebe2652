export const MAX_OUTLINE_LEVEL = 8;
export const MAX_OUTLINE_ITEM_COUNT = 50_000;
export const MAX_PAGE_COUNT = 100_000;

/** In Unicode code points. */
export const MAX_TITLE_LENGTH = 255;
/** In Unicode code points. */
export const MAX_DRAFT_NAME_LENGTH = 120;

export const MAX_DECODED_STREAM_BYTES = 128_000_000;
export const MAX_OUTLINE_TEXT_BYTES = 5_000_000;

/** An import above this size asks for confirmation before it copies the file. */
export const LARGE_FILE_BYTES = 500_000_000;
