import { normalizeTranscript } from './normalizeTranscript';

// Completes a transcript that still lacks its last operand. It is too long to join a spoken number.
const PLACEHOLDER_OPERAND = '98765432109876543210';
const MAX_DROPPED_WORD_COUNT = 4;
// Thai, kana, Han and Hangul, where a character is dropped in place of a word.
const UNSPACED_SCRIPT = /[\u0e00-\u0e7f\u3040-\u9fff\uac00-\ud7af]/;

function normalizeWithMissingOperand(transcript: string, locale: string): string | null {
  const completed = normalizeTranscript(`${transcript} ${PLACEHOLDER_OPERAND}`, locale) ?? '';
  const placeholderIndex = completed.indexOf(PLACEHOLDER_OPERAND);
  return placeholderIndex > 0 ? completed.slice(0, placeholderIndex) : null;
}

/**
 * Returns the expression so far, for display while the user is still speaking, or null when there
 * is none. It may end with an operator, and it leaves out the first words of an unfinished phrase.
 */
export function normalizePartialTranscript(transcript: string, locale: string): string | null {
  let text = transcript.trim();
  for (let count = 0; count <= MAX_DROPPED_WORD_COUNT && text !== ''; count += 1) {
    const expression =
      normalizeTranscript(text, locale) ?? normalizeWithMissingOperand(text, locale);
    if (expression !== null) return expression;
    const lastCharacter = text.slice(-1);
    const isUnspaced = UNSPACED_SCRIPT.test(lastCharacter);
    text = text.slice(0, isUnspaced ? -1 : text.lastIndexOf(' ') + 1).trimEnd();
  }
  return null;
}
