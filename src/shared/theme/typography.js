// Each weight is its own family, because fontWeight falls back to the system font on Android.
export const fontFamilies = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  extraBold: 'Inter_800ExtraBold',
  mono: 'JetBrainsMono_500Medium',
};

const { regular, semiBold, extraBold, mono } = fontFamilies;

export const textStyles = {
  largeTitle: { fontFamily: extraBold, fontSize: 34, lineHeight: 40, letterSpacing: -1 },
  title: { fontFamily: extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  heading: { fontFamily: extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  subheading: { fontFamily: semiBold, fontSize: 17, lineHeight: 22 },
  bodyStrong: { fontFamily: semiBold, fontSize: 15, lineHeight: 20 },
  captionStrong: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  tabLabel: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
  input: { fontFamily: regular, fontSize: 17 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  section: {
    fontFamily: semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
  figureLarge: { fontFamily: mono, fontSize: 17 },
  figure: { fontFamily: mono, fontSize: 15, lineHeight: 20 },
  figureSmall: { fontFamily: mono, fontSize: 12, lineHeight: 18 },
};

/** Text follows the system text size up to 200%. Styles that are already large grow less. */
export function getMaxFontScale(variant) {
  return { largeTitle: 1.25, title: 1.3, heading: 1.5, tabLabel: 1.1 }[variant] ?? 2;
}
