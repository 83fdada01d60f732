import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';

/** The dimmed layer behind an overlay. Screen readers close the overlay with Back or Escape. */
export function Scrim({ onPress }: { readonly onPress?: () => void }): ReactNode {
  const { colors } = useTheme();
  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    />
  );
}
