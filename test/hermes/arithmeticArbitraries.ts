// Generators and conversions that check the Integer type against Node's unlimited BigInt.
import * as fc from 'fast-check';

import {
  formatMagnitude,
  isNegative,
  negateInteger,
  parseInteger,
  type Integer,
} from '../../src/domain/arithmetic/integer';
import { LIMB_BASE } from '../../src/domain/arithmetic/limbs';

export function toInteger(value: bigint): Integer {
  return value < 0n ? negateInteger(parseInteger(String(-value))) : parseInteger(String(value));
}

export function toBigInt(value: Integer): bigint {
  return BigInt(`${isNegative(value) ? '-' : ''}${formatMagnitude(value)}`);
}

// Extreme limbs provoke the carries, borrows and quotient corrections that random ones miss.
const limbs = fc.oneof(
  fc.constantFrom(0n, 1n, LIMB_BASE / 2n, LIMB_BASE - 1n),
  fc.bigInt({ min: 0n, max: LIMB_BASE - 1n }),
);

export function createNaturals(maxLimbCount: number, minLimbCount = 0): fc.Arbitrary<bigint> {
  return fc
    .array(limbs, { minLength: minLimbCount, maxLength: maxLimbCount, size: 'max' })
    .map((values) => values.reduce((total, limb) => total * LIMB_BASE + limb, 0n));
}

export const signedIntegers = fc
  .tuple(createNaturals(6), fc.constantFrom(1n, -1n))
  .map(([magnitude, sign]) => magnitude * sign);
