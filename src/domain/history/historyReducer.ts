import { countCodePoints, hasId, updateById } from '../entities';
import { enforceHistoryLimits } from './historyLimits';
import {
  getSortKey,
  isHistoryRecord,
  MAX_TAG_LENGTH,
  orderAfter,
  type HistoryRecord,
} from './historyRecord';
import { repairHistory } from './historyRecovery';

export type HistoryAction =
  | { type: 'add'; record: HistoryRecord }
  | { type: 'delete'; id: string }
  | { type: 'restore'; records: readonly HistoryRecord[] }
  | { type: 'setTag'; id: string; tag: string }
  | { type: 'clear' };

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
  const [newestRecord] = records;
  if (newestRecord && isSameCalculation(newestRecord, record)) return records;
  return enforceHistoryLimits([orderAfter(record, newestRecord)].concat(records));
}

/** Returns each missing record of `deletedRecords` to its position, in linear time. */
function restoreRecords(
  records: readonly HistoryRecord[],
  deletedRecords: readonly HistoryRecord[],
): readonly HistoryRecord[] {
  const existingIds = new Set(records.map(({ id }) => id));
  const missingRecords = repairHistory(deletedRecords).filter(({ id }) => !existingIds.has(id));
  if (missingRecords.length === 0) return records;

  const mergedRecords: HistoryRecord[] = [];
  let missingIndex = 0;
  for (const record of records) {
    let missingRecord = missingRecords[missingIndex];
    while (missingRecord && getSortKey(missingRecord) > getSortKey(record)) {
      mergedRecords.push(missingRecord);
      missingIndex += 1;
      missingRecord = missingRecords[missingIndex];
    }
    mergedRecords.push(record);
  }
  return enforceHistoryLimits(mergedRecords.concat(missingRecords.slice(missingIndex)));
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
      return restoreRecords(records, action.records);
    case 'setTag': {
      const tag = action.tag.trim();
      if (countCodePoints(tag) > MAX_TAG_LENGTH) return records;
      return updateById(records, action.id, { tag: tag || null });
    }
    case 'clear':
      return records.length === 0 ? records : [];
  }
}
