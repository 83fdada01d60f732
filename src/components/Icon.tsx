import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import type { IconName } from '../constants/icons';
import type { ThemeColors } from '../constants/themes';
import { useInterfaceLocale } from '../contexts/LocaleContext';
import { useTheme } from '../contexts/ThemeContext';

interface IconProps {
  readonly name: IconName;
  readonly color: keyof ThemeColors;
  readonly size?: number;
}

const RTL_ICON_NAMES: Partial<Record<IconName, IconName>> = {
  'chevron-back': 'chevron-forward',
  'chevron-forward': 'chevron-back',
};

/** A decorative icon: the control around it carries the accessibility label. */
export function Icon({ name, color, size = 22 }: IconProps): ReactNode {
  const { colors } = useTheme();
  const { direction } = useInterfaceLocale();
  const mirroredName = direction === 'rtl' ? RTL_ICON_NAMES[name] : undefined;
  return <Ionicons aria-hidden name={mirroredName ?? name} size={size} color={colors[color]} />;
}
