import { parseState, printState, typeKeys } from '../../../test/editorNotation';
import { deleteBackward, insertKey, MAX_EXPRESSION_LENGTH, selectRange } from '.';

describe('insertKey', () => {
  test.each([
    ['inserts at the cursor', '12|3', '9', '129|3'],
    ['replaces a selection', '1|23|4', '9', '19|4'],
    ['ignores a second separator before the cursor', '1.5|', '.', '1.5|'],
    ['ignores a second separator after the cursor', '1|2.5', '.', '1|2.5'],
    ['accepts a separator in the next number', '1.5+2|', '.', '1.5+2.|'],
    ['puts a zero before a leading separator', '3×|', '.', '3×0.|'],
    ['replaces the previous operator', '5+|', '×', '5×|'],
    ['keeps a minus that can be a sign', '5×|', '−', '5×−|'],
    ['ignores a second sign', '5×−|', '−', '5×−|'],
    ['replaces an operator together with its sign', '5×−|', '+', '5+|'],
    ['accepts a sign in an empty field', '|', '−', '−|'],
    ['ignores an operator without a left operand', '(|', '×', '(|'],
    ['accepts a square root after an operator', '2×|', '√', '2×√|'],
    ['ignores a second percent sign', '10%|', '%', '10%|'],
    ['accepts an operator after a percent sign', '10%|', '+', '10%+|'],
  ])('%s', (_title, before, key, expected) => {
    expect(printState(typeKeys(parseState(before), key))).toBe(expected);
  });

  test('refuses a key past the length limit', () => {
    expect(insertKey(parseState('1'.repeat(MAX_EXPRESSION_LENGTH)), '1')).toBeNull();
  });

  test('removes an unrecognized transcript', () => {
    const state = { ...parseState('2+|'), unrecognizedTranscript: 'hello' };
    expect(insertKey(state, '3')).toMatchObject({
      expression: '2+3',
      unrecognizedTranscript: null,
    });
  });
});

describe('deleteBackward', () => {
  test.each([
    ['deletes the character before the cursor', '12|3', '1|3'],
    ['deletes a selection', '1|23|4', '1|4'],
    ['deletes a selection at the start', '|12|3', '|3'],
    ['does nothing at the start', '|12', '|12'],
  ])('%s', (_title, before, expected) => {
    expect(printState(deleteBackward(parseState(before)))).toBe(expected);
  });

  test('deletes a whole unrecognized transcript and nothing else', () => {
    const state = parseState('12|');
    expect(deleteBackward({ ...state, unrecognizedTranscript: 'hello there' })).toEqual(state);
  });
});

describe('selectRange', () => {
  test('orders a backward selection', () => {
    expect(selectRange(parseState('1234'), 3, 1)).toEqual(parseState('1|23|4'));
  });

  test('ignores a range past the end of the text', () => {
    const state = parseState('1|2');
    expect(selectRange(state, 5, 5)).toBe(state);
  });
});
