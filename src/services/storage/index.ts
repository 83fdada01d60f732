export type { KeyValueStorage } from './keyValueStorage';
export { loadAppStores, type AppStores } from './loadAppStores';
