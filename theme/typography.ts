import type { TextStyle } from 'react-native';

import type { Language } from '../services/api/generated';

const VARIANTS = {
  display: {
    fontFamily: 'Fraunces-ExtraBold',
    fontWeight: '800',
    fontSize: 30,
    lineHeight: 36,
  },
  headline: {
    fontFamily: 'Fraunces-ExtraBold',
    fontWeight: '800',
    fontSize: 24,
    lineHeight: 30,
  },
  title: {
    fontFamily: 'Fraunces-Bold',
    fontWeight: '700',
    fontSize: 19,
    lineHeight: 24,
  },
  body: {
    fontFamily: 'PlusJakartaSans-Regular',
    fontWeight: '400',
    fontSize: 15,
    lineHeight: 20,
  },
  label: {
    fontFamily: 'PlusJakartaSans-SemiBold',
    fontWeight: '600',
    fontSize: 15,
    lineHeight: 20,
  },
  button: {
    fontFamily: 'PlusJakartaSans-Bold',
    fontWeight: '700',
    fontSize: 15,
    lineHeight: 20,
  },
  caption: {
    fontFamily: 'PlusJakartaSans-Regular',
    fontWeight: '400',
    fontSize: 13,
    lineHeight: 18,
  },
  captionStrong: {
    fontFamily: 'PlusJakartaSans-SemiBold',
    fontWeight: '600',
    fontSize: 13,
    lineHeight: 18,
  },
  badge: {
    fontFamily: 'PlusJakartaSans-Bold',
    fontWeight: '700',
    fontSize: 12,
    lineHeight: 16,
  },
} as const;

export type TextVariant = keyof typeof VARIANTS;

/** The bundled fonts have no CJK glyphs. */
const SYSTEM_FONT_LANGUAGES: Language[] = ['ja', 'zh', 'ko'];

/** CJK glyphs fill their em square, so a heading looks as large as a Latin one at a smaller size. */
const SYSTEM_FONT_SIZES: Partial<Record<TextVariant, number>> = {
  display: 27,
  headline: 21,
  title: 18,
};

export function getTextStyle(
  variant: TextVariant,
  language: Language,
): TextStyle {
  const { fontFamily, fontWeight, ...size } = VARIANTS[variant];
  // Each bundled family is one weight; Android falls back to the system font if given both.
  return SYSTEM_FONT_LANGUAGES.includes(language)
    ? {
        fontWeight,
        ...size,
        fontSize: SYSTEM_FONT_SIZES[variant] ?? size.fontSize,
      }
    : { fontFamily, ...size };
}
