import { decodeLatin1 } from './bytes';
import type { ByteSource } from './ByteSource';

const BLOCK_BYTES = 16_384;
/** Each block also holds the start of the next, so a short read never spans two blocks. */
const BLOCK_OVERLAP_BYTES = 1024;
const MAX_CACHED_BLOCK_COUNT = 256;

const FIRST_SEARCH_BYTES = 192;
const MAX_SEARCH_BYTES = 262_144;
const MAX_MATCH_BYTES = 48;

export interface SourceMatch {
  start: number;
  end: number;
  /** The matched text, then the capture groups. */
  groups: RegExpExecArray;
}

/** Serves a parser's many short reads from cached blocks, because a read is a native call. */
export class BufferedSource {
  readonly size: number;
  /** The offset in the underlying source that this source calls 0. */
  readonly startOffset: number;
  private readonly source: ByteSource;
  private readonly blocks = new Map<number, Uint8Array>();

  constructor(source: ByteSource, startOffset = 0) {
    this.source = source;
    this.startOffset = startOffset;
    this.size = source.size - startOffset;
  }

  /** The result can be a view of the cache and must not be modified. */
  readBytes(offset: number, length: number): Uint8Array {
    if (!Number.isInteger(offset) || offset < 0 || offset >= this.size) return new Uint8Array(0);
    const start = offset % BLOCK_BYTES;
    return start + length <= BLOCK_BYTES + BLOCK_OVERLAP_BYTES
      ? this.getBlock(offset - start).subarray(start, start + length)
      : this.readUncached(offset, length);
  }

  readText(offset: number, length: number): string {
    return decodeLatin1(this.readBytes(offset, length));
  }

  /**
   * Returns the first match that starts in `start..end`. `pattern` must be global, and must look
   * at most `MAX_MATCH_BYTES` ahead of and behind the match's start. It sees nothing before
   * `contextStart`.
   */
  findPattern(
    pattern: RegExp,
    start: number,
    end = this.size,
    contextStart = start,
  ): SourceMatch | undefined {
    const searchEnd = Math.min(end, this.size);
    let offset = start;
    let length = FIRST_SEARCH_BYTES;
    while (offset < searchEnd) {
      length = Math.min(length, MAX_SEARCH_BYTES, searchEnd - offset);
      const textOffset = Math.max(contextStart, offset - MAX_MATCH_BYTES);
      const text = this.readText(textOffset, offset + length + MAX_MATCH_BYTES - textOffset);
      pattern.lastIndex = offset - textOffset;
      const groups = pattern.exec(text);
      const matchStart = textOffset + (groups?.index ?? 0);
      if (groups !== null && matchStart < offset + length) {
        return { start: matchStart, end: matchStart + groups[0].length, groups };
      }
      offset += length;
      length *= 2;
    }
    return undefined;
  }

  private getBlock(offset: number): Uint8Array {
    let block = this.blocks.get(offset);
    if (block === undefined) {
      if (this.blocks.size >= MAX_CACHED_BLOCK_COUNT) this.blocks.clear();
      block = this.readUncached(offset, BLOCK_BYTES + BLOCK_OVERLAP_BYTES);
      this.blocks.set(offset, block);
    }
    return block;
  }

  private readUncached(offset: number, length: number): Uint8Array {
    return this.source.readBytes(this.startOffset + offset, Math.min(length, this.size - offset));
  }
}
