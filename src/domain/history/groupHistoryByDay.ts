import { startOfDay } from 'date-fns/startOfDay';

import type { HistoryRecord } from './historyRecord';

export type HistoryListItem =
  | { readonly type: 'day'; readonly key: string; readonly date: Date }
  | { readonly type: 'record'; readonly key: string; readonly record: HistoryRecord };

/** Returns `records`, which must be newest first, with a heading before each local calendar day. */
export function groupHistoryByDay(records: readonly HistoryRecord[]): HistoryListItem[] {
  const items: HistoryListItem[] = [];
  let dayStartTimestamp: string | null = null;
  for (const record of records) {
    if (dayStartTimestamp === null || record.createdAt < dayStartTimestamp) {
      const date = startOfDay(record.createdAt);
      dayStartTimestamp = date.toISOString();
      items.push({ type: 'day', key: dayStartTimestamp, date });
    }
    items.push({ type: 'record', key: record.id, record });
  }
  return items;
}
