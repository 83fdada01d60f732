import * as fc from 'fast-check';

import { parseExpression } from './parser';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };

const OPERATORS = [
  { sign: '+', name: 'add', precedence: 1 },
  { sign: '−', name: 'subtract', precedence: 1 },
  { sign: '×', name: 'multiply', precedence: 2 },
  { sign: '÷', name: 'divide', precedence: 2 },
  { sign: '%', name: 'percentOf', precedence: 3 },
  { sign: '^', name: 'power', precedence: 4, isRightAssociative: true },
  { sign: '√', name: 'root', precedence: 4, isRightAssociative: true },
];

const formatOperand = ({ text, precedence }, minPrecedence) =>
  precedence >= minPrecedence ? text : `(${text})`;

// Expression trees, each written with the fewest parentheses and in postfix order.
// The literals are too long for constant folding.
const { expression } = fc.letrec((getArbitrary) => ({
  expression: fc.oneof(
    { maxDepth: 5 },
    fc.bigInt({ min: 10n ** 16n, max: 10n ** 17n }).map((value) => ({
      text: String(value),
      precedence: Infinity,
      instructions: [{ significand: String(value), fractionLength: 0 }],
    })),
    fc
      .tuple(getArbitrary('expression'), fc.constantFrom(...OPERATORS), getArbitrary('expression'))
      .map(([left, { sign, name, precedence, isRightAssociative }, right]) => ({
        text:
          formatOperand(left, isRightAssociative ? precedence + 1 : precedence) +
          sign +
          formatOperand(right, isRightAssociative ? precedence : precedence + 1),
        precedence,
        instructions: [...left.instructions, ...right.instructions, name],
      })),
  ),
}));

describe('parseExpression', () => {
  it('recovers any expression tree from its text', () => {
    fc.assert(
      fc.property(expression, ({ text, instructions }) => {
        expect(parseExpression(text)).toEqual(instructions);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('rejects any expression with a trailing operator or an unmatched parenthesis', () => {
    fc.assert(
      fc.property(expression, fc.constantFrom(...'+−×÷^√()'), ({ text }, suffix) => {
        expect(parseExpression(text + suffix)).toBeNull();
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('folds sums and products of short decimals into one literal', () => {
    expect(parseExpression('−2×1.25+4−0.5')).toEqual([{ significand: 100, fractionLength: 2 }]);
  });
});
