import { group } from 'd3-array';
import { getLatestCalls } from '../utils/callChunks';
import { getSourceKind } from '../utils/sources';
import type { AppRuntime } from './appState';
import {
  FILE_CANDLES_PREFIX,
  FILE_PREFIX,
  getInvalidRecordPrefix,
  SET_CANDLES_PREFIX,
  SET_PREFIX,
} from './storage/storageKeys';

/** The number of latest calls whose simulated candles are kept for review. */
export const REVIEWABLE_CALL_COUNT = 200;

/** Removes the simulated candles that no set and none of the latest calls refer to. */
export function removeUnusedSetCandles({ store, records }: AppRuntime): void {
  const { sets, pendingSet, callChunks, isCallLogLoaded } = store.getState();
  const areReferencesKnown = isCallLogLoaded && records.haveAllReadsSucceeded();
  if (!areReferencesKnown) return;

  const usedSetIds = new Set([
    pendingSet?.id,
    ...Object.values(sets).map((set) => set.id),
    ...getLatestCalls(callChunks, REVIEWABLE_CALL_COUNT).map((call) => call.setId),
  ]);
  const unusedKeys = records
    .listKeys(SET_CANDLES_PREFIX)
    .filter((key) => !usedSetIds.has(key.slice(SET_CANDLES_PREFIX.length)));
  if (unusedKeys.length > 0) void records.remove(unusedKeys);
}

/**
 * Removes the candles and sets that an interrupted import or deletion left without a file record.
 * It must not run during an import, which writes the file record last.
 */
export function removeOrphanedFileRecords({ records }: AppRuntime): void {
  const getSourceId = (key: string): string => key.split('/')[1] ?? '';
  const isOrphaned = (sourceId: string): boolean =>
    getSourceKind(sourceId) === 'import' &&
    !records.hasKey(FILE_PREFIX + sourceId) &&
    records.listKeys(getInvalidRecordPrefix(FILE_PREFIX + sourceId)).length === 0;

  const keys = [...records.listKeys(SET_PREFIX), ...records.listKeys(FILE_CANDLES_PREFIX)];
  const orphanedKeys = [...group(keys, getSourceId)].flatMap(([sourceId, sourceKeys]) =>
    isOrphaned(sourceId) ? sourceKeys : [],
  );
  if (orphanedKeys.length > 0) void records.remove(orphanedKeys);
}
