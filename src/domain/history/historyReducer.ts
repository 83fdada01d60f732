import { countCodePoints, hasId, updateById } from '../entities';
import { enforceHistoryLimits } from './historyLimits';
import { isHistoryRecord, MAX_TAG_LENGTH, type HistoryRecord } from './historyRecord';

export type HistoryAction =
  | { type: 'add'; record: HistoryRecord }
  | { type: 'delete'; id: string }
  | { type: 'restore'; records: readonly HistoryRecord[] }
  | { type: 'setTag'; id: string; tag: string }
  | { type: 'clear' };

/** Returns the index of the first record that is not newer than `createdAt`. */
function findInsertionIndex(records: readonly HistoryRecord[], createdAt: string): number {
  const index = records.findIndex((record) => record.createdAt <= createdAt);
  return index === -1 ? records.length : index;
}

function insertRecord(
  records: readonly HistoryRecord[],
  record: HistoryRecord,
): readonly HistoryRecord[] {
  const updatedRecords = records.slice();
  updatedRecords.splice(findInsertionIndex(records, record.createdAt), 0, record);
  return updatedRecords;
}

function isSameCalculation(first: HistoryRecord, second: HistoryRecord): boolean {
  return (
    first.screenId === second.screenId &&
    first.expression === second.expression &&
    first.result === second.result
  );
}

function addRecord(
  records: readonly HistoryRecord[],
  record: HistoryRecord,
): readonly HistoryRecord[] {
  if (!isHistoryRecord(record) || hasId(records, record.id)) return records;

  // Distinct timestamps determine the position of a restored record, so a tie advances by 1 ms.
  let { createdAt } = record;
  let index = findInsertionIndex(records, createdAt);
  let previousRecord = records[index];
  for (; records[index]?.createdAt === createdAt; index -= 1) {
    previousRecord = records[index];
    createdAt = new Date(Date.parse(createdAt) + 1).toISOString();
  }

  if (previousRecord && isSameCalculation(previousRecord, record)) return records;
  return enforceHistoryLimits(insertRecord(records, { ...record, createdAt }));
}

function restoreRecord(
  records: readonly HistoryRecord[],
  record: HistoryRecord,
): readonly HistoryRecord[] {
  return hasId(records, record.id) ? records : insertRecord(records, record);
}

export function reduceHistory(
  records: readonly HistoryRecord[],
  action: HistoryAction,
): readonly HistoryRecord[] {
  switch (action.type) {
    case 'add':
      return addRecord(records, action.record);
    case 'delete':
      return hasId(records, action.id) ? records.filter(({ id }) => id !== action.id) : records;
    case 'restore':
      return enforceHistoryLimits(action.records.reduce(restoreRecord, records));
    case 'setTag': {
      const tag = action.tag.trim();
      if (countCodePoints(tag) > MAX_TAG_LENGTH) return records;
      return updateById(records, action.id, { tag: tag || null });
    }
    case 'clear':
      return records.length === 0 ? records : [];
  }
}
