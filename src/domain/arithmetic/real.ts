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

/** Computes `base`^(`exponent`/`index`), for a fraction in lowest terms. */
function raiseToFraction(base: Real, exponent: Integer, index: bigint): Real {
  if (isRational(base)) {
    const root = index === 1n ? base : findRationalRoot(base, index);
    return root ? raiseRational(root, exponent) : createPowerFormula(base, exponent, index);
  }
  if (index === 1n && base.operator === 'power' && isRational(base.base)) {
    // A power that undoes a root, as in (√2)^2, is exact.
    const { quotient, remainder } = divideIntegers(exponent, base.index);
    if (remainder === 0n)
      return raiseRational(base.base, multiplyIntegers(quotient, base.exponent));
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

export function raiseReal(base: Real, exponent: Real): Real {
  const { numerator, denominator } = reduceExponent(exponent);
  if (denominator > MAX_EXPONENT_DENOMINATOR) throw new ArithmeticError('exponentTooComplex');
  return raiseToFraction(base, numerator, denominator);
}

/** Computes `radicand`^(1/`index`). MAX_EXPONENT_DENOMINATOR does not apply. */
export function extractRoot(index: Real, radicand: Real): Real {
  const { numerator, denominator } = reduceExponent(invertReal(index));
  return raiseToFraction(radicand, numerator, denominator);
}
