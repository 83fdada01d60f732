import {
  addIntegers,
  compareMagnitudes,
  countDigits,
  divideIntegers,
  formatMagnitude,
  getPowerOfTen,
  isNegative,
  isOdd,
  shiftDigits,
  type Integer,
} from './integer';
import type { Rational } from './rational';

export interface RoundedDecimal {
  /** Positional notation with an ASCII minus and no trailing zeros, such as "-1250.5". */
  decimal: string;
  isApproximate: boolean;
}

/** Rounds `dividend`/`divisor` to the nearest integer, and a tie to the even one. `divisor` > 0. */
export function divideHalfEven(
  dividend: Integer,
  divisor: Integer,
): { quotient: Integer; isExact: boolean } {
  const { quotient, remainder } = divideIntegers(dividend, divisor);
  if (remainder === 0n) return { quotient, isExact: true };
  const comparison = compareMagnitudes(addIntegers(remainder, remainder), divisor);
  if (comparison < 0 || (comparison === 0 && !isOdd(quotient))) return { quotient, isExact: false };
  return { quotient: addIntegers(quotient, isNegative(dividend) ? -1n : 1n), isExact: false };
}

/** Formats `significand` × 10^−`fractionLength`. */
export function formatDecimal(significand: Integer, fractionLength: number): string {
  const digits = formatMagnitude(significand).padStart(fractionLength + 1, '0');
  const pointIndex = digits.length - fractionLength;
  let endIndex = digits.length;
  while (endIndex > pointIndex && digits[endIndex - 1] === '0') endIndex--;
  const sign = isNegative(significand) ? '-' : '';
  const fraction = endIndex > pointIndex ? `.${digits.slice(pointIndex, endIndex)}` : '';
  return sign + digits.slice(0, pointIndex) + fraction;
}

export function roundRational(value: Rational, maxFraction: number): RoundedDecimal {
  const { numerator, denominator } = value;
  // A sum or product of decimals has a power of ten as its denominator, and needs no division.
  const fractionLength = denominator === 1n ? 0 : countDigits(denominator) - 1;
  if (fractionLength <= maxFraction && denominator === getPowerOfTen(fractionLength)) {
    return { decimal: formatDecimal(numerator, fractionLength), isApproximate: false };
  }
  const { quotient, isExact } = divideHalfEven(shiftDigits(numerator, maxFraction), denominator);
  return { decimal: formatDecimal(quotient, maxFraction), isApproximate: !isExact };
}
