import type { TextStyle } from 'react-native';

export const FONT_FAMILY = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const MAX_FONT_SCALE = 2;
/** For text that is large already, or that floats over other content. */
export const MAX_HEADING_FONT_SCALE = 1.5;
/** For text in controls of fixed height, such as keys and tabs. */
export const MAX_CONTROL_FONT_SCALE = 1.3;
/** For the same controls on a small phone, and for narrow ones. */
export const MAX_COMPACT_FONT_SCALE = 1.15;

export const TEXT_VARIANTS = {
  key: { fontFamily: FONT_FAMILY.medium, fontSize: 28, lineHeight: 34 },
  value: { fontFamily: FONT_FAMILY.bold, fontSize: 22, lineHeight: 28 },
  dialogTitle: { fontFamily: FONT_FAMILY.bold, fontSize: 24, lineHeight: 32 },
  title: { fontFamily: FONT_FAMILY.semiBold, fontSize: 20, lineHeight: 28 },
  label: { fontFamily: FONT_FAMILY.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 16, lineHeight: 24 },
  secondaryLabel: { fontFamily: FONT_FAMILY.semiBold, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: FONT_FAMILY.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILY.medium, fontSize: 12, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const NUMERAL_STYLE: TextStyle = { fontVariant: ['tabular-nums'], writingDirection: 'ltr' };
