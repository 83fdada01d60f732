import { useNavigationState } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useSyncExternalStore, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { useSetting } from '../../hooks/useStoredState';

const COVERING_ROUTE_NAMES = ['History', 'MemoryCells'];

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function WakeLock(): ReactNode {
  // On Android, deactivation rejects once the activity is gone.
  useKeepAwake('calculator', { suppressDeactivateWarnings: true });
  return null;
}

/** Keeps the screen on while the setting is on and the calculator is in the foreground. */
export function KeepAwake(): ReactNode {
  const isEnabled = useSetting('keepAwake');
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background',
  );
  const isCovered = useNavigationState(({ routes }) =>
    routes.some(({ name }) => COVERING_ROUTE_NAMES.includes(name)),
  );
  return isEnabled && !isInBackground && !isCovered && <WakeLock />;
}
