import type { Task } from '../../Task';
import type { BufferedSource } from '../BufferedSource';
import { encodeLatin1 } from '../bytes';
import type { ByteSink } from '../ByteSink';
import type { ByteRange } from '../objects/parseObject';

const SPACE = 0x20;
const EMPTY_STRING_BYTES = encodeLatin1('()');
/** Ranges within this distance of a batch's start share one write. */
const BATCH_BYTES = 65_536;
const MAX_WRITE_BYTES = 2 * BATCH_BYTES;

interface Batch extends ByteRange {
  ranges: ByteRange[];
}

/** Overwrites each of `ranges` in `sink` with a valid object of equal length. */
export async function eraseRanges(
  source: BufferedSource,
  sink: ByteSink,
  ranges: readonly ByteRange[],
  task: Task,
): Promise<void> {
  for (const batch of groupIntoBatches(ranges)) {
    const getLength = (offset: number): number => Math.min(batch.end - offset, MAX_WRITE_BYTES);
    const bytes = source.readBytes(batch.start, getLength(batch.start)).slice();
    for (const { start, end } of batch.ranges) {
      bytes.fill(SPACE, start - batch.start, end - batch.start);
      bytes.set(EMPTY_STRING_BYTES, start - batch.start);
    }
    sink.writeBytes(batch.start, bytes);
    if (task.isYieldDue()) await task.yieldToEventLoop();

    // The rest of the batch is part of one long range, such as an attached file.
    for (
      let offset = batch.start + MAX_WRITE_BYTES;
      offset < batch.end;
      offset += MAX_WRITE_BYTES
    ) {
      sink.writeBytes(offset, new Uint8Array(getLength(offset)).fill(SPACE));
      if (task.isYieldDue()) await task.yieldToEventLoop();
    }
  }
}

function groupIntoBatches(ranges: readonly ByteRange[]): Batch[] {
  const batches: Batch[] = [];
  for (const range of mergeOverlaps(ranges)) {
    const batch = batches.at(-1);
    if (batch !== undefined && range.start < batch.start + BATCH_BYTES) {
      batch.end = Math.max(batch.end, range.end);
      batch.ranges.push(range);
    } else {
      batches.push({ start: range.start, end: range.end, ranges: [range] });
    }
  }
  return batches;
}

/** Returns disjoint ranges in order. A batch inside another one would write erased bytes back. */
function mergeOverlaps(ranges: readonly ByteRange[]): ByteRange[] {
  const mergedRanges: ByteRange[] = [];
  for (const { start, end } of [...ranges].sort((first, second) => first.start - second.start)) {
    const previous = mergedRanges.at(-1);
    if (previous !== undefined && start < previous.end) previous.end = Math.max(previous.end, end);
    else mergedRanges.push({ start, end });
  }
  return mergedRanges;
}
