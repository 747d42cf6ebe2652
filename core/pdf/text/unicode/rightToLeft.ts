/** Hebrew, Arabic, Syriac, Thaana and N'Ko, without the Arabic digits, which run left to right. */
const RIGHT_TO_LEFT_CLASS = '\\u0590-\\u065f\\u066d-\\u06ef\\u06fa-\\u08ff';
const RIGHT_TO_LEFT_PATTERN = new RegExp(`[${RIGHT_TO_LEFT_CLASS}]`);

const LETTER = `(?![${RIGHT_TO_LEFT_CLASS}])[\\p{L}\\p{M}]`;
const WORD_SEQUENCE = `(?:\\p{N}*${LETTER})(?:[^${RIGHT_TO_LEFT_CLASS}]*${LETTER})?`;
const NUMBER = '\\p{N}+(?:[.,:/\\u066b\\u066c-]\\p{N}+)*';
/** What keeps its order inside right-to-left text: Latin words with what follows, and numbers. */
const LEFT_TO_RIGHT_SEGMENT_PATTERN = new RegExp(
  `${WORD_SEQUENCE}(?:[ .-]?${NUMBER})?|${NUMBER}`,
  'gu',
);
const RIGHT_TO_LEFT_SEGMENT_PATTERN = new RegExp(
  `[${RIGHT_TO_LEFT_CLASS}](?:[\\P{L}${RIGHT_TO_LEFT_CLASS}]*[${RIGHT_TO_LEFT_CLASS}])?`,
  'gu',
);

const BRACKETS = '()[]{}';

export function hasRightToLeftText(text: string): boolean {
  return RIGHT_TO_LEFT_PATTERN.test(text);
}

/**
 * A line is right-to-left if over a third of its letters are, since Latin terms are common in it.
 */
export function isRightToLeftLine(text: string): boolean {
  const letters = text.match(/\p{L}/gu) ?? [];
  return letters.filter(hasRightToLeftText).length * 3 > letters.length;
}

export function reverseText(text: string): string {
  return Array.from(text).reverse().join('');
}

/** Converts text from the left-to-right order of its glyphs to reading order. */
export function toLogicalOrder(visualText: string, isRightToLeft: boolean): string {
  return isRightToLeft
    ? reverseSegment(visualText)
    : visualText.replace(RIGHT_TO_LEFT_SEGMENT_PATTERN, reverseSegment);
}

function reverseSegment(visualText: string): string {
  const text = reverseText(visualText.replace(LEFT_TO_RIGHT_SEGMENT_PATTERN, reverseText));
  return correctBrackets(correctMarkOrder(text));
}

/**
 * If a word starts with a vowel mark, the marks precede their letters, and each is moved after its
 * letter.
 */
function correctMarkOrder(text: string): string {
  return /(^| )\p{M}/u.test(text) ? text.replace(/(\p{M}{1,4})(\p{L})/gu, '$2$1') : text;
}

/**
 * If the first bracket is a closing one, as in ")a(", the font maps brackets to their shapes, and
 * all are mirrored.
 */
function correctBrackets(text: string): string {
  const hasMirroredBrackets = /^[^()[\]{}]*[)\]}].*[([{]/.test(text);
  return hasMirroredBrackets ? text.replace(/[()[\]{}]/g, mirrorBracket) : text;
}

function mirrorBracket(bracket: string): string {
  const index = BRACKETS.indexOf(bracket);
  return BRACKETS.charAt(index % 2 === 0 ? index + 1 : index - 1);
}
