import { clampOffset, getRenderScale, PAGE_MARGIN } from '@/features/outlineImport/pageZoom';

describe('clampOffset', () => {
  it('centres a page that fits', () => {
    expect(clampOffset(-500, 200, 300)).toBe(50);
  });

  it('stops a larger page at either edge', () => {
    const offsets = [999, -999].map((offset) => clampOffset(offset, 800, 300));

    expect(offsets).toEqual([PAGE_MARGIN, -500 - PAGE_MARGIN]);
  });
});

describe('getRenderScale', () => {
  it('limits the bitmap to six million pixels', () => {
    expect(getRenderScale({ width: 500, height: 750 }, 4, 2)).toBe(2);
  });

  it('limits the longer side of a strip to 4,096 pixels', () => {
    expect(getRenderScale({ width: 100, height: 4096 }, 1, 2)).toBe(0.5);
  });
});
