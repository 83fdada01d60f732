// Signed integers of any size. Every function charges its work (see workLimit.ts).
import {
  addLimbs,
  compareLimbs,
  divideLimbs,
  formatLimbs,
  LIMB_BASE,
  LIMB_DIGIT_COUNT,
  multiplyLimbs,
  parseLimbs,
  propagateCarries,
  shiftLimbs,
  subtractLimbs,
  type Limbs,
} from './limbs';
import { chargeWork } from './workLimit';

interface LargeInteger {
  isNegative: boolean;
  /** The magnitude, in at least two limbs. */
  limbs: Limbs;
}

/** A BigInt if and only if the magnitude is below LIMB_BASE, so `value === 0n` tests for zero. */
export type Integer = bigint | LargeInteger;

const NEGATIVE_LIMB_BASE = -LIMB_BASE;

/** 10^0 to 10^LIMB_DIGIT_COUNT. */
const POWERS_OF_TEN = [1n];
for (let power = 10n; power <= LIMB_BASE; power *= 10n) POWERS_OF_TEN.push(power);

/** Work units for an operation on BigInts, and for each pair of digits in a quadratic one. */
const BIGINT_COST = { operation: 0.5, countDigits: 1.5, digitPair: 0.0005 };

function fromLimbs(limbs: Limbs, isNegative: boolean): Integer {
  if (limbs.length > 1) return { isNegative, limbs };
  const magnitude = limbs[0] ?? 0n;
  return isNegative ? -magnitude : magnitude;
}

/** Converts the sum or product of two BigInt values, which may have outgrown one limb. */
function fromBigInt(value: bigint): Integer {
  chargeWork(BIGINT_COST.operation);
  if (value < LIMB_BASE && value > NEGATIVE_LIMB_BASE) return value;
  return fromLimbs(propagateCarries([value < 0n ? -value : value]), value < 0n);
}

function toLimbs(value: Integer): Limbs {
  if (typeof value !== 'bigint') return value.limbs;
  return value === 0n ? [] : [value < 0n ? -value : value];
}

export function isNegative(value: Integer): boolean {
  return typeof value === 'bigint' ? value < 0n : value.isNegative;
}

export function isOdd(value: Integer): boolean {
  return ((toLimbs(value)[0] ?? 0n) & 1n) === 1n;
}

export function negateInteger(value: Integer): Integer {
  return typeof value === 'bigint' ? -value : { isNegative: !value.isNegative, limbs: value.limbs };
}

export function getMagnitude(value: Integer): Integer {
  return isNegative(value) ? negateInteger(value) : value;
}

/** Returns a negative number, zero or a positive number as |left| is below, at or above |right|. */
export function compareMagnitudes(left: Integer, right: Integer): number {
  return compareLimbs(toLimbs(left), toLimbs(right));
}

/** The number of decimal digits in the magnitude; 1 for zero. */
export function countDigits(value: Integer): number {
  if (typeof value !== 'bigint') {
    const lastIndex = value.limbs.length - 1;
    return lastIndex * LIMB_DIGIT_COUNT + countDigits(value.limbs[lastIndex] ?? 0n);
  }
  chargeWork(BIGINT_COST.countDigits);
  const magnitude = value < 0n ? -value : value;
  let minCount = 1;
  let maxCount = LIMB_DIGIT_COUNT;
  while (minCount < maxCount) {
    const middleCount = (minCount + maxCount) >> 1;
    if (magnitude < (POWERS_OF_TEN[middleCount] ?? 0n)) maxCount = middleCount;
    else minCount = middleCount + 1;
  }
  return minCount;
}

/** An upper bound on `countDigits` that takes no BigInt operation. */
export function getDigitCountBound(value: Integer): number {
  return LIMB_DIGIT_COUNT * (typeof value === 'bigint' ? 1 : value.limbs.length);
}

export function addIntegers(left: Integer, right: Integer): Integer {
  if (typeof left === 'bigint' && typeof right === 'bigint') return fromBigInt(left + right);
  const leftLimbs = toLimbs(left);
  const rightLimbs = toLimbs(right);
  if (isNegative(left) === isNegative(right)) {
    return fromLimbs(addLimbs(leftLimbs, rightLimbs), isNegative(left));
  }
  return compareLimbs(leftLimbs, rightLimbs) >= 0
    ? fromLimbs(subtractLimbs(leftLimbs, rightLimbs), isNegative(left))
    : fromLimbs(subtractLimbs(rightLimbs, leftLimbs), isNegative(right));
}

