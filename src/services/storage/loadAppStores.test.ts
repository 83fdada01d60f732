import { createInMemoryStorage } from '../../../dev/inMemoryStorage';
import {
  createRecord,
  createRecords,
  getStates,
  launchStores,
  LONG_DECIMAL,
  populateStorage,
  setFirstCellValue,
  TIMESTAMP,
  typeExpression,
} from '../../../test/storedStateFixtures';
import storedSample from './storedSample.v1.json';

let storage;

beforeEach(() => {
  jest.useFakeTimers();
  storage = createInMemoryStorage();
});

function getPartKeys() {
  return Object.keys(storage.getEntries()).filter((key) => key.includes('.part.'));
}

describe('launch', () => {
  it('starts from the first-launch defaults', async () => {
    const stores = await launchStores(storage);
    expect(getStates(stores)).toMatchObject({
      settings: {
        theme: 'dark',
        voiceLanguage: 'de',
        decimalSeparator: 'comma',
        maxFraction: 20,
        grouping: true,
        vibrate: true,
        fullScreen: false,
        keepAwake: false,
        readAloud: false,
        activeScreenId: stores.screens.getState()[0].id,
      },
      screens: [{ name: null, position: 0, expression: '' }],
      memory: [{ name: 'M1', value: '0', isActive: true }],
      history: [],
    });
    expect(stores.notice.getState()).toBeNull();
  });

  it('writes nothing without a change', async () => {
    await populateStorage(storage, createRecords(1000));
    const setItem = jest.spyOn(storage, 'setItem');
    await (await launchStores(storage)).flush();
    expect(setItem).not.toHaveBeenCalled();
  });

  it('opens the stored sample of format version 1', async () => {
    const entries = Object.entries(storedSample).map(([key, value]) => [
      key,
      JSON.stringify(value),
    ]);
    const stores = await launchStores(createInMemoryStorage(Object.fromEntries(entries)));
    expect(getStates(stores)).toEqual({
      settings: storedSample.settings.items[0],
      screens: storedSample.screens.items,
      memory: storedSample.memory.items,
      history: [
        ...storedSample.history.items,
        ...storedSample['history.part.3'],
        ...storedSample['history.part.1'],
      ],
    });
    expect(stores.notice.getState()).toBeNull();
  });

  it('activates the first screen when the stored active screen does not exist', async () => {
    const stores = await populateStorage(storage);
    stores.settings.dispatch({ type: 'update', changes: { activeScreenId: 'deleted' } });
    await stores.flush();
    const { settings, screens } = getStates(await launchStores(storage));
    expect(settings.activeScreenId).toBe(screens[0].id);
  });

  it('restores 10,000 records with 30 results of 100,000 digits', async () => {
    const records = createRecords(10_000).map((record, index) =>
      index % 334 === 0 ? { ...record, result: LONG_DECIMAL } : record,
    );
    await populateStorage(storage, records);
    expect(records.filter(({ result }) => result === LONG_DECIMAL)).toHaveLength(30);
    expect((await launchStores(storage)).history.getState()).toEqual(records);
  });

  it('restores 50 cells of 100,000 digits', async () => {
    const stores = await launchStores(storage);
    setFirstCellValue(stores, LONG_DECIMAL);
    for (let index = 1; index < 50; index += 1) {
      const id = `cell-${index}`;
      stores.memory.dispatch({ type: 'add', id, name: id, timestamp: TIMESTAMP });
      stores.memory.dispatch({ type: 'setValue', id, value: LONG_DECIMAL, timestamp: TIMESTAMP });
    }
    await stores.flush();
    const cells = (await launchStores(storage)).memory.getState();
    expect(cells.map(({ value }) => value)).toEqual(Array(50).fill(LONG_DECIMAL));
  });
});

