import { parseState } from '../../../test/editorNotation';
import { findFieldChange, findSymbolKey } from '.';

test.each([
  ['a typed character', '12|3', '1293', '12|3', '9'],
  ['a repeated character at the cursor', '1|1', '111', '1|1', '1'],
  ['a backward deletion', '11|1', '11', '1|1|1', ''],
  ['a forward deletion', '1|23', '13', '1|2|3', ''],
  ['a cut', '1|23|4', '14', '1|23|4', ''],
  ['pasted text that shares digits with the selection', '|100|', '1,250', '|100|', '1,250'],
])('findFieldChange finds %s', (_title, before, changedText, expectedState, insertedText) => {
  expect(findFieldChange(parseState(before), 'dot', changedText)).toEqual({
    state: parseState(expectedState),
    insertedText,
  });
});

test('findFieldChange compares with the displayed separator', () => {
  expect(findFieldChange(parseState('1.5'), 'comma', '1,52').insertedText).toBe('2');
});

test.each([
  ['7', '7'],
  ['*', '×'],
  ['/', '÷'],
  ['-', '−'],
  [',', '.'],
  ['q', undefined],
  ['constructor', undefined],
])('findSymbolKey maps %s to %s', (character, expected) => {
  expect(findSymbolKey(character)).toBe(expected);
});
