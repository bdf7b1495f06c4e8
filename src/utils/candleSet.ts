import * as z from 'zod';
import { callSchema, type Call } from './call';
import { timeframeSchema, type Candle, type Timeframe } from './candle';
import { addIndex, selectIndexOutside } from './indexRanges';

export const candleSetSchema = z
  .object({
    id: z.string(),
    sourceId: z.string(),
    timeframe: timeframeSchema,
    /** The generator's hex seed. Null for real history and imported files. */
    seed: z.string().nullable(),
    candleCount: z.int().positive(),
    priceDecimals: callSchema.shape.priceDecimals,
    /** The index of the hidden candle. It equals `candleCount` after the last candle. */
    cursor: z.int().nonnegative(),
    /** The call on the candle at `cursor`, or null while that candle is hidden. */
    revealedCall: callSchema.nullable(),
    /** The indexes that have been called. They outlast a shuffle, a restart and a score reset. */
    calledRanges: z.array(z.tuple([z.int(), z.int()])),
    createdAt: z.iso.datetime(),
  })
  .refine((set) => set.cursor <= set.candleCount, 'cursor exceeds candleCount');

/** The user's position in one source and timeframe. The candles are stored separately. */
export type CandleSet = z.infer<typeof candleSetSchema>;

/** The number of closed candles loaded before the hidden one, at every context length. */
export const LOOKBACK_CANDLE_COUNT = 120;

export interface CandleWindow {
  /** At most LOOKBACK_CANDLE_COUNT candles, oldest first. */
  closedCandles: Candle[];
  hiddenCandle: Candle;
}

const DEFAULT_CURSOR = 80;
const SHORT_SERIES_CURSOR = 26;
const SHORT_SERIES_CANDLE_LIMIT = 160;

export function getInitialCursor(candleCount: number): number {
  return candleCount < SHORT_SERIES_CANDLE_LIMIT ? SHORT_SERIES_CURSOR : DEFAULT_CURSOR;
}

export function getSetKey(sourceId: string, timeframe: Timeframe): string {
  return `${sourceId}/${timeframe}`;
}

export function hasSetEnded(set: CandleSet): boolean {
  return set.cursor === set.candleCount;
}

export function revealCall(set: CandleSet, call: Call): CandleSet {
  return { ...set, revealedCall: call, calledRanges: addIndex(set.calledRanges, call.candleIndex) };
}

export function advanceCursor(set: CandleSet): CandleSet {
  return { ...set, cursor: set.cursor + 1, revealedCall: null };
}

/** Maps `fraction` in [0, 1) to a candle not yet called, or to any candle if all were called. */
export function selectShuffledCursor(set: CandleSet, fraction: number): number {
  const firstIndex = getInitialCursor(set.candleCount);
  const excludedRanges = addIndex(set.calledRanges, set.cursor);
  return (
    selectIndexOutside(excludedRanges, [firstIndex, set.candleCount], fraction) ??
    selectIndexOutside(set.calledRanges, [firstIndex, set.candleCount], fraction) ??
    firstIndex + Math.floor(fraction * (set.candleCount - firstIndex))
  );
}
