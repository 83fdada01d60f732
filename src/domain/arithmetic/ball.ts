// Ball arithmetic: decimal floating point with an error bound. If each operand contains its true
// value, so does the result. `precision` is the number of significant digits to keep.
import { ArithmeticError } from './errors';
import {
  addIntegers,
  compareMagnitudes,
  countDigits,
  divideIntegers,
  getMagnitude,
  multiplyIntegers,
  negateInteger,
  shiftDigits,
  subtractIntegers,
  type Integer,
} from './integer';
import { MAX_DIGIT_COUNT, type Rational } from './rational';

/** The closed interval (`midpoint` ± `radius`) × 10^`exponent`, with `radius` ≥ 0. */
export interface Ball {
  midpoint: Integer;
  radius: Integer;
  exponent: number;
}

// Digits below the leading digits of the radius carry no information.
const MAX_RADIUS_DIGIT_COUNT = 12;

export function createExactBall(midpoint: Integer, exponent = 0): Ball {
  return { midpoint, radius: 0n, exponent };
}

export function containsZero({ midpoint, radius }: Ball): boolean {
  return compareMagnitudes(midpoint, radius) <= 0;
}

/** The smallest n such that every value in `ball` has a magnitude below 10^n. */
export function getOrderOfMagnitude({ midpoint, radius, exponent }: Ball): number {
  return countDigits(addIntegers(getMagnitude(midpoint), radius)) + exponent;
}

/** An n such that the radius of `ball` is below 10^n. */
export function getErrorOrder({ radius, exponent }: Ball): number {
  return radius === 0n ? -Infinity : countDigits(radius) + exponent;
}

/** Encloses `ball` in one with the given `exponent`. */
export function rescaleBall(ball: Ball, exponent: number): Ball {
  const shift = ball.exponent - exponent;
  if (shift === 0) return ball;
  const radius = shiftDigits(ball.radius, shift);
  return {
    midpoint: shiftDigits(ball.midpoint, shift),
    // Truncating the midpoint and the radius loses less than one unit each.
    radius: shift < 0 ? addIntegers(radius, 2n) : radius,
    exponent,
  };
}

function roundBall(ball: Ball, precision: number): Ball {
  const excessDigitCount = Math.max(
    countDigits(ball.midpoint) - precision,
    countDigits(ball.radius) - MAX_RADIUS_DIGIT_COUNT,
  );
  return excessDigitCount > 0 ? rescaleBall(ball, ball.exponent + excessDigitCount) : ball;
}

export function convertToBall({ numerator, denominator }: Rational, precision: number): Ball {
  const dividend = roundBall(createExactBall(numerator), precision);
  if (denominator === 1n) return dividend;
  return divideBalls(dividend, roundBall(createExactBall(denominator), precision), precision);
}

export function negateBall({ midpoint, radius, exponent }: Ball): Ball {
  return { midpoint: negateInteger(midpoint), radius, exponent };
}

export function addBalls(left: Ball, right: Ball, precision: number): Ball {
  const exponent = Math.max(
    Math.min(left.exponent, right.exponent),
    Math.max(getOrderOfMagnitude(left), getOrderOfMagnitude(right)) - precision,
  );
  const alignedLeft = rescaleBall(left, exponent);
  const alignedRight = rescaleBall(right, exponent);
  return {
    midpoint: addIntegers(alignedLeft.midpoint, alignedRight.midpoint),
    radius: addIntegers(alignedLeft.radius, alignedRight.radius),
    exponent,
  };
}

export function multiplyBalls(left: Ball, right: Ball, precision: number): Ball {
  // |(a + α)(b + β) − ab| ≤ (|a| + |α|)|β| + |b||α|
  const radius = addIntegers(
    multiplyIntegers(addIntegers(getMagnitude(left.midpoint), left.radius), right.radius),
    multiplyIntegers(getMagnitude(right.midpoint), left.radius),
  );
  const midpoint = multiplyIntegers(left.midpoint, right.midpoint);
  return roundBall({ midpoint, radius, exponent: left.exponent + right.exponent }, precision);
}

/** Requires a `divisor` that does not contain zero. */
export function divideBalls(dividend: Ball, divisor: Ball, precision: number): Ball {
  const shift = precision + countDigits(divisor.midpoint) - countDigits(dividend.midpoint);
  const scaled = rescaleBall(dividend, dividend.exponent - shift);
  const midpoint = divideIntegers(scaled.midpoint, divisor.midpoint).quotient;
  // |(a + α)/(b + β) − a/b| ≤ (|α| + |a/b||β|) / (|b| − |β|), and each division truncates.
  const maxQuotient = addIntegers(getMagnitude(midpoint), 1n);
  const propagatedError = divideIntegers(
    addIntegers(scaled.radius, multiplyIntegers(maxQuotient, divisor.radius)),
    subtractIntegers(getMagnitude(divisor.midpoint), divisor.radius),
  ).quotient;
  const radius = addIntegers(propagatedError, 2n);
  return { midpoint, radius, exponent: scaled.exponent - divisor.exponent };
}

/**
 * Computes `base`^`exponent` by repeated squaring, for `exponent` ≥ 1 and a `base` that does not
 * contain zero. Returns null if the error grows until the result contains zero.
 */
export function raiseBall(base: Ball, exponent: bigint, precision: number): Ball | null {
  let power = base;
  for (const bit of exponent.toString(2).slice(1)) {
    power = multiplyBalls(power, power, precision);
    if (bit === '1') power = multiplyBalls(power, base, precision);
    if (containsZero(power)) return null;
    // Stops a runaway power early. The caller applies the exact limit.
    if (Math.abs(power.exponent) - precision > 2 * MAX_DIGIT_COUNT) {
      throw new ArithmeticError('resultTooLarge');
    }
  }
  return power;
}
