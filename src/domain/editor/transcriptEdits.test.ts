import { createResultState, parseState, printState } from '../../../test/editorNotation';
import { getFieldContent, insertTranscript, MAX_EXPRESSION_LENGTH } from '.';

test.each([
  ['fills an empty field', '|', '2+3', '2+3|'],
  ['replaces a complete expression', '7×8|', '2+3', '2+3|'],
  ['continues from the whole expression', '2+3|', '×4', '(2+3)×4|'],
  ['continues from the whole expression wherever the cursor is', '2|+3', '×4', '(2+3)×4|'],
  ['continues a sum without parentheses', '2+3|', '+4', '2+3+4|'],
  ['continues a number without parentheses', '12|', '^2', '12^2|'],
  ['is inserted after an operator', '5×|', '12', '5×12|'],
  ['is inserted after an opening parenthesis', '5×(|)', '1+2', '5×(1+2|)'],
  ['does not merge with the digits after the cursor', '5+|7', '12', '5+12|×7'],
  ['replaces a dangling operator with its own', '5+|', '×4', '5×4|'],
  ['is a negative operand after another operator', '5×|', '−3', '5×(−3)|'],
  ['stays one operand after a division sign', '100÷|', '1÷2', '100÷(1÷2)|'],
  ['stays one operand before a product', '5+|×2', '1+2', '5+(1+2)|×2'],
  ['stays one operand after a minus', '10−|', '4+6', '10−(4+6)|'],
  ['stays one operand when it is negative', '8^|', '−1÷3', '8^(−1÷3)|'],
  ['stays a percentage of the running total', '200−|', '10%', '200−10%|'],
  ['does not repeat a typed minus', '5−|', '−3', '5−3|'],
  ['continues inside an unclosed parenthesis', '2×(3|', '+4', '2×(3+4|'],
])('a transcript %s', (_title, before, expression, expected) => {
  expect(printState(insertTranscript(parseState(before), 'words', expression).result)).toBe(
    expected,
  );
});

test('a transcript continues from the source of a rounded result', () => {
  const { result } = insertTranscript(createResultState('1÷3'), 'times 3', '×3');
  expect(result.expression).toBe('(1÷3)×3');
});

test('a transcript that replaces text says so', () => {
  expect(insertTranscript(parseState('7×8'), 'two', '2').replacesText).toBe(true);
});

test('a transcript that continues does not replace text', () => {
  expect(insertTranscript(parseState('7×8'), 'plus two', '+2').replacesText).toBe(false);
});

test('a continuation with nothing to continue from is not understood', () => {
  const { result } = insertTranscript(parseState(''), 'times 4', '×4');
  expect(result.unrecognizedTranscript).toBe('times 4');
});

test('an unrecognized transcript is displayed as it is, at the cursor', () => {
  const { result } = insertTranscript(parseState('1.5+|2'), 'at 5 p.m.', null);
  expect(getFieldContent(result, 'comma').text).toBe('1,5+at 5 p.m.2');
});

test('an unrecognized transcript past the length limit is refused', () => {
  const state = parseState('1'.repeat(MAX_EXPRESSION_LENGTH));
  expect(insertTranscript(state, 'hello', null).result).toBeNull();
});
