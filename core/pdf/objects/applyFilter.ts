import { Inflate } from 'pako';
import { decodePDFRawStream, mergeUint8Arrays } from 'pdf-lib';

import { MAX_DECODED_STREAM_BYTES } from '../../limits';
import { DamagedPdfError, StreamLimitError } from '../pdfErrors';
import { EMPTY_CONTEXT } from './buildObject';

/** Deflate expands up to 1,000 times, so one step can produce 2 MB. */
const INPUT_STEP_BYTES = 2048;
const OUTPUT_CHUNK_BYTES = 32_768;
const ZLIB_HEADER_BYTES = 2;

/** Decodes `data` with one stream filter. It pauses after each step, so its caller can yield. */
export function* applyFilter(data: Uint8Array, filterName: string): Generator<void, Uint8Array> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  const decoder =
    filterName === 'FlateDecode' ? inflateChunks(data) : decodeChunks(data, filterName);
  for (const chunk of decoder) {
    byteCount += chunk.length;
    if (byteCount > MAX_DECODED_STREAM_BYTES) throw new StreamLimitError();
    chunks.push(chunk);
    yield;
  }
  return mergeUint8Arrays(chunks);
}

/**
 * pdf-lib inflates a whole deflate block at once, and a 1 MB block can hold 1 GB. Like PDF viewers,
 * this ignores the checksum and keeps the output of a truncated stream.
 */
function* inflateChunks(data: Uint8Array): Generator<Uint8Array> {
  const pendingChunks: Uint8Array[] = [];
  const inflater = new Inflate({ raw: true, chunkSize: OUTPUT_CHUNK_BYTES });
  inflater.onData = (chunk: Uint8Array) => pendingChunks.push(chunk);
  let isActive = true;
  for (let start = ZLIB_HEADER_BYTES; isActive && start < data.length; start += INPUT_STEP_BYTES) {
    const end = start + INPUT_STEP_BYTES;
    isActive = inflater.push(data.subarray(start, end), end >= data.length);
    yield* pendingChunks.splice(0);
  }
}

function* decodeChunks(data: Uint8Array, filterName: string): Generator<Uint8Array> {
  try {
    const decoder = decodePDFRawStream(EMPTY_CONTEXT.stream(data, { Filter: filterName }));
    for (;;) {
      const chunk = decoder.getBytes(OUTPUT_CHUNK_BYTES);
      if (chunk.length === 0) return;
      yield new Uint8Array(chunk);
    }
  } catch (error) {
    throw new DamagedPdfError(`The /${filterName} filter failed: ${String(error)}`);
  }
}
