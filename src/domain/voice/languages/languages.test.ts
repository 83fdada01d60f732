import { CASES_BY_LANGUAGE } from '../../../../test/voice/cases';
import {
  findExampleFailures,
  findRoundTripFailures,
  findTranscriptFailures,
} from '../../../../test/voice/languageCases';
import {
  VOICE_LANGUAGES,
  formatSpokenResult,
  getContextualStrings,
  getVoiceExamples,
  normalizeTranscript,
} from '..';

const EXAMPLE_CATEGORIES = [
  'basic',
  'continuation',
  'decimal',
  'fraction',
  'parentheses',
  'percent',
  'power',
  'root',
];

describe.each(VOICE_LANGUAGES)('$englishName', ({ code, locales, defaultLocale }) => {
  const cases = CASES_BY_LANGUAGE[code];

  test('reads or refuses each listed transcript', () => {
    expect(findTranscriptFailures(cases)).toEqual([]);
  });

  test('reads the numbers that n2words spells', () => {
    expect(findRoundTripFailures(cases).slice(0, 15)).toEqual([]);
  });

  test('reads each example in each locale', () => {
    expect(findExampleFailures(locales)).toEqual([]);
  });

  test('has examples of every category, a basic one first', () => {
    const categories = getVoiceExamples(defaultLocale).map(({ category }) => category);
    expect(categories[0]).toBe('basic');
    expect([...new Set(categories)].sort()).toEqual(EXAMPLE_CATEGORIES);
  });

  test('has 10 to 100 contextual strings', () => {
    expect(getContextualStrings(defaultLocale).length).toBeGreaterThanOrEqual(10);
    expect(getContextualStrings(defaultLocale).length).toBeLessThanOrEqual(100);
  });

  test('reads arithmetic that the recognizer wrote in symbols', () => {
    expect(normalizeTranscript('(12 + 30) × 4 ÷ 6 - 10%', defaultLocale)).toBe('(12+30)×4÷6−10%');
  });

  test.each(['5 7', '9:45', '5 + qwz', ''])('refuses "%s"', (transcript) => {
    expect(normalizeTranscript(transcript, defaultLocale)).toBeNull();
  });

  test('speaks a result without symbols or unfilled placeholders', () => {
    const text = ['-12.5', '9'.repeat(40)].map((decimal) =>
      formatSpokenResult(decimal, true, defaultLocale),
    );
    expect(text.join(' ')).not.toMatch(/[{}≈]|-\d|\d\.\d/);
  });
});
