import { getPowerOfTen, parseInteger } from './integer';
import type { BinaryOperator, Instruction, Literal, Stack } from './instruction';
import { enforceDigitLimit, ONE, type Rational } from './rational';
import {
  addReals,
  extractRoot,
  invertReal,
  multiplyReals,
  negateReal,
  raiseReal,
  type PowerMode,
  type Real,
} from './real';
import { chargeWork } from './workLimit';

/** Work units to dispatch one instruction. */
const INSTRUCTION_COST = 1.5;
const ONE_PERCENT: Rational = { numerator: 1n, denominator: 100n };

type BinaryOperation = (left: Real, right: Real, powerMode: PowerMode) => Real;

const BINARY_OPERATIONS: Record<BinaryOperator, BinaryOperation> = {
  add: addReals,
  subtract: (left, right) => addReals(left, negateReal(right)),
  addPercent: (total, rate) => multiplyReals(total, addReals(ONE, rate)),
  subtractPercent: (total, rate) => multiplyReals(total, addReals(ONE, negateReal(rate))),
  multiply: multiplyReals,
  divide: (left, right) => multiplyReals(left, invertReal(right)),
  percentOf: (left, right) => multiplyReals(multiplyReals(left, ONE_PERCENT), right),
  power: raiseReal,
  root: extractRoot,
};

function evaluateLiteral({ significand, fractionLength }: Literal): Rational {
  const numerator =
    typeof significand === 'number' ? BigInt(significand) : parseInteger(significand);
  return enforceDigitLimit({ numerator, denominator: getPowerOfTen(fractionLength) });
}

function executeInstruction(
  stack: Stack<Real> | null,
  instruction: Instruction,
  powerMode: PowerMode,
): Stack<Real> {
  if (typeof instruction !== 'string') return { top: evaluateLiteral(instruction), rest: stack };
  const { top, rest } = requireOperand(stack);
  if (instruction === 'negate') return { top: negateReal(top), rest };

  const left = requireOperand(rest);
  return { top: BINARY_OPERATIONS[instruction](left.top, top, powerMode), rest: left.rest };
}

function requireOperand(stack: Stack<Real> | null): Stack<Real> {
  if (!stack) throw new Error('instructions must be in valid postfix order');
  return stack;
}

/** Runs the output of `parseExpression` on a stack machine. */
export function evaluateInstructions(instructions: Instruction[], powerMode: PowerMode): Real {
  chargeWork(instructions.length * INSTRUCTION_COST);
  let stack: Stack<Real> | null = null;
  for (const instruction of instructions) stack = executeInstruction(stack, instruction, powerMode);
  return requireOperand(stack).top;
}
