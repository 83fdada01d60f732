import type { NumberWord } from '../numbers/numberWords';
import type { Forms } from '../wordTable';
import { foldLetters } from './foldText';
import { expandForms } from './forms';

/** Every meaning of one folded spelling. */
export interface LexiconEntry {
  /** The pattern elements that accept this spelling. */
  readonly elementIds: number[];
  readonly numberWords: NumberWord[];
  isPrefix: boolean;
  isSuffix: boolean;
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

/** A trie of folded spellings, stored without spaces. */
export class Lexicon {
  readonly root: TrieNode = {};
  private readonly elements = new Map<string, PatternElement>();

  constructor(private readonly keepsDiacritics: boolean) {}

  /** Adds each spelling of `forms`, and returns their entries. */
  addForms(forms: Forms | undefined): LexiconEntry[] {
    return this.addSpellings(expandForms(forms));
  }

  addElement(source: string): PatternElement {
    const existingElement = this.elements.get(source);
    if (existingElement !== undefined) return existingElement;
    const spellings = expandForms(source);
    const isOptional = spellings.some((spelling) => /^[ -]*$/.test(spelling) && source !== '-');
    const element = { id: this.elements.size, isOptional };
    for (const { elementIds } of this.addSpellings(spellings, source === '-')) {
      if (!elementIds.includes(element.id)) elementIds.push(element.id);
    }
    this.elements.set(source, element);
    return element;
  }

  private addSpellings(spellings: readonly string[], isMinusSign = false): LexiconEntry[] {
    if (isMinusSign) return [this.addKey('-')];
    return spellings.flatMap((spelling) => {
      const folded = foldLetters(spelling, this.keepsDiacritics).trim();
      const key = folded.replace(/[ '.-]/g, '');
      if (key === '') return [];
      const entry = this.addKey(key);
      entry.isSuffix ||= folded.startsWith('-');
      entry.isPrefix ||= folded.endsWith('-');
      return [entry];
    });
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
    node.entry ??= { elementIds: [], numberWords: [], isPrefix: false, isSuffix: false };
    return node.entry;
  }
}
