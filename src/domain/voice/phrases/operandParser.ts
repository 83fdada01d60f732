import type { Grammar } from '../grammar';
import type { TokenLattice } from '../lexicon/tokenize';
import { NumberReader } from '../numbers/numberReader';
import type { SlotType } from '../wordTable';
import { COSTS, CandidateSet } from './candidates';
import type { Candidate, CandidateKind } from './candidates';
import { PRECEDENCE, appendOperand, applyFormula, parenthesize } from './expression';
import type { Bindings, Expression, Operator } from './expression';
import type { PatternNode } from './patternTree';
import type { PhraseMatcher } from './phraseMatcher';

export interface PatternMatch extends Candidate {
  readonly endsWithSlot: boolean;
}

/** A pattern that is matched up to index `end`. */
export interface PartialMatch {
  readonly slotValues: readonly Candidate[];
  /** The value of `a` in a pattern that has no slot for it. */
  readonly implicitOperand?: Expression;
  readonly cost: number;
}

interface ChainRule {
  readonly operators: string;
  /** The operator that a list joiner stands for. */
  readonly listOperator?: Operator;
}

const ANY_OPERATOR: ChainRule = { operators: '+−×÷' };
const CHAIN_RULES: Readonly<Partial<Record<SlotType, ChainRule>>> = {
  expression: ANY_OPERATOR,
  sum: { operators: '+−', listOperator: '+' },
  product: { operators: '×÷', listOperator: '×' },
};
const EMPTY_MATCH: PartialMatch = { slotValues: [], cost: 0 };

// These bounds keep time linear in the transcript's length, and the call stack shallow.
const MAX_SLOT_OPERAND_COUNT = 20;
const MAX_RECURSIVE_TOKEN_COUNT = 48;
const BASE_STEP_BUDGET = 10_000;
const STEP_BUDGET_PER_CHARACTER = 10;

function isOperator(formula: string): formula is Operator {
  return formula === '+' || formula === '−' || formula === '×' || formula === '÷';
}

function fitsSlot({ kind }: Candidate, type: SlotType): boolean {
  if (type === 'number') return kind === 'number' || kind === 'money';
  if (type === 'amount') return kind !== 'ordinal' && kind !== 'fraction';
  return type === 'operand' || type in CHAIN_RULES ? kind !== 'ordinal' : kind === type;
}

function getResultKind(
  formula: string,
  result: Expression,
  firstValue: Candidate | undefined,
): CandidateKind {
  if (formula === 'a') return firstValue?.kind ?? 'compound';
  return result.precedence === PRECEDENCE.percent ? 'percent' : 'compound';
}

/** Tells whether the fraction `b` may be a share of `a`: "add a third to 90" can mean 120. */
function mayMeanShare(formula: string, { a, b }: Bindings): boolean {
  if (formula !== 'a+b' && formula !== 'a−b') return false;
  return /^\d{2,}$/.test(a?.text ?? '') && b?.precedence === PRECEDENCE.product;
}

/** Parses operands (numbers, groups and terms) and fills the slots of patterns with them. */
export class OperandParser {
  private readonly numbers: NumberReader;
  private readonly operandsByStart = new Map<number, Candidate[]>();
  private readonly primariesByStart = new Map<number, Candidate[]>();
  private remainingSteps: number;

  constructor(
    lattice: TokenLattice,
    private readonly grammar: Grammar,
    private readonly matcher: PhraseMatcher,
  ) {
    this.numbers = new NumberReader(lattice, grammar.table.numbers);
    this.remainingSteps = BASE_STEP_BUDGET + STEP_BUDGET_PER_CHARACTER * lattice.text.length;
    // An operand depends only on later ones, so filling the caches backwards avoids recursion.
    if (lattice.startIndexes.length > MAX_RECURSIVE_TOKEN_COUNT) {
      for (const start of [...lattice.startIndexes].reverse()) this.readOperands(start);
    }
  }

