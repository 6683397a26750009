import type { TextStyle } from 'react-native';

export const FONTS = {
  display: 'Fraunces_700Bold',
  regular: 'DMSans_400Regular',
  medium: 'DMSans_500Medium',
  bold: 'DMSans_700Bold',
} as const;

export const TEXT_VARIANTS = {
  display: { fontFamily: FONTS.display, fontSize: 42, lineHeight: 50, letterSpacing: -0.8 },
  title: { fontFamily: FONTS.display, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  headline: { fontFamily: FONTS.display, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  figure: { fontFamily: FONTS.display, fontSize: 18, lineHeight: 22 },
  value: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.6 },
  lead: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  bodyMedium: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21 },
  bodyBold: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionMedium: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  captionBold: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: FONTS.bold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const MAX_FONT_SCALE = 2;
/** For text in a shape or a line of a fixed size. */
export const LIMITED_FONT_SCALE = 1.25;

/** Text that is already large grows less, so that a date or a long word stays on one line. */
export function getMaxFontScale(fontSize: number): number {
  if (fontSize >= TEXT_VARIANTS.title.fontSize) return LIMITED_FONT_SCALE;
  return fontSize >= TEXT_VARIANTS.value.fontSize ? 1.6 : MAX_FONT_SCALE;
}
