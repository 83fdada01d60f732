// Hermes has no Intl.PluralRules, without which i18next applies English plural forms.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import type englishTranslation from '../locales/en.json';
import { TRANSLATION_LOADERS, type InterfaceLanguage } from './translationLoaders';

export { resolveInterfaceLocale, type InterfaceLocale } from './interfaceLanguage';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishTranslation };
  }
}

/** Creates a ready i18next instance that loads only `language`. Every file has every key. */
export function createI18n(language: InterfaceLanguage): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: TRANSLATION_LOADERS[language]() } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
