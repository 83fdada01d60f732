import type { NumberTable } from '../wordTable';
import type { NumberWord } from './numberWords';
import { ONE, addRatios, approximateRatio, isInteger, multiplyRatios, parseRatio } from './ratio';
import type { Ratio } from './ratio';

/** A number is a stack of addends of falling size: 2000, 300, 20, 1. This is its last addend. */
export interface Addend {
  readonly previous: Addend | null;
  readonly value: Ratio;
  readonly size: number;
  /** The next addend must be below this: 100 after 300, and 0 after 7. */
  readonly limit: number;
  /** The scale word that produced this addend. */
  readonly scale?: NumberWord;
  /** Set when the addend is exactly one written number. */
  readonly digits?: string;
  readonly followsJoiner?: boolean;
}

export type Joiner = 'tensJoiner' | 'scaleJoiner' | undefined;

const DEFAULT_MINIMUM_FRACTIONAL_SCALE = 1e6;
const ONE_TENTH: Ratio = { numerator: 1n, denominator: 10n };

function getLimit({ size, digits }: NumberWord): number {
  if (digits !== undefined || size === 0) return 0;
  let limit = 1;
  while (size % (limit * 10) === 0) limit *= 10;
  return limit === 1 ? 0 : limit;
}

function isUnit(size: number): boolean {
  return size >= 1 && size <= 9 && Number.isInteger(size);
}

function canFollowTens(tens: Addend, word: NumberWord, table: NumberTable): boolean {
  if (tens.scale !== undefined) return true;
  if (tens.size === 10 && table.cardinals[10 + word.size] !== undefined) return false;
  return table.tensOrder !== 'unitsFirst' && table.tensOrder !== 'listed';
}

function joinUnitsFirst(units: Addend, tens: NumberWord, table: NumberTable): Addend | null {
  if (table.tensOrder !== 'unitsFirst' && table.tensOrder !== 'either') return null;
  if (!isUnit(units.size) || units.digits !== undefined) return null;
  if (tens.size < 20 || getLimit(tens) !== 10 || tens.size > 90) return null;
  const { previous } = units;
  if (previous !== null && previous.limit < 100) return null;
  const value = addRatios(units.value, tens.value);
  return { previous, value, size: units.size + tens.size, limit: 0 };
}

/** Returns the number `last` followed by `word`, or null when they are two separate numbers. */
export function appendCardinal(
  last: Addend | null,
  word: NumberWord,
  joiner: Joiner,
  table: NumberTable,
): Addend | null {
  const { value, size, digits } = word;
  if (last !== null) {
    if (size >= last.limit) {
      return joiner === 'tensJoiner' ? joinUnitsFirst(last, word, table) : null;
    }
    const isAfterTens = last.limit === 10;
    if (size < 1 || joiner === (isAfterTens ? 'scaleJoiner' : 'tensJoiner')) return null;
    if (isAfterTens && !canFollowTens(last, word, table)) return null;
  }
  const followsJoiner = joiner !== undefined;
  return { previous: last, value, size, limit: getLimit(word), digits, followsJoiner };
}

/** Returns the value of `addend`, which is 2000 for the 二 of 一万二 under `hasElidedScale`. */
function resolveElidedScale(addend: Addend, table: NumberTable): Ratio {
  const scale = addend.previous?.scale;
  if (table.hasElidedScale !== true || scale === undefined || scale.size < 100) return addend.value;
  if (addend.followsJoiner === true || !isUnit(addend.size)) return addend.value;
  return multiplyRatios(multiplyRatios(addend.value, scale.value), ONE_TENTH);
}

/** Returns the sum of the addends from `last` back to, but without, `base`. */
export function sumAddends(last: Addend, table: NumberTable, base: Addend | null = null): Ratio {
  if (last.previous === base) return last.value;
  let sum = resolveElidedScale(last, table);
  for (let addend = last.previous; addend !== base && addend !== null; addend = addend.previous) {
    sum = addRatios(sum, addend.value);
  }
  return sum;
}

/** Multiplies the trailing addends that are below `scale`, or an implied 1, by `scale`. */
export function appendScale(
  last: Addend | null,
  scale: NumberWord,
  joiner: Joiner,
  table: NumberTable,
): Addend | null {
  if (joiner === 'tensJoiner' && scale.size !== 10) return null;
  let base = last;
  if (joiner === undefined) {
    // Digits multiply a large scale whatever their size: "2500 thousand".
    if (base?.digits !== undefined && scale.size >= 1000) base = base.previous;
    while (base !== null && base.size < scale.size) base = base.previous;
  }
  const multiplier = last === null || base === last ? ONE : sumAddends(last, table, base);
  const value = multiplyRatios(multiplier, scale.value);
  const size = approximateRatio(value);
  if (base !== null && size >= base.limit) return null;
  const limit = isInteger(multiplier) ? scale.size : scale.size / 100;
  return { previous: base, value, size, limit, scale };
}

/** Appends `fraction` of 1, after which only a scale can follow. */
export function appendFraction(last: Addend | null, fraction: Ratio): Addend {
  return { previous: last, value: fraction, size: approximateRatio(fraction), limit: 0 };
}

/** Appends a spoken fraction, which after a large scale is a fraction of that scale. */
export function appendMixedFraction(last: Addend, fraction: Ratio, table: NumberTable): Addend {
  // A fused word such as مليونين (two million) has its scale as its limit.
  const scaleSize = last.scale?.size ?? last.limit;
  const minimumScale = table.minimumFractionalScale ?? DEFAULT_MINIMUM_FRACTIONAL_SCALE;
  // Tenths and hundredths are decimal digits: один миллион целых пять десятых.
  if (scaleSize < minimumScale || fraction.denominator >= 10n)
    return appendFraction(last, fraction);
  return appendFraction(last, multiplyRatios(fraction, parseRatio(String(scaleSize))));
}
