import { evaluateExpression } from '../arithmetic';
import { containsDate } from '../numerals';
import { foldLetters, foldSeparators } from './lexicon/foldText';
import { TokenLattice } from './lexicon/tokenize';
import { loadGrammar } from './loadLanguage';
import { parseCalculation } from './phrases/calculationParser';
import { LAST_RESULT, UNDECIDED } from './phrases/expression';

const MAX_TRANSCRIPT_LENGTH = 5000;
const COMPARISON_FRACTION_DIGITS = 30;
const CLOCK_TIME = /(?:^|\D)(?:[01]?\d|2[0-4]):[0-5]\d(?!\d)/;
// Recognizers format seven spoken digits as a telephone number, so the hyphen may not be a minus.
const TELEPHONE_NUMBER = /(?:^|[^\d.,])\d{3}-\d{4}(?![.,]?\d)/;
const ADJACENT_FRACTIONS = /\d[/⁄]\d+ \d+[/⁄]\d/;
const REFUSED_PATTERNS = [CLOCK_TIME, TELEPHONE_NUMBER, ADJACENT_FRACTIONS];

/** Returns the value of `reading`, with a leading minus as a sign, or null when it has none. */
function evaluateReading(reading: string): string | null {
  const text = reading.replace(`${LAST_RESULT}−`, '−').replace(LAST_RESULT, '7');
  const evaluation = evaluateExpression(text, COMPARISON_FRACTION_DIGITS);
  if (evaluation.status === 'incomplete') return null;
  return evaluation.status === 'value' ? evaluation.decimal : evaluation.error;
}

/**
 * Chooses among equally cheap `readings`, or returns null when their values differ. "Minus 3" is
 * both a subtraction from the last result and a negative number; the subtraction is chosen.
 */
function chooseReading(readings: readonly string[]): string | null {
  const reading = readings.find((text) => text.startsWith(LAST_RESULT)) ?? readings[0];
  if (reading === undefined || reading.includes(UNDECIDED)) return null;
  if (readings.length > 1) {
    const values = new Set(readings.map(evaluateReading));
    if (values.size > 1 || values.has(null)) return null;
  }
  return reading.replace(LAST_RESULT, '');
}

/**
 * Returns the canonical text of `transcript`, or null when it is not understood or is ambiguous.
 * Text that starts with an operator continues the last result; a negative number is parenthesized.
 */
export function normalizeTranscript(transcript: string, locale: string): string | null {
  if (transcript.length > MAX_TRANSCRIPT_LENGTH) return null;
  const grammar = loadGrammar(locale, transcript);
  const { table, trie, keepsDiacritics } = grammar;
  const text = foldSeparators(foldLetters(transcript, keepsDiacritics), table.isUnspaced === true);
  if (REFUSED_PATTERNS.some((pattern) => pattern.test(text)) || containsDate(text)) return null;
  const lattice = new TokenLattice(text, trie, table);
  if (!lattice.isComplete || lattice.currencyCount > 1) return null;
  const expression = chooseReading(parseCalculation(lattice, grammar));
  return expression?.includes('÷') === true && lattice.hasRemainderWord ? null : expression;
}
