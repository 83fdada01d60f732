/** An exact value that is not reduced. `denominator` is positive. */
export interface Ratio {
  readonly numerator: bigint;
  readonly denominator: bigint;
}

export const ONE: Ratio = { numerator: 1n, denominator: 1n };

/** Parses an integer, a decimal such as `1.5`, or a fraction such as `-1/4`. */
export function parseRatio(text: string): Ratio {
  const [dividend = '', divisor = '1'] = text.split('/');
  const [integer = '', fraction = ''] = dividend.split('.');
  return {
    numerator: BigInt(integer + fraction),
    denominator: BigInt(divisor + '0'.repeat(fraction.length)),
  };
}

export function addRatios(left: Ratio, right: Ratio): Ratio {
  if (left.denominator === right.denominator) {
    return { numerator: left.numerator + right.numerator, denominator: left.denominator };
  }
  return {
    numerator: left.numerator * right.denominator + right.numerator * left.denominator,
    denominator: left.denominator * right.denominator,
  };
}

export function multiplyRatios(left: Ratio, right: Ratio): Ratio {
  return {
    numerator: left.numerator * right.numerator,
    denominator: left.denominator * right.denominator,
  };
}

export function isInteger({ numerator, denominator }: Ratio): boolean {
  return denominator === 1n || numerator % denominator === 0n;
}

/** Converts through strings, because Hermes 0.12 converts a large `bigint` wrongly. */
export function approximateRatio({ numerator, denominator }: Ratio): number {
  const size = Number(String(numerator));
  return denominator === 1n ? size : size / Number(String(denominator));
}

/** Returns the decimal digits of a non-negative `ratio`, or null when they do not terminate. */
export function formatDecimal({ numerator, denominator }: Ratio): string | null {
  if (denominator === 1n) return String(numerator);
  // A denominator of n digits holds fewer than 4n factors of 2 or 5.
  const fractionLength = 4 * String(denominator).length;
  const scaled = numerator * BigInt(`1${'0'.repeat(fractionLength)}`);
  if (scaled % denominator !== 0n) return null;
  const digits = String(scaled / denominator).padStart(fractionLength + 1, '0');
  const fraction = digits.slice(-fractionLength).replace(/0+$/, '');
  return digits.slice(0, -fractionLength) + (fraction === '' ? '' : `.${fraction}`);
}
