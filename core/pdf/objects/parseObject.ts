// pdf-lib's `PDFObjectParser` rejects a whole object for one bad token, cannot pause within a large
// object and does not expose its position. This parser builds the same objects without those limits.

import { PDFDict, type PDFObject } from 'pdf-lib';

import { BufferedSource } from '../BufferedSource';
import type { Steps } from '../steps';
import { buildArray, buildDict, getScalar } from './buildObject';
import { LazyStream } from './LazyStream';
import { ObjectLexer, type TextSource } from './ObjectLexer';

const TOKENS_PER_STEP = 1000;
/** The /Kids array of 100,000 pages has 100,000 tokens. */
const MAX_TOKEN_COUNT = 8_000_000;
/** Keeps pdf-lib's recursive `toString` within the stack limit. */
const MAX_NESTING_DEPTH = 200;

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
  parent: OpenContainer | undefined;
  depth: number;
}

/** Parses the value at `offset`. Returns undefined if there is none, or if it exceeds a limit. */
export function parseObject(source: TextSource, offset: number): ObjectBody | undefined {
  const parser = new ObjectParser(source, offset);
  parser.readTokens(MAX_TOKEN_COUNT);
  return parser.getBody();
}

export function* parseObjectInSteps(
  source: TextSource,
  offset: number,
): Steps<ObjectBody | undefined> {
  const parser = new ObjectParser(source, offset);
  for (let count = 0; count < MAX_TOKEN_COUNT; count += TOKENS_PER_STEP) {
    if (parser.readTokens(TOKENS_PER_STEP) === 'finished') break;
    yield;
  }
  return parser.getBody();
}

class ObjectParser {
  private readonly lexer: ObjectLexer;
  private readonly start: number;
  /** An object stream cannot contain streams (ISO 32000-1, 7.5.7). */
  private readonly allowsStream: boolean;
  private end: number;
  private nextToken: string;
  /** The innermost array or dictionary that is not closed yet. */
  private container: OpenContainer | undefined;
  /** Set once the outermost value is complete. */
  private value: PDFObject | undefined;
  private isUnbalanced = false;

  constructor(source: TextSource, offset: number) {
    this.lexer = new ObjectLexer(source, offset);
    this.allowsStream = source instanceof BufferedSource;
    this.nextToken = this.lexer.readToken();
    this.start = this.lexer.offset - this.nextToken.length;
    this.end = this.start;
  }

  readTokens(maxCount: number): 'finished' | 'paused' {
    const { lexer } = this;
    for (let count = 0; count < maxCount; count++) {
      const token = this.nextToken;
      const isDelimiter = token === '<<' || token === '>>' || token === '[' || token === ']';
      const scalar = isDelimiter ? undefined : getScalar(token);
      if (!isDelimiter && scalar === undefined) {
        this.closeUnclosedContainers(undefined);
        return 'finished';
      }
      this.end = lexer.offset;
      this.nextToken = lexer.readToken();

      if (scalar !== undefined) this.addValue(scalar);
      else if (token === ']' || token === '>>') this.addClosingToken(token);
      else if (this.container?.depth === MAX_NESTING_DEPTH) return 'finished';
      else this.openContainer(token === '[' ? ']' : '>>');
      if (this.value !== undefined) return 'finished';
    }
    return 'paused';
  }

  getBody(): ObjectBody | undefined {
    const { value, start, end, isUnbalanced } = this;
    if (value === undefined) return undefined;
    const isStream =
      this.allowsStream && value instanceof PDFDict && this.nextToken.startsWith('stream');
    return {
      value: isStream ? new LazyStream(value, this.lexer.offset) : value,
      start,
      end,
      isUnbalanced,
    };
  }

  private openContainer(closingToken: OpenContainer['closingToken']): void {
    const parent = this.container;
    this.container = { closingToken, elements: [], parent, depth: (parent?.depth ?? 0) + 1 };
  }

  private addClosingToken(token: string): void {
    let container = this.container;
    while (container !== undefined && container.closingToken !== token) {
      container = container.parent;
    }
    // No name can follow an object, so in `<</Title(A)>>/Next 7 0 R>>` the first `>>` is surplus.
    if (container === undefined || (container.depth === 1 && this.nextToken.startsWith('/'))) {
      return;
    }
    this.closeUnclosedContainers(container);
    this.closeContainer(container);
  }

  /** Closes the containers inside `outer`, whose own closing tokens are missing. */
  private closeUnclosedContainers(outer: OpenContainer | undefined): void {
    while (this.container !== undefined && this.container !== outer) {
      this.isUnbalanced = true;
      this.closeContainer(this.container);
    }
  }

  private closeContainer({ closingToken, elements, parent }: OpenContainer): void {
    this.container = parent;
    this.addValue(closingToken === ']' ? buildArray(elements) : buildDict(elements));
  }

  private addValue(value: PDFObject): void {
    if (this.container === undefined) this.value = value;
    else this.container.elements.push(value);
  }
}
