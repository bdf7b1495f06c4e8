import type { KeyValueStorage } from '../services';

/** A `value` of null removes the key. */
export interface Write {
  key: string;
  value: string | null;
}

export interface WriteQueue {
  /** Appends `writes` and attempts all pending writes. Resolves to false if one of them failed. */
  enqueue(writes: readonly Write[]): Promise<boolean>;
  findPendingWrite(key: string): Write | undefined;
  discardPendingWrites(keys: readonly string[]): void;
}

/**
 * Applies writes one at a time, in order. A failed write blocks the later ones and is retried by
 * the next `enqueue`, so the stored state is always the result of a prefix of the writes.
 */
export function createWriteQueue(storage: KeyValueStorage, onFailure: () => void): WriteQueue {
  const pendingWrites = new Set<Write>();
  let lastAttempt = Promise.resolve(true);

  async function applyPendingWrites(): Promise<boolean> {
    try {
      for (const write of pendingWrites) {
        await (write.value === null
          ? storage.removeItem(write.key)
          : storage.setItem(write.key, write.value));
        pendingWrites.delete(write);
      }
      return true;
    } catch {
      onFailure();
      return false;
    }
  }

  return {
    enqueue(writes) {
      writes.forEach((write) => pendingWrites.add(write));
      lastAttempt = lastAttempt.then(applyPendingWrites);
      return lastAttempt;
    },
    findPendingWrite(key) {
      return [...pendingWrites].reverse().find((write) => write.key === key);
    },
    discardPendingWrites(keys) {
      for (const write of pendingWrites) {
        if (keys.includes(write.key)) pendingWrites.delete(write);
      }
    },
  };
}
