import type { Call } from '../utils/call';
import type { CallChunk } from '../utils/callChunks';
import type { AppRuntime } from './appState';
import type { RecordStore } from './storage/recordStore';
import { CALLS_PER_CHUNK, createCallChunkRecord, storedCallsSchema } from './storage/records';
import { CALL_CHUNK_PREFIX } from './storage/storageKeys';

/** Returns the indexes of the stored chunks in ascending order. */
export function listCallChunkIndexes(records: RecordStore): number[] {
  return records
    .listKeys(CALL_CHUNK_PREFIX)
    .map((key) => Number(key.slice(CALL_CHUNK_PREFIX.length)))
    .sort((left, right) => left - right);
}

/** Reads one chunk at a time, so that each storage read yields the JS thread to taps. */
export async function readCallChunks(
  records: RecordStore,
  indexes: readonly number[],
): Promise<CallChunk[]> {
  const chunks: CallChunk[] = [];
  for (const index of indexes) {
    const calls = await records.read(CALL_CHUNK_PREFIX + index, storedCallsSchema);
    if (calls) chunks.push({ index, calls });
  }
  return chunks;
}

/** Returns the chunk that stores `call`: the last one if it has room, else a new one. */
export function createChunkWithCall({ store, records }: AppRuntime, call: Call): CallChunk {
  const lastChunk = store.getState().callChunks.at(-1);
  if (lastChunk && lastChunk.calls.length < CALLS_PER_CHUNK) {
    return { index: lastChunk.index, calls: [...lastChunk.calls, call] };
  }
  // The stored keys include unreadable chunks, which are not in the state.
  return { index: (listCallChunkIndexes(records).at(-1) ?? -1) + 1, calls: [call] };
}

/**
 * Removes the calls that match `shouldRemove`, oldest first, so that an interruption leaves the
 * latest calls and the streak consistent. Requires the whole call log.
 */
export function removeCalls(
  { store, records }: AppRuntime,
  shouldRemove: (call: Call) => boolean,
): void {
  const { callChunks, isCallLogLoaded } = store.getState();
  if (!isCallLogLoaded) throw new Error('removeCalls requires isCallLogLoaded to be true');

  const remainingChunks: CallChunk[] = [];
  for (const { index, calls } of callChunks) {
    const chunk = { index, calls: calls.filter((call) => !shouldRemove(call)) };
    const record = createCallChunkRecord(chunk);
    if (chunk.calls.length === 0) {
      void records.remove([record.key]);
      continue;
    }
    if (chunk.calls.length < calls.length) void records.write(record);
    remainingChunks.push(chunk);
  }
  store.setState({ callChunks: remainingChunks });
}
