import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';

/** Fills its parent behind the siblings that follow it. */
export function AccentGradient({ borderRadius }: { readonly borderRadius: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.accent, colors.accentEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[StyleSheet.absoluteFill, { borderRadius }]}
    />
  );
}
