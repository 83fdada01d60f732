import type { TokenLattice } from '../lexicon/tokenize';
import { COSTS } from '../phrases/candidates';
import type { Candidate, CandidateKind } from '../phrases/candidates';
import { createAtom, createExpression } from '../phrases/expression';
import type { Expression } from '../phrases/expression';
import type { NumberTable } from '../wordTable';
import { appendCardinal, appendFraction, appendMixedFraction, sumAddends } from './addends';
import type { Addend } from './addends';
import { CardinalReader, isPlainInteger } from './cardinalReader';
import type { Cardinal, WordMatch } from './cardinalReader';
import { MAX_COMBINED_DIGITS } from './numberWords';
import { formatDecimal, parseRatio } from './ratio';
import type { Ratio } from './ratio';
import { readMoneyAmounts } from './readMoneyAmounts';

interface DigitsMatch {
  readonly digits: string;
  readonly end: number;
}

interface FractionMatch {
  readonly value: Ratio;
  readonly end: number;
  readonly cost: number;
}

function formatNumber(value: Ratio): Expression {
  const decimal = formatDecimal(value);
  if (decimal !== null) return createAtom(decimal);
  const { numerator, denominator } = value;
  const fraction = `${numerator % denominator}÷${denominator}`;
  return createExpression(`${numerator / denominator}+${fraction}`);
}

function formatFraction(value: Ratio): Expression {
  const isDecimal = /^10*$/.test(String(value.denominator));
  return isDecimal
    ? formatNumber(value)
    : createExpression(`${value.numerator}÷${value.denominator}`);
}

/** The number grammar: integers, ordinals, decimals, fractions and mixed numbers, without sign. */
export class NumberReader {
  private readonly cardinals: CardinalReader;
  private results: Candidate[] = [];

  constructor(
    private readonly lattice: TokenLattice,
    private readonly table: NumberTable,
  ) {
    this.cardinals = new CardinalReader(lattice, table);
  }

  /** Returns every number that starts at `start`. */
  read(start: number): Candidate[] {
    this.results = [];
    const { cardinals } = this;
    if (cardinals.getWords(start).length === 0) return [];
    for (const cardinal of cardinals.read(start)) this.addWithTails(cardinal, COSTS.number);
    for (const { word, end } of cardinals.findWords(start, 'homophone')) {
      for (const cardinal of cardinals.extend(
        appendCardinal(null, word, undefined, this.table),
        end,
      )) {
        this.addWithTails(cardinal, COSTS.number + COSTS.homophone);
      }
    }
    for (const { word, end } of cardinals.findWords(start, 'longNumber')) {
      this.addResult(createAtom(word.digits ?? ''), 'number', end, COSTS.number);
    }
    this.addDecimals(null, cardinals.findWords(start, 'decimalPoint'), COSTS.number);
    for (const { value, end, cost } of this.readFractions(start)) {
      this.addResult(formatFraction(value), 'fraction', end, cost);
      const scaled = cardinals.extend(appendFraction(null, value), end).slice(1);
      for (const cardinal of scaled) this.addCardinal(cardinal, cost);
    }
    if (this.table.currencySubunits !== undefined && this.lattice.currencyCount > 0) {
      this.results.push(...readMoneyAmounts(this.lattice, cardinals, start));
    }
    return this.results;
  }

  private addResult(expression: Expression, kind: CandidateKind, end: number, cost: number): void {
    if (this.lattice.isBoundary(end)) this.results.push({ expression, kind, end, cost });
  }

  private addCardinal({ last, end, isOrdinal }: Cardinal, cost: number): void {
    if (!this.lattice.isBoundary(end)) return;
    const digits = last.previous === null ? last.digits : undefined;
    const expression =
      digits === undefined ? formatNumber(sumAddends(last, this.table)) : createAtom(digits);
    const penalty =
      last.digits !== undefined && last.previous !== null ? COSTS.digitsAfterWords : 0;
    this.results.push({
      expression,
      kind: isOrdinal ? 'ordinal' : 'number',
      end,
      cost: cost + penalty,
    });
  }

  private addWithScales(last: Addend, end: number, cost: number): void {
    for (const cardinal of this.cardinals.extend(last, end)) this.addCardinal(cardinal, cost);
  }

  /** Adds `cardinal` alone, with decimal digits, and as the integer of a mixed number. */
  private addWithTails(cardinal: Cardinal, cost: number): void {
    this.addCardinal(cardinal, cost);
    const { last, end } = cardinal;
    if (!isPlainInteger(cardinal) || !this.cardinals.hasTail(end)) return;
    this.addDecimals(last, this.cardinals.findWords(end, 'decimalPoint'), cost);
    const ambiguousPoints = this.cardinals.findWords(end, 'ambiguousDecimalPoint');
    this.addDecimals(last, ambiguousPoints, cost + COSTS.doubtfulDecimal);
    for (const fraction of this.readMixedFractions(end)) {
      const mixedNumber = appendMixedFraction(last, fraction.value, this.table);
      const fractionCost = fraction.cost - COSTS.number;
      this.addWithScales(mixedNumber, fraction.end, cost + fractionCost + COSTS.mixedNumber);
    }
  }

