import type { TextStyle } from 'react-native';

/** Each weight is its own family, so styles set `fontFamily` and never `fontWeight`. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

export const typography = {
  display: { fontFamily: fontFamilies.extrabold, fontSize: 40, lineHeight: 48 },
  hero: { fontFamily: fontFamilies.extrabold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 30 },
  section: { fontFamily: fontFamilies.semibold, fontSize: 20, lineHeight: 26 },
  cardTitle: { fontFamily: fontFamilies.semibold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 21 },
  small: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 19 },
  smallStrong: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fontFamilies.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Limits of the system text scale: for content, and for text inside a shape of fixed size. */
export const MAX_FONT_SCALE = 2;
export const MAX_COMPACT_FONT_SCALE = 1.3;
