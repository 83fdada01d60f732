import { createResultState, parseState, printState } from '../../../test/editorNotation';
import { insertDecimal, insertOperand, insertSavedResult, MAX_EXPRESSION_LENGTH } from '.';

test.each([
  ['inserts a number after an operator', '5+|', '12', '5+12|'],
  ['multiplies with the operand before it', '5|', '12', '5×12|'],
  ['multiplies with the operand after it', '|5', '12', '12|×5'],
  ['never merges digits inside a number', '1|2', '9', '1×9|×2'],
  ['multiplies after a percent sign', '10%|', '5', '10%×5|'],
  ['replaces a selection', '5+|12|', '7', '5+7|'],
  ['parenthesizes a compound expression beside other text', '2×|', '3+4', '2×(3+4)|'],
  ['leaves a compound expression bare in an empty field', '|', '3+4', '3+4|'],
  ['leaves a percentage bare', '200+|', '10%', '200+10%|'],
])('insertOperand %s', (_title, before, operand, expected) => {
  expect(printState(insertOperand(parseState(before), operand))).toBe(expected);
});

test('insertOperand replaces an untouched result', () => {
  expect(printState(insertOperand(createResultState('2+3'), '80'))).toBe('80|');
});

test('insertOperand refuses an insertion past the length limit', () => {
  expect(insertOperand(parseState('1+'), '2'.repeat(MAX_EXPRESSION_LENGTH - 1))).toBeNull();
});

test('insertDecimal parenthesizes a negative value', () => {
  expect(printState(insertDecimal(parseState(''), '-62.35'))).toBe('(−62.35)|');
});

test('insertSavedResult inserts the digits as saved', () => {
  const record = { expression: '1÷3', result: '0.33' };
  expect(printState(insertSavedResult(parseState(''), record))).toBe('0.33|');
});

test('insertSavedResult inserts the expression when the digits do not fit', () => {
  const record = { expression: '10^6000', result: `1${'0'.repeat(6000)}` };
  expect(printState(insertSavedResult(parseState(''), record))).toBe('(10^6000)|');
});
