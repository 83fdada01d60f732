import { getStates, launchStores } from '../test/storedStateFixtures';
import { createInMemoryStorage } from './inMemoryStorage';
import { writeSampleData } from './sampleData';

describe('writeSampleData', () => {
  it('fills every list to its limit', async () => {
    const storage = createInMemoryStorage();
    await writeSampleData(storage, 'limits');
    const stores = await launchStores(storage);
    const { screens, memory, history } = getStates(stores);
    expect([screens.length, memory.length, history.length]).toEqual([10, 50, 10_000]);
    expect(stores.notice.getState()).toBeNull();
  });

  it('replaces the previous data', async () => {
    const storage = createInMemoryStorage();
    await writeSampleData(storage, 'limits');
    await writeSampleData(storage, 'everyday');
    const { screens, history } = getStates(await launchStores(storage));
    expect(screens.map(({ name }) => name)).toEqual([null, 'Budget', null]);
    expect(history[0]).toMatchObject({ expression: '74.5×4+37', result: '335', tag: 'Invoice 12' });
    expect(Object.keys(storage.getEntries())).toEqual(['screens', 'memory', 'history']);
  });
});
