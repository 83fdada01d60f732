import type { Lexicon } from '../lexicon/lexicon';
import type { NumberTable } from '../wordTable';
import { ONE, approximateRatio, parseRatio } from './ratio';
import type { Ratio } from './ratio';

const VALUE_ROLES = {
  cardinals: 'cardinal',
  scales: 'scale',
  decimalDigits: 'decimalDigit',
  homophones: 'homophone',
  ordinals: 'ordinal',
  denominators: 'denominator',
  fractions: 'fraction',
  offsetsAfter: 'offsetAfter',
  offsetsBefore: 'offsetBefore',
} as const;

const MARKER_ROLES = {
  tensJoiners: 'tensJoiner',
  scaleJoiners: 'scaleJoiner',
  decimalPoints: 'decimalPoint',
  ambiguousDecimalPoints: 'ambiguousDecimalPoint',
  currencySubunits: 'currencySubunit',
  ordinalSuffixes: 'ordinalSuffix',
  numeratorLinks: 'numeratorLink',
  denominatorLinks: 'denominatorLink',
  mixedNumberJoiners: 'mixedNumberJoiner',
} as const;

type ValueField = keyof typeof VALUE_ROLES;
type MarkerField = keyof typeof MARKER_ROLES;

export type NumberRole =
  | (typeof VALUE_ROLES)[ValueField]
  | (typeof MARKER_ROLES)[MarkerField]
  | 'writtenFraction'
  // Too many digits to combine with number words.
  | 'longNumber';

export interface NumberWord {
  readonly role: NumberRole;
  readonly value: Ratio;
  /** `value` as a floating-point number, for comparisons. */
  readonly size: number;
  /** Set when the recognizer wrote the word in digits. */
  readonly digits?: string;
}

export const MAX_COMBINED_DIGITS = 100;

export function createWrittenWord(digits: string): NumberWord {
  if (digits.length > MAX_COMBINED_DIGITS)
    return { role: 'longNumber', value: ONE, size: 1, digits };
  return { role: 'cardinal', value: parseRatio(digits), size: Number(digits), digits };
}

export function createWrittenFraction(numerator: number, denominator: number): NumberWord {
  const value = parseRatio(`${numerator}/${denominator}`);
  return { role: 'writtenFraction', value, size: numerator / denominator };
}

export function addNumberWords(lexicon: Lexicon, table: NumberTable): void {
  const addWord = (forms: NumberTable[MarkerField], role: NumberRole, value: Ratio): void => {
    const word = { role, value, size: approximateRatio(value) };
    for (const { numberWords } of lexicon.addForms(forms)) {
      const isKnown = numberWords.some((other) => other.role === role && other.size === word.size);
      if (!isKnown) numberWords.push(word);
    }
  };
  for (const field of Object.keys(VALUE_ROLES) as ValueField[]) {
    for (const [key, forms] of Object.entries(table[field] ?? {})) {
      addWord(forms, VALUE_ROLES[field], parseRatio(key));
    }
  }
  for (const field of Object.keys(MARKER_ROLES) as MarkerField[]) {
    addWord(table[field], MARKER_ROLES[field], ONE);
  }
}
