import type { DecimalSeparator } from '../settings';
import type { DecimalValue } from './untouchedResult';

export interface NumberFormat {
  readonly decimalSeparator: DecimalSeparator;
  readonly grouping: boolean;
}

const GROUP_LENGTH = 3;

export function getDecimalMark(separator: DecimalSeparator): string {
  return separator === 'dot' ? '.' : ',';
}

function getGroupMark(separator: DecimalSeparator): string {
  return separator === 'dot' ? ',' : '.';
}

export function formatExpression(expression: string, separator: DecimalSeparator): string {
  return separator === 'dot' ? expression : expression.replace(/\./g, ',');
}

/** All digits with the chosen separator and an ASCII minus, without grouping or "≈". */
export function formatForClipboard(decimal: string, separator: DecimalSeparator): string {
  return decimal.replace('.', getDecimalMark(separator));
}

export function countDigits(decimal: string): number {
  return decimal.length - (decimal.startsWith('-') ? 1 : 0) - (decimal.includes('.') ? 1 : 0);
}

/** Groups `digits`, stopping after the first group that ends past `maxDigitCount`. */
function groupDigits(digits: string, groupMark: string, maxDigitCount: number): string {
  const firstGroupLength = digits.length % GROUP_LENGTH || GROUP_LENGTH;
  const groups = [digits.slice(0, firstGroupLength)];
  const endIndex = Math.min(digits.length, maxDigitCount + 1);
  for (let index = firstGroupLength; index < endIndex; index += GROUP_LENGTH) {
    groups.push(digits.slice(index, index + GROUP_LENGTH));
  }
  return groups.join(groupMark);
}

export function truncateText(text: string, maxLength: number): string {
  return text.length > maxLength ? `${text.slice(0, maxLength - 1)}…` : text;
}

/** Formats `value` for display. Text over `maxLength` keeps its leading digits and ends in "…". */
export function formatResult(
  value: DecimalValue,
  format: NumberFormat,
  maxLength = Infinity,
): string {
  const isNegative = value.decimal.startsWith('-');
  const [integerDigits = '', fractionDigits] = value.decimal.slice(isNegative ? 1 : 0).split('.');
  const prefix = (value.isApproximate ? '≈ ' : '') + (isNegative ? '−' : '');
  const integerPart = format.grouping
    ? groupDigits(integerDigits, getGroupMark(format.decimalSeparator), maxLength)
    : integerDigits;
  const fractionPart =
    fractionDigits === undefined ? '' : getDecimalMark(format.decimalSeparator) + fractionDigits;
  return truncateText(prefix + integerPart + fractionPart, maxLength);
}