  /** True when a bound was reached, so that some readings are missing. */
  get isExhausted(): boolean {
    return this.remainingSteps < 0;
  }

  readOperands(start: number): Candidate[] {
    let operands = this.operandsByStart.get(start);
    if (operands === undefined) {
      operands = this.extendOperands(this.readPrimaries(start));
      this.operandsByStart.set(start, operands);
    }
    return operands;
  }

  /** Returns `seeds` and the terms that start with one of them, such as "{a} squared". */
  extendOperands(seeds: readonly Candidate[]): Candidate[] {
    if (seeds.length === 0) return [];
    const operands = new CandidateSet();
    const queue: Candidate[] = [];
    const addOperand = (candidate: Candidate): void => {
      const stored = operands.add(candidate);
      if (stored !== null) queue.push(stored);
    };
    seeds.forEach(addOperand);
    for (let operand = queue.shift(); operand !== undefined; operand = queue.shift()) {
      this.matchSlots(this.grammar.terms, [operand], EMPTY_MATCH, addOperand);
    }
    return operands.getAll();
  }

  /** Returns `left` extended by one operator and one operand. */
  appendOperands(
    left: Candidate<string>,
    onResult: (result: Candidate, operator: Operator, right: Candidate) => void,
    { operators, listOperator }: ChainRule = ANY_OPERATOR,
  ): void {
    const matches = this.matcher.findPhrases(this.grammar.operators, left.end);
    if (listOperator !== undefined) {
      for (const { end } of this.matcher.findPhrases(this.grammar.listJoiners, left.end)) {
        matches.push({ formula: listOperator, end });
      }
    }
    for (const { formula, end } of matches) {
      if (!isOperator(formula) || !operators.includes(formula)) continue;
      for (const right of this.readOperands(end)) {
        if (right.kind === 'ordinal' || !this.takeStep()) continue;
        const expression = appendOperand(left.expression, formula, right.expression);
        const addedCost = COSTS.phrase + expression.addedParenthesisCount * COSTS.parenthesis;
        const cost = left.cost + right.cost + addedCost;
        onResult({ expression, kind: 'compound', end: right.end, cost }, formula, right);
      }
    }
  }

  /** Matches the rest of the patterns below `node`, starting with a word at `start`. */
  matchWords(
    node: PatternNode,
    start: number,
    partial: PartialMatch,
    onMatch: (match: PatternMatch) => void,
  ): void {
    this.matcher.followWords(node, start, (child, end) =>
      this.matchRest(child, end, partial, onMatch),
    );
  }

  /** Matches the rest of the patterns below `node`, starting with a slot that opens with `heads`. */
  matchSlots(
    node: PatternNode,
    heads: readonly Candidate[],
    partial: PartialMatch,
    onMatch: (match: PatternMatch) => void,
  ): void {
    if (heads.length === 0) return;
    for (const { type, node: child } of node.slotEdges) {
      const fitting = heads.filter((head) => fitsSlot(head, type));
      if (fitting.length === 0 || !this.matcher.canComplete(child)) continue;
      const rule = CHAIN_RULES[type];
      const values =
        rule === undefined ? fitting : this.readChains(fitting, rule, MAX_SLOT_OPERAND_COUNT);
      for (const value of type === 'expression' ? [...fitting, ...values] : values) {
        const slotValues = [...partial.slotValues, value];
        const { implicitOperand } = partial;
        const cost = partial.cost + value.cost;
        this.matchRest(child, value.end, { slotValues, implicitOperand, cost }, onMatch);
      }
    }
  }

