/** Random access to a file's bytes. */
export interface ByteSource {
  readonly size: number;
  /** Returns a new array. A range that crosses the end of the file returns fewer bytes. */
  readBytes: (offset: number, length: number) => Uint8Array;
}
