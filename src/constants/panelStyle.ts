import type { ViewStyle } from 'react-native';

import { RADIUS } from './spacing';
import type { ThemeColors } from './themes';

/** A recessed panel inside a sheet or the drawer. */
export function createPanelStyle(colors: ThemeColors): ViewStyle {
  return {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  };
}
