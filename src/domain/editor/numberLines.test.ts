import { estimateTextWidth, wrapNumberText } from '.';

const SEVEN_DIGIT_WIDTH = estimateTextWidth('0000000') + 0.01;

test('wrapNumberText breaks after a group mark', () => {
  expect(wrapNumberText('1,234,567,890', SEVEN_DIGIT_WIDTH)).toEqual(['1,234,', '567,890']);
});

test('wrapNumberText breaks ungrouped digits at the line width', () => {
  expect(wrapNumberText('1234567890', SEVEN_DIGIT_WIDTH)).toEqual(['1234567', '890']);
});

test('wrapNumberText ends the last permitted line with an ellipsis', () => {
  expect(wrapNumberText('12345678901234567890', SEVEN_DIGIT_WIDTH, 2)).toEqual([
    '1234567',
    '89012…',
  ]);
});

test('wrapNumberText keeps every character of a 100,000-digit number', () => {
  const text = `9${',876'.repeat(33_333)}`;
  expect(wrapNumberText(text, 19).join('')).toBe(text);
});
