import { EMPTY_EDITOR_STATE, MAX_EXPRESSION_LENGTH, type EditorState } from './editorState';

/** The state after an edit, or null when the edit would exceed `MAX_EXPRESSION_LENGTH`. */
export type EditResult = EditorState | null;

export interface TextAroundSelection {
  readonly before: string;
  readonly after: string;
}

const UNSIGNED_NUMBER_PATTERN = /^[\d.]+$/;
const TRAILING_OPERATORS = '+−×÷^√';

export function splitAtSelection(state: EditorState): TextAroundSelection {
  return {
    before: state.expression.slice(0, state.cursorIndex),
    after: state.expression.slice(state.selectionEndIndex),
  };
}

/** Creates an edited state with the cursor between `before` and `after`. */
export function joinAtCursor(before: string, after: string): EditorState {
  return {
    ...EMPTY_EDITOR_STATE,
    expression: before + after,
    cursorIndex: before.length,
    selectionEndIndex: before.length,
  };
}

export function enforceLengthLimit(state: EditorState): EditResult {
  const length = state.expression.length + (state.unrecognizedTranscript?.length ?? 0);
  return length <= MAX_EXPRESSION_LENGTH ? state : null;
}

function isUnsignedNumber(text: string): boolean {
  return UNSIGNED_NUMBER_PATTERN.test(text);
}

export function startsWithOperand(text: string): boolean {
  return /^[\d.(√]/.test(text);
}

export function endsWithOperand(text: string): boolean {
  return /[\d.)%]/.test(text.slice(-1));
}

export function removeTrailingOperators(text: string): string {
  let endIndex = text.length;
  while (endIndex > 0 && TRAILING_OPERATORS.includes(text.charAt(endIndex - 1))) endIndex -= 1;
  return text.slice(0, endIndex);
}

function isParenthesized(expression: string): boolean {
  if (!expression.startsWith('(')) return false;
  let depth = 0;
  for (let index = 0; index < expression.length; index += 1) {
    if (expression[index] === '(') depth += 1;
    if (expression[index] === ')') depth -= 1;
    if (depth === 0) return index === expression.length - 1;
  }
  return false;
}

/** Adds parentheses unless `expression` already binds as one operand. */
export function parenthesizeExpression(expression: string): string {
  return isUnsignedNumber(expression) || isParenthesized(expression)
    ? expression
    : `(${expression})`;
}

/** Converts an evaluation's decimal ("-1.5") to canonical text ("−1.5"). */
export function convertDecimalToExpression(decimal: string): string {
  return decimal.replace('-', '−');
}
