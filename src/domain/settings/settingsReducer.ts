import { applyChanges } from '../entities';
import { isSettings, type Settings } from './settings';

export interface SettingsAction {
  type: 'update';
  changes: Partial<Settings>;
}

export function reduceSettings(settings: Settings, action: SettingsAction): Settings {
  const updatedSettings = applyChanges(settings, action.changes);
  return isSettings(updatedSettings) ? updatedSettings : settings;
}
