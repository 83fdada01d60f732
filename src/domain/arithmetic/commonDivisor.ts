import { divideIntegers, getMagnitude, type Integer } from './integer';
import { chargeWork, getSpentWork } from './workLimit';

/** The work units allowed for a search whose success only saves time. */
export const QUICK_SEARCH_WORK = 200;
/** The work units allowed for a search whose failure changes the outcome. */
export const THOROUGH_SEARCH_WORK = 100_000;

// Enough for operands with a simple ratio, such as 10^50000 and 3×10^50002, at any size.
const MIN_STEP_COUNT = 4;
const MAX_SAFE_INTEGER = BigInt(Number.MAX_SAFE_INTEGER);

/** Whether the non-negative `value` converts to a number exactly. */
export function isSafeInteger(value: Integer): value is bigint {
  return typeof value === 'bigint' && value <= MAX_SAFE_INTEGER;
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
 * Returns the greatest common divisor, or 1 if Euclid's algorithm needs more than `maxWork`.
 * The step count grows with the length of the reduced ratio, not with that of the operands.
 */
export function findCommonDivisor(left: Integer, right: Integer, maxWork: number): Integer {
  const workDeadline = getSpentWork() + maxWork;
  let dividend = getMagnitude(left);
  let divisor = getMagnitude(right);
  for (let stepCount = 0; divisor !== 0n; stepCount++) {
    if (isSafeInteger(dividend) && isSafeInteger(divisor)) {
      return BigInt(findSafeGcd(Number(dividend), Number(divisor)));
    }
    if (stepCount >= MIN_STEP_COUNT && getSpentWork() > workDeadline) return 1n;
    const { remainder } = divideIntegers(dividend, divisor);
    dividend = divisor;
    divisor = remainder;
  }
  return dividend;
}
