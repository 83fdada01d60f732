import { isCompleteExpression } from '../arithmetic';
import { containsDate, normalizeNumerals } from '../numerals';
import type { DecimalSeparator } from '../settings';
import { readPastedNumber } from './paste/readPastedNumber';
import { removeCurrencies } from './paste/removeCurrencies';

const MAX_PASTED_LENGTH = 50_000;
const SYMBOLS: Readonly<Record<string, string>> = {
  '+': '+',
  '-': '−',
  '*': '×',
  x: '×',
  X: '×',
  '/': '÷',
  '^': '^',
  '√': '√',
  '%': '%',
  '(': '(',
  ')': ')',
};
const ROOT_INDEXES: Readonly<Record<string, string>> = { '∛': '3', '∜': '4' };
const LINE_OR_CELL_BREAK = /[\t-\r\u0085\u2028\u2029]/;

// Text that would parse as arithmetic but is something else.
const NON_ARITHMETIC_PATTERNS = [
  // A date with a two-digit year.
  /^(?:[0-2]?\d|3[01])([-/])(?:[0-2]?\d|3[01])\1\d\d$/,
  // A date, telephone number or reference with a leading zero: 01/2027, 030-1234567.
  /(?:^|[^\d.,'٫٬ ])0\d+[-/]\d|\d[-/]0\d/,
  // A North American telephone number.
  /^(?:\+?1[ -])?(?:\(\d{3}\) ?|\d{3}-)\d{3}-\d{4}$/,
  // A hexadecimal literal.
  /^0[xX]\d/,
];

/** Removes the quotation marks, "≈", "=" and final full stop around the expression. */
function removeFraming(text: string): string {
  const unquoted = /^["“][^]*["”]$/.test(text) ? text.slice(1, -1).trim() : text;
  return unquoted.replace(/^[≈=]/, '').replace(/[=.]$/, '').trim();
}

/** Rewrites the negative amounts of accounting, "(1,250.50)" and "1.250,50-", with a leading minus. */
function convertAccountingSign(text: string, hasCurrency: boolean): string {
  const amount = /^\(([\d.,' ]+)\)$/.exec(text)?.[1] ?? /^([\d.,' ]+)-$/.exec(text)?.[1];
  if (amount === undefined || (text.endsWith('-') && !/\d$/.test(amount))) return text;
  return hasCurrency || /[.,]\d\d$|\d[.,' ]\d{3}(?!\d)/.test(amount.trim()) ? `-${amount}` : text;
}

function convertToCanonical(text: string, separator: DecimalSeparator): string | null {
  const parts: string[] = [];
  let followsNumber = false;
  for (let index = 0; index < text.length; index += 1) {
    const character = text.charAt(index);
    if (character === ' ') continue;
    const followsOperand = followsNumber || /[)%]/.test(parts[parts.length - 1] ?? '');
    const symbol = SYMBOLS[character];
    const rootIndex = ROOT_INDEXES[character];
    if (LINE_OR_CELL_BREAK.test(character)) {
      // Only an unfinished expression may continue on the next line.
      if (followsOperand) return null;
    } else if (symbol !== undefined || rootIndex !== undefined) {
      parts.push(symbol ?? `${followsOperand ? '×' : ''}${rootIndex}√`);
      followsNumber = false;
    } else {
      const number = followsNumber ? null : readPastedNumber(text, index, separator);
      if (number === null) return null;
      parts.push(number.text);
      followsNumber = true;
      index = number.end - 1;
    }
  }
  return parts.join('');
}

/**
 * Returns the canonical text of a pasted number or expression, or null when `text` is anything else.
 * `decimalSeparator` decides only the ambiguous form `1,250`.
 */
export function normalizePastedText(
  text: string,
  decimalSeparator: DecimalSeparator,
): string | null {
  if (text.length > MAX_PASTED_LENGTH) return null;
  const framed = normalizeNumerals(text).trim();
  const withoutCurrencies = removeCurrencies(framed);
  const source = removeFraming(withoutCurrencies.trim()).replace(/\*\*/g, '^');
  if (containsDate(source) || NON_ARITHMETIC_PATTERNS.some((pattern) => pattern.test(source)))
    return null;
  const signed = convertAccountingSign(source, withoutCurrencies !== framed);
  const expression = convertToCanonical(signed, decimalSeparator)?.replace(/^\+/, '');
  return expression !== undefined && isCompleteExpression(expression) ? expression : null;
}
