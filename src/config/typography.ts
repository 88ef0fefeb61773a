export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const TYPE = {
  heading: { fontSize: 24, lineHeight: 32, fontFamily: FONTS.bold },
  figure: { fontSize: 20, lineHeight: 28, fontFamily: FONTS.bold },
  section: { fontSize: 18, lineHeight: 26, fontFamily: FONTS.bold },
  title: { fontSize: 16, lineHeight: 22, fontFamily: FONTS.semibold },
  body: { fontSize: 16, lineHeight: 22, fontFamily: FONTS.regular },
  label: { fontSize: 14, lineHeight: 20, fontFamily: FONTS.semibold },
  detail: { fontSize: 14, lineHeight: 20, fontFamily: FONTS.regular },
  caption: { fontSize: 12, lineHeight: 18, fontFamily: FONTS.medium },
};
