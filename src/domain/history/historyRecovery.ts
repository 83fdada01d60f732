import { removeDuplicateIds } from '../entities';
import { enforceHistoryLimits } from './historyLimits';
import { getSortKey, orderAfter, type HistoryRecord } from './historyRecord';

function compareNewestFirst(first: HistoryRecord, second: HistoryRecord): number {
  if (getSortKey(first) === getSortKey(second)) return 0;
  return getSortKey(first) > getSortKey(second) ? -1 : 1;
}

function isSortedNewestFirst(records: readonly HistoryRecord[]): boolean {
  return records.every(
    (record, index) => getSortKey(record) >= getSortKey(records[index + 1] ?? record),
  );
}

/** Establishes unique ids, descending sort keys and the size limits. */
export function repairHistory(records: readonly HistoryRecord[]): readonly HistoryRecord[] {
  const uniqueRecords = removeDuplicateIds(records);
  if (!isSortedNewestFirst(uniqueRecords)) uniqueRecords.sort(compareNewestFirst);
  return enforceHistoryLimits(uniqueRecords);
}

/** Puts the records that were saved while `storedRecords` could not be read in front of them. */
export function mergeHistory(
  storedRecords: readonly HistoryRecord[],
  currentRecords: readonly HistoryRecord[],
): readonly HistoryRecord[] {
  const newerRecords: HistoryRecord[] = [];
  for (const record of [...currentRecords].reverse()) {
    newerRecords.unshift(orderAfter(record, newerRecords[0] ?? storedRecords[0]));
  }
  return repairHistory(newerRecords.concat(storedRecords));
}
