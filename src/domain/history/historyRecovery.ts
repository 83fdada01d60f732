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

/**
 * Returns the union of two lists that are both newest first, in linear time. For an id in both, the
 * record in `currentRecords` is kept.
 */
export function mergeHistory(
  otherRecords: readonly HistoryRecord[],
  currentRecords: readonly HistoryRecord[],
): readonly HistoryRecord[] {
  const currentIds = new Set(currentRecords.map(({ id }) => id));
  const missingRecords = otherRecords.filter(({ id }) => !currentIds.has(id));
  if (missingRecords.length === 0) return currentRecords;

  const mergedRecords: HistoryRecord[] = [];
  let missingIndex = 0;
  for (const currentRecord of currentRecords) {
    let missingRecord = missingRecords[missingIndex];
    while (missingRecord && missingRecord.createdAt > currentRecord.createdAt) {
      mergedRecords.push(missingRecord);
      missingIndex += 1;
      missingRecord = missingRecords[missingIndex];
    }
    mergedRecords.push(currentRecord);
  }
  return enforceHistoryLimits(mergedRecords.concat(missingRecords.slice(missingIndex)));
}
