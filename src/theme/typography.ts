import type { TextStyle } from 'react-native';

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
};

export const TEXT_VARIANTS = {
  title: { fontFamily: FONT_FAMILIES.semibold, fontSize: 24, lineHeight: 30 },
  value: { fontFamily: FONT_FAMILIES.semibold, fontSize: 21, lineHeight: 27 },
  heading: { fontFamily: FONT_FAMILIES.semibold, fontSize: 17, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILIES.medium, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.medium, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: FONT_FAMILIES.medium, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
