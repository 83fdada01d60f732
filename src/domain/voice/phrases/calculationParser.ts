import type { Grammar } from '../grammar';
import type { TokenLattice } from '../lexicon/tokenize';
import { COSTS, CandidateSet } from './candidates';
import type { Candidate } from './candidates';
import { LAST_RESULT, PRECEDENCE, UNDECIDED, closeChain, createAtom } from './expression';
import { OperandParser } from './operandParser';
import type { PatternMatch } from './operandParser';
import { PhraseMatcher } from './phraseMatcher';

type StateKind =
  // Nothing but lead-ins so far.
  | 'leadIn'
  // The last result, before anything is applied to it.
  | 'lastResult'
  // The last result, after a connector that may refer to it: "that".
  | 'namedResult'
  // The calculation ends with an operand.
  | 'open'
  // As `open`, but a following × or ÷ would be ambiguous: "subtract 5 from 3 times 4".
  | 'openSum'
  // The calculation ends with a command's verb.
  | 'closed'
  // A connector has been read, and more must follow.
  | 'connected';

type State = Candidate<StateKind>;

// "Subtract 3% discount from 200" is never the last result minus the discounted price.
const CONTINUATION_BY_PRICE = /^_[+−]\([\d.]+[+−][\d.]+%\)$/;
const LAST_RESULT_ATOM = createAtom(LAST_RESULT);
// A transcript of lead-ins and closings only ("grazie mille") is refused, unless it is one number.
const SMALL_TALK: Candidate<'reading'> = {
  expression: createAtom(UNDECIDED),
  kind: 'reading',
  end: 0,
  cost: COSTS.number + COSTS.phrase - 1,
};

function isLastResult({ kind }: State): boolean {
  return kind === 'lastResult' || kind === 'namedResult';
}

/** Parses a whole transcript from left to right: lead-ins, operators, commands and closings. */
class CalculationParser {
  private readonly matcher: PhraseMatcher;
  private readonly operands: OperandParser;
  private readonly states = new CandidateSet<StateKind>();

  constructor(
    private readonly lattice: TokenLattice,
    private readonly grammar: Grammar,
  ) {
    this.matcher = new PhraseMatcher(lattice, grammar.closings);
    this.operands = new OperandParser(lattice, grammar, this.matcher);
  }

  parse(): string[] {
    const { lattice, states } = this;
    const readings = new CandidateSet<'reading'>();
    this.addStart(0, 0);
    for (const index of lattice.startIndexes) {
      for (const state of states.getEndingAt(index)) {
        if (state.kind === 'leadIn') this.readFirstClause(state);
        else this.readNextClause(state);
        const cost = state.cost + this.matcher.getClosingCost(index);
        const isFinal =
          state.kind === 'open' || state.kind === 'openSum' || state.kind === 'closed';
        if (state.kind === 'leadIn' && cost < Infinity) readings.add(SMALL_TALK);
        if (isFinal && cost < Infinity) readings.add({ ...state, kind: 'reading', end: 0, cost });
      }
    }
    return this.operands.isExhausted
      ? []
      : readings.getAll().map(({ expression }) => expression.text);
  }

  private addStart(end: number, cost: number): void {
    this.states.add({ expression: LAST_RESULT_ATOM, kind: 'leadIn', end, cost });
    this.states.add({ expression: LAST_RESULT_ATOM, kind: 'lastResult', end, cost });
  }

  /** Drops a reading that the editor cannot continue with, such as `√_` or `(_+1)×2`. */
  private addState({ expression, end, cost }: Candidate<string>, kind: StateKind): void {
    const { text } = expression;
    if (text.includes(LAST_RESULT) && !/^_[+−×÷^]/.test(text)) return;
    if (CONTINUATION_BY_PRICE.test(text)) return;
    this.states.add({ expression, kind, end, cost });
  }