  private addDecimals(last: Addend | null, points: readonly WordMatch[], cost: number): void {
    for (const point of points) {
      const integer = last === null ? '0' : formatDecimal(sumAddends(last, this.table));
      for (const { digits, end } of this.readDecimalDigits(point.end)) {
        this.addResult(createAtom(`${integer}.${digits}`), 'number', end, cost);
        if (digits.length > MAX_COMBINED_DIGITS || !this.hasScale(end)) continue;
        const decimal = appendFraction(last, parseRatio(`0.${digits}`));
        for (const scaled of this.cardinals.extend(decimal, end).slice(1)) {
          // Digits win over a scale: "point five hundred" is .500.
          this.addCardinal(scaled, cost + COSTS.scaledDecimal);
        }
      }
    }
  }

  private hasScale(start: number): boolean {
    return this.cardinals.findWords(start, 'scale').length > 0;
  }

  /** Reads digits one by one or in groups: "one four", "fourteen", "zero twenty-five". */
  private readDecimalDigits(start: number): DigitsMatch[] {
    const matches: DigitsMatch[] = [];
    let longest: DigitsMatch = { digits: '', end: start };
    for (let groups = this.readDigitGroups(start); groups.length > 0;) {
      const head = longest.digits;
      for (const { digits, end } of groups) {
        const match = { digits: head + digits, end };
        matches.push(match);
        if (end > longest.end) longest = match;
      }
      groups = this.readDigitGroups(longest.end);
    }
    return matches;
  }

  private readDigitGroups(start: number): DigitsMatch[] {
    const groups = this.cardinals
      .findWords(start, 'decimalDigit')
      .map(({ word, end }) => ({ digits: String(word.size), end }));
    for (const { last, end } of this.cardinals.read(start).filter(isPlainInteger)) {
      // A large scale multiplies the whole decimal: "two point five thousand".
      const scaleSize = last.scale?.size ?? 1;
      if (scaleSize >= 1000 || (scaleSize === 100 && this.hasScale(end))) continue;
      if (last.previous === null && last.digits !== undefined) {
        groups.push({ digits: last.digits, end });
        continue;
      }
      const digits = formatDecimal(sumAddends(last, this.table));
      if (digits !== null && digits.length <= 4) groups.push({ digits, end });
    }
    return groups;
  }

  private readFractions(start: number): FractionMatch[] {
    const { cardinals } = this;
    const fractions: FractionMatch[] = [];
    const addFraction = (
      numerator: bigint,
      denominator: bigint,
      end: number,
      cost: number,
    ): void => {
      const penalty = numerator < denominator ? COSTS.fraction : COSTS.improperFraction;
      const value = { numerator, denominator };
      if (denominator > 0n) fractions.push({ value, end, cost: cost + penalty });
    };
    for (const role of ['fraction', 'writtenFraction'] as const) {
      for (const { word, end } of cardinals.findWords(start, role)) {
        addFraction(word.value.numerator, word.value.denominator, end, COSTS.number);
      }
    }
    for (const cardinal of cardinals.read(start)) {
      if (!cardinals.hasTail(cardinal.end) || !isPlainInteger(cardinal)) continue;
      const first = cardinals.toIntegerMatch(cardinal);
      for (const { word, end } of cardinals.findWords(first.end, 'denominator')) {
        // "twenty fifth" is an ordinal, not 20÷5.
        const isOrdinal =
          first.value > word.value.numerator &&
          cardinals.read(start).some((other) => other.isOrdinal && other.end === end);
        if (!isOrdinal) addFraction(first.value, word.value.numerator, end, COSTS.number);
      }
      for (const link of cardinals.findWords(first.end, 'numeratorLink')) {
        for (const { value, end } of cardinals.readIntegers(link.end)) {
          addFraction(first.value, value, end, COSTS.number + COSTS.linkedNumber);
        }
      }
      for (const link of cardinals.findWords(first.end, 'denominatorLink')) {
        for (const { value, end } of cardinals.readIntegers(link.end)) {
          addFraction(value, first.value, end, COSTS.number + COSTS.linkedNumber);
        }
      }
    }
    return fractions;
  }

  /** Reads the proper fraction that follows the integer of a mixed number. */
  private readMixedFractions(start: number): FractionMatch[] {
    const { cardinals } = this;
    const fractions: FractionMatch[] = [];
    for (const role of ['offsetAfter', 'writtenFraction'] as const) {
      for (const { word, end } of cardinals.findWords(start, role)) {
        fractions.push({ value: word.value, end, cost: COSTS.number });
      }
    }
    for (const joiner of cardinals.findWords(start, 'mixedNumberJoiner')) {
      fractions.push(...this.readFractions(joiner.end));
    }
    return fractions.filter(({ value }) => value.numerator < value.denominator);
  }
}
