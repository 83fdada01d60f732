import type { TokenLattice } from '../lexicon/tokenize';
import { COSTS } from '../phrases/candidates';
import type { Candidate } from '../phrases/candidates';
import { createAtom } from '../phrases/expression';
import type { CardinalReader } from './cardinalReader';

const SUBUNITS_PER_UNIT = 100n;
// "3 euros 5" can mean 3.05 or 3.50, so a single digit needs the subunit's name.
const MIN_UNNAMED_SUBUNITS = 10n;

/** Reads "3 dollars and 5 cents", "3 Euro 49" and "75 cents" from `start`, as decimals. */
export function readMoneyAmounts(
  lattice: TokenLattice,
  cardinals: CardinalReader,
  start: number,
): Candidate[] {
  const amounts: Candidate[] = [];
  const addAmount = (subunits: bigint, end: number, cost: number): void => {
    const fraction = String(subunits % SUBUNITS_PER_UNIT).padStart(2, '0');
    const expression = createAtom(`${subunits / SUBUNITS_PER_UNIT}.${fraction}`);
    if (lattice.isBoundary(end)) amounts.push({ expression, kind: 'money', end, cost });
  };
  const addSubunits = (units: bigint, subunitStart: number, unnamedCost: number): void => {
    for (const { value, end } of cardinals.readIntegers(subunitStart)) {
      if (value >= SUBUNITS_PER_UNIT) continue;
      const total = units * SUBUNITS_PER_UNIT + value;
      for (const name of cardinals.findWords(end, 'currencySubunit'))
        addAmount(total, name.end, COSTS.number);
      const isSecondAmount = lattice
        .getTokens(end)
        .some(({ entry }) => entry.currency !== undefined);
      if (value >= MIN_UNNAMED_SUBUNITS && !isSecondAmount)
        addAmount(total, end, COSTS.number + unnamedCost);
    }
  };

  for (const { value, end } of cardinals.readIntegers(start)) {
    for (const name of cardinals.findWords(end, 'currencySubunit'))
      addAmount(value, name.end, COSTS.number);
    for (const currency of lattice.getTokens(end)) {
      if (currency.entry.currency === undefined) continue;
      addSubunits(value, currency.end, COSTS.doubtfulDecimal);
      for (const joiner of cardinals.findWords(currency.end, 'mixedNumberJoiner'))
        addSubunits(value, joiner.end, COSTS.linkedNumber);
    }
  }
  return amounts;
}
