import { VOICE_LANGUAGES, getVoiceLanguage, resolveVoiceLocale } from '.';

test('26 languages are listed by English name', () => {
  const names = VOICE_LANGUAGES.map(({ englishName }) => englishName);
  expect(new Set(names).size).toBe(26);
  expect(names).toEqual([...names].sort());
});

test.each([
  ['pt-PT', 'pt'],
  ['zh_Hant_TW', 'zh'],
  ['DE', 'de'],
  ['fil-PH', 'en'],
  ['', 'en'],
])('the language of "%s" is %s', (locale, code) => {
  expect(getVoiceLanguage(locale).code).toBe(code);
});

test.each([
  ['de', ['en-GB', 'de-AT'], 'de-AT'],
  ['de', ['de-US'], 'de-DE'],
  ['fr', ['de-CH'], 'fr-FR'],
  ['pt', [], 'pt-BR'],
  ['zh', ['zh-Hant-TW'], 'zh-TW'],
  ['zh', ['zh-Hant-US'], 'zh-TW'],
  ['zh', ['zh-Hans-HK'], 'zh-CN'],
  ['fi', ['fi-FI', 'en-GB'], 'en-US'],
])('%s on a device with %j is recognized as %s', (code, deviceLocales, expected) => {
  expect(resolveVoiceLocale(code, deviceLocales)).toBe(expected);
});
