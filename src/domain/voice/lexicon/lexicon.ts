import type { NumberWord } from '../numbers/numberWords';
import type { Forms } from '../wordTable';
import { foldLetters } from './foldText';
import { expandForms, listAlternatives } from './forms';

/** Every meaning of one folded spelling. */
export interface LexiconEntry {
  /** The pattern elements that accept this spelling. */
  readonly elementIds: number[];
  /** Those of `elementIds` that do not list it as a suffix. */
  readonly wholeWordIds: number[];
  readonly numberWords: NumberWord[];
  isPrefix: boolean;
  isSuffix: boolean;
  /** The table spells it with an inner space or hyphen. */
  isMultiword: boolean;
  isFiller?: boolean;
  isRemainderWord?: boolean;
  currency?: string;
}

export interface TrieNode {
  children?: Map<number, TrieNode>;
  entry?: LexiconEntry;
}

/** One space-separated part of a pattern, other than a slot. */
export interface PatternElement {
  readonly id: number;
  readonly isOptional: boolean;
}

// A hyphen marks an affix, except as a whole alternative, where it is the minus sign.
const MINUS_SIGN_ALTERNATIVE = /(?:^|[([|])-(?:$|[)\]|])/;

export function createEntry(numberWords: NumberWord[]): LexiconEntry {
  return {
    elementIds: [],
    wholeWordIds: [],
    numberWords,
    isPrefix: false,
    isSuffix: false,
    isMultiword: false,
  };
}

function addUnique(ids: number[], id: number): void {
  if (ids[ids.length - 1] !== id) ids.push(id);
}

/** A trie of folded spellings, stored without spaces. */
export class Lexicon {
  readonly root: TrieNode = {};
  private readonly elements = new Map<string, PatternElement>();

  constructor(private readonly keepsDiacritics: boolean) {}

  /** Adds each spelling of `forms`, and returns their entries. */
  addForms(forms: Forms | undefined): LexiconEntry[] {
    return listAlternatives(forms)
      .flatMap((source) => this.expandFolded(source))
      .flatMap((spelling) => this.addSpelling(spelling) ?? []);
  }

  addElement(source: string): PatternElement {
    const existingElement = this.elements.get(source);
    if (existingElement !== undefined) return existingElement;
    const id = this.elements.size;
    let isOptional = false;
    for (const spelling of this.expandFolded(source)) {
      const isMinusSign = spelling === '-' && MINUS_SIGN_ALTERNATIVE.test(source);
      const entry = isMinusSign ? this.addKey(spelling) : this.addSpelling(spelling);
      if (entry === null) {
        isOptional = true;
        continue;
      }
      addUnique(entry.elementIds, id);
      if (isMinusSign || !spelling.trim().startsWith('-')) addUnique(entry.wholeWordIds, id);
    }
    const element = { id, isOptional };
    this.elements.set(source, element);
    return element;
  }

  /** Folds once before expanding. One character is literal, since it may fold to a parenthesis. */
  private expandFolded(source: string): string[] {
    const folded = foldLetters(source, this.keepsDiacritics);
    return source.length === 1 ? [folded] : expandForms(folded);
  }

  /** Returns null for an empty spelling. */
  private addSpelling(spelling: string): LexiconEntry | null {
    const folded = spelling.trim();
    const key = folded.replace(/[ '.-]/g, '');
    if (key === '') return null;
    const entry = this.addKey(key);
    entry.isSuffix ||= folded.startsWith('-');
    entry.isPrefix ||= folded.endsWith('-');
    entry.isMultiword ||= /.[ '-]./.test(folded);
    return entry;
  }

  private addKey(key: string): LexiconEntry {
    let node = this.root;
    for (let index = 0; index < key.length; index += 1) {
      const code = key.charCodeAt(index);
      node.children ??= new Map();
      const child = node.children.get(code) ?? {};
      node.children.set(code, child);
      node = child;
    }
    node.entry ??= createEntry([]);
    return node.entry;
  }
}
