import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ThemeColors } from '../constants/themes';
import { MAX_FONT_SCALE, TEXT_VARIANTS, type TextVariant } from '../constants/typography';
import { useTheme } from '../contexts/ThemeContext';

interface TextProps extends NativeTextProps {
  readonly variant?: TextVariant;
  readonly color?: keyof ThemeColors;
  readonly isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
