import type { Language } from '../types/settings';

export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

const WEIGHTS = {
  regular: '400',
  medium: '500',
  semibold: '600',
  bold: '700',
} as const;

const scaleIn = <Face>(face: (weight: keyof typeof FONTS) => Face) => ({
  heading: { fontSize: 24, lineHeight: 32, ...face('bold') },
  figure: { fontSize: 20, lineHeight: 28, ...face('bold') },
  section: { fontSize: 18, lineHeight: 26, ...face('bold') },
  title: { fontSize: 16, lineHeight: 22, ...face('semibold') },
  body: { fontSize: 16, lineHeight: 22, ...face('regular') },
  label: { fontSize: 14, lineHeight: 20, ...face('semibold') },
  detail: { fontSize: 14, lineHeight: 20, ...face('regular') },
  caption: { fontSize: 12, lineHeight: 18, ...face('medium') },
});

// With a weight as well as a family, Android would fall back to its own font.
export const TYPE = scaleIn(weight => ({ fontFamily: FONTS[weight] }));

export const SYSTEM_TYPE = scaleIn(weight => ({ fontWeight: WEIGHTS[weight] }));

/** Inter lacks their scripts, and its fallback would lose the weights. */
export const IN_SYSTEM_TYPE: Language[] = ['zh', 'hi'];
