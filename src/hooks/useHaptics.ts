import { useCallback } from 'react';

import { useStores } from '../contexts/StoresContext';
import { playHaptic, type HapticKind } from '../services/haptics';

/** Returns a function that plays a haptic effect if the vibration setting is on. */
export function useHaptics(): (kind: HapticKind) => void {
  const { settings } = useStores();
  return useCallback(
    (kind) => {
      if (settings.getState().vibrate) playHaptic(kind);
    },
    [settings],
  );
}