describe('dispatch', () => {
  it('notifies a listener synchronously through unbound members', async () => {
    const { getState, dispatch, subscribe } = (await launchStores(storage)).settings;
    const themes = [];
    const unsubscribe = subscribe(() => themes.push(getState().theme));
    dispatch({ type: 'update', changes: { theme: 'light' } });
    dispatch({ type: 'update', changes: { theme: 'light' } });
    unsubscribe();
    dispatch({ type: 'update', changes: { theme: 'sepia' } });
    expect(themes).toEqual(['light']);
  });

  it('writes a key press in a later task, and only to the screens key', async () => {
    const stores = await populateStorage(storage);
    const setItem = jest.spyOn(storage, 'setItem');
    typeExpression(stores, '7');
    await Promise.resolve();
    expect(setItem).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(0);
    expect(setItem.mock.calls.map(([key]) => key)).toEqual(['screens']);
  });

  it('combines quick history changes into one write', async () => {
    const stores = await populateStorage(storage);
    const setItem = jest.spyOn(storage, 'setItem');
    stores.history.dispatch({ type: 'add', record: createRecord(3) });
    await jest.advanceTimersByTimeAsync(100);
    stores.history.dispatch({ type: 'add', record: createRecord(4) });
    await jest.runAllTimersAsync();
    expect(setItem).toHaveBeenCalledTimes(1);
    expect((await launchStores(storage)).history.getState()).toEqual(createRecords(5));
  });

  it('writes a pending change on flush, without a timer', async () => {
    const stores = await launchStores(storage);
    stores.history.dispatch({ type: 'add', record: createRecord(0) });
    await stores.flush();
    expect((await launchStores(storage)).history.getState()).toEqual(createRecords(1));
  });

  it('stores the latest state when an earlier write is slow', async () => {
    const stores = await launchStores(storage);
    const { setItem } = storage;
    jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, value) => {
      await new Promise((resolve) => setTimeout(resolve, 5000));
      await setItem(key, value);
    });
    typeExpression(stores, '1');
    await jest.advanceTimersByTimeAsync(10);
    typeExpression(stores, '12');
    await jest.runAllTimersAsync();
    expect((await launchStores(storage)).screens.getState()[0].expression).toBe('12');
  });
});

describe('parts', () => {
  it('keeps every value within 500 KB of well-formed UTF-8', async () => {
    const records = createRecords(400, { expression: '√'.repeat(5000), tag: '💶'.repeat(60) });
    await populateStorage(storage, [createRecord(400, { result: LONG_DECIMAL }), ...records]);
    for (const value of Object.values(storage.getEntries())) {
      expect(Buffer.byteLength(value)).toBeLessThanOrEqual(500_000);
      expect(value.isWellFormed()).toBe(true);
    }
  });

  it('refuses to store an item that could not be read back', async () => {
    const stores = await populateStorage(storage);
    stores.history.dispatch({
      type: 'add',
      record: createRecord(3, { screenName: '√'.repeat(400_000) }),
    });
    await stores.flush();
    expect((await launchStores(storage)).history.getState()).toEqual(createRecords(3));
  });

  it.each([
    ['a new record', { type: 'add', record: createRecord(10_000) }],
    ['a deletion', { type: 'delete', id: 'record-5000' }],
    ['a tag', { type: 'setTag', id: 'record-5000', tag: 'Invoice' }],
  ])('rewrites under 200 KB for %s among 10,000 loaded records', async (_, action) => {
    await populateStorage(storage, createRecords(10_000));
    const stores = await launchStores(storage);
    const setItem = jest.spyOn(storage, 'setItem');
    stores.history.dispatch(action);
    await stores.flush();
    expect(Buffer.byteLength(setItem.mock.calls.flat().join(''))).toBeLessThan(200_000);
    expect((await launchStores(storage)).history.getState()).toEqual(stores.history.getState());
  });

  it('fills parts when records are saved one at a time', async () => {
    const stores = await launchStores(storage);
    for (let index = 0; index < 1000; index += 1) {
      stores.history.dispatch({ type: 'add', record: createRecord(index) });
      await stores.flush();
    }
    expect(getPartKeys()).toHaveLength(2);
  });

  it('removes every part when the history is cleared', async () => {
    const stores = await populateStorage(storage, createRecords(2000));
    stores.history.dispatch({ type: 'clear' });
    await stores.flush();
    expect(getPartKeys()).toEqual([]);
  });

  it('removes an orphaned part after launch, without loading it', async () => {
    await populateStorage(storage);
    await storage.setItem('history.part.7', JSON.stringify([createRecord(9)]));
    const stores = await launchStores(storage);
    await jest.runAllTimersAsync();
    expect(getPartKeys()).toEqual([]);
    expect(stores.history.getState()).toEqual(createRecords(3));
  });
});
