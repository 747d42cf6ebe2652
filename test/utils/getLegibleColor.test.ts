import Color from 'color';
import fc from 'fast-check';

import { DARK_THEME, LIGHT_THEME } from '@/constants/theme';
import { getLegibleColor } from '@/utils/getLegibleColor';

const componentArbitrary = fc.nat(255).map((value) => value / 255);

describe('getLegibleColor', () => {
  it.each([
    ['light', LIGHT_THEME],
    ['dark', DARK_THEME],
  ])('gives any colour a contrast of 4.5 in the %s theme', (_, theme) => {
    fc.assert(
      fc.property(componentArbitrary, componentArbitrary, componentArbitrary, (...rgb) => {
        const color = Color(getLegibleColor(rgb, theme));
        for (const background of [theme.colors.background, theme.colors.card]) {
          expect(color.contrast(Color(background))).toBeGreaterThanOrEqual(4.5);
        }
      }),
      { seed: 20270108 },
    );
  });

  it('keeps a colour that is already legible', () => {
    expect(getLegibleColor([0, 0, 1], LIGHT_THEME)).toBe('#0000FF');
  });

  it('keeps the hue of a colour that it darkens', () => {
    expect(Color(getLegibleColor([1, 1, 0], LIGHT_THEME)).hue()).toBe(60);
  });
});
