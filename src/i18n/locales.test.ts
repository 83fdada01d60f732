import { VOICE_LANGUAGES } from '../domain/voice';
import { createI18n, resolveInterfaceLocale } from '.';
import { TRANSLATION_LOADERS } from './translationLoaders';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

function flattenEntries(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenEntries(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(text) {
  return (text.match(/\{\{.*?\}\}/g) ?? []).sort();
}

/** English's placeholders by key, with each plural key in the categories of `language`. */
function getExpectedPlaceholders(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  return Object.fromEntries(
    flattenEntries(TRANSLATION_LOADERS.en()).flatMap(([key, text]) => {
      const keys = PLURAL_SUFFIX_PATTERN.test(key)
        ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`))
        : [key];
      return keys.map((expectedKey) => [expectedKey, listPlaceholders(text)]);
    }),
  );
}

describe.each(Object.keys(TRANSLATION_LOADERS))('%s', (language) => {
  const entries = flattenEntries(TRANSLATION_LOADERS[language]());

  test('has every key and plural form, with the same placeholders as English', () => {
    const placeholders = Object.fromEntries(
      entries.map(([key, text]) => [key, listPlaceholders(text)]),
    );
    expect(placeholders).toEqual(getExpectedPlaceholders(language));
  });

  test('has no empty text', () => {
    expect(entries.filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

test.each(VOICE_LANGUAGES)(
  'the voice language $code has an interface translation',
  ({ code, defaultLocale }) => {
    expect(resolveInterfaceLocale([defaultLocale]).language.slice(0, 2)).toBe(code);
  },
);

test.each([
  [['de-AT'], 'de'],
  [['he-IL', 'fr-FR'], 'fr'],
  [['he-IL'], 'en'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh-Hant-CN'], 'zh-Hant'],
  [['zh-TW'], 'zh-Hant'],
])('the device locales %j resolve to %s', (tags, language) => {
  expect(resolveInterfaceLocale(tags).language).toBe(language);
});

test.each([
  ['ar-EG', 'rtl'],
  ['he-IL', 'ltr'],
])('the interface direction for %s is %s', (tag, direction) => {
  expect(resolveInterfaceLocale([tag]).direction).toBe(direction);
});

test('an instance loads only its own language', () => {
  expect(Object.keys(createI18n('th').store.data)).toEqual(['th']);
});

test('plural forms are right on an engine without Intl.PluralRules', () => {
  const { PluralRules } = Intl;
  delete Intl.PluralRules;
  let text;
  jest.isolateModules(() => {
    text = jest
      .requireActual('.')
      .createI18n('ru')
      .t('calculator.digitCount', { count: 22, number: 22 });
  });
  Intl.PluralRules = PluralRules;
  expect(text).toBe('22 цифры');
});
