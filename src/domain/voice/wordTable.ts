import type { DecimalSeparator } from '../settings';

/**
 * One or more spellings. `a|b` separates alternatives, `(a|b)` is a choice and `[a|b]` is an
 * optional choice; groups nest and attach to a stem: `'divid(e|ing) [up]'`. An array lists further
 * alternatives. Case, diacritics, apostrophes and inner hyphens do not matter.
 *
 * A leading hyphen (`-ből`) marks a suffix, which may attach to the word before it, and a trailing
 * hyphen (`و-`) marks a prefix. The words of one number attach to each other without a mark.
 */
export type Forms = string | readonly string[];

/** Keys are values: `21`, `1e6`, `1.5` or `'2/3'`. */
export type FormsByValue = Readonly<Record<number | string, Forms>>;

/**
 * Maps a formula in canonical text, over the variables a, b and c, to the ways of saying it:
 * `{ 'a−b': 'subtract {b} from {a}' }`. A pattern is `Forms` with slots, which stand between
 * spaces and outside any group. A slot can name a `SlotType`: `{b:ordinal}`. The formula
 * `|a−b|` subtracts the smaller operand from the larger, and the formula `?` refuses the transcript,
 * for a phrase that would otherwise be misread: 'is {a} more than {b}'.
 */
export type PatternsByFormula = Readonly<Record<string, Forms>>;

export const SLOT_TYPES = [
  // A number, a group in parentheses, or a term.
  'operand',
  // One operand, or several joined by operators.
  'expression',
  // An operand other than a bare fraction, since "increase 90 by a third" does not add 1÷3.
  'amount',
  // A plain number, such as 12 or "two point five".
  'number',
  // "fourth", "4th", "4."
  'ordinal',
  // "two thirds", "half", "3/4"
  'fraction',
  // A term with a formula such as `a%` or `(a×10)%`. The variable includes the percent sign.
  'percent',
  // Two or more operands joined by `listJoiners`, or by the add or subtract operator.
  'sum',
  // Two or more operands joined by `listJoiners`, or by the multiply or divide operator.
  'product',
] as const;

export type SlotType = (typeof SLOT_TYPES)[number];

export interface NumberTable {
  /** Words that add up: units, teens, tens, fused hundreds (doscientos) and 1.5 (anderthalb). */
  readonly cardinals: FormsByValue;
  /** Words that multiply what precedes them, or stand alone: 十, hundred, lakh, million. */
  readonly scales: FormsByValue;
  /**
   * How 21 to 99 are composed. `unitsFirst` needs a word of `tensJoiners`; `listed` means that each
   * is in `cardinals`. Ten combines with a unit only where their sum is not in `cardinals`.
   * The default is `tensFirst`.
   */
  readonly tensOrder?: 'tensFirst' | 'unitsFirst' | 'either' | 'listed';
  /** Between tens and units: treinta *y* uno, ein*und*zwanzig. */
  readonly tensJoiners?: Forms;
  /** After hundreds and larger scales: hundred *and* five, 一百*零*五, một trăm *lẻ* năm. */
  readonly scaleJoiners?: Forms;
  /** A last digit directly after a scale counts in the next lower position: 一万二 is 12000. */
  readonly hasElidedScale?: boolean;
  readonly decimalPoints: Forms;
  /** Decimal points that give way to a phrase with the same word: tres *con* cinco. */
  readonly ambiguousDecimalPoints?: Forms;
  /** Digits that count only after the decimal point: "oh". */
  readonly decimalDigits?: FormsByValue;
  /** A number's sign. List a word here and under `operators.subtract` when it is both. */
  readonly negativeSigns: Forms;
  /** Misrecognized words ("to", "for"), which count only at the start of a required operand. */
  readonly homophones?: FormsByValue;
  /** They combine like cardinals: twenty + *first*, ein + und + *zwanzigste*. */
  readonly ordinals?: FormsByValue;
  /** Turn the preceding digits or cardinal into an ordinal: 4*th*, dört + *üncü*. */
  readonly ordinalSuffixes?: Forms;
  /** Follow a numerator: two *thirds*, пять *сотых*. */
  readonly denominators?: FormsByValue;
  /** Whole fractions that need no numerator, and may precede a scale: `{ '1/2': 'half' }`. */
  readonly fractions?: FormsByValue;
  /** Between a numerator and its denominator: hai *phần* ba. */
  readonly numeratorLinks?: Forms;
  /** Between a denominator and its numerator: 三*分の*一, dört*te* üç. */
  readonly denominatorLinks?: Forms;
  /** Between an integer and a fraction: two *and* a half, две *целых* три сотых. */
  readonly mixedNumberJoiners?: Forms;
  /**
   * Hundredths of a currency: 3 dollars and 5 *cents*, with a word of `mixedNumberJoiners` or none.
   * When this is set, "3 Euro 49" is 3.49. Subunits alone count only if a currency is named too.
   */
  readonly currencySubunits?: Forms;
  /** Added to the preceding number: `{ '1/2': 'einhalb' }`, buçuk, rưỡi. */
  readonly offsetsAfter?: FormsByValue;
  /** Added to the next word, or to 1 before a scale: `{ '1/2': 'साढ़े', '-1/4': 'पौने' }`. */
  readonly offsetsBefore?: FormsByValue;
  /**
   * A fraction after a scale of at least this value is a fraction of that scale ("a million and a
   * half"). The default is 1e6; with 100, "trăm rưỡi" is 150.
   */
  readonly minimumFractionalScale?: number;
}

