import type { EditorState } from './editorState';
import {
  endsWithOperand,
  enforceLengthLimit,
  joinAtCursor,
  removeTrailingOperators,
  splitAtSelection,
  type EditResult,
  type TextAroundSelection,
} from './editText';
import { getResultOperand, hasUntouchedResult } from './untouchedResult';

export const SYMBOL_KEYS = [
  ...(['0', '1', '2', '3', '4', '5', '6', '7', '8', '9', '.'] as const),
  ...(['+', '−', '×', '÷', '^', '√', '%', '(', ')'] as const),
];
export type SymbolKey = (typeof SYMBOL_KEYS)[number];

function getInsertionPoint(state: EditorState, key: SymbolKey): TextAroundSelection {
  if (!hasUntouchedResult(state)) return splitAtSelection(state);
  const startsNewExpression = /[\d.(]/.test(key);
  return { before: startsNewExpression ? '' : getResultOperand(state), after: '' };
}

function appendDecimalPoint({ before, after }: TextAroundSelection): string | null {
  const digitsBefore = before.split(/[^\d.]/).pop() ?? '';
  const hasDecimalPoint = digitsBefore.includes('.') || /^\d*\./.test(after);
  if (hasDecimalPoint) return null;
  return before + (digitsBefore === '' ? '0.' : '.');
}

function appendMinus(before: string): string | null {
  const endsWithSign = before.endsWith('−') && !endsWithOperand(before.slice(0, -1));
  return endsWithSign ? null : `${before}−`;
}

function appendOperator(before: string, operator: string): string | null {
  const leftOperand = removeTrailingOperators(before);
  return endsWithOperand(leftOperand) ? leftOperand + operator : null;
}

/** Returns the new text before the cursor, or null when `key` has no effect there. */
function appendKey(text: TextAroundSelection, key: SymbolKey): string | null {
  switch (key) {
    case '.':
      return appendDecimalPoint(text);
    case '−':
      return appendMinus(text.before);
    case '+':
    case '×':
    case '÷':
    case '^':
      return appendOperator(text.before, key);
    case '%':
      return text.before.endsWith('%') ? null : appendOperator(text.before, key);
    default:
      return text.before + key;
  }
}

export function insertKey(state: EditorState, key: SymbolKey): EditResult {
  const text = getInsertionPoint(state, key);
  const before = appendKey(text, key);
  return before === null ? state : enforceLengthLimit(joinAtCursor(before, text.after));
}

export function deleteBackward(state: EditorState): EditorState {
  if (state.unrecognizedTranscript !== null) return { ...state, unrecognizedTranscript: null };
  if (state.selectionEndIndex === 0) return state;
  const { before, after } = splitAtSelection(state);
  const hasSelection = state.selectionEndIndex > state.cursorIndex;
  return joinAtCursor(hasSelection ? before : before.slice(0, -1), after);
}

/** Moves the selection. It stays fixed while an unrecognized transcript is displayed. */
export function selectRange(state: EditorState, startIndex: number, endIndex: number): EditorState {
  const cursorIndex = Math.min(startIndex, endIndex);
  const selectionEndIndex = Math.max(startIndex, endIndex);
  const isValid =
    state.unrecognizedTranscript === null && selectionEndIndex <= state.expression.length;
  const isUnchanged =
    cursorIndex === state.cursorIndex && selectionEndIndex === state.selectionEndIndex;
  return isValid && !isUnchanged ? { ...state, cursorIndex, selectionEndIndex } : state;
}
