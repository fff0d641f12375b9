import type { TextStyle } from 'react-native';

// expo-font registers each weight as its own family, so a style sets fontFamily and never fontWeight.
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  mono: 'JetBrainsMono_400Regular',
  monoBold: 'JetBrainsMono_700Bold',
} as const;

const { regular, medium, semibold, bold, mono, monoBold } = fontFamilies;

export const typography = {
  display: { fontFamily: bold, fontSize: 40, lineHeight: 48, letterSpacing: -1.7 },
  largeTitle: { fontFamily: bold, fontSize: 34, lineHeight: 41, letterSpacing: -1.6 },
  title: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  heading: { fontFamily: bold, fontSize: 20, lineHeight: 25, letterSpacing: -0.35 },
  headline: { fontFamily: semibold, fontSize: 16, lineHeight: 21, letterSpacing: -0.2 },
  bodyLarge: { fontFamily: regular, fontSize: 16, lineHeight: 21, letterSpacing: -0.1 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  bodyMedium: { fontFamily: medium, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  bodyStrong: { fontFamily: semibold, fontSize: 15, lineHeight: 20, letterSpacing: -0.15 },
  paragraph: { fontFamily: regular, fontSize: 15, lineHeight: 22, letterSpacing: -0.1 },
  label: { fontFamily: semibold, fontSize: 14, lineHeight: 19, letterSpacing: -0.15 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18, letterSpacing: -0.05 },
  captionStrong: { fontFamily: semibold, fontSize: 13, lineHeight: 18, letterSpacing: -0.1 },
  footnote: { fontFamily: regular, fontSize: 12, lineHeight: 16, letterSpacing: 0 },
  footnoteStrong: { fontFamily: semibold, fontSize: 12, lineHeight: 16, letterSpacing: -0.1 },
  tabLabel: { fontFamily: semibold, fontSize: 10, lineHeight: 13, letterSpacing: -0.1 },
  code: { fontFamily: mono, fontSize: 12, lineHeight: 17, letterSpacing: 0 },
  codeStrong: { fontFamily: monoBold, fontSize: 12, lineHeight: 17, letterSpacing: 0 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 2;
/** The height of the native bar does not grow with the text. */
export const MAX_BAR_FONT_SCALE = 1.15;
const MAX_FONT_SIZE = 48;

/** Text scales to 200%. Titles stop at `MAX_FONT_SIZE`, above which one word is wider than a small phone. */
export function getMaxFontScale(variant: TextVariant): number {
  return Math.min(MAX_FONT_SCALE, MAX_FONT_SIZE / typography[variant].fontSize);
}
