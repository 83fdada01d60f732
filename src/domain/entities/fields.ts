import * as v from 'valibot';

/** The 100,000-digit limit of a result, with a margin for the sign and the fractional digits. */
const MAX_DECIMAL_LENGTH = 110_000;
const DECIMAL_PATTERN = /^-?\d+(?:\.\d+)?$/;
/** The format of `Date.toISOString`, in which string order equals chronological order. */
const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

export function isDecimal(value: unknown): value is string {
  return (
    typeof value === 'string' && value.length <= MAX_DECIMAL_LENGTH && DECIMAL_PATTERN.test(value)
  );
}

export function isTimestamp(value: unknown): value is string {
  return (
    typeof value === 'string' && TIMESTAMP_PATTERN.test(value) && !Number.isNaN(Date.parse(value))
  );
}

export const decimalSchema = v.custom<string>(isDecimal);
export const timestampSchema = v.custom<string>(isTimestamp);
export const integerSchema = v.pipe(v.number(), v.integer());
