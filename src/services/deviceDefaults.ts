import { getLocales } from 'expo-localization';

import type { DeviceDefaults } from '../domain/settings';
import { resolveVoiceLocale, VOICE_LANGUAGES } from '../domain/voice';

/** The recognizer locale for `languageCode`, in the device's region where that is supported. */
export function getDeviceVoiceLocale(languageCode: string): string {
  return resolveVoiceLocale(
    languageCode,
    getLocales().map((locale) => locale.languageTag),
  );
}

export function getDeviceDefaults(): DeviceDefaults {
  const locales = getLocales();
  const supportedLocale = locales.find((locale) =>
    VOICE_LANGUAGES.some((language) => language.code === locale.languageCode),
  );
  return {
    voiceLanguage: getDeviceVoiceLocale(supportedLocale?.languageCode ?? 'en'),
    decimalSeparator: locales[0].decimalSeparator === ',' ? 'comma' : 'dot',
  };
}
