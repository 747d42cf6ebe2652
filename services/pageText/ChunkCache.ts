import type { PageChunk, PageTextFiles } from './PageTextFiles';

/** A chunk of a book has about 200 kB. */
const CHUNK_PAGE_COUNT = 32;
const MAX_CACHED_CHUNK_COUNT = 4;

/**
 * Keeps the chunks that were loaded last. At most one has unsaved changes, and it is saved when
 * another chunk changes, so a killed process loses no more than that chunk.
 */
export class ChunkCache {
  private readonly files: PageTextFiles;
  private readonly chunks = new Map<number, PageChunk>();
  private unsavedChunkIndex: number | null = null;

  constructor(files: PageTextFiles) {
    this.files = files;
  }

  /** Returns the chunk that contains `pageNumber`. Modify it only through `updateChunk`. */
  getChunk(pageNumber: number): PageChunk {
    const chunkIndex = getChunkIndex(pageNumber);
    return this.chunks.get(chunkIndex) ?? this.loadChunk(chunkIndex);
  }

  async updateChunk(pageNumber: number, update: (chunk: PageChunk) => void): Promise<void> {
    const chunkIndex = getChunkIndex(pageNumber);
    if (chunkIndex !== this.unsavedChunkIndex) await this.saveChanges();
    update(this.getChunk(pageNumber));
    this.unsavedChunkIndex = chunkIndex;
  }

  async saveChanges(): Promise<void> {
    const chunkIndex = this.unsavedChunkIndex;
    if (chunkIndex === null) return;
    this.unsavedChunkIndex = null;
    const chunk = this.chunks.get(chunkIndex);
    if (chunk !== undefined) await this.files.saveChunk(chunkIndex, chunk);
  }

  private loadChunk(chunkIndex: number): PageChunk {
    for (const oldestIndex of this.chunks.keys()) {
      if (this.chunks.size < MAX_CACHED_CHUNK_COUNT) break;
      if (oldestIndex !== this.unsavedChunkIndex) this.chunks.delete(oldestIndex);
    }
    const chunk = this.files.readChunk(chunkIndex);
    this.chunks.set(chunkIndex, chunk);
    return chunk;
  }
}

function getChunkIndex(pageNumber: number): number {
  return Math.floor((pageNumber - 1) / CHUNK_PAGE_COUNT);
}
