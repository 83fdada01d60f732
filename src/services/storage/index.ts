export type { KeyValueStorage } from './keyValueStorage';
export { loadAppStores, type AppStores } from './loadAppStores';
export type { Store } from './loadPersistentStore';
