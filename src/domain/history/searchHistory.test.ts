import { createRecord } from '../../../test/storedStateFixtures';
import { searchHistory } from '.';

const records = [
  createRecord(0, { expression: '74.5×4+37', result: '335', tag: 'Invoice 12' }),
  createRecord(1, { expression: '(9−1)÷2', result: '4', tag: 'Müller, A-Z' }),
  createRecord(2, { expression: '2^8', result: '256' }),
];

describe('searchHistory', () => {
  it.each([
    ['invoice 1', [0]],
    ['MÜLLER, a-z', [1]],
    ['74,5', [0]],
    ['74.5*4', [0]],
    [' 74.5 x 4 ', [0]],
    ['-1)/2', [1]],
    ['2', [0, 1, 2]],
    ['^', [2]],
    ['(', [1]],
    ['x', []],
    ['.*', []],
    ['335', []],
  ])('finds for "%s" the records %j', (query, expectedIndices) => {
    expect(searchHistory(records, query)).toEqual(expectedIndices.map((index) => records[index]));
  });

  it('returns the same list for a blank query', () => {
    expect(searchHistory(records, '  ')).toBe(records);
  });
});
