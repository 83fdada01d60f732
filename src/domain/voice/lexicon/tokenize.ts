import { readWrittenNumber } from '../../numerals';
import { createWrittenWord, createWrittenFraction } from '../numbers/numberWords';
import type { NumberWord } from '../numbers/numberWords';
import type { WordTable } from '../wordTable';
import { NON_LETTERS } from './foldText';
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
  /** The indexes at which a token can start, ascending. The last may be the text's length. */
  readonly startIndexes: number[] = [];
  private readonly tokensByStart: (Token[] | undefined)[];

  constructor(
    readonly text: string,
    private readonly trie: TrieNode,
    private readonly table: WordTable,
  ) {
    this.tokensByStart = new Array<Token[] | undefined>(text.length + 1).fill(undefined);
    this.tokensByStart[0] = [];
    this.tokensByStart.forEach((tokens, start) => {
      if (tokens === undefined) return;
      this.startIndexes.push(start);
      this.readWords(start, tokens);
      this.readDigits(start, tokens);
      for (const { end } of tokens) this.tokensByStart[end] ??= [];
    });
  }

  /** False when the text holds an unknown word. */
  get isComplete(): boolean {
    return this.tokensByStart[this.text.length] !== undefined;
  }

  getTokens(start: number): readonly Token[] {
    return this.tokensByStart[start] ?? NO_TOKENS;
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
      if (entry !== undefined) tokens.push({ entry, end: hasHyphen ? index + 1 : index });
      node = node.children?.get(this.text.charCodeAt(index));
    }
  }

  private readDigits(start: number, tokens: Token[]): void {
    const { text } = this;
    if (!/[\d.,٫]/.test(text.charAt(start))) return;
    const addToken = (numberWords: NumberWord[], end: number): void => {
      const entry = { elementIds: [], numberWords, isPrefix: false, isSuffix: false };
      tokens.push({ entry, end: this.skipSpace(end) });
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

  /** Locales with a decimal dot do not group with spaces, so there `25 300` is two numbers. */
  private isDoubtfulGrouping(source: string): boolean {
    return this.table.decimalSeparator === 'dot' && source.includes(' ') && !source.includes(' 0');
  }
}
