export {
  createDefaultSettings,
  DEFAULT_MAX_FRACTION,
  isSettings,
  MAX_FRACTION_LIMIT,
  THEME_NAMES,
  type DecimalSeparator,
  type DeviceDefaults,
  type Settings,
  type ThemeName,
} from './settings';
export { mergeSettings, repairSettings } from './settingsRecovery';
export { reduceSettings, type SettingsAction } from './settingsReducer';
