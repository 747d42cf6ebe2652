const ASCII_DIGITS = /^[0-9]+$/;
const DECIMAL_DIGIT = /^\p{Nd}$/u;
const ROMAN_NUMERAL = /^(?=.)m{0,3}(?:c[md]|d?c{0,3})(?:x[cl]|l?x{0,3})(?:i[xv]|v?i{0,3})$/;
const CJK_DIGITS = '〇一二三四五六七八九';
const CJK_POWERS_OF_TEN = '十百千';
const ROMAN_DIGIT_VALUES: Record<string, number> = {
  i: 1,
  v: 5,
  x: 10,
  l: 50,
  c: 100,
  d: 500,
  m: 1000,
};

/** Returns the value of `text` if it consists of decimal digits of any script, or else null. */
export function parseDigits(text: string): number | null {
  if (ASCII_DIGITS.test(text)) return Number(text);
  let value: number | null = null;
  for (const character of text) {
    if (!DECIMAL_DIGIT.test(character)) return null;
    value = (value ?? 0) * 10 + getDigitValue(character.codePointAt(0) ?? 0);
  }
  return value;
}

/** Unicode encodes each script's digits as ten consecutive code points that start with zero. */
function getDigitValue(codePoint: number): number {
  let runStart = codePoint;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(runStart - 1))) runStart -= 1;
  return (codePoint - runStart) % 10;
}

/** Returns the value of a well-formed roman numeral in either letter case, or else null. */
export function parseRomanNumeral(text: string): number | null {
  const numeral = text.normalize('NFKC').toLowerCase();
  if (!ROMAN_NUMERAL.test(numeral)) return null;
  const digitValues = Array.from(numeral, (digit) => ROMAN_DIGIT_VALUES[digit] ?? 0);
  return digitValues.reduce(
    (sum, value, index) => (value < (digitValues[index + 1] ?? 0) ? sum - value : sum + value),
    0,
  );
}

/** Returns the value of a Chinese or Japanese numeral, such as 105 for "一百零五", or else null. */
export function parseCjkNumeral(text: string): number | null {
  let sum = 0;
  let pendingDigits = 0;
  for (const character of text.replaceAll('零', '〇').replaceAll('两', '二')) {
    const digit = CJK_DIGITS.indexOf(character);
    const exponent = CJK_POWERS_OF_TEN.indexOf(character) + 1;
    if (digit !== -1) {
      pendingDigits = pendingDigits * 10 + digit;
    } else if (exponent > 0) {
      sum += (pendingDigits || 1) * 10 ** exponent;
      pendingDigits = 0;
    } else {
      return null;
    }
  }
  return text === '' ? null : sum + pendingDigits;
}
