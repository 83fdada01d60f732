import { Platform } from 'react-native';

// A substitute for a regional variant writes the same decimal separator, because the requested
// locale decides how a transcript such as "1,250" is read.
const ANDROID_OFFLINE_LOCALES: Readonly<Record<string, string>> = {
  'en-NZ': 'en-AU',
  'en-PH': 'en-US',
  'es-CL': 'es-ES',
  'es-CO': 'es-ES',
  'es-MX': 'es-US',
  'zh-CN': 'cmn-Hans-CN',
  'zh-TW': 'cmn-Hant-TW',
};

/** Converts a locale of `VOICE_LANGUAGES` to the tag that the platform's recognizer accepts. */
export function getRecognizerLocale(locale: string, isOffline: boolean): string {
  // iOS matches tags exactly, and lists one Arabic variant.
  if (Platform.OS === 'ios') return locale.startsWith('ar-') ? 'ar-SA' : locale;
  return isOffline ? (ANDROID_OFFLINE_LOCALES[locale] ?? locale) : locale;
}
