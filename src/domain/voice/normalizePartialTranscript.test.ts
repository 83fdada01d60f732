import { normalizePartialTranscript } from '.';

test.each([
  ['en-US', '74', '74'],
  ['en-US', '74 point', '74.'],
  ['en-US', '74 point 5 times 4 plus', '74.5×4+'],
  ['en-US', 'square root of', '√'],
  ['en-US', 'open bracket 2 plus', '(2+'],
  ['en-US', 'divide 10 by', '10÷'],
  ['en-US', '6 plus 2 divi', '6+2'],
  ['en-US', '6 times square', '6×'],
  ['ja-JP', '12かける', '12×'],
  ['ja-JP', '12たす3か', '12+3'],
])('%s "%s" so far is %s', (locale, transcript, expected) => {
  expect(normalizePartialTranscript(transcript, locale)).toBe(expected);
});

test.each(['', 'what is', 'good morning'])('"%s" has no expression yet', (transcript) => {
  expect(normalizePartialTranscript(transcript, 'en-US')).toBeNull();
});
