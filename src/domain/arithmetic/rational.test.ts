import * as fc from 'fast-check';

import { createNaturals, toBigInt, toInteger } from '../../../test/hermes/arithmeticArbitraries';
import {
  addRationals,
  invertRational,
  multiplyRationals,
  raiseRational,
  reduceRational,
} from './rational';
import { roundRational } from './rounding';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };

const naturals = fc.oneof(fc.bigInt({ min: 0n, max: 1000n }), createNaturals(3));
const fractions = fc
  .tuple(naturals, naturals, fc.constantFrom(1n, -1n))
  .map(([numerator, denominator, sign]) => [sign * numerator, denominator + 1n]);

const toRational = ([numerator, denominator]) => ({
  numerator: toInteger(numerator),
  denominator: toInteger(denominator),
});

function expectFraction(actual, numerator, denominator) {
  expect(toBigInt(actual.denominator) > 0n).toBe(true);
  expect(toBigInt(actual.numerator) * denominator).toBe(numerator * toBigInt(actual.denominator));
}

describe('Rational', () => {
  it('adds exactly', () => {
    fc.assert(
      fc.property(fractions, fractions, (left, right) => {
        const sum = addRationals(toRational(left), toRational(right));
        expectFraction(sum, left[0] * right[1] + right[0] * left[1], left[1] * right[1]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('divides exactly', () => {
    fc.assert(
      fc.property(fractions, fractions, (left, right) => {
        fc.pre(right[0] !== 0n);
        const quotient = multiplyRationals(toRational(left), invertRational(toRational(right)));
        expectFraction(quotient, left[0] * right[1], left[1] * right[0]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('raises to a power exactly', () => {
    fc.assert(
      fc.property(fractions, fc.bigInt({ min: 0n, max: 6n }), (base, exponent) => {
        const power = raiseRational(toRational(base), exponent);
        expectFraction(power, base[0] ** exponent, base[1] ** exponent);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('reduces to lowest terms', () => {
    fc.assert(
      fc.property(naturals, naturals, (value, factor) => {
        fc.pre(factor > 0n);
        const coprimeTerms = [2n * value + 1n, 3n * value + 2n];
        const reduced = reduceRational(toRational(coprimeTerms.map((term) => term * factor)));
        expect(reduced).toEqual(toRational(coprimeTerms));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('roundRational', () => {
  it('returns the nearest decimal, the even one at a tie, and marks any difference', () => {
    const ties = fc.bigInt({ min: -9999n, max: 9999n }).map((value) => [value, 200n]);
    const maxFractions = fc.oneof(fc.nat(2), fc.nat(50));
    fc.assert(
      fc.property(fc.oneof(fractions, ties), maxFractions, (fraction, maxFraction) => {
        const [numerator, denominator] = fraction;
        const { decimal, isApproximate } = roundRational(toRational(fraction), maxFraction);
        const [wholeDigits, fractionDigits = ''] = decimal.split('.');
        const significand = BigInt(wholeDigits + fractionDigits.padEnd(maxFraction, '0'));
        const error = significand * denominator - numerator * 10n ** BigInt(maxFraction);
        const twiceError = 2n * (error < 0n ? -error : error);
        expect(significand % 2n === 0n ? twiceError <= denominator : twiceError < denominator).toBe(
          true,
        );
        expect(isApproximate).toBe(error !== 0n);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
