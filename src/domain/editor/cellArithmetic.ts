import { evaluateExpression, type Evaluation } from '../arithmetic';
import { convertDecimalToExpression } from './editText';

/** A value that does not end by this many fractional digits is rounded before it is added. */
export const MEMORY_FRACTION_DIGITS = 50;

/** Adds `operand` to `cellValue` or subtracts it; both are decimals such as "-1250.5". */
export function calculateCellValue(
  cellValue: string,
  operator: '+' | '−',
  operand: string,
): Evaluation {
  const expression =
    convertDecimalToExpression(cellValue) + operator + convertDecimalToExpression(operand);
  return evaluateExpression(expression, MEMORY_FRACTION_DIGITS);
}
