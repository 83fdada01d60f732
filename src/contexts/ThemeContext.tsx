import { useSyncExternalStore, type PropsWithChildren, type ReactNode } from 'react';

import { THEMES, type Theme } from '../constants/themes';
import { createRequiredContext } from './createRequiredContext';
import { useStores } from './StoresContext';

const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');
export { useTheme };

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { settings } = useStores();
  const themeName = useSyncExternalStore(settings.subscribe, () => settings.getState().theme);
  return <ThemeContext value={THEMES[themeName]}>{children}</ThemeContext>;
}
