import {
  createRecord,
  createRecords,
  LONG_DECIMAL,
  TIMESTAMP,
} from '../../../test/storedStateFixtures';
import { isHistoryRecord, MAX_RECORD_COUNT, reduceHistory, repairHistory } from '.';
import { MAX_HISTORY_BYTES } from './historyLimits';

function addRecords(records, ...addedRecords) {
  return addedRecords.reduce(
    (state, record) => reduceHistory(state, { type: 'add', record }),
    records,
  );
}

function deleteRecords(records, deletedRecords) {
  return deletedRecords.reduce(
    (state, { id }) => reduceHistory(state, { type: 'delete', id }),
    records,
  );
}

function getIds(records) {
  return records.map(({ id }) => id);
}

describe('adding a record', () => {
  const calculation = { expression: '1+1', result: '2' };

  it('puts the newest record first', () => {
    expect(addRecords(createRecords(2), createRecord(2))).toEqual(createRecords(3));
  });

  it('ignores an identical consecutive record on the same screen', () => {
    const records = createRecords(1, calculation);
    expect(addRecords(records, createRecord(1, calculation))).toBe(records);
  });

  it.each([{ screenId: 'screen-2' }, { expression: '2×1' }, { result: '2.1' }])(
    'keeps a consecutive record that differs in %j',
    (difference) => {
      const record = createRecord(1, { ...calculation, ...difference });
      expect(addRecords(createRecords(1, calculation), record)).toHaveLength(2);
    },
  );

  it('keeps a repeated calculation that is not consecutive', () => {
    const records = [createRecord(0, calculation), createRecord(1), createRecord(2, calculation)];
    expect(addRecords([], ...records)).toHaveLength(3);
  });

  it('orders records of the same millisecond by insertion', () => {
    const records = createRecords(3, { createdAt: TIMESTAMP });
    expect(getIds(addRecords([], ...[...records].reverse()))).toEqual(getIds(records));
  });

  it('drops the oldest record at 10,000', () => {
    const records = addRecords(createRecords(MAX_RECORD_COUNT), createRecord(MAX_RECORD_COUNT));
    expect(records).toEqual(createRecords(MAX_RECORD_COUNT + 1).slice(0, -1));
  });

  it('drops the oldest records at 16 MB', () => {
    const allRecords = createRecords(200, { result: LONG_DECIMAL });
    const records = addRecords([], ...[...allRecords].reverse());
    const byteCount = Buffer.byteLength(JSON.stringify(records));
    expect(byteCount).toBeLessThanOrEqual(MAX_HISTORY_BYTES);
    expect(byteCount).toBeGreaterThan(MAX_HISTORY_BYTES * 0.98);
    expect(getIds(records)).toEqual(getIds(allRecords).slice(0, records.length));
  });
});

describe('after the clock was set back', () => {
  it('puts a new record first, with the time of the clock', () => {
    expect(addRecords(createRecords(2), createRecord(-1))[0]).toMatchObject(createRecord(-1));
  });

  it('drops the oldest record of a full history, not the new one', () => {
    const records = addRecords(createRecords(MAX_RECORD_COUNT), createRecord(-1));
    expect([records[0].id, records.at(-1).id]).toEqual(['record--1', 'record-1']);
  });

  it('keeps a calculation that equals only an older record', () => {
    const calculation = { expression: '1+1', result: '2' };
    const records = [createRecord(2), createRecord(0, calculation)];
    expect(addRecords(records, createRecord(1, calculation))).toHaveLength(3);
  });

  it('restores deleted records to their positions', () => {
    const records = addRecords(createRecords(2), createRecord(-1), createRecord(-2));
    const deletedRecords = [records[2], records[0]];
    const state = deleteRecords(records, deletedRecords);
    expect(reduceHistory(state, { type: 'restore', records: deletedRecords })).toEqual(records);
  });
});

describe('restoring records', () => {
  it('returns several records to their positions with their tags after an addition', () => {
    const records = createRecords(5, { tag: 'Invoice' });
    const deletedRecords = [records[4], records[0], records[2]];
    const state = addRecords(deleteRecords(records, deletedRecords), createRecord(5));
    expect(reduceHistory(state, { type: 'restore', records: deletedRecords })).toEqual([
      createRecord(5),
      ...records,
    ]);
  });

  it('restores the order of records that were added in the same millisecond', () => {
    const records = addRecords([], ...createRecords(4, { createdAt: TIMESTAMP }));
    const deletedRecords = [records[2], records[1]];
    const state = deleteRecords(records, deletedRecords);
    expect(reduceHistory(state, { type: 'restore', records: deletedRecords })).toEqual(records);
  });
});

describe('reduceHistory', () => {
  const records = createRecords(2, { tag: 'Old' });

  it.each([
    [' Invoice 12 ', 'Invoice 12'],
    ['💶'.repeat(60), '💶'.repeat(60)],
    [' ', null],
  ])('stores the tag "%s" as %p', (tag, expectedTag) => {
    const taggedRecords = reduceHistory(records, { type: 'setTag', id: 'record-0', tag });
    expect(taggedRecords.map((record) => record.tag)).toEqual(['Old', expectedTag]);
  });

  it('clears every record', () => {
    expect(reduceHistory(records, { type: 'clear' })).toEqual([]);
  });

  it.each([
    ['a duplicate id', records, { type: 'add', record: createRecord(5, { id: 'record-0' }) }],
    ['an invalid record', records, { type: 'add', record: createRecord(5, { result: 'NaN' }) }],
    ['the deletion of an unknown record', records, { type: 'delete', id: 'unknown' }],
    ['the restoration of existing records', records, { type: 'restore', records }],
    ['a tag of 61 characters', records, { type: 'setTag', id: 'record-0', tag: 'x'.repeat(61) }],
    ['an unchanged tag', records, { type: 'setTag', id: 'record-0', tag: 'Old' }],
    ['clearing an empty history', [], { type: 'clear' }],
  ])('returns the same state for %s', (_, state, action) => {
    expect(reduceHistory(state, action)).toBe(state);
  });
});

describe('repairHistory', () => {
  it('sorts newest first and removes duplicate ids', () => {
    expect(repairHistory([0, 2, 1, 2].map((index) => createRecord(index)))).toEqual(
      createRecords(3),
    );
  });
});

describe('isHistoryRecord', () => {
  it.each([...Object.keys(createRecord(0)), 'sortTimestamp'])(
    'rejects a record whose %s is a number',
    (fieldName) => {
      expect(isHistoryRecord(createRecord(0, { [fieldName]: 1 }))).toBe(false);
    },
  );

  it.each(['yesterday', '2026-13-01T00:00:00.000Z'])('rejects the timestamp "%s"', (createdAt) => {
    expect(isHistoryRecord(createRecord(0, { createdAt }))).toBe(false);
  });
});
