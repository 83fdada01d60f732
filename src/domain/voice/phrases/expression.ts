import { evaluateWithinFrameBudget } from '../../arithmetic';

/** Canonical text with the precedence of its loosest top-level operator. */
export interface Expression {
  readonly text: string;
  readonly precedence: number;
  /** Operands joined by spoken operators; a further operator extends it without parentheses. */
  readonly isChain: boolean;
  /** The number of parentheses that the last composition added. */
  readonly addedParenthesisCount: number;
}

export type Operator = '+' | '−' | '×' | '÷';

export const PRECEDENCE = { sum: 1, product: 2, percent: 3, power: 4, atom: 5 } as const;

/** Stands for the editor's last result. It is valid only as the first character of a text. */
export const LAST_RESULT = '_';

/** Stands for a part that has no single reading. A text that holds it is refused. */
export const UNDECIDED = '?';

export const ABSOLUTE_DIFFERENCE = '|a−b|';

// The precedence of each operator, and the least that its left and right operands need.
const OPERATOR_RULES: Readonly<Record<string, readonly [number, number, number]>> = {
  '+': [PRECEDENCE.sum, PRECEDENCE.sum, PRECEDENCE.product],
  '−': [PRECEDENCE.sum, PRECEDENCE.sum, PRECEDENCE.product],
  '×': [PRECEDENCE.product, PRECEDENCE.product, PRECEDENCE.product],
  '÷': [PRECEDENCE.product, PRECEDENCE.product, PRECEDENCE.percent],
  '%': [PRECEDENCE.percent, PRECEDENCE.atom, PRECEDENCE.atom],
  '^': [PRECEDENCE.power, PRECEDENCE.atom, PRECEDENCE.atom],
  '√': [PRECEDENCE.power, PRECEDENCE.atom, PRECEDENCE.atom],
};
const MAX_FRACTION_DIGITS = 50;
const NO_RULE = [PRECEDENCE.atom, PRECEDENCE.sum, PRECEDENCE.sum] as const;

function getRule(character: string): readonly [number, number, number] {
  return OPERATOR_RULES[character] ?? NO_RULE;
}

function findPrecedence(text: string): number {
  let precedence: number = PRECEDENCE.atom;
  let depth = 0;
  for (const character of text) {
    if (character === '(') depth += 1;
    else if (character === ')') depth -= 1;
    else if (depth === 0) precedence = Math.min(precedence, getRule(character)[0]);
  }
  return precedence;
}

export function createAtom(text: string): Expression {
  return { text, precedence: PRECEDENCE.atom, isChain: false, addedParenthesisCount: 0 };
}

export function createExpression(text: string): Expression {
  return { text, precedence: findPrecedence(text), isChain: false, addedParenthesisCount: 0 };
}

/** Returns `expression` as one unit, which a tighter operator puts in parentheses. */
export function closeChain(expression: Expression): Expression {
  return { ...expression, isChain: false, addedParenthesisCount: 0 };
}

export function parenthesize(expression: Expression): Expression {
  return createAtom(
    expression.precedence === PRECEDENCE.atom ? expression.text : `(${expression.text})`,
  );
}

export function appendOperand(left: Expression, operator: Operator, right: Expression): Expression {
  const [precedence, leftMinimum, rightMinimum] = getRule(operator);
  const wrapsLeft = !left.isChain && left.precedence < leftMinimum;
  const wrapsRight = right.precedence < rightMinimum;
  const leftText = wrapsLeft ? `(${left.text})` : left.text;
  return {
    text: leftText + operator + (wrapsRight ? `(${right.text})` : right.text),
    precedence: wrapsLeft ? precedence : Math.min(precedence, left.precedence),
    isChain: true,
    addedParenthesisCount: Number(wrapsLeft) + Number(wrapsRight),
  };
}

export type Bindings = Readonly<Record<string, Expression | undefined>>;

function subtractSmallerFromLarger(bindings: Bindings): Expression {
  const difference = applyFormula('a−b', bindings);
  const evaluation = evaluateWithinFrameBudget(difference.text, MAX_FRACTION_DIGITS);
  // Between two percentages, the editor would take the second as a share of the first.
  if (evaluation?.status !== 'value' || difference.text.endsWith('%')) return createAtom(UNDECIDED);
  return evaluation.decimal.startsWith('-') ? applyFormula('b−a', bindings) : difference;
}

/** Substitutes `bindings` for the variables of `formula`, with parentheses only where needed. */
export function applyFormula(formula: string, bindings: Bindings): Expression {
  if (formula === ABSOLUTE_DIFFERENCE) return subtractSmallerFromLarger(bindings);
  const identity = bindings[formula];
  if (identity !== undefined) return closeChain(identity);
  let text = '';
  let addedParenthesisCount = 0;
  for (let index = 0; index < formula.length; index += 1) {
    const character = formula.charAt(index);
    const operand = bindings[character];
    if (operand === undefined) {
      text += character;
      continue;
    }
    const leftRule = getRule(formula.charAt(index - 1));
    const rightRule = getRule(formula.charAt(index + 1));
    const needsParentheses = operand.precedence < Math.max(leftRule[2], rightRule[1]);
    text += needsParentheses ? `(${operand.text})` : operand.text;
    addedParenthesisCount += Number(needsParentheses);
  }
  return { text, precedence: findPrecedence(formula), isChain: false, addedParenthesisCount };
}
