import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { IconName } from '../constants/icons';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../constants/spacing';
import { MAX_FONT_SCALE } from '../constants/typography';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { AccentGradient } from './AccentGradient';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: 'primary' | 'secondary' | 'destructive';
  readonly icon?: IconName;
  readonly maxFontScale?: number;
  readonly style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'accentText',
  destructive: 'onDanger',
} as const;

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon,
  maxFontScale = MAX_FONT_SCALE,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, styles[variant], style]}>
      {variant === 'primary' && <AccentGradient borderRadius={RADIUS.control} />}
      {icon && <Icon name={icon} color={color} size={20} />}
      <Text
        variant="label"
        color={color}
        maxFontSizeMultiplier={maxFontScale}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, outlineWidth }) => ({
  button: {
    minHeight: TOUCH_TARGET_SIZE + SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  primary: { backgroundColor: colors.accent },
  secondary: {
    backgroundColor: colors.operatorKey,
    borderWidth: outlineWidth,
    borderColor: colors.border,
  },
  destructive: { backgroundColor: colors.dangerFill },
  label: { flexShrink: 1 },
}));
