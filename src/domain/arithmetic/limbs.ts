// Schoolbook arithmetic on natural numbers of any size. Hermes limits a BigInt to 65,536 bits
// (about 19,700 digits), so a larger number is an array of BigInt digits in base 10^300.
import { chargeWork } from './workLimit';

/** Least significant limb first. Each limb is in [0, LIMB_BASE), and the last one is not zero. */
export type Limbs = readonly bigint[];

export const LIMB_DIGIT_COUNT = 300;
export const LIMB_BASE = BigInt(`1${'0'.repeat(LIMB_DIGIT_COUNT)}`);

// Barrett reduction: on Hermes, multiplying by a reciprocal is 25 times faster than dividing.
// For a dividend below 2^RECIPROCAL_SHIFT, the quotient is exact or too small by one.
const RECIPROCAL_SHIFT = 2048n;
const BASE_RECIPROCAL = (1n << RECIPROCAL_SHIFT) / LIMB_BASE;

/** Work units for one limb, or for one pair of limbs in `multiply`. */
const LIMB_COST = { add: 0.7, multiply: 1.3, carry: 4, estimate: 170, parse: 12, format: 50 };

function trimLeadingZeros(limbs: bigint[]): Limbs {
  while (limbs[limbs.length - 1] === 0n) limbs.pop();
  return limbs;
}

/** Converts column sums, each in [0, 2^2047) and least significant first, to limbs. */
export function propagateCarries(columns: readonly bigint[]): Limbs {
  chargeWork(columns.length * LIMB_COST.carry);
  const limbs: bigint[] = [];
  let carry = 0n;
  for (let index = 0; index < columns.length || carry >= LIMB_BASE; index++) {
    const sum = (columns[index] ?? 0n) + carry;
    carry = (sum * BASE_RECIPROCAL) >> RECIPROCAL_SHIFT;
    let limb = sum - carry * LIMB_BASE;
    if (limb >= LIMB_BASE) {
      limb -= LIMB_BASE;
      carry += 1n;
    }
    limbs.push(limb);
  }
  limbs.push(carry);
  return trimLeadingZeros(limbs);
}

/** Returns a negative number, zero or a positive number as `left` is below, at or above `right`. */
export function compareLimbs(left: Limbs, right: Limbs): number {
  if (left.length !== right.length) return left.length - right.length;
  let index = left.length - 1;
  while (index >= 0 && left[index] === right[index]) index--;
  if (index < 0) return 0;
  return (left[index] ?? 0n) < (right[index] ?? 0n) ? -1 : 1;
}

export function addLimbs(left: Limbs, right: Limbs): Limbs {
  const length = Math.max(left.length, right.length);
  chargeWork(length * LIMB_COST.add);
  const limbs: bigint[] = [];
  let carry = 0n;
  for (let index = 0; index < length; index++) {
    const sum: bigint = (left[index] ?? 0n) + (right[index] ?? 0n) + carry;
    const hasCarry = sum >= LIMB_BASE;
    limbs.push(hasCarry ? sum - LIMB_BASE : sum);
    carry = hasCarry ? 1n : 0n;
  }
  limbs.push(carry);
  return trimLeadingZeros(limbs);
}

/** Requires `left` ≥ `right`. */
export function subtractLimbs(left: Limbs, right: Limbs): Limbs {
  chargeWork(left.length * LIMB_COST.add);
  const limbs: bigint[] = [];
  let borrow = 0n;
  for (let index = 0; index < left.length; index++) {
    const difference: bigint = (left[index] ?? 0n) - (right[index] ?? 0n) - borrow;
    const hasBorrow = difference < 0n;
    limbs.push(hasBorrow ? difference + LIMB_BASE : difference);
    borrow = hasBorrow ? 1n : 0n;
  }
  return trimLeadingZeros(limbs);
}

