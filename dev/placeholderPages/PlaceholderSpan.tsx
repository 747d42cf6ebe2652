import type { ReactElement } from 'react';
import { Platform, StyleSheet, Text, View } from 'react-native';

import { LIGHT_THEME } from '@/constants/theme';
import type { TextSpan } from '@/core/pdf/text/types';

/** Smaller text is drawn as a bar. */
const MIN_LEGIBLE_FONT_SIZE = 4.5;

/** The distance from the top of a line to its baseline, as a fraction of the font size. */
const ASCENT_RATIO = 0.9;

interface PlaceholderSpanProps {
  span: TextSpan;
  baseline: number;
  scale: number;
}

export function PlaceholderSpan({ span, baseline, scale }: PlaceholderSpanProps): ReactElement {
  const fontSize = span.fontSize * scale;
  const left = span.left * scale;
  const width = (span.right - span.left) * scale;

  if (fontSize < MIN_LEGIBLE_FONT_SIZE) {
    const height = fontSize / 2;
    const opacity = span.isBold ? 0.7 : 0.2;
    return (
      <View
        style={[styles.bar, { left, top: baseline * scale - height, width, height, opacity }]}
      />
    );
  }
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={[
        styles.text,
        span.isBold && styles.bold,
        span.isItalic && styles.italic,
        // The substitute font can be wider than the original.
        {
          left,
          top: baseline * scale - fontSize * ASCENT_RATIO,
          width: 2 * width + fontSize,
          fontSize,
        },
      ]}
    >
      {span.text}
    </Text>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', backgroundColor: LIGHT_THEME.colors.text },
  text: {
    position: 'absolute',
    color: LIGHT_THEME.colors.text,
    fontFamily: Platform.select({ android: 'serif', default: 'Times New Roman' }),
    textAlign: 'left',
  },
  bold: { fontWeight: 'bold' },
  italic: { fontStyle: 'italic' },
});
