import fc from 'fast-check';

import { createRange } from '@/core/collections';
import { createReferencePattern } from '@/core/pdf/inventory/referencePattern';

const MAX_NUMBER = 1200;
const REFERENCES = createRange(1, MAX_NUMBER)
  .map((objectNumber) => `${objectNumber} 0 R`)
  .join(' ');

function listMatchedNumbers(pattern) {
  return [...REFERENCES.matchAll(pattern)].map((match) => Number(match[2]));
}

describe('createReferencePattern', () => {
  it('matches exactly the references in the range', () => {
    const boundArbitrary = fc.integer({ min: 1, max: MAX_NUMBER });
    fc.assert(
      fc.property(boundArbitrary, boundArbitrary, (firstNumber, endNumber) => {
        expect(listMatchedNumbers(createReferencePattern(firstNumber, endNumber))).toEqual(
          createRange(firstNumber, endNumber - 1),
        );
      }),
      { seed: 1 },
    );
  });

  it('has no upper bound by default', () => {
    expect(listMatchedNumbers(createReferencePattern(97))).toEqual(createRange(97, MAX_NUMBER));
  });

  it('does not take the decimals of a colour for an object number', () => {
    expect(createReferencePattern(1).test('0 0.502 0 RG')).toBe(false);
  });

  it('captures the key of the reference', () => {
    expect(createReferencePattern(1).exec('<</Next\n7 0 R>>').slice(1)).toEqual(['Next', '7']);
  });
});
