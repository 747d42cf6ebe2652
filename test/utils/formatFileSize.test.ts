import { formatFileSize } from '@/utils/formatFileSize';

describe('formatFileSize', () => {
  it.each([
    [26, '1 KB'],
    [6_200, '6 KB'],
    [999_600, '1 MB'],
    [48_240_000, '48.2 MB'],
    [999_960_000, '1 GB'],
    [1_250_000_000, '1.25 GB'],
  ])('formats %d as "%s"', (byteCount, expected) => {
    expect(formatFileSize(byteCount)).toBe(expected);
  });
});
