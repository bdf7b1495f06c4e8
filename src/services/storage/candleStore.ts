import { range } from 'd3-array';
import type { Candle } from '../../utils/candle';
import { LOOKBACK_CANDLE_COUNT, type CandleWindow } from '../../utils/candleSet';
import { findRealHistory } from '../../utils/realHistory';
import { getSourceKind } from '../../utils/sources';
import type { RecordStore } from './recordStore';
import { CANDLES_PER_FILE_CHUNK, createCandlesRecord, storedCandlesSchema } from './records';
import { getFileCandlesPrefix, SET_CANDLES_PREFIX } from './storageKeys';

/** Identifies one candle. A Call has these fields. */
export interface CandleLocation {
  sourceId: string;
  setId: string;
  candleIndex: number;
}

export interface CandleStore {
  /** Reads the candle at `location` and its lookback. Resolves to undefined if any is missing. */
  readWindow(location: CandleLocation): Promise<CandleWindow | undefined>;
  writeSetCandles(setId: string, candles: Candle[]): void;
}

const MAXIMUM_CACHED_CHUNK_COUNT = 6;

export function createCandleStore(records: RecordStore): CandleStore {
  const cachedChunks = new Map<string, Candle[]>();

  /** Evicts the least recently used chunks. A Map iterates in insertion order. */
  function cacheChunk(key: string, candles: Candle[]): void {
    cachedChunks.delete(key);
    cachedChunks.set(key, candles);
    const evictedKeys = [...cachedChunks.keys()].slice(0, -MAXIMUM_CACHED_CHUNK_COUNT);
    evictedKeys.forEach((evictedKey) => cachedChunks.delete(evictedKey));
  }

  async function readChunk(key: string): Promise<Candle[]> {
    if (!records.hasKey(key)) return [];
    const candles = cachedChunks.get(key) ?? (await records.read(key, storedCandlesSchema));
    if (candles) cacheChunk(key, candles);
    return candles ?? [];
  }

  async function readFileRange(
    fileId: string,
    startIndex: number,
    endIndex: number,
  ): Promise<Candle[]> {
    const chunkIndexes = range(
      Math.floor(startIndex / CANDLES_PER_FILE_CHUNK),
      Math.ceil(endIndex / CANDLES_PER_FILE_CHUNK),
    );
    const slices = await Promise.all(
      chunkIndexes.map(async (chunkIndex) => {
        const candles = await readChunk(getFileCandlesPrefix(fileId) + chunkIndex);
        const offset = chunkIndex * CANDLES_PER_FILE_CHUNK;
        return candles.slice(Math.max(0, startIndex - offset), endIndex - offset);
      }),
    );
    return slices.flat();
  }

  async function readRange(
    { sourceId, setId }: CandleLocation,
    startIndex: number,
    endIndex: number,
  ): Promise<Candle[]> {
    if (getSourceKind(sourceId) === 'import') return readFileRange(sourceId, startIndex, endIndex);
    const candles =
      findRealHistory(sourceId)?.candles ?? (await readChunk(SET_CANDLES_PREFIX + setId));
    return candles.slice(startIndex, endIndex);
  }

  return {
    async readWindow(location) {
      const startIndex = Math.max(0, location.candleIndex - LOOKBACK_CANDLE_COUNT);
      const candles = await readRange(location, startIndex, location.candleIndex + 1);
      const hiddenCandle = candles[location.candleIndex - startIndex];
      return hiddenCandle && { closedCandles: candles.slice(0, -1), hiddenCandle };
    },
    writeSetCandles(setId, candles) {
      const key = SET_CANDLES_PREFIX + setId;
      cacheChunk(key, candles);
      void records.write(createCandlesRecord(key, candles));
    },
  };
}
