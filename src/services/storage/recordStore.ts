import type * as z from 'zod';
import type { KeyValueStorage } from '../services';
import { decodeRecord, encodeRecord } from './recordCodec';
import { getInvalidRecordPrefix } from './storageKeys';
import { createWriteQueue, type Write } from './writeQueue';

export type StorageProblem = 'readFailed' | 'invalidRecord' | 'writeFailed';

export interface StoredRecord {
  key: string;
  data: unknown;
}

/** Versioned, validated records. Reads and key listings include the writes still pending. */
export interface RecordStore {
  hasKey(key: string): boolean;
  listKeys(prefix: string): string[];
  /** Resolves to undefined if the record is absent, invalid or unreadable. */
  read<Data>(key: string, schema: z.ZodType<Data>): Promise<Data | undefined>;
  /** Writes `records` in order. Resolves to true once all of them are in storage. */
  write(...records: StoredRecord[]): Promise<boolean>;
  /** Removes `keys` in order. */
  remove(keys: readonly string[]): Promise<boolean>;
  /** Cancels the pending writes of `keys`, and removes the keys that were written. */
  rollBack(keys: readonly string[]): Promise<boolean>;
  retryPendingWrites(): Promise<boolean>;
  /** Lists the keys whose last read failed. Their values may be intact, so they are not written. */
  listUnreadableKeys(): string[];
  /** True if no record has been invalid since launch, and none is unreadable. */
  haveAllReadsSucceeded(): boolean;
}

export async function openRecordStore(
  storage: KeyValueStorage,
  onProblem: (problem: StorageProblem) => void,
): Promise<RecordStore> {
  const storedKeys = new Set(await storage.getAllKeys());
  const unreadableKeys = new Set<string>();
  let hasFoundInvalidRecord = false;
  const queue = createWriteQueue(storage, () => onProblem('writeFailed'));

  function listKeys(prefix: string): string[] {
    return [...storedKeys].filter((key) => key.startsWith(prefix));
  }

  function enqueueWrites(writes: readonly Write[]): Promise<boolean> {
    for (const { key, value } of writes) {
      if (value === null) storedKeys.delete(key);
      else storedKeys.add(key);
      unreadableKeys.delete(key);
    }
    return queue.enqueue(writes);
  }

  function remove(keys: readonly string[]): Promise<boolean> {
    return enqueueWrites(keys.map((key) => ({ key, value: null })));
  }

  async function readValue(key: string): Promise<string | null> {
    if (!storedKeys.has(key)) return null;
    try {
      const value = queue.findPendingWrite(key)?.value ?? (await storage.getItem(key));
      unreadableKeys.delete(key);
      return value;
    } catch {
      unreadableKeys.add(key);
      onProblem('readFailed');
      return null;
    }
  }

  function preserveInvalidValue(key: string, value: string): void {
    const prefix = getInvalidRecordPrefix(key);
    void enqueueWrites([
      { key: `${prefix}${listKeys(prefix).length}`, value },
      { key, value: null },
    ]);
    hasFoundInvalidRecord = true;
    onProblem('invalidRecord');
  }

  return {
    hasKey: (key) => storedKeys.has(key),
    listKeys,
    remove,
    async read(key, schema) {
      const value = await readValue(key);
      if (value === null) return undefined;
      const data = decodeRecord(value, schema);
      if (data === undefined) preserveInvalidValue(key, value);
      return data;
    },
    async write(...records) {
      const writableRecords = records.filter(({ key }) => !unreadableKeys.has(key));
      const isStored = await enqueueWrites(
        writableRecords.map(({ key, data }) => ({ key, value: encodeRecord(data) })),
      );
      return isStored && writableRecords.length === records.length;
    },
    rollBack(keys) {
      queue.discardPendingWrites(keys);
      return remove(keys);
    },
    retryPendingWrites: () => queue.enqueue([]),
    listUnreadableKeys: () => [...unreadableKeys],
    haveAllReadsSucceeded: () => !hasFoundInvalidRecord && unreadableKeys.size === 0,
  };
}
