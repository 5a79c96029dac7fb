import { StyleSheet } from 'react-native';

// One family per weight: Android cannot select an asset font by `fontWeight`.
export const fonts = {
  serif: 'Fraunces-SemiBold',
  regular: 'PlusJakartaSans-Regular',
  medium: 'PlusJakartaSans-Medium',
  semiBold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
};

export const textStyles = StyleSheet.create({
  figure: { fontFamily: fonts.serif, fontSize: 48, lineHeight: 56 },
  display: {
    fontFamily: fonts.serif,
    fontSize: 32,
    lineHeight: 38,
    letterSpacing: -0.5,
  },
  compactDisplay: {
    fontFamily: fonts.serif,
    fontSize: 26,
    lineHeight: 32,
    letterSpacing: -0.4,
  },
  title: {
    fontFamily: fonts.serif,
    fontSize: 24,
    lineHeight: 30,
    letterSpacing: -0.25,
  },
  heading: { fontFamily: fonts.serif, fontSize: 19, lineHeight: 25 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
});

export type TextVariant = keyof typeof textStyles;

/** Headings are already large; at 200% a single word would exceed the screen. */
export const MAX_FONT_SCALE: Partial<Record<TextVariant, number>> = {
  figure: 1.3,
  display: 1.3,
  compactDisplay: 1.4,
  title: 1.5,
  heading: 1.7,
};

/** For labels in bars, which cannot grow with their text. */
export const MAX_BAR_FONT_SCALE = 1.2;
