import type { TextStyle } from 'react-native';

const LIGHT_COLORS = {
  primary: '#4F46E5',
  onPrimary: '#FFFFFF',
  primaryTint: 'rgba(79, 70, 229, 0.09)',
  background: '#F8FAFC',
  backgroundSecondary: '#F1F5F9',
  card: '#FFFFFF',
  text: '#0F172A',
  textSecondary: '#64748B',
  border: '#E2E8F0',
  success: '#047857',
  successTint: '#D1FAE5',
  warning: '#B45309',
  warningTint: '#FEF3C7',
  error: '#B91C1C',
  errorTint: '#FEE2E2',
  pageBackdrop: '#525659',
  pill: '#1E293B',
  /** Text on the gradients and on the dark pill. */
  onBrand: '#FFFFFF',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type StatusTone = 'success' | 'warning' | 'error';

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
}

export const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    primary: '#818CF8',
    onPrimary: '#000000',
    primaryTint: 'rgba(129, 140, 248, 0.15)',
    background: '#000000',
    backgroundSecondary: '#0A0A0A',
    card: '#121212',
    text: '#F1F5F9',
    textSecondary: '#94A3B8',
    border: '#262626',
    success: '#34D399',
    successTint: 'rgba(52, 211, 153, 0.15)',
    warning: '#FBBF24',
    warningTint: 'rgba(251, 191, 36, 0.15)',
    error: '#F87171',
    errorTint: 'rgba(248, 113, 113, 0.15)',
    pageBackdrop: '#1F2937',
    pill: '#334155',
    onBrand: '#FFFFFF',
  },
};

/** Colours that are the same in both themes. */
export const BRAND = {
  headerGradient: ['#4F46E5', '#7C3AED', '#EC4899'],
  buttonGradient: ['#4F46E5', '#7C3AED'],
  indigo: '#4F46E5',
  violet: '#7C3AED',
  cyan: '#0891B2',
  translucentWhite: 'rgba(255, 255, 255, 0.15)',
  translucentBlack: 'rgba(0, 0, 0, 0.18)',
  pillAction: '#C7D2FE',
  scrim: 'rgba(0, 0, 0, 0.45)',
  paper: '#FFFFFF',
  pdfTile: { foreground: '#DC2626', background: '#FEE2E2' },
  csvTile: { foreground: '#059669', background: '#D1FAE5' },
  floatingShadow: '0 0 16px rgba(15, 23, 42, 0.18)',
} as const;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { small: 8, control: 12, button: 16, card: 18, sheet: 24 } as const;
export const BORDER_WIDTH = 1.5;
export const MIN_TARGET_SIZE = 44;
export const DISABLED_OPACITY = 0.35;
export const SPLIT_LAYOUT_MIN_WIDTH = 768;
/** Single-column screens are centred at this width on a tablet. */
export const MAX_CONTENT_WIDTH = 720;

/** An embedded font has its file name on Android, and its PostScript name on iOS. */
function selectFontName(fileName: string, postScriptName: string): string {
  return process.env.EXPO_OS === 'ios' ? postScriptName : fileName;
}

/** The fonts that app.json embeds. Each face is its own family. */
export const FONT_FAMILY = {
  medium: selectFontName('Inter_500Medium', 'Inter-Medium'),
  mediumItalic: selectFontName('Inter_500Medium_Italic', 'Inter-MediumItalic'),
  semiBold: selectFontName('Inter_600SemiBold', 'Inter-SemiBold'),
  bold: selectFontName('Inter_700Bold', 'Inter-Bold'),
  extraBold: selectFontName('Inter_800ExtraBold', 'Inter-ExtraBold'),
  extraBoldItalic: selectFontName('Inter_800ExtraBold_Italic', 'Inter-ExtraBoldItalic'),
  icons: selectFontName('MaterialIcons', 'MaterialIcons-Regular'),
} as const;

/**
 * The `fontStyle` of the italic families. Without "italic", iOS selects the upright face of the same
 * weight. With it, Android looks for another file and falls back to the system font.
 */
export const ITALIC_FONT_STYLE = process.env.EXPO_OS === 'ios' ? 'italic' : 'normal';

export const TYPOGRAPHY = {
  display: { fontSize: 22, fontFamily: FONT_FAMILY.extraBold },
  headline: { fontSize: 22, fontFamily: FONT_FAMILY.bold },
  title: { fontSize: 20, fontFamily: FONT_FAMILY.bold },
  heading: { fontSize: 17, fontFamily: FONT_FAMILY.bold },
  bodyLarge: { fontSize: 16, fontFamily: FONT_FAMILY.medium },
  bodyBold: { fontSize: 15, fontFamily: FONT_FAMILY.bold },
  bodyStrong: { fontSize: 15, fontFamily: FONT_FAMILY.semiBold },
  body: { fontSize: 15, fontFamily: FONT_FAMILY.medium },
  labelStrong: { fontSize: 13, fontFamily: FONT_FAMILY.semiBold },
  label: { fontSize: 13, fontFamily: FONT_FAMILY.medium },
  captionStrong: { fontSize: 12, fontFamily: FONT_FAMILY.semiBold },
  caption: { fontSize: 12, fontFamily: FONT_FAMILY.medium },
  micro: { fontSize: 11, fontFamily: FONT_FAMILY.semiBold },
} as const satisfies Record<string, TextStyle>;
