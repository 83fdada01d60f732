import { calculateCellValue, countDigits, formatForClipboard, formatResult } from '.';

const DOT_FORMAT = { decimalSeparator: 'dot', grouping: true };
const createValue = (decimal) => ({ decimal, isApproximate: false });

test.each([
  ['groups thousands', '1234567.8912', DOT_FORMAT, '1,234,567.8912'],
  ['groups a whole number of groups', '123456', DOT_FORMAT, '123,456'],
  [
    'swaps the marks for a decimal comma',
    '1234.5',
    { decimalSeparator: 'comma', grouping: true },
    '1.234,5',
  ],
  [
    'omits grouping when it is off',
    '1234.5',
    { decimalSeparator: 'dot', grouping: false },
    '1234.5',
  ],
  ['uses a true minus sign', '-123', DOT_FORMAT, '−123'],
])('formatResult %s', (_title, decimal, format, expected) => {
  expect(formatResult(createValue(decimal), format)).toBe(expected);
});

test('formatResult marks an approximate value', () => {
  expect(formatResult({ decimal: '-0.33', isApproximate: true }, DOT_FORMAT)).toBe('≈ −0.33');
});

test('formatResult groups the leading digits of a long value by its whole length', () => {
  expect(formatResult(createValue(`12${'0'.repeat(99_999)}`), DOT_FORMAT, 10)).toBe('12,000,00…');
});

test('formatForClipboard gives an ASCII minus and the chosen separator, without grouping', () => {
  expect(formatForClipboard('-1234.5', 'comma')).toBe('-1234,5');
});

test('countDigits leaves out the sign and the decimal point', () => {
  expect(countDigits('-12.345')).toBe(5);
});

test('calculateCellValue subtracts a negative operand', () => {
  expect(calculateCellValue('-1.5', '−', '-2')).toMatchObject({ decimal: '0.5' });
});