export function multiplyLimbs(left: Limbs, right: Limbs): Limbs {
  chargeWork(left.length * right.length * LIMB_COST.multiply);
  const columns: bigint[] = [];
  for (let column = 0; column < left.length + right.length - 1; column++) {
    const lastIndex = Math.min(column, left.length - 1);
    let sum = 0n;
    for (let index = Math.max(0, column - right.length + 1); index <= lastIndex; index++) {
      sum += (left[index] ?? 0n) * (right[column - index] ?? 0n);
    }
    columns.push(sum);
  }
  return propagateCarries(columns);
}

/** Takes half the products of `multiplyLimbs`, since each pair of distinct limbs occurs twice. */
export function squareLimbs(limbs: Limbs): Limbs {
  chargeWork(((limbs.length * (limbs.length + 1)) / 2) * LIMB_COST.multiply);
  const columns: bigint[] = [];
  for (let column = 0; column < 2 * limbs.length - 1; column++) {
    let sum = 0n;
    for (let index = Math.max(0, column - limbs.length + 1); 2 * index < column; index++) {
      sum += (limbs[index] ?? 0n) * (limbs[column - index] ?? 0n);
    }
    const middleLimb = column % 2 === 0 ? (limbs[column / 2] ?? 0n) : 0n;
    columns.push(2n * sum + middleLimb * middleLimb);
  }
  return propagateCarries(columns);
}

/** Multiplies by LIMB_BASE^`limbCount`. A negative `limbCount` discards the lowest limbs. */
export function shiftLimbs(limbs: Limbs, limbCount: number): Limbs {
  if (limbCount <= 0 || limbs.length === 0) return limbs.slice(-limbCount);
  chargeWork(limbCount * LIMB_COST.add);
  return new Array<bigint>(limbCount).fill(0n).concat(limbs);
}

/** The value of the limbs from `startIndex` up, as one BigInt. */
function joinLeadingLimbs(limbs: Limbs, startIndex: number): bigint {
  return limbs.slice(startIndex).reduceRight((value, limb) => value * LIMB_BASE + limb, 0n);
}

/** Long division, one quotient limb at a time. Requires a nonzero `divisor`. */
export function divideLimbs(
  dividend: Limbs,
  divisor: Limbs,
): { quotient: Limbs; remainder: Limbs } {
  const headIndex = Math.max(0, divisor.length - 2);
  const divisorHead = joinLeadingLimbs(divisor, headIndex);
  const quotientLength = Math.max(0, dividend.length - divisor.length + 1);
  const quotient: bigint[] = [];
  let remainder: Limbs = dividend.slice(quotientLength);

  for (let index = quotientLength - 1; index >= 0; index--) {
    remainder = trimLeadingZeros([dividend[index] ?? 0n, ...remainder]);
    // An estimate from the two leading limbs of `divisor` is exact or too large by one.
    chargeWork(LIMB_COST.estimate);
    let quotientLimb = joinLeadingLimbs(remainder, headIndex) / divisorHead;
    let product = multiplyLimbs(divisor, [quotientLimb]);
    if (compareLimbs(product, remainder) > 0) {
      quotientLimb -= 1n;
      product = subtractLimbs(product, divisor);
    }
    remainder = subtractLimbs(remainder, product);
    quotient.push(quotientLimb);
  }
  return { quotient: trimLeadingZeros(quotient.reverse()), remainder };
}

export function parseLimbs(digits: string): Limbs {
  chargeWork((digits.length / LIMB_DIGIT_COUNT) * LIMB_COST.parse);
  const limbs: bigint[] = [];
  for (let endIndex = digits.length; endIndex > 0; endIndex -= LIMB_DIGIT_COUNT) {
    limbs.push(BigInt(digits.slice(Math.max(0, endIndex - LIMB_DIGIT_COUNT), endIndex)));
  }
  return trimLeadingZeros(limbs);
}

/** Requires at least one limb. */
export function formatLimbs(limbs: Limbs): string {
  chargeWork(limbs.length * LIMB_COST.format);
  const [leadingDigits, ...groups] = limbs.map((limb) => limb.toString()).reverse();
  return leadingDigits + groups.map((group) => group.padStart(LIMB_DIGIT_COUNT, '0')).join('');
}
