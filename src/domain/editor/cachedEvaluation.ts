import { evaluateExpression, evaluateWithinFrameBudget, type Evaluation } from '../arithmetic';

interface CacheEntry {
  readonly expression: string;
  readonly maxFraction: number;
  readonly evaluation: Evaluation;
}

// The live result, "=" and the full-result view evaluate the same expression in turn.
let latestEntry: CacheEntry | null = null;

function findCachedEvaluation(expression: string, maxFraction: number): Evaluation | null {
  return latestEntry?.expression === expression && latestEntry.maxFraction === maxFraction
    ? latestEntry.evaluation
    : null;
}

export function getEvaluation(expression: string, maxFraction: number): Evaluation {
  const evaluation =
    findCachedEvaluation(expression, maxFraction) ?? evaluateExpression(expression, maxFraction);
  latestEntry = { expression, maxFraction, evaluation };
  return evaluation;
}

/** Returns null when the evaluation is not cached and needs more work than fits in a frame. */
export function getImmediateEvaluation(expression: string, maxFraction: number): Evaluation | null {
  return (
    findCachedEvaluation(expression, maxFraction) ??
    evaluateWithinFrameBudget(expression, maxFraction)
  );
}
