import { encodeLatin1 } from '../bytes';
import type { UsedXrefEntry } from '../xref/types';

const CHUNK_BYTES = 262_144;

/** Collects the bytes of an incremental update, and the xref entries of its objects. */
export class UpdateBuffer {
  readonly entries = new Map<number, UsedXrefEntry>();
  private readonly chunks: Uint8Array[] = [];
  private chunksEndOffset: number;
  private pendingText = '';
  private nextObjectNumber: number;
  private readonly previousXrefSize: number;

  constructor(startOffset: number, firstObjectNumber: number, previousXrefSize: number) {
    this.chunksEndOffset = startOffset;
    this.nextObjectNumber = firstObjectNumber;
    this.previousXrefSize = previousXrefSize;
  }

  /** Returns the file offset of the next byte. */
  getOffset(): number {
    return this.chunksEndOffset + this.pendingText.length;
  }

  /** Returns the trailer's /Size: one more than the highest object number. */
  getXrefSize(): number {
    let size = this.previousXrefSize;
    for (const objectNumber of this.entries.keys()) size = Math.max(size, objectNumber + 1);
    return size;
  }

  /** Returns the first of `count` consecutive unused object numbers. */
  allocateObjectNumbers(count: number): number {
    this.nextObjectNumber += count;
    return this.nextObjectNumber - count;
  }

  /** `text` has one character per byte. */
  addText(text: string): void {
    this.pendingText += text;
    if (this.pendingText.length >= CHUNK_BYTES) this.flushText();
  }

  addObject(objectNumber: number, body: string, generationNumber = 0): void {
    this.addEntry(objectNumber, generationNumber);
    this.addText(`${objectNumber} ${generationNumber} obj\n${body}\nendobj\n`);
  }

  addStream(objectNumber: number, dictEntries: string, data: Uint8Array): void {
    this.addEntry(objectNumber);
    this.addText(`${objectNumber} 0 obj\n<<${dictEntries}/Length ${data.length}>>\nstream\n`);
    this.flushText();
    for (let start = 0; start < data.length; start += CHUNK_BYTES) {
      this.addChunk(data.subarray(start, start + CHUNK_BYTES));
    }
    this.addText('\nendstream\nendobj\n');
  }

  /** Records that the object starts at the next byte. */
  addEntry(objectNumber: number, generationNumber = 0): void {
    this.entries.set(objectNumber, {
      type: 'uncompressed',
      offset: this.getOffset(),
      generationNumber,
    });
  }

  getChunks(): readonly Uint8Array[] {
    this.flushText();
    return this.chunks;
  }

  private flushText(): void {
    this.addChunk(encodeLatin1(this.pendingText));
    this.pendingText = '';
  }

  private addChunk(chunk: Uint8Array): void {
    this.chunks.push(chunk);
    this.chunksEndOffset += chunk.length;
  }
}