  /** Reports the patterns that end at `node`, then matches those below it from `start`. */
  matchRest(
    node: PatternNode,
    start: number,
    partial: PartialMatch,
    onMatch: (match: PatternMatch) => void,
  ): void {
    if (!this.takeStep()) return;
    for (const { formula, variables, endsWithSlot } of node.patternEnds) {
      const bindings: Record<string, Expression | undefined> = { a: partial.implicitOperand };
      variables.forEach((variable, index) => {
        bindings[variable] = partial.slotValues[index]?.expression;
      });
      const isFraction = partial.slotValues[variables.indexOf('b')]?.kind === 'fraction';
      if (isFraction && mayMeanShare(formula, bindings)) continue;
      const expression = applyFormula(formula, bindings);
      const cost =
        partial.cost + COSTS.phrase + expression.addedParenthesisCount * COSTS.parenthesis;
      const kind = getResultKind(formula, expression, partial.slotValues[0]);
      if (kind === 'percent' && partial.slotValues[0]?.kind === 'money') continue;
      onMatch({ expression, kind, end: start, cost, endsWithSlot });
    }
    this.matchWords(node, start, partial, onMatch);
    if (node.slotEdges.some((edge) => this.matcher.canComplete(edge.node))) {
      this.matchSlots(node, this.readOperands(start), partial, onMatch);
    }
  }

  private takeStep(): boolean {
    this.remainingSteps -= 1;
    return !this.isExhausted;
  }

  /** Returns the chains of 2 to `maxOperandCount` operands that start with one of `heads`. */
  private readChains(
    heads: readonly Candidate[],
    rule: ChainRule,
    maxOperandCount: number,
  ): Candidate[] {
    const chains = new CandidateSet();
    let frontier = heads;
    for (let count = 2; count <= maxOperandCount && frontier.length > 0; count += 1) {
      const nextFrontier: Candidate[] = [];
      const addChain = (chain: Candidate): void => {
        const stored = chains.add(chain);
        if (stored !== null) nextFrontier.push(stored);
      };
      for (const left of frontier) this.appendOperands(left, addChain, rule);
      frontier = nextFrontier;
    }
    return chains.getAll();
  }

  /** Reads the operands that do not start with another operand. */
  private readPrimaries(start: number): Candidate[] {
    const cachedPrimaries = this.isExhausted ? [] : this.primariesByStart.get(start);
    if (cachedPrimaries !== undefined) return cachedPrimaries;
    const primaries = this.numbers.read(start);
    this.matchWords(this.grammar.terms, start, EMPTY_MATCH, (term) => primaries.push(term));
    for (const { end } of this.matcher.findPhrases(this.grammar.openParentheses, start)) {
      this.readGroups(end, primaries);
    }
    for (const { end } of this.matcher.findPhrases(this.grammar.negativeSigns, start)) {
      for (const primary of this.readPrimaries(end)) {
        if (primary.kind === 'ordinal' || !this.takeStep()) continue;
        const expression = applyFormula('(−a)', { a: primary.expression });
        const cost = primary.cost + COSTS.phrase + expression.addedParenthesisCount;
        const kind = primary.kind === 'number' ? 'number' : 'compound';
        primaries.push({ expression, kind, end: primary.end, cost });
      }
    }
    this.primariesByStart.set(start, primaries);
    return primaries;
  }

  /** Reads a group's content from `start`. A group that is still open at the end is closed. */
  private readGroups(start: number, groups: Candidate[]): void {
    const heads = this.readOperands(start).filter(({ kind }) => kind !== 'ordinal');
    for (const content of [...heads, ...this.readChains(heads, ANY_OPERATOR, Infinity)]) {
      const ends = this.matcher
        .findPhrases(this.grammar.closeParentheses, content.end)
        .map(({ end }) => end);
      if (this.matcher.getClosingCost(content.end) < Infinity) ends.push(content.end);
      const isPercent = content.expression.precedence === PRECEDENCE.percent;
      for (const end of ends) {
        const expression = isPercent ? content.expression : parenthesize(content.expression);
        const kind = isPercent ? 'percent' : 'compound';
        groups.push({ expression, kind, end, cost: content.cost + COSTS.phrase });
      }
    }
  }
}
