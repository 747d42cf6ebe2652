import { parseDigits } from '@/core/numbering/numerals';

/** Parses an optional sign and digits of any script, which number pads type in some locales. */
export function parseTypedInteger(text: string): number | null {
  const [, sign, digits = ''] = /^([+\-−]?)(.*)$/.exec(text.trim()) ?? [];
  const magnitude = parseDigits(digits);
  if (magnitude === null) return null;
  return sign === '' || sign === '+' ? magnitude : 0 - magnitude;
}
