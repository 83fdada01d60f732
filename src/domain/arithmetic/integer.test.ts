import * as fc from 'fast-check';

import { signedIntegers, toInteger } from '../../../test/hermes/arithmeticArbitraries';
import {
  addIntegers,
  compareMagnitudes,
  countDigits,
  divideIntegers,
  estimateLog10,
  formatMagnitude,
  multiplyIntegers,
  parseInteger,
  raiseInteger,
  shiftDigits,
  subtractIntegers,
} from './integer';

const getAbsolute = (value) => (value < 0n ? -value : value);

/** Checks `predicate` on pairs of BigInts, including pairs of several limbs. */
function checkPairs(predicate, rightArbitrary = signedIntegers) {
  fc.assert(fc.property(signedIntegers, rightArbitrary, predicate), { seed: 1, numRuns: 1000 });
}

/** Compares representations, so that a result that breaks an invariant fails too. */
function expectInteger(actual, expected) {
  expect(actual).toEqual(toInteger(expected));
}

describe('Integer', () => {
  it('adds like BigInt', () => {
    checkPairs((left, right) =>
      expectInteger(addIntegers(toInteger(left), toInteger(right)), left + right),
    );
  });

  it('subtracts like BigInt', () => {
    checkPairs((left, right) =>
      expectInteger(subtractIntegers(toInteger(left), toInteger(right)), left - right),
    );
  });

  it('multiplies like BigInt', () => {
    checkPairs((left, right) =>
      expectInteger(multiplyIntegers(toInteger(left), toInteger(right)), left * right),
    );
  });

  it('divides like BigInt', () => {
    checkPairs((dividend, divisor) => {
      fc.pre(divisor !== 0n);
      const { quotient, remainder } = divideIntegers(toInteger(dividend), toInteger(divisor));
      expectInteger(quotient, dividend / divisor);
      expectInteger(remainder, dividend % divisor);
    });
  });

  it('divides a number just below a multiple of the divisor', () => {
    checkPairs((factor, divisor) => {
      fc.pre(factor * divisor > 0n);
      const dividend = factor * divisor - 1n;
      const { quotient } = divideIntegers(toInteger(dividend), toInteger(divisor));
      expectInteger(quotient, dividend / divisor);
    });
  });

  it('raises to a power like BigInt', () => {
    checkPairs(
      (base, exponent) =>
        expectInteger(raiseInteger(toInteger(base), exponent), base ** BigInt(exponent)),
      fc.nat(7),
    );
  });

  it('shifts digits in either direction', () => {
    checkPairs(
      (value, digitCount) => {
        const scale = 10n ** BigInt(Math.abs(digitCount));
        const expected = digitCount < 0 ? value / scale : value * scale;
        expectInteger(shiftDigits(toInteger(value), digitCount), expected);
      },
      fc.oneof(fc.integer({ min: -2000, max: 2000 }), fc.constantFrom(-600, -300, 299, 300)),
    );
  });

  it('compares magnitudes', () => {
    checkPairs((left, right) => {
      const comparison = compareMagnitudes(toInteger(left), toInteger(right));
      const difference = getAbsolute(left) - getAbsolute(right);
      expect([comparison < 0, comparison > 0]).toEqual([difference < 0n, difference > 0n]);
    });
  });

  it('formats the digits that it parsed, without leading zeros', () => {
    checkPairs((value, zeroCount) => {
      const digits = String(getAbsolute(value));
      expect(formatMagnitude(parseInteger('0'.repeat(zeroCount) + digits))).toBe(digits);
    }, fc.nat(700));
  });

  it('counts digits on both sides of each power of ten', () => {
    for (let exponent = 1; exponent <= 610; exponent++) {
      const power = 10n ** BigInt(exponent);
      expect(countDigits(toInteger(power - 1n))).toBe(exponent);
      expect(countDigits(toInteger(-power))).toBe(exponent + 1);
    }
  });

  it('estimates the logarithm of a number beyond the range of a float', () => {
    expect(estimateLog10(raiseInteger(3n, 5000))).toBeCloseTo(5000 * Math.log10(3), 10);
  });
});
