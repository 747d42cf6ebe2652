import type { ComponentType, Ref } from 'react';

import type { ByteSource } from '@/core/pdf/ByteSource';

export interface StorageReader extends ByteSource {
  close: () => void;
}

export interface StorageWriter {
  /** Overwrites or extends the file at `offset`, which is at most the file's size. */
  writeBytes: (offset: number, bytes: Uint8Array) => void;
  close: () => void;
}

/**
 * The app's private directory. Paths are relative to it and use "/". A call that creates a file
 * also creates its parent directories. A failed write or copy can leave a partial file.
 */
export interface FileStorage {
  /** Returns null if no file exists at `path`. */
  getFileSize: (path: string) => number | null;
  /** Returns the names of the entries, or [] if the directory does not exist. */
  listDirectory: (path: string) => string[];
  /** Decodes UTF-8. An invalid sequence throws on iOS and becomes U+FFFD on Android. */
  readText: (path: string) => string;
  /** Truncates the file and writes `text` as UTF-8. Not atomic. */
  writeText: (path: string, text: string) => void;
  openReader: (path: string) => StorageReader;
  /** Creates the file if it is missing, and keeps its content otherwise. */
  openWriter: (path: string) => StorageWriter;
  /** Deletes `destinationPath` if it exists, then renames. The two steps are not atomic. */
  moveFile: (sourcePath: string, destinationPath: string) => void;
  /** Deletes a file, or a directory with its content. A missing path is not an error. */
  deletePath: (path: string) => void;
  copyFile: (sourcePath: string, destinationPath: string) => Promise<void>;
  /** Copies the file at `ExternalFile.uri` into storage. */
  copyExternalFile: (sourceUri: string, destinationPath: string) => Promise<void>;
  /** Resolves to the free byte count, or to null if it is unknown. */
  getFreeSpace: () => Promise<number | null>;
}

/** A file from the picker or from another app. */
export interface ExternalFile {
  uri: string;
  name: string;
  /** Null if it is unknown. */
  size: number | null;
  /** Deletes the app's temporary copy, never the user's original. Does not throw. */
  release: () => void;
}

/** A file that has not been copied yet, so that the user can still decline a large one. */
export interface PendingFile {
  /** Null if it is unknown until `receive`. */
  name: string | null;
  /** Null if it is unknown. */
  size: number | null;
  /** Can copy the whole file. Call either this or `release`. */
  receive: () => Promise<ExternalFile>;
  release: () => void;
}

export interface ExternalTextFile extends ExternalFile {
  readBytes: () => Promise<Uint8Array>;
}

/** Each call resolves to null if the user cancels, or if a picker is already open. */
export interface FilePicker {
  pickPdf: () => Promise<ExternalFile | null>;
  pickTextFile: () => Promise<ExternalTextFile | null>;
}

/** PDFs that other apps open with, or share to, this app. */
export interface IncomingFiles {
  /** Also delivers the file that launched the app, once. Returns the unsubscribe function. */
  subscribe: (onFile: (file: PendingFile) => void, onError: (error: unknown) => void) => () => void;
}

export interface ShareRequest {
  path: string;
  mimeType: 'application/pdf' | 'text/csv';
  /** The window rectangle that the iPad popover points at. */
  anchor?: { x: number; y: number; width: number; height: number };
}

export interface FileSharer {
  /** Resolves for both completion and cancellation. Rejects if sharing is unavailable. */
  shareFile: (request: ShareRequest) => Promise<void>;
  /**
   * Copies the file into Downloads on Android 11 and later, and elsewhere into a directory that the
   * user picks. Never overwrites. Rejects with `UserFacingError` if the copy fails.
   */
  saveFileToDevice: (path: string) => Promise<'saved' | 'savedToDownloads' | 'cancelled'>;
}

export interface TextClipboard {
  readText: () => Promise<string>;
  writeText: (text: string) => Promise<void>;
}

export interface PageViewerHandle {
  /** Jumps to the 1-based page. Has no effect before `onLoadComplete`. */
  setPage: (pageNumber: number) => void;
}

export interface PageViewerProps {
  ref: Ref<PageViewerHandle>;
  /** A storage path. It must stay constant, because a change reloads the document. */
  path: string;
  width: number;
  height: number;
  /** Can fire more than once. */
  onLoadComplete: (pageCount: number) => void;
  /** Fires for scrolling, and also for loads, jumps and resizes. */
  onPageChanged: (pageNumber: number) => void;
  onError: (error: unknown) => void;
}

export interface PageThumbnailProps {
  path: string;
  /** 1-based, and within the document. */
  pageNumber: number;
  width: number;
  height: number;
  /** Either this or `onError` ends each render. A change of size starts another. */
  onLoadComplete: () => void;
  onError: () => void;
}

export interface PageRenderer {
  PageViewer: ComponentType<PageViewerProps>;
  PageThumbnail: ComponentType<PageThumbnailProps>;
  /** For how long after a load, scroll, zoom or resize it is unsafe to unmount `PageViewer`. */
  maxViewerRenderMs: number;
}

/** Everything that touches the device. An entry point passes one implementation to `App`. */
export interface Services {
  storage: FileStorage;
  filePicker: FilePicker;
  fileSharer: FileSharer;
  incomingFiles: IncomingFiles;
  clipboard: TextClipboard;
  pageRenderer: PageRenderer;
  /** Runs `work`. A locked screen would stop the timers that long work yields through. */
  keepScreenAwake: <Value>(work: () => Promise<Value>) => Promise<Value>;
  createId: () => string;
}
