export const space = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;
export type Space = keyof typeof space;

export const PAGE_MARGIN = space.lg;

/** Large enough for a wet thumb. */
export const TOUCH_SIZE = 48;

export const radius = {
  small: 6,
  control: 10,
  card: 14,
  sheet: 22,
  pill: 999,
} as const;

/** One family per weight: the name is both the file's and the PostScript name, so it works on either platform. */
export const fonts = {
  regular: 'SourceSans3-Regular',
  semibold: 'SourceSans3-Semibold',
  bold: 'SourceSans3-Bold',
} as const;
export type FontWeight = keyof typeof fonts;

export const typeScale = {
  figure: {fontFamily: fonts.bold, fontSize: 40, lineHeight: 48},
  title: {fontFamily: fonts.bold, fontSize: 30, lineHeight: 36},
  subtitle: {fontFamily: fonts.bold, fontSize: 24, lineHeight: 30},
  heading: {fontFamily: fonts.semibold, fontSize: 18, lineHeight: 23},
  body: {fontFamily: fonts.regular, fontSize: 17, lineHeight: 23},
  label: {fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20},
  secondary: {fontFamily: fonts.regular, fontSize: 15, lineHeight: 20},
  caption: {fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18},
} as const;
export type TextVariant = keyof typeof typeScale;
