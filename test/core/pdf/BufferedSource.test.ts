import { BufferedSource } from '@/core/pdf/BufferedSource';
import { toByteSource } from '@/test/support/pdfEngine';

describe('BufferedSource', () => {
  it('serves nearby reads with one read of the file', () => {
    const byteSource = toByteSource('0123456789');
    const readBytes = jest.fn(byteSource.readBytes);
    const source = new BufferedSource({ ...byteSource, readBytes });

    expect([source.readText(0, 2), source.readText(8, 5)]).toEqual(['01', '89']);
    expect(readBytes).toHaveBeenCalledTimes(1);
  });

  it('counts offsets from startOffset', () => {
    expect(new BufferedSource(toByteSource('0123456789'), 4).readText(1, 2)).toBe('56');
  });

  it.each([-1, 0.5, 10, NaN])('returns no bytes at offset %s', (offset) => {
    expect(new BufferedSource(toByteSource('0123456789')).readText(offset, 2)).toBe('');
  });

  it('finds a pattern with a lookbehind wherever a search step ends', () => {
    const offsets = Array.from({ length: 700 }, (_, index) => index + 1);

    const matchOffsets = offsets.map((offset) => {
      const source = new BufferedSource(toByteSource(`${'>'.padStart(offset)}keyword`));
      return source.findPattern(/(?<=>)keyword/g, 0)?.start;
    });

    expect(matchOffsets).toEqual(offsets);
  });
});
