// One family per weight: Android ignores fontWeight on a custom family.
export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  mono: 'JetBrainsMono-Regular',
  monoSemibold: 'JetBrainsMono-SemiBold',
};

export const TEXT_VARIANTS = {
  display: {
    weight: 'bold',
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.6,
  },
  title: { weight: 'bold', fontSize: 21, lineHeight: 26, letterSpacing: -0.4 },
  heading: {
    weight: 'bold',
    fontSize: 17,
    lineHeight: 22,
    letterSpacing: -0.3,
  },
  body: {
    weight: 'regular',
    fontSize: 15,
    lineHeight: 21,
    letterSpacing: -0.2,
  },
  caption: {
    weight: 'regular',
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: -0.15,
  },
  badge: {
    weight: 'semibold',
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: -0.1,
  },
  overline: {
    weight: 'semibold',
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
};

export const MAX_FONT_SCALE = 2;
// A header does not scroll, so its title must leave room for the content.
export const MAX_HEADER_FONT_SCALE = 1.3;
