import type * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Call } from '../utils/call';
import { candleSetSchema, getSetKey, revealCall, type CandleSet } from '../utils/candleSet';
import { DEFAULT_ENTITLEMENT, entitlementSchema } from '../utils/entitlement';
import { importedFileSchema } from '../utils/importedFile';
import { DEFAULT_SETTINGS, settingsSchema } from '../utils/settings';
import { INITIAL_APP_STATE, type AppRuntime, type AppState } from './appState';
import { listCallChunkIndexes, readCallChunks } from './callLog';
import { removeOrphanedFileRecords, removeUnusedSetCandles } from './cleanup';
import { openTimeframe } from './drill';
import { reportStorageProblem } from './notices';
import type { Services } from './services';
import { createCandleStore } from './storage/candleStore';
import { openRecordStore, type RecordStore } from './storage/recordStore';
import { createSetRecord } from './storage/records';
import { ENTITLEMENT_KEY, FILE_PREFIX, SET_PREFIX, SETTINGS_KEY } from './storage/storageKeys';

// The last chunk can hold a single call, and the Drill tab shows the last ten and the streak.
const LAUNCH_CALL_CHUNK_COUNT = 2;

async function readAllRecords<Data>(
  records: RecordStore,
  prefix: string,
  schema: z.ZodType<Data>,
): Promise<Data[]> {
  const results = await Promise.all(
    records.listKeys(prefix).map((key) => records.read(key, schema)),
  );
  return results.filter((data) => data !== undefined);
}

/** Completes a call whose chunk was written just before the app was terminated. */
function restoreReveal(
  records: RecordStore,
  set: CandleSet,
  lastCall: Call | undefined,
): CandleSet {
  if (set.revealedCall || lastCall?.setId !== set.id || lastCall.candleIndex !== set.cursor)
    return set;
  const revealedSet = revealCall(set, lastCall);
  void records.write(createSetRecord(revealedSet));
  return revealedSet;
}

async function readLaunchState(
  records: RecordStore,
  callChunkIndexes: readonly number[],
): Promise<Partial<AppState>> {
  const [settings, entitlement, files, sets, callChunks] = await Promise.all([
    records.read(SETTINGS_KEY, settingsSchema),
    records.read(ENTITLEMENT_KEY, entitlementSchema),
    readAllRecords(records, FILE_PREFIX, importedFileSchema),
    readAllRecords(records, SET_PREFIX, candleSetSchema),
    readCallChunks(records, callChunkIndexes),
  ]);
  const lastCall = callChunks.at(-1)?.calls.at(-1);
  return {
    settings: settings ?? DEFAULT_SETTINGS,
    entitlement: entitlement ?? DEFAULT_ENTITLEMENT,
    files: files.sort((left, right) => Date.parse(left.importedAt) - Date.parse(right.importedAt)),
    sets: Object.fromEntries(
      sets.map((set) => [
        getSetKey(set.sourceId, set.timeframe),
        restoreReveal(records, set, lastCall),
      ]),
    ),
    callChunks,
  };
}

async function loadOlderCalls(
  runtime: AppRuntime,
  callChunkIndexes: readonly number[],
): Promise<void> {
  const olderChunks = await readCallChunks(runtime.records, callChunkIndexes);
  runtime.store.setState(({ callChunks }) => ({
    callChunks: [...olderChunks, ...callChunks],
    isCallLogLoaded: true,
  }));
  removeUnusedSetCandles(runtime);
}

/**
 * Resolves as soon as the drill is usable; older calls load afterwards. Rejects only if the
 * storage cannot list its keys.
 */
export async function launchApp(services: Services): Promise<AppRuntime> {
  const store = createStore<AppState>(() => INITIAL_APP_STATE);
  const records = await openRecordStore(services.storage, (problem) =>
    reportStorageProblem({ store }, problem),
  );
  const runtime: AppRuntime = { store, services, records, candles: createCandleStore(records) };

  removeOrphanedFileRecords(runtime);
  const callChunkIndexes = listCallChunkIndexes(records);
  store.setState(await readLaunchState(records, callChunkIndexes.slice(-LAUNCH_CALL_CHUNK_COUNT)));
  await openTimeframe(runtime, store.getState().settings.currentTimeframe);

  void loadOlderCalls(runtime, callChunkIndexes.slice(0, -LAUNCH_CALL_CHUNK_COUNT));
  return runtime;
}
