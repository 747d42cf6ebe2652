import { Encodings, Font, FontNames } from '@pdf-lib/standard-fonts';

import { getGlyphNameText } from './glyphNames';
import type { FontStyle } from './types';

const AVERAGE_WIDTH_EM = 0.5;

const widthsByFontName = new Map<FontNames, Map<string | undefined, number>>();

/** Returns the width of `text` in em in the standard font that a viewer would substitute. */
export function getStandardWidth(style: FontStyle, text: string | undefined): number {
  const fontName = findStandardFont(style);
  let widths = widthsByFontName.get(fontName);
  if (widths === undefined) {
    widths = loadWidths(fontName);
    widthsByFontName.set(fontName, widths);
  }
  return widths.get(text) ?? AVERAGE_WIDTH_EM;
}

function findStandardFont({ fontName, isBold, isItalic, isMonospace }: FontStyle): FontNames {
  if (isMonospace) return FontNames.Courier;
  if (fontName.startsWith('Symbol')) return FontNames.Symbol;
  if (fontName.includes('Dingbats')) return FontNames.ZapfDingbats;
  // An oblique font has the widths of its upright one.
  if (!fontName.includes('Times')) return isBold ? FontNames.HelveticaBold : FontNames.Helvetica;
  if (isBold) return isItalic ? FontNames.TimesRomanBoldItalic : FontNames.TimesRomanBold;
  return isItalic ? FontNames.TimesRomanItalic : FontNames.TimesRoman;
}

function loadWidths(fontName: FontNames): Map<string | undefined, number> {
  const dingbats = Encodings.ZapfDingbats;
  const dingbatTexts = new Map(
    dingbats.supportedCodePoints.map((codePoint) => [
      dingbats.encodeUnicodeCodePoint(codePoint).name,
      String.fromCodePoint(codePoint),
    ]),
  );
  // Of two glyphs with one text, the first wins: "one" is listed before "onesuperior".
  return new Map(
    Font.load(fontName)
      .CharMetrics.toReversed()
      .map(({ N: glyphName, WX: width }) => [
        getGlyphNameText(glyphName) ?? dingbatTexts.get(glyphName),
        width / 1000,
      ]),
  );
}
