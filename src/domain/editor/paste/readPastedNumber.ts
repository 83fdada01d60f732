import { readWrittenNumber } from '../../numerals';
import type { DecimalSeparator } from '../../settings';

export interface PastedNumber {
  /** Canonical text that is safe as one operand. */
  readonly text: string;
  readonly end: number;
}

const E_NOTATION = /(\d+)(?:[.,٫](\d+))?[eE]([+-]?\d{1,5})(?!\d)/y;
// A typeset fraction, or a mixed number in either style. A plain "1/2" is a division.
const FRACTION = /(\d{1,3})⁄(\d{1,3})(?!\d)/y;
const MIXED_FRACTION = / +(\d{1,3})[⁄/](\d{1,3})(?![\d^/])/y;
// "12,-" and "500/-" mark a whole amount.
const WHOLE_AMOUNT_MARK = /[.,:/]-{1,2}(?! *[\d(.√])/y;
const MAX_EXPANDED_EXPONENT = 100;

function matchAt(pattern: RegExp, text: string, start: number): RegExpExecArray | null {
  pattern.lastIndex = start;
  return pattern.exec(text);
}

function formatScientific(integer: string, fraction: string, exponent: number): string {
  if (Math.abs(exponent) > MAX_EXPANDED_EXPONENT) {
    const significand = fraction === '' ? integer : `${integer}.${fraction}`;
    return `(${significand}×10^${String(exponent).replace('-', '−')})`;
  }
  const pointIndex = integer.length + exponent;
  const digits = (integer + fraction).padEnd(pointIndex, '0');
  if (pointIndex <= 0) return `0.${'0'.repeat(-pointIndex)}${digits}`;
  const shiftedInteger = digits.slice(0, pointIndex).replace(/^0+(?=\d)/, '');
  return pointIndex === digits.length
    ? shiftedInteger
    : `${shiftedInteger}.${digits.slice(pointIndex)}`;
}

function formatFraction(integer: string, numerator: number, denominator: number): string {
  const isShortDecimal = numerator < denominator && 1000 % denominator === 0;
  if (isShortDecimal) return integer + String(numerator / denominator).slice(1);
  return `(${integer === '0' ? '' : `${integer}+`}${numerator}÷${denominator})`;
}

/** Reads the written number at `start`, with its exponent, fraction or whole-amount mark. */
export function readPastedNumber(
  text: string,
  start: number,
  separator: DecimalSeparator,
): PastedNumber | null {
  const scientific = matchAt(E_NOTATION, text, start);
  if (scientific !== null) {
    const [source, integer = '', fraction = '', exponent] = scientific;
    return {
      text: formatScientific(integer, fraction, Number(exponent)),
      end: start + source.length,
    };
  }
  const fraction = matchAt(FRACTION, text, start);
  if (fraction !== null) {
    const [source, numerator, denominator] = fraction;
    return {
      text: formatFraction('0', Number(numerator), Number(denominator)),
      end: start + source.length,
    };
  }

  const number = readWrittenNumber(text, start, separator);
  if (number === null) return null;
  const { digits, end } = number;
  const canBeMixed = !digits.includes('.') && !/[/^]/.test(text.charAt(start - 1));
  const mixed = canBeMixed ? matchAt(MIXED_FRACTION, text, end) : null;
  if (mixed !== null && Number(mixed[1]) < Number(mixed[2])) {
    return {
      text: formatFraction(digits, Number(mixed[1]), Number(mixed[2])),
      end: end + mixed[0].length,
    };
  }
  return { text: digits, end: end + (matchAt(WHOLE_AMOUNT_MARK, text, end)?.[0].length ?? 0) };
}
