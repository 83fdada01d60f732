import type { KeyValueStorage } from '../src/services/storage';

/** Some Android phones write a larger value without an error and then fail to read it. */
const MAX_READABLE_VALUE_BYTES = 1024 * 1024;
/** `AsyncStorage_db_size_in_MB` in plugins/withAndroidDatabaseSize.js. */
const MAX_DATABASE_BYTES = 64 * 1024 * 1024;

/** Whether a call rejects: always, never, or as a function of its key. */
type RejectionRule = boolean | ((key: string) => boolean);

export interface InMemoryStorage extends KeyValueStorage {
  /** Applies to `getItem`. The rule `true` also applies to `getAllKeys`. */
  rejectReads(rule: RejectionRule): void;
  /** Applies to `setItem` and `removeItem`. */
  rejectWrites(rule: RejectionRule): void;
  /** Returns a copy of the contents, regardless of rejection rules and limits. */
  getEntries(): Record<string, string>;
}

function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

function enforceRule(rule: RejectionRule, operationName: string, key: string): void {
  if (typeof rule === 'function' ? rule(key) : rule) {
    throw new Error(`${operationName} was configured to reject key "${key}"`);
  }
}

/** Returns a stand-in for AsyncStorage with Android's size limits. */
export function createInMemoryStorage(
  initialEntries: Readonly<Record<string, string>> = {},
): InMemoryStorage {
  const entries = new Map(
    Object.entries(initialEntries).map(([key, value]) => [
      key,
      { value, byteCount: countUtf8Bytes(value) },
    ]),
  );
  let readRule: RejectionRule = false;
  let writeRule: RejectionRule = false;

  return {
    async getItem(key) {
      enforceRule(readRule, 'getItem', key);
      const entry = entries.get(key);
      if (entry && entry.byteCount > MAX_READABLE_VALUE_BYTES) {
        throw new Error(`key "${key}" holds ${entry.byteCount} bytes, which cannot be read`);
      }
      return entry?.value ?? null;
    },
    async getAllKeys() {
      if (readRule === true) throw new Error('getAllKeys was configured to reject');
      return [...entries.keys()];
    },
    async setItem(key, value) {
      enforceRule(writeRule, 'setItem', key);
      const byteCount = countUtf8Bytes(value);
      let databaseByteCount = byteCount;
      for (const [otherKey, entry] of entries) {
        if (otherKey !== key) databaseByteCount += entry.byteCount;
      }
      if (databaseByteCount > MAX_DATABASE_BYTES) {
        throw new Error(
          `writing key "${key}" would grow the database to ${databaseByteCount} bytes`,
        );
      }
      entries.set(key, { value, byteCount });
    },
    async removeItem(key) {
      enforceRule(writeRule, 'removeItem', key);
      entries.delete(key);
    },
    rejectReads(rule) {
      readRule = rule;
    },
    rejectWrites(rule) {
      writeRule = rule;
    },
    getEntries: () => Object.fromEntries([...entries].map(([key, { value }]) => [key, value])),
  };
}
