import type { BookmarkStyle } from './bookmark';

/** An absent style, an absent flag and a false flag are all equal. */
export function isSameStyle(first: BookmarkStyle = {}, second: BookmarkStyle = {}): boolean {
  return (
    !first.isBold === !second.isBold &&
    !first.isItalic === !second.isItalic &&
    isSameColor(first.color, second.color)
  );
}

export function isSameColor(
  first: BookmarkStyle['color'],
  second: BookmarkStyle['color'],
): boolean {
  if (first === undefined || second === undefined) return first === second;
  return first.every((component, index) => component === second[index]);
}

/** Overrides the members that `patch` has, even if they are undefined. A plain style is absent. */
export function patchStyle(
  style: BookmarkStyle | undefined,
  patch: BookmarkStyle,
): BookmarkStyle | undefined {
  const patchedStyle = { ...style, ...patch };
  if (isSameStyle(patchedStyle, style)) return style;
  return isSameStyle(patchedStyle, undefined) ? undefined : patchedStyle;
}
