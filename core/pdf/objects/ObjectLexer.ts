/** A file or a decoded object stream, read as one character per byte. */
export interface TextSource {
  readonly size: number;
  readText: (offset: number, length: number) => string;
}

const FIRST_WINDOW_LENGTH = 256;
const MAX_WINDOW_LENGTH = 65_536;
/** A token this near the window's end can be the start of a longer one, as `12` is of `12 0 R`. */
const LOOKAHEAD_LENGTH = 32;
const MAX_TOKEN_LENGTH = 32_000_000;
/** Each is scanned to the end of its object, so many of them would take quadratic time. */
const MAX_UNBALANCED_STRING_COUNT = 8;

const TOKEN_PATTERNS = [
  /\/[^\0\t\n\f\r ()<>[\]{}/%]*/,
  /\d+[\0\s]+\d+[\0\s]*(?:R|obj)/,
  /[-+.\d]+(?:[eE][-+]?\d+)?/,
  /<<|>>|\[|\]/,
  // A string without escapes, nested parentheses or line breaks. Any other matches only its `(`.
  /\((?:[^()\\\r\n]*\))?/,
  /<[\da-fA-F\0\s]*>?/,
  // The match includes the line break, so it ends where the stream's data starts.
  /stream(?:[ \t]*(?:\r\n|\r|\n))?/,
  /true|false|null|endobj/,
  /%[^\r\n]*/,
  /[^\0\t\n\f\r ()<>[\]/%]+|[^]|$/,
];
const TOKEN_PATTERN = new RegExp(
  `[\\0\\t\\n\\f\\r ]*(${TOKEN_PATTERNS.map((pattern) => pattern.source).join('|')})`,
  'y',
);
/**
 * Skips a string's ordinary characters and escapes. Stops at a parenthesis, and at a line that
 * starts an object or an xref table.
 */
const STRING_PART_PATTERN =
  /(?:[^()\\\r\n]+|\\[^]|[\r\n](?!\d+\s+\d+\s*obj|xref\s+\d+ \d)){0,1000}/y;

/** Splits the syntax of objects into tokens (ISO 32000-1, 7.2). A reference is one token. */
export class ObjectLexer {
  /** The offset after the last token that was read. */
  offset: number;
  private readonly source: TextSource;
  private window: string;
  private windowOffset: number;
  private unbalancedStringCount = 0;

  constructor(source: TextSource, offset: number) {
    this.source = source;
    this.offset = offset;
    this.windowOffset = offset;
    this.window = source.readText(offset, FIRST_WINDOW_LENGTH);
  }

  /** Skips white space and comments. Returns '' where nothing more can be read. */
  readToken(): string {
    for (;;) {
      TOKEN_PATTERN.lastIndex = this.offset - this.windowOffset;
      let token = TOKEN_PATTERN.exec(this.window)?.[1] ?? '';
      const startIndex = TOKEN_PATTERN.lastIndex - token.length;
      let scannedIndex = TOKEN_PATTERN.lastIndex;
      if (token === '(') ({ token, scannedIndex } = scanString(this.window, startIndex));

      if (scannedIndex > this.window.length - LOOKAHEAD_LENGTH && this.advanceWindow()) continue;
      const endIndex = startIndex + token.length;
      if (scannedIndex > endIndex && ++this.unbalancedStringCount > MAX_UNBALANCED_STRING_COUNT) {
        return '';
      }
      this.offset = this.windowOffset + endIndex;
      if (token.charAt(0) !== '%') return token;
    }
  }

  /** Starts a longer window at `offset`. Returns false if there is nothing more to read. */
  private advanceWindow(): boolean {
    const windowEnd = this.windowOffset + this.window.length;
    const unreadLength = windowEnd - this.offset;
    if (windowEnd >= this.source.size || unreadLength > MAX_TOKEN_LENGTH) return false;
    const length = 2 * Math.max(Math.min(this.window.length, MAX_WINDOW_LENGTH), unreadLength);
    this.windowOffset = this.offset;
    this.window = this.source.readText(this.offset, length);
    return this.window.length > unreadLength;
  }
}

/**
 * Reads the literal string at `startIndex`. One whose parentheses do not balance before the next
 * object or xref ends at its first `)`, and one without any `)` ends before the next delimiter.
 */
function scanString(text: string, startIndex: number): { token: string; scannedIndex: number } {
  let index = startIndex + 1;
  let depth = 1;
  let firstCloseEnd: number | undefined;
  while (depth > 0) {
    if (text[index] === '(' || text[index] === ')') {
      depth += text[index] === '(' ? 1 : -1;
      if (text[index] === ')') firstCloseEnd ??= index + 1;
      index += 1;
    } else {
      STRING_PART_PATTERN.lastIndex = index;
      STRING_PART_PATTERN.test(text);
      if (STRING_PART_PATTERN.lastIndex === index) break;
      index = STRING_PART_PATTERN.lastIndex;
    }
  }
  const scannedText = text.slice(startIndex, index);
  if (depth === 0) return { token: scannedText, scannedIndex: index };
  const length =
    firstCloseEnd === undefined ? scannedText.search(/[/>\]\\\r\n]|$/) : firstCloseEnd - startIndex;
  return { token: scannedText.slice(0, length), scannedIndex: index };
}
