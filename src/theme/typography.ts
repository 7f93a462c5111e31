/** One family for each weight, because Android cannot pick a weight from a font asset. */
const fonts = {
  regular: 'Roboto-Regular',
  medium: 'Roboto-Medium',
  bold: 'Roboto-Bold',
} as const;

/** `maxScale` caps the system text size, more tightly for text that is large already. */
export const typography = {
  display: { font: fonts.bold, size: 32, lineHeight: 40, maxScale: 1.3 },
  title: { font: fonts.bold, size: 26, lineHeight: 32, maxScale: 1.3 },
  figure: { font: fonts.bold, size: 20, lineHeight: 26, maxScale: 1.5 },
  heading: { font: fonts.bold, size: 17, lineHeight: 23, maxScale: 1.7 },
  bodyStrong: { font: fonts.medium, size: 16, lineHeight: 22, maxScale: 2 },
  body: { font: fonts.regular, size: 16, lineHeight: 22, maxScale: 2 },
  label: { font: fonts.medium, size: 14, lineHeight: 19, maxScale: 2 },
  caption: { font: fonts.regular, size: 13, lineHeight: 18, maxScale: 2 },
  small: { font: fonts.medium, size: 12, lineHeight: 16, maxScale: 2 },
  tab: { font: fonts.medium, size: 11, lineHeight: 14, maxScale: 1 },
} as const;

export type TextVariant = keyof typeof typography;
