import { readWrittenNumber } from '../../numerals';
import { createWrittenWord, createWrittenFraction } from '../numbers/numberWords';
import type { NumberWord } from '../numbers/numberWords';
import type { WordTable } from '../wordTable';
import { NON_LETTERS } from './foldText';
import { createEntry } from './lexicon';
import type { LexiconEntry, TrieNode } from './lexicon';

export interface Token {
  readonly entry: LexiconEntry;
  /** Index at which the next token starts. */
  readonly end: number;
}

const SPACE = 0x20;
const NO_TOKENS: readonly Token[] = [];
const NON_LETTER = new RegExp(`[${NON_LETTERS}]`);
const WRITTEN_FRACTION = /(\d{1,3})[/⁄](\d{1,3})(?![\d/^%]|[.,]\d)/y;

/** Every way of reading a folded transcript as table words and written numbers, by start index. */
export class TokenLattice {
  /** The indexes at which a token can start, ascending, followed by the text's length. */
  readonly startIndexes: readonly number[];
  /** These two read the longest word at each position. */
  readonly currencyCount: number;
  readonly hasRemainderWord: boolean;
  private readonly patternWordStarts = new Set<number>();
  private readonly tokensByStart = new Map<number, readonly Token[]>();

  constructor(
    readonly text: string,
    private readonly trie: TrieNode,
    private readonly table: WordTable,
  ) {
    // Reading backwards drops each token that leads into an unknown word.
    const startIndexes = [text.length];
    this.readReachableTokens()
      .reverse()
      .forEach(({ start, tokens }) => {
        const usableTokens = this.skipFillers(
          tokens.filter((token) => this.isUsable(token, start)),
        );
        if (usableTokens.length === 0) return;
        startIndexes.push(start);
        this.tokensByStart.set(start, usableTokens);
        if (usableTokens.some((token) => this.isPatternWord(token)))
          this.patternWordStarts.add(start);
      });
    this.startIndexes = startIndexes.reverse();
    const entries = this.findLongestEntries();
    this.currencyCount = new Set(entries.flatMap(({ currency }) => currency ?? [])).size;
    this.hasRemainderWord = entries.some(({ isRemainderWord }) => isRemainderWord === true);
  }

  /** False when the text is empty or holds an unknown word. */
  get isComplete(): boolean {
    return this.tokensByStart.has(0);
  }

  getTokens(start: number): readonly Token[] {
    return this.tokensByStart.get(start) ?? NO_TOKENS;
  }

  /** False when only number words start at `start`. */
  hasPatternWord(start: number): boolean {
    return this.patternWordStarts.has(start);
  }

  /** Tells whether a word or number may end at `index`: at a word boundary or before a suffix. */
  isBoundary(index: number): boolean {
    const { text } = this;
    return (
      this.table.isUnspaced === true ||
      index === text.length ||
      text.charCodeAt(index - 1) === SPACE ||
      NON_LETTER.test(text.slice(index - 1, index + 1)) ||
      this.getTokens(index).some((token) => token.entry.isSuffix)
    );
  }

  isPatternWord({ entry, end }: Token): boolean {
    return entry.elementIds.length > 0 && (entry.isPrefix || this.isBoundary(end));
  }

  private findLongestEntries(): LexiconEntry[] {
    const entries: LexiconEntry[] = [];
    let coveredEnd = 0;
    this.startIndexes.forEach((start) => {
      if (start < coveredEnd || (start > 0 && !this.isBoundary(start))) return;
      const tokens = this.getTokens(start).filter(({ end }) => this.isBoundary(end));
      coveredEnd = Math.max(coveredEnd, ...tokens.map(({ end }) => end));
      for (const { entry, end } of tokens) if (end === coveredEnd) entries.push(entry);
    });
    return entries;
  }

