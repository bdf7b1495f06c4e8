import type { KeyValueStorage } from '../src/services/services';

// Android's limits: the cursor window bounds one value, and app.json sets the database size.
const MAXIMUM_READABLE_VALUE_LENGTH = 2 * 1024 * 1024;
const MAXIMUM_TOTAL_LENGTH = 128 * 1024 * 1024;

export interface StorageFaults {
  /** The number of further writes that succeed. Every write after them fails. */
  remainingWriteCount?: number;
  /** Reads of keys that start with this prefix fail. */
  unreadablePrefix?: string;
  failsToListKeys?: boolean;
}

export interface FakeStorage extends KeyValueStorage {
  entries: Map<string, string>;
  /** Assign to this to start or stop failures. */
  faults: StorageFaults;
}

/** An in-memory AsyncStorage that enforces Android's limits and fails on demand. */
export function createFakeStorage(
  initialEntries: Record<string, string> = {},
  faults: StorageFaults = {},
): FakeStorage {
  const entries = new Map(Object.entries(initialEntries));
  let totalLength = [...entries.values()].reduce((length, value) => length + value.length, 0);

  function accountForWrite(key: string, valueLength: number): void {
    const { remainingWriteCount = Infinity } = storage.faults;
    const updatedLength = totalLength + valueLength - (entries.get(key)?.length ?? 0);
    if (remainingWriteCount === 0)
      throw new Error(`write of ${key} failed: remainingWriteCount is 0`);
    if (updatedLength > MAXIMUM_TOTAL_LENGTH)
      throw new Error(`total length ${updatedLength} exceeds ${MAXIMUM_TOTAL_LENGTH}`);
    storage.faults = { ...storage.faults, remainingWriteCount: remainingWriteCount - 1 };
    totalLength = updatedLength;
  }

  const storage: FakeStorage = {
    entries,
    faults,
    async getAllKeys() {
      if (storage.faults.failsToListKeys)
        throw new Error('getAllKeys failed: failsToListKeys is true');
      return [...entries.keys()];
    },
    async getItem(key) {
      const { unreadablePrefix } = storage.faults;
      if (unreadablePrefix && key.startsWith(unreadablePrefix))
        throw new Error(`key ${key} starts with unreadablePrefix`);
      const value = entries.get(key) ?? null;
      if (value && value.length > MAXIMUM_READABLE_VALUE_LENGTH) {
        throw new Error(`value length ${value.length} exceeds ${MAXIMUM_READABLE_VALUE_LENGTH}`);
      }
      return value;
    },
    async setItem(key, value) {
      accountForWrite(key, value.length);
      entries.set(key, value);
    },
    async removeItem(key) {
      accountForWrite(key, 0);
      entries.delete(key);
    },
  };
  return storage;
}
