import type { TextStyle } from 'react-native';

/** Each cut is its own family. Never set `fontWeight`: Android would use the system font. */
export const FONTS = {
  title: 'FunnelDisplay_600SemiBold',
  number: 'Rajdhani_700Bold',
  regular: 'Onest_400Regular',
  medium: 'Onest_500Medium',
  semibold: 'Onest_600SemiBold',
  bold: 'Onest_700Bold',
} as const;

function createVariant(fontFamily: string, fontSize: number, lineHeight: number): TextStyle {
  return { fontFamily, fontSize, lineHeight };
}

/** Rajdhani's ascent plus descent, as a multiple of the font size. */
const NUMBER_LINE_HEIGHT_RATIO = 1.276;

/** iOS raises text whose line height is below the font's own, so margins reduce it to `height`. */
function createNumberVariant(fontSize: number, height: number): TextStyle {
  const lineHeight = Math.ceil(fontSize * NUMBER_LINE_HEIGHT_RATIO);
  return {
    ...createVariant(FONTS.number, fontSize, lineHeight),
    marginVertical: (height - lineHeight) / 2,
  };
}

export const TEXT_VARIANTS = {
  brand: createVariant(FONTS.title, 38, 48),
  screenTitle: createVariant(FONTS.title, 28, 35),
  title: createVariant(FONTS.title, 22, 28),
  numberHero: createNumberVariant(76, 84),
  numberXLarge: createNumberVariant(58, 64),
  numberLarge: createNumberVariant(40, 46),
  numberMedium: createNumberVariant(28, 31),
  numberSmall: createNumberVariant(22, 26),
  numberXSmall: createNumberVariant(18, 22),
  button: createVariant(FONTS.bold, 16, 22),
  headline: createVariant(FONTS.semibold, 15, 20),
  body: createVariant(FONTS.regular, 15, 21),
  bodyMedium: createVariant(FONTS.medium, 15, 21),
  callout: createVariant(FONTS.regular, 13.5, 19),
  label: createVariant(FONTS.medium, 13, 18),
  labelStrong: createVariant(FONTS.semibold, 13.5, 19),
  caption: createVariant(FONTS.regular, 12.5, 17),
  captionMedium: createVariant(FONTS.medium, 12, 16),
  footnote: createVariant(FONTS.regular, 11.5, 15),
  footnoteStrong: createVariant(FONTS.semibold, 11.5, 15),
  overline: {
    ...createVariant(FONTS.bold, 11, 16),
    letterSpacing: 1.4,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Returns the limit on system text scaling: 200% for running text, less for display sizes. */
export function getMaxFontScale(variant: TextVariant): number {
  const { fontSize = 0 } = TEXT_VARIANTS[variant];
  if (fontSize >= 38) return 1.15;
  return fontSize >= 22 ? 1.5 : 2;
}
