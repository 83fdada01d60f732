// Most input adds and multiplies short decimals. Their significands are safe integers, on which
// number arithmetic is exact and several times faster than BigInt arithmetic.
import type { BinaryOperator, Instruction, Literal, Stack } from './instruction';

interface ShortLiteral extends Literal {
  significand: number;
}

const MAX_SIGNIFICAND = Number.MAX_SAFE_INTEGER;
const POWERS_OF_TEN = [1, 1e1, 1e2, 1e3, 1e4, 1e5, 1e6, 1e7, 1e8, 1e9, 1e10, 1e11, 1e12];

function isShortLiteral(instruction: Instruction): instruction is ShortLiteral {
  return typeof instruction === 'object' && typeof instruction.significand === 'number';
}

/** Faster on Hermes than Number.isSafeInteger. False for NaN. */
function isSafe(significand: number): boolean {
  return significand <= MAX_SIGNIFICAND && significand >= -MAX_SIGNIFICAND;
}

/** The significand of `literal` with `fractionLength` fractional digits, or NaN if it is unsafe. */
function alignSignificand(literal: ShortLiteral, fractionLength: number): number {
  if (fractionLength === literal.fractionLength) return literal.significand;
  const scale = POWERS_OF_TEN[fractionLength - literal.fractionLength] ?? NaN;
  const significand = literal.significand * scale;
  return isSafe(significand) ? significand : NaN;
}

/** The result is exact if its significand is safe. */
function combineLiterals(
  left: ShortLiteral,
  operator: 'add' | 'subtract' | 'multiply',
  right: ShortLiteral,
): ShortLiteral {
  if (operator === 'multiply') {
    return {
      significand: left.significand * right.significand,
      fractionLength: left.fractionLength + right.fractionLength,
    };
  }
  const { fractionLength } = left.fractionLength > right.fractionLength ? left : right;
  const leftTerm = alignSignificand(left, fractionLength);
  const rightTerm = alignSignificand(right, fractionLength);
  const significand = operator === 'add' ? leftTerm + rightTerm : leftTerm - rightTerm;
  return { significand, fractionLength };
}

/** Negates the literal at the top of `output`. Returns null if that is not a short decimal. */
export function foldNegation(output: Stack<Instruction> | null): Stack<Instruction> | null {
  if (!output || !isShortLiteral(output.top)) return null;
  const { significand, fractionLength } = output.top;
  return { top: { significand: -significand, fractionLength }, rest: output.rest };
}

/**
 * Applies `operator` to two literals at the top of `output`, and replaces them with the result.
 * Returns null if the operands or the exact result are not short decimals.
 */
export function foldOperator(
  output: Stack<Instruction> | null,
  operator: BinaryOperator,
): Stack<Instruction> | null {
  if (operator !== 'add' && operator !== 'subtract' && operator !== 'multiply') return null;
  if (!output?.rest || !isShortLiteral(output.top) || !isShortLiteral(output.rest.top)) return null;
  const literal = combineLiterals(output.rest.top, operator, output.top);
  return isSafe(literal.significand) ? { top: literal, rest: output.rest.rest } : null;
}