export interface VoiceExample {
  readonly category:
    | 'basic'
    | 'decimal'
    | 'percent'
    | 'power'
    | 'root'
    | 'fraction'
    | 'parentheses'
    | 'continuation';
  readonly transcript: string;
  /** The canonical text that `transcript` gives. */
  readonly expression: string;
}

/** Plain text for the speech synthesizer, with the named placeholders. */
export interface SpeechTable {
  /** Has `{value}`. */
  readonly negative: string;
  /** Has `{value}`. */
  readonly approximate: string;
  /** Has `{integer}` and `{fraction}`, whose digits are separated by spaces. */
  readonly decimal: string;
  /** Has `{count}`, the number of digits, and `{digits}`, the leading ones. */
  readonly longNumber: string;
}

export interface WordTable {
  /** Decides how the written form `1,250` is read. */
  readonly decimalSeparator: DecimalSeparator;
  /** Thousands are usually grouped with spaces, so `25 300` is one number rather than refused. */
  readonly groupsWithSpaces?: boolean;
  /** Any two words may follow each other without a space, so affixes need no mark. */
  readonly isUnspaced?: boolean;
  /** Diacritics must match, unless the whole transcript has none. For tone marks. */
  readonly hasDistinctDiacritics?: boolean;
  readonly numbers: NumberTable;
  /** Between two operands, with ordinary precedence. At the start they continue the last result. */
  readonly operators: Readonly<Record<'add' | 'subtract' | 'multiply' | 'divide', Forms>>;
  readonly openParentheses: Forms;
  readonly closeParentheses: Forms;
  /**
   * Phrases that are one operand and bind tighter than any operator: powers, roots, percentages,
   * "half of {a}", "the sum of {a:sum}". They nest. A slot is an `operand` by default.
   */
  readonly terms: PatternsByFormula;
  /**
   * Clauses with a verb. A slot is an `expression` by default, or an `operand` when it ends the
   * pattern. A slot that starts the pattern takes the whole calculation so far. A pattern without
   * `{a}` ("divide it by {b}") applies to the calculation so far, or else to the last result.
   */
  readonly commands: PatternsByFormula;
  /** Make the calculation so far one unit for what follows: "then", "and", "all", "the result". */
  readonly connectors: Forms;
  /** Between the items of a `sum` or `product` slot. */
  readonly listJoiners: Forms;
  /** Ignored before any operand: "the", "the number". */
  readonly articles?: Forms;
  /** Ignored after any operand: counters, and case endings that never carry meaning. */
  readonly particles?: Forms;
  /** Names by currency sign, ignored beside an operand. Two currencies refuse the transcript. */
  readonly currencies?: Readonly<Record<string, Forms>>;
  /** Hesitations, ignored between any two words. Never a word that has another meaning. */
  readonly fillers?: Forms;
  /** Ignored before the calculation, in any number and order. */
  readonly leadIns: Forms;
  /** Ignored after the calculation, in any number and order. */
  readonly closings: Forms;
  /** Ignored like lead-ins and closings ("left over"), but refused beside a division. */
  readonly remainderWords?: Forms;
  /** The first is a short basic one. */
  readonly examples: readonly VoiceExample[];
  /** At most 100 operator words, spelled as the recognizer should write them. */
  readonly contextualStrings: readonly string[];
  readonly speech: SpeechTable;
}

/** `region` is the locale's upper-case region, such as `PT`. */
export type WordTableFactory = (region: string) => WordTable;
