import {
  isHistoryRecord,
  mergeHistory,
  reduceHistory,
  repairHistory,
  type HistoryAction,
  type HistoryRecord,
} from '../../domain/history';
import {
  createCell,
  isMemoryCell,
  mergeMemory,
  reduceMemory,
  repairMemory,
  suggestCellName,
  type MemoryAction,
  type MemoryCell,
} from '../../domain/memory';
import {
  createScreen,
  getActiveScreen,
  isEditScreen,
  mergeScreens,
  reduceScreens,
  repairScreens,
  type EditScreen,
  type ScreensAction,
} from '../../domain/screens';
import {
  createDefaultSettings,
  isSettings,
  mergeSettings,
  reduceSettings,
  repairSettings,
  type DeviceDefaults,
  type Settings,
  type SettingsAction,
} from '../../domain/settings';
import type { StoreDefinition } from './loadPersistentStore';

const HISTORY_WRITE_DELAY_MS = 300;

type ListStoreDefinition<Item, Action> = StoreDefinition<readonly Item[], Action, Item>;

export function defineScreensStore(
  firstScreenId: string,
  timestamp: string,
): ListStoreDefinition<EditScreen, ScreensAction> {
  return {
    key: 'screens',
    writeDelayMs: 0,
    initialState: [createScreen(firstScreenId, 0, timestamp)],
    reduce: reduceScreens,
    isValidItem: isEditScreen,
    toItems: (screens) => screens,
    fromItems: repairScreens,
    merge: mergeScreens,
  };
}

export function defineMemoryStore(
  firstCellId: string,
  timestamp: string,
): ListStoreDefinition<MemoryCell, MemoryAction> {
  return {
    key: 'memory',
    writeDelayMs: 0,
    initialState: [createCell(firstCellId, suggestCellName([]), 0, timestamp)],
    reduce: reduceMemory,
    isValidItem: isMemoryCell,
    toItems: (cells) => cells,
    fromItems: repairMemory,
    merge: mergeMemory,
  };
}

export function defineHistoryStore(): ListStoreDefinition<HistoryRecord, HistoryAction> {
  return {
    key: 'history',
    writeDelayMs: HISTORY_WRITE_DELAY_MS,
    initialState: [],
    reduce: reduceHistory,
    isValidItem: isHistoryRecord,
    toItems: (records) => records,
    fromItems: repairHistory,
    merge: mergeHistory,
  };
}

/** The settings are stored as a list of one item. `activeScreenId` is resolved in `screens`. */
export function defineSettingsStore(
  deviceDefaults: DeviceDefaults,
  screens: readonly EditScreen[],
): StoreDefinition<Settings, SettingsAction, Settings> {
  const defaultSettings = createDefaultSettings(deviceDefaults, getActiveScreen(screens, '').id);
  return {
    key: 'settings',
    writeDelayMs: 0,
    initialState: defaultSettings,
    reduce: reduceSettings,
    isValidItem: isSettings,
    repairItem: (value) => repairSettings(value, defaultSettings),
    toItems: (settings) => [settings],
    fromItems: ([settings = defaultSettings]) => ({
      ...settings,
      activeScreenId: getActiveScreen(screens, settings.activeScreenId).id,
    }),
    merge: mergeSettings,
  };
}