  private isUsable(token: Token, start: number): boolean {
    const { entry, end } = token;
    if (end < this.text.length && !this.tokensByStart.has(end)) return false;
    if (entry.isPrefix || this.isBoundary(end)) return true;
    // Only a number word ends inside a word, and not after taking letters from across a space.
    const hasForeignSpace = !entry.isMultiword && this.text.slice(start, end).includes(' ');
    return entry.numberWords.length > 0 && !hasForeignSpace;
  }

  /** Adds to `tokens` a copy of each that also covers the fillers after it. */
  private skipFillers(tokens: Token[]): Token[] {
    if (this.table.fillers === undefined) return tokens;
    const copies = tokens.flatMap(({ entry, end }) => {
      const fillers = this.getTokens(end).filter(
        (token) => token.entry.isFiller === true && this.isBoundary(token.end),
      );
      if (fillers.length === 0 || !this.isBoundary(end)) return [];
      return [{ entry, end: Math.max(...fillers.map((filler) => filler.end)) }];
    });
    return [...tokens, ...copies];
  }

  private readReachableTokens(): { start: number; tokens: Token[] }[] {
    const groups = [];
    const isReachable = new Uint8Array(this.text.length + 1);
    isReachable[0] = 1;
    for (let start = 0; start < this.text.length; start += 1) {
      if (isReachable[start] === 0) continue;
      const tokens: Token[] = [];
      this.readWords(start, tokens);
      this.readDigits(start, tokens);
      tokens.forEach(({ end }) => (isReachable[end] = 1));
      groups.push({ start, tokens });
    }
    return groups;
  }

  private skipSpace(index: number): number {
    return this.text.charCodeAt(index) === SPACE ? index + 1 : index;
  }

  private readWords(start: number, tokens: Token[]): void {
    let index = start;
    let node = this.trie.children?.get(this.text.charCodeAt(index));
    while (node !== undefined) {
      const { entry } = node;
      const hasHyphen = entry?.isPrefix === true && this.text[index + 1] === '-';
      index = this.skipSpace(index + 1);
      if (entry !== undefined) {
        tokens.push({
          entry: this.restrictSuffix(entry, start),
          end: hasHyphen ? index + 1 : index,
        });
      }
      node = node.children?.get(this.text.charCodeAt(index));
    }
  }

  /** A suffix that is spelled like a number word (-öt, öt) is that number after a separate word. */
  private restrictSuffix(entry: LexiconEntry, start: number): LexiconEntry {
    const isNumber = entry.isSuffix && entry.numberWords.some(({ role }) => role === 'cardinal');
    const isDetached =
      isNumber && this.text[start - 1] === ' ' && !NON_LETTER.test(this.text.charAt(start - 2));
    return isDetached ? { ...entry, elementIds: entry.wholeWordIds } : entry;
  }

  private readDigits(start: number, tokens: Token[]): void {
    const { text } = this;
    if (!/[\d.,٫]/.test(text.charAt(start))) return;
    const addToken = (numberWords: NumberWord[], end: number): void => {
      tokens.push({ entry: createEntry(numberWords), end: this.skipSpace(end) });
    };

    const number = readWrittenNumber(text, start, this.table.decimalSeparator);
    if (number === null || this.isDoubtfulGrouping(text.slice(start, number.end))) return;
    const word = createWrittenWord(number.digits);
    if (text[number.end] === '.') addToken([word, { ...word, role: 'ordinal' }], number.end + 1);
    else addToken([word], number.end);

    // Beside "^" or another slash, a slash is the division operator with its usual precedence.
    WRITTEN_FRACTION.lastIndex = start;
    const match = /[/^]/.test(text.charAt(start - 1)) ? null : WRITTEN_FRACTION.exec(text);
    if (match !== null && Number(match[1]) < Number(match[2])) {
      const fraction = createWrittenFraction(Number(match[1]), Number(match[2]));
      addToken([fraction], start + match[0].length);
    }
  }

  /** `25 300` may be two numbers, whereas `25 000`, `25 300 100` and `25 300,5` are one. */
  private isDoubtfulGrouping(source: string): boolean {
    return this.table.groupsWithSpaces !== true && /^\d+ [1-9]\d\d$/.test(source);
  }
}
