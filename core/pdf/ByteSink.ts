/** Random write access to a file's bytes. */
export interface ByteSink {
  /** Overwrites or extends the file at `offset`, which is at most the file's size. */
  writeBytes: (offset: number, bytes: Uint8Array) => void;
}
