import { createRecord, createRecords } from '../../../test/storedStateFixtures';
import { groupHistoryByDay } from '.';

describe('groupHistoryByDay', () => {
  it('starts a group at each local midnight', () => {
    const records = [
      new Date(2026, 2, 30, 23, 59),
      new Date(2026, 2, 30),
      new Date(2026, 2, 29, 23, 59, 59, 999),
      new Date(2025, 2, 29, 12),
    ].map((date, index) => createRecord(index, { createdAt: date.toISOString() }));
    expect(groupHistoryByDay(records).map((item) => item.date ?? item.record)).toEqual([
      new Date(2026, 2, 30),
      records[0],
      records[1],
      new Date(2026, 2, 29),
      records[2],
      new Date(2025, 2, 29),
      records[3],
    ]);
  });

  it('starts a group for a later day that follows an earlier one', () => {
    const dates = [new Date(2026, 2, 1), new Date(2030, 0, 1)];
    const records = dates.map((date, index) =>
      createRecord(index, { createdAt: date.toISOString() }),
    );
    expect(groupHistoryByDay(records).flatMap((item) => item.date ?? [])).toEqual(dates);
  });

  it('gives every item a unique key, also when a day occurs twice', () => {
    const items = groupHistoryByDay([...createRecords(5000), createRecord(5000)]);
    expect(new Set(items.map(({ key }) => key)).size).toBe(items.length);
  });

  it('returns no heading for an empty history', () => {
    expect(groupHistoryByDay([])).toEqual([]);
  });
});
