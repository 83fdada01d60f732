import type { ResourceKey } from 'i18next';

/** `require` defers each file to its first use. */
export const TRANSLATION_LOADERS = {
  ar: (): ResourceKey => require('../locales/ar.json'),
  bn: (): ResourceKey => require('../locales/bn.json'),
  cs: (): ResourceKey => require('../locales/cs.json'),
  de: (): ResourceKey => require('../locales/de.json'),
  el: (): ResourceKey => require('../locales/el.json'),
  en: (): ResourceKey => require('../locales/en.json'),
  es: (): ResourceKey => require('../locales/es.json'),
  fr: (): ResourceKey => require('../locales/fr.json'),
  hi: (): ResourceKey => require('../locales/hi.json'),
  hr: (): ResourceKey => require('../locales/hr.json'),
  hu: (): ResourceKey => require('../locales/hu.json'),
  id: (): ResourceKey => require('../locales/id.json'),
  it: (): ResourceKey => require('../locales/it.json'),
  ja: (): ResourceKey => require('../locales/ja.json'),
  ko: (): ResourceKey => require('../locales/ko.json'),
  nl: (): ResourceKey => require('../locales/nl.json'),
  pl: (): ResourceKey => require('../locales/pl.json'),
  pt: (): ResourceKey => require('../locales/pt.json'),
  ro: (): ResourceKey => require('../locales/ro.json'),
  ru: (): ResourceKey => require('../locales/ru.json'),
  sv: (): ResourceKey => require('../locales/sv.json'),
  ta: (): ResourceKey => require('../locales/ta.json'),
  th: (): ResourceKey => require('../locales/th.json'),
  tr: (): ResourceKey => require('../locales/tr.json'),
  vi: (): ResourceKey => require('../locales/vi.json'),
  'zh-Hans': (): ResourceKey => require('../locales/zh-Hans.json'),
  'zh-Hant': (): ResourceKey => require('../locales/zh-Hant.json'),
};

export type InterfaceLanguage = keyof typeof TRANSLATION_LOADERS;
