import * as fc from 'fast-check';

import { callOnHermes, runMainOnHermes } from '../../scripts/hermes/runOnHermes';
import { createNaturals } from './arithmeticArbitraries';
import { ARITHMETIC_CASES, describeEvaluation } from './arithmeticCases';

const MODULE_PATH = require.resolve('../../src/domain/arithmetic');

async function evaluateOnHermes(argumentLists) {
  const evaluations = await callOnHermes(MODULE_PATH, 'evaluateExpression', argumentLists);
  return evaluations.map(describeEvaluation);
}

/** Expects each [expression, BigInt] pair to agree, and reports only the start of a mismatch. */
async function expectIntegerResults(cases) {
  const outcomes = await evaluateOnHermes(cases.map(([expression]) => [expression, 0]));
  const mismatches = cases.filter(([, expected], index) => outcomes[index] !== String(expected));
  expect(mismatches.map(([expression]) => expression.slice(0, 80))).toEqual([]);
}

describe('evaluateExpression on Hermes', () => {
  it('runs on an engine whose BigInt cannot hold 20,000 digits', async () => {
    await expect(runMainOnHermes('const main = () => String(1n << 65535n);')).rejects.toThrow(
      'RangeError',
    );
  });

  it('gives the expected outcome of every case', async () => {
    const cases = Object.values(ARITHMETIC_CASES).flat();
    const outcomes = await evaluateOnHermes(
      cases.map(([expression, , maxFraction = 20]) => [expression, maxFraction]),
    );
    expect(cases.map(([expression], index) => [expression, outcomes[index]])).toEqual(
      cases.map(([expression, expected]) => [expression, expected]),
    );
  });

  it('computes powers on both sides of the BigInt limit, up to 100,000 digits', async () => {
    const exponents = [996n, 997n, 65_535n, 65_536n, 65_537n, 332_192n];
    await expectIntegerResults([
      ...exponents.map((exponent) => [`2^${exponent}`, 2n ** exponent]),
      ['(−7)^118001', (-7n) ** 118_001n],
    ]);
  });

  it('refuses the first power of two with 100,001 digits', async () => {
    expect(await evaluateOnHermes([['2^332193', 0]])).toEqual(['resultTooLarge']);
  });

  it("agrees with Node's BigInt on operands on both sides of the limit", async () => {
    const operands = createNaturals(100, 30).map((value) => value + 1n);
    const pairs = fc.sample(fc.tuple(operands, operands), { seed: 1, numRuns: 10 });
    await expectIntegerResults(
      pairs.flatMap(([left, right]) => [
        [`${left}+${right}`, left + right],
        [`${left}−${right}`, left - right],
        [`${left}×${right}`, left * right],
        [`${left * right}÷${right}`, left],
      ]),
    );
  });

  it('finds exact roots of numbers beyond the limit', async () => {
    await expectIntegerResults([
      ['√(3^200000)', 3n ** 100_000n],
      ['7√(11^70000)', 11n ** 10_000n],
      ['1000√(12345^20000)', 12_345n ** 20n],
    ]);
  });

  it('rounds a square root of 100,000 digits correctly', async () => {
    const [outcome] = await evaluateOnHermes([['√3×10^99999', 0]]);
    const twiceRoot = 2n * BigInt(outcome.replace('≈', ''));
    const scaledRadicand = 12n * 10n ** 199_998n;
    expect((twiceRoot - 1n) ** 2n < scaledRadicand).toBe(true);
    expect((twiceRoot + 1n) ** 2n > scaledRadicand).toBe(true);
  });
});
