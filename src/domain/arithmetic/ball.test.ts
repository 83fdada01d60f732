import * as fc from 'fast-check';

import { toBigInt, toInteger } from '../../../test/hermes/arithmeticArbitraries';
import { addBalls, containsZero, divideBalls, multiplyBalls, raiseBall } from './ball';
import { computeRoot, findIntegerRoot } from './root';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };

const toFraction = (significand, exponent) => [
  significand * 10n ** BigInt(Math.max(exponent, 0)),
  10n ** BigInt(Math.max(-exponent, 0)),
];
const getEndpoint = ({ midpoint, radius, exponent }, sign) =>
  toFraction(toBigInt(midpoint) + sign * toBigInt(radius), exponent);
const raiseFraction = (fraction, exponent) => fraction.map((term) => term ** exponent);
const isAtMost = (left, right) => left[0] * right[1] <= right[0] * left[1];

function expectBetween(lower, value, upper) {
  expect([isAtMost(lower, value), isAtMost(value, upper)]).toEqual([true, true]);
}

function expectEnclosure(ball, value) {
  expectBetween(getEndpoint(ball, -1n), value, getEndpoint(ball, 1n));
}

/** A ball with one of its endpoints, where an operation's error is largest. */
function createOperands(minMidpoint) {
  const balls = fc.record({
    midpoint: fc.bigInt({ min: minMidpoint, max: 10n ** 40n }),
    radius: fc.oneof(fc.constant(0n), fc.bigInt({ min: 0n, max: 10n ** 9n })),
    exponent: fc.integer({ min: -60, max: 60 }),
  });
  return fc
    .tuple(balls, fc.constantFrom(-1n, 1n))
    .map(([ball, sign]) => ({ ball, value: getEndpoint(ball, sign) }));
}

const operands = createOperands(-(10n ** 40n));
const positiveOperands = createOperands(10n ** 12n);
const precisions = fc.integer({ min: 20, max: 90 });

describe('Ball', () => {
  it.each([
    [
      'sum',
      addBalls,
      (left, right) => [left[0] * right[1] + right[0] * left[1], left[1] * right[1]],
    ],
    ['product', multiplyBalls, (left, right) => [left[0] * right[0], left[1] * right[1]]],
    [
      'quotient',
      divideBalls,
      (left, right) => [left[0] * right[1] * right[0], left[1] * right[0] ** 2n],
    ],
  ])('encloses the true %s', (_name, combineBalls, combineFractions) => {
    fc.assert(
      fc.property(operands, operands, precisions, (left, right, precision) => {
        fc.pre(combineBalls !== divideBalls || !containsZero(right.ball));
        const ball = combineBalls(left.ball, right.ball, precision);
        expectEnclosure(ball, combineFractions(left.value, right.value));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('encloses the true power', () => {
    const exponents = fc.bigInt({ min: 1n, max: 30n });
    fc.assert(
      fc.property(positiveOperands, exponents, precisions, (base, exponent, precision) => {
        const power = raiseBall(base.ball, exponent, precision);
        expectEnclosure(power, raiseFraction(base.value, exponent));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('computeRoot', () => {
  it('encloses the true root', () => {
    const indexes = fc.oneof(fc.constant(2n), fc.bigInt({ min: 3n, max: 120n }));
    fc.assert(
      fc.property(positiveOperands, indexes, precisions, (radicand, index, precision) => {
        const root = computeRoot(radicand.ball, index, precision);
        fc.pre(root !== null);
        const [lower, upper] = [-1n, 1n].map((sign) =>
          raiseFraction(getEndpoint(root, sign), index),
        );
        expectBetween(lower, radicand.value, upper);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('findIntegerRoot', () => {
  const roots = fc
    .integer({ min: 1, max: 700 })
    .chain((digitCount) => fc.bigInt({ min: 2n, max: 10n ** BigInt(digitCount) }));
  const indexes = fc.bigInt({ min: 2n, max: 30n });

  it('finds the root of a perfect power', () => {
    fc.assert(
      fc.property(roots, indexes, (root, index) => {
        expect(findIntegerRoot(toInteger(root ** index), index)).toEqual(toInteger(root));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns null for a neighbour of a perfect power', () => {
    fc.assert(
      fc.property(roots, indexes, (root, index) => {
        expect(findIntegerRoot(toInteger(root ** index + 2n), index)).toBeNull();
      }),
      { ...PROPERTY_OPTIONS, numRuns: 200 },
    );
  });
});
