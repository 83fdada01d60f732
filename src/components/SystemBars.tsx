import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';

import { useTheme } from '../contexts/ThemeContext';
import { useSetting } from '../hooks/useStoredState';

/** Applies the theme and the full-screen setting to the system bars and the root view. */
export function SystemBars(): ReactNode {
  const { colors, isDark } = useTheme();
  const isFullScreen = useSetting('fullScreen');
  const contentStyle = isDark ? 'light' : 'dark';

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  return (
    <>
      <StatusBar style={contentStyle} hidden={isFullScreen} />
      <NavigationBar style={contentStyle} hidden={isFullScreen} />
    </>
  );
}
