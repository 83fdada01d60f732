export type UnaryOperator = 'negate' | 'percent';

export type BinaryOperator =
  | 'add'
  | 'subtract'
  | 'addPercent'
  | 'subtractPercent'
  | 'multiply'
  | 'divide'
  | 'percentOf'
  | 'power'
  | 'root';

/** A decimal number: `digits` × 10^−`fractionLength`. */
export interface Literal {
  digits: string;
  fractionLength: number;
}

export type Instruction = Literal | UnaryOperator | BinaryOperator;

interface StackEntry {
  /** null marks an open parenthesis. */
  operator: UnaryOperator | BinaryOperator | null;
  precedence: number;
}

interface ParserState {
  output: Instruction[];
  operatorStack: StackEntry[];
  /** The last operand in `output` is `y%`, with an optional sign and no enclosing parentheses. */
  isPercentTerm: boolean;
}

const OPEN_PARENTHESIS: StackEntry = { operator: null, precedence: 0 };
const ADD: StackEntry = { operator: 'add', precedence: 1 };
const SUBTRACT: StackEntry = { operator: 'subtract', precedence: 1 };
const MULTIPLY: StackEntry = { operator: 'multiply', precedence: 2 };
const DIVIDE: StackEntry = { operator: 'divide', precedence: 2 };
const PERCENT_OF: StackEntry = { operator: 'percentOf', precedence: 3 };
const NEGATE: StackEntry = { operator: 'negate', precedence: 4 };
const POWER: StackEntry = { operator: 'power', precedence: 5 };
const ROOT: StackEntry = { operator: 'root', precedence: 5 };

const INFIX_OPERATORS: Record<string, StackEntry> = {
  '+': ADD,
  '−': SUBTRACT,
  '×': MULTIPLY,
  '÷': DIVIDE,
  '^': POWER,
  '√': ROOT,
};

const SQUARE_ROOT_INDEX: Literal = { digits: '2', fractionLength: 0 };
const TOKEN_PATTERN = /[\d.]+|[^]/g;
const OPERAND_START_PATTERN = /^[\d.(]/;

function parseLiteral(token: string): Literal | null {
  if (!/^(\d+\.?\d*|\.\d+)$/.test(token)) return null;
  const pointIndex = token.indexOf('.');
  if (pointIndex < 0) return { digits: token, fractionLength: 0 };
  return { digits: token.replace('.', ''), fractionLength: token.length - pointIndex - 1 };
}

function emitInstruction(state: ParserState, instruction: Instruction): void {
  if (state.isPercentTerm && instruction === 'add') state.output.push('addPercent');
  else if (state.isPercentTerm && instruction === 'subtract') state.output.push('subtractPercent');
  else state.output.push(instruction);
  if (instruction !== 'negate') state.isPercentTerm = instruction === 'percent';
}

/** Emits the stacked operators of at least `minPrecedence`, up to the innermost open parenthesis. */
function flushOperators(state: ParserState, minPrecedence: number): void {
  const { operatorStack } = state;
  let entry = operatorStack[operatorStack.length - 1];
  while (entry?.operator && entry.precedence >= minPrecedence) {
    emitInstruction(state, entry.operator);
    operatorStack.pop();
    entry = operatorStack[operatorStack.length - 1];
  }
}

function pushInfixOperator(state: ParserState, entry: StackEntry): void {
  const isRightAssociative = entry === POWER || entry === ROOT;
  if (!isRightAssociative) flushOperators(state, entry.precedence);
  state.operatorStack.push(entry);
}

/**
 * Converts canonical text to instructions in postfix order, or null if it does not parse.
 * The shunting-yard algorithm keeps nesting depth off the call stack.
 */
export function parseExpression(text: string): Instruction[] | null {
  const tokens = text.match(TOKEN_PATTERN) ?? [];
  const state: ParserState = { output: [], operatorStack: [], isPercentTerm: false };
  let isOperandExpected = true;

  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index] ?? '';
    if (!isOperandExpected) {
      const infixOperator = INFIX_OPERATORS[token];
      if (infixOperator) {
        pushInfixOperator(state, infixOperator);
        isOperandExpected = true;
        continue;
      }
      if (token === '%') {
        isOperandExpected = OPERAND_START_PATTERN.test(tokens[index + 1] ?? '');
        if (isOperandExpected) pushInfixOperator(state, PERCENT_OF);
        else emitInstruction(state, 'percent');
        continue;
      }
      if (token === ')') {
        flushOperators(state, ADD.precedence);
        if (state.operatorStack.pop() !== OPEN_PARENTHESIS) return null;
        state.isPercentTerm = false;
        continue;
      }
      pushInfixOperator(state, MULTIPLY);
      isOperandExpected = true;
    }
    if (token === '(') state.operatorStack.push(OPEN_PARENTHESIS);
    else if (token === '−') state.operatorStack.push(NEGATE);
    else if (token === '√') {
      emitInstruction(state, SQUARE_ROOT_INDEX);
      state.operatorStack.push(ROOT);
    } else if (token !== '+') {
      const literal = parseLiteral(token);
      if (!literal) return null;
      emitInstruction(state, literal);
      isOperandExpected = false;
    }
  }

  flushOperators(state, ADD.precedence);
  return isOperandExpected || state.operatorStack.length > 0 ? null : state.output;
}
