// Schoolbook arithmetic on natural numbers of any size. Hermes limits a BigInt to 65,536 bits
// (about 19,700 digits), so a larger number is an array of BigInt digits in base 10^300.
import { chargeWork } from './workLimit';

/** Least significant limb first. Each limb is in [0, LIMB_BASE), and the last one is not zero. */
export type Limbs = readonly bigint[];

export const LIMB_DIGIT_COUNT = 300;
const MAX_LIMB_BIT_COUNT = 997;
export const LIMB_BASE = BigInt(`1${'0'.repeat(LIMB_DIGIT_COUNT)}`);

// Barrett reduction: on Hermes, multiplying by a reciprocal is 25 times faster than dividing.
// LIMB_BASE is about 2^996.6, so the low 990 bits of a dividend barely affect the quotient.
// For a dividend below 2^2047, the quotient is exact or too small by one.
const DIVIDEND_SHIFT = 990n;
const PRODUCT_SHIFT = 2048n - DIVIDEND_SHIFT;
const BASE_RECIPROCAL = (1n << 2048n) / LIMB_BASE;

/** Work units for one limb, or for one pair of limbs in `multiply`. */
const LIMB_COST = {
  add: 0.7,
  multiply: 1.3,
  carry: 2.5,
  divide: 75,
  estimate: 12,
  parse: 12,
  format: 50,
};
/** BigInt division takes time in proportion to the length of its quotient. */
const SHORT_QUOTIENT_LIMIT = 1n << 64n;
/** A longer quotient repays the cost of a reciprocal. */
const MAX_DIRECT_QUOTIENT_LENGTH = 2;

function trimLeadingZeros(limbs: bigint[]): Limbs {
  while (limbs[limbs.length - 1] === 0n) limbs.pop();
  return limbs;
}

/** Converts column sums, each in [0, 2^2046) and least significant first, to limbs. */
export function propagateCarries(columns: readonly bigint[]): Limbs {
  chargeWork(columns.length * LIMB_COST.carry);
  const limbs: bigint[] = [];
  let carry = 0n;
  for (let index = 0; index < columns.length || carry >= LIMB_BASE; index++) {
    const sum = (columns[index] ?? 0n) + carry;
    carry = ((sum >> DIVIDEND_SHIFT) * BASE_RECIPROCAL) >> PRODUCT_SHIFT;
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

function sumProductColumns(left: Limbs, right: Limbs): bigint[] {
  chargeWork(left.length * right.length * LIMB_COST.multiply);
  const columns: bigint[] = [];
  for (let column = 0; column < left.length + right.length - 1; column++) {
    const firstIndex = column < right.length ? 0 : column - right.length + 1;
    let sum = 0n;
    for (let index = firstIndex; index <= column && index < left.length; index++) {
      sum += (left[index] ?? 0n) * (right[column - index] ?? 0n);
    }
    columns.push(sum);
  }
  return columns;
}

/** Takes half the products of `sumProductColumns`, since each pair of limbs occurs twice. */
function sumSquareColumns(limbs: Limbs): bigint[] {
  chargeWork(((limbs.length * (limbs.length + 1)) / 2) * LIMB_COST.multiply);
  const columns: bigint[] = [];
  for (let column = 0; column < 2 * limbs.length - 1; column++) {
    const firstIndex = column < limbs.length ? 0 : column - limbs.length + 1;
    let sum = 0n;
    for (let index = firstIndex; 2 * index < column; index++) {
      sum += (limbs[index] ?? 0n) * (limbs[column - index] ?? 0n);
    }
    const middleLimb = column % 2 === 0 ? (limbs[column / 2] ?? 0n) : 0n;
    columns.push(2n * sum + middleLimb * middleLimb);
  }
  return columns;
}

export function multiplyLimbs(left: Limbs, right: Limbs): Limbs {
  if (left.length === 0 || right.length === 0) return [];
  if (left[0] === 0n || right[0] === 0n) {
    // Powers of ten are common and consist of zero limbs, which need no multiplication.
    const leftZeroCount = left.findIndex((limb) => limb !== 0n);
    const rightZeroCount = right.findIndex((limb) => limb !== 0n);
    const product = multiplyLimbs(left.slice(leftZeroCount), right.slice(rightZeroCount));
    return shiftLimbs(product, leftZeroCount + rightZeroCount);
  }
  return propagateCarries(left === right ? sumSquareColumns(left) : sumProductColumns(left, right));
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

/**
 * Returns a function that estimates `remainder`/`divisor` from their leading limbs, for a
 * `remainder` below `divisor` × LIMB_BASE. The estimate is too large by at most two.
 */
function createQuotientEstimator(
  divisor: Limbs,
  quotientLength: number,
): (remainder: Limbs) => bigint {
  const headLength = Math.min(divisor.length, 2);
  const headIndex = divisor.length - headLength;
  const divisorHead = joinLeadingLimbs(divisor, headIndex);
  if (quotientLength <= MAX_DIRECT_QUOTIENT_LENGTH) {
    return (remainder) => {
      const quotient = joinLeadingLimbs(remainder, headIndex) / divisorHead;
      chargeWork(
        quotient < SHORT_QUOTIENT_LIMIT ? LIMB_COST.estimate : headLength * LIMB_COST.divide,
      );
      return quotient;
    };
  }
  // One division for a reciprocal, rounded up, then serves every quotient limb.
  chargeWork(3 * LIMB_COST.divide + quotientLength * LIMB_COST.estimate);
  const shift = BigInt(MAX_LIMB_BIT_COUNT * (headLength + 1));
  const reciprocal = (1n << shift) / divisorHead + 1n;
  return (remainder) => (joinLeadingLimbs(remainder, headIndex) * reciprocal) >> shift;
}

/** Long division, one quotient limb at a time. Requires a nonzero `divisor`. */
export function divideLimbs(
  dividend: Limbs,
  divisor: Limbs,
): { quotient: Limbs; remainder: Limbs } {
  const quotientLength = Math.max(0, dividend.length - divisor.length + 1);
  const estimateQuotient = createQuotientEstimator(divisor, quotientLength);
  const quotient: bigint[] = [];
  let remainder: Limbs = dividend.slice(quotientLength);

  for (let index = quotientLength - 1; index >= 0; index--) {
    remainder = trimLeadingZeros([dividend[index] ?? 0n].concat(remainder));
    let quotientLimb = estimateQuotient(remainder);
    let product = propagateCarries(sumProductColumns(divisor, [quotientLimb]));
    while (compareLimbs(product, remainder) > 0) {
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
