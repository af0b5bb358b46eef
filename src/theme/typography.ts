/** Android ignores fontWeight on a custom font, so each weight is a family of its own. */
export const fontFamilies = {
  regular: 'Mukta_400Regular',
  medium: 'Mukta_500Medium',
  semibold: 'Mukta_600SemiBold',
  bold: 'Mukta_700Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

/** Each lineHeight is 1.5 times its fontSize, so that Devanagari vowel signs fit. */
export const textVariants = {
  display: { fontSize: 34, lineHeight: 51, fontFamily: fontFamilies.bold },
  title: { fontSize: 26, lineHeight: 39, fontFamily: fontFamilies.bold },
  heading: { fontSize: 22, lineHeight: 33, fontFamily: fontFamilies.bold },
  section: { fontSize: 18, lineHeight: 27, fontFamily: fontFamilies.bold },
  strong: { fontSize: 16, lineHeight: 24, fontFamily: fontFamilies.semibold },
  body: { fontSize: 16, lineHeight: 24, fontFamily: fontFamilies.regular },
  label: { fontSize: 14, lineHeight: 21, fontFamily: fontFamilies.semibold },
  secondary: { fontSize: 14, lineHeight: 21, fontFamily: fontFamilies.regular },
  caption: { fontSize: 12, lineHeight: 18, fontFamily: fontFamilies.semibold },
} as const;

export type TextVariant = keyof typeof textVariants;
