import { createInMemoryStorage } from '../../../dev/inMemoryStorage';
import {
  createRecord,
  createRecords,
  getStates,
  launchStores,
  populateStorage,
  setFirstCellValue,
  typeExpression,
} from '../../../test/storedStateFixtures';
import { getActiveScreen } from '../../domain/screens';

const KEYS = ['settings', 'screens', 'memory', 'history'];

let storage;

beforeEach(() => {
  jest.useFakeTimers();
  storage = createInMemoryStorage();
});

async function readHistory() {
  return (await launchStores(createInMemoryStorage(storage.getEntries()))).history.getState();
}

async function saveRecord(stores, index) {
  stores.history.dispatch({ type: 'add', record: createRecord(index) });
  await stores.flush();
}

describe('a failed read', () => {
  async function launchWithRejectedReads(rule = true, records = createRecords(3)) {
    await populateStorage(storage, records);
    storage.rejectReads(rule);
    return launchStores(storage);
  }

  async function recoverStorage(stores) {
    storage.rejectReads(false);
    await stores.flush();
    return getStates(await launchStores(storage));
  }

  it('starts from the defaults with a notice', async () => {
    const stores = await launchWithRejectedReads();
    expect(getStates(stores)).toMatchObject({ settings: { theme: 'dark' }, history: [] });
    expect(stores.notice.getState()).toBe('readFailed');
  });

  it('leaves the other keys usable', async () => {
    const stores = await launchWithRejectedReads((key) => key === 'history');
    typeExpression(stores, '99');
    await stores.flush();
    expect((await launchStores(storage)).screens.getState()[0].expression).toBe('99');
  });

  it('overwrites nothing while reads keep failing', async () => {
    const stores = await launchWithRejectedReads();
    const expectedEntries = storage.getEntries();
    stores.settings.dispatch({ type: 'update', changes: { grouping: false } });
    typeExpression(stores, '99');
    setFirstCellValue(stores, '5');
    await saveRecord(stores, 3);
    expect(storage.getEntries()).toEqual(expectedEntries);
  });

  it('keeps the stored and the new record when "=" follows', async () => {
    const stores = await launchWithRejectedReads();
    storage.rejectReads(false);
    await saveRecord(stores, 3);
    expect(await readHistory()).toEqual(createRecords(4));
  });

  it('keeps a record dated before a full stored history', async () => {
    const stores = await launchWithRejectedReads(true, createRecords(10_000));
    await saveRecord(stores, -1);
    expect((await recoverStorage(stores)).history[0]).toMatchObject(createRecord(-1));
  });

  it('keeps the whole history when only one part is unreadable', async () => {
    const stores = await launchWithRejectedReads(
      (key) => key === 'history.part.2',
      createRecords(2000),
    );
    await saveRecord(stores, 2000);
    expect((await recoverStorage(stores)).history).toEqual(createRecords(2001));
  });

  it('reads again without user input and clears the notice', async () => {
    const stores = await launchWithRejectedReads();
    const listener = jest.fn();
    stores.notice.subscribe(listener);
    storage.rejectReads(false);
    await jest.runAllTimersAsync();
    expect(getStates(stores)).toMatchObject({
      settings: { theme: 'sepia' },
      screens: [{ expression: '12+3' }],
      memory: [{ value: '-1250.5' }],
      history: createRecords(3),
    });
    expect(stores.notice.getState()).toBeNull();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('merges the changes made meanwhile with the stored state', async () => {
    const stores = await launchWithRejectedReads();
    stores.settings.dispatch({ type: 'update', changes: { grouping: false } });
    typeExpression(stores, '99');
    setFirstCellValue(stores, '5');
    expect(await recoverStorage(stores)).toMatchObject({
      settings: { theme: 'sepia', grouping: false },
      screens: [{ expression: '12+3' }, { expression: '99' }],
      memory: [{ value: '-1250.5' }, { value: '5' }],
    });
  });

  it('keeps the screen being typed on active after the merge', async () => {
    const stores = await launchWithRejectedReads((key) => key === 'screens');
    typeExpression(stores, '99');
    await recoverStorage(stores);
    const { screens, settings } = getStates(stores);
    expect(getActiveScreen(screens, settings.activeScreenId).expression).toBe('99');
  });

  it('keeps a change made while the second read is in progress', async () => {
    const stores = await launchWithRejectedReads();
    storage.rejectReads((key) => {
      if (key === 'history') stores.history.dispatch({ type: 'add', record: createRecord(3) });
      return false;
    });
    await stores.flush();
    expect(await readHistory()).toEqual(createRecords(4));
  });

  it.each([{ type: 'delete', id: 'record-3' }, { type: 'clear' }])(
    'applies $type only to the records that were visible',
    async (action) => {
      const stores = await launchWithRejectedReads();
      await saveRecord(stores, 3);
      stores.history.dispatch(action);
      expect((await recoverStorage(stores)).history).toEqual(createRecords(3));
    },
  );

  it('does not overwrite a later format version', async () => {
    const entries = { history: '{"version":2}', 'history.part.1': '{"records":[]}' };
    storage = createInMemoryStorage(entries);
    const stores = await launchStores(storage);
    await saveRecord(stores, 0);
    expect(storage.getEntries()).toEqual(entries);
    expect(stores.notice.getState()).toBe('readFailed');
  });
});

describe('corrupt data', () => {
  describe.each([
    '{"version":1,"items":[{"id',
    'null',
    '[]',
    '{"version":1,"items":[7],"parts":[]}',
  ])('%s', (corruptText) => {
    it.each(KEYS)('in %s is copied, and leaves the other keys unchanged', async (key) => {
      await populateStorage(storage);
      const expectedEntries = storage.getEntries();
      await storage.setItem(key, corruptText);
      const stores = await launchStores(storage);
      await stores.flush();
      expect(stores.notice.getState()).toBe('corruptData');
      expect(storage.getEntries()).toEqual({
        ...expectedEntries,
        [key]: expect.stringContaining('"parts":[]'),
        [`${key}.corrupt`]: corruptText,
      });
    });
  });

  it.each([
    ['settings', { theme: 'dark' }],
    ['screens', [{ expression: '' }]],
    ['memory', [{ name: 'M1', value: '0' }]],
    ['history', []],
  ])('in %s gives the defaults of that key', async (key, expectedState) => {
    await populateStorage(storage);
    await storage.setItem(key, '{');
    expect((await launchStores(storage))[key].getState()).toMatchObject(expectedState);
  });

  it('shows no notice at the next launch', async () => {
    await storage.setItem('memory', '{');
    await launchStores(storage);
    await jest.runAllTimersAsync();
    expect((await launchStores(storage)).notice.getState()).toBeNull();
  });

  it('is not overwritten while its copy cannot be written', async () => {
    await storage.setItem('history', '{');
    storage.rejectWrites((key) => key === 'history.corrupt');
    await saveRecord(await launchStores(storage), 0);
    expect(storage.getEntries()).toEqual({ history: '{' });
  });

  it('keeps the valid records of a partly invalid list', async () => {
    const items = [createRecord(1), createRecord(5, { result: null }), null, createRecord(0)];
    await storage.setItem('history', JSON.stringify({ version: 1, items, parts: [] }));
    expect(await readHistory()).toEqual(createRecords(2));
  });

  it('keeps the valid fields of partly invalid settings', async () => {
    const items = [{ theme: 'light', maxFraction: 'many' }];
    await storage.setItem('settings', JSON.stringify({ version: 1, items, parts: [] }));
    expect((await launchStores(storage)).settings.getState()).toMatchObject({
      theme: 'light',
      maxFraction: 20,
    });
  });

  describe('in a history with parts', () => {
    const records = createRecords(2000);

    function getRecordsOutside(key) {
      const value = JSON.parse(storage.getEntries()[key]);
      const excludedIds = new Set((value.items ?? value).map(({ id }) => id));
      return records.filter(({ id }) => !excludedIds.has(id));
    }

    beforeEach(() => populateStorage(storage, records));

    it.each(['history', 'history.part.2'])(
      'affects only the records in a corrupt %s',
      async (key) => {
        const expectedRecords = getRecordsOutside(key);
        await storage.setItem(key, '[{"id');
        await (await launchStores(storage)).flush();
        expect(await readHistory()).toEqual(expectedRecords);
        expect(await storage.getItem(`${key}.corrupt`)).toBe('[{"id');
      },
    );

    it.each(['history', 'history.part.2'])(
      'affects only the records in a missing %s',
      async (key) => {
        const expectedRecords = getRecordsOutside(key);
        await storage.removeItem(key);
        const stores = await launchStores(storage);
        await stores.flush();
        expect(await readHistory()).toEqual(expectedRecords);
        expect(stores.notice.getState()).toBe('corruptData');
      },
    );
  });
});

describe('a failed write', () => {
  it('is retried with the next change', async () => {
    const stores = await populateStorage(storage);
    storage.rejectWrites(true);
    await saveRecord(stores, 3);
    storage.rejectWrites(false);
    stores.history.dispatch({ type: 'add', record: createRecord(4) });
    await jest.runAllTimersAsync();
    expect(await readHistory()).toEqual(createRecords(5));
  });

  it('is retried on flush', async () => {
    const stores = await populateStorage(storage);
    storage.rejectWrites(true);
    await saveRecord(stores, 3);
    storage.rejectWrites(false);
    await stores.flush();
    expect(await readHistory()).toEqual(createRecords(4));
  });

  it('shows a notice from the second failure until a write succeeds', async () => {
    const stores = await launchStores(storage);
    const notices = [];
    for (const [index, isRejected] of [true, true, false].entries()) {
      storage.rejectWrites(isRejected);
      await saveRecord(stores, index);
      notices.push(stores.notice.getState());
    }
    expect(notices).toEqual([null, 'writeFailed', null]);
  });

  it('leaves the previous or the new complete list when interrupted at any call', async () => {
    const previousRecords = createRecords(2000);
    const outcomes = [];
    for (let allowedCallCount = 0; allowedCallCount <= 7; allowedCallCount += 1) {
      storage = createInMemoryStorage();
      const stores = await populateStorage(storage, previousRecords);
      for (const id of ['record-10', 'record-700', 'record-1400'])
        stores.history.dispatch({ type: 'delete', id });
      let callCount = 0;
      storage.rejectWrites(() => ++callCount > allowedCallCount);
      await stores.flush();
      const storedRecords = await readHistory();
      const isCommitted = storedRecords.length !== previousRecords.length;
      expect(storedRecords).toEqual(isCommitted ? stores.history.getState() : previousRecords);
      outcomes.push(isCommitted);
    }
    expect(outcomes).toEqual([false, false, false, false, true, true, true, true]);
  });

  it('does not modify the parts of a root write that rejected after taking effect', async () => {
    const stores = await populateStorage(storage, createRecords(2000));
    const { setItem } = storage;
    storage.setItem = async (key, value) => {
      await setItem(key, value);
      if (key === 'history') throw new Error('setItem rejected after taking effect');
    };
    stores.history.dispatch({ type: 'delete', id: 'record-10' });
    await stores.flush();
    const expectedRecords = stores.history.getState();
    storage.rejectWrites((key) => key === 'history');
    stores.history.dispatch({ type: 'delete', id: 'record-1400' });
    await stores.flush();
    expect(await readHistory()).toEqual(expectedRecords);
  });
});
