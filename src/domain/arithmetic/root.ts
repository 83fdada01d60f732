// n-th roots by Newton's method.
import {
  addBalls,
  createExactBall,
  divideBalls,
  getOrderOfMagnitude,
  multiplyBalls,
  negateBall,
  raiseBall,
  type Ball,
} from './ball';
import {
  addIntegers,
  compareMagnitudes,
  countDigits,
  estimateLog10,
  raiseInteger,
  shiftDigits,
  type Integer,
} from './integer';

const FLOAT_DIGIT_COUNT = 15.5;
const GUARD_DIGIT_COUNT = 3;
/** An integer root below 10^MAX_FLOAT_ROOT_LOG10 is found with floats alone. */
const MAX_FLOAT_ROOT_LOG10 = 12;

/** Converts a finite float, times 10^`exponent`, to a ball with 17 significant digits. */
function convertFloatToBall(value: number, exponent: number): Ball {
  const [mantissa = '', floatExponent] = value.toExponential(16).split('e');
  return createExactBall(BigInt(mantissa.replace('.', '')), Number(floatExponent) - 16 + exponent);
}

/** A first estimate of the root, from the radicand's base-10 logarithm. */
function estimateRoot(radicandLog10: number, index: bigint): Ball {
  const rootLog10 = radicandLog10 / Number(index.toString());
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
  if (compareMagnitudes(divisor.midpoint, divisor.radius) <= 0) return null;
  const step = divideBalls(residual, divisor, correctionPrecision);
  const stepOrder = getOrderOfMagnitude(step);
  if (stepOrder + indexDigitCount >= 0) return null;

  const correction = multiplyBalls(estimate, step, correctionPrecision);
  const errorOrder = getOrderOfMagnitude(estimate) + indexDigitCount + 2 * stepOrder;
  const error: Ball = { midpoint: 0n, radius: 2n, exponent: errorOrder };
  return addBalls(addBalls(estimate, correction, fullPrecision), error, fullPrecision);
}

/**
 * Encloses the `index`-th root of a positive `radicand`, to about `precision` digits.
 * Returns null if `radicand` is too wide for that.
 */
export function computeRoot(radicand: Ball, index: bigint, precision: number): Ball | null {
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
  const exponent = Number(index.toString());
  const candidate = findNearestRoot(radicand, index, estimateLog10(radicand) / exponent);
  if (candidate === null) return null;
  return compareMagnitudes(raiseInteger(candidate, exponent), radicand) === 0 ? candidate : null;
}
