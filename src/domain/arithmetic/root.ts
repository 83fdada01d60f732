// n-th roots by Newton's method.
import {
  addBalls,
  containsZero,
  createExactBall,
  divideBalls,
  getOrderOfMagnitude,
  multiplyBalls,
  negateBall,
  raiseBall,
  rescaleBall,
  type Ball,
} from './ball';
import {
  addIntegers,
  compareMagnitudes,
  countDigits,
  divideIntegers,
  estimateLog10,
  formatMagnitude,
  raiseInteger,
  shiftDigits,
  subtractIntegers,
  type Integer,
} from './integer';

const FLOAT_DIGIT_COUNT = 15.5;
const GUARD_DIGIT_COUNT = 3;
/** An integer root below 10^MAX_FLOAT_ROOT_LOG10 is found with floats alone. */
const MAX_FLOAT_ROOT_LOG10 = 12;
/** Above this, `refineRoot` is faster, because its divisions are half as long. */
const MAX_INTEGER_SQUARE_ROOT_PRECISION = 1000;

/** Converts through a string, since Hermes 0.12 gets Number(bigint) wrong from 2^63. */
function convertToFloat(magnitude: Integer): number {
  return Number(formatMagnitude(magnitude));
}

/** Converts a finite float, times 10^`exponent`, to a ball with 17 significant digits. */
function convertFloatToBall(value: number, exponent: number): Ball {
  const [mantissa = '', floatExponent] = value.toExponential(16).split('e');
  return createExactBall(BigInt(mantissa.replace('.', '')), Number(floatExponent) - 16 + exponent);
}

/** A first estimate of the root, from the radicand's base-10 logarithm. */
function estimateRoot(radicandLog10: number, index: bigint): Ball {
  const rootLog10 = radicandLog10 / convertToFloat(index);
  if (Math.abs(rootLog10) > 0.1) {
    const exponent = Math.floor(rootLog10);
    return convertFloatToBall(Math.pow(10, rootLog10 - exponent), exponent);
  }
  // A high root is too close to 1 for a float, which therefore holds only the difference.
  const difference = convertFloatToBall(Math.expm1(rootLog10 * Math.LN10), 0);
  const sum = addBalls(createExactBall(1n), difference, countDigits(index) + 18);
  return createExactBall(sum.midpoint, sum.exponent);
}

/**
 * One Newton step from the exact point `estimate`, with a proven bound on the remaining error.
 * With x = estimate, n = index and t = (radicand − xⁿ)/(n·xⁿ), the root is x·(1 + nt)^(1/n).
 * For |nt| ≤ 1/2, Taylor's theorem puts that within 2·x·n·t² of x + x·t.
 */
function refineRoot(radicand: Ball, index: bigint, estimate: Ball, precision: number): Ball | null {
  const indexDigitCount = countDigits(index);
  const fullPrecision = precision + indexDigitCount + GUARD_DIGIT_COUNT;
  // The correction x·t changes only the lower half of the digits.
  const correctionPrecision = Math.ceil(precision / 2) + GUARD_DIGIT_COUNT;

  const power = raiseBall(estimate, index, fullPrecision);
  if (!power) return null;
  const residual = addBalls(radicand, negateBall(power), fullPrecision);
  const divisor = multiplyBalls(power, createExactBall(index), correctionPrecision);
  if (containsZero(divisor)) return null;
  const step = divideBalls(residual, divisor, correctionPrecision);
  const stepOrder = getOrderOfMagnitude(step);
  if (stepOrder + indexDigitCount >= 0) return null;

  const correction = multiplyBalls(estimate, step, correctionPrecision);
  const errorOrder = getOrderOfMagnitude(estimate) + indexDigitCount + 2 * stepOrder;
  const error: Ball = { midpoint: 0n, radius: 2n, exponent: errorOrder };
  return addBalls(addBalls(estimate, correction, fullPrecision), error, fullPrecision);
}

/** The square root of a positive `radicand`, with an error below 2. */
function estimateSquareRoot(radicand: Integer): Integer {
  const digitCount = countDigits(radicand);
  if (digitCount <= 30) return BigInt(Math.round(Math.sqrt(convertToFloat(radicand))));
  // The root of the leading digits is off by less than 3×10^shift. A Newton step squares that
  // error and divides it by twice the root, which leaves less than 0.1 before truncation.
  const shift = Math.floor((digitCount - 1) / 4) - 1;
  const estimate = shiftDigits(estimateSquareRoot(shiftDigits(radicand, -2 * shift)), shift);
  const sum = addIntegers(estimate, divideIntegers(radicand, estimate).quotient);
  return divideIntegers(sum, 2n).quotient;
}

/** The most common root, computed on integers in fewer operations than `refineRoot` takes. */
function computeSquareRoot(radicand: Ball, precision: number): Ball {
  const exponent = Math.floor(getOrderOfMagnitude(radicand) / 2) - precision;
  const { midpoint, radius } = rescaleBall(radicand, 2 * exponent);
  const root = estimateSquareRoot(midpoint);
  // |√(a + α) − √a| ≤ |α|/√a. The 3 covers the error of `root` and the truncated quotient.
  const propagatedError = divideIntegers(radius, subtractIntegers(root, 2n)).quotient;
  return { midpoint: root, radius: addIntegers(propagatedError, 3n), exponent };
}

/**
 * Encloses the `index`-th root of a positive `radicand`, to about `precision` digits.
 * Returns null if `radicand` is too wide for that.
 */
export function computeRoot(radicand: Ball, index: bigint, precision: number): Ball | null {
  if (index === 2n && precision <= MAX_INTEGER_SQUARE_ROOT_PRECISION) {
    return computeSquareRoot(radicand, precision);
  }
  const radicandLog10 = estimateLog10(radicand.midpoint, radicand.exponent);
  const estimatePrecision = FLOAT_DIGIT_COUNT - Math.log10(1 + Math.abs(radicandLog10));
  // Each step doubles the number of correct digits, so only the last needs the full precision.
  const stepPrecisions = [precision];
  for (let digitCount = precision; digitCount > 2 * estimatePrecision;) {
    digitCount = Math.ceil(digitCount / 2) + 1;
    stepPrecisions.unshift(digitCount);
  }

  let root: Ball | null = estimateRoot(radicandLog10, index);
  for (const stepPrecision of stepPrecisions) {
    root = refineRoot(
      radicand,
      index,
      createExactBall(root.midpoint, root.exponent),
      stepPrecision,
    );
    if (!root) return null;
  }
  return root;
}

/** The integer nearest to the `index`-th root of `radicand`, whose logarithm is `rootLog10`. */
function findNearestRoot(radicand: Integer, index: bigint, rootLog10: number): Integer | null {
  if (rootLog10 < MAX_FLOAT_ROOT_LOG10) return BigInt(Math.round(Math.pow(10, rootLog10)));
  const root = computeRoot(createExactBall(radicand), index, Math.ceil(rootLog10) + 10);
  if (!root) return null;
  const tenths = shiftDigits(root.midpoint, root.exponent + 1);
  return shiftDigits(addIntegers(tenths, 5n), -1);
}

/** The `index`-th root of a non-negative `radicand` if it is an integer, otherwise null. */
export function findIntegerRoot(radicand: Integer, index: bigint): Integer | null {
  if (radicand === 0n || radicand === 1n) return radicand;
  const exponent = convertToFloat(index);
  const candidate = findNearestRoot(radicand, index, estimateLog10(radicand) / exponent);
  if (candidate === null) return null;
  return compareMagnitudes(raiseInteger(candidate, exponent), radicand) === 0 ? candidate : null;
}
