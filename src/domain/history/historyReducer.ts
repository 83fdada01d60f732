import { countCodePoints, hasId, updateById } from '../entities';
import { enforceHistoryLimits } from './historyLimits';
import { isHistoryRecord, MAX_TAG_LENGTH, type HistoryRecord } from './historyRecord';
import { mergeHistory, repairHistory } from './historyRecovery';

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

  // Distinct timestamps determine the position of a restored record, so a tie advances by 1 ms.
  let { createdAt } = record;
  let index = records.findIndex((otherRecord) => otherRecord.createdAt <= createdAt);
  if (index === -1) index = records.length;
  while (records[index]?.createdAt === createdAt) {
    createdAt = new Date(Date.parse(createdAt) + 1).toISOString();
    if (records[index - 1]?.createdAt === createdAt) index -= 1;
  }

  const previousRecord = records[index];
  if (previousRecord && isSameCalculation(previousRecord, record)) return records;
  return enforceHistoryLimits(
    records.slice(0, index).concat({ ...record, createdAt }, records.slice(index)),
  );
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
      return mergeHistory(repairHistory(action.records), records);
    case 'setTag': {
      const tag = action.tag.trim();
      if (countCodePoints(tag) > MAX_TAG_LENGTH) return records;
      return updateById(records, action.id, { tag: tag || null });
    }
    case 'clear':
      return records.length === 0 ? records : [];
  }
}
