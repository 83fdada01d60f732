import type { HistoryRecord } from './historyRecord';

export const MAX_RECORD_COUNT = 10_000;
export const MAX_HISTORY_BYTES = 16 * 1024 * 1024;

/** Upper bound of the JSON keys, two UUIDs, two timestamps, the screen name and the tag. */
const MAX_METADATA_BYTES = 650;
/** The operators −, × and √ take up to 3 bytes in UTF-8; a result is ASCII. */
const MAX_BYTES_PER_EXPRESSION_CHARACTER = 3;

/**
 * Drops the oldest records beyond `MAX_RECORD_COUNT` and `MAX_HISTORY_BYTES`. Sizes are upper bounds
 * computed from string lengths, so that no record has to be serialized.
 */
export function enforceHistoryLimits(records: readonly HistoryRecord[]): readonly HistoryRecord[] {
  let byteCount = 0;
  const firstExcessIndex = records.findIndex(({ expression, result }, index) => {
    byteCount +=
      MAX_METADATA_BYTES + expression.length * MAX_BYTES_PER_EXPRESSION_CHARACTER + result.length;
    return index >= MAX_RECORD_COUNT || byteCount > MAX_HISTORY_BYTES;
  });
  return firstExcessIndex === -1 ? records : records.slice(0, firstExcessIndex);
}