  private readonly addCommand = (match: PatternMatch): void => {
    const openKind = match.expression.precedence === PRECEDENCE.sum ? 'openSum' : 'open';
    this.addState(match, match.endsWithSlot ? openKind : 'closed');
  };

  private readFirstClause({ end: start, cost }: State): void {
    const { grammar, operands } = this;
    for (const { end } of this.matcher.findPhrases(grammar.leadIns, start)) {
      this.addStart(end, cost + COSTS.phrase);
    }
    for (const operand of operands.readOperands(start)) {
      if (operand.kind === 'ordinal') continue;
      this.addState({ ...operand, cost: cost + operand.cost }, 'open');
    }
    const partial = { slotValues: [], cost };
    operands.matchWords(grammar.commands, start, partial, this.addCommand);
    operands.matchSlots(grammar.commands, operands.readOperands(start), partial, this.addCommand);
  }

  private readNextClause(state: State): void {
    const { grammar, operands } = this;
    const { kind, end: start } = state;
    if (start === this.lattice.text.length) return;
    const isAtStart = isLastResult(state);
    const endsWithOperand = kind === 'open' || kind === 'openSum';
    const unit = closeChain(state.expression);

    for (const { end } of this.matcher.findPhrases(grammar.connectors, start)) {
      const cost = state.cost + COSTS.phrase;
      this.states.add({
        expression: unit,
        kind: isAtStart ? 'namedResult' : 'connected',
        end,
        cost,
      });
    }
    this.readOperator(state);

    const cost = state.cost + (isAtStart ? COSTS.continuation : 0);
    const calculation: Candidate = { expression: unit, kind: 'compound', end: start, cost };
    const step = { slotValues: [], implicitOperand: unit, cost };
    if (endsWithOperand) {
      // A step that starts with its operand would make two numbers adjacent.
      operands.matchWords(grammar.steps, start, step, this.addCommand);
    } else {
      operands.matchRest(grammar.steps, start, step, this.addCommand);
      const seeds = kind === 'lastResult' ? this.readPostfixTerms(calculation) : [calculation];
      for (const term of operands.extendOperands(seeds)) {
        if (term.end > start) this.addState(term, 'open');
      }
    }
    const leadingSlot = grammar.commands.slotEdges.find(({ type }) => type === 'expression');
    if (leadingSlot !== undefined && !isAtStart && this.matcher.canComplete(leadingSlot.node)) {
      const partial = { slotValues: [calculation], cost };
      operands.matchRest(leadingSlot.node, start, partial, this.addCommand);
    }
  }

  /** Reads the terms that can open a transcript: "squared", but no particle or adjacent number. */
  private readPostfixTerms(lastResult: Candidate): Candidate[] {
    const terms: Candidate[] = [];
    const edge = this.grammar.terms.slotEdges.find(({ type }) => type === 'operand');
    const partial = { slotValues: [lastResult], cost: lastResult.cost };
    if (edge !== undefined)
      this.operands.matchWords(edge.node, lastResult.end, partial, (term) => terms.push(term));
    return terms.filter(({ expression }) => expression.text !== LAST_RESULT);
  }

  private readOperator(state: State): void {
    this.operands.appendOperands(state, (result, operator, right) => {
      const isAdditive = operator === '+' || operator === '−';
      if (!isAdditive && state.kind === 'openSum') return;
      // In "100 plus 10 percent times 2" the product would detach the percentage from its base.
      const endsWithPercentage = isAdditive && right.kind === 'percent';
      // A leading minus ties with the negative sign, so that `chooseReading` compares both.
      const isPenalized = isLastResult(state) && operator !== '−';
      const cost = result.cost + (isPenalized ? COSTS.leadingOperator : 0);
      this.addState({ ...result, cost }, endsWithPercentage ? 'openSum' : 'open');
    });
  }
}

/** Returns the cheapest readings of the whole transcript. One may start with `LAST_RESULT`. */
export function parseCalculation(lattice: TokenLattice, grammar: Grammar): string[] {
  return new CalculationParser(lattice, grammar).parse();
}
