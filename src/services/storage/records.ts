import * as z from 'zod';
import { splitIntoChunks } from '../../utils/arrays';
import { callSchema } from '../../utils/call';
import type { CallChunk } from '../../utils/callChunks';
import type { Candle } from '../../utils/candle';
import { getSetKey, type CandleSet } from '../../utils/candleSet';
import type { Entitlement } from '../../utils/entitlement';
import type { ImportedFile } from '../../utils/importedFile';
import type { Settings } from '../../utils/settings';
import type { StoredRecord } from './recordStore';
import {
  CALL_CHUNK_PREFIX,
  ENTITLEMENT_KEY,
  FILE_PREFIX,
  getFileCandlesPrefix,
  SET_PREFIX,
  SETTINGS_KEY,
} from './storageKeys';

/** Each call rewrites the last chunk, so this bounds the cost of a call. */
export const CALLS_PER_CHUNK = 50;
/** A simulated set is one chunk. An imported file is split into chunks of this size. */
export const CANDLES_PER_FILE_CHUNK = 500;

export const storedCallsSchema = z.array(callSchema);

export const storedCandlesSchema = z
  .array(z.tuple([z.iso.datetime(), z.number(), z.number(), z.number(), z.number()]))
  .transform((tuples) => tuples.map(([t, o, h, l, c]): Candle => ({ t, o, h, l, c })));

export function createSettingsRecord(settings: Settings): StoredRecord {
  return { key: SETTINGS_KEY, data: settings };
}

export function createEntitlementRecord(entitlement: Entitlement): StoredRecord {
  return { key: ENTITLEMENT_KEY, data: entitlement };
}

export function createSetRecord(set: CandleSet): StoredRecord {
  return { key: SET_PREFIX + getSetKey(set.sourceId, set.timeframe), data: set };
}

export function createFileRecord(file: ImportedFile): StoredRecord {
  return { key: FILE_PREFIX + file.id, data: file };
}

export function createCallChunkRecord({ index, calls }: CallChunk): StoredRecord {
  return { key: CALL_CHUNK_PREFIX + index, data: calls };
}

export function createCandlesRecord(key: string, candles: readonly Candle[]): StoredRecord {
  return { key, data: candles.map(({ t, o, h, l, c }) => [t, o, h, l, c]) };
}

export function createFileCandlesRecords(
  fileId: string,
  candles: readonly Candle[],
): StoredRecord[] {
  return splitIntoChunks(candles, CANDLES_PER_FILE_CHUNK).map((chunk, chunkIndex) =>
    createCandlesRecord(getFileCandlesPrefix(fileId) + chunkIndex, chunk),
  );
}
