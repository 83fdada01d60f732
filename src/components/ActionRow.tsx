import Ionicons from '@expo/vector-icons/Ionicons';
import type { PropsWithChildren, ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';

import type { IconName } from '../constants/icons';
import { RADIUS, SPACING } from '../constants/spacing';
import { applyOpacity, type TintName } from '../constants/themes';
import { useTheme } from '../contexts/ThemeContext';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ActionRowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  readonly icon: IconName;
  readonly tint: TintName;
  readonly label: string;
  readonly description?: string;
  readonly onPress: () => void;
}

/** A tinted icon tile, a label and a description, with `children` at the trailing edge. */
export function ActionRow({
  icon,
  tint,
  label,
  description,
  children,
  ...touchableProps
}: PropsWithChildren<ActionRowProps>): ReactNode {
  const styles = useStyles();
  const color = useTheme().tints[tint];
  const tileColors = {
    backgroundColor: applyOpacity(color, 0.14),
    borderColor: applyOpacity(color, 0.28),
  };
  return (
    <Touchable
      aria-label={label}
      accessibilityValue={{ text: description }}
      {...touchableProps}
      style={styles.row}
    >
      <View style={[styles.tile, tileColors]}>
        <Ionicons aria-hidden name={icon} size={20} color={color} />
      </View>
      <View style={styles.texts}>
        <Text variant="label">{label}</Text>
        {description !== undefined && (
          <Text variant="secondary" color="secondaryText">
            {description}
          </Text>
        )}
      </View>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: applyOpacity(colors.border, 0.5),
  },
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  texts: { flex: 1, alignItems: 'flex-start' },
}));
