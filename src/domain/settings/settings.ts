import * as v from 'valibot';

import { integerSchema } from '../entities';

export const THEME_NAMES = ['light', 'dark', 'contrast', 'sepia'] as const;
export const MAX_FRACTION_LIMIT = 50;
export const DEFAULT_MAX_FRACTION = 20;

export const settingsSchema = v.object({
  vibrate: v.boolean(),
  fullScreen: v.boolean(),
  keepAwake: v.boolean(),
  readAloud: v.boolean(),
  theme: v.picklist(THEME_NAMES),
  voiceLanguage: v.pipe(v.string(), v.nonEmpty()),
  decimalSeparator: v.picklist(['dot', 'comma']),
  grouping: v.boolean(),
  maxFraction: v.pipe(integerSchema, v.minValue(0), v.maxValue(MAX_FRACTION_LIMIT)),
  activeScreenId: v.string(),
});

export type Settings = Readonly<v.InferOutput<typeof settingsSchema>>;
export type ThemeName = Settings['theme'];
export type DecimalSeparator = Settings['decimalSeparator'];

/** The first-launch settings that depend on the device locale. */
export type DeviceDefaults = Pick<Settings, 'voiceLanguage' | 'decimalSeparator'>;

export function isSettings(value: unknown): value is Settings {
  return v.is(settingsSchema, value);
}

export function createDefaultSettings(
  deviceDefaults: DeviceDefaults,
  activeScreenId: string,
): Settings {
  return {
    vibrate: true,
    fullScreen: false,
    keepAwake: false,
    readAloud: false,
    theme: 'dark',
    voiceLanguage: deviceDefaults.voiceLanguage,
    decimalSeparator: deviceDefaults.decimalSeparator,
    grouping: true,
    maxFraction: DEFAULT_MAX_FRACTION,
    activeScreenId,
  };
}
