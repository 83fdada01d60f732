import { divideIntegers, getMagnitude, type Integer } from './integer';
import { chargeWork, getSpentWork } from './workLimit';

/** A quick search is for when success only saves time; a thorough one, when it changes the result. */
export type SearchEffort = 'quick' | 'thorough';

// Enough for operands of any size whose ratio reduces to a term of about 40 digits.
const QUICK_STEP_COUNT = 80;
const THOROUGH_WORK_LIMIT = 100_000;
const MAX_SAFE_INTEGER = BigInt(Number.MAX_SAFE_INTEGER);
const MIN_SAFE_INTEGER = -MAX_SAFE_INTEGER;

/** Whether `value` converts to a number exactly. */
export function isSafeInteger(value: Integer): value is bigint {
  return typeof value === 'bigint' && value <= MAX_SAFE_INTEGER && value >= MIN_SAFE_INTEGER;
}

/** Euclid's algorithm on numbers, whose remainder is 30 times faster than BigInt's on Hermes. */
export function findSafeGcd(left: number, right: number): number {
  chargeWork(1);
  let dividend = left;
  let divisor = right;
  while (divisor !== 0) {
    const remainder = dividend % divisor;
    dividend = divisor;
    divisor = remainder;
  }
  return dividend;
}

/**
 * Returns the greatest common divisor, or 1 if Euclid's algorithm needs more than `effort`.
 * The step count grows with the length of the reduced ratio, not with that of the operands.
 */
export function findCommonDivisor(left: Integer, right: Integer, effort: SearchEffort): Integer {
  const workDeadline = effort === 'thorough' ? getSpentWork() + THOROUGH_WORK_LIMIT : 0;
  let dividend = getMagnitude(left);
  let divisor = getMagnitude(right);
  for (let stepCount = 0; divisor !== 0n; stepCount++) {
    if (isSafeInteger(dividend) && isSafeInteger(divisor)) {
      return BigInt(findSafeGcd(Number(dividend), Number(divisor)));
    }
    if (stepCount >= QUICK_STEP_COUNT && getSpentWork() > workDeadline) return 1n;
    const { remainder } = divideIntegers(dividend, divisor);
    dividend = divisor;
    divisor = remainder;
  }
  return dividend;
}
