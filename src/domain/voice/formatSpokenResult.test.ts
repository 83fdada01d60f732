import { formatSpokenResult } from '.';

test.each([
  ['335', '335'],
  ['-1250.05', 'minus 1250 point 0 5'],
  ['0.66666666666666666667', 'approximately 0 point 6 6 6 6 6 7'],
  ['9.9999999', 'approximately 10'],
  ['0.00001234567', 'approximately 0 point 0 0 0 0 1 2 3 4 5 7'],
  ['-0.000000000001', 'approximately 0'],
  ['999999999999999', '999999999999999'],
  ['1234567890123456.5', 'a number with 16 digits, starting with 1 2 3 4'],
])('%s is spoken as "%s"', (decimal, expected) => {
  expect(formatSpokenResult(decimal, false, 'en-US')).toBe(expected);
});

test('an approximate result is announced', () => {
  expect(formatSpokenResult('1.41', true, 'en-US')).toBe('approximately 1 point 4 1');
});

test('the words come from the language', () => {
  expect(formatSpokenResult('-2.5', true, 'de-DE')).toBe('ungefähr minus 2 Komma 5');
});
