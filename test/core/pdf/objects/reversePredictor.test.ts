import { reversePredictor } from '@/core/pdf/objects/reversePredictor';

const PARAMETERS = { predictor: 15, colorCount: 1, bitsPerComponent: 8, columnCount: 3 };

describe('reversePredictor', () => {
  it.each([
    ['None', 0, [1, 2, 3]],
    ['Sub', 1, [1, 3, 6]],
    ['Up', 2, [11, 12, 2]],
    ['Average', 3, [6, 10, 135]],
    ['Paeth', 4, [11, 13, 2]],
  ])('reverses the PNG filter %s', (_name, filterType, expectedRow) => {
    const data = Uint8Array.of(0, 10, 10, 255, filterType, 1, 2, 3);

    expect([...reversePredictor(data, PARAMETERS)]).toEqual([10, 10, 255, ...expectedRow]);
  });

  it('reverses the TIFF predictor', () => {
    const data = Uint8Array.of(1, 1, 1, 5, 1, 1);

    expect([...reversePredictor(data, { ...PARAMETERS, predictor: 2 })]).toEqual([
      1, 2, 3, 5, 6, 7,
    ]);
  });
});
