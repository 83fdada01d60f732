import type { TokenLattice } from '../lexicon/tokenize';
import type { NumberTable } from '../wordTable';
import { appendCardinal, appendScale, sumAddends } from './addends';
import type { Addend, Joiner } from './addends';
import type { NumberRole, NumberWord } from './numberWords';
import { ONE, addRatios, isInteger } from './ratio';

export interface Cardinal {
  readonly last: Addend;
  readonly end: number;
  readonly isOrdinal: boolean;
}

interface IntegerMatch {
  readonly value: bigint;
  readonly end: number;
}

export interface WordMatch {
  readonly word: NumberWord;
  readonly end: number;
}

const TAIL_ROLES: ReadonlySet<NumberRole> = new Set([
  'ambiguousDecimalPoint',
  'decimalPoint',
  'denominator',
  'denominatorLink',
  'mixedNumberJoiner',
  'numeratorLink',
  'offsetAfter',
  'writtenFraction',
]);
const WORD_ONE: NumberWord = { role: 'cardinal', value: ONE, size: 1 };

function addOffset(word: NumberWord, offset: NumberWord): NumberWord {
  const value = addRatios(word.value, offset.value);
  return { role: 'cardinal', value, size: word.size + offset.size };
}

export function isPlainInteger({ last, isOrdinal }: Cardinal): boolean {
  return !isOrdinal && isInteger(last.value) && last.digits?.includes('.') !== true;
}

/** Reads runs of cardinals, ordinals, scales and joiners. */
export class CardinalReader {
  private readonly wordsByStart = new Map<number, WordMatch[]>();
  private readonly cardinalsByStart = new Map<number, Cardinal[]>();

  constructor(
    private readonly lattice: TokenLattice,
    private readonly table: NumberTable,
  ) {}

  /** Returns every meaning as a number word of every token at `start`. */
  getWords(start: number): WordMatch[] {
    const cachedWords = this.wordsByStart.get(start);
    if (cachedWords !== undefined) return cachedWords;
    const words: WordMatch[] = [];
    this.lattice.getTokens(start).forEach(({ entry, end }) => {
      entry.numberWords.forEach((word) => words.push({ word, end }));
    });
    this.wordsByStart.set(start, words);
    return words;
  }

  findWords(start: number, role: NumberRole): WordMatch[] {
    return this.getWords(start).filter(({ word }) => word.role === role);
  }

  /** Tells whether a word at `start` can turn the integer before it into a decimal or fraction. */
  hasTail(start: number): boolean {
    return this.getWords(start).some(({ word }) => TAIL_ROLES.has(word.role));
  }

  /** Returns every number that starts at `start`, including the prefixes of longer ones. */
  read(start: number): Cardinal[] {
    let cardinals = this.cardinalsByStart.get(start);
    if (cardinals === undefined) {
      cardinals = [];
      this.readNextWord(null, start, undefined, cardinals);
      this.cardinalsByStart.set(start, cardinals);
    }
    return cardinals;
  }

  toIntegerMatch({ last, end }: Cardinal): IntegerMatch {
    const { numerator, denominator } = sumAddends(last, this.table);
    return { value: numerator / denominator, end };
  }

  readIntegers(start: number): IntegerMatch[] {
    return this.read(start)
      .filter(isPlainInteger)
      .map((cardinal) => this.toIntegerMatch(cardinal));
  }

  /** Returns the number `last`, which ends at `end`, and each continuation of it. */
  extend(last: Addend | null, end: number, results: Cardinal[] = []): Cardinal[] {
    if (last === null) return results;
    results.push({ last, end, isOrdinal: false });
    this.readNextWord(last, end, undefined, results);
    return results;
  }

  private readNextWord(
    last: Addend | null,
    start: number,
    joiner: Joiner,
    results: Cardinal[],
  ): void {
    const { table } = this;
    this.getWords(start).forEach(({ word, end }) => {
      switch (word.role) {
        case 'cardinal':
          this.extend(appendCardinal(last, word, joiner, table), end, results);
          break;
        case 'scale':
          this.extend(appendScale(last, word, joiner, table), end, results);
          break;
        case 'ordinal':
          this.extendOrdinal(appendCardinal(last, word, joiner, table), end, results);
          break;
        case 'offsetBefore':
          this.readOffset(last, { word, end }, joiner, results);
          break;
        case 'tensJoiner':
        case 'scaleJoiner':
          if (last !== null && joiner === undefined) {
            this.readNextWord(last, end, word.role, results);
          }
          break;
        case 'ordinalSuffix':
          if (last !== null && joiner === undefined && isInteger(last.value)) {
            results.push({ last, end, isOrdinal: true });
          }
          break;
      }
    });
  }

  /** Some languages inflect every word of an ordinal: vigésimo primero, الحادي والعشرون. */
  private extendOrdinal(last: Addend | null, end: number, results: Cardinal[]): void {
    if (last === null) return;
    results.push({ last, end, isOrdinal: true });
    const continuations: Cardinal[] = [];
    this.readNextWord(last, end, undefined, continuations);
    results.push(...continuations.filter(({ isOrdinal }) => isOrdinal));
  }

  private readOffset(
    last: Addend | null,
    offset: WordMatch,
    joiner: Joiner,
    results: Cardinal[],
  ): void {
    const bases = this.findWords(offset.end, 'cardinal');
    for (const { word, end } of bases.length > 0 ? bases : [{ word: WORD_ONE, end: offset.end }]) {
      // The offset of "साढ़े 300" applies to the hundreds, so digits of 100 or more are refused.
      if (word.size >= 100 || word.size < 1) continue;
      const addend = appendCardinal(last, addOffset(word, offset.word), joiner, this.table);
      this.extend(addend, end, results);
    }
  }
}
