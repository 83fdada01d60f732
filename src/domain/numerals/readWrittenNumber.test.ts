import { normalizeNumerals, readWrittenNumber } from '.';

test('a number is read from its start index up to its last digit', () => {
  expect(readWrittenNumber('x 1 250,5, y', 2, 'dot')).toEqual({ digits: '1250.5', end: 9 });
});

test('a space that cannot be grouping ends the number', () => {
  expect(readWrittenNumber('12 3456', 0, 'dot')).toEqual({ digits: '12', end: 2 });
});

test.each(['1,23,4', '1.234,567,890', "12'34", '0,123,456', 'x'])(
  '"%s" is not a number',
  (text) => {
    expect(readWrittenNumber(text, 0, 'dot')).toBeNull();
  },
);

test.each(['arab', 'arabext', 'beng', 'deva', 'fullwide', 'khmr', 'mymr', 'tamldec', 'thai'])(
  'the digits of numbering system %s become ASCII',
  (numberingSystem) => {
    const digits = new Intl.NumberFormat('en', { numberingSystem, useGrouping: false }).format(
      1234567890,
    );
    expect(normalizeNumerals(digits)).toBe('1234567890');
  },
);
