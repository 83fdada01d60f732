import type { TokenLattice } from '../lexicon/tokenize';
import { COSTS } from './candidates';
import type { PatternNode } from './patternTree';

export interface PhraseMatch {
  readonly formula: string;
  readonly end: number;
}

/** Matches the words of patterns against a transcript. */
export class PhraseMatcher {
  private readonly closingCosts = new Map<number, number>();
  private elementIds?: Set<number>;

  constructor(
    private readonly lattice: TokenLattice,
    closings: PatternNode,
  ) {
    this.closingCosts.set(lattice.text.length, 0);
    for (const start of [...lattice.startIndexes].reverse()) {
      for (const { end } of this.findPhrases(closings, start)) {
        const cost = this.getClosingCost(end) + COSTS.phrase;
        if (cost < this.getClosingCost(start)) this.closingCosts.set(start, cost);
      }
    }
  }

  /** Returns the cost of the closing phrases from `start` to the end, or Infinity for other text. */
  getClosingCost(start: number): number {
    return this.closingCosts.get(start) ?? Infinity;
  }

  /** Calls `visit` for each child of `node` whose element matches a word at `start`. */
  followWords(
    node: PatternNode,
    start: number,
    visit: (child: PatternNode, end: number) => void,
  ): void {
    if (node.nodesByElementId.size === 0) return;
    for (const { entry, end } of this.lattice.getTokens(start)) {
      for (const id of entry.elementIds) {
        const child = node.nodesByElementId.get(id);
        if (child !== undefined && (entry.isPrefix || this.lattice.isBoundary(end)))
          visit(child, end);
      }
    }
  }

  /** Returns the matches at `start` of a tree whose patterns have no slots. */
  findPhrases(node: PatternNode, start: number, matches: PhraseMatch[] = []): PhraseMatch[] {
    this.followWords(node, start, (child, end) => {
      for (const { formula } of child.patternEnds) matches.push({ formula, end });
      this.findPhrases(child, end, matches);
    });
    return matches;
  }

  /** False when `node` needs a next word that occurs nowhere in the transcript. */
  canContinue(node: PatternNode): boolean {
    if (node.patternEnds.length > 0 || node.slotEdges.length > 0) return true;
    this.elementIds ??= this.collectElementIds();
    for (const id of node.nodesByElementId.keys()) if (this.elementIds.has(id)) return true;
    return false;
  }

  private collectElementIds(): Set<number> {
    const elementIds = new Set<number>();
    for (const start of this.lattice.startIndexes) {
      for (const { entry } of this.lattice.getTokens(start)) {
        for (const id of entry.elementIds) elementIds.add(id);
      }
    }
    return elementIds;
  }
}
