import type { EditorState } from './editorState';
import {
  convertDecimalToExpression,
  endsWithOperand,
  enforceLengthLimit,
  joinAtCursor,
  parenthesizeExpression,
  splitAtSelection,
  startsWithOperand,
  type EditResult,
  type TextAroundSelection,
} from './editText';
import { hasUntouchedResult } from './untouchedResult';

const NEGATIVE_NUMBER_PATTERN = /^−[\d.]+$/;
// Parentheses would change the meaning of a percentage: 200+10% is 220, and 200+(10%) is 200.1.
const PERCENTAGE_PATTERN = /^[\d.]+%$/;

/** Makes `expression` bind as one operand. */
export function groupOperand(expression: string): string {
  return PERCENTAGE_PATTERN.test(expression) ? expression : parenthesizeExpression(expression);
}

/** Puts `operand` between the two texts, with "×" wherever it would touch another operand. */
export function joinOperand({ before, after }: TextAroundSelection, operand: string): EditorState {
  const leadingOperator = endsWithOperand(before) ? '×' : '';
  const trailingOperator = startsWithOperand(after) ? '×' : '';
  return joinAtCursor(before + leadingOperator + operand, trailingOperator + after);
}

/** Inserts a complete `expression` as one operand, without merging it with adjacent digits. */
export function insertOperand(state: EditorState, expression: string): EditResult {
  const { before, after } = hasUntouchedResult(state)
    ? { before: '', after: '' }
    : splitAtSelection(state);
  const isAlone = before === '' && after === '';
  const staysBare = isAlone && !NEGATIVE_NUMBER_PATTERN.test(expression);
  return enforceLengthLimit(
    joinOperand({ before, after }, staysBare ? expression : groupOperand(expression)),
  );
}

export function insertDecimal(state: EditorState, decimal: string): EditResult {
  return insertOperand(state, convertDecimalToExpression(decimal));
}

/** Inserts a saved result, or its parenthesized expression when the digits do not fit. */
export function insertSavedResult(
  state: EditorState,
  record: { readonly expression: string; readonly result: string },
): EditResult {
  return (
    insertDecimal(state, record.result) ??
    insertOperand(state, parenthesizeExpression(record.expression))
  );
}
