import type { HistoryAction, HistoryRecord } from '../../domain/history';
import type { MemoryAction, MemoryCell } from '../../domain/memory';
import type { EditScreen, ScreensAction } from '../../domain/screens';
import type { DeviceDefaults, Settings, SettingsAction } from '../../domain/settings';
import type { KeyValueStorage } from './keyValueStorage';
import { loadPersistentStore, type StorageNotice, type Store } from './loadPersistentStore';
import { createObservable, type Observable } from './observable';
import {
  defineHistoryStore,
  defineMemoryStore,
  defineScreensStore,
  defineSettingsStore,
} from './storeDefinitions';

const NOTICES_BY_PRIORITY: readonly StorageNotice[] = ['readFailed', 'writeFailed', 'corruptData'];

type NoticeObservable = Observable<StorageNotice | null>;

export interface AppStores {
  readonly settings: Store<Settings, SettingsAction>;
  readonly screens: Store<readonly EditScreen[], ScreensAction>;
  readonly memory: Store<readonly MemoryCell[], MemoryAction>;
  readonly history: Store<readonly HistoryRecord[], HistoryAction>;
  /** The most serious current fault of the four stores. */
  readonly notice: NoticeObservable;
  /** Writes every pending change and retries failed reads and writes. Never rejects. */
  flush(): Promise<void>;
}

interface AppStoresOptions {
  readonly storage: KeyValueStorage;
  readonly createId: () => string;
  readonly deviceDefaults: DeviceDefaults;
}

function combineNotices(sources: readonly NoticeObservable[]): NoticeObservable {
  function selectNotice(): StorageNotice | null {
    const currentNotices = sources.map((source) => source.getState());
    return NOTICES_BY_PRIORITY.find((notice) => currentNotices.includes(notice)) ?? null;
  }

  const combinedNotice = createObservable(selectNotice());
  for (const source of sources) source.subscribe(() => combinedNotice.setState(selectNotice()));
  return combinedNotice;
}

/** Reads the four keys. Never rejects: a key that cannot be read starts from its defaults. */
export async function loadAppStores({
  storage,
  createId,
  deviceDefaults,
}: AppStoresOptions): Promise<AppStores> {
  const timestamp = new Date().toISOString();
  const screensPromise = loadPersistentStore(storage, defineScreensStore(createId(), timestamp));
  const stores = await Promise.all([
    screensPromise,
    screensPromise.then(({ getState }) =>
      loadPersistentStore(storage, defineSettingsStore(deviceDefaults, getState())),
    ),
    loadPersistentStore(storage, defineMemoryStore(createId(), timestamp)),
    loadPersistentStore(storage, defineHistoryStore()),
  ]);
  const [screens, settings, memory, history] = stores;
  return {
    settings,
    screens,
    memory,
    history,
    notice: combineNotices(stores.map((store) => store.notice)),
    async flush() {
      await Promise.all(stores.map((store) => store.flush()));
    },
  };
}
