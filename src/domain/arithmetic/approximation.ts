// Rounds a formula: evaluates it in ball arithmetic, at a rising precision, until every value in
// the resulting ball rounds to the same digits.
import {
  addBalls,
  containsZero,
  convertToBall,
  createExactBall,
  divideBalls,
  getErrorOrder,
  getOrderOfMagnitude,
  multiplyBalls,
  negateBall,
  raiseBall,
  rescaleBall,
  type Ball,
} from './ball';
import { ArithmeticError } from './errors';
import {
  addIntegers,
  countDigits,
  getMagnitude,
  getPowerOfTen,
  isNegative,
  isOdd,
  subtractIntegers,
  type Integer,
} from './integer';
import { MAX_DIGIT_COUNT } from './rational';
import { isRational, type Formula, type PowerFormula, type Real } from './real';
import { computeRoot } from './root';
import { divideHalfEven, formatDecimal, type RoundedDecimal } from './rounding';

const GUARD_DIGIT_COUNT = 8;
const MIN_ZERO_TEST_PRECISION = 500;

/** One evaluation of the formula at a fixed precision. */
interface Pass {
  precision: number;
  balls: Map<Formula, Ball>;
  /** The most digits seen in an exact operand, or in the order of magnitude of a result. */
  maxScale: number;
}

/**
 * No precision proves that √2×√2−2 is zero. A ball that contains zero, or a rounding tie, is taken
 * to equal it once the precision is far beyond the scale of every number in the formula.
 */
function isAtPrecisionLimit(ball: Ball, { precision, maxScale }: Pass): boolean {
  return (
    precision >= MIN_ZERO_TEST_PRECISION + 2 * maxScale &&
    getErrorOrder(ball) <= -MIN_ZERO_TEST_PRECISION
  );
}

/** Lists `root` and its subformulas, each after its operands, without recursion. */
function listSubformulas(root: Formula): Formula[] {
  const formulas: Formula[] = [];
  const pendingValues: Real[] = [root];
  for (let value = pendingValues.pop(); value; value = pendingValues.pop()) {
    if (isRational(value)) continue;
    formulas.push(value);
    if (value.operator === 'power') pendingValues.push(value.base);
    else pendingValues.push(value.left, value.right);
  }
  return formulas.reverse();
}

function getOperandBall(operand: Real, pass: Pass): Ball {
  if (isRational(operand)) {
    const { numerator, denominator } = operand;
    pass.maxScale = Math.max(pass.maxScale, countDigits(numerator), countDigits(denominator));
    return convertToBall(operand, pass.precision);
  }
  const ball = pass.balls.get(operand);
  if (!ball) throw new Error('operand must be evaluated before the formula that uses it');
  return ball;
}

/** Computes `base`^(`exponent`/`index`) for a positive `base` and `exponent`. */
function raisePositiveBall(
  base: Ball,
  exponent: bigint,
  index: bigint,
  precision: number,
): Ball | null {
  if (index === 1n) return raiseBall(base, exponent, precision);
  const root = computeRoot(base, index, precision);
  if (!root || containsZero(root)) return null;
  if (exponent < index) return raiseBall(root, exponent, precision);
  // The base is often short, so its whole power is cheaper than the same power of the root.
  const wholePower = raiseBall(base, exponent / index, precision);
  const fractionalPower = raiseBall(root, exponent % index, precision);
  return wholePower && fractionalPower && multiplyBalls(wholePower, fractionalPower, precision);
}

function approximatePower({ base, exponent, index }: PowerFormula, pass: Pass): Ball | null {
  if (exponent === 0n) return createExactBall(1n);
  const baseBall = getOperandBall(base, pass);
  if (containsZero(baseBall)) {
    if (baseBall.radius !== 0n && !isAtPrecisionLimit(baseBall, pass)) return null;
    if (exponent < 0n) throw new ArithmeticError('divisionByZero');
    return createExactBall(0n);
  }
  const isBaseNegative = isNegative(baseBall.midpoint);
  if (isBaseNegative && !isOdd(index)) throw new ArithmeticError('notReal');

  const { precision } = pass;
  const magnitude = isBaseNegative ? negateBall(baseBall) : baseBall;
  let power = raisePositiveBall(magnitude, exponent < 0n ? -exponent : exponent, index, precision);
  if (!power || containsZero(power)) return null;
  if (exponent < 0n) power = divideBalls(createExactBall(1n), power, precision);
  return isBaseNegative && isOdd(exponent) ? negateBall(power) : power;
}

function approximateFormula(formula: Formula, pass: Pass): Ball | null {
  if (formula.operator === 'power') return approximatePower(formula, pass);
  const combineBalls = formula.operator === 'add' ? addBalls : multiplyBalls;
  const left = getOperandBall(formula.left, pass);
  return combineBalls(left, getOperandBall(formula.right, pass), pass.precision);
}

/** Encloses the last of `formulas`, or returns null if an operation needs more precision. */
function runPass(formulas: Formula[], pass: Pass): Ball | null {
  let ball: Ball | null = null;
  for (const formula of formulas) {
    ball = approximateFormula(formula, pass);
    if (!ball) return null;
    pass.balls.set(formula, ball);
    if (containsZero(ball)) continue;
    const minMagnitude = subtractIntegers(getMagnitude(ball.midpoint), ball.radius);
    const order = getOrderOfMagnitude(createExactBall(minMagnitude, ball.exponent));
    if (order > MAX_DIGIT_COUNT) throw new ArithmeticError('resultTooLarge');
    pass.maxScale = Math.max(pass.maxScale, Math.abs(order));
  }
  return ball;
}

/** Returns the rounded value times 10^`maxFraction`, or null if `ball` is too wide to decide it. */
function roundToFraction(ball: Ball, maxFraction: number, pass: Pass): Integer | null {
  if (getErrorOrder(ball) > -maxFraction) return null;
  const excessDigitCount = Math.min(Math.max(-ball.exponent - maxFraction, 0), pass.precision);
  const { midpoint, radius } = rescaleBall(ball, -maxFraction - excessDigitCount);
  const divisor = getPowerOfTen(excessDigitCount);
  const lower = divideHalfEven(subtractIntegers(midpoint, radius), divisor).quotient;
  const upper = divideHalfEven(addIntegers(midpoint, radius), divisor).quotient;
  if (subtractIntegers(upper, lower) === 0n) return lower;
  if (!isAtPrecisionLimit(ball, pass)) return null;
  return isOdd(lower) ? upper : lower;
}

/** Rounds the true value of `formula` half-even. The work limit ends an undecidable search. */
export function roundFormula(formula: Formula, maxFraction: number): RoundedDecimal {
  const formulas = listSubformulas(formula);
  let precision = Math.max(maxFraction, 20) + GUARD_DIGIT_COUNT;
  for (;;) {
    const pass: Pass = { precision, balls: new Map(), maxScale: 0 };
    const ball = runPass(formulas, pass);
    const significand = ball && roundToFraction(ball, maxFraction, pass);
    if (ball && significand !== null) {
      const isExact = ball.radius === 0n && (ball.exponent >= 0 || ball.midpoint === 0n);
      return { decimal: formatDecimal(significand, maxFraction), isApproximate: !isExact };
    }
    const missingDigitCount = ball ? getErrorOrder(ball) + maxFraction + GUARD_DIGIT_COUNT : 0;
    precision += Math.max(precision, missingDigitCount);
  }
}
