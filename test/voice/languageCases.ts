import { evaluateExpression } from '../../src/domain/arithmetic';
import { getVoiceExamples, normalizeTranscript } from '../../src/domain/voice';

export interface LanguageCases {
  /** n2words functions by locale, for the round trip. */
  readonly spellers: Readonly<Record<string, (value: string) => string>>;
  /** By locale: a transcript and its canonical text, or null when it must be refused. */
  readonly transcripts: Readonly<Record<string, readonly (readonly [string, string | null])[]>>;
}

const ROUND_TRIP_SEED = 20270110;
const RANDOM_VALUE_COUNT = 600;
const MAX_INTEGER_DIGITS = 13;

/** Returns 0 to 130, then seeded integers, decimals and negatives in which zeros are frequent. */
function createRoundTripValues(): string[] {
  let state = ROUND_TRIP_SEED;
  const getRandomInteger = (limit: number) => {
    state = (state * 48271) % 2147483647;
    return state % limit;
  };
  const getNonZeroDigit = () => String(1 + getRandomInteger(9));
  const getDigits = (length: number) =>
    Array.from({ length }, () => (getRandomInteger(3) === 0 ? '0' : getNonZeroDigit())).join('');

  const smallValues = Array.from({ length: 131 }, (_, value) => String(value));
  const randomValues = Array.from({ length: RANDOM_VALUE_COUNT }, (_, index) => {
    const isDecimal = index % 5 === 0;
    const integer =
      getNonZeroDigit() + getDigits(getRandomInteger(isDecimal ? 4 : MAX_INTEGER_DIGITS));
    const fraction = isDecimal ? `.${getDigits(getRandomInteger(3))}${getNonZeroDigit()}` : '';
    return (index % 7 === 0 ? '-' : '') + integer + fraction;
  });
  return [...smallValues, ...randomValues];
}

function describeMismatch(
  locale: string,
  transcript: string,
  expected: string | null,
  actual: string | null,
) {
  return actual === expected
    ? []
    : [`${locale} "${transcript}": expected ${expected}, actual ${actual}`];
}

export function findTranscriptFailures({ transcripts }: LanguageCases): string[] {
  return Object.entries(transcripts).flatMap(([locale, rows]) =>
    rows.flatMap(([transcript, expected]) =>
      describeMismatch(locale, transcript, expected, normalizeTranscript(transcript, locale)),
    ),
  );
}

export function findExampleFailures(locales: readonly string[]): string[] {
  return locales.flatMap((locale) =>
    getVoiceExamples(locale).flatMap(({ transcript, expression }) =>
      describeMismatch(locale, transcript, expression, normalizeTranscript(transcript, locale)),
    ),
  );
}

export function findRoundTripFailures({ spellers }: LanguageCases): string[] {
  return Object.entries(spellers).flatMap(([locale, spellNumber]) =>
    createRoundTripValues().flatMap((value) => {
      const transcript = spellNumber(value);
      const evaluation = evaluateExpression(normalizeTranscript(transcript, locale) ?? '', 20);
      const actual = evaluation.status === 'value' ? evaluation.decimal : null;
      return describeMismatch(locale, transcript, value, actual);
    }),
  );
}
