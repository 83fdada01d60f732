import * as v from 'valibot';

import { settingsSchema, type Settings } from './settings';
import { reduceSettings } from './settingsReducer';

const FIELD_NAMES = v.keyof(settingsSchema).options;
const objectSchema = v.record(v.string(), v.unknown());

/** Returns `defaultSettings` overridden by each field of `value` that is valid. */
export function repairSettings(value: unknown, defaultSettings: Settings): Settings {
  if (!v.is(objectSchema, value)) return defaultSettings;
  return FIELD_NAMES.reduce(
    (settings, name) =>
      reduceSettings(settings, { type: 'update', changes: { [name]: value[name] } }),
    defaultSettings,
  );
}

/**
 * Applies to `storedSettings` the fields that were changed while they could not be read. The
 * current active screen always stays, so that input in progress does not move to another screen.
 */
export function mergeSettings(
  storedSettings: Settings,
  currentSettings: Settings,
  initialSettings: Settings,
): Settings {
  const changedEntries = FIELD_NAMES.filter(
    (name) => name === 'activeScreenId' || currentSettings[name] !== initialSettings[name],
  ).map((name) => [name, currentSettings[name]]);
  return { ...storedSettings, ...Object.fromEntries(changedEntries) };
}
