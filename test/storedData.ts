import type { FakeStorage } from '../dev/storage.fake';
import type { Call } from '../src/utils/call';

/** Returns the data of the record at `key`, or undefined if there is none. */
export function readStoredRecord(storage: FakeStorage, key: string) {
  const value = storage.entries.get(key);
  return value === undefined ? undefined : JSON.parse(value).data;
}

export function listStoredKeys(storage: FakeStorage, prefix: string) {
  return [...storage.entries.keys()].filter((key) => key.startsWith(prefix));
}

/** Returns every stored call, oldest first. */
export function readStoredCalls(storage: FakeStorage): Call[] {
  return listStoredKeys(storage, 'calls/')
    .sort((left, right) => left.localeCompare(right, 'en', { numeric: true }))
    .flatMap((key) => readStoredRecord(storage, key));
}
