/**
 * Returns a global pattern for the references to the objects from `firstNumber` up to, but not
 * including, `endNumber`. Group 1 is the name before the reference, if any, and group 2 is the
 * object number. Matching only these is several times faster than comparing each reference.
 */
export function createReferencePattern(firstNumber: number, endNumber?: number): RegExp {
  const lowerBound = `(?=${formatMinimumPattern(firstNumber)})`;
  const upperBound = endNumber === undefined ? '' : `(?!${formatMinimumPattern(endNumber)})`;
  const digits = `\\d*${'\\d'.repeat(String(firstNumber).length)}`;
  const objectNumber = `(?<![\\d.])0*${upperBound}(?!0)${lowerBound}(${digits})`;
  const reference = `(?:/(\\w+)[\\0- ]+)?${objectNumber}[\\0- ]+\\d+[\\0- ]*R`;
  return new RegExp(`R(?<=${reference})`, 'g');
}

/**
 * Returns a pattern for the start of each integer from `minimum` up. For 27, it is
 * `27|\d\d\d|[3-9]\d|2[8-9]`.
 */
function formatMinimumPattern(minimum: number): string {
  const digits = String(minimum);
  const alternatives = [digits, '\\d'.repeat(digits.length + 1)];
  for (let index = 0; index < digits.length; index++) {
    const higherDigit = Number(digits[index]) + 1;
    if (higherDigit > 9) continue;
    const laterDigits = '\\d'.repeat(digits.length - index - 1);
    alternatives.push(`${digits.slice(0, index)}[${higherDigit}-9]${laterDigits}`);
  }
  return alternatives.join('|');
}
