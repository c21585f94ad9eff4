// PostScript names select a bundled file on both platforms, so no style sets fontWeight.
export const FONTS = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
};

export const TYPOGRAPHY = {
  display: {
    fontFamily: FONTS.extraBold,
    fontSize: 38,
    lineHeight: 44,
    letterSpacing: -1.2,
  },
  title: {
    fontFamily: FONTS.extraBold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.7,
  },
  transcript: {
    fontFamily: FONTS.semiBold,
    fontSize: 24,
    lineHeight: 34,
    letterSpacing: -0.4,
  },
  heading: {
    fontFamily: FONTS.extraBold,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.4,
  },
  subheading: {
    fontFamily: FONTS.extraBold,
    fontSize: 17,
    lineHeight: 22,
    letterSpacing: -0.2,
  },
  input: { fontFamily: FONTS.regular, fontSize: 16 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  bodyMedium: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 21 },
  bodyBold: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionBold: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  smallBold: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  tiny: { fontFamily: FONTS.semiBold, fontSize: 11, lineHeight: 14 },
  label: {
    fontFamily: FONTS.bold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
};

/** Large styles grow less than body text does, as in the platforms' own type scales. */
export const MAX_FONT_SCALES = {
  display: 1.3,
  title: 1.3,
  transcript: 1.4,
  heading: 1.5,
};
export const DEFAULT_MAX_FONT_SCALE = 2;

/** For text in a row of fixed columns, such as the tab bar. */
export const COMPACT_MAX_FONT_SCALE = 1.15;
