import type { Timeframe } from '../utils/candle';
import {
  advanceCursor,
  getSetKey,
  hasSetEnded,
  selectShuffledCursor,
  type CandleSet,
} from '../utils/candleSet';
import { findRealHistory } from '../utils/realHistory';
import { isMarketKey } from '../utils/simulation/marketKeys';
import { resolveSource } from '../utils/sources';
import { selectCurrentSet, type AppRuntime } from './appState';
import { createSet } from './createSet';
import { openSet } from './openSet';
import { generateFraction } from './random';
import { SET_CANDLES_PREFIX } from './storage/storageKeys';

/** An app update can append weeks to real history, which lengthens its saved set. */
function updateCandleCount(set: CandleSet): CandleSet {
  const candleCount = findRealHistory(set.sourceId)?.candles.length ?? set.candleCount;
  return candleCount > set.candleCount ? { ...set, candleCount } : set;
}

/** Returns the current set, or undefined while another one is being opened. */
function getSettledSet({ store }: AppRuntime): CandleSet | undefined {
  const state = store.getState();
  return state.pendingSet ? undefined : selectCurrentSet(state);
}

/** Resumes the saved set of `sourceId` on `timeframe`, or creates one. */
export async function openSource(
  runtime: AppRuntime,
  sourceId: string,
  timeframe: Timeframe,
): Promise<void> {
  const savedSet = runtime.store.getState().sets[getSetKey(sourceId, timeframe)];
  const set = savedSet ? updateCandleCount(savedSet) : createSet(runtime, sourceId, timeframe);
  await openSet(runtime, set);

  // Reading invalid candles removes their key. A simulated market can replace them.
  const hasLostCandles =
    isMarketKey(sourceId) && !runtime.records.hasKey(SET_CANDLES_PREFIX + set.id);
  if (hasLostCandles && getSettledSet(runtime) === set) await restartSet(runtime);
}

/** Opens the current source on `timeframe`, else that timeframe's last source, else the default. */
export function openTimeframe(runtime: AppRuntime, timeframe: Timeframe): Promise<void> {
  const { files, settings } = runtime.store.getState();
  const source = resolveSource(files, timeframe, [
    settings.currentSourceId,
    settings.lastSourceIdByTimeframe[timeframe],
  ]);
  return openSource(runtime, source.id, timeframe);
}

/** Creates a set that starts over. On a finite series, it keeps the record of called candles. */
function createSuccessorSet(runtime: AppRuntime, set: CandleSet): CandleSet {
  const successor = createSet(runtime, set.sourceId, set.timeframe);
  return isMarketKey(set.sourceId) ? successor : { ...successor, calledRanges: set.calledRanges };
}

/** Hides the next candle. Does nothing unless the current candle is revealed. */
export async function showNextCandle(runtime: AppRuntime): Promise<void> {
  const set = getSettledSet(runtime);
  if (!set?.revealedCall) return;
  const advancedSet = advanceCursor(set);
  const needsNewSet = hasSetEnded(advancedSet) && isMarketKey(set.sourceId);
  await openSet(runtime, needsNewSet ? createSuccessorSet(runtime, set) : advancedSet);
}

export async function restartSet(runtime: AppRuntime): Promise<void> {
  const set = getSettledSet(runtime);
  if (set) await openSet(runtime, createSuccessorSet(runtime, set));
}

/** Generates a new simulated set, or moves to a random uncalled candle of a finite series. */
export async function shuffleSet(runtime: AppRuntime): Promise<void> {
  const set = getSettledSet(runtime);
  if (!set) return;
  const successor = createSuccessorSet(runtime, set);
  const cursor = isMarketKey(set.sourceId)
    ? successor.cursor
    : selectShuffledCursor(set, generateFraction(runtime.services.secureRandom));
  await openSet(runtime, { ...successor, cursor });
}
