import { ArithmeticError } from './errors';

/** `denominator` is positive. The fraction need not be in lowest terms. */
export interface Rational {
  numerator: bigint;
  denominator: bigint;
  isApproximate?: boolean;
}

const ROOT_SCALE = 10n ** 100n;
const getMagnitude = (value: bigint): bigint => (value < 0n ? -value : value);

export function negateRational(value: Rational): Rational {
  return { ...value, numerator: -value.numerator };
}

export function addRationals(left: Rational, right: Rational): Rational {
  return {
    numerator: left.numerator * right.denominator + right.numerator * left.denominator,
    denominator: left.denominator * right.denominator,
    isApproximate: left.isApproximate || right.isApproximate,
  };
}

export function multiplyRationals(left: Rational, right: Rational): Rational {
  return {
    numerator: left.numerator * right.numerator,
    denominator: left.denominator * right.denominator,
    isApproximate: left.isApproximate || right.isApproximate,
  };
}

export function invertRational(value: Rational): Rational {
  if (value.numerator === 0n) throw new ArithmeticError('divisionByZero');
  const numerator = value.numerator < 0n ? -value.denominator : value.denominator;
  return { ...value, numerator, denominator: getMagnitude(value.numerator) };
}

function reduceRational(value: Rational): Rational {
  let [divisor, remainder] = [value.denominator, getMagnitude(value.numerator)];
  while (remainder !== 0n) [divisor, remainder] = [remainder, divisor % remainder];
  return {
    ...value,
    numerator: value.numerator / divisor,
    denominator: value.denominator / divisor,
  };
}

function computeIntegerRoot(radicand: bigint, index: bigint): bigint {
  let root = 0n;
  for (let bit = BigInt(radicand.toString(2).length) / index; bit >= 0n; bit--) {
    if ((root | (1n << bit)) ** index <= radicand) root |= 1n << bit;
  }
  return root;
}

export function raiseRational(base: Rational, exponent: Rational, maxIndex: bigint): Rational {
  const { numerator: power, denominator: index } = reduceRational(exponent);
  if (index > maxIndex) throw new ArithmeticError('exponentTooComplex');
  const reduced = reduceRational(power < 0n ? invertRational(base) : base);
  if (reduced.numerator < 0n && index % 2n === 0n) throw new ArithmeticError('notReal');
  const digitCount = Math.log10(
    Math.max(Math.abs(Number(reduced.numerator)), Number(reduced.denominator)),
  );
  if (digitCount * Math.abs(Number(power)) >= 100_000) throw new ArithmeticError('resultTooLarge');
  const numerator = reduced.numerator ** getMagnitude(power);
  const denominator = reduced.denominator ** getMagnitude(power);
  if (index === 1n) return { ...reduced, numerator, denominator };
  const radicand = getMagnitude(numerator) * denominator ** (index - 1n) * ROOT_SCALE ** index;
  const root = computeIntegerRoot(radicand, index);
  return {
    numerator: numerator < 0n ? -root : root,
    denominator: denominator * ROOT_SCALE,
    isApproximate: base.isApproximate || root ** index !== radicand,
  };
}

export function roundRational(
  value: Rational,
  maxFraction: number,
): { decimal: string; isApproximate: boolean } {
  const scaled = getMagnitude(value.numerator) * 10n ** BigInt(maxFraction);
  const quotient = scaled / value.denominator;
  const excess = 2n * (scaled % value.denominator) - value.denominator;
  const rounded = excess > 0n || (excess === 0n && quotient % 2n === 1n) ? quotient + 1n : quotient;
  const digits = rounded.toString().padStart(maxFraction + 1, '0');
  const pointIndex = digits.length - maxFraction;
  const fraction = digits.slice(pointIndex).replace(/0+$/, '');
  const sign = value.numerator < 0n && rounded !== 0n ? '-' : '';
  return {
    decimal: sign + digits.slice(0, pointIndex) + (fraction && `.${fraction}`),
    isApproximate: value.isApproximate === true || excess !== -value.denominator,
  };
}
