import type { Settings } from '../src/domain/settings';
import type { Services } from '../src/services';
import { getDeviceDefaults } from '../src/services/deviceDefaults';
import { loadAppStores } from '../src/services/storage';
import { devServices } from './devServices';
import { createInMemoryStorage } from './inMemoryStorage';
import { writeSampleData } from './sampleData';

export const SCENARIOS = ['stored', 'empty', 'everyday', 'limits', 'readFailure', 'crash'] as const;
export type Scenario = (typeof SCENARIOS)[number];

/** Every scenario but `stored` runs on in-memory storage, and leaves the stored data untouched. */
export async function createScenarioServices(
  scenario: Scenario,
  settings: Partial<Settings> = {},
): Promise<Services> {
  if (scenario === 'stored') return devServices;
  const storage = createInMemoryStorage();
  const stores = await loadAppStores({
    ...devServices,
    storage,
    deviceDefaults: getDeviceDefaults(),
  });
  stores.settings.dispatch({ type: 'update', changes: settings });
  await stores.flush();
  if (scenario === 'everyday' || scenario === 'limits') await writeSampleData(storage, scenario);
  if (scenario === 'readFailure') storage.rejectReads((key) => key === 'history');
  if (scenario !== 'crash') return { ...devServices, storage };

  // The listening sheet starts recognition in an effect, so this error reaches the error boundary.
  function startRecognition(): never {
    throw new Error('startRecognition throws in the crash scenario');
  }
  return { ...devServices, storage, speech: { startRecognition } };
}
