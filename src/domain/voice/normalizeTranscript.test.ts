import * as fc from 'fast-check';

import { isCompleteExpression } from '../arithmetic';
import { VOICE_LANGUAGES, getVoiceExamples, normalizeTranscript } from '.';

const normalizeEnglish = (transcript) => normalizeTranscript(transcript, 'en-US');

function testReadings(rows) {
  test.each(rows)('"%s" gives %s', (transcript, expected) => {
    expect(normalizeEnglish(transcript)).toBe(expected);
  });
}

describe('precedence and parentheses', () => {
  testReadings([
    ['74 point 5 times 4 plus 37', '74.5×4+37'],
    ['square root of 9 plus 7', '√9+7'],
    ['add a third to 2', '2+1÷3'],
    ['half of 10 squared', '1÷2×10^2'],
    ['12 divided by two thirds', '12÷(2÷3)'],
    ['the sum of 4 and 6 times 2', '(4+6)×2'],
    ['multiply 3 plus 4 by 5', '(3+4)×5'],
    ['divide 100 by 4 plus 1', '100÷4+1'],
    ['2 plus 3 multiply by 4', '2+3×4'],
    ['2 plus 3 then multiply by 4', '(2+3)×4'],
    ['2 plus 3 all squared', '(2+3)^2'],
    ['5 plus 20 percent off 60', '5+(60−20%)'],
    ['2 times open bracket 3 plus 4', '2×(3+4)'],
  ]);
});

describe('signs and continuation', () => {
  testReadings([
    ['times 4', '×4'],
    ['minus 3', '−3'],
    ['negative 3', '(−3)'],
    ['negative 3 squared', '(−3)^2'],
    ['5 minus minus 3', '5−(−3)'],
    ['minus 5 plus 3 then times 2', '((−5)+3)×2'],
    ['add one hundred and five', '+105'],
    ['to the power of 3', '^3'],
    ['plus 5 then times 2', null],
    ['square root of that', null],
  ]);
});

describe('recognizer habits', () => {
  testReadings([
    ['\u200f ٧ X ３?', '7×3'],
    ['SIX Times Seven.', '6×7'],
    ['1,500 / 3', '1500÷3'],
    ['2 000 000 / 4', '2000000÷4'],
    ['9 divided by 3/4', '9÷(3÷4)'],
    ['100 divided by 10/2', '100÷10÷2'],
    ['2^3/4', '2^3÷4'],
    ['5² + 1½', '5^2+1.5'],
    ['for times too', '4×2'],
    ['2.50 plus 007', '2.50+007'],
    ['$5 plus 3 dollars', '5+3'],
  ]);
});

describe('refusals', () => {
  test.each([
    'minus 3 squared',
    'subtract 5 from 3 times 4',
    '100 plus 10 percent times 2',
    '2 to the power of 3 squared',
    'add a third to 90',
    '25 300',
    '1/2 3/4',
    '3 point 5 point 2',
    'one thousand two thousand',
    '5!',
    '11:15 plus 2',
    '555-1234',
    '10/1/2027',
    '€5 + $3',
    '5 plus',
    '2 plus 3 close bracket',
    'often',
    'please',
    'the second',
  ])('"%s" is refused', (transcript) => {
    expect(normalizeEnglish(transcript)).toBeNull();
  });
});

describe('locales', () => {
  test('the locale decides the ambiguous written form', () => {
    expect(normalizeTranscript('1.250', 'en-GB')).toBe('1.250');
    expect(normalizeTranscript('1.250', 'de-AT')).toBe('1250');
  });

  test('an unsupported locale is read as English', () => {
    expect(normalizeTranscript('six times seven', 'fi-FI')).toBe('6×7');
  });

  test('only the chosen language creates its table', () => {
    jest.isolateModules(() => {
      const factories = jest.requireActual('./languages').WORD_TABLE_FACTORIES;
      const spies = Object.keys(factories).map((code) => [code, jest.spyOn(factories, code)]);
      const voice = jest.requireActual('.');
      voice.normalizeTranscript('drei mal vier', 'de-DE');
      voice.normalizeTranscript('fünf', 'de-DE');
      expect(spies.flatMap(([code, spy]) => spy.mock.calls.map(() => code))).toEqual(['de']);
    });
  });
});

describe('long input', () => {
  test.each([
    ['en-US', 'twenty one plus ', '21+'],
    ['en-US', '15 percent of the square root of 9 minus ', '15%×√9−'],
    ['en-US', '1+', '1+'],
    ['ja-JP', '三百二十一かける四の二乗たす', '321×4^2+'],
  ])('%s "%s" repeated up to 5,000 characters is read', (locale, unit, expectedUnit) => {
    const count = Math.floor(4999 / unit.length);
    expect(normalizeTranscript(`${unit.repeat(count)}1`, locale)).toBe(
      `${expectedUnit.repeat(count)}1`,
    );
  });

  test('5,000 digits are kept, and 5,001 are refused', () => {
    expect(normalizeEnglish('7'.repeat(5000))).toHaveLength(5000);
    expect(normalizeEnglish('7'.repeat(5001))).toBeNull();
  });

  test.each(['(', '-', 'the ', '√'])('"%s" nested 1,000 deep is read', (unit) => {
    expect(normalizeEnglish(`${unit.repeat(1000)}1`)).not.toBeNull();
  });

  test('a tower of 2,000 powers exceeds the work limit and is refused', () => {
    expect(normalizeEnglish(`${'2^'.repeat(2000)}1`)).toBeNull();
  });
});

test.each(VOICE_LANGUAGES)(
  'shuffled $englishName words give a complete expression or null',
  ({ defaultLocale }) => {
    const words = getVoiceExamples(defaultLocale).flatMap(({ transcript }) =>
      transcript.match(/\d+|[^\d ]+/g),
    );
    fc.assert(
      fc.property(
        fc.array(fc.constantFrom(...words, '(', ')', '-'), { maxLength: 7 }),
        (sample) => {
          const expression = normalizeTranscript(sample.join(' '), defaultLocale) ?? '0';
          expect(isCompleteExpression(expression.replace(/^(?=[×÷^])/, '1'))).toBe(true);
        },
      ),
      { seed: 5, numRuns: 300 },
    );
  },
);
