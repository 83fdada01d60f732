import { useMemo, useSyncExternalStore } from 'react';

import { useStores } from '../../../contexts/StoresContext';
import { getActiveScreen, getScreenLabel } from '../../../domain/screens';
import { useSetting } from '../../../hooks/useStoredState';

export interface ScreenTab {
  readonly id: string;
  readonly label: string;
  readonly isActive: boolean;
}

export function useScreenTabs(): readonly ScreenTab[] {
  const { screens } = useStores();
  const activeScreenId = useSetting('activeScreenId');
  // Serialized tabs compare by value, so editing an expression does not re-render the strip.
  const serializedTabs = useSyncExternalStore(screens.subscribe, () => {
    const activeScreen = getActiveScreen(screens.getState(), activeScreenId);
    return JSON.stringify(
      screens.getState().map((screen): ScreenTab => ({
        id: screen.id,
        label: getScreenLabel(screen),
        isActive: screen === activeScreen,
      })),
    );
  });
  return useMemo((): readonly ScreenTab[] => JSON.parse(serializedTabs), [serializedTabs]);
}
