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
  // `languageCode` can be an obsolete code on Android ("in" for Indonesian); the tag never is.
  const languageCode = locales
    .map(({ languageTag }) => languageTag.split('-')[0])
    .find((deviceCode) => VOICE_LANGUAGES.some(({ code }) => code === deviceCode));
  return {
    voiceLanguage: getDeviceVoiceLocale(languageCode ?? 'en'),
    decimalSeparator: locales[0].decimalSeparator === ',' ? 'comma' : 'dot',
  };
}
