export type FontWeight = 'regular' | 'medium' | 'semibold';

/** Android ignores `fontWeight` for a font loaded at run time, so each weight is its own family. */
export const fontFamilies = {
  sans: {
    regular: 'IBMPlexSans_400Regular',
    medium: 'IBMPlexSans_500Medium',
    semibold: 'IBMPlexSans_600SemiBold',
  },
  mono: {
    regular: 'IBMPlexMono_400Regular',
    medium: 'IBMPlexMono_500Medium',
    semibold: 'IBMPlexMono_600SemiBold',
  },
} as const;

export const textVariants = {
  largeTitle: { fontSize: 30, lineHeight: 38, weight: 'semibold', maxScale: 1.4 },
  title: { fontSize: 22, lineHeight: 28, weight: 'semibold', maxScale: 1.6 },
  headline: { fontSize: 17, lineHeight: 22, weight: 'semibold', maxScale: 2 },
  body: { fontSize: 15, lineHeight: 20, weight: 'regular', maxScale: 2 },
  footnote: { fontSize: 13, lineHeight: 18, weight: 'regular', maxScale: 2 },
  caption: { fontSize: 12, lineHeight: 16, weight: 'regular', maxScale: 2 },
} as const;

export type TextVariant = keyof typeof textVariants;
