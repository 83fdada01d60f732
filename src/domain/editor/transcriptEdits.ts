import { isCompleteExpression } from '../arithmetic';
import type { EditorState } from './editorState';
import {
  endsWithOperand,
  enforceLengthLimit,
  joinAtCursor,
  parenthesizeExpression,
  removeTrailingOperators,
  splitAtSelection,
  startsWithOperand,
  type EditResult,
} from './editText';
import { getResultOperand } from './untouchedResult';

export interface TranscriptEdit {
  readonly result: EditResult;
  /** True when the previous text is not part of `result`. */
  readonly replacesText: boolean;
}

const LEADING_OPERATOR_PATTERN = /^[+−×÷^]/;

function getWholeFieldOperand(state: EditorState, operator: string): string {
  if (state.resultSource !== null) return getResultOperand(state, operator);
  const hasLowestPrecedence = operator === '+' || operator === '−';
  return hasLowestPrecedence ? state.expression : parenthesizeExpression(state.expression);
}

/** Returns null when `continuation` has no left operand and cannot stand without one. */
function appendContinuation(state: EditorState, continuation: string): EditorState | null {
  const operator = continuation.charAt(0);
  if (isCompleteExpression(state.expression)) {
    return joinAtCursor(getWholeFieldOperand(state, operator) + continuation, '');
  }
  const { before, after } = splitAtSelection(state);
  const leftOperand = removeTrailingOperators(before);
  // "minus 3" after a typed minus repeats that operator; after any other operator it is a sign.
  const isSign = operator === '−' && !before.endsWith('−');
  if (isSign) return joinAtCursor(before + continuation, after);
  if (endsWithOperand(leftOperand)) return joinAtCursor(leftOperand + continuation, after);
  return isCompleteExpression(continuation)
    ? joinAtCursor(leftOperand + continuation, after)
    : null;
}

function insertUnrecognizedTranscript(state: EditorState, transcript: string): TranscriptEdit {
  const result = enforceLengthLimit({
    ...state,
    selectionEndIndex: state.cursorIndex,
    unrecognizedTranscript: transcript,
  });
  return { result, replacesText: false };
}

/** Applies a final `transcript`; `expression` is its canonical text, or null if not understood. */
export function insertTranscript(
  state: EditorState,
  transcript: string,
  expression: string | null,
): TranscriptEdit {
  const createEdit = (edited: EditorState, replacesText: boolean): TranscriptEdit => ({
    result: enforceLengthLimit({ ...edited, transcript }),
    replacesText,
  });

  if (expression === null) return insertUnrecognizedTranscript(state, transcript);
  if (LEADING_OPERATOR_PATTERN.test(expression)) {
    const continued = appendContinuation(state, expression);
    return continued
      ? createEdit(continued, false)
      : insertUnrecognizedTranscript(state, transcript);
  }
  const { before, after } = splitAtSelection(state);
  const expectsOperand = before !== '' && !endsWithOperand(before);
  if (!expectsOperand) return createEdit(joinAtCursor(expression, ''), true);
  const trailingOperator = startsWithOperand(after) ? '×' : '';
  return createEdit(joinAtCursor(before + expression, trailingOperator + after), false);
}
