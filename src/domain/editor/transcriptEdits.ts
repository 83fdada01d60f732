import { isCompleteExpression } from '../arithmetic';
import type { EditorState } from './editorState';
import {
  endsWithOperand,
  enforceLengthLimit,
  joinAtCursor,
  parenthesizeExpression,
  removeTrailingOperators,
  splitAtSelection,
  type EditResult,
  type TextAroundSelection,
} from './editText';
import { groupOperand, joinOperand } from './operandEdits';
import { getResultOperand } from './untouchedResult';

export interface TranscriptEdit {
  readonly result: EditResult;
  /** True when the previous text is not part of `result`. */
  readonly replacesText: boolean;
}

const LEADING_OPERATOR_PATTERN = /^[+−×÷^]/;

function getWholeFieldOperand(state: EditorState, operator: string): string {
  if (state.resultSource !== null) return getResultOperand(state);
  const hasLowestPrecedence = operator === '+' || operator === '−';
  return hasLowestPrecedence ? state.expression : parenthesizeExpression(state.expression);
}

/** As a whole term of a sum, the expression keeps its value without parentheses of its own. */
function insertSpokenOperand(text: TextAroundSelection, expression: string): EditorState {
  const staysBare = /(^|[+(])$/.test(text.before) && /^($|[+−)])/.test(text.after);
  return joinOperand(text, staysBare ? expression : groupOperand(expression));
}

/** Returns null when `continuation` has no left operand and cannot stand without one. */
function appendContinuation(state: EditorState, continuation: string): EditorState | null {
  const operator = continuation.charAt(0);
  if (isCompleteExpression(state.expression)) {
    return joinAtCursor(getWholeFieldOperand(state, operator) + continuation, '');
  }
  const { before, after } = splitAtSelection(state);
  const leftOperand = removeTrailingOperators(before);
  // "minus 3" is a negative operand after any operator but a typed minus, which it repeats.
  const isSign = operator === '−' && /[+×÷^√]$/.test(before);
  if (endsWithOperand(leftOperand) && !isSign)
    return joinAtCursor(leftOperand + continuation, after);
  if (!isCompleteExpression(continuation)) return null;
  return insertSpokenOperand({ before: isSign ? before : leftOperand, after }, continuation);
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
  return createEdit(insertSpokenOperand({ before, after }, expression), false);
}
