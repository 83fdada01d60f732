import { MAX_EXPRESSION_LENGTH, type EditorState } from './editorState';
import { convertDecimalToExpression, joinAtCursor, parenthesizeExpression } from './editText';

export interface DecimalValue {
  readonly decimal: string;
  readonly isApproximate: boolean;
}

/** Whether the field holds a result, with the cursor still at its end. */
export function hasUntouchedResult(state: EditorState): boolean {
  return state.resultSource !== null && state.cursorIndex === state.expression.length;
}

/** The expression that gives the field's exact value: a result's source, or else its text. */
export function getSourceExpression(state: EditorState): string {
  return state.resultSource ?? state.expression;
}

/** Replaces the field with `value`, or leaves the source there when the digits do not fit. */
export function commitResult(state: EditorState, value: DecimalValue): EditorState {
  const resultSource = getSourceExpression(state);
  const fitsInField = value.decimal.length <= MAX_EXPRESSION_LENGTH;
  return {
    ...joinAtCursor(fitsInField ? convertDecimalToExpression(value.decimal) : resultSource, ''),
    lastResult: fitsInField && !value.isApproximate ? value.decimal : null,
    resultSource,
  };
}

/** The untouched result as a left operand that keeps its exact value before any operator. */
export function getResultOperand(state: EditorState): string {
  return parenthesizeExpression(
    state.lastResult === null ? getSourceExpression(state) : state.expression,
  );
}