export function subtractIntegers(left: Integer, right: Integer): Integer {
  return addIntegers(left, negateInteger(right));
}

export function multiplyIntegers(left: Integer, right: Integer): Integer {
  if (typeof left === 'bigint' && typeof right === 'bigint') return fromBigInt(left * right);
  if (left === 1n) return right;
  if (right === 1n) return left;

  const limbs = multiplyLimbs(toLimbs(left), toLimbs(right));
  return fromLimbs(limbs, isNegative(left) !== isNegative(right));
}

/** Truncates toward zero, like BigInt division. Requires a nonzero `divisor`. */
export function divideIntegers(
  dividend: Integer,
  divisor: Integer,
): { quotient: Integer; remainder: Integer } {
  if (divisor === 1n) return { quotient: dividend, remainder: 0n };
  if (typeof dividend === 'bigint' && typeof divisor === 'bigint') {
    const quotient = dividend / divisor;
    chargeWork(2 + countDigits(quotient) * LIMB_DIGIT_COUNT * BIGINT_COST.digitPair);
    return { quotient, remainder: dividend - quotient * divisor };
  }
  const { quotient, remainder } = divideLimbs(toLimbs(dividend), toLimbs(divisor));
  return {
    quotient: fromLimbs(quotient, isNegative(dividend) !== isNegative(divisor)),
    remainder: fromLimbs(remainder, isNegative(dividend)),
  };
}

/** Computes `base`^`exponent` by repeated squaring. Requires an integer `exponent` ≥ 0. */
export function raiseInteger(base: Integer, exponent: number): Integer {
  if (exponent === 0 || base === 1n) return 1n;
  const halfPower = raiseInteger(base, Math.floor(exponent / 2));
  const square = multiplyIntegers(halfPower, halfPower);
  return exponent % 2 === 0 ? square : multiplyIntegers(square, base);
}

/** Returns 10^`exponent`. Requires an integer `exponent` ≥ 0. */
export function getPowerOfTen(exponent: number): Integer {
  return exponent < LIMB_DIGIT_COUNT ? (POWERS_OF_TEN[exponent] ?? 1n) : shiftDigits(1n, exponent);
}

/** Multiplies by 10^`digitCount`. A negative `digitCount` truncates toward zero. */
export function shiftDigits(value: Integer, digitCount: number): Integer {
  if (digitCount === 0) return value;
  if (typeof value === 'bigint' && Math.abs(digitCount) < LIMB_DIGIT_COUNT) {
    return digitCount > 0
      ? multiplyIntegers(value, getPowerOfTen(digitCount))
      : divideIntegers(value, getPowerOfTen(-digitCount)).quotient;
  }
  const limbCount = Math.floor(digitCount / LIMB_DIGIT_COUNT);
  const scaled = multiplyIntegers(value, getPowerOfTen(digitCount - limbCount * LIMB_DIGIT_COUNT));
  return fromLimbs(shiftLimbs(toLimbs(scaled), limbCount), isNegative(value));
}

/** Approximates log10(|`value`| × 10^`exponent`) as a float. Requires a nonzero `value`. */
export function estimateLog10(value: Integer, exponent = 0): number {
  const digitCount = countDigits(value);
  // Hermes 0.12 converts a BigInt to a number correctly only below 2^63.
  const leadingDigits = Number(shiftDigits(getMagnitude(value), 17 - digitCount));
  return Math.log10(leadingDigits / 1e16) + (digitCount - 1 + exponent);
}

/** Parses ASCII digits, with any number of leading zeros. */
export function parseInteger(digits: string): Integer {
  return digits.length <= LIMB_DIGIT_COUNT ? BigInt(digits) : fromLimbs(parseLimbs(digits), false);
}

/** The decimal digits of the magnitude. */
export function formatMagnitude(value: Integer): string {
  if (typeof value !== 'bigint') return formatLimbs(value.limbs);
  const digits = (value < 0n ? -value : value).toString();
  chargeWork(digits.length * digits.length * BIGINT_COST.digitPair);
  return digits;
}
