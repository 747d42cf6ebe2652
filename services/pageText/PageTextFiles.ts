import { z } from 'zod';

import type { PackedPage } from '@/core/pageText/packedPage';
import type { PageLink } from '@/core/pdf/text/types';
import { getDraftDirectory, getDraftFilePath } from '@/services/drafts/draftPaths';
import { hasFreeSpace } from '@/services/storage/diskSpace';
import { readDerivedJsonFile, writeJsonFile } from '@/services/storage/jsonFile';
import type { FileStorage } from '@/services/types';

/**
 * Increase it when a release changes the extracted text or its packing, so that files are rebuilt.
 */
const TEXT_VERSION = 3;

/** Stored text only saves time, so it leaves this much free space to autosave and to exports. */
const RESERVED_BYTES = 100_000_000;

/** What has been read of a range of pages, by page number. */
export interface PageChunk {
  pages: Partial<Record<number, PackedPage>>;
  links: Partial<Record<number, PageLink[]>>;
}

const labelsSchema = z.object({
  textVersion: z.literal(TEXT_VERSION),
  labels: z.array(z.string()).nullable(),
});

// Checking each line would take longer than parsing it, and no truncated file parses.
const chunkSchema = z.object({
  textVersion: z.literal(TEXT_VERSION),
  pages: z.record(z.string(), z.custom<PackedPage>(isPackedPage)),
  links: z.record(z.string(), z.custom<PageLink[]>(Array.isArray)),
});

/** The files in a draft's `pageText` directory. No member throws: all of them can be rebuilt. */
export class PageTextFiles {
  private readonly storage: FileStorage;
  private readonly draftId: string;
  private readonly directory: string;
  private isWritable = true;

  constructor(storage: FileStorage, draftId: string) {
    this.storage = storage;
    this.draftId = draftId;
    this.directory = `${getDraftDirectory(draftId)}/pageText`;
  }

  /** Returns null if the PDF has no labels, and undefined if that is not stored. */
  readLabels(): string[] | null | undefined {
    return readDerivedJsonFile(this.storage, this.getLabelsPath(), labelsSchema)?.labels;
  }

  saveLabels(labels: string[] | null): Promise<void> {
    return this.saveFile(this.getLabelsPath(), { labels });
  }

  /** A missing, damaged or outdated chunk is empty. */
  readChunk(chunkIndex: number): PageChunk {
    const chunk = readDerivedJsonFile(this.storage, this.getChunkPath(chunkIndex), chunkSchema);
    return chunk ?? { pages: {}, links: {} };
  }

  saveChunk(chunkIndex: number, chunk: PageChunk): Promise<void> {
    return this.saveFile(this.getChunkPath(chunkIndex), chunk);
  }

  private getLabelsPath(): string {
    return `${this.directory}/labels.json`;
  }

  private getChunkPath(chunkIndex: number): string {
    return `${this.directory}/chunk${chunkIndex}.json`;
  }

  private async saveFile(path: string, content: object): Promise<void> {
    const { storage } = this;
    try {
      this.isWritable &&= await hasFreeSpace(storage, RESERVED_BYTES);
      // A write creates its directories. No `await` may come between this check and the write.
      this.isWritable &&= storage.getFileSize(getDraftFilePath(this.draftId)) !== null;
      if (this.isWritable) writeJsonFile(storage, path, { textVersion: TEXT_VERSION, ...content });
    } catch {
      this.isWritable = false;
      this.deleteFiles();
    }
  }

  /**
   * If a write fails despite the check, the free space is unknown and these files may have used it
   * up.
   */
  private deleteFiles(): void {
    try {
      this.storage.deletePath(this.directory);
    } catch (error) {
      console.warn(`Cannot delete "${this.directory}" after a failed write`, error);
    }
  }
}

function isPackedPage(value: unknown): boolean {
  return typeof value === 'object' && value !== null && 'lines' in value && 'styles' in value;
}
