import type { DecimalSeparator } from '../settings';

export interface WrittenNumber {
  /** ASCII digits with an optional `.`; trailing zeros are kept. */
  readonly digits: string;
  /** Index after the number's last character. */
  readonly end: number;
}

const SPACE_GROUPED_NUMBER =
  /(?:[1-9]\d{0,2}(?: \d{3})+|[1-9]\d?(?: \d\d){1,8} \d{3})(?!\d)(?:[.,'٫٬]\d+)*/y;
const UNSPACED_NUMBER = /(?:\d+|[.,٫]\d+)(?:[.,'٫٬]\d+)*/y;
const GROUPED_INTEGER = /^(?:[1-9]\d{0,2}(?:_\d{3})+|[1-9]\d?(?:_\d\d)+_\d{3})$/;
const MARK = /\D/g;

function matchAt(pattern: RegExp, text: string, start: number): string | undefined {
  pattern.lastIndex = start;
  return pattern.exec(text)?.[0];
}

/** Returns the digits of `text`, or null unless it is grouped validly with one kind of mark. */
function removeGrouping(text: string): string | null {
  const marks = text.match(MARK);
  if (marks === null) return text;
  const isUniform = marks.every((mark) => mark === marks[0] && mark !== '٫');
  return isUniform && GROUPED_INTEGER.test(text.replace(MARK, '_')) ? text.replace(MARK, '') : null;
}

function hasDecimalMark(text: string, marks: string[], separator: DecimalSeparator): boolean {
  const lastMark = marks[marks.length - 1] ?? '';
  if (lastMark === '٫') return true;
  if (lastMark !== '.' && lastMark !== ',') return false;
  if (marks.length > 1) return marks.indexOf(lastMark) === marks.length - 1;
  const canBeGrouping = removeGrouping(text) !== null;
  return !canBeGrouping || lastMark === (separator === 'dot' ? '.' : ',');
}

function parseDigits(text: string, separator: DecimalSeparator): string | null {
  const marks = text.match(MARK);
  if (marks === null) return text;
  if (!hasDecimalMark(text, marks, separator)) return removeGrouping(text);
  const markIndex = text.search(/\D\d+$/);
  const integer = removeGrouping(text.slice(0, markIndex));
  return integer === null ? null : `${integer || '0'}.${text.slice(markIndex + 1)}`;
}

/**
 * Reads the number that starts at index `start` of `text`, which `normalizeNumerals` has produced.
 * The marks are read from the number's structure; `separator` decides only the ambiguous form
 * (`1,250`). Returns null when no number starts there or its grouping is invalid.
 */
export function readWrittenNumber(
  text: string,
  start: number,
  separator: DecimalSeparator,
): WrittenNumber | null {
  const match = matchAt(SPACE_GROUPED_NUMBER, text, start) ?? matchAt(UNSPACED_NUMBER, text, start);
  if (match === undefined) return null;
  const digits = parseDigits(match, separator);
  return digits === null ? null : { digits, end: start + match.length };
}
