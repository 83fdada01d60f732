import type { ResourceKey } from 'i18next';

/** `require` defers each file to its first use. */
export const TRANSLATION_LOADERS = {
  en: (): ResourceKey => require('../locales/en.json'),
};

export type InterfaceLanguage = keyof typeof TRANSLATION_LOADERS;
