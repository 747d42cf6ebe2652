import { type BodyStyle, compareSizes } from '../pages/findBodyStyle';
import type { HeadingStyle } from './types';

/** Returns a positive number if `first` is the style of a higher level, and 0 for equal ranks. */
export function compareProminence(
  first: HeadingStyle,
  second: HeadingStyle,
  body: BodyStyle,
): number {
  return (
    compareSizes(first.fontSize, second.fontSize, body) ||
    Number(first.isUpperCase) - Number(second.isUpperCase) ||
    Number(first.isCentered) - Number(second.isCentered) ||
    Number(first.isBold) - Number(second.isBold) ||
    Number(second.isItalic) - Number(first.isItalic)
  );
}
