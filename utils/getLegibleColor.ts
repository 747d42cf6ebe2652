import Color from 'color';

import type { Theme } from '@/constants/theme';
import type { BookmarkStyle } from '@/core/outline/bookmark';

/** WCAG 2.2, success criterion 1.4.3. */
const MIN_CONTRAST = 4.5;
const LIGHTNESS_STEP = 2;

/** Returns a bookmark's colour, lightened or darkened until it is legible on a row and a card. */
export function getLegibleColor(
  rgb: NonNullable<BookmarkStyle['color']>,
  { isDark, colors }: Theme,
): string {
  const tint = Color(colors.primaryTint);
  const selectedRowColor = Color(colors.background).mix(tint.alpha(1), tint.alpha());
  const backgrounds = [selectedRowColor, Color(colors.card)];
  const color = Color.rgb(rgb.map((component) => 255 * component));
  const step = isDark ? LIGHTNESS_STEP : -LIGHTNESS_STEP;
  for (let lightness = color.lightness(); lightness >= 0 && lightness <= 100; lightness += step) {
    const hex = color.lightness(lightness).hex();
    if (backgrounds.every((background) => Color(hex).contrast(background) >= MIN_CONTRAST)) {
      return hex;
    }
  }
  return colors.text;
}
