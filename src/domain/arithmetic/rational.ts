// Exact fractions. A greatest common divisor costs far more than the operation that it simplifies,
// so fractions are reduced only where that is cheap, or where the digit limit would refuse them.
import { findCommonDivisor, findSafeGcd, isSafeInteger, type SearchEffort } from './commonDivisor';
import { ArithmeticError } from './errors';
import {
  addIntegers,
  compareMagnitudes,
  countDigits,
  divideIntegers,
  estimateLog10,
  getDigitCountBound,
  getMagnitude,
  isNegative,
  isOdd,
  multiplyIntegers,
  negateInteger,
  raiseInteger,
  shiftDigits,
  type Integer,
} from './integer';

/** `denominator` is positive. The fraction need not be in lowest terms. */
export interface Rational {
  numerator: Integer;
  denominator: Integer;
}

/** The limit on a denominator, and on the integer part of a value. */
export const MAX_DIGIT_COUNT = 100_000;
/** Leaves room for 50 fractional digits after the longest integer part. */
const MAX_NUMERATOR_DIGIT_COUNT = MAX_DIGIT_COUNT + 50;
/** Above this many digits, a power is much cheaper to approximate than to compute exactly. */
const LONG_POWER_DIGIT_COUNT = 300;
/** Exceeds the floating-point error of an estimated digit count. */
const LOG10_TOLERANCE = 1e-6;

export const ONE: Rational = { numerator: 1n, denominator: 1n };

function throwResultTooLarge(): never {
  throw new ArithmeticError('resultTooLarge');
}

/** A fast precheck: if false, the two integers together are shorter than the digit limit. */
function canReachDigitLimit(left: Integer, right: Integer): boolean {
  return getDigitCountBound(left) + getDigitCountBound(right) > MAX_DIGIT_COUNT;
}

function isWithinDigitLimit({ numerator, denominator }: Rational): boolean {
  if (!canReachDigitLimit(numerator, denominator)) return true;
  if (countDigits(denominator) > MAX_DIGIT_COUNT) return false;
  const numeratorDigitCount = countDigits(numerator);
  if (numeratorDigitCount <= MAX_DIGIT_COUNT) return true;
  if (numeratorDigitCount > MAX_NUMERATOR_DIGIT_COUNT) return false;
  return compareMagnitudes(numerator, shiftDigits(denominator, MAX_DIGIT_COUNT)) < 0;
}

/** Returns `value`, reduced if it is over the digit limit. Throws if it is then still over. */
export function enforceDigitLimit(value: Rational): Rational {
  if (isWithinDigitLimit(value)) return value;
  const reduced = reduceRational(value);
  return isWithinDigitLimit(reduced) ? reduced : throwResultTooLarge();
}

/** Whether the operands' lengths alone show that their product is over the digit limit. */
function isProductTooLarge(left: Integer, right: Integer): boolean {
  if (!canReachDigitLimit(left, right)) return false;
  return countDigits(left) + countDigits(right) - 1 > MAX_NUMERATOR_DIGIT_COUNT;
}

/** Reduces to lowest terms, unless finding the common divisor takes more than `effort`. */
export function reduceRational(value: Rational, effort: SearchEffort = 'thorough'): Rational {
  const { numerator, denominator } = value;
  if (denominator === 1n) return value;
  if (isSafeInteger(numerator) && isSafeInteger(denominator)) {
    const divisor = findSafeGcd(Math.abs(Number(numerator)), Number(denominator));
    return {
      numerator: BigInt(Number(numerator) / divisor),
      denominator: BigInt(Number(denominator) / divisor),
    };
  }
  const divisor = findCommonDivisor(numerator, denominator, effort);
  return {
    numerator: divideIntegers(numerator, divisor).quotient,
    denominator: divideIntegers(denominator, divisor).quotient,
  };
}

export function negateRational({ numerator, denominator }: Rational): Rational {
  return { numerator: negateInteger(numerator), denominator };
}

export function invertRational({ numerator, denominator }: Rational): Rational {
  if (numerator === 0n) throw new ArithmeticError('divisionByZero');
  return {
    numerator: isNegative(numerator) ? negateInteger(denominator) : denominator,
    denominator: getMagnitude(numerator),
  };
}

/** The ratio `left`/`right` of two denominators, reduced where that pays for itself. */
function findDenominatorRatio(left: Integer, right: Integer): Rational {
  const ratio = { numerator: left, denominator: right };
  if (left === 1n || right === 1n) return ratio;
  // A short denominator adds few digits to a long one, so that division would cost more.
  if (isSafeInteger(left) !== isSafeInteger(right)) return ratio;
  return reduceRational(ratio, 'quick');
}

