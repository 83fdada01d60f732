import { useCallback, useMemo, useSyncExternalStore } from 'react';

import { useStores } from '../contexts/StoresContext';
import type { NumberFormat } from '../domain/editor';
import type { HistoryRecord } from '../domain/history';
import type { MemoryCell } from '../domain/memory';
import { getActiveScreen, type EditScreen } from '../domain/screens';
import type { Settings } from '../domain/settings';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  const { settings } = useStores();
  return useSyncExternalStore(settings.subscribe, () => settings.getState()[name]);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { settings } = useStores();
  return useCallback((changes) => settings.dispatch({ type: 'update', changes }), [settings]);
}

export function useNumberFormat(): NumberFormat {
  const decimalSeparator = useSetting('decimalSeparator');
  const grouping = useSetting('grouping');
  return useMemo(() => ({ decimalSeparator, grouping }), [decimalSeparator, grouping]);
}

export function useActiveScreen(): EditScreen {
  const { screens } = useStores();
  const activeScreenId = useSetting('activeScreenId');
  return useSyncExternalStore(screens.subscribe, () =>
    getActiveScreen(screens.getState(), activeScreenId),
  );
}

export function useMemoryCells(): readonly MemoryCell[] {
  const { memory } = useStores();
  return useSyncExternalStore(memory.subscribe, memory.getState);
}

export function useHistoryRecords(): readonly HistoryRecord[] {
  const { history } = useStores();
  return useSyncExternalStore(history.subscribe, history.getState);
}
