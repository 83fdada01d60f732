// Real values. An operation on fractions is exact wherever its result is a fraction. An irrational
// root, and every operation that depends on one, becomes a formula for approximation.ts.
import { ArithmeticError } from './errors';
import {
  divideIntegers,
  getMagnitude,
  isNegative,
  isOdd,
  multiplyIntegers,
  negateInteger,
  type Integer,
} from './integer';
import {
  addRationals,
  invertRational,
  isLongFractionPower,
  multiplyRationals,
  negateRational,
  ONE,
  raiseRational,
  reduceRational,
  type Rational,
} from './rational';
import { findIntegerRoot } from './root';

/** `base`^(`exponent`/`index`), with the fraction in lowest terms and `index` ≥ 1. */
export interface PowerFormula {
  operator: 'power';
  base: Real;
  exponent: bigint;
  index: bigint;
}

export type Formula = { operator: 'add' | 'multiply'; left: Real; right: Real } | PowerFormula;

export type Real = Rational | Formula;

/** In the approximate mode, a power that is a long fraction becomes a formula too. */
export type PowerMode = 'exact' | 'approximate';

const MAX_EXPONENT_DENOMINATOR = 100n;
const MINUS_ONE = negateRational(ONE);

export function isRational(value: Real): value is Rational {
  return 'numerator' in value;
}

export function addReals(left: Real, right: Real): Real {
  if (isRational(left) && isRational(right)) return addRationals(left, right);
  return { operator: 'add', left, right };
}

export function multiplyReals(left: Real, right: Real): Real {
  if (isRational(left) && isRational(right)) return multiplyRationals(left, right);
  return { operator: 'multiply', left, right };
}

export function negateReal(value: Real): Real {
  return isRational(value) ? negateRational(value) : multiplyReals(value, MINUS_ONE);
}

export function invertReal(value: Real): Real {
  return isRational(value) ? invertRational(value) : createPowerFormula(value, -1n, 1n);
}

function createPowerFormula(base: Real, exponent: Integer, index: bigint): PowerFormula {
  if (typeof exponent !== 'bigint') throw new ArithmeticError('resultTooLarge');
  return { operator: 'power', base, exponent, index };
}

/** Takes the root of the numerator and of the denominator. Returns null if either is irrational. */
function findTermwiseRoot({ numerator, denominator }: Rational, index: bigint): Rational | null {
  const denominatorRoot = findIntegerRoot(denominator, index);
  if (denominatorRoot === null) return null;
  const numeratorRoot = findIntegerRoot(getMagnitude(numerator), index);
  if (numeratorRoot === null) return null;
  return {
    numerator: isNegative(numerator) ? negateInteger(numeratorRoot) : numeratorRoot,
    denominator: denominatorRoot,
  };
}

function findRationalRoot(radicand: Rational, index: bigint): Rational | null {
  if (isNegative(radicand.numerator) && !isOdd(index)) throw new ArithmeticError('notReal');
  const root = findTermwiseRoot(radicand, index);
  if (root) return root;
  const reduced = reduceRational(radicand);
  return reduced.denominator === radicand.denominator ? null : findTermwiseRoot(reduced, index);
}

function raiseToInteger(base: Rational, exponent: Integer, powerMode: PowerMode): Real {
  return powerMode === 'approximate' && isLongFractionPower(base, exponent)
    ? createPowerFormula(base, exponent, 1n)
    : raiseRational(base, exponent);
}

/** Computes `base`^(`exponent`/`index`), for a fraction in lowest terms. */
function raiseToFraction(base: Real, exponent: Integer, index: bigint, powerMode: PowerMode): Real {
  if (isRational(base)) {
    const root = index === 1n ? base : findRationalRoot(base, index);
    return root
      ? raiseToInteger(root, exponent, powerMode)
      : createPowerFormula(base, exponent, index);
  }
  if (index === 1n && base.operator === 'power' && isRational(base.base)) {
    // A power that undoes a root, as in (√2)^2, is exact.
    const { quotient, remainder } = divideIntegers(exponent, base.index);
    if (remainder === 0n) {
      return raiseToInteger(base.base, multiplyIntegers(quotient, base.exponent), powerMode);
    }
  }
  return createPowerFormula(base, exponent, index);
}

function reduceExponent(exponent: Real): { numerator: Integer; denominator: bigint } {
  if (isRational(exponent)) {
    const { numerator, denominator } = reduceRational(exponent);
    if (typeof denominator === 'bigint') return { numerator, denominator };
  }
  throw new ArithmeticError('exponentTooComplex');
}

export function raiseReal(base: Real, exponent: Real, powerMode: PowerMode): Real {
  const { numerator, denominator } = reduceExponent(exponent);
  if (denominator > MAX_EXPONENT_DENOMINATOR) throw new ArithmeticError('exponentTooComplex');
  return raiseToFraction(base, numerator, denominator, powerMode);
}

/** Computes `radicand`^(1/`index`). MAX_EXPONENT_DENOMINATOR does not apply. */
export function extractRoot(index: Real, radicand: Real, powerMode: PowerMode): Real {
  const { numerator, denominator } = reduceExponent(invertReal(index));
  return raiseToFraction(radicand, numerator, denominator, powerMode);
}
