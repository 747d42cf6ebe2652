import { BufferedSource } from '@/core/pdf/BufferedSource';
import { eraseRanges } from '@/core/pdf/erasure/eraseRanges';
import { Task } from '@/core/Task';
import { toBytes, toText } from '@/test/fixtures/pdfBuilder';
import { toByteSource } from '@/test/support/pdfEngine';

describe('eraseRanges', () => {
  it('erases all of a long range that contains other ranges', async () => {
    const file = 'x'.repeat(100_000);
    const output = toBytes(file);
    const sink = { writeBytes: (offset, bytes) => output.set(bytes, offset) };
    const ranges = [
      { start: 0, end: 100_000 },
      { start: 70_000, end: 70_010 },
      { start: 70_020, end: 70_030 },
    ];

    await eraseRanges(new BufferedSource(toByteSource(file)), sink, ranges, new Task());

    expect(toText(output).replaceAll(' ', '')).toBe('()');
  });
});
