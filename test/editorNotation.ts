import { evaluateExpression } from '../src/domain/arithmetic';
import {
  commitResult,
  EMPTY_EDITOR_STATE,
  getSourceExpression,
  insertKey,
} from '../src/domain/editor';

/** Parses "12|3" as a cursor, and "1|23|4" as a selection. Without "|" the cursor is at the end. */
export function parseState(notation) {
  const [before, ...rest] = notation.split('|');
  const selected = rest.length === 2 ? rest[0] : '';
  return {
    ...EMPTY_EDITOR_STATE,
    expression: before + rest.join(''),
    cursorIndex: before.length,
    selectionEndIndex: before.length + selected.length,
  };
}

export function printState({ expression, cursorIndex }) {
  return `${expression.slice(0, cursorIndex)}|${expression.slice(cursorIndex)}`;
}

export function evaluateState(state) {
  return evaluateExpression(getSourceExpression(state), 20);
}

/** The state after "=" on `expression`. */
export function createResultState(expression) {
  const state = parseState(expression);
  return commitResult(state, evaluateState(state));
}

export function typeKeys(state, keys) {
  return [...keys].reduce((current, key) => insertKey(current, key), state);
}
