export type { KeyValueStorage } from './keyValueStorage';
export { loadAppStores, type AppStores } from './loadAppStores';
export type { StorageNotice, Store } from './loadPersistentStore';
