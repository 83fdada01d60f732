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
  private readonly completableNodes = new Map<PatternNode, boolean>();
  private readonly elementIds = new Set<number>();

  constructor(
    private readonly lattice: TokenLattice,
    closings: PatternNode,
  ) {
    this.closingCosts.set(lattice.text.length, 0);
    const starts = lattice.startIndexes.filter((start) => lattice.hasPatternWord(start));
    for (const start of starts.reverse()) {
      for (const { entry } of lattice.getTokens(start)) {
        entry.elementIds.forEach((id) => this.elementIds.add(id));
      }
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
    if (node.nodesByElementId.size === 0 || !this.lattice.hasPatternWord(start)) return;
    this.lattice.getTokens(start).forEach((token) => {
      token.entry.elementIds.forEach((id) => {
        const child = node.nodesByElementId.get(id);
        if (child !== undefined && this.lattice.isPatternWord(token)) visit(child, token.end);
      });
    });
  }

  /** Returns the matches at `start` of a tree whose patterns have no slots. */
  findPhrases(node: PatternNode, start: number, matches: PhraseMatch[] = []): PhraseMatch[] {
    this.followWords(node, start, (child, end) => {
      for (const { formula } of child.patternEnds) matches.push({ formula, end });
      this.findPhrases(child, end, matches);
    });
    return matches;
  }

  /** False when every pattern below `node` needs a word that occurs nowhere in the transcript. */
  canComplete(node: PatternNode): boolean {
    if (node.patternEnds.length > 0) return true;
    let isCompletable = this.completableNodes.get(node);
    if (isCompletable === undefined) {
      isCompletable = this.hasCompletableChild(node);
      this.completableNodes.set(node, isCompletable);
    }
    return isCompletable;
  }

  private hasCompletableChild({ nodesByElementId, slotEdges }: PatternNode): boolean {
    const ids =
      nodesByElementId.size < this.elementIds.size ? nodesByElementId.keys() : this.elementIds;
    for (const id of ids) {
      const child = nodesByElementId.get(id);
      if (child !== undefined && this.elementIds.has(id) && this.canComplete(child)) return true;
    }
    return slotEdges.some((edge) => this.canComplete(edge.node));
  }
}