/** Adds over a common denominator, given the denominators' ratio. Returns null if too large. */
function tryAdd(left: Rational, right: Rational, denominatorRatio: Rational): Rational | null {
  const { numerator: rightFactor, denominator: leftFactor } = denominatorRatio;
  const isTooLarge =
    isProductTooLarge(left.numerator, leftFactor) ||
    isProductTooLarge(right.numerator, rightFactor) ||
    isProductTooLarge(left.denominator, leftFactor);
  if (isTooLarge) return null;
  return {
    numerator: addIntegers(
      multiplyIntegers(left.numerator, leftFactor),
      multiplyIntegers(right.numerator, rightFactor),
    ),
    denominator: multiplyIntegers(left.denominator, leftFactor),
  };
}

function addReduced(left: Rational, right: Rational): Rational {
  const ratio = reduceRational({ numerator: left.denominator, denominator: right.denominator });
  return tryAdd(left, right, ratio) ?? throwResultTooLarge();
}

export function addRationals(left: Rational, right: Rational): Rational {
  const { denominator } = left;
  if (denominator === right.denominator) {
    const numerator = addIntegers(left.numerator, right.numerator);
    return enforceDigitLimit({ numerator, denominator });
  }
  const sum = tryAdd(left, right, findDenominatorRatio(denominator, right.denominator));
  return enforceDigitLimit(sum ?? addReduced(reduceRational(left), reduceRational(right)));
}

/** Multiplies with no reduction. Returns null if the product is too large. */
function tryMultiply(left: Rational, right: Rational): Rational | null {
  const isTooLarge =
    isProductTooLarge(left.numerator, right.numerator) ||
    isProductTooLarge(left.denominator, right.denominator);
  if (isTooLarge) return null;
  return {
    numerator: multiplyIntegers(left.numerator, right.numerator),
    denominator: multiplyIntegers(left.denominator, right.denominator),
  };
}

/** Cancels each numerator against the other denominator, then, if need be, against its own. */
function multiplyReduced(left: Rational, right: Rational): Rational {
  const first = reduceRational({ numerator: left.numerator, denominator: right.denominator });
  const second = reduceRational({ numerator: right.numerator, denominator: left.denominator });
  return (
    tryMultiply(first, second) ??
    tryMultiply(
      reduceRational({ numerator: first.numerator, denominator: second.denominator }),
      reduceRational({ numerator: second.numerator, denominator: first.denominator }),
    ) ??
    throwResultTooLarge()
  );
}

export function multiplyRationals(left: Rational, right: Rational): Rational {
  return enforceDigitLimit(tryMultiply(left, right) ?? multiplyReduced(left, right));
}

/** Raises to a positive `exponent` with no reduction. Returns null if the power is too large. */
function tryRaise({ numerator, denominator }: Rational, exponent: Integer): Rational | null {
  const magnitude = getMagnitude(numerator);
  if (denominator === 1n && (magnitude === 0n || magnitude === 1n)) {
    return { numerator: isOdd(exponent) ? numerator : magnitude, denominator };
  }
  if (!isSafeInteger(exponent)) return null;
  const largerTerm = compareMagnitudes(numerator, denominator) > 0 ? numerator : denominator;
  const maxDigitCount = denominator === 1n ? MAX_DIGIT_COUNT : MAX_NUMERATOR_DIGIT_COUNT;
  const isTooLarge =
    getDigitCountBound(largerTerm) * Number(exponent) > maxDigitCount &&
    estimateLog10(largerTerm) * Number(exponent) > maxDigitCount + LOG10_TOLERANCE;
  if (isTooLarge) return null;
  return {
    numerator: raiseInteger(numerator, Number(exponent)),
    denominator: raiseInteger(denominator, Number(exponent)),
  };
}

/** Whether `base`^`exponent` is a fraction with long terms and a magnitude within the digit limit. */
export function isLongFractionPower(base: Rational, exponent: Integer): boolean {
  const { numerator, denominator } = reduceRational(base, 'quick');
  if (numerator === 0n || denominator === 1n || exponent === 0n) return false;
  const exponentMagnitude = Math.pow(10, estimateLog10(exponent));
  const numeratorLog10 = estimateLog10(numerator) * exponentMagnitude;
  const denominatorLog10 = estimateLog10(denominator) * exponentMagnitude;
  return (
    Math.max(numeratorLog10, denominatorLog10) > LONG_POWER_DIGIT_COUNT &&
    Math.abs(numeratorLog10 - denominatorLog10) < MAX_DIGIT_COUNT - LOG10_TOLERANCE
  );
}

/** Computes `base`^`exponent` exactly, with 0^0 = 1. */
export function raiseRational(base: Rational, exponent: Integer): Rational {
  if (exponent === 0n) return ONE;
  if (isNegative(exponent)) return raiseRational(invertRational(base), negateInteger(exponent));
  return enforceDigitLimit(
    tryRaise(reduceRational(base, 'quick'), exponent) ??
      tryRaise(reduceRational(base), exponent) ??
      throwResultTooLarge(),
  );
}
