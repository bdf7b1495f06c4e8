import type { Timeframe } from '../utils/candle';
import { getInitialCursor, type CandleSet } from '../utils/candleSet';
import { findRealHistory } from '../utils/realHistory';
import { generateCandles } from '../utils/simulation/generateCandles';
import { isMarketKey } from '../utils/simulation/marketKeys';
import type { AppRuntime } from './appState';
import { generateId, generateSeed } from './random';

type SeriesDescription = Pick<CandleSet, 'seed' | 'candleCount' | 'priceDecimals'>;

function describeFiniteSeries({ store }: AppRuntime, sourceId: string): SeriesDescription {
  const history = findRealHistory(sourceId);
  if (history)
    return {
      seed: null,
      candleCount: history.candles.length,
      priceDecimals: history.priceDecimals,
    };
  const file = store.getState().files.find(({ id }) => id === sourceId);
  if (file) return { seed: null, candleCount: file.candleCount, priceDecimals: file.priceDecimals };
  throw new Error(`sourceId ${sourceId} is neither real history nor an imported file`);
}

/** Creates a set at its initial cursor. For a simulated source it also stores new candles. */
export function createSet(runtime: AppRuntime, sourceId: string, timeframe: Timeframe): CandleSet {
  const { secureRandom } = runtime.services;
  const id = generateId(secureRandom);

  let series: SeriesDescription;
  if (isMarketKey(sourceId)) {
    // The candles are stored, because Math functions differ between engines and versions.
    const seed = generateSeed(secureRandom);
    const { candles, priceDecimals } = generateCandles(sourceId, timeframe, seed);
    runtime.candles.writeSetCandles(id, candles);
    series = { seed, candleCount: candles.length, priceDecimals };
  } else {
    series = describeFiniteSeries(runtime, sourceId);
  }

  return {
    id,
    sourceId,
    timeframe,
    ...series,
    cursor: getInitialCursor(series.candleCount),
    revealedCall: null,
    calledRanges: [],
    createdAt: new Date().toISOString(),
  };
}
