import { TRANSLATION_LOADERS, type InterfaceLanguage } from './translationLoaders';

export interface InterfaceLocale {
  readonly language: InterfaceLanguage;
  /** The BCP 47 tag for dates and times. */
  readonly tag: string;
  readonly direction: 'ltr' | 'rtl';
}

const TRADITIONAL_CHINESE_PATTERN = /^zh-(Hant|TW|HK|MO)\b/;

function isInterfaceLanguage(language: string): language is InterfaceLanguage {
  return Object.keys(TRANSLATION_LOADERS).includes(language);
}

function getLanguageKey(tag: string): string {
  const [languageCode = ''] = tag.split('-');
  if (languageCode !== 'zh') return languageCode;
  return TRADITIONAL_CHINESE_PATTERN.test(tag) ? 'zh-Hant' : 'zh-Hans';
}

/** Resolves the first translated language among `preferredTags`, or else English. */
export function resolveInterfaceLocale(preferredTags: readonly string[]): InterfaceLocale {
  for (const tag of preferredTags) {
    const language = getLanguageKey(tag);
    if (isInterfaceLanguage(language)) {
      return { language, tag, direction: language === 'ar' ? 'rtl' : 'ltr' };
    }
  }
  return { language: 'en', tag: 'en', direction: 'ltr' };
}
