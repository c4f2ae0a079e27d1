import { StyleSheet } from 'react-native';

/**
 * Each value is a font's file name and PostScript name. Never combine one with fontWeight or
 * fontStyle: Android then looks for another file and falls back to the system font.
 */
export const FONT_FAMILIES = {
  serif: 'Fraunces-Regular',
  serifSemiBold: 'Fraunces-SemiBold',
  sans: 'Figtree-Regular',
  sansSemiBold: 'Figtree-SemiBold',
  monospace: 'DMMono-Regular',
} as const;

export const typography = StyleSheet.create({
  display: { fontFamily: FONT_FAMILIES.serifSemiBold, fontSize: 36, lineHeight: 42 },
  title: { fontFamily: FONT_FAMILIES.serifSemiBold, fontSize: 26, lineHeight: 32 },
  subtitle: { fontFamily: FONT_FAMILIES.serifSemiBold, fontSize: 21, lineHeight: 27 },
  navigationTitle: { fontFamily: FONT_FAMILIES.serifSemiBold, fontSize: 18, lineHeight: 22 },
  heading: { fontFamily: FONT_FAMILIES.serifSemiBold, fontSize: 17, lineHeight: 22 },
  bodySerif: { fontFamily: FONT_FAMILIES.serif, fontSize: 19, lineHeight: 26 },
  bodySerifSmall: { fontFamily: FONT_FAMILIES.serif, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.sans, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONT_FAMILIES.sansSemiBold, fontSize: 15, lineHeight: 21 },
  button: { fontFamily: FONT_FAMILIES.sansSemiBold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: FONT_FAMILIES.sans, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONT_FAMILIES.sansSemiBold, fontSize: 13, lineHeight: 18 },
  tabLabel: { fontFamily: FONT_FAMILIES.sansSemiBold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: FONT_FAMILIES.sansSemiBold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
  monospace: { fontFamily: FONT_FAMILIES.monospace, fontSize: 13, lineHeight: 18 },
  monospaceLarge: { fontFamily: FONT_FAMILIES.monospace, fontSize: 20, lineHeight: 26 },
});

export type TextVariant = keyof typeof typography;

/** Large variants scale less than body text, as the system's own titles do, so that words fit. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.4,
  subtitle: 1.6,
  navigationTitle: 1.3,
  bodySerif: 1.8,
};

export const DEFAULT_MAX_FONT_SCALE = 2;
