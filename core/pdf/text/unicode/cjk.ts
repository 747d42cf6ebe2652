/** Ideographs, kana and full-width forms. Hangul is written with spaces. */
export const CJK_PATTERN = /[\u2e80-\u312f\u3190-\u9fff\uf900-\ufaff\uff00-\uff9f]/;
/** Full-width punctuation is half blank, and typesetters add or remove that half. */
export const CJK_PUNCTUATION_PATTERN = /[\u3001-\u301f\u30fb\uff01-\uff0f\uff1a-\uff1f]/;
