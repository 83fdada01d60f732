import { removeDuplicateIds } from '../entities';
import { enforceHistoryLimits } from './historyLimits';
import type { HistoryRecord } from './historyRecord';

function compareNewestFirst(first: HistoryRecord, second: HistoryRecord): number {
  if (first.createdAt === second.createdAt) return 0;
  return first.createdAt > second.createdAt ? -1 : 1;
}

function isSortedNewestFirst(records: readonly HistoryRecord[]): boolean {
  return records.every(
    ({ createdAt }, index) => createdAt >= (records[index + 1]?.createdAt ?? createdAt),
  );
}

/** Establishes unique ids, descending `createdAt` and the size limits. */
export function repairHistory(records: readonly HistoryRecord[]): readonly HistoryRecord[] {
  const uniqueRecords = removeDuplicateIds(records);
  if (!isSortedNewestFirst(uniqueRecords)) uniqueRecords.sort(compareNewestFirst);
  return enforceHistoryLimits(uniqueRecords);
}

/** Returns the union of both lists. For an id in both, the one in `currentRecords` is kept. */
export function mergeHistory(
  otherRecords: readonly HistoryRecord[],
  currentRecords: readonly HistoryRecord[],
): readonly HistoryRecord[] {
  return repairHistory(currentRecords.concat(otherRecords));
}
