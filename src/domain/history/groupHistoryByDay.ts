import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';

import type { HistoryRecord } from './historyRecord';

type HistoryListItem =
  | { readonly type: 'day'; readonly key: string; readonly date: Date }
  | { readonly type: 'record'; readonly key: string; readonly record: HistoryRecord };

/**
 * Returns `records` with a heading wherever the local calendar day changes. A day can have several
 * headings, if the clock was set back.
 */
export function groupHistoryByDay(records: readonly HistoryRecord[]): HistoryListItem[] {
  const items: HistoryListItem[] = [];
  const headingCountsByDay = new Map<string, number>();
  let dayStart = '';
  let dayEnd = '';
  for (const record of records) {
    if (record.createdAt < dayStart || record.createdAt > dayEnd) {
      const date = startOfDay(record.createdAt);
      dayStart = date.toISOString();
      dayEnd = endOfDay(date).toISOString();
      const headingCount = (headingCountsByDay.get(dayStart) ?? 0) + 1;
      headingCountsByDay.set(dayStart, headingCount);
      items.push({ type: 'day', key: `${dayStart}/${headingCount}`, date });
    }
    items.push({ type: 'record', key: record.id, record });
  }
  return items;
}
