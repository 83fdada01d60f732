import { getPowerOfTen, parseInteger } from './integer';
import type { BinaryOperator, Instruction, Literal } from './parser';
import { enforceDigitLimit, ONE, type Rational } from './rational';
import {
  addReals,
  extractRoot,
  invertReal,
  multiplyReals,
  negateReal,
  raiseReal,
  type Real,
} from './real';
import { chargeWork } from './workLimit';

/** Work units to parse and dispatch one instruction. */
const INSTRUCTION_COST = 1;
const ONE_PERCENT: Rational = { numerator: 1n, denominator: 100n };

const BINARY_OPERATIONS: Record<BinaryOperator, (left: Real, right: Real) => Real> = {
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

function evaluateLiteral({ digits, fractionLength }: Literal): Rational {
  const numerator = parseInteger(digits);
  return enforceDigitLimit({ numerator, denominator: getPowerOfTen(fractionLength) });
}

function popOperand(stack: Real[]): Real {
  const operand = stack.pop();
  if (!operand) throw new Error('instructions must be in valid postfix order');
  return operand;
}

/** Runs the output of `parseExpression` on a stack machine. */
export function evaluateInstructions(instructions: Instruction[]): Real {
  chargeWork(instructions.length * INSTRUCTION_COST);
  const stack: Real[] = [];
  for (const instruction of instructions) {
    if (typeof instruction !== 'string') stack.push(evaluateLiteral(instruction));
    else if (instruction === 'negate') stack.push(negateReal(popOperand(stack)));
    else if (instruction === 'percent') stack.push(multiplyReals(popOperand(stack), ONE_PERCENT));
    else {
      const right = popOperand(stack);
      stack.push(BINARY_OPERATIONS[instruction](popOperand(stack), right));
    }
  }
  return popOperand(stack);
}
