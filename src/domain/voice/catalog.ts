export interface VoiceLanguage {
  /** ISO 639-1 code. */
  readonly code: LanguageCode;
  readonly nativeName: string;
  readonly englishName: string;
  readonly defaultLocale: string;
  /** Regional tags that the phone recognizers list, the default first. */
  readonly locales: readonly string[];
}

// Native name, English name, default region and other regions, in order of English name.
const CATALOG = {
  ar: ['العربية', 'Arabic', 'SA', 'AE BH DZ EG IQ JO KW LB MA OM PS QA TN YE'],
  bn: ['বাংলা', 'Bengali', 'IN', 'BD'],
  zh: ['中文', 'Chinese', 'CN', 'TW HK'],
  hr: ['Hrvatski', 'Croatian', 'HR', ''],
  cs: ['Čeština', 'Czech', 'CZ', ''],
  nl: ['Nederlands', 'Dutch', 'NL', 'BE'],
  en: ['English', 'English', 'US', 'AU CA GB IE IN NZ PH SG ZA'],
  fr: ['Français', 'French', 'FR', 'BE CA CH'],
  de: ['Deutsch', 'German', 'DE', 'AT CH'],
  el: ['Ελληνικά', 'Greek', 'GR', ''],
  hi: ['हिन्दी', 'Hindi', 'IN', ''],
  hu: ['Magyar', 'Hungarian', 'HU', ''],
  id: ['Bahasa Indonesia', 'Indonesian', 'ID', ''],
  it: ['Italiano', 'Italian', 'IT', 'CH'],
  ja: ['日本語', 'Japanese', 'JP', ''],
  ko: ['한국어', 'Korean', 'KR', ''],
  pl: ['Polski', 'Polish', 'PL', ''],
  pt: ['Português', 'Portuguese', 'BR', 'PT'],
  ro: ['Română', 'Romanian', 'RO', ''],
  ru: ['Русский', 'Russian', 'RU', ''],
  es: ['Español', 'Spanish', 'ES', 'CL CO MX US'],
  sv: ['Svenska', 'Swedish', 'SE', ''],
  ta: ['தமிழ்', 'Tamil', 'IN', 'LK MY SG'],
  th: ['ไทย', 'Thai', 'TH', ''],
  tr: ['Türkçe', 'Turkish', 'TR', ''],
  vi: ['Tiếng Việt', 'Vietnamese', 'VN', ''],
} as const;

export type LanguageCode = keyof typeof CATALOG;

const TRADITIONAL_CHINESE_LOCALE = 'zh-TW';

function isLanguageCode(code: string): code is LanguageCode {
  return Object.prototype.hasOwnProperty.call(CATALOG, code);
}

function createVoiceLanguage(code: LanguageCode): VoiceLanguage {
  const [nativeName, englishName, defaultRegion, otherRegions] = CATALOG[code];
  const regions = `${defaultRegion} ${otherRegions}`.trim().split(' ');
  const locales = regions.map((region) => `${code}-${region}`);
  return { code, nativeName, englishName, defaultLocale: `${code}-${defaultRegion}`, locales };
}

export const VOICE_LANGUAGES: readonly VoiceLanguage[] = Object.keys(CATALOG)
  .filter(isLanguageCode)
  .map(createVoiceLanguage);

const ENGLISH = createVoiceLanguage('en');

interface LocaleParts {
  readonly code: string;
  readonly script: string | undefined;
  readonly region: string | undefined;
}

/** Splits a BCP 47 or POSIX tag. `code` and `script` are lower case; `region` is upper case. */
export function parseLocale(locale: string): LocaleParts {
  const match = /^([a-z]*)(?:[-_]([a-z]{4})(?![a-z]))?(?:[-_]([a-z]{2}|\d{3})(?![a-z\d]))?/.exec(
    locale.toLowerCase(),
  );
  return { code: match?.[1] ?? '', script: match?.[2], region: match?.[3]?.toUpperCase() };
}

/** Returns the language of `locale`, or English when it is not supported. */
export function getVoiceLanguage(locale: string): VoiceLanguage {
  const { code } = parseLocale(locale);
  return VOICE_LANGUAGES.find((language) => language.code === code) ?? ENGLISH;
}

function findSupportedLocale(language: VoiceLanguage, deviceLocale: string): string | undefined {
  const { code, script, region } = parseLocale(deviceLocale);
  if (code !== language.code) return undefined;
  // The script outranks the region: zh-Hans-HK is Mandarin in simplified characters.
  if (script === 'hans') return language.defaultLocale;
  const regionalLocale = language.locales.find((locale) => locale === `${code}-${region}`);
  if (script === 'hant' && (regionalLocale ?? language.defaultLocale) === language.defaultLocale) {
    return TRADITIONAL_CHINESE_LOCALE;
  }
  return regionalLocale;
}

/**
 * Returns the recognizer locale for `languageCode`: the first of `deviceLocales` that has this
 * language and a supported region, else the language's default. An unsupported code gives en-US.
 */
export function resolveVoiceLocale(languageCode: string, deviceLocales: readonly string[]): string {
  if (!isLanguageCode(parseLocale(languageCode).code)) return ENGLISH.defaultLocale;
  const language = getVoiceLanguage(languageCode);
  const matches = deviceLocales.map((locale) => findSupportedLocale(language, locale));
  return matches.find((locale) => locale !== undefined) ?? language.defaultLocale;
}
