import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { applyOpacity } from '../../../constants/themes';
import { useTheme } from '../../../contexts/ThemeContext';

/** Fades out the tabs on a side of the strip where more of them follow. */
export function EdgeFade({ side }: { readonly side: 'left' | 'right' }): ReactNode {
  const { background } = useTheme().colors;
  const edgeX = side === 'left' ? 0 : 1;
  return (
    <LinearGradient
      colors={[background, applyOpacity(background, 0)]}
      start={{ x: edgeX, y: 0 }}
      end={{ x: 1 - edgeX, y: 0 }}
      style={[styles.fade, { [side]: 0 }]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', top: 0, bottom: 0, width: 20, pointerEvents: 'none' },
});
