import type { BinaryOperator, Instruction } from './parser';
import {
  addRationals,
  invertRational,
  multiplyRationals,
  negateRational,
  raiseRational,
  type Rational,
} from './rational';

const ONE: Rational = { numerator: 1n, denominator: 1n };
const ONE_PERCENT: Rational = { numerator: 1n, denominator: 100n };

const OPERATIONS: Record<BinaryOperator, (left: Rational, right: Rational) => Rational> = {
  add: addRationals,
  subtract: (left, right) => addRationals(left, negateRational(right)),
  addPercent: (left, right) => multiplyRationals(left, addRationals(ONE, right)),
  subtractPercent: (left, right) => multiplyRationals(left, OPERATIONS.subtract(ONE, right)),
  multiply: multiplyRationals,
  divide: (left, right) => multiplyRationals(left, invertRational(right)),
  percentOf: (left, right) => multiplyRationals(multiplyRationals(left, ONE_PERCENT), right),
  power: (base, exponent) => raiseRational(base, exponent, 100n),
  root: (index, radicand) => raiseRational(radicand, invertRational(index), 1000n),
};

export function evaluateInstructions(instructions: Instruction[]): Rational {
  const stack: Rational[] = [];
  const popOperand = (): Rational => stack.pop() ?? ONE;
  for (const instruction of instructions) {
    if (typeof instruction !== 'string') {
      const denominator = 10n ** BigInt(instruction.fractionLength);
      stack.push({ numerator: BigInt(instruction.digits), denominator });
    } else if (instruction === 'negate') stack.push(negateRational(popOperand()));
    else if (instruction === 'percent') stack.push(multiplyRationals(popOperand(), ONE_PERCENT));
    else {
      const right = popOperand();
      stack.push(OPERATIONS[instruction](popOperand(), right));
    }
  }
  return popOperand();
}
