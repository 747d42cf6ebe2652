import { MAX_DECODED_STREAM_BYTES } from '../../limits';
import { StreamLimitError } from '../pdfErrors';
import type { ObjectStream } from './ObjectStream';

const MAX_CACHED_BYTES = 32_000_000;
/** Above what real object streams reach, and far below a decompression bomb. */
const MAX_COMPRESSION_RATIO = 50;

/** Decoded object streams by object number. An unreadable stream is cached as undefined. */
export class ObjectStreamCache {
  private readonly streams = new Map<number, ObjectStream | undefined>();
  private readonly countedOffsets = new Set<number>();
  private cachedByteCount = 0;
  private remainingByteCount: number;

  constructor(fileSize: number) {
    this.remainingByteCount = MAX_DECODED_STREAM_BYTES + MAX_COMPRESSION_RATIO * fileSize;
  }

  has(objectNumber: number): boolean {
    return this.streams.has(objectNumber);
  }

  get(objectNumber: number): ObjectStream | undefined {
    return this.streams.get(objectNumber);
  }

  /** Throws if many streams, each within the limit, add up to an implausible size. */
  countDecodedBytes(streamOffset: number, byteCount: number): void {
    if (this.countedOffsets.has(streamOffset)) return;
    if (byteCount > this.remainingByteCount) throw new StreamLimitError();
    this.remainingByteCount -= byteCount;
    this.countedOffsets.add(streamOffset);
  }

  set(objectNumber: number, stream: ObjectStream | undefined): void {
    if (this.cachedByteCount > MAX_CACHED_BYTES) {
      this.streams.clear();
      this.cachedByteCount = 0;
    }
    this.streams.set(objectNumber, stream);
    this.cachedByteCount += stream?.data.length ?? 0;
  }
}
