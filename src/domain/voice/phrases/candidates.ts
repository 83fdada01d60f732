import { UNDECIDED, createAtom } from './expression';
import type { Expression } from './expression';

/**
 * The reading with the lowest total cost wins: the fewest numbers, then the fewest phrases, then the
 * fewest implied parentheses.
 */
export const COSTS = {
  // "3 euros 49" and "3 con 5" yield to any reading as two operands.
  doubtfulDecimal: 200,
  number: 100,
  // A second number joined by a word that phrases use too. Cheaper than a second operand.
  linkedNumber: 70,
  // A phrase applied to the last result, other than a leading operator.
  continuation: 50,
  homophone: 30,
  // "mie 14" yields to a lead-in that ends with the same word.
  digitsAfterWords: 25,
  phrase: 10,
  improperFraction: 7,
  leadingOperator: 5,
  mixedNumber: 3,
  fraction: 2,
  scaledDecimal: 2,
  parenthesis: 1,
} as const;

export type CandidateKind = 'number' | 'money' | 'ordinal' | 'fraction' | 'percent' | 'compound';

/** One reading of the transcript up to index `end`. */
export interface Candidate<Kind extends string = CandidateKind> {
  readonly expression: Expression;
  readonly kind: Kind;
  readonly end: number;
  readonly cost: number;
}

const MAX_TIED_CANDIDATES = 4;
// Replaces further tied readings.
const AMBIGUOUS = createAtom(UNDECIDED);

/** Keeps the cheapest candidates for each end index and kind. */
export class CandidateSet<Kind extends string = CandidateKind> {
  private readonly candidatesByEnd = new Map<number, Candidate<Kind>[]>();

  /** Returns the stored candidate, or null when a cheaper or identical one exists. */
  add(candidate: Candidate<Kind>): Candidate<Kind> | null {
    const { kind, cost, end, expression } = candidate;
    const existing = this.candidatesByEnd.get(end);
    if (existing === undefined) {
      this.candidatesByEnd.set(end, [candidate]);
      return candidate;
    }
    const rivals = existing.filter((other) => other.kind === kind && other.cost <= cost);
    const isRedundant = rivals.some(
      (other) => other.cost < cost || other.expression.text === expression.text,
    );
    if (isRedundant || rivals.length > MAX_TIED_CANDIDATES) return null;
    const stored =
      rivals.length === MAX_TIED_CANDIDATES ? { ...candidate, expression: AMBIGUOUS } : candidate;
    const kept = existing.filter((other) => other.kind !== kind || other.cost === cost);
    this.candidatesByEnd.set(end, [...kept, stored]);
    return stored;
  }

  getEndingAt(end: number): readonly Candidate<Kind>[] {
    return this.candidatesByEnd.get(end) ?? [];
  }

  getAll(): Candidate<Kind>[] {
    const candidates: Candidate<Kind>[] = [];
    this.candidatesByEnd.forEach((group) => candidates.push(...group));
    return candidates;
  }
}
