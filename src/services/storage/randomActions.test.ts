import * as fc from 'fast-check';

import { createInMemoryStorage } from '../../../dev/inMemoryStorage';
import {
  createEditAction,
  createId,
  createRecord,
  getStates,
  launchStores,
  populateStorage,
  TIMESTAMP,
} from '../../../test/storedStateFixtures';
import { getActiveScreen } from '../../domain/screens';

const PROPERTY_OPTIONS = { seed: 20260301, numRuns: 150 };

const textArbitrary = fc.string({ unit: 'binary', maxLength: 26 });
const nameArbitrary = fc.oneof(fc.constantFrom('M1', 'm2', 'VAT'), textArbitrary);
// The longer values make a list span several parts after a few actions.
const decimalArbitrary = fc
  .constantFrom(1, 20_000, 40_000, 100_000)
  .map((length) => '7'.repeat(length));

let recordCount = 0;

/** An arbitrary of steps that dispatch `createAction(targetId, value)` to the store `key`. */
function createActionArbitrary(key, valueArbitrary, createAction) {
  return fc.tuple(fc.nat(), valueArbitrary).map(([index, value]) => (stores) => {
    const items = stores[key === 'settings' ? 'screens' : key].getState();
    const targetId = items[index % items.length]?.id;
    stores[key].dispatch({ timestamp: TIMESTAMP, ...createAction(targetId, value) });
  });
}

const additionArbitrary = fc.oneof(
  createActionArbitrary('screens', fc.nat(), () => ({ type: 'add', id: createId() })),
  createActionArbitrary('screens', fc.nat(), (id, value) => createEditAction(id, `${value}×2`)),
  createActionArbitrary('memory', nameArbitrary, (_, name) => ({
    type: 'add',
    id: createId(),
    name,
  })),
  createActionArbitrary('memory', decimalArbitrary, (id, value) => ({
    type: 'setValue',
    id,
    value,
  })),
  createActionArbitrary('history', decimalArbitrary, (_, result) => ({
    type: 'add',
    record: createRecord(++recordCount, { result }),
  })),
);

const actionArbitrary = fc.oneof(
  { arbitrary: additionArbitrary, weight: 14 },
  ...['screens', 'memory'].map((key) =>
    createActionArbitrary(key, nameArbitrary, (id, name) => ({ type: 'rename', id, name })),
  ),
  ...['screens', 'memory', 'history'].map((key) =>
    createActionArbitrary(key, fc.nat(), (id) => ({ type: 'delete', id })),
  ),
  createActionArbitrary('memory', fc.nat(), (id) => ({ type: 'activate', id })),
  createActionArbitrary('history', textArbitrary, (id, tag) => ({ type: 'setTag', id, tag })),
  createActionArbitrary('settings', fc.nat(60), (activeScreenId, maxFraction) => ({
    type: 'update',
    changes: { activeScreenId, maxFraction },
  })),
);

const actionsArbitrary = fc.array(actionArbitrary, { maxLength: 15, size: 'max' });

/** A launch resolves a deleted active screen to the first screen. */
function getResolvedStates(stores) {
  const { settings, ...listStates } = getStates(stores);
  const activeScreenId = getActiveScreen(listStates.screens, settings.activeScreenId).id;
  return { ...listStates, settings: { ...settings, activeScreenId } };
}

function getUserContent(stores) {
  const { screens, memory, history } = getStates(stores);
  return [
    ...screens
      .filter(({ expression }) => expression !== '')
      .map(({ id, expression }) => id + expression),
    ...memory.filter(({ value }) => value !== '0').map(({ id, value }) => `${id}:${value.length}`),
    ...history.map(({ id, tag }) => id + tag),
  ].sort();
}

beforeEach(() => jest.useFakeTimers());

describe('random actions', () => {
  it('leave a complete state across restarts and interrupted writes', async () => {
    const roundArbitrary = fc.record({
      actions: actionsArbitrary,
      allowedCallCount: fc.oneof(fc.constant(Infinity), fc.nat(6)),
      shouldRestart: fc.boolean(),
    });
    const property = fc.asyncProperty(
      fc.array(roundArbitrary, { maxLength: 10 }),
      async (rounds) => {
        const storage = createInMemoryStorage();
        let stores = await populateStorage(storage, []);
        let storedStates = getResolvedStates(stores);
        for (const { actions, allowedCallCount, shouldRestart } of rounds) {
          for (const applyAction of actions) applyAction(stores);
          let callCount = 0;
          storage.rejectWrites(() => ++callCount > allowedCallCount);
          await stores.flush();

          const restartedStores = await launchStores(storage);
          const restartedStates = getResolvedStates(restartedStores);
          const currentStates = getResolvedStates(stores);
          expect(restartedStores.notice.getState()).toBeNull();
          if (allowedCallCount === Infinity) expect(restartedStates).toEqual(currentStates);
          for (const key of ['screens', 'memory', 'history']) {
            expect([storedStates[key], currentStates[key]]).toContainEqual(restartedStates[key]);
          }
          storedStates = restartedStates;
          if (shouldRestart) stores = restartedStores;
        }
      },
    );
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('lose no expression, value or record on either side of a failed read', async () => {
    const property = fc.asyncProperty(
      actionsArbitrary,
      actionsArbitrary,
      async (earlierActions, laterActions) => {
        const storage = createInMemoryStorage();
        const earlierStores = await launchStores(storage);
        for (const applyAction of earlierActions) applyAction(earlierStores);
        await earlierStores.flush();

        storage.rejectReads(true);
        const laterStores = await launchStores(storage);
        for (const applyAction of laterActions) applyAction(laterStores);
        const expectedContent = [earlierStores, laterStores].flatMap(getUserContent).sort();
        storage.rejectReads(false);
        await laterStores.flush();

        expect(getUserContent(await launchStores(storage))).toEqual(expectedContent);
      },
    );
    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
