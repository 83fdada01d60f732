import * as fc from 'fast-check';

import { ARITHMETIC_CASES, describeEvaluation } from '../../../test/hermes/arithmeticCases';
import { evaluateExpression, evaluateWithinFrameBudget, isCompleteExpression } from '.';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };
const evaluate = (expression, maxFraction = 20) =>
  describeEvaluation(evaluateExpression(expression, maxFraction));

const keypadText = fc.string({ unit: fc.constantFrom(...'0123456789..+−×÷^√%()'), maxLength: 12 });

describe('evaluateExpression', () => {
  it.each(Object.entries(ARITHMETIC_CASES))('%s', (_title, cases) => {
    const outcomes = cases.map(([text, , maxFraction]) => [text, evaluate(text, maxFraction)]);
    expect(outcomes).toEqual(cases.map(([text, expected]) => [text, expected]));
  });

  it('adds literals with 100,000 integer digits and 50 fractional digits', () => {
    const sum = evaluate(
      `${'8'.repeat(100_000)}.${'7'.repeat(50)}+(−${'3'.repeat(100_000)}.5)`,
      50,
    );
    expect(sum).toBe(`${'5'.repeat(100_000)}.2${'7'.repeat(49)}`);
  });

  it('refuses a literal with more than 100,000 integer digits', () => {
    expect(evaluate(`${'1'.repeat(100_001)}.5`)).toBe('resultTooLarge');
  });

  it('evaluates a sum of powers whose denominators share factors', () => {
    const terms = Array.from({ length: 400 }, (_, index) => `1÷1.25^${index + 1}`);
    expect(evaluate(`${terms.join('+')}+4×0.8^400`)).toBe('4');
  });

  it('gives the next evaluation a full work limit after one is exceeded', () => {
    evaluate(Array(100).fill('3^200000').join('+'));
    expect(evaluate('3^200000÷3^199999')).toBe('3');
  });

  it('returns an error or positional notation for any keypad text', () => {
    const outcomePattern = /^(?!≈?-0$)(≈?-?(0|[1-9]\d*)(\.\d*[1-9])?|[a-zA-Z]+)$/;
    fc.assert(
      fc.property(keypadText, (text) => {
        expect(evaluate(text)).toMatch(outcomePattern);
      }),
      { ...PROPERTY_OPTIONS, numRuns: 3000 },
    );
  });

  it('rounds a root to the nearest decimal, as BigInt powers confirm', () => {
    const radicands = fc.bigInt({ min: 1n, max: 10n ** 80n });
    const indexes = fc.bigInt({ min: 2n, max: 40n });
    fc.assert(
      fc.property(radicands, indexes, fc.nat(50), (radicand, index, maxFraction) => {
        const { decimal, isApproximate } = evaluateExpression(`${index}√${radicand}`, maxFraction);
        const [whole, fraction = ''] = decimal.split('.');
        const twiceRoot = 2n * BigInt(whole + fraction.padEnd(maxFraction, '0'));
        const scaledRadicand = radicand * (2n * 10n ** BigInt(maxFraction)) ** index;
        expect((twiceRoot - 1n) ** index < scaledRadicand).toBe(true);
        expect((twiceRoot + 1n) ** index > scaledRadicand).toBe(true);
        expect(isApproximate).toBe(twiceRoot ** index !== scaledRadicand);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('evaluateWithinFrameBudget', () => {
  it('agrees with evaluateExpression whenever it returns an evaluation', () => {
    fc.assert(
      fc.property(keypadText, (text) => {
        const evaluation = evaluateWithinFrameBudget(text, 20);
        fc.pre(evaluation !== null);
        expect(evaluation).toEqual(evaluateExpression(text, 20));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each([
    ['a 5,000-character sum of prices', `${'12.35+9.5+'.repeat(499)}1234567.89`],
    ['a loan payment', '250000×0.004÷(1−1.004^−360)'],
    ['daily compound interest over 50 years', '1000×(1+0.0437÷365)^(365×50)'],
    ['a few roots', '√2+3√5×12√1.05'],
  ])('evaluates %s', (_title, expression) => {
    expect(evaluateWithinFrameBudget(expression, 50)).toMatchObject({ status: 'value' });
  });

  it('returns null for a power of 100,000 digits', () => {
    expect(evaluateWithinFrameBudget('3^200000', 20)).toBeNull();
  });

  it.each(['8^8^8', '3^209591'])('refuses %s by estimate, within the budget', (expression) => {
    expect(describeEvaluation(evaluateWithinFrameBudget(expression, 20))).toBe('resultTooLarge');
  });
});

describe('isCompleteExpression', () => {
  it('accepts an expression whose evaluation fails', () => {
    expect(isCompleteExpression('1÷0')).toBe(true);
  });

  it('rejects a trailing operator', () => {
    expect(isCompleteExpression('1÷')).toBe(false);
  });
});
