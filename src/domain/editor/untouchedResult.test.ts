import {
  createResultState,
  evaluateState,
  printState,
  typeKeys,
} from '../../../test/editorNotation';
import { selectRange } from '.';

test('the field holds the result after "="', () => {
  expect(printState(createResultState('74.5×4+37'))).toBe('335|');
});

test('a result too long for the field leaves its source there', () => {
  expect(createResultState('2^20000').expression).toBe('2^20000');
});

test.each([
  ['a digit starts a new expression', '2+3', '7', '7|'],
  ['a separator starts a new expression', '2+3', '.', '0.|'],
  ['an opening parenthesis starts a new expression', '2+3', '(', '(|'],
  ['an operator continues', '2+3', '×2', '5×2|'],
  ['a rounded result gives way to its source', '1÷3', '×3', '(1÷3)×3|'],
  ['a parenthesized source is not parenthesized again', '(1÷3)', '×3', '(1÷3)×3|'],
  ['a source of two parenthesized terms is parenthesized', '(1÷3)+(1)', '×3', '((1÷3)+(1))×3|'],
  ['a negative result is parenthesized before a power', '2−5', '^2', '(−3)^2|'],
  ['a negative result is parenthesized before a root', '2−4', '√16', '(−2)√16|'],
  ['a negative result keeps its value when the operator is corrected', '2−5', '×^2', '(−3)^2|'],
  [
    'a result too long for the field continues from its source',
    '2^20000+1',
    '×0',
    '(2^20000+1)×0|',
  ],
])('after "=", %s', (_title, expression, keys, expected) => {
  expect(printState(typeKeys(createResultState(expression), keys))).toBe(expected);
});

test('a digit typed inside a result edits it', () => {
  const state = selectRange(createResultState('10×12'), 1, 1);
  expect(printState(typeKeys(state, '9'))).toBe('19|20');
});

test('moving the cursor away and back keeps the exact value', () => {
  const moved = selectRange(createResultState('1÷3'), 1, 1);
  const returned = selectRange(moved, moved.expression.length, moved.expression.length);
  expect(evaluateState(typeKeys(returned, '×3'))).toMatchObject({ decimal: '1' });
});
