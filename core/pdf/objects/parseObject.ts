// pdf-lib's `PDFObjectParser` rejects a whole object for one bad token, cannot pause within a large
// object and does not expose its position. This parser builds the same objects without those limits.

import { PDFDict, type PDFObject } from 'pdf-lib';

import { runSteps, type Steps } from '../steps';
import { buildArray, buildDict, buildScalar } from './buildObject';
import { LazyStream } from './LazyStream';
import { ObjectLexer, type TextSource } from './ObjectLexer';

const TOKENS_PER_STEP = 1000;
/** The /Kids array of 100,000 pages has 100,000 tokens. */
const MAX_TOKEN_COUNT = 8_000_000;
/** Keeps pdf-lib's recursive `toString` within the stack limit. */
const MAX_NESTING_DEPTH = 200;

/** What follows an object or a trailer, also one that lacks `endobj`. */
const KEYWORD_PATTERN = /^(?:|endobj|stream\s*|(?:start)?xref|trailer|\d[\d\s\0]+obj)$/;

export interface ByteRange {
  start: number;
  end: number;
}

/** The range is that of the value. For a stream, it is that of the dictionary. */
export interface ObjectBody extends ByteRange {
  value: PDFObject;
  /** A closing delimiter is missing, so the value can lack some of its entries. */
  isUnbalanced: boolean;
}

interface OpenContainer {
  closingToken: ']' | '>>';
  elements: PDFObject[];
}

/** Parses the value at `offset`. Returns undefined if there is none, or if it exceeds a limit. */
export function parseObject(source: TextSource, offset: number): ObjectBody | undefined {
  return runSteps(parseObjectInSteps(source, offset));
}

export function* parseObjectInSteps(
  source: TextSource,
  offset: number,
): Steps<ObjectBody | undefined> {
  const lexer = new ObjectLexer(source, offset);
  const builder = new ValueBuilder();
  let token = lexer.readToken();
  const start = lexer.offset - token.length;
  let end = start;
  for (let count = 1; builder.value === undefined && !KEYWORD_PATTERN.test(token); count++) {
    end = lexer.offset;
    const nextToken = lexer.readToken();
    // No name can follow an object, so in `<</Title(A)>>/Next 7 0 R>>` the first `>>` is surplus.
    const isSurplus =
      token === '>>' && builder.containers.length === 1 && nextToken.startsWith('/');
    if (!isSurplus) builder.addToken(token);
    if (builder.containers.length > MAX_NESTING_DEPTH || count > MAX_TOKEN_COUNT) return undefined;
    token = nextToken;
    if (count % TOKENS_PER_STEP === 0) yield;
  }
  builder.closeContainers();

  const { value, isUnbalanced } = builder;
  if (value === undefined) return undefined;
  const isStream = value instanceof PDFDict && token.startsWith('stream');
  return {
    value: isStream ? new LazyStream(value, lexer.offset) : value,
    start,
    end,
    isUnbalanced,
  };
}

class ValueBuilder {
  /** Set once the outermost value is complete. */
  value: PDFObject | undefined;
  isUnbalanced = false;
  readonly containers: OpenContainer[] = [];
  private innermost: OpenContainer | undefined;

  addToken(token: string): void {
    if (token === '[' || token === '<<') {
      this.innermost = { closingToken: token === '[' ? ']' : '>>', elements: [] };
      this.containers.push(this.innermost);
    } else if (token === this.innermost?.closingToken) {
      this.closeInnermost(this.innermost);
    } else if (token === ']' || token === '>>') {
      if (this.containers.some(({ closingToken }) => closingToken === token)) {
        this.closeContainers(token);
      }
    } else {
      this.addValue(buildScalar(token));
    }
  }

  /** Closes the containers whose own closing token is missing, up to one that has `closingToken`. */
  closeContainers(closingToken?: string): void {
    for (let container = this.innermost; container !== undefined; container = this.innermost) {
      this.closeInnermost(container);
      if (container.closingToken === closingToken) return;
      this.isUnbalanced = true;
    }
  }

  private closeInnermost({ closingToken, elements }: OpenContainer): void {
    this.containers.pop();
    this.innermost = this.containers.at(-1);
    this.addValue(closingToken === ']' ? buildArray(elements) : buildDict(elements));
  }

  private addValue(value: PDFObject): void {
    if (this.innermost === undefined) this.value = value;
    else this.innermost.elements.push(value);
  }
}
