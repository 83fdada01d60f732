import { foldNegation, foldOperator } from './constantFolding';
import type { BinaryOperator, Instruction, Literal, Stack } from './instruction';

interface Operator {
  name: 'negate' | BinaryOperator;
  precedence: number;
}

interface ParserState {
  text: string;
  index: number;
  output: Stack<Instruction> | null;
  /** A null item marks an open parenthesis. */
  operators: Stack<Operator | null> | null;
  /** The last operand in `output` is `y%`, with an optional sign and no enclosing parentheses. */
  isPercentTerm: boolean;
}

const ADD: Operator = { name: 'add', precedence: 1 };
const SUBTRACT: Operator = { name: 'subtract', precedence: 1 };
const MULTIPLY: Operator = { name: 'multiply', precedence: 2 };
const DIVIDE: Operator = { name: 'divide', precedence: 2 };
const PERCENT_OF: Operator = { name: 'percentOf', precedence: 3 };
const NEGATE: Operator = { name: 'negate', precedence: 4 };
const POWER: Operator = { name: 'power', precedence: 5 };
const ROOT: Operator = { name: 'root', precedence: 5 };

const PERCENT_OPERATORS: Partial<Record<BinaryOperator, BinaryOperator>> = {
  add: 'addPercent',
  subtract: 'subtractPercent',
};

const ZERO_CHAR_CODE = 48;
const POINT_CHAR_CODE = 46;
const MAX_SAFE_DIGIT_COUNT = 15;
const ONE_HUNDREDTH: Literal = { significand: 1, fractionLength: 2 };
const SQUARE_ROOT_INDEX: Literal = { significand: 2, fractionLength: 0 };

function getInfixOperator(character: string | undefined): Operator | null {
  switch (character) {
    case '+':
      return ADD;
    case '−':
      return SUBTRACT;
    case '×':
      return MULTIPLY;
    case '÷':
      return DIVIDE;
    case '^':
      return POWER;
    case '√':
      return ROOT;
    default:
      return null;
  }
}

/** Whether `character` is a digit, a decimal point or an open parenthesis. */
function startsOperand(character: string | undefined): boolean {
  return character !== undefined && '0123456789.('.includes(character);
}

function emitLiteral(state: ParserState, literal: Literal): void {
  state.output = { top: literal, rest: state.output };
  state.isPercentTerm = false;
}

/** Keeps `isPercentTerm`, so that the sign in `100+−10%` belongs to the rate. */
function emitNegation(state: ParserState): void {
  state.output = foldNegation(state.output) ?? { top: 'negate', rest: state.output };
}

function emitPercent(state: ParserState): void {
  emitLiteral(state, ONE_HUNDREDTH);
  emitBinaryOperator(state, 'multiply');
  state.isPercentTerm = true;
}

function emitBinaryOperator(state: ParserState, name: BinaryOperator): void {
  const operator = (state.isPercentTerm && PERCENT_OPERATORS[name]) || name;
  state.output = foldOperator(state.output, operator) ?? { top: operator, rest: state.output };
  state.isPercentTerm = false;
}

/** Emits the stacked operators of at least `minPrecedence`, up to the innermost open parenthesis. */
function flushOperators(state: ParserState, minPrecedence: number): void {
  while (state.operators?.top && state.operators.top.precedence >= minPrecedence) {
    const { name } = state.operators.top;
    if (name === 'negate') emitNegation(state);
    else emitBinaryOperator(state, name);
    state.operators = state.operators.rest;
  }
}

function pushOperator(state: ParserState, operator: Operator | null): void {
  state.operators = { top: operator, rest: state.operators };
}

/** Reads digits with at most one decimal point. Returns false if there is no such number. */
function readLiteral(state: ParserState): boolean {
  const { text, index: startIndex } = state;
  let value = 0;
  let pointIndex = -1;
  let index = startIndex;
  for (; ; index++) {
    const charCode = text.charCodeAt(index);
    const digit = charCode - ZERO_CHAR_CODE;
    if (digit >= 0 && digit <= 9) value = value * 10 + digit;
    else if (charCode !== POINT_CHAR_CODE) break;
    else if (pointIndex < 0) pointIndex = index;
    else return false;
  }
  const digitCount = index - startIndex - (pointIndex < 0 ? 0 : 1);
  if (digitCount === 0) return false;
  state.index = index;
  emitLiteral(state, {
    significand:
      digitCount <= MAX_SAFE_DIGIT_COUNT ? value : text.slice(startIndex, index).replace('.', ''),
    fractionLength: pointIndex < 0 ? 0 : index - pointIndex - 1,
  });
  return true;
}

/** Reads signs, square root signs and open parentheses. */
function readPrefixes(state: ParserState): void {
  for (; ; state.index++) {
    const character = state.text[state.index];
    if (character === '(') pushOperator(state, null);
    else if (character === '−') pushOperator(state, NEGATE);
    else if (character === '√') {
      emitLiteral(state, SQUARE_ROOT_INDEX);
      pushOperator(state, ROOT);
    } else if (character !== '+') return;
  }
}

/** Reads postfix percent signs and closing parentheses. Returns false on an unmatched one. */
function readSuffixes(state: ParserState): boolean {
  for (; ; state.index++) {
    const character = state.text[state.index];
    if (character === ')') {
      flushOperators(state, ADD.precedence);
      if (!state.operators) return false;
      state.operators = state.operators.rest;
      state.isPercentTerm = false;
    } else if (character === '%' && !startsOperand(state.text[state.index + 1])) {
      emitPercent(state);
    } else return true;
  }
}

/** Reads the operator between two operands. With no sign between them, they multiply. */
function readInfixOperator(state: ParserState): void {
  const character = state.text[state.index];
  const explicitOperator = character === '%' ? PERCENT_OF : getInfixOperator(character);
  if (explicitOperator) state.index++;
  const operator = explicitOperator ?? MULTIPLY;
  const isRightAssociative = operator === POWER || operator === ROOT;
  if (!isRightAssociative) flushOperators(state, operator.precedence);
  pushOperator(state, operator);
}

/**
 * Converts canonical text to instructions in postfix order, or null if it does not parse.
 * The shunting-yard algorithm keeps nesting depth off the call stack.
 */
export function parseExpression(text: string): Instruction[] | null {
  const state: ParserState = {
    text,
    index: 0,
    output: null,
    operators: null,
    isPercentTerm: false,
  };
  for (;;) {
    readPrefixes(state);
    if (!readLiteral(state) || !readSuffixes(state)) return null;
    if (state.index === text.length) break;
    readInfixOperator(state);
  }
  flushOperators(state, ADD.precedence);
  if (state.operators) return null;
  const instructions: Instruction[] = [];
  for (let stack = state.output; stack; stack = stack.rest) instructions.push(stack.top);
  return instructions.reverse();
}
